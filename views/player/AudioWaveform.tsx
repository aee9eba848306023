import {memo, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {columnsOf} from '../../components/charts/plot';
import {Adjustable} from '../../components/forms/Adjustable';
import {Text} from '../../components/Text';
import {COLORS} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {useLoaded} from '../../helpers/useLoaded';
import {useTranslate} from '../../helpers/useTranslate';
import type {JobOptions} from '../../media/job';
import type {Size} from '../../media/model/picture';
import type {AudioOverview} from '../../media/picture/FrameProbe';
import {useServices} from '../../services/context';
import {messages} from './messages';
import type {Clip} from './useClip';
import {useScrubbing} from './useScrubbing';

const BAR_PITCH = 3;

interface BarsProps {
  overview: AudioOverview;
  endMs: number;
  size: Size;
  color: string;
}

const Bars = memo(({overview, endMs, size, color}: BarsProps) => {
  const {peaks, durationMs} = overview;
  const barsToAPeak =
    (size.width * durationMs) / (BAR_PITCH * endMs * peaks.length);
  const bars = columnsOf(peaks, i => Math.floor(i * barsToAPeak), Math.max).map(
    ({column, value}) => {
      const height = Math.max(value * size.height, 1);
      return `M${column * BAR_PITCH + 1} ${(size.height - height) / 2}v${height}`;
    },
  );
  return (
    <Svg aria-hidden {...size} style={look.bars}>
      <Path d={bars.join('')} stroke={color} strokeWidth={2} />
    </Svg>
  );
});

/** The sound's peaks on a linear scale, coloured as far as it has played. */
export const AudioWaveform = ({clip: {item, playback}}: {clip: Clip}) => {
  const t = useTranslate();
  const {probe} = useServices();
  const [size, onLayout] = useLayoutSize();
  const range = useScrubbing(playback);
  const {value: overview, failure} = useLoaded(
    useCallback(
      (options: JobOptions) => probe.audioOverview(item.id, options),
      [probe, item.id],
    ),
  );
  const bars = overview &&
    size && {overview, size, endMs: range.max || overview.durationMs};
  return (
    <View style={look.area} onLayout={onLayout}>
      {bars ? (
        <Adjustable
          {...range}
          label={t(messages.audioWaveform())}
          style={look.area}>
          <Bars {...bars} color={COLORS.dark.outline} />
          <View
            style={[
              look.played,
              {width: (size.width * range.value) / bars.endMs},
            ]}>
            <Bars {...bars} color={COLORS.dark.accent} />
          </View>
        </Adjustable>
      ) : (
        <Text variant="small" color="muted" style={look.words}>
          {t(
            failure === undefined
              ? messages.readingWaveform()
              : messages.noWaveform({reason: failure}),
          )}
        </Text>
      )}
    </View>
  );
};

const look = StyleSheet.create({
  area: {flex: 1, justifyContent: 'center'},
  bars: {position: 'absolute', top: 0, left: 0},
  played: {position: 'absolute', top: 0, bottom: 0, overflow: 'hidden'},
  words: {textAlign: 'center'},
});
