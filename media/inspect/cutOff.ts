import type {Durations} from './durations';
import {messages} from './messages';
import {fixedBitrateOf, type Scan} from './Scan';
import {hasTrait} from './traits';

/** Whether the packets stop short of the length that the headers promise. */
const endsEarly = ({file: {durationMs = 0}, seenMs}: Durations, scan: Scan) => {
  const {tracks, demuxer, sizeBytes} = scan;
  if (tracks.every(fixedBitrateOf)) {
    return (durationMs * (fixedBitrateOf(tracks[0]) ?? 0)) / 8000 > sizeBytes;
  }
  const sawEnd =
    scan.isWhole ||
    scan.streamsAtEnd.length > 0 ||
    Boolean(scan.zeroTail && scan.ranDry);
  return demuxer === 'flac'
    ? sawEnd && seenMs < durationMs - 1
    : (scan.zeroTail ? sawEnd : scan.isWhole) &&
        !hasTrait(scan, 'longPackets') &&
        seenMs < 0.98 * durationMs - 250;
};

const warningOf = ({structure, sizeBytes}: Scan, wholeBytes?: number) => {
  if (structure.refersToOtherFiles) {
    return messages.referenceMovie();
  }
  return wholeBytes
    ? messages.cutOffAt({percent: Math.floor((100 * sizeBytes) / wholeBytes)})
    : messages.cutOff();
};

/** For a file that lacks some of its media: the words, and its size if whole. */
export const cutOffOf = (durations: Durations, scan: Scan) => {
  const {tracks, structure, sizeBytes, zeroTail} = scan;
  const promisedBytes = Math.max(
    structure.promisedBytes ?? 0,
    ...tracks.map(({indexed}) => indexed?.endOffset ?? 0),
  );
  const isCutOff =
    zeroTail === 'lost' ||
    (zeroTail === 'unexplained' && endsEarly(durations, scan)) ||
    (structure.cutOff ??
      (promisedBytes > 0
        ? promisedBytes > sizeBytes
        : endsEarly(durations, scan)));
  // A fragment promises only its own bytes, which says nothing of the whole.
  const isPromiseWhole = promisedBytes > sizeBytes && !structure.isFragmented;
  const wholeBytes = isPromiseWhole ? promisedBytes : undefined;
  return isCutOff
    ? {wholeBytes, warning: warningOf(scan, wholeBytes)}
    : undefined;
};
