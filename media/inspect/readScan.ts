import {readBitstream} from '../bitstream/readBitstream';
import {codeAt} from '../bytes/bytes';
import {readContainer} from '../containers/readContainer';
import type {OpenFile, Reply} from '../core/Core';
import type {StreamFacts, TagFacts} from '../core/probeOperations';
import type {JobOptions} from '../job';
import {isAttachment} from './extras';
import {sumOf} from './known';
import {packetTablesOf} from './packets';
import {readHeaders} from './readHeaders';
import {readSample} from './readSample';
import type {Headers, Scan, Track} from './Scan';
import {chooseTagDecoding} from './tagEncoding';
import {tagsOf, type Tags} from './tags';

const codeOfTag = (tag: number) => {
  const code = String.fromCharCode(
    ...[0, 8, 16, 24].map(n => (tag >>> n) & 255),
  );
  return /^[ -~]{4}$/.test(code) ? code.trim() : undefined;
};

/** Subtitle tracks that FFmpeg takes for data, or can't name. */
const overlookedSubtitles = (
  tag: string | undefined,
  setup: Uint8Array,
): Partial<Track> => {
  if (tag === 'stpp' || tag === 'wvtt') {
    return {
      type: 'subtitle',
      codec: tag === 'stpp' ? 'ttml' : 'webvtt',
      isText: false,
    };
  }
  return codeAt(setup, 0, 6) === 'WEBVTT'
    ? {codec: 'webvtt', isText: true}
    : {};
};

/** FFmpeg 5 takes any ISO PCM for 16-bit, and sizes its packets by that. */
const misreadPcm = (
  {container}: StreamFacts,
  tag = '',
  libraryVersion: number,
): Partial<Track> =>
  libraryVersion < 60 && /^[if]pcm$/.test(tag)
    ? {
        codec: 'pcm',
        container: {channels: container.channels},
        indexed: undefined,
      }
    : {};

const trackOf = (
  stream: StreamFacts,
  tags: Tags,
  {result, buffers}: Reply<'headers'>,
): Track => {
  const [setup, packet] = [stream.setup, stream.firstPacket].map(
    (index = -1) => new Uint8Array(buffers[index] ?? []),
  );
  const codecTag = codeOfTag(stream.codecTag);
  // FFmpeg makes headers up for AVC-Intra, and they wrongly say full range.
  const isMadeUp =
    stream.codec === 'h264' &&
    setup[0] === 0 &&
    /^(mxf|mov)/.test(result.format);
  return {
    ...stream,
    ...overlookedSubtitles(codecTag, setup),
    ...misreadPcm(stream, codecTag, result.libraryVersion),
    codecTag,
    tags,
    bitstream: readBitstream(stream, {
      setup: isMadeUp ? new Uint8Array() : setup,
      packet,
    }),
  };
};

/** Does all of the reading for a video or audio file, and none of the judging. */
export const readScan = async (
  file: OpenFile,
  head: Uint8Array,
  options: JobOptions,
) => {
  const reply = await readHeaders(file, head, options);
  const {result: facts, buffers} = reply;
  const [demuxer] = facts.format.split(',');
  const structure = await readContainer(demuxer, file, head);
  // Ogg has no tags of its own: those of its first stream stand for the file.
  const lent = demuxer === 'ogg' ? facts.streams : facts.programs;
  const fileTags = [facts, structure, ...lent.slice(0, 1)].flatMap(
    ({tags = []}) => tags,
  );
  const {textOf, guessedEncoding} = await chooseTagDecoding(
    [{tags: fileTags}, ...facts.streams, ...facts.chapters].flatMap(({tags}) =>
      tags.map(([, value]) => value),
    ),
    demuxer === 'mp3',
  );
  const readTags = (tags: TagFacts) => tagsOf(tags, textOf);
  const headers: Headers = {
    demuxer,
    structure,
    durationMs: structure.isFragmented
      ? undefined
      : (structure.durationMs ?? facts.durationMs),
    hasTimestamps: facts.hasTimestamps,
    sizeBytes: file.sizeBytes,
    attachedBytes: sumOf(facts.streams.map(stream => stream.attachedBytes)),
    tracks: facts.streams
      .filter(stream => !isAttachment(stream))
      .map(stream => trackOf(stream, readTags(stream.tags), reply)),
  };
  const index = packetTablesOf(facts.tables, buffers);
  const scan: Scan = {
    ...headers,
    ...(await readSample(file, headers, index, options)),
  };
  return {scan, facts, readTags, tags: readTags(fileTags), guessedEncoding};
};
