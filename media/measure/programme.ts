import {Failure} from '../failure';
import {mainStream, streamsOf} from '../inspect/mainStream';
import type {MediaInfo, Stream} from '../model/mediaInfo';
import {messages} from './messages';

/** The audio streams that are heard together. Tracks count from 1. */
export const programmeOf = (
  info: MediaInfo | undefined,
  audioTracks: readonly number[] = [],
) => {
  const streams = streamsOf(info, 'audio');
  const main = mainStream(info, 'audio');
  if (audioTracks.length === 0) {
    return main ? [main] : [];
  }
  return [...new Set(audioTracks)].map(track => {
    if (!streams[track - 1]) {
      throw new Failure(messages.noSuchTrack({track, count: streams.length}));
    }
    return streams[track - 1];
  });
};

export const channelCount = (streams: Stream[]) =>
  streams.reduce((sum, {channels = 0}) => sum + channels, 0);

/** SMPTE's orders. Four or eight channels can be so many things. */
const USUAL_ORDERS: Record<number, string | undefined> = {
  1: 'FC',
  2: 'FL FR',
  5: 'FL FR FC SL SR',
  6: 'FL FR FC LFE SL SR',
};

/** The loudspeaker of each channel, where the file or custom tells. */
export const positionsOf = (streams: Stream[]) => {
  const count = channelCount(streams);
  const stated = streams.flatMap(
    stream => stream.channelPositions?.split(' ') ?? [],
  );
  return new Set(stated).size === count && count > 2
    ? {positions: stated, isAssumed: false}
    : {positions: USUAL_ORDERS[count]?.split(' '), isAssumed: count > 2};
};

/** Names that libavfilter's meter weighs by 1, by 1.41 and not at all. */
const NAMES_BY_WEIGHT = {
  plain: 'FL FR FC FLC FRC TC TFL TFC TFR DL DR WL WR',
  surround: 'SL SR BL BR',
  ignored: 'LFE LFE2',
};

/**
 * BS.1770 raises only the channels beside the listener, and libavfilter all
 * that are behind too. This gives each channel a name of the right weight.
 */
export const weighedNames = (positions: string[]) => {
  const beside = positions.includes('SL') ? /^(SD?|W)[LR]$/ : /^B[LR]$/;
  const [plain, surround, ignored] = Object.values(NAMES_BY_WEIGHT).map(names =>
    names.split(' '),
  );
  const names = positions.flatMap(position => {
    const heard = beside.test(position) ? surround : plain;
    return (position.startsWith('LFE') ? ignored : heard).splice(0, 1);
  });
  return names.length === positions.length ? names : undefined;
};
