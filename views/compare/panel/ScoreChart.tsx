import {useMemo} from 'react';
import type {Plot} from '../../../components/charts/TimePlot';
import {useNotation} from '../../../helpers/useNotation';
import {useTranslate} from '../../../helpers/useTranslate';
import type {VideoScores} from '../../../media/compare/Comparison';
import {PlaybackChart} from '../../player/PlaybackChart';
import type {Playback} from '../../player/usePlayback';
import {messages} from '../messages';
import {psnrText} from './scoreText';

const PSNR_TICKS = [0, 20, 40, 60];
const SSIM_FLOORS = [0.98, 0.9, 0.5];

const ssimTicks = (values: Float64Array) => {
  const floor =
    SSIM_FLOORS.find(low => !values.some(value => value < low)) ?? 0;
  return [floor, (floor + 1) / 2, 1];
};

interface Props {
  scores: VideoScores;
  measure: keyof VideoScores['series'];
  playback: Playback;
}

/** A score for each frame, with the changed stretches shaded. */
export const ScoreChart = ({scores, measure, playback}: Props) => {
  const t = useTranslate();
  const notation = useNotation();
  const plot = useMemo((): Plot => {
    const {timeline, series, changes} = scores;
    const values = series[measure];
    const ticks = measure === 'psnr' ? PSNR_TICKS : ssimTicks(values);
    const [low, high] = [ticks[0], ticks[ticks.length - 1]];
    return {
      endMs: timeline.endMs,
      timesMs: values.map((_, index) => timeline.timeOf(index)),
      series: [
        {name: t(messages[measure]()), values, shape: 'line', color: 'accent'},
      ],
      heightOf: value => (value - low) / (high - low),
      extreme: Math.min,
      ticks: ticks.map(value => ({
        value,
        label:
          measure === 'psnr'
            ? t(psnrText(value, notation, 0))
            : notation.number(value, 2),
      })),
      spans: {
        name: t(messages.changed()),
        color: 'caution',
        stretches: changes.map(({startMs, last}) => ({
          startMs,
          endMs:
            last + 1 < timeline.frameCount
              ? timeline.timeOf(last + 1)
              : timeline.endMs,
        })),
      },
    };
  }, [scores, measure, t, notation]);
  return (
    <PlaybackChart
      label={t(messages.chart({name: messages[measure]()}))}
      plot={plot}
      playback={playback}
      height={88}
    />
  );
};
