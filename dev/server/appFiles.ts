import {mkdir, mkdtemp, readdir, rm, stat} from 'node:fs/promises';
import {dirname, join, resolve, sep} from 'node:path';
import {CoreFailure} from '../../media/core/CoreFailure';
import {safeFileName} from '../../media/fileName';
import {pathOfUri, uriOfPath} from '../../media/fileUri';
import type {AppFiles} from '../../services/Files';
import {isInside, type Sandbox} from './sandbox';

export const removeFolder = (folder: string) =>
  rm(folder, {recursive: true, force: true, maxRetries: 2});

export const freshFolderIn = async (parent: string) => {
  await mkdir(parent, {recursive: true});
  return mkdtemp(parent + sep);
};

/** Removes a file with the folder made for it, if that is in one of `parents`. */
export const removeOwnFile = async (uri: string, parents: string[]) => {
  const folder = dirname(resolve(pathOfUri(uri)));
  if (parents.some(parent => isInside(folder, parent))) {
    await removeFolder(folder);
  }
};

const sizeOfFolder = async (folder: string) => {
  await mkdir(folder, {recursive: true});
  let total = 0;
  for (const name of await readdir(folder, {recursive: true})) {
    const status = await stat(join(folder, name)).catch(() => undefined);
    total += status?.isFile() ? status.size : 0;
  }
  return total;
};

export const appFilesOf = ({folders}: Sandbox): AppFiles => ({
  reserve: async (kind, name) => {
    if (kind !== 'cache' && kind !== 'stills') {
      throw new CoreFailure('denied');
    }
    const folder = await freshFolderIn(folders[kind]);
    return uriOfPath(join(folder, safeFileName(name)));
  },
  discard: uri => removeOwnFile(uri, [folders.cache, folders.stills]),
  cacheSizeBytes: () => sizeOfFolder(folders.cache),
  clearCache: () => removeFolder(folders.cache),
});
