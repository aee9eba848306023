import {clamp} from '../clamp';
import type {OpenFile} from '../core/Core';
import type {JobOptions} from '../job';
import {packetTablesOf, readPackets, type PacketTable} from './packets';
import {fixedBitrateOf, type Headers, type Sample} from './Scan';
import {hasEvenPackets} from './tally';

const SMALL_FILE_BYTES = 4 * 2 ** 20;
/** A file that states no length is read through for it, up to this size. */
const MAX_COUNTED_BYTES = 256 * 2 ** 20;
const WINDOW_MS = 1500;
const [MIN_WINDOW_BYTES, MAX_WINDOW_BYTES] = [2 ** 17, 2 ** 23];
const BLIND_WINDOW_BYTES = 2 ** 20;

/** Their packets carry a clock, so the last ones give the length. */
const CLOCKED = ['mpegts', 'mpeg', 'flac'];
/** They find their next packet from any byte. Others need their index. */
const SELF_SYNCING = [...CLOCKED, 'mp3', 'aac', 'ac3', 'eac3', 'dts'];

const statedMsOf = ({durationMs, tracks}: Headers) =>
  durationMs || Math.max(0, ...tracks.map(track => track.durationMs ?? 0));

/** Reads at the start, in the middle and at the end. */
const readWindows = async (
  file: OpenFile,
  headers: Headers,
  options: JobOptions,
): Promise<Sample> => {
  const {sizeBytes, demuxer, tracks} = headers;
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
  const [middle, end] = SELF_SYNCING.includes(demuxer)
    ? [{fromByte: sizeBytes / 2}, {fromByte: sizeBytes - windowBytes}]
    : [{fromMs: statedMs / 2}, {fromMs: statedMs}];
  const windows = [
    {maxBytes: isSmall ? sizeBytes : windowBytes},
    {...middle, maxBytes: windowBytes},
    {...end, maxBytes: 2 * windowBytes},
  ];
  const canSeek = statedMs > 0 || SELF_SYNCING.includes(demuxer);
  const tables: PacketTable[] = [];
  for (const window of canSeek ? windows : windows.slice(0, 1)) {
    const {result, buffers} = await file.run('samplePackets', window, options);
    tables.push(...packetTablesOf(result.tables, buffers));
    if (result.reachedEnd || result.tables.length === 0) {
      const isWhole = result.reachedEnd && window === windows[0];
      return {tables, isWhole, reachedEnd: isWhole || result.tables.length > 0};
    }
  }
  return {tables, isWhole: false, reachedEnd: false};
};

/** With an index of its fragments, a file's later ones are left unread. */
const isIndexWhole = ({structure, tracks, sizeBytes}: Headers) =>
  !structure.isFragmented ||
  tracks.some(
    ({indexed}) => indexed && indexed.endOffset > 0.98 * sizeBytes - 1024,
  );

/** Reads as few packets as will settle what the headers leave open. */
export const readSample = async (
  file: OpenFile,
  headers: Headers,
  indexTables: PacketTable[],
  options: JobOptions,
): Promise<Sample> => {
  if (headers.demuxer === 'mov') {
    const isWhole = isIndexWhole(headers);
    return {tables: indexTables, isWhole, reachedEnd: isWhole};
  }
  const isLengthStated = statedMsOf(headers) > 0;
  if (isLengthStated && headers.tracks.every(fixedBitrateOf)) {
    return {tables: [], isWhole: false, reachedEnd: false};
  }
  const sample = await readWindows(file, headers, {signal: options.signal});
  if (
    isLengthStated ||
    sample.isWhole ||
    CLOCKED.includes(headers.demuxer) ||
    (sample.reachedEnd && hasEvenPackets(sample.tables)) ||
    headers.sizeBytes > MAX_COUNTED_BYTES
  ) {
    return sample;
  }
  return {...(await readPackets(file, {}, options)), isWhole: true};
};
