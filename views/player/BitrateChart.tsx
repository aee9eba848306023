import {useCallback, useMemo} from 'react';
import {roundTicks} from '../../components/charts/plot';
import type {Plot} from '../../components/charts/TimePlot';
import {Notice} from '../../components/Notice';
import {LoadingView} from '../../components/StateView';
import {useLoaded} from '../../helpers/useLoaded';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {withOpenFile} from '../../media/core/Core';
import {amountText} from '../../media/fields/units';
import type {JobOptions} from '../../media/job';
import {readBitrateOverTime} from '../../media/measure/bitrateOverTime';
import {useServices} from '../../services/context';
import {messages} from './messages';
import {PlaybackChart} from './PlaybackChart';
import type {Clip} from './useClip';

/** The video's bitrate and keyframes, from its packets alone. */
export const BitrateChart = ({
  clip: {uri, info, stream, playback},
}: {
  clip: Clip;
}) => {
  const t = useTranslate();
  const notation = useNotation();
  const {core} = useServices();
  const {value, failure, isLoading} = useLoaded(
    useCallback(
      async (options: JobOptions) =>
        stream &&
        withOpenFile(core.open(uri), file =>
          readBitrateOverTime(file, info, stream, options),
        ),
      [core, uri, info, stream],
    ),
  );

  const plot = useMemo((): Plot | undefined => {
    if (!value) {
      return undefined;
    }
    const rateText = (rate: number) =>
      amountText(rate, 'bitsPerSecond', notation);
    const values = value.points.map(({bitrate}) => bitrate);
    const peak = values.reduce((a, b) => Math.max(a, b), 0);
    const ticks = roundTicks(peak);
    return {
      endMs: value.endMs,
      series: [
        {
          name: t(messages.bitratePeak({peak: rateText(peak)})),
          values,
          shape: 'area',
          color: 'accent',
        },
      ],
      timesMs: value.points.map(({timeMs}) => timeMs),
      heightOf: rate => rate / ticks[ticks.length - 1],
      ticks: ticks.map(rate => ({value: rate, label: rateText(rate)})),
      marks: {
        name: t(messages.keyframes({count: value.keyframesMs.length})),
        timesMs: value.keyframesMs,
        color: 'caution',
      },
    };
  }, [value, t, notation]);

  if (isLoading) {
    return <LoadingView label={t(messages.readingPackets())} />;
  }
  return plot ? (
    <PlaybackChart
      label={t(messages.bitrateChart())}
      plot={plot}
      playback={playback}
    />
  ) : (
    <Notice tone="caution" text={t(failure ?? messages.noBitrate())} />
  );
};
