import {Path} from 'react-native-svg';
import {COLORS} from '../../helpers/theme';
import {levelGraticule} from '../../media/scopes/graticules';
import {GraticuleLabel, LABEL_SIZE, type GraticuleProps} from './graticule';

const PARADE = ['R', 'G', 'B'];
const DIGIT_WIDTH = 0.62 * LABEL_SIZE;

/** Drops each mark whose label would touch the one before it. */
const uncrowded = (
  marks: {value: number; position: number}[],
  length: number,
  extentOf: (value: number) => number,
) => {
  let taken = -Infinity;
  return marks.filter(({value, position}) => {
    const half = extentOf(value) / 2;
    const fits = position * length - half >= taken;
    taken = fits ? position * length + half : taken;
    return fits;
  });
};

/** The level axis: upright for a waveform, and lying down for a histogram. */
export const LevelGraticule = ({
  plot: {x, y, width, height},
  scale,
  channels,
  isUpright,
}: GraticuleProps & {isUpright: boolean}) => {
  const {ink, caution} = COLORS.dark;
  const {marks, legalRange} = levelGraticule(scale);
  const at = (position: number) =>
    Math.floor(isUpright ? y + (1 - position) * height : x + position * width) +
    0.5;
  const line = (position: number) =>
    isUpright
      ? `M${x} ${at(position)}h${width}`
      : `M${at(position)} ${y}v${height}`;
  const band = (from: number, to: number) =>
    line(from) + (isUpright ? `V${at(to)}H${x}Z` : `H${at(to)}V${y}Z`);
  const labelled = isUpright
    ? uncrowded(marks, height, () => LABEL_SIZE)
    : uncrowded(marks, width, value => `${value} `.length * DIGIT_WIDTH);
  const parade = isUpright && channels === 'rgb' ? PARADE : [];
  const lines = [
    ...marks.map(({position}) => line(position)),
    ...parade.map((_, i) => `M${x + (i * width) / 3} ${y}v${height}`),
  ];

  return (
    <>
      {legalRange && (
        <Path
          d={band(0, legalRange.from) + band(legalRange.to, 1)}
          fill={caution}
          fillOpacity={0.1}
        />
      )}
      <Path d={lines.join('')} stroke={ink} strokeOpacity={0.2} />
      {legalRange && (
        <Path
          d={line(legalRange.from) + line(legalRange.to)}
          stroke={caution}
          strokeOpacity={0.7}
          strokeDasharray="4 4"
        />
      )}
      {labelled.map(({value, position}) => (
        <GraticuleLabel
          key={value}
          textAnchor={isUpright ? 'end' : 'middle'}
          x={isUpright ? x - 5 : at(position)}
          y={isUpright ? at(position) + 4 : y + height + LABEL_SIZE + 3}>
          {String(value)}
        </GraticuleLabel>
      ))}
      {parade.map((name, i) => (
        <GraticuleLabel key={name} x={x + ((i + 0.5) * width) / 3} y={y + 8}>
          {name}
        </GraticuleLabel>
      ))}
    </>
  );
};
