import {Fragment, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors, type ColorToken} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {clamp} from '../../media/clamp';
import type {Stretch} from '../../media/model/measured';
import type {Size} from '../../media/model/picture';
import {Text} from '../Text';
import {columnsOf, stepsPath} from './plot';

const MARK_HEIGHT = 8;

export interface Plot {
  endMs: number;
  /** When each value of a series starts. It lasts until the next. */
  timesMs: ArrayLike<number>;
  series: {
    name: string;
    values: ArrayLike<number>;
    shape: 'area' | 'line';
    color: ColorToken;
  }[];
  /** How high a value stands, from 0 to 1. */
  heightOf(value: number): number;
  /** Which value a crowded column shows. The highest, unless told. */
  extreme?(a: number, b: number): number;
  ticks: {value: number; label: string}[];
  marks?: {name: string; timesMs: ArrayLike<number>; color: ColorToken};
  /** Stretches to shade. */
  spans?: {name: string; stretches: Stretch[]; color: ColorToken};
}

const Drawing = ({plot, size}: {plot: Plot; size: Size}) => {
  const colors = useColors();
  const {width, height} = size;
  const {series, ticks, marks, spans, extreme = Math.max} = plot;
  const yOf = (value: number) =>
    Math.round((height - 1) * (1 - clamp(plot.heightOf(value), 0, 1))) + 0.5;
  const startMs = plot.timesMs[0];
  const xOf = (timeMs: number) =>
    Math.floor(
      clamp(
        ((timeMs - startMs) / (plot.endMs - startMs)) * width,
        0,
        width - 1,
      ),
    );
  const grid = ticks.map(({value}) => `M0 ${yOf(value)}H${width}`);
  const shades = (spans?.stretches ?? []).map(
    span => `M${xOf(span.startMs)} 0V${height}H${xOf(span.endMs) + 1}V0Z`,
  );
  const markColumns = new Set(Array.from(marks?.timesMs ?? [], xOf));
  return (
    <Svg {...size}>
      {spans && (
        <Path
          d={shades.join('')}
          fill={colors[spans.color]}
          fillOpacity={0.16}
        />
      )}
      <Path d={grid.join('')} stroke={colors.rule} />
      {series.map(({name, values, shape, color}) => {
        const columns = columnsOf(values, i => xOf(plot.timesMs[i]), extreme);
        const steps = stepsPath(columns, yOf, width);
        return (
          <Fragment key={name}>
            {shape === 'area' && (
              <Path
                d={`${steps}V${height}H0Z`}
                fill={colors[color]}
                fillOpacity={0.3}
              />
            )}
            <Path
              d={steps}
              fill="none"
              stroke={colors[color]}
              strokeWidth={1.5}
            />
          </Fragment>
        );
      })}
      {marks && (
        <Path
          d={[...markColumns]
            .map(x => `M${x + 1} ${height}v-${MARK_HEIGHT}`)
            .join('')}
          stroke={colors[marks.color]}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
};

export const TimePlot = memo(({plot}: {plot: Plot}) => {
  const [size, onLayout] = useLayoutSize();
  return (
    <View aria-hidden style={look.plot} onLayout={onLayout}>
      {size && plot.timesMs.length > 0 && <Drawing plot={plot} size={size} />}
    </View>
  );
});

/** The ticks' labels, each centred on its line. They also give it its width. */
export const ValueAxis = memo(
  ({plot, height}: {plot: Plot; height: number}) => (
    <View aria-hidden>
      {plot.ticks.map(({value, label}) => (
        <View
          key={value}
          style={[look.tick, {top: (1 - plot.heightOf(value)) * height}]}>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  ),
);

const look = StyleSheet.create({
  plot: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  tick: {
    height: 24,
    marginVertical: -12,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
