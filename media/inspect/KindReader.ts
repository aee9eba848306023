import type {OpenFile} from '../core/Core';
import type {JobOptions} from '../job';
import type {MediaKind} from '../model/item';
import type {Report} from '../model/report';

/** How much of a file's start is read to tell its kind. */
export const HEAD_BYTES = 16 * 1024;

export type ReportParts = Omit<Report, 'item'> & {kind: MediaKind};

export interface KindReader {
  /** Judges by content alone. It runs for every file, so it must be cheap. */
  recognises(head: Uint8Array): boolean;
  /** Rejects with a `Failure` that names the cause. */
  read(
    file: OpenFile,
    context: JobOptions & {itemId: string; head: Uint8Array},
  ): Promise<ReportParts>;
}
