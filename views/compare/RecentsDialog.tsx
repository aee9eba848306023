import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Dialog} from '../../components/Dialog';
import {SearchField} from '../../components/forms/SearchField';
import {iconOfKind} from '../../components/icons/kindIcons';
import {ListRow} from '../../components/ListRow';
import {messages as common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {useFilePicker} from '../../components/useFilePicker';
import {matcherOf} from '../../helpers/search';
import {GUTTER} from '../../helpers/theme';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {amountText} from '../../media/fields/units';
import type {IncomingFile} from '../../services/Files';
import {useStored} from '../../store/hooks';
import {selectRecents} from '../../store/recents';
import {messages} from './messages';

const MAX_LISTED = 30;

/** A file that was added with others has no kind until it is read. */
const OFFERED_KINDS = ['video', 'image', undefined];

interface Props {
  title: string;
  onRecent(itemId: string): void;
  onPicked(files: IncomingFile[]): void;
  onClose(): void;
}

/** Offers the recent videos and photos, and the picker. */
export const RecentsDialog = ({title, onRecent, onPicked, onClose}: Props) => {
  const t = useTranslate();
  const notation = useNotation();
  const picker = useFilePicker(onPicked, {several: false});
  const [query, setQuery] = useState('');
  const matches = matcherOf(query);
  const recents = useStored(selectRecents).filter(
    ({kind, displayName}) =>
      OFFERED_KINDS.includes(kind) && matches(displayName),
  );
  if (picker.dialog) {
    return picker.dialog;
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <SearchField
        label={t(common.searchRecents())}
        value={query}
        onChange={setQuery}
        style={look.search}
      />
      <ListRow
        icon="folder-open"
        label={t(common.openFile())}
        onPress={picker.pick}
      />
      {recents
        .slice(0, MAX_LISTED)
        .map(({id, kind, displayName, sizeBytes}) => (
          <ListRow
            key={id}
            icon={iconOfKind(kind)}
            label={displayName}
            detail={
              sizeBytes === undefined
                ? undefined
                : amountText(sizeBytes, 'bytes', notation)
            }
            onPress={() => onRecent(id)}
          />
        ))}
      {recents.length === 0 && <Notice text={t(messages.noRecents())} />}
      {recents.length > MAX_LISTED && (
        <Notice
          text={t(messages.moreRecents({count: recents.length - MAX_LISTED}))}
        />
      )}
    </Dialog>
  );
};

const look = StyleSheet.create({
  search: {marginHorizontal: GUTTER, marginBottom: 8},
});
