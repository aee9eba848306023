import {sumOf} from '../numbers';
import {isPictureOrSound, type Headers, type Track} from './Scan';
import {tagOf} from './tags';

const statisticsOfTrack = ({tags}: Track) => {
  const numberOf = (name: string) => Number(tagOf(tags, name)) || undefined;
  return {
    bitrate: numberOf('bps'),
    sizeBytes: numberOf('number_of_bytes'),
    frameCount: numberOf('number_of_frames'),
  };
};

/**
 * The counts that MKVToolNix leaves in each track's tags. Other programs copy
 * them unchanged into a new file, so they count only if they add up to this one.
 */
export const statisticsOf = (headers: Headers) => {
  const {tracks, sizeBytes, attachedBytes, durationMs = 0} = headers;
  const all = tracks.map(statisticsOfTrack);
  const payload = sumOf(all.map(counts => counts.sizeBytes));
  const overhead = sizeBytes - attachedBytes - payload;
  const frames = sumOf(all.map(counts => counts.frameCount));
  const longestMs = Math.max(
    ...all.map(({bitrate, sizeBytes: bytes = 0}, i) =>
      bitrate && isPictureOrSound(tracks[i]) ? (8000 * bytes) / bitrate : 0,
    ),
  );
  const addsUp =
    overhead >= 0 &&
    overhead < 16 * frames + 2 ** 16 &&
    Math.abs(longestMs - durationMs) < 1000 + durationMs / 100;
  return addsUp && payload > 0 ? all : undefined;
};
