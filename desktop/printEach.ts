import {availableParallelism} from 'node:os';
import {basename} from 'node:path';
import type {Core} from '../media/core/Core';
import {uriOfPath} from '../media/fileUri';
import {forEachInOrder} from '../media/inOrder';
import {inspectFile, type InspectOptions} from '../media/inspect/readReport';
import type {Report} from '../media/model/report';
import type {Writer} from '../media/report/Writer';
import {EXIT, UsageError} from './Command';
import {filesUnder} from './filesUnder';
import {complain, print, showProgress} from './terminal';

/** Never rejects: an unreadable file's report has `error` and `cause`. */
export const inspectPath = async (
  core: Core,
  path: string,
  options?: InspectOptions,
): Promise<Report> => {
  const named = {id: path, displayName: basename(path)};
  const report = await inspectFile(core.open(uriOfPath(path)), named, options);
  return {...report, item: {...report.item, path}};
};

/** Names an unreadable file on standard error, and gives its exit status. */
export const statusOfReport = ({item, error, cause}: Report) => {
  if (error) {
    complain(`${item.path}: ${error}. ${cause}`);
  }
  return error ? EXIT.trouble : EXIT.fine;
};

interface Listing<Result> {
  writer: Writer<Result>;
  /** Decoding uses every core already, so such files are taken two at a time. */
  decodes: boolean;
  work(path: string, onProgress: (fraction: number) => void): Promise<Result>;
  statusOf(result: Result): number;
}

/** Prints a result for each file, in order, and gives the highest exit status. */
export const printEach = async <Result>(
  paths: readonly string[],
  {writer, decodes, work, statusOf}: Listing<Result>,
) => {
  if (paths.length === 0) {
    throw new UsageError('Name a file or a folder.');
  }
  let status: number = EXIT.fine;
  let count = 0;
  await print(writer.start);
  await forEachInOrder(
    filesUnder(paths),
    decodes ? 2 : 4 * availableParallelism(),
    ({path}) =>
      work(path, fraction =>
        showProgress(`${Math.round(100 * fraction)}% ${basename(path)}`),
      ),
    async result => {
      await print(writer.item(result, count++));
      status = Math.max(status, statusOf(result));
    },
  );
  await print(writer.end);
  if (count === 0) {
    complain('No files were found.');
    return EXIT.trouble;
  }
  return status;
};
