import {bigEndian} from '../bytes/Cursor';
import type {ColorTags} from '../color/ColorDescription';
import {primariesCode} from '../color/primaries';
import {TRANSFER_CODES} from '../color/transfer';
import type {PictureShape} from '../core/pictureOperations';
import {PNG_SIGNATURE, pngChunk} from './chunks';

const UNSPECIFIED = 2;
const RGB = 2;
const RGBA = 6;

/** A PNG's samples are always full-range RGB. */
export const colorChunk = ({primaries, transfer}: ColorTags) =>
  pngChunk(
    'cICP',
    Uint8Array.of(
      primariesCode(primaries) ?? UNSPECIFIED,
      TRANSFER_CODES[transfer] ?? UNSPECIFIED,
      0,
      1,
    ),
  );

/** The parts of a file, around `chunks` that end with those of the pixels. */
export const pngParts = (
  {width, height, bitDepth, hasAlpha}: PictureShape,
  chunks: Uint8Array[],
) => [
  PNG_SIGNATURE,
  pngChunk(
    'IHDR',
    bigEndian(4, width, height),
    Uint8Array.of(bitDepth > 8 ? 16 : 8, hasAlpha ? RGBA : RGB, 0, 0, 0),
  ),
  ...(bitDepth % 8 === 0
    ? []
    : [pngChunk('sBIT', new Uint8Array(hasAlpha ? 4 : 3).fill(bitDepth))]),
  ...chunks,
  pngChunk('IEND'),
];
