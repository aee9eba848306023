import {useState} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import {ExportDialog} from '../../components/export/ExportDialog';
import {ExportPanel} from '../../components/export/ExportPanel';
import {Heading} from '../../components/Heading';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {titles} from '../../components/titleMessages';
import {READING_COLUMN} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {fileExports} from '../../media/export/fileExports';
import type {ScreenParams} from '../../services/Navigator';
import {useStoreDispatch} from '../../store/hooks';
import {withItemFile} from '../../store/withItemFile';
import {messages} from './messages';
import {useParts, type Part} from './useParts';

export const Export = ({itemId, report}: ScreenParams['Export']) => {
  const t = useTranslate();
  const dispatch = useStoreDispatch();
  const [chosen, setChosen] = useState<Part>();
  const offers = fileExports(report, work =>
    dispatch(withItemFile(itemId, work)),
  );
  const sections = useParts(offers, report.info?.chapters.length ?? 0);

  return (
    <Screen title={t(titles.export())}>
      <SectionList
        sections={sections}
        contentContainerStyle={look.column}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <>
            <Heading title={t(messages.report())} />
            <ExportPanel formats={offers.report} />
          </>
        }
        renderSectionHeader={({section: {key}}) => (
          <>
            <Heading title={t(messages[key]())} />
            {key === 'subtitles' && report.info?.cutOff && (
              <Notice tone="caution" text={t(messages.cutOff())} />
            )}
          </>
        )}
        renderItem={({item: part, section}) =>
          part.formats.length > 0 ? (
            <ListRow
              icon={section.icon}
              label={part.title}
              detail={part.detail}
              pro="exports"
              onPress={() => setChosen(part)}
            />
          ) : (
            <Notice text={`${part.title}\n${part.detail}`} />
          )
        }
      />
      {chosen && (
        <ExportDialog
          title={chosen.title}
          formats={chosen.formats}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Screen>
  );
};

const look = StyleSheet.create({
  column: {
    ...READING_COLUMN,
    paddingBottom: 24,
  },
});
