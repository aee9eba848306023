import type {ByteRange, ByteSource} from '../bytes/ByteSource';
import type {JobOptions} from '../job';
import type {Operations} from './Operations';

export interface RunOptions extends JobOptions {
  /** Bulk input, such as lookup tables. It is copied at the call. */
  bytes?: Uint8Array;
}

export interface Reply<Name extends keyof Operations> {
  result: Operations[Name]['result'];
  /** Bulk output, owned by the caller. */
  buffers: ArrayBuffer[];
}

/** Bytes, or a range of the source file. */
export type FilePart = Uint8Array | ByteRange;

/**
 * An open file. Its jobs run in order, off the JavaScript thread, so give a
 * long job a file of its own. Whoever opens one closes it.
 */
export interface OpenFile extends ByteSource {
  /** Pass it as `otherHandle` to an operation that works on two files. */
  readonly handle: number;
  readonly modifiedMs: number;
  run<Name extends keyof Operations>(
    operation: Name,
    params: Operations[Name]['params'],
    options?: RunOptions,
  ): Promise<Reply<Name>>;
  /** Cancels the jobs that are still running or waiting. */
  close(): Promise<void>;
}

/** The native core. Calls reject with a `CoreFailure` or with `Cancelled`. */
export interface Core {
  /** Opens a percent-encoded URI for reading, in place. */
  open(uri: string): Promise<OpenFile>;
  /** Opens bytes held in memory, such as cover art or a comic's page. */
  openBytes(bytes: Uint8Array): Promise<OpenFile>;
  /** Writes a new file: never over an existing one, and whole or not at all. */
  write(
    uri: string,
    parts: readonly FilePart[],
    options?: JobOptions & {source?: OpenFile},
  ): Promise<void>;
}

export const withOpenFile = async <Result>(
  opening: Promise<OpenFile>,
  work: (file: OpenFile) => Promise<Result>,
) => {
  const file = await opening;
  try {
    return await work(file);
  } finally {
    await file.close();
  }
};
