import {realpathSync} from 'node:fs';
import {basename, dirname, join, resolve, sep} from 'node:path';
import {CoreFailure} from '../../media/core/CoreFailure';
import {pathOfUri} from '../../media/fileUri';

export const isInside = (path: string, folder: string) =>
  path.startsWith(join(folder, sep));

const within = (path: string, folders: string[]) => {
  if (!folders.some(folder => isInside(path, folder))) {
    throw new CoreFailure('denied');
  }
  return path;
};

/**
 * The files that one browser profile can reach: its own, as an app has on a
 * phone, and those in `offered`. All folders are given as real paths. A path is
 * checked as written, so that a refusal tells nothing, then with links followed.
 */
export const sandboxOf = (
  dataFolder: string,
  deviceId: string,
  offered: string[],
) => {
  const folders = {
    handed: join(dataFolder, deviceId, 'handed'),
    cache: join(dataFolder, deviceId, 'cache'),
    stills: join(dataFolder, deviceId, 'stills'),
  };
  const writable = [folders.cache, folders.stills];
  const readable = [folders.handed, ...writable, ...offered];
  return {
    folders,
    pathToRead: (uri: string) =>
      within(realpathSync(within(resolve(pathOfUri(uri)), readable)), readable),
    pathToWrite: (path: string) => {
      const folder = realpathSync(dirname(within(resolve(path), writable)));
      return within(join(folder, basename(path)), writable);
    },
  };
};

export type Sandbox = ReturnType<typeof sandboxOf>;
