import {clamp} from '../clamp';
import type {OpenFile} from '../core/Core';
import type {ProbeOperations} from '../core/probeOperations';
import type {JobOptions} from '../job';
import {cadenceOf, frameRunsOf} from './frameRate';
import {lateStartOf, statedLengthOf} from './lateClock';
import {
  msPerTick,
  packetTablesOf,
  readPackets,
  type PacketTable,
} from './packets';
import {fixedBitrateOf, type Headers, type Sample} from './Scan';
import {hasEvenPackets} from './tally';
import {hasTrait} from './traits';

const SMALL_FILE_BYTES = 4 * 2 ** 20;
/** A file that states no length is read through for it, up to this size. */
const MAX_COUNTED_BYTES = 256 * 2 ** 20;
const WINDOW_MS = 1500;
const [MIN_WINDOW_BYTES, MAX_WINDOW_BYTES] = [2 ** 17, 2 ** 23];
const BLIND_WINDOW_BYTES = 2 ** 20;
const FRAGMENTS_BYTES = 16 * 2 ** 20;

type Window = ProbeOperations['samplePackets']['params'];

const statedMsOf = ({durationMs, tracks}: Headers) =>
  durationMs || Math.max(0, ...tracks.map(track => track.durationMs ?? 0));

const hasVideo = ({tracks}: Headers) =>
  tracks.some(({type}) => type === 'video');

const windowBytesOf = (headers: Headers, lengthMs: number) => {
  const blindBytes = hasVideo(headers) ? BLIND_WINDOW_BYTES : 0;
  return clamp(
    lengthMs ? (headers.sizeBytes * WINDOW_MS) / lengthMs : blindBytes,
    MIN_WINDOW_BYTES,
    MAX_WINDOW_BYTES,
  );
};

const firstWindow = (headers: Headers): Window => {
  const {sizeBytes} = headers;
  const windowBytes = windowBytesOf(headers, statedMsOf(headers));
  const isSmall =
    sizeBytes <=
    Math.max(4 * windowBytes, hasVideo(headers) ? SMALL_FILE_BYTES : 0);
  return {maxBytes: isSmall ? sizeBytes : windowBytes};
};

/** The middle and the end, by the clock that the first packets show. */
const laterWindows = (headers: Headers, first: PacketTable[]): Window[] => {
  const {sizeBytes} = headers;
  const statedMs = statedMsOf(headers);
  const starts = first.map(table => table.pts[0] * msPerTick(table));
  const startMs = lateStartOf(Math.min(...starts.filter(Number.isFinite)));
  const shortestMs = statedLengthOf(statedMs, startMs);
  const maxBytes = windowBytesOf(headers, shortestMs);
  // A seek by time lands on a key frame, which can be well before the end.
  const toEnd = {maxBytes: 2 * MAX_WINDOW_BYTES};
  if (hasTrait(headers, 'selfSyncing')) {
    return [
      {fromByte: sizeBytes / 2, maxBytes},
      {fromByte: sizeBytes - maxBytes, ...toEnd},
    ];
  }
  // Ogg finds nothing past its end, where the others go back to a key frame.
  const endMs = startMs + (headers.demuxer === 'ogg' ? shortestMs : statedMs);
  return statedMs > 0 && !hasTrait(headers, 'oneFrameRate')
    ? [
        {fromMs: startMs + shortestMs / 2, maxBytes},
        {fromMs: Math.max(0, endMs - WINDOW_MS), ...toEnd},
      ]
    : [];
};

/** Reads at the start, in the middle and at the end. */
const readWindows = async (
  file: OpenFile,
  headers: Headers,
  options: JobOptions,
): Promise<Sample> => {
  const windows = [firstWindow(headers)];
  const tables: PacketTable[] = [];
  let wanted = headers.tracks.map(({index}) => index);
  for (let i = 0; i < windows.length; i++) {
    const {result, buffers} = await file.run(
      'samplePackets',
      windows[i],
      options,
    );
    const found = result.tables.filter(({streamIndex}) =>
      wanted.includes(streamIndex),
    );
    tables.push(...packetTablesOf(found, buffers));
    if (result.reachedEnd || found.length === 0) {
      return {
        tables,
        isWhole: result.reachedEnd && i === 0,
        streamsAtEnd: found.map(({streamIndex}) => streamIndex),
        ranDry: found.length === 0,
      };
    }
    if (i === 0) {
      windows.push(...laterWindows(headers, tables));
    }
    // Of a stream that starts between two places, neither start nor length is known.
    wanted = tables.map(({streamIndex}) => streamIndex);
  }
  return {tables, isWhole: false, streamsAtEnd: []};
};

const readFromStart = async (
  file: OpenFile,
  maxBytes: number,
  options: JobOptions,
): Promise<Sample> => {
  const {tables, reachedEnd} = await readPackets(file, {maxBytes}, options);
  return {tables, isWhole: reachedEnd, streamsAtEnd: []};
};

/** With an index of its fragments, a file's later ones are left unread. */
const isIndexWhole = ({structure, tracks, sizeBytes}: Headers) =>
  !structure.isFragmented ||
  tracks.some(
    ({indexed}) => indexed && indexed.endOffset > 0.98 * sizeBytes - 1024,
  );

/** An index has decoding times alone, which will do unless they are uneven. */
const withDisplayTimes = (
  file: OpenFile,
  {tracks}: Headers,
  tables: PacketTable[],
  {signal}: JobOptions,
) =>
  Promise.all(
    tables.map(async table => {
      const {streamIndex, timeBase} = table;
      const track = tracks.find(({index}) => index === streamIndex);
      const reorders = track && track.startMs !== track.indexed?.firstMs;
      return reorders &&
        cadenceOf(frameRunsOf(table, 'dts'), timeBase)?.isConstant === false
        ? ((await readPackets(file, {streamIndex}, {signal})).tables[0] ??
            table)
        : table;
    }),
  );

/** Reads as few packets as will settle what the headers leave open. */
export const readSample = async (
  file: OpenFile,
  headers: Headers,
  indexTables: PacketTable[],
  options: JobOptions,
): Promise<Sample> => {
  if (headers.demuxer === 'mov') {
    return isIndexWhole(headers)
      ? {
          tables: await withDisplayTimes(file, headers, indexTables, options),
          isWhole: true,
          isIndex: true,
          streamsAtEnd: [],
        }
      : readFromStart(file, FRAGMENTS_BYTES, {signal: options.signal});
  }
  const isLengthStated = statedMsOf(headers) > 0;
  if (isLengthStated && headers.tracks.every(fixedBitrateOf)) {
    return {tables: [], isWhole: false, streamsAtEnd: []};
  }
  const sample = await readWindows(file, headers, {signal: options.signal});
  if (
    isLengthStated ||
    sample.isWhole ||
    (sample.streamsAtEnd.length > 0 &&
      (!hasTrait(headers, 'noClock') || hasEvenPackets(sample.tables))) ||
    headers.sizeBytes > MAX_COUNTED_BYTES
  ) {
    return sample;
  }
  return readFromStart(file, MAX_COUNTED_BYTES, options);
};
