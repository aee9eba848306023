import {existsSync, statSync} from 'node:fs';
import {mkdir, readdir, rename, rm} from 'node:fs/promises';
import {join} from 'node:path';

/** react-native-fs in the folders of an iOS container. */
export const fileSystemIn = (container: string) => ({
  CachesDirectoryPath: join(container, 'Library/Caches'),
  LibraryDirectoryPath: join(container, 'Library'),
  DocumentDirectoryPath: join(container, 'Documents'),
  exists: async (path: string) => existsSync(path),
  mkdir: jest.fn((path: string) => mkdir(path, {recursive: true})),
  unlink: (path: string) => rm(path, {recursive: true}),
  moveFile: rename,
  readDir: async (folder: string) =>
    (await readdir(folder)).map(name => {
      const path = join(folder, name);
      return Object.assign(statSync(path), {path});
    }),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
});
