import {bytesOfCode, lengthOf} from '../../bytes/bytes';
import {bigEndian, Cursor} from '../../bytes/Cursor';
import {turnedRectangle} from '../../image/orientation';
import {headerOf, type Chunk, type PngHeader} from '../../image/png/chunks';
import {pngLayer} from '../../image/png/readPng';
import {PNG_SIGNATURE, pngChunk} from '../../png/chunks';
import {recode, type Cleaning} from '../Cleaner';
import type {PngFrame} from './sortChunks';

const chunksIn = (bytes: Uint8Array, start = 0) => {
  const chunks: Chunk[] = [];
  for (
    const cursor = new Cursor(bytes, start);
    cursor.remaining > 0;
    cursor.bytes(4)
  ) {
    const offset = bytes.length - cursor.remaining;
    const size = cursor.uint(4);
    chunks.push({
      offset,
      length: size + 12,
      type: cursor.code(),
      data: cursor.bytes(size),
    });
  }
  return chunks;
};

/** An animation frame's data as one IDAT chunk. The decoder checks no sum. */
const readAsStill = async ({file}: Cleaning, pixels: Chunk) => {
  if (pixels.type === 'IDAT') {
    return [pixels];
  }
  const run = await file.read(pixels.offset, pixels.length);
  const pieces = chunksIn(run).map(({data}) => data.subarray(4));
  return [
    bigEndian(4, lengthOf(pieces)),
    bytesOfCode('IDAT'),
    ...pieces,
    new Uint8Array(4),
  ];
};

const swappedDensity = (data: Uint8Array) =>
  Uint8Array.of(...data.subarray(4, 8), ...data.subarray(0, 4), data[8]);

/**
 * Packs every frame anew, turned. The colours stay exact, but fewer than eight
 * bits become eight, and a transparent colour becomes an alpha channel.
 */
export const recodePng = async (
  cleaning: Cleaning,
  source: PngHeader,
  settings: Chunk[],
  frames: PngFrame[],
) => {
  const {turn} = cleaning;
  const pixelFormat =
    source.bitDepth === 1 && !source.isIndexed ? 'gray' : undefined;
  const parts: Uint8Array[] = [];
  let firstChunks: Chunk[] | undefined;
  let sequence = 0;
  for (const frame of frames) {
    const header = {...source, width: frame.width, height: frame.height};
    const layer = pngLayer(
      header,
      settings,
      await readAsStill(cleaning, frame.pixels),
    );
    const [png] = await recode(
      cleaning,
      {...layer, pixelFormat},
      {format: 'png'},
    );
    const chunks = chunksIn(png, PNG_SIGNATURE.length);
    const pixels = chunks.filter(({type}) => type === 'IDAT');
    if (frame.control) {
      const {x, y, width, height} = turnedRectangle(frame, source, turn);
      const place = bigEndian(4, sequence++, width, height, x, y);
      parts.push(pngChunk('fcTL', place, frame.control.subarray(20)));
    }
    if (firstChunks) {
      pixels.forEach(({data}) =>
        parts.push(pngChunk('fdAT', bigEndian(4, sequence++), data)),
      );
    } else {
      parts.push(
        png.subarray(pixels[0].offset, pixels[0].offset + lengthOf(pixels)),
      );
      firstChunks = chunks;
    }
  }

  const header = headerOf(firstChunks!);
  const isSameLayout =
    header.colorType === source.colorType &&
    header.bitDepth === source.bitDepth;
  const palette = firstChunks!.filter(
    ({type}) => type === 'PLTE' || type === 'tRNS',
  );
  const newSettings = settings.flatMap(chunk => {
    const {type, data} = chunk;
    if (
      type === 'tRNS' ||
      (!isSameLayout && (type === 'sBIT' || type === 'bKGD'))
    ) {
      return [];
    }
    if (type === 'pHYs' && turn.transposes) {
      return [{...chunk, data: swappedDensity(data)}];
    }
    return type === 'PLTE' ? palette : [chunk];
  });
  return {header, settings: newSettings, parts};
};
