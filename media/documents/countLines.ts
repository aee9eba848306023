import type {ByteSource} from '../bytes/ByteSource';
import type {JobOptions} from '../job';
import type {LineEnding, LineFacts} from '../model/documents';
import {codeUnitsOf, forEachPart} from './textParts';

const ENDINGS: LineEnding[] = ['LF', 'CRLF', 'CR'];

export const countEndings = (part: Uint8Array, encoding: string) => {
  const {units, lf, cr} = codeUnitsOf(part, encoding);
  let feeds = 0;
  let pairs = 0;
  let returns = 0;
  for (let at = units.indexOf(lf); at >= 0; at = units.indexOf(lf, at + 1)) {
    feeds++;
  }
  for (let at = units.indexOf(cr); at >= 0; at = units.indexOf(cr, at + 1)) {
    returns++;
    pairs += units[at + 1] === lf ? 1 : 0;
  }
  const last = units[units.length - 1] ?? lf;
  return {
    LF: feeds - pairs,
    CRLF: pairs,
    CR: returns - pairs,
    total: feeds + returns - pairs,
    endsInLine: last !== lf && last !== cr,
  };
};

/** Also gives the number of the line in which each part starts. */
export const countLines = async (
  source: ByteSource,
  encoding: string,
  options?: JobOptions,
): Promise<{facts: LineFacts; firstLines: number[]}> => {
  const firstLines: number[] = [];
  const seen = new Set<LineEnding>();
  let ended = 0;
  let endsInLine = false;
  const count = (part: Uint8Array) => {
    const endings = countEndings(part, encoding);
    ENDINGS.filter(kind => endings[kind] > 0).forEach(kind => seen.add(kind));
    firstLines.push(ended + 1);
    ended += endings.total;
    endsInLine = endings.endsInLine;
  };
  await forEachPart(source, encoding, count, options);
  const facts = {
    lineCount: ended + Number(endsInLine),
    lineEndings: ENDINGS.filter(kind => seen.has(kind)),
  };
  return {facts, firstLines};
};
