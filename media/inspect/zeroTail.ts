import type {ByteSource} from '../bytes/ByteSource';
import {tablesOf, type Scan, type Track} from './Scan';

/** More than a packet of compressed sound. */
const TAIL_BYTES = 8192;
const FRAME_HEADER_BYTES = 8;

/** In these, zeros can be black or silence. */
const UNCOMPRESSED = /^(pcm|adpcm|rawvideo|[vr]\d\d|yuv4|y41p|ayuv|av(rp|ui))/;

const isBlank = async (file: ByteSource, offset: number, length: number) =>
  offset >= 0 && (await file.read(offset, length)).every(byte => byte === 0);

const endsBlank = (file: ByteSource, scan: Scan, track: Track) => {
  const {type, codec, indexed} = track;
  const end =
    scan.demuxer === 'mp3' ? scan.structure.promisedBytes : indexed?.endOffset;
  if (!end || !codec || UNCOMPRESSED.test(codec)) {
    return false;
  }
  const lastFrame = tablesOf(scan, track).at(-1)?.positions.at(-1) ?? -1;
  return type === 'video'
    ? isBlank(file, lastFrame, FRAME_HEADER_BYTES)
    : type === 'audio' && isBlank(file, end - TAIL_BYTES, TAIL_BYTES);
};

/**
 * An interrupted copy can leave a file at its full size, with zeros for the
 * rest. They are `lost` data where a packet must stand, or else may be padding.
 */
export const zeroTailOf = async (
  file: ByteSource,
  scan: Scan,
): Promise<Scan['zeroTail']> => {
  if (!(await isBlank(file, file.sizeBytes - TAIL_BYTES, TAIL_BYTES))) {
    return undefined;
  }
  const blanks = await Promise.all(
    scan.tracks.map(track => endsBlank(file, scan, track)),
  );
  if (scan.demuxer === 'mpegts' || blanks.includes(true)) {
    return 'lost';
  }
  // In these, the last packets' times show whether any are missing.
  return ['matroska', 'flac'].includes(scan.demuxer)
    ? 'unexplained'
    : undefined;
};
