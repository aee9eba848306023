import {Cursor} from '../../bytes/Cursor';
import {damaged} from '../../image/failures';
import {
  dataOf,
  holdsPixels,
  type Chunk,
  type PngHeader,
} from '../../image/png/chunks';
import {isText, keywordOf} from '../../image/png/packedChunks';
import {BLOCK_KEYWORDS} from '../../image/png/readPng';
import type {Rectangle} from '../../model/picture';
import type {Findings, NeededKind, SurplusKind} from '../Findings';

/** The still picture, or a frame of an animation. */
export interface PngFrame extends Rectangle {
  pixels: Chunk;
  /** The contents of its fcTL chunk. */
  control?: Uint8Array;
}

/** The chunks that are kept, each with the one length that it may have. */
const allowedChunks = ({channels, isIndexed}: PngHeader) => {
  const colorBytes = isIndexed ? 1 : channels < 3 ? 2 : 6;
  return new Map<string, [NeededKind, number]>([
    ['acTL', ['animation', 8]],
    ['bKGD', ['pixels', colorBytes]],
    ['cHRM', ['colorTags', 32]],
    ['cICP', ['colorTags', 4]],
    ['cLLI', ['colorTags', 8]],
    ['gAMA', ['colorTags', 4]],
    ['mDCV', ['colorTags', 24]],
    ['pHYs', ['density', 9]],
    ['sBIT', ['pixels', isIndexed ? 3 : channels]],
    ['sRGB', ['colorTags', 1]],
    ['tRNS', ['transparency', channels % 2 ? colorBytes : -1]],
  ]);
};

const needFor = ({type, data}: Chunk, header: PngHeader) => {
  if (header.isIndexed && (type === 'PLTE' || type === 'tRNS')) {
    const [kind, maxLength] =
      type === 'PLTE'
        ? (['pixels', 768] as const)
        : (['transparency', 256] as const);
    return data.length <= maxLength ? kind : undefined;
  }
  const [kind, length] = allowedChunks(header).get(type) ?? [];
  return data.length === length ? kind : undefined;
};

const SURPLUS_KINDS = new Map<string, SurplusKind>([
  ['eXIf', 'exif'],
  ['tIME', 'timestamp'],
  ['caBX', 'credentials'],
  ['gmAP', 'gainMap'],
  ['gdAT', 'gainMap'],
  ['IDAT', 'unused'],
]);

const noteSurplus = (chunk: Chunk, findings: Findings) => {
  const kind = isText(chunk)
    ? (BLOCK_KEYWORDS.get(keywordOf(chunk)) ?? 'comments')
    : SURPLUS_KINDS.get(chunk.type);
  findings.drop(kind, chunk.length, chunk.type);
};

const frameOf = (
  pixels: Chunk,
  header: PngHeader,
  control?: Uint8Array,
): PngFrame => {
  const cursor = control && pixels.type === 'fdAT' && new Cursor(control, 4);
  const [width, height, x, y] = cursor
    ? cursor.list(4, () => cursor.uint(4))
    : [header.width, header.height, 0, 0];
  return {x, y, width, height, pixels, control};
};

/** `settings` are the kept chunks that stand before the pixels, each at most once. */
export const sortChunks = (
  chunks: Chunk[],
  header: PngHeader,
  findings: Findings,
) => {
  const settings: Chunk[] = [];
  const frames: PngFrame[] = [];
  const rewritten = new Set(['IHDR', 'iCCP', 'IEND']);
  let framesToCome = 0;
  let control: Uint8Array | undefined;
  for (const chunk of chunks) {
    const {type, data} = chunk;
    const need =
      frames.length === 0 && !dataOf(settings, type) && needFor(chunk, header);
    if (need) {
      findings.needed.add(need);
      settings.push(chunk);
      framesToCome += type === 'acTL' ? new Cursor(data).uint(4) : 0;
    } else if (
      type === 'fcTL' &&
      data.length === 26 &&
      !control &&
      (framesToCome > 0 || frames.length === 0)
    ) {
      control = data;
      framesToCome--;
    } else if (
      holdsPixels(type) &&
      (frames.length === 0 ? type === 'IDAT' : type === 'fdAT' && control)
    ) {
      frames.push(
        frameOf(chunk, header, framesToCome >= 0 ? control : undefined),
      );
      control = undefined;
    } else if (
      !rewritten.delete(type) ||
      (type === 'IEND' && data.length > 0)
    ) {
      noteSurplus(chunk, findings);
    }
  }
  if (frames.length === 0 || control || framesToCome > 0) {
    throw damaged('PNG');
  }
  return {settings, frames};
};
