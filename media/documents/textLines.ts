import type {ByteSource} from '../bytes/ByteSource';
import type {JobOptions} from '../job';
import {countEndings} from './countLines';
import {decodeText} from './encoding';
import {forEachPart, readParts} from './textParts';

const MAX_FOUND_LINES = 1000;
const MAX_FOUND_CHARACTERS = 500000;

export interface NumberedLine {
  number?: number;
  text: string;
}

const linesOf = (text: string) =>
  text.replace(/(\r\n|\r|\n)$/, '').split(/\r\n|\r|\n/);

export const readPartLines = async (
  source: ByteSource,
  encoding: string,
  index: number,
) => {
  const parts = await readParts(source, encoding, index, 1);
  return parts.flatMap(part => linesOf(decodeText(part, encoding)));
};

/** `matches` must accept a whole part whenever it accepts one of its lines. */
export const findLines = async (
  source: ByteSource,
  encoding: string,
  matches: (text: string) => boolean,
  options?: JobOptions,
) => {
  const lines: NumberedLine[] = [];
  let hasMore = false;
  let characters = 0;
  let firstLine = 1;
  const search = (part: Uint8Array) => {
    const whole = decodeText(part, encoding);
    const candidates = matches(whole) ? linesOf(whole) : [];
    for (const [index, text] of candidates.entries()) {
      if (matches(text)) {
        hasMore =
          lines.length === MAX_FOUND_LINES || characters > MAX_FOUND_CHARACTERS;
        if (hasMore) {
          return 'stop';
        }
        lines.push({number: firstLine + index, text});
        characters += text.length;
      }
    }
    firstLine += countEndings(part, encoding).total;
    return undefined;
  };
  await forEachPart(source, encoding, search, options);
  return {lines, hasMore};
};
