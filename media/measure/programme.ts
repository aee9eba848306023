import {Failure} from '../failure';
import {mainStream, streamsOf} from '../inspect/mainStream';
import type {MediaInfo} from '../model/mediaInfo';
import {sumOf} from '../numbers';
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

export const channelCount = (streams: {channels?: number}[]) =>
  sumOf(streams.map(({channels}) => channels));
