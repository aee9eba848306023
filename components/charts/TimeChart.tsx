import {StyleSheet, View} from 'react-native';
import {GUTTER, useColors} from '../../helpers/theme';
import {shortClockText} from '../../media/fields/units';
import {Adjustable} from '../forms/Adjustable';
import {percentAlong, type Range} from '../forms/useRangeControl';
import {Text} from '../Text';
import {TimePlot, ValueAxis, type Plot} from './TimePlot';

interface Props {
  label: string;
  /** Memoized, since the chart is rendered whenever the playhead moves. */
  plot: Plot;
  /** The clip's time, in milliseconds. */
  range: Range;
  height?: number;
}

/** Values over the length of a clip, with a playhead. A tap or a drag seeks. */
export const TimeChart = ({label, plot, range, height = 120}: Props) => {
  const colors = useColors();
  const {timesMs, endMs, series, marks, spans} = plot;
  const legend = [
    ...series,
    ...(marks ? [{...marks, shape: 'mark' as const}] : []),
    ...(spans?.stretches.length ? [{...spans, shape: 'span' as const}] : []),
  ];
  const plotted = {...range, min: timesMs[0] ?? 0, max: endMs};
  return (
    <View style={look.chart}>
      <ValueAxis plot={plot} height={height} />
      <View style={look.body}>
        <Adjustable {...plotted} label={label} style={{height}}>
          <TimePlot plot={plot} />
          <View
            style={[
              look.playhead,
              {left: percentAlong(plotted), backgroundColor: colors.ink},
            ]}
          />
        </Adjustable>
        <View style={look.foot}>
          <Text variant="caption" color="muted">
            {shortClockText(plotted.min)}
          </Text>
          <Text variant="caption" color="muted">
            {shortClockText(endMs)}
          </Text>
        </View>
        <View style={look.legend}>
          {legend.map(entry => (
            <View key={entry.name} style={look.entry}>
              <View
                style={[
                  look[entry.shape],
                  {backgroundColor: colors[entry.color]},
                ]}
              />
              <Text variant="caption" color="muted" style={look.name}>
                {entry.name}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
};

const look = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    gap: 6,
    paddingTop: 8,
    paddingHorizontal: GUTTER,
  },
  body: {flex: 1, gap: 4},
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    pointerEvents: 'none',
  },
  foot: {flexDirection: 'row', justifyContent: 'space-between'},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
  },
  entry: {flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%'},
  name: {flexShrink: 1},
  area: {width: 10, height: 10},
  line: {width: 12, height: 2},
  span: {width: 10, height: 10, opacity: 0.35},
  mark: {width: 2, height: 10},
});
