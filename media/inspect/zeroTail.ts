import type {ByteSource} from '../bytes/ByteSource';
import {isBlank, isBlankBefore} from '../bytes/zeros';
import {tablesOf, type Scan, type Track} from './Scan';
import {hasTrait} from './traits';

const HEADER_BYTES = 8;

/** In these, zeros can be black or silence. */
const UNCOMPRESSED = /^(pcm|adpcm|rawvideo|[vr]\d\d|yuv4|y41p|ayuv|av(rp|ui))/;

const endsBlank = (file: ByteSource, scan: Scan, track: Track) => {
  const {type, codec, indexed} = track;
  const end =
    scan.demuxer === 'mp3' ? scan.structure.promisedBytes : indexed?.endOffset;
  if (!end || !codec || UNCOMPRESSED.test(codec)) {
    return false;
  }
  const lastFrame = tablesOf(scan, track).at(-1)?.positions.at(-1) ?? -1;
  return type === 'video'
    ? isBlank(file, lastFrame, HEADER_BYTES)
    : type === 'audio' && isBlankBefore(file, end);
};

/**
 * An interrupted copy can leave a file at its full size, with zeros for the
 * rest. They are `lost` data where a packet must stand, or else may be padding.
 */
export const zeroTailOf = async (
  file: ByteSource,
  scan: Scan,
): Promise<Scan['zeroTail']> => {
  if (!(await isBlankBefore(file, file.sizeBytes))) {
    return undefined;
  }
  const blanks = await Promise.all([
    isBlank(file, scan.structure.endMark ?? -1, HEADER_BYTES),
    ...scan.tracks.map(track => endsBlank(file, scan, track)),
  ]);
  if (hasTrait(scan, 'neverPadded') || blanks.includes(true)) {
    return 'lost';
  }
  // In these, the last packets' times show whether any are missing.
  return ['matroska', 'flac'].includes(scan.demuxer)
    ? 'unexplained'
    : undefined;
};
