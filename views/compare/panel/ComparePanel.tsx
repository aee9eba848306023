import {useMemo} from 'react';
import {FlatList} from 'react-native';
import {LockedView, StateView} from '../../../components/StateView';
import {useNotation} from '../../../helpers/useNotation';
import {useTranslate} from '../../../helpers/useTranslate';
import type {ChangedStretch} from '../../../media/compare/Comparison';
import {
  fieldDifferences,
  type FieldDifference,
} from '../../../media/compare/fieldDifferences';
import {messages} from '../messages';
import type {Session} from '../useSession';
import {DifferenceRow} from './DifferenceRow';
import {FilesTab} from './FilesTab';
import {PanelHead} from './PanelHead';
import {ScoresTab, StretchRow} from './ScoresTab';

/** One list with the controls as its head, so that all of it scrolls. */
export const ComparePanel = ({session}: {session: Session}) => {
  const t = useTranslate();
  const notation = useNotation();
  const {tab, isLocked} = session.view;
  const {a, b} = session.files;
  const listsFields = tab === 'metadata' && !isLocked;
  const differences = useMemo(
    () =>
      listsFields ? fieldDifferences({a: a.report, b: b.report}, notation) : [],
    [listsFields, a, b, notation],
  );
  return (
    <FlatList<ChangedStretch | FieldDifference>
      keyboardShouldPersistTaps="handled"
      data={
        tab === 'scores' && !isLocked ? session.scores?.changes : differences
      }
      keyExtractor={(_, index) => `${tab}${index}`}
      renderItem={({item, index}) =>
        'section' in item ? (
          <DifferenceRow differences={differences} index={index} />
        ) : (
          <StretchRow stretch={item} session={session} />
        )
      }
      ListHeaderComponent={
        <>
          <PanelHead session={session} />
          {tab === 'files' && <FilesTab session={session} />}
          {tab === 'scores' && <ScoresTab session={session} />}
          {tab === 'metadata' && isLocked && (
            <LockedView
              feature="differences"
              title={t(messages.metadataLocked())}
            />
          )}
          {listsFields && differences.length === 0 && (
            <StateView
              icon="check-circle"
              color="pass"
              title={t(messages.sameMetadata())}
            />
          )}
        </>
      }
    />
  );
};
