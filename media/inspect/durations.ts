import {sumOf} from '../numbers';
import {rounded} from './known';
import {lateStartOf, statedLengthOf} from './lateClock';
import {isPictureOrSound, tablesOf, type Scan, type Track} from './Scan';
import type {Tally} from './tally';
import {hasTrait} from './traits';

/** How far the bitrate of a sample may be from that of the whole. */
const MAX_SAMPLE_ERROR = 8;

export interface Length {
  durationMs?: number;
  isSampled?: boolean;
}

/** How long the file is, if all of it is like the sample. */
const extrapolate = (
  track: Track,
  tallies: (Tally | undefined)[],
  scan: Scan,
) => {
  const tally = tallies[scan.tracks.indexOf(track)];
  const tables = tablesOf(scan, track);
  const start = Math.max(0, tables[0].positions[0]);
  const last = tables[tables.length - 1];
  const end = last.positions[last.positions.length - 1] + tables[0].sizes[0];
  const bytes = (end > start ? end : scan.sizeBytes) - start;
  const nominal = scan.tracks.length === 1 && track.bitstream.bitrate;
  return tally?.isEven && nominal
    ? (8000 * bytes) / nominal
    : (bytes * (tally?.playMs ?? 0)) / sumOf(tallies.map(each => each?.bytes));
};

const statedLengthOfTrack = (
  {durationMs = 0, type}: Track,
  tally: Tally | undefined,
  scan: Scan,
) => {
  if (!tally || !hasTrait(scan, 'streamsStateEnds')) {
    return durationMs;
  }
  // FFmpeg counts from 0 in an Ogg whose first page of sound is also its last.
  const mayHideStart =
    scan.demuxer === 'ogg' && type === 'audio' && scan.isWhole;
  const lateMs =
    lateStartOf(tally.startMs) ||
    lateStartOf(mayHideStart ? durationMs - tally.endMs : 0);
  return statedLengthOf(durationMs, lateMs, tally.endMs - tally.startMs);
};

const lengthOfTrack = (
  track: Track,
  tally: Tally | undefined,
  scan: Scan,
  estimate: () => number,
): Length => {
  if (tally && scan.structure.isFragmented) {
    // A fragment's clock need not start at 0, and FFmpeg gives where it ends.
    const untilEndMs = (track.durationMs ?? 0) - Math.max(0, tally.startMs);
    const isOff =
      scan.isWhole &&
      Math.abs(untilEndMs - tally.playMs) >= tally.playMs / tally.count;
    return {durationMs: isOff && tally.count > 1 ? tally.playMs : untilEndMs};
  }
  const isLoneSound = scan.tracks.length === 1 && track.type === 'audio';
  if (isLoneSound && scan.durationMs && hasTrait(scan, 'longPackets')) {
    return {durationMs: scan.durationMs};
  }
  if (track.durationMs && !hasTrait(scan, 'noStreamLengths')) {
    return {durationMs: statedLengthOfTrack(track, tally, scan)};
  }
  if (!tally || !isPictureOrSound(track)) {
    return {};
  }
  if (scan.isWhole) {
    // Sound can stop early in its last packet.
    const limitMs = (track.type === 'audio' && scan.durationMs) || Infinity;
    // The parts of a chain can differ in sample rate, which FFmpeg overlooks.
    const isSampled = scan.structure.isChained;
    return {durationMs: Math.min(tally.playMs, limitMs), isSampled};
  }
  if (!scan.streamsAtEnd.includes(track.index)) {
    return {};
  }
  const clockMs = tally.endMs - tally.startMs;
  const error = Math.max(clockMs / estimate(), estimate() / clockMs);
  return !hasTrait(scan, 'noClock') &&
    (scan.durationMs || (!tally.restarts && error < MAX_SAMPLE_ERROR))
    ? {durationMs: clockMs}
    : {durationMs: estimate(), isSampled: true};
};

/** A stream's first shown moment. A codec's run-in before 0 is not heard. */
const startOf = (track: Track, tally: Tally | undefined) => {
  const startMs = track.indexed ? track.startMs : tally?.startMs;
  return startMs !== undefined && isPictureOrSound(track)
    ? Math.max(0, startMs)
    : undefined;
};

/** When each stream starts and how long it lasts, and the file's own length. */
export const durationsOf = (tallies: (Tally | undefined)[], scan: Scan) => {
  const starts = scan.tracks.map((track, i) => startOf(track, tallies[i]));
  const firstMs = Math.min(...starts.map((ms = Infinity) => ms));
  const lengths = scan.tracks.map((track, i) =>
    lengthOfTrack(track, tallies[i], scan, () =>
      extrapolate(track, tallies, scan),
    ),
  );
  // Each programme of a broadcast has a clock of its own.
  const maxDelayMs = hasTrait(scan, 'splices')
    ? Math.max(...lengths.map(({durationMs = 0}) => durationMs))
    : Infinity;
  const tracks = lengths.map((length, i) => {
    const delayMs = rounded((starts[i] ?? NaN) - firstMs, 3);
    return {
      ...length,
      delayMs: delayMs && delayMs < maxDelayMs ? delayMs : undefined,
    };
  });
  const playing = tracks.filter((_, i) => isPictureOrSound(scan.tracks[i]));
  const lastEndMs = Math.max(
    0,
    ...playing.map(({durationMs, delayMs = 0}) =>
      durationMs ? delayMs + durationMs : 0,
    ),
  );
  // A broadcast's clock starts anywhere, so its times count from its first packet.
  const startMs = hasTrait(scan, 'splices') ? 0 : lateStartOf(firstMs);
  const seenMs = Math.max(...tallies.map(tally => tally?.endMs ?? 0)) - startMs;
  const statedMs =
    scan.structure.isLengthGuessed && lastEndMs ? undefined : scan.durationMs;
  const file: Length = statedMs
    ? {
        durationMs: statedLengthOf(statedMs, startMs, lastEndMs || seenMs),
      }
    : {
        durationMs: lastEndMs || scan.tracks[0].durationMs || undefined,
        isSampled: playing.some(({isSampled}) => isSampled),
      };
  return {tracks, file, startMs, seenMs};
};

export type Durations = ReturnType<typeof durationsOf>;
