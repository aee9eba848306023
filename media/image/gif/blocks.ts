import {codeAt, joinBytes} from '../../bytes/bytes';
import type {ByteRange, ByteSource} from '../../bytes/ByteSource';
import {damaged, refuseTooManyParts} from '../failures';
import {MAX_BLOCK_BYTES} from '../ImageStructure';

export interface GifBlock {
  /** `frame`, `control`, `comment`, `text`, or an application's own name. */
  kind: string;
  /** From the block's first byte to its sub-blocks. */
  header: Uint8Array;
  /** With their lengths, and the empty one that ends them. */
  subBlocks: ByteRange;
}

export const APPLICATION = {
  loop: 'NETSCAPE2.0',
  otherLoop: 'ANIMEXTS1.0',
  icc: 'ICCRGBG1012',
  xmp: 'XMP DataXMP',
  credentials: 'C2PA_GIF\x01\0\0',
} as const;

const FRAME = 0x2c;
const EXTENSION = 0x21;
const KINDS_BY_LABEL: Record<number, string | undefined> = {
  0x01: 'text',
  0xf9: 'control',
  0xfe: 'comment',
};
const WINDOW_BYTES = 8192;

const paletteBytes = (flags: number) => (flags & 0x80 ? 6 << (flags & 7) : 0);

const endOfSubBlocks = async (source: ByteSource, start: number) => {
  let offset = start;
  while (offset < source.sizeBytes) {
    const bytes = await source.read(offset, WINDOW_BYTES);
    let at = 0;
    while (bytes[at] > 0) {
      at += bytes[at] + 1;
    }
    offset += at;
    if (at < bytes.length || bytes.length === 0) {
      break;
    }
  }
  return offset + 1;
};

const startOfBlock = (bytes: Uint8Array): [kind: string, length: number] => {
  if (bytes[0] === FRAME) {
    return ['frame', 11 + paletteBytes(bytes[9])];
  }
  return bytes[1] === 0xff && bytes[2] === 11
    ? [codeAt(bytes, 3, 11), 14]
    : [KINDS_BY_LABEL[bytes[1]] ?? String(bytes[1]), 2];
};

/** A GIF has no index, so this passes over every frame, up to `maxBytes`. */
export const readBlocks = async (source: ByteSource, maxBytes = Infinity) => {
  const [flags] = await source.read(10, 1);
  const screen = await source.read(0, 13 + paletteBytes(flags));
  if (screen.length < 13) {
    throw damaged('GIF');
  }
  const blocks: GifBlock[] = [];
  let end = screen.length;
  while (end < maxBytes) {
    const start = await source.read(end, 14);
    if (start[0] !== FRAME && start[0] !== EXTENSION) {
      return {screen, blocks, end, isWhole: true};
    }
    const [kind, headerBytes] = startOfBlock(start);
    const header = (await source.read(end, headerBytes)).slice();
    const offset = end + headerBytes;
    end = await endOfSubBlocks(source, offset);
    blocks.push({kind, header, subBlocks: {offset, length: end - offset}});
    refuseTooManyParts('GIF', blocks.length);
  }
  return {screen, blocks, end, isWhole: false};
};

export const readRaw = (source: ByteSource, {subBlocks}: GifBlock) =>
  source.read(subBlocks.offset, Math.min(subBlocks.length, MAX_BLOCK_BYTES));

export const payloadOf = (subBlocks: Uint8Array) => {
  const pieces: Uint8Array[] = [];
  for (let at = 0; subBlocks[at] > 0; at += subBlocks[at] + 1) {
    pieces.push(subBlocks.subarray(at + 1, at + 1 + subBlocks[at]));
  }
  return joinBytes(pieces);
};
