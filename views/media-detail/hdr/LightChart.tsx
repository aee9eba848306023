import {useMemo} from 'react';
import type {Plot} from '../../../components/charts/TimePlot';
import {Heading} from '../../../components/Heading';
import {useNotation} from '../../../helpers/useNotation';
import {useTranslate} from '../../../helpers/useTranslate';
import {PQ, signalOfNits} from '../../../media/color/transfer';
import {amountText} from '../../../media/fields/units';
import type {LightPoint} from '../../../media/model/measured';
import {PlaybackChart} from '../../player/PlaybackChart';
import type {Playback} from '../../player/usePlayback';
import {messages} from './messages';

const TICK_NITS = [0, 10, 100, 1000, 10000];

interface Props {
  points: LightPoint[];
  playback: Playback;
}

/** Light on the PQ curve, which spaces it as the eye does. */
export const LightChart = ({points, playback}: Props) => {
  const t = useTranslate();
  const notation = useNotation();
  const endMs = playback.ruler.endMs;
  const plot = useMemo(
    (): Plot => ({
      endMs,
      timesMs: points.map(({timeMs}) => timeMs),
      series: [
        {
          name: t(messages.peak()),
          values: points.map(({peakNits}) => peakNits),
          shape: 'line',
          color: 'caution',
        },
        {
          name: t(messages.average()),
          values: points.map(({averageNits}) => averageNits),
          shape: 'area',
          color: 'accent',
        },
      ],
      heightOf: nits => signalOfNits(PQ, nits),
      ticks: TICK_NITS.map(value => ({
        value,
        label: amountText(value, 'nits', notation),
      })),
    }),
    [points, endMs, t, notation],
  );
  return (
    <>
      <Heading title={t(messages.chart())} />
      <PlaybackChart
        label={t(messages.chart())}
        plot={plot}
        playback={playback}
        height={160}
      />
    </>
  );
};
