import {StyleSheet, View} from 'react-native';
import type {Live} from '../../helpers/live';
import {GUTTER} from '../../helpers/theme';
import {useNotation} from '../../helpers/useNotation';
import {useRoom} from '../../helpers/useRoom';
import {useTranslate} from '../../helpers/useTranslate';
import type {LumaLevel, Scopes} from '../../media/scopes/Scopes';
import {Text} from '../Text';
import {levelText, shareText} from './levelText';
import {messages} from './messages';
import {useReadable} from './useReadable';

/** The frame's luma in words, for those who can't or needn't read a trace. */
export const ScopeSummary = ({
  reading,
}: {
  reading: Live<Scopes | undefined>;
}) => {
  const t = useTranslate();
  const notation = useNotation();
  const {hasLargeText} = useRoom();
  const {summary, scale} = useReadable(reading) ?? {};
  const levelCell = (level: LumaLevel | undefined) => ({
    value: level && levelText(level, notation),
    note: level && messages.code({code: String(Math.round(level.code))}),
  });
  const illegal =
    summary && scale?.range === 'limited'
      ? summary.belowLegalPercent + summary.aboveLegalPercent
      : undefined;
  const cells = [
    {label: messages.min(), ...levelCell(summary?.minLuma)},
    {label: messages.average(), ...levelCell(summary?.averageLuma)},
    {label: messages.max(), ...levelCell(summary?.maxLuma)},
    {
      label: messages.clipped(),
      value: summary && shareText(summary.clippedPercent, notation),
      note:
        illegal === undefined
          ? undefined
          : messages.illegal({percent: shareText(illegal, notation)}),
    },
  ];
  return (
    <View testID="scope-summary" style={look.row}>
      {cells.map(({label, value, note}) => (
        <View
          key={label.id}
          accessible
          style={hasLargeText ? look.wideCell : look.cell}>
          <Text variant="caption" color="muted">
            {t(label)}
          </Text>
          <Text variant="label" style={look.value}>
            {value ?? '–'}
          </Text>
          <Text variant="caption" color="muted">
            {note ? t(note) : ' '}
          </Text>
        </View>
      ))}
    </View>
  );
};

const look = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  cell: {flex: 1, paddingRight: 4},
  wideCell: {flexBasis: '50%'},
  value: {fontVariant: ['tabular-nums']},
});
