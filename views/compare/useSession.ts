import {useMemo, useState} from 'react';
import {useJob} from '../../helpers/useJob';
import type {
  Comparison,
  ComparisonFacts,
  VideoScores,
} from '../../media/compare/Comparison';
import {mainStream} from '../../media/inspect/mainStream';
import {frameRuler, timeRuler} from '../player/ruler';
import {usePlayback} from '../player/usePlayback';
import {SIDES, type Files, type Side} from './sides';
import type {ChosenFiles} from './useChosenFiles';
import {usePairFeed} from './usePairFeed';
import type {ViewChoices} from './useViewChoices';

export interface SessionProps {
  comparison: Comparison;
  facts: ComparisonFacts;
  files: Files;
  chosen: ChosenFiles;
  view: ViewChoices;
}

/** All that belongs to one pair of open files. */
export const useSession = (props: SessionProps) => {
  const {comparison, facts, files, view} = props;
  const {timeline} = facts.a;
  const playback = usePlayback(
    useMemo(() => (timeline ? frameRuler(timeline) : timeRuler()), [timeline]),
  );
  const audible = SIDES.filter(side =>
    mainStream(files[side].report.info, 'audio'),
  );
  const [heard, setHeard] = useState<Side | undefined>(audible[0]);
  const [offsetFrames, setOffsetFrames] = useState(0);
  const [scores, setScores] = useState<VideoScores>();
  const scoring = useJob();
  const feed = usePairFeed(comparison, timeline, playback.transport, {
    offsetFrames,
    gain: view.mode === 'difference' ? view.gain : undefined,
    withScore: view.tab === 'scores' && !view.isLocked && !view.isPictureOnly,
  });

  return {
    ...props,
    playback,
    feed,
    audible,
    heard,
    hear: (side: Side) => {
      playback.setAudioTrack(undefined);
      setHeard(side);
    },
    offsetFrames,
    shift: (frames: number) => {
      if (frames !== offsetFrames) {
        scoring.cancel();
        setScores(undefined);
        setOffsetFrames(frames);
      }
    },
    scores,
    scoring,
    score: async () =>
      setScores(
        await scoring.start(options =>
          comparison.scoreVideos({...options, offsetFrames}),
        ),
      ),
  };
};

export type Session = ReturnType<typeof useSession>;
