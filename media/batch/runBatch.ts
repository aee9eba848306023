import type {OpenFile} from '../core/Core';
import {checkFile, measurementsFor} from '../delivery/checkFile';
import type {CheckResult} from '../delivery/CheckResult';
import type {Spec} from '../delivery/DeliverySpec';
import {forEachInOrder} from '../inOrder';
import {inspectFile} from '../inspect/readReport';
import {stopIfCancelled, type JobOptions} from '../job';
import type {Report} from '../model/report';

/** Headers wait for the storage, whereas one decode fills a phone by itself. */
const FILES_AT_ONCE = {reading: 4, decoding: 1};

export interface BatchFile {
  id: string;
  displayName: string;
  open(options: JobOptions): Promise<OpenFile>;
}

/** A file that can't be read has a row too, with `error` in its report. */
export interface BatchRow {
  id: string;
  report: Report;
  /** Present when the batch has a spec. */
  result?: CheckResult;
}

const rowOf = async (
  {id, displayName, open}: BatchFile,
  spec: Spec | undefined,
  options: JobOptions,
): Promise<BatchRow> => {
  stopIfCancelled(options);
  const item = {id, displayName};
  const opening = open({signal: options.signal});
  return spec
    ? {id, ...(await checkFile(opening, {spec, item}, options))}
    : {id, report: await inspectFile(opening, item, options)};
};

/**
 * Inspects the files, or checks them against a spec, and hands their rows to
 * `take` in order. It rejects only when it is cancelled.
 */
export const runBatch = (
  files: readonly BatchFile[],
  spec: Spec | undefined,
  take: (row: BatchRow) => void,
  {signal, onProgress}: JobOptions = {},
) => {
  const decodes = spec !== undefined && measurementsFor(spec).length > 0;
  let done = 0;
  const advance = (fraction: number) =>
    onProgress?.((done + fraction) / files.length);
  return forEachInOrder(
    files,
    FILES_AT_ONCE[decodes ? 'decoding' : 'reading'],
    file =>
      rowOf(file, spec, {signal, onProgress: decodes ? advance : undefined}),
    row => {
      stopIfCancelled({signal});
      take(row);
      done++;
      advance(0);
    },
  );
};
