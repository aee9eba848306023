import type {ByteRange} from '../bytes/ByteSource';
import type {ColorTags} from '../color/ColorDescription';
import type {Rectangle, Size} from '../model/picture';
import type {Nothing} from './fileOperations';

/** A range of the file, or of the call's bytes. */
export interface Piece extends ByteRange {
  isInCall?: boolean;
}

/** It may reach past its layer on any side. */
interface Tile<Part> extends Rectangle {
  /** The decoder's configuration record, where the codec has one. */
  setup: Part[];
  data: Part[];
}

export interface Layer<Part> extends Size {
  codec: 'jpeg' | 'png' | 'webp' | 'gif' | 'tiff' | 'hevc' | 'av1';
  /** FFmpeg's name. JPEG needs one: gray, rgb24, or rgba for four inks. */
  pixelFormat?: string;
  /** For four inks: the value that means none of one. */
  blankInk?: number;
  tiles: Tile<Part>[];
}

/** Code points of ITU-T H.273. */
export interface ColorCodes {
  primaries: number;
  transfer: number;
  matrix: number;
  isFullRange: boolean;
}

/** The stored axes are flipped first, and then swapped. */
export interface Turn {
  flipsX: boolean;
  flipsY: boolean;
  transposes: boolean;
}

/** `strips` answers with a deflated buffer a strip, the others with a file. */
export type Encoding =
  | {format: 'jpeg'; quality: number; chroma: string}
  | {format: 'png' | 'vp8l'}
  | {format: 'strips'; rowsPerStrip: number};

export interface JpegScan {
  offset: number;
  unitCount: number;
  unitsBetweenRestarts: number;
  /** A unit's blocks, with the indexes of their tables in the call's bytes. */
  blocks: {dc: number; ac: number}[];
  /** For a progressive picture. */
  band?: {
    first: number;
    last: number;
    component: number;
    isRefinement: boolean;
    isFirstScan: boolean;
  };
}

/** `png` is deflate in a run of chunks, and `gif` is LZW in sub-blocks. */
export type Packing = 'png' | 'gif' | 'deflate' | 'lzw' | 'packBits';

interface PackedStream extends ByteRange {
  unpackedBytes: number;
  /** GIF's minimum code size. */
  rootBits?: number;
}

export interface ImageOperations {
  /** Makes it the handle's current picture. */
  decodeImage: {
    params: {
      /** The picture, and then its alpha where that is stored apart. */
      layers: Layer<Piece>[];
      /** The container's, whose matrix and range outrank the coded picture's. */
      colorCodes?: ColorCodes;
    };
    result: Pick<ColorTags, 'matrix' | 'range'> & Partial<ColorTags>;
  };
  /** Decodes a layer, turns it and encodes it again. */
  recodeImage: {
    params: {layer: Layer<Piece>; turn: Turn; encoding: Encoding};
    result: Nothing;
  };
  /** A checksum of a layer's decoded pixels, which must be in one plane. */
  digestImage: {params: {layer: Layer<Piece>}; result: number};
  /** Answers with a JPEG made of the same coded blocks. */
  turnJpeg: {params: {pieces: Piece[]; turn: Turn}; result: Nothing};
  /** Gives the ranges that a decoder uses. Rejects if the scan is damaged. */
  measureJpegScan: {params: JpegScan; result: {ranges: ByteRange[]}};
  /**
   * Gives the number of packed bytes that follow each stream's picture, or -1
   * for a stream that has more in it but can't be cut short.
   */
  measurePackedStreams: {
    params: {packing: Packing; streams: PackedStream[]};
    result: {spareBytes: number[]};
  };
  /** Finds where a run of PNG chunks of one type ends. */
  skipPngChunks: {params: {offset: number}; result: {end: number}};
  /** Whether the bytes from `offset` on are those of the other file's ranges. */
  isCopyOf: {
    params: {offset: number; otherHandle: number; ranges: ByteRange[]};
    result: boolean;
  };
  /** Finds ASCII text within a range. */
  findText: {params: ByteRange & {text: string}; result: {offset?: number}};
}
