import {useMemo, useState} from 'react';
import type {PictureTarget} from '../../components/zoom/PictureLayers';
import {createLive, useLivePart} from '../../helpers/live';
import type {PixelReading} from '../../media/color/pixelReading';
import {Cancelled} from '../../media/failure';
import type {Words} from '../../media/phrase';
import type {FrameStamp, VideoFacts} from '../../media/picture/FrameProbe';
import type {Point} from '../../media/picture/PictureReader';
import type {ScopeOptions, Scopes} from '../../media/scopes/Scopes';
import {useServices} from '../../services/context';
import type {FrameSource} from './framePump';
import {useFramePump} from './useFramePump';
import type {Playback} from './usePlayback';

/** What to read from each frame. The objects are memoized. */
interface Wanted {
  scopes?: ScopeOptions;
  pixel?: Point;
  falseColor?: boolean;
}

const createOutputs = () => ({
  /** Of the core's picture, while that is the one on screen. */
  stamp: createLive<FrameStamp | undefined>(undefined),
  scopes: createLive<Scopes | undefined>(undefined),
  pixel: createLive<(PixelReading & Point) | undefined>(undefined),
  trouble: createLive<Words | undefined>(undefined),
});

/**
 * Fetches a frame's picture and readings, and shows them all at once. The
 * core's picture covers the system player's unless that one is playing.
 */
export const useVideoFeed = (
  {itemId, timeline}: VideoFacts,
  {transport, system}: Playback,
  {scopes, pixel, falseColor}: Wanted = {},
) => {
  const {probe} = useServices();
  const [outputs] = useState(createOutputs);
  const [target, setTarget] = useState<PictureTarget | null>(null);
  // Readings that fall behind the system's picture bring their own with them.
  const [lateEpoch, setLateEpoch] = useState<number>();
  const isLate = useLivePart(transport, ({epoch}) => epoch === lateEpoch);
  const drawsPicture = !system.showsPicture || falseColor === true || isLate;

  const source = useMemo((): FrameSource => {
    return {
      indexAt: timeline.indexAt,
      prepare: async (timeMs, seek) => {
        let stamp: FrameStamp | undefined;
        const stamped = <Result extends FrameStamp>(result: Result) => {
          if (result.itemId !== itemId) {
            throw new Cancelled();
          }
          stamp = result;
          return result;
        };
        const [showPicture, sample, reading] = await Promise.all([
          drawsPicture
            ? target?.prepare(async request => {
                const view = {...request, ...seek, falseColor};
                return stamped(await probe.frameAt(itemId, timeMs, view))
                  .picture;
              })
            : target?.clear,
          scopes &&
            probe
              .scopeSample(itemId, timeMs, {...scopes, ...seek})
              .then(stamped),
          pixel && !seek.keyframeOnly
            ? probe.pixelAt(itemId, timeMs, pixel).then(stamped)
            : undefined,
        ]);
        return () => {
          showPicture?.();
          outputs.stamp.set(drawsPicture ? stamp : undefined);
          outputs.scopes.set(sample);
          outputs.pixel.set(pixel && reading && {...reading, ...pixel});
          outputs.trouble.set(stamp?.damage);
        };
      },
      onFailure: reason => {
        target?.clear();
        Object.values(outputs).forEach(output => output.set(undefined));
        outputs.trouble.set(reason);
      },
      onLate: () => {
        if (!drawsPicture) {
          setLateEpoch(transport.get().epoch);
        }
      },
    };
  }, [
    probe,
    transport,
    outputs,
    itemId,
    timeline,
    target,
    drawsPicture,
    falseColor,
    scopes,
    pixel,
  ]);
  useFramePump(transport, source);

  return {...outputs, setTarget, drawsPicture, falseColor};
};

export type VideoFeed = ReturnType<typeof useVideoFeed>;
