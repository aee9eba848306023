import {readBitstream} from '../bitstream/readBitstream';
import {codeAt} from '../bytes/bytes';
import type {ContainerFacts} from '../containers/ContainerFacts';
import {readContainer} from '../containers/readContainer';
import type {OpenFile, Reply} from '../core/Core';
import type {HeaderFacts, StreamFacts, TagFacts} from '../core/probeOperations';
import type {JobOptions} from '../job';
import {sumOf} from '../numbers';
import {isAttachment} from './extras';
import {packetTablesOf} from './packets';
import {readHeaders} from './readHeaders';
import {readSample} from './readSample';
import type {Headers, Scan, Track} from './Scan';
import {chooseTagDecoding} from './tagEncoding';
import {tagsOf, type Tags} from './tags';
import {zeroTailOf} from './zeroTail';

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
    tagNumber: stream.codecTag,
    tags,
    bitstream: readBitstream(stream, {
      setup: isMadeUp ? new Uint8Array() : setup,
      packet,
    }),
  };
};

const demuxerOf = ({format}: HeaderFacts) => format.split(',')[0];

/** Ogg has no tags of its own: those of its first stream stand for the file. */
const fileTagsOf = (facts: HeaderFacts, {tags = []}: ContainerFacts) => {
  const [lender] = facts.format === 'ogg' ? facts.streams : facts.programs;
  return [...facts.tags, ...tags, ...(lender?.tags ?? [])];
};

const tagValuesOf = ({streams, chapters}: HeaderFacts, fileTags: TagFacts) =>
  [{tags: fileTags}, ...streams, ...chapters].flatMap(({tags}) =>
    tags.map(tag => tag[1]),
  );

const headersOf = (
  reply: Reply<'headers'>,
  structure: ContainerFacts,
  sizeBytes: number,
  readTags: (tags: TagFacts) => Tags,
): Headers => {
  const facts = reply.result;
  const tracks = facts.streams
    .filter(stream => !isAttachment(stream))
    .map(stream => trackOf(stream, readTags(stream.tags), reply));
  if (structure.hasFalseLengths) {
    tracks.forEach(track => (track.durationMs = undefined));
  }
  return {
    demuxer: demuxerOf(facts),
    structure,
    durationMs:
      structure.isFragmented || structure.hasFalseLengths
        ? undefined
        : (structure.durationMs ?? facts.durationMs),
    hasTimestamps: facts.hasTimestamps,
    sizeBytes,
    attachedBytes: sumOf(facts.streams.map(stream => stream.attachedBytes)),
    tracks,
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
  const structure = await readContainer(demuxerOf(facts), file, head);
  const fileTags = fileTagsOf(facts, structure);
  const {textOf, guessedEncoding} = await chooseTagDecoding(
    tagValuesOf(facts, fileTags),
    facts.format === 'mp3',
  );
  const readTags = (tags: TagFacts) => tagsOf(tags, textOf);
  const headers = headersOf(reply, structure, file.sizeBytes, readTags);
  const index = packetTablesOf(facts.tables, buffers);
  const sample = await readSample(file, headers, index, options);
  const scan: Scan = Object.assign(headers, sample);
  scan.zeroTail = await zeroTailOf(file, scan);
  return {scan, facts, readTags, tags: readTags(fileTags), guessedEncoding};
};
