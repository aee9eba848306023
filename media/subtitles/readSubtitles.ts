import type {ByteSource} from '../bytes/ByteSource';
import {readWholeText, type ReadOptions} from '../documents/encoding';
import type {SubtitleMeta} from '../model/documents';
import {flagCues} from './cueFlags';
import {parseAss} from './parseAss';
import {parseCueBlocks} from './parseCueBlocks';

const MAX_SUBTITLE_BYTES = 50e6;

/** What old tools leave in a file: padding, and the DOS end mark. */
const withoutLeftovers = (text: string) =>
  text.replaceAll('\0', '').replaceAll('\x1a', '');

const parse = async (text: string, format: SubtitleMeta['format']) => {
  switch (format) {
    case 'TTML':
      return (await import('./parseTtml')).parseTtml(text);
    case 'ASS':
    case 'SSA':
      return parseAss(text);
    default:
      return parseCueBlocks(text, format);
  }
};

export const readSubtitles = async (
  source: ByteSource,
  format: SubtitleMeta['format'],
  options?: ReadOptions,
): Promise<SubtitleMeta> => {
  const {text, facts} = await readWholeText(
    source,
    MAX_SUBTITLE_BYTES,
    options,
  );
  const {cues, faults} = await parse(withoutLeftovers(text), format);
  return {format, ...facts, cues: flagCues(cues), faults};
};
