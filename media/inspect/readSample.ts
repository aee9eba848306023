import {clamp} from '../clamp';
import type {OpenFile} from '../core/Core';
import type {JobOptions} from '../job';
import {cadenceOf, frameRunsOf} from './frameRate';
import {packetTablesOf, readPackets, type PacketTable} from './packets';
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

const statedMsOf = ({durationMs, tracks}: Headers) =>
  durationMs || Math.max(0, ...tracks.map(track => track.durationMs ?? 0));

/** Reads at the start, in the middle and at the end. */
const readWindows = async (
  file: OpenFile,
  headers: Headers,
  options: JobOptions,
): Promise<Sample> => {
  const {sizeBytes, tracks} = headers;
  const statedMs = statedMsOf(headers);
  const hasVideo = tracks.some(({type}) => type === 'video');
  const blindBytes = hasVideo ? BLIND_WINDOW_BYTES : 0;
  const windowBytes = clamp(
    statedMs ? (sizeBytes * WINDOW_MS) / statedMs : blindBytes,
    MIN_WINDOW_BYTES,
    MAX_WINDOW_BYTES,
  );
  const isSmall =
    sizeBytes <= Math.max(4 * windowBytes, hasVideo ? SMALL_FILE_BYTES : 0);
  const seeksBytes = hasTrait(headers, 'selfSyncing');
  const [middle, end] = seeksBytes
    ? [{fromByte: sizeBytes / 2}, {fromByte: sizeBytes - windowBytes}]
    : [{fromMs: statedMs / 2}, {fromMs: Math.max(0, statedMs - WINDOW_MS)}];
  const windows = [
    {maxBytes: isSmall ? sizeBytes : windowBytes},
    {...middle, maxBytes: windowBytes},
    // A seek by time lands on a key frame, which can be well before the end.
    {...end, maxBytes: 2 * MAX_WINDOW_BYTES},
  ];
  const seeks =
    seeksBytes || (statedMs > 0 && !hasTrait(headers, 'oneFrameRate'));
  const tables: PacketTable[] = [];
  let wanted = tracks.map(({index}) => index);
  for (const window of seeks ? windows : windows.slice(0, 1)) {
    const {result, buffers} = await file.run('samplePackets', window, options);
    const found = result.tables.filter(({streamIndex}) =>
      wanted.includes(streamIndex),
    );
    tables.push(...packetTablesOf(found, buffers));
    if (result.reachedEnd || found.length === 0) {
      return {
        tables,
        isWhole: result.reachedEnd && window === windows[0],
        streamsAtEnd: found.map(({streamIndex}) => streamIndex),
      };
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
