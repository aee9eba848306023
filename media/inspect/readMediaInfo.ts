import {readBitstream} from '../bitstream/readBitstream';
import {readContainer} from '../containers/readContainer';
import type {OpenFile} from '../core/Core';
import type {TagFacts} from '../core/probeOperations';
import type {JobOptions} from '../job';
import type {MediaInfo} from '../model/mediaInfo';
import {describeStreams} from './describeStreams';
import {attachmentsOf, chaptersOf, isAttachment} from './extras';
import {known, rounded, sumOf, unlessEmpty} from './known';
import {messages} from './messages';
import {originOf} from './origin';
import {packetTablesOf} from './packets';
import {readHeaders} from './readHeaders';
import {readSample} from './readSample';
import type {Headers} from './Scan';
import {chooseTagDecoding} from './tagEncoding';
import {tagsOf} from './tags';

const readScan = async (
  file: OpenFile,
  head: Uint8Array,
  options: JobOptions,
) => {
  const {result: facts, buffers} = await readHeaders(file, head, options);
  const [demuxer] = facts.format.split(',');
  const structure = await readContainer(demuxer, file, head);
  // Ogg has no tags of its own: those of its first stream stand for the file.
  const lent = demuxer === 'ogg' ? facts.streams.slice(0, 1) : [];
  const fileTags = [
    facts,
    structure,
    ...facts.programs.slice(0, 1),
    ...lent,
  ].flatMap(({tags = []}) => tags);
  const {textOf, guessedEncoding} = await chooseTagDecoding(
    [{tags: fileTags}, ...facts.streams, ...facts.chapters].flatMap(({tags}) =>
      tags.map(([, value]) => value),
    ),
    demuxer === 'mp3',
  );
  const readTags = (tags: TagFacts) => tagsOf(tags, textOf);
  const bytesAt = (index = -1) => new Uint8Array(buffers[index] ?? []);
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
      .map(stream => ({
        ...stream,
        tags: readTags(stream.tags),
        bitstream: readBitstream(stream, {
          setup: bytesAt(stream.setup),
          packet: bytesAt(stream.firstPacket),
        }),
      })),
  };
  const index = packetTablesOf(facts.tables, buffers);
  const scan = {
    ...headers,
    ...(await readSample(file, headers, index, options)),
  };
  return {scan, facts, readTags, tags: readTags(fileTags), guessedEncoding};
};

const cutOffWarning = (sizeBytes: number, wholeBytes?: number) =>
  wholeBytes
    ? messages.cutOffAt({percent: Math.floor((100 * sizeBytes) / wholeBytes)})
    : messages.cutOff();

/** Reads a video or audio file, of which `head` is the start. */
export const readMediaInfo = async (
  file: OpenFile,
  {itemId, head, ...options}: JobOptions & {itemId: string; head: Uint8Array},
): Promise<MediaInfo> => {
  const {scan, facts, readTags, tags, guessedEncoding} = await readScan(
    file,
    head,
    options,
  );
  const {structure, sizeBytes} = scan;
  const {streams, length, isCutOff, wholeBytes} = describeStreams(scan, tags);
  const durationMs = rounded(length.durationMs, 3);
  const origin = originOf(tags, streams);
  const warnings = [
    isCutOff && cutOffWarning(sizeBytes, wholeBytes),
    !durationMs && !scan.isWhole && messages.noDuration(),
    !!guessedEncoding && messages.guessedTags({encoding: guessedEncoding}),
  ];
  return known<MediaInfo>({
    itemId,
    container: structure.container ?? scan.demuxer,
    containerProfile: structure.containerProfile,
    durationMs,
    overallBitrate:
      durationMs && !isCutOff
        ? rounded((8000 * sizeBytes) / durationMs)
        : undefined,
    fastStart: structure.fastStart,
    isFragmented: structure.isFragmented,
    ...origin,
    encoder: structure.encoder ?? origin.encoder,
    streams,
    chapters: chaptersOf(facts, readTags, durationMs),
    attachments: attachmentsOf(facts, readTags),
    tags,
    scannedAt: new Date().toISOString(),
    cutOff: isCutOff || undefined,
    warnings: unlessEmpty(warnings.filter(warning => !!warning)),
    sampled: length.isSampled ? ['durationMs', 'overallBitrate'] : undefined,
  });
};
