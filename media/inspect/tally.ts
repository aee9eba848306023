import {sumOf} from '../numbers';
import {msPerTick, type PacketTable} from './packets';
import {tablesOf, type Scan, type Track} from './Scan';
import {hasTrait} from './traits';

/** Constant-rate audio pads some frames by a word. */
const MAX_PADDING_BYTES = 2;
/** A longer step in a broadcast's clock is a splice, and takes no time. */
const MAX_STEP_MS = 10000;
const MAX_STEP_BACK_MS = 1000;

/** The sums over the packets of one stream that were looked at. */
export interface Tally {
  count: number;
  bytes: number;
  /** How long those packets play. */
  playMs: number;
  startMs: number;
  endMs: number;
  /** The packets all have one size. */
  isEven: boolean;
  /** The clock runs backwards somewhere, so its ends don't give the length. */
  restarts?: boolean;
}

/** A table's first and last packets can be parts of one, so they don't count. */
export const hasEvenPackets = (tables: PacketTable[]) => {
  const usual = tables[0]?.sizes[1];
  return tables.every(({sizes}) =>
    sizes
      .subarray(2, -1)
      .every(size => Math.abs(size - usual) <= MAX_PADDING_BYTES),
  );
};

const tallyOfIndex = ({
  indexed,
  type,
  startMs = 0,
  durationMs = 0,
}: Track): Tally | undefined => {
  if (!indexed) {
    return undefined;
  }
  const {count, bytes, firstMs, lastMs, sizeSpread} = indexed;
  const evenEndMs = lastMs + (lastMs - firstMs) / Math.max(1, count - 1);
  // Sound can stop early in its last packet.
  const statedEndMs = type === 'audio' ? startMs + durationMs : 0;
  const endMs =
    statedEndMs > lastMs ? Math.min(statedEndMs, evenEndMs) : evenEndMs;
  const isEven = sizeSpread <= MAX_PADDING_BYTES;
  return {
    count,
    bytes,
    playMs: endMs - firstMs,
    startMs: firstMs,
    endMs,
    isEven,
  };
};

/** The stretches of unbroken time that a table covers. */
const spansOf = (table: PacketTable, packetMs: number, scan: Scan) => {
  const {pts, dts, durations} = table;
  const tickMs = msPerTick(table);
  const times = pts.subarray(0, 2).some(Number.isFinite) ? pts : dts;
  const firstMs = scan.hasTimestamps
    ? (times.find(Number.isFinite) ?? 0) * tickMs
    : 0;
  const maySplice = hasTrait(scan, 'splices');
  // Broadcast and bare streams store no lengths, and FFmpeg guesses at them.
  const trustsLengths = scan.hasTimestamps && !maySplice;
  const hasClock =
    scan.hasTimestamps &&
    !scan.structure.isChained &&
    !hasTrait(scan, 'noClock');
  let span = {startMs: Infinity, endMs: -Infinity};
  const spans = [span];
  for (let i = 0, nextMs = firstMs; i < times.length; i++) {
    const isTimed = hasClock && !Number.isNaN(times[i]);
    const timeMs = isTimed ? times[i] * tickMs : nextMs;
    const step = timeMs - nextMs;
    if (
      maySplice &&
      i > 0 &&
      (step > MAX_STEP_MS || -step > MAX_STEP_BACK_MS)
    ) {
      spans.push((span = {startMs: Infinity, endMs: -Infinity}));
    }
    const ownMs = durations[i] * tickMs;
    nextMs =
      timeMs + (trustsLengths && durations[i] > 1 ? ownMs : packetMs || ownMs);
    span.startMs = Math.min(span.startMs, timeMs);
    span.endMs = Math.max(span.endMs, nextMs);
  }
  return spans;
};

/** `packetMs` is a packet's length by its codec or frame rate, or 0. */
export const tallyOf = (
  track: Track,
  packetMs: number,
  scan: Scan,
): Tally | undefined => {
  if (scan.isIndex) {
    return tallyOfIndex(track);
  }
  const tables = tablesOf(scan, track);
  const spans = tables.flatMap(table => spansOf(table, packetMs, scan));
  return (
    tables[0] && {
      count: sumOf(tables.map(({sizes}) => sizes.length)),
      bytes: sumOf(tables.map(({sizes}) => sumOf(sizes))),
      playMs: sumOf(spans.map(({startMs, endMs}) => endMs - startMs)),
      startMs: spans[0].startMs,
      endMs: spans[spans.length - 1].endMs,
      isEven: hasEvenPackets(tables),
      restarts: spans.some(
        ({startMs}, i) => startMs < spans[i - 1]?.endMs - MAX_STEP_BACK_MS,
      ),
    }
  );
};
