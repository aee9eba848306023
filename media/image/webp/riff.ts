import {bytesOfCode, codeAt, lengthOf, viewOf} from '../../bytes/bytes';
import type {ByteRange, ByteSource} from '../../bytes/ByteSource';
import {bigEndian} from '../../bytes/Cursor';
import type {FilePart} from '../../core/Core';
import {refuseTooManyParts} from '../failures';

/** The range is that of its contents, which a cut-off file lacks in part. */
export interface RiffChunk extends ByteRange {
  type: string;
}

export const readRiffChunks = async (
  source: ByteSource,
  start: number,
  end: number,
) => {
  const chunks: RiffChunk[] = [];
  for (let at = start; at + 8 <= Math.min(end, source.sizeBytes);) {
    const header = await source.read(at, 8);
    const type = codeAt(header, 0);
    if (!/^[ -~]{4}$/.test(type)) {
      break;
    }
    const length = viewOf(header).getUint32(4, true);
    refuseTooManyParts('WebP', chunks.push({type, offset: at + 8, length}));
    at += 8 + length + (length % 2);
  }
  return chunks;
};

export const chunkOf = (chunks: RiffChunk[], ...types: string[]) =>
  chunks.find(({type}) => types.includes(type));

export const littleEndian = (length: number, ...values: number[]) =>
  bigEndian(length, ...values.reverse()).reverse();

export const riffChunk = (
  type: string,
  ...contents: FilePart[]
): FilePart[] => [
  bytesOfCode(type),
  littleEndian(4, lengthOf(contents)),
  ...contents,
  new Uint8Array(lengthOf(contents) % 2),
];

export const webpFile = (chunks: FilePart[]) => [
  bytesOfCode('RIFF'),
  littleEndian(4, lengthOf(chunks) + 4),
  bytesOfCode('WEBP'),
  ...chunks,
];
