import {Circle, Path} from 'react-native-svg';
import {COLORS} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import type {Point} from '../../media/picture/PictureReader';
import {vectorGraticule} from '../../media/scopes/graticules';
import {GraticuleLabel, type GraticuleProps} from './graticule';
import {messages} from './messages';

const RING_TICKS = 36;

export const VectorGraticule = ({plot, scale}: GraticuleProps) => {
  const t = useTranslate();
  const {ink, muted, caution} = COLORS.dark;
  const marks = vectorGraticule(scale);
  const placed = ({x, y}: Point) => ({
    x: plot.x + x * plot.width,
    y: plot.y + y * plot.height,
  });
  const center = placed(marks.center);
  const skin = placed(marks.skinTone);
  const radius = plot.width / 2;
  const half = Math.max(plot.width / 48, 4);

  const ticks = Array.from({length: RING_TICKS}, (_, i) => {
    const angle = (2 * Math.PI * i) / RING_TICKS;
    const [outer, inner] = [radius, i % 9 ? radius - (i % 3 ? 3 : 7) : 0].map(
      r =>
        `${center.x + r * Math.cos(angle)} ${center.y + r * Math.sin(angle)}`,
    );
    return `M${outer}L${inner}`;
  });
  const boxes = marks.targets.map(target => {
    const {x, y} = placed(target);
    const side = target.percent === 75 ? 2 * half : 1.4 * half;
    return `M${x - side / 2} ${y - side / 2}h${side}v${side}h${-side}Z`;
  });

  return (
    <>
      <Circle
        cx={center.x}
        cy={center.y}
        r={radius}
        fill="none"
        stroke={ink}
        strokeOpacity={0.3}
      />
      <Path d={ticks.join('')} stroke={ink} strokeOpacity={0.2} />
      <Path
        d={`M${center.x} ${center.y}L${skin.x} ${skin.y}`}
        stroke={caution}
        strokeOpacity={0.7}
        strokeDasharray="4 4"
      />
      <GraticuleLabel x={skin.x - 4} y={skin.y - 3} textAnchor="end">
        {t(messages.skin())}
      </GraticuleLabel>
      <Path d={boxes.join('')} fill="none" stroke={muted} />
      {marks.targets
        .filter(({percent}) => percent === 75)
        .map(target => {
          const {x, y} = placed(target);
          const inward = (half + 13) / Math.hypot(x - center.x, y - center.y);
          return (
            <GraticuleLabel
              key={target.name}
              x={x + (center.x - x) * inward}
              y={y + (center.y - y) * inward + 4}>
              {target.name}
            </GraticuleLabel>
          );
        })}
    </>
  );
};
