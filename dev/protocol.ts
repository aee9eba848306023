import type {CoreFailureCode} from '../media/core/CoreFailure';
import type {AppFiles} from '../services/Files';
import type {
  TransferProblem,
  TransferRequest,
  TransferResult,
} from '../services/Transport';

/** What the server writes into the page. */
export interface PageSetup {
  token: string;
  appVersion: string;
  samples: {name: string; label: string}[];
  hasFolders: boolean;
  /** Why there is no real probe, if there is none. */
  probeProblem?: string;
}

export interface OfferedFile {
  /** Its path within the offered folder. */
  label: string;
  uri: string;
}

/** What a page can ask over its socket. */
export interface ServerCalls extends AppFiles {
  openDescriptor(uri: string): Promise<number>;
  runJob(
    jobId: number,
    operation: string,
    json: string,
    bytes: Uint8Array | null,
  ): Promise<{json: string; buffers: Uint8Array<ArrayBuffer>[]}>;
  cancelJob(jobId: number): Promise<void>;
  forget(uri: string): Promise<void>;
  sampleUri(name: string): Promise<string>;
  offeredFiles(): Promise<OfferedFile[]>;
  transfer(id: number, request: TransferRequest): Promise<TransferResult>;
  stopTransfer(id: number): Promise<void>;
  move(fromUri: string, toUri: string): Promise<void>;
}

/** What the server says unasked, as each listener's arguments. */
export interface ServerEvents {
  jobProgress: [jobId: number, fraction: number];
  transferResponse: [id: number, status: number, Record<string, string>];
  transferProgress: [id: number, receivedBytes: number];
}

export type Emit = <Name extends keyof ServerEvents>(
  event: Name,
  ...args: ServerEvents[Name]
) => void;

export type WireError =
  {code: CoreFailureCode; detail: string} | {problem: TransferProblem};

export interface CallMessage {
  id: number;
  name: keyof ServerCalls;
  args: unknown[];
}

export type ServerMessage =
  | {id: number; result?: unknown; error?: WireError}
  | {event: keyof ServerEvents; args: unknown[]};
