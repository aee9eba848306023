import {codeAt, joinBytes} from '../../bytes/bytes';
import {Cursor} from '../../bytes/Cursor';
import {inflateUpTo} from '../../bytes/inflate';
import {MAX_BLOCK_BYTES} from '../ImageStructure';
import {textOf} from '../tags/text';
import {dataOf, type Chunk} from './chunks';

/** Gives nothing for data that is damaged or unpacks past the limit. */
const inflated = async (packed: Uint8Array, maxBytes = MAX_BLOCK_BYTES) => {
  const pieces: Uint8Array[] = [];
  const {isWhole} = await inflateUpTo(packed, maxBytes, piece =>
    pieces.push(piece),
  );
  return isWhole ? joinBytes(pieces) : undefined;
};

export const readProfile = async (chunks: Chunk[]) => {
  const data = dataOf(chunks, 'iCCP');
  return data && inflated(data.subarray(data.indexOf(0) + 2));
};

export const isText = ({type}: Chunk) => /^(tEX|zTX|iTX)t$/.test(type);

export const keywordOf = ({data}: Chunk) =>
  codeAt(new Cursor(data).terminated(), 0, 79);

export const readText = async ({type, data}: Chunk, maxBytes: number) => {
  const rest = data.subarray(data.indexOf(0) + 1);
  if (data.length === 0) {
    return undefined;
  }
  if (type !== 'iTXt') {
    return type === 'zTXt' ? inflated(rest.subarray(1), maxBytes) : rest;
  }
  // A language and a translated keyword come first.
  const cursor = new Cursor(rest.subarray(2));
  cursor.terminated();
  cursor.terminated();
  return rest[0] ? inflated(cursor.bytes(), maxBytes) : cursor.bytes();
};

/** ImageMagick stores a block as text: its name, its length, then hex digits. */
export const bytesOfRawProfile = (text: Uint8Array) =>
  Uint8Array.from(
    textOf(text)
      .replace(/^\n?[^\n]*\n *\d+\s/, '')
      .match(/[0-9a-f]{2}/gi) ?? [],
    digits => parseInt(digits, 16),
  );
