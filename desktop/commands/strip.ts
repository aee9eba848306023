import {randomUUID} from 'node:crypto';
import {setMaxListeners} from 'node:events';
import {constants, lstatSync, mkdirSync} from 'node:fs';
import {copyFile, link, rm, unlink} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import {dirname, join} from 'node:path';
import {parseArgs} from 'node:util';
import type {Core} from '../../media/core/Core';
import {CoreFailure} from '../../media/core/CoreFailure';
import {Cancelled, reasonOf} from '../../media/failure';
import {uriOfPath} from '../../media/fileUri';
import {forEachInOrder} from '../../media/inOrder';
import {printable} from '../../media/printable';
import {lossesOf} from '../../media/strip/losses';
import {stripPhoto} from '../../media/strip/stripPhoto';
import {EXIT, UsageError, type Command} from '../Command';
import {filesUnder} from '../filesUnder';
import {failureOfSystemError} from '../openDescriptor';
import {complain, print} from '../terminal';

interface Task {
  path: string;
  target: string;
  /** Of two photos with one name, only the first gets it. */
  isTargetTaken: boolean;
}

/** All are listed first, as the copies may go into a folder that is being read. */
const tasksOf = (paths: string[], folder: string) => {
  const targets = new Set<string>();
  return Array.from(filesUnder(paths), ({path, relativePath}): Task => {
    const target = join(folder, relativePath);
    const isTargetTaken = targets.has(target);
    targets.add(target);
    return {path, target, isTargetTaken};
  });
};

/** A copy gets its name only once it is proved, and never takes another file's. */
const strip = async (
  core: Core,
  {path, target, isTargetTaken}: Task,
  signal: AbortSignal,
) => {
  if (isTargetTaken || lstatSync(target, {throwIfNoEntry: false})) {
    throw new CoreFailure('exists');
  }
  mkdirSync(dirname(target), {recursive: true});
  const draftPath = join(dirname(target), `.nitpick-${randomUUID()}`);
  const draft = {
    uri: uriOfPath(draftPath),
    discard: () => rm(draftPath, {force: true}),
  };
  const result = await stripPhoto(core, uriOfPath(path), draft, {signal});
  // Memory cards have no hard links.
  await link(draftPath, target)
    .catch(() => copyFile(draftPath, target, constants.COPYFILE_EXCL))
    .finally(() => unlink(draftPath));
  return {losses: lossesOf(result)};
};

const refusalOf = (error: NodeJS.ErrnoException) => {
  if (error instanceof Cancelled) {
    throw error;
  }
  return {
    refusal: reasonOf(error.syscall ? failureOfSystemError(error) : error),
  };
};

export const command: Command = {
  usage: '--out DIR PATH…',
  summary:
    'Writes copies of photos with no metadata, and proves each one clean.',
  run: async (args, core) => {
    const {values, positionals} = parseArgs({
      args,
      allowPositionals: true,
      options: {out: {type: 'string'}},
    });
    if (!values.out || positionals.length === 0) {
      throw new UsageError(
        'Name a folder for the copies, and a photo or a folder of them.',
      );
    }
    const interruption = new AbortController();
    process.once('SIGINT', () => interruption.abort());
    process.once('SIGTERM', () => interruption.abort());
    setMaxListeners(0, interruption.signal);

    let status: number = EXIT.fine;
    await forEachInOrder(
      tasksOf(positionals, values.out),
      4 * availableParallelism(),
      task => strip(core, task, interruption.signal).catch(refusalOf),
      async (outcome, {path, target}) => {
        if ('refusal' in outcome) {
          complain(`${path}: No copy was made. ${outcome.refusal}`);
          status = EXIT.trouble;
        } else {
          outcome.losses.forEach(loss => complain(`${path}: ${loss}`));
          await print(`${printable(target)}\n`);
        }
      },
    );
    return status;
  },
};
