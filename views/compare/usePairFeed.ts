import {useMemo, useState} from 'react';
import type {PictureTarget} from '../../components/zoom/PictureLayers';
import {createLive} from '../../helpers/live';
import type {Comparison, Layer, Pair} from '../../media/compare/Comparison';
import type {Picture} from '../../media/model/picture';
import type {Words} from '../../media/phrase';
import type {Timeline} from '../../media/picture/timeline';
import type {FrameSource} from '../player/framePump';
import type {Transport} from '../player/transport';
import {useFramePump} from '../player/useFramePump';

interface Wanted {
  offsetFrames: number;
  /** Puts the difference in the place of B. */
  gain?: number;
  withScore: boolean;
}

/**
 * Both pictures come from the core and change in the same instant. Two system
 * players would drift apart, and on Android one can't clip the other.
 */
export const usePairFeed = (
  comparison: Comparison,
  timeline: Timeline | undefined,
  transport: Transport,
  {offsetFrames, gain, withScore}: Wanted,
) => {
  const [pair] = useState(() => createLive<Pair | undefined>(undefined));
  const [failure] = useState(() => createLive<Words | undefined>(undefined));
  const [over, setOver] = useState<PictureTarget | null>(null);
  const [under, setUnder] = useState<PictureTarget | null>(null);

  const source = useMemo(
    (): FrameSource => ({
      indexAt: timeMs => timeline?.indexAt(timeMs) ?? 0,
      prepare: async (timeMs, seek) => {
        const options = {...seek, offsetFrames, gain};
        const prepareLayer = (target: PictureTarget | null, layer: Layer) =>
          target?.prepare(async request => {
            const wanted = {...options, ...request, layers: [layer]};
            const {pictures} = await comparison.pairAt(timeMs, wanted);
            return pictures[layer] as Picture;
          });
        const [showOver, showUnder, read] = await Promise.all([
          gain ? over?.clear : prepareLayer(over, 'a'),
          prepareLayer(under, gain ? 'difference' : 'b'),
          comparison.pairAt(timeMs, {...options, withScore}),
        ]);
        return () => {
          showOver?.();
          showUnder?.();
          pair.set(read);
          failure.set(undefined);
        };
      },
      onFailure: reason => {
        over?.clear();
        under?.clear();
        pair.set(undefined);
        failure.set(reason);
      },
    }),
    [
      comparison,
      timeline,
      offsetFrames,
      gain,
      withScore,
      over,
      under,
      pair,
      failure,
    ],
  );
  useFramePump(transport, source);

  return {pair, failure, targets: {a: setOver, b: setUnder}};
};

export type PairFeed = ReturnType<typeof usePairFeed>;
