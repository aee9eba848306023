import type {Stream} from '../model/mediaInfo';
import type {Report} from '../model/report';
import type {Phrase, Words} from '../phrase';

export type FieldValue = string | number | boolean;

export type FieldGroup =
  | 'overview'
  | 'video'
  | 'hdr'
  | 'audio'
  | 'subtitleTrack'
  | 'dataTrack'
  | 'measured'
  | 'image'
  | 'subtitle'
  | 'archive'
  | 'text'
  | 'pdf'
  | 'svg';

/** The groups that are read from each type of stream. */
export const STREAM_GROUPS: Record<Stream['type'], FieldGroup[]> = {
  video: ['video', 'hdr'],
  audio: ['audio'],
  subtitle: ['subtitleTrack'],
  data: ['dataTrack'],
};

export type Unit =
  | 'bytes'
  | 'bitsPerSecond'
  | 'milliseconds'
  | 'framesPerSecond'
  | 'hertz'
  | 'pixels'
  | 'bits'
  | 'degrees'
  | 'nits'
  | 'percent'
  | 'lufs'
  | 'lu'
  | 'dbtp';

/** What a field is read from; fields of a stream also get that stream. */
export interface Subject {
  report: Report;
  stream?: Stream;
}

/** How numbers and dates are written: by region on screen, plain in exports. */
export interface Notation {
  number(value: number, minDecimals?: number, maxDecimals?: number): string;
  date(iso: string): string;
}

export interface Field {
  /** Unique in the table, and the name that a spec's rule uses. */
  key: string;
  group: FieldGroup;
  label: Phrase;
  type: 'number' | 'text' | 'boolean';
  unit?: Unit;
  pro: boolean;
  /** False when tables leave it out because another field shows it. */
  isListed?: boolean;
  read(subject: Subject): FieldValue | undefined;
  /** What convention puts in place of a missing value. No rule is judged by it. */
  assumed?(subject: Subject): FieldValue | undefined;
  /** Without one, the value is written by its type and unit. */
  format?(value: FieldValue, notation: Notation): Words;
  /** Says how far to trust the value: assumed, or taken from a sample. */
  note?(subject: Subject, notation: Notation): Words | undefined;
}

/** A field, ready to show. */
export interface FieldRow {
  field: Field;
  /** Absent when the row only says what is assumed. */
  value?: FieldValue;
  text: Words;
  note?: Words;
}
