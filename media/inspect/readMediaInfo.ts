import type {OpenFile} from '../core/Core';
import type {JobOptions} from '../job';
import type {MediaInfo} from '../model/mediaInfo';
import {describeStreams} from './describeStreams';
import {attachmentsOf, chaptersOf} from './extras';
import {known, rounded, unlessEmpty} from './known';
import {messages} from './messages';
import {originOf} from './origin';
import {readScan} from './readScan';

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
  const {streams, length, startMs, cutOff} = describeStreams(scan, tags);
  const durationMs = rounded(length.durationMs, 3);
  const origin = originOf(tags, streams);
  const warnings = [
    cutOff?.warning,
    streams.some(({encryption}) => encryption) && messages.encrypted(),
    !durationMs && !scan.isWhole && messages.noDuration(),
    !!guessedEncoding && messages.guessedTags({encoding: guessedEncoding}),
  ];
  return known<MediaInfo>({
    itemId,
    container: structure.container ?? scan.demuxer,
    containerProfile: structure.containerProfile,
    durationMs,
    startMs: rounded(startMs, 3) || undefined,
    overallBitrate:
      durationMs && !cutOff
        ? rounded((8000 * sizeBytes) / durationMs)
        : undefined,
    fastStart: structure.fastStart,
    isFragmented: structure.isFragmented,
    ...origin,
    encoder: structure.encoder ?? origin.encoder,
    streams,
    chapters: chaptersOf(facts, readTags, startMs + (durationMs ?? 0)),
    attachments: attachmentsOf(facts, readTags),
    tags,
    scannedAt: new Date().toISOString(),
    cutOff: cutOff && true,
    warnings: unlessEmpty(warnings.filter(warning => !!warning)),
    sampled: length.isSampled ? ['durationMs', 'overallBitrate'] : undefined,
  });
};
