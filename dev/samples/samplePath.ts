import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {CoreFailure} from '../../media/core/CoreFailure';
import {BUILD_FOLDER, ROOT_FOLDER} from '../../scripts/folders';
import {SAMPLES} from './catalog';

export const SAMPLES_FOLDER = join(BUILD_FOLDER, 'samples');

const beingMade = new Map<string, Promise<void>>();

// In a process of its own, since painting would hold up the server.
const make = async (path: string) => {
  try {
    await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', join(__dirname, 'makeSample.ts'), path],
      {cwd: ROOT_FOLDER},
    );
  } catch (error) {
    console.error((error as Error).message);
    throw new CoreFailure('internal', 'ffmpeg could not make this sample');
  } finally {
    beingMade.delete(path);
  }
};

/** Makes the sample the first time that it is asked for. */
export const samplePath = async (name: string) => {
  if (!SAMPLES.some(sample => sample.name === name)) {
    throw new CoreFailure('missing');
  }
  const path = join(SAMPLES_FOLDER, name);
  if (!existsSync(path) && !beingMade.has(path)) {
    beingMade.set(path, make(path));
  }
  await beingMade.get(path);
  return path;
};

/** Makes them ahead of the first click. One that fails has said so already. */
export const prepareSamples = async () => {
  for (const {name} of SAMPLES) {
    await samplePath(name).catch(() => {});
  }
};
