import type {ByteRange} from '../bytes/ByteSource';

export type Nothing = Record<string, never>;

export interface FileOperations {
  /** Takes over the descriptor, or else the call's bytes. Its buffer is the file's start. */
  open: {
    params: {descriptor?: number};
    result: {handle: number; sizeBytes: number; modifiedMs: number};
  };
  close: {params: Nothing; result: Nothing};
  /** Answers with one buffer. */
  read: {params: ByteRange; result: Nothing};
  /** A part without an offset takes the next `length` of the call's bytes. */
  write: {
    params: {path: string; parts: {offset?: number; length: number}[]};
    result: Nothing;
  };
}
