import {StyleSheet, View} from 'react-native';
import {levelText} from '../../components/scopes/levelText';
import {Text} from '../../components/Text';
import {useLive} from '../../helpers/live';
import {COLORS, GUTTER} from '../../helpers/theme';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {messages} from './messages';
import type {VideoFeed} from './useVideoFeed';

/** The codes of the chosen pixel in the frame on screen. */
export const PixelReadout = ({pixel}: Pick<VideoFeed, 'pixel'>) => {
  const t = useTranslate();
  const notation = useNotation();
  const reading = useLive(pixel);
  const cells = [
    [
      reading
        ? messages.pixelPlace({bitDepth: reading.bitDepth})
        : messages.pixel(),
      reading && `${reading.x}, ${reading.y}`,
    ],
    [messages.ycbcr(), reading?.ycbcr.join(' ')],
    [messages.rgb(), reading?.rgb.join(' ')],
    ...(reading?.alpha === undefined
      ? []
      : [[messages.alpha(), String(reading.alpha)] as const]),
    [
      reading?.nits === undefined ? messages.luma() : messages.light(),
      reading && levelText(reading, notation),
    ],
  ] as const;
  return (
    <View accessible testID="pixel-readout" style={look.row}>
      {cells.map(([label, value = '–']) => (
        <View key={label.id} style={look.cell}>
          <Text variant="caption" color="muted">
            {t(label)}
          </Text>
          <Text variant="badge">{value}</Text>
        </View>
      ))}
    </View>
  );
};

const look = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 2,
    paddingVertical: 6,
    paddingHorizontal: GUTTER,
    backgroundColor: COLORS.dark.ground,
  },
  cell: {
    minWidth: 160,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
    paddingRight: 8,
  },
});
