import {
  getBOMEncoding,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding.js';
import {latin1fromString, latin1toString} from '@exodus/bytes/single-byte.js';
import type {ByteSource} from '../bytes/ByteSource';
import {HEAD_BYTES} from '../inspect/KindReader';
import type {JobOptions} from '../job';
import type {EncodingFacts} from '../model/documents';
import {readWhole} from './readWhole';
import {textLayoutOf} from './textLayout';

/** The detector is slow without a JIT, so it gets only telling lines. */
const SAMPLE_BYTES = 8 * 1024;
const CONTEXT_BYTES = 200;

/** The code page of DOS and ZIP, which the web's decoders leave out. */
const CP437_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

export interface ReadOptions extends JobOptions {
  /** The person's choice, in place of detection. */
  encoding?: string;
}

/** With `isCut`, half a character at the end is dropped and not replaced. */
export const decodeText = (
  bytes: Uint8Array,
  encoding: string,
  isCut = false,
) =>
  encoding === 'ibm437'
    ? latin1toString(bytes).replace(
        /[\x80-\xff]/g,
        byte => CP437_UPPER_HALF[byte.charCodeAt(0) - 0x80],
      )
    : new TextDecoder(encoding).decode(bytes, {stream: isCut});

export const isUtf8 = (bytes: Uint8Array, isCut = false) => {
  try {
    new TextDecoder('utf-8', {fatal: true}).decode(bytes, {stream: isCut});
    return true;
  } catch {
    return false;
  }
};

/** The stretches around non-ASCII bytes, wherever in the file they are. */
const sampleOf = (bytes: Uint8Array) => {
  const text = latin1toString(bytes);
  const untilLineEnd = /[\x80-\xff][^\r\n]*/g;
  let sample = '';
  for (let taken = 0; sample.length < SAMPLE_BYTES;) {
    const found = untilLineEnd.exec(text);
    if (!found) {
      break;
    }
    const from = Math.max(taken, found.index - CONTEXT_BYTES);
    taken = untilLineEnd.lastIndex;
    sample += text.slice(from, taken);
  }
  return latin1fromString(sample.slice(0, SAMPLE_BYTES));
};

/** The detector's candidates that can be decoded, the likeliest first. */
export const guessEncodings = async (bytes: Uint8Array) => {
  const {analyse} = await import('chardet');
  return analyse(sampleOf(bytes)).flatMap(({name, confidence}) => {
    const encoding = normalizeEncoding(name);
    return encoding && !/^(replacement|utf-16)/.test(encoding)
      ? [{encoding, confidence}]
      : [];
  });
};

const declaredInXml = (bytes: Uint8Array) => {
  const label = /^<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]+)/.exec(
    latin1toString(bytes.subarray(0, 200)),
  )?.[1];
  const encoding = label && normalizeEncoding(label);
  // An editor that saves in a code page leaves "UTF-8" standing.
  return encoding && !/^(replacement|utf)/.test(encoding)
    ? encoding
    : undefined;
};

export const encodingOf = async (
  bytes: Uint8Array,
  isCut: boolean,
  chosen?: string,
): Promise<EncodingFacts> => {
  if (chosen) {
    return {encoding: chosen, encodingSource: 'chosen'};
  }
  const marked = getBOMEncoding(bytes);
  if (marked) {
    return {encoding: marked, encodingSource: 'bom'};
  }
  const head = bytes.subarray(0, HEAD_BYTES);
  const layout = head.includes(0) && textLayoutOf(head);
  if (layout && layout !== 'bytes') {
    return {encoding: layout, encodingSource: 'guessed'};
  }
  if (isUtf8(bytes, isCut)) {
    return {encoding: 'utf-8', encodingSource: isCut ? 'guessed' : 'verified'};
  }
  const declared = declaredInXml(bytes);
  if (declared) {
    return {encoding: declared, encodingSource: 'declared'};
  }
  const guesses = (await guessEncodings(bytes)).map(guess => guess.encoding);
  // UTF-8 is a candidate only when nearly all of the text is valid in it.
  const encoding = guesses.includes('utf-8') ? 'utf-8' : guesses[0];
  return {encoding, encodingSource: 'guessed'};
};

export const readWholeText = async (
  source: ByteSource,
  limitBytes: number,
  options: ReadOptions = {},
) => {
  const bytes = await readWhole(source, limitBytes, options);
  const facts = await encodingOf(bytes, false, options.encoding);
  return {text: decodeText(bytes, facts.encoding), facts};
};
