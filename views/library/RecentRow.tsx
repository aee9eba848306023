import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {memo} from 'react';
import {IconButton} from '../../components/IconButton';
import {iconOfKind} from '../../components/icons/kindIcons';
import {ListRow} from '../../components/ListRow';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import type {Notation} from '../../media/fields/Field';
import {amountText, shortClockText} from '../../media/fields/units';
import type {MediaItem} from '../../media/model/item';
import {messages} from './messages';
import {SwipeToRemove} from './SwipeToRemove';

const MINUTE_MS = 60000;

const amountOf = ({durationMs, sizeBytes}: MediaItem, notation: Notation) => {
  if (durationMs !== undefined && durationMs >= 1000) {
    return shortClockText(durationMs);
  }
  return sizeBytes === undefined
    ? undefined
    : amountText(sizeBytes, 'bytes', notation);
};

const detailOf = (item: MediaItem, now: number, notation: Notation) => {
  const openedAt = Date.parse(item.lastOpenedAt);
  const opened =
    now - openedAt < MINUTE_MS
      ? messages.justNow()
      : formatDistanceStrict(openedAt, now, {addSuffix: true});
  const amount = amountOf(item, notation);
  return amount ? messages.rowDetail({amount, opened}) : opened;
};

interface Props {
  item: MediaItem;
  now: number;
  /** Absent unless files are being selected. */
  isSelected?: boolean;
  onPress(item: MediaItem): void;
  onRemove(items: MediaItem[]): void;
}

export const RecentRow = memo(
  ({item, now, isSelected, onPress, onRemove}: Props) => {
    const t = useTranslate();
    const notation = useNotation();
    const row = {
      icon: iconOfKind(item.kind),
      label: item.displayName,
      detail: t(detailOf(item, now, notation)),
      onPress: () => onPress(item),
    };
    if (isSelected !== undefined) {
      return (
        <ListRow {...row} choice={{role: 'checkbox', isChosen: isSelected}} />
      );
    }
    const remove = () => onRemove([item]);
    return (
      <SwipeToRemove onRemove={remove}>
        {isSwiped => (
          <ListRow {...row} onPress={() => isSwiped() || onPress(item)}>
            <IconButton
              icon="close"
              size={16}
              color="muted"
              label={t(messages.removeNamed({name: item.displayName}))}
              onPress={remove}
            />
          </ListRow>
        )}
      </SwipeToRemove>
    );
  },
);
