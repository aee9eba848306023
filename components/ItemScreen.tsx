import type {ReactNode} from 'react';
import {useItem} from '../helpers/useItem';
import {useNotation} from '../helpers/useNotation';
import {useTranslate} from '../helpers/useTranslate';
import type {Notation} from '../media/fields/Field';
import {amountText} from '../media/fields/units';
import type {MediaItem} from '../media/model/item';
import type {Report} from '../media/model/report';
import {messages} from './messages';
import {Screen} from './Screen';
import {FailurePage} from './StatePage';
import {LoadingView} from './StateView';

/** A file that has been read. */
export interface ItemProps {
  item: MediaItem;
  report: Report;
  /** Where the core can open it now. */
  uri: string;
}

interface Props {
  itemId: string;
  children(props: ItemProps): ReactNode;
}

const sizeWords = (bytes: number, notation: Notation) =>
  messages.fileSize({
    count: bytes < 1000 ? 'few' : 'many',
    size: amountText(bytes, 'bytes', notation),
    bytes: notation.number(bytes),
  });

/** Shows the loading or unreadable screen until `children` can show theirs. */
export const ItemScreen = ({itemId, children}: Props) => {
  const t = useTranslate();
  const notation = useNotation();
  const {item, report, uri, failure, retry} = useItem(itemId);
  if (item && report && uri) {
    return children({item, report, uri});
  }
  const size =
    item?.sizeBytes === undefined ? [] : [sizeWords(item.sizeBytes, notation)];
  return (
    <Screen title={item?.displayName ?? t(messages.unreadable())}>
      {failure === undefined ? (
        <LoadingView label={t(messages.reading())} />
      ) : (
        <FailurePage
          title={t(messages.unreadable())}
          text={[failure, ...size].map(t).join('\n')}
          onRetry={retry}
        />
      )}
    </Screen>
  );
};
