import type {ComponentProps} from 'react';
import {TimeChart} from '../../components/charts/TimeChart';
import type {Playback} from './usePlayback';
import {useScrubbing} from './useScrubbing';

type Props = Omit<ComponentProps<typeof TimeChart>, 'range'> & {
  playback: Playback;
};

/** A chart whose playhead follows the transport, and moves it. */
export const PlaybackChart = ({playback, ...chart}: Props) => (
  <TimeChart {...chart} range={useScrubbing(playback)} />
);
