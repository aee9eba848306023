export type TransferProblem =
  | 'offline'
  | 'unknownHost'
  | 'untrusted'
  | 'redirectLoop'
  | 'diskFull'
  /** Any other broken or refused connection. */
  | 'network';

export class TransferError extends Error {
  constructor(readonly problem: TransferProblem) {
    super(problem);
  }
}

export interface TransferRequest {
  /** Percent-encoded, with no user name or password. */
  url: string;
  headers: Record<string, string>;
  /** A file that does not exist yet, in a folder that does. */
  toUri: string;
}

export interface TransferListener {
  /** The last response after redirects. Header names may be in any case. */
  onResponse(status: number, headers: Record<string, string>): void;
  onProgress(receivedBytes: number): void;
}

export interface TransferResult {
  status: number;
  /** The size of the file as it now stands on disk. */
  writtenBytes: number;
}

export interface Transfer {
  /** Rejects with a `TransferError`. After `stop` it need not settle. */
  finished: Promise<TransferResult>;
  stop(): void;
}

/** A platform's way to fetch a URL into a file. It applies no rules. */
export interface Transport {
  /** Makes one GET request, and follows its redirects. */
  start(request: TransferRequest, listener: TransferListener): Transfer;
  move(fromUri: string, toUri: string): Promise<void>;
}
