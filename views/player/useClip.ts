import {useCallback, useEffect, useMemo} from 'react';
import {useLoaded} from '../../helpers/useLoaded';
import {mainStream} from '../../media/inspect/mainStream';
import type {MediaItem} from '../../media/model/item';
import type {MediaInfo} from '../../media/model/mediaInfo';
import type {VideoFacts} from '../../media/picture/FrameProbe';
import {useServices} from '../../services/context';
import {frameRuler, timeRuler} from './ruler';
import {usePlayback} from './usePlayback';

export interface ClipFile {
  item: MediaItem;
  info: MediaInfo;
  uri: string;
}

/** A video or audio file, held open for playing until the screen is left. */
export const useClip = ({item, info, uri}: ClipFile, firstMs?: number) => {
  const {probe} = useServices();
  const stream = mainStream(info, 'video');
  useEffect(() => probe.acquire(uri, info), [probe, uri, info]);

  const {value: first, failure} = useLoaded(
    useCallback(
      async () => stream && probe.videoFacts(info.itemId),
      [probe, info, stream],
    ),
  );
  const {value: timeline} = useLoaded(
    useCallback(
      async () =>
        first && !first.timeline.isExact
          ? probe.exactTimeline(first.itemId)
          : undefined,
      [probe, first],
    ),
  );
  const facts = useMemo(
    () => (first && timeline ? {...first, timeline} : first),
    [first, timeline],
  );
  const ruler = useMemo(
    () => (facts ? frameRuler(facts.timeline, info) : timeRuler(info)),
    [facts, info],
  );
  const playback = usePlayback(ruler, firstMs);
  return {item, info, uri, stream, facts, failure, playback};
};

export type Clip = ReturnType<typeof useClip>;

export type VideoClip = Clip & {facts: VideoFacts};

export const isVideoClip = (clip: Clip): clip is VideoClip =>
  clip.facts !== undefined;

/** The Player opens on the clip's frame, and hands back the one it is left on. */
export const playerParamsOf = ({item, playback: {transport}}: Clip) => ({
  itemId: item.id,
  timeMs: transport.get().timeMs,
  onLeave: transport.stopAt,
});
