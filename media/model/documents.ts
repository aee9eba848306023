import type {Words} from '../phrase';

export interface EncodingFacts {
  /** The WHATWG name, in lower case. */
  encoding: string;
  /** `verified` means that every byte was checked against the encoding. */
  encodingSource: 'bom' | 'declared' | 'verified' | 'guessed' | 'chosen';
}

export type CueFlag = 'overlap' | 'zeroLength' | 'reversed' | 'tooFast';

export interface Cue {
  /** The number that an SRT file gives it. */
  number?: number;
  startMs: number;
  endMs: number;
  /** What a viewer reads: no markup, and `\n` between lines. */
  text: string;
  flags?: CueFlag[];
}

/** Something that could not be read, at a line counted from 1. */
export interface LineFault {
  line: number;
  reason: Words;
}

export interface SubtitleMeta extends EncodingFacts {
  format: 'SRT' | 'WebVTT' | 'ASS' | 'SSA' | 'TTML';
  /** In the file's order. */
  cues: Cue[];
  faults: LineFault[];
}

export interface ArchiveEntry {
  name: string;
  compressedBytes: number;
  sizeBytes: number;
  method: string;
  /** Where the entry's own header is in the archive. */
  offset: number;
  encrypted?: boolean;
}

export interface ArchiveMeta {
  /** Files only, in the archive's order. */
  entries: ArchiveEntry[];
  /** The names of the pictures, in reading order. */
  pages: string[];
  compressedBytes: number;
  sizeBytes: number;
  /** Present when some names are not in Unicode. */
  legacyNames?: EncodingFacts;
  comment?: string;
  comicInfo?: Record<string, string>;
  warnings?: Words[];
}

export type LineEnding = 'LF' | 'CRLF' | 'CR';

export interface LineFacts {
  lineCount: number;
  /** Each kind that occurs. */
  lineEndings: LineEnding[];
}

export interface TextMeta extends EncodingFacts, Partial<LineFacts> {
  content: string;
  /** `content` is only the start of the file. */
  truncated?: boolean;
  warnings?: Words[];
}

export interface PdfPageSize {
  /** As shown: cropped, turned and scaled. */
  widthPt: number;
  heightPt: number;
  pageCount: number;
}

export type PdfRestriction =
  'print' | 'modify' | 'copy' | 'annotate' | 'fillForms' | 'assemble';

export interface PdfMeta {
  version?: string;
  pageCount?: number;
  /** The most common first. */
  pageSizes?: PdfPageSize[];
  /** Unknown when the end of the file is missing. */
  encrypted?: boolean;
  encryption?: string;
  needsPassword?: boolean;
  restrictions?: PdfRestriction[];
  /** Dates are ISO 8601, with a zone only where the file gives one. */
  info: {
    title?: string;
    author?: string;
    subject?: string;
    keywords?: string;
    creator?: string;
    producer?: string;
    created?: string;
    modified?: string;
  };
  warnings?: Words[];
}

/** The root element's attributes, as they are written. */
export interface SvgMeta extends EncodingFacts {
  viewBox?: string;
  width?: string;
  height?: string;
  /** Why no viewer will draw the file. */
  fault?: Words;
}

/** The parts of a report for the kinds that are neither picture nor sound. */
export interface DocumentParts {
  subtitle?: SubtitleMeta;
  archive?: ArchiveMeta;
  text?: TextMeta;
  pdf?: PdfMeta;
  svg?: SvgMeta;
}
