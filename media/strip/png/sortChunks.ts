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

/** Without `acTL` there is only the still picture. A frame past its count is never shown. */
const framesOf = (chunks: Chunk[], header: PngHeader, acTL?: Uint8Array) => {
  const animatedCount = acTL ? new Cursor(acTL).uint(4) : 0;
  const sequence = chunks.filter(
    ({type, data}) =>
      holdsPixels(type) || (type === 'fcTL' && data.length === 26),
  );
  const animated = sequence
    .flatMap((pixels, index) =>
      holdsPixels(pixels.type) && sequence[index - 1]?.type === 'fcTL'
        ? frameOf(pixels, header, sequence[index - 1].data)
        : [],
    )
    .slice(0, animatedCount);
  const still = sequence.find(({type}) => holdsPixels(type));
  if (still?.type !== 'IDAT' || animated.length < animatedCount) {
    throw damaged('PNG');
  }
  return animated[0]?.pixels === still
    ? animated
    : [frameOf(still, header), ...animated];
};

/** `settings` are the kept chunks that stand before the pixels, each at most once. */
export const sortChunks = (
  chunks: Chunk[],
  header: PngHeader,
  findings: Findings,
) => {
  const settings: Chunk[] = [];
  const pixelsStart = chunks.findIndex(({type}) => holdsPixels(type));
  for (const chunk of chunks.slice(0, pixelsStart)) {
    const need = !dataOf(settings, chunk.type) && needFor(chunk, header);
    if (need) {
      findings.needed.add(need);
      settings.push(chunk);
    }
  }
  const frames = framesOf(chunks, header, dataOf(settings, 'acTL'));
  const used = new Set([
    ...['IHDR', 'iCCP', 'IEND'].map(type => dataOf(chunks, type)),
    ...settings.map(({data}) => data),
    ...frames.flatMap(({pixels, control}) => [pixels.data, control]),
  ]);
  chunks
    .filter(({data}) => !used.has(data))
    .forEach(chunk => noteSurplus(chunk, findings));
  return {settings, frames};
};
