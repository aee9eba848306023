import {nanoid} from '@reduxjs/toolkit';
import type * as FileSystem from 'react-native-fs';
import {safeFileName} from '../../media/fileName';
import {pathOfUri, uriOfPath} from '../../media/fileUri';
import type {AppFiles} from '../../services/Files';
import {throwFileFailure} from '../nativeError';

export interface PhoneAppFiles extends AppFiles {
  /** Where a file of the app's is now. Any other URI is given back as it is. */
  locate(uri: string): string;
}

/** iOS gives the app's container a new name at each update or restore. */
const withoutContainer = (uri: string) =>
  uri.replace(/^file:.*\/Data\/Application\/[\dA-F-]{36}(?=\/)/, '');

/** A fresh folder and a name, neither of which can be `..`. */
const RESERVED = /^\/[\w-]+\/[^/.][^/]*$/;

export const createAppFiles = (fs: typeof FileSystem): PhoneAppFiles => {
  const folders = {
    cache: `${fs.CachesDirectoryPath}/nitpick`,
    // Only iOS has a library folder. Its documents folder is for people's files.
    stills: `${fs.LibraryDirectoryPath ?? fs.DocumentDirectoryPath}/nitpick`,
  };
  const folderUris = Object.values(folders).map(uriOfPath);

  const ownUri = (uri: string) => {
    const placeless = withoutContainer(uri);
    for (const folderUri of folderUris) {
      const prefix = withoutContainer(folderUri);
      const rest = placeless.slice(prefix.length);
      if (placeless.startsWith(prefix) && RESERVED.test(rest)) {
        return folderUri + rest;
      }
    }
    return undefined;
  };

  const remove = async (path: string) => {
    if (await fs.exists(path)) {
      await fs.unlink(path).catch(throwFileFailure);
    }
  };

  const sizeOf = async (folder: string): Promise<number> => {
    // The system may empty the cache at any moment.
    const entries = await fs.readDir(folder).catch(() => []);
    const sizes = await Promise.all(
      entries.map(entry =>
        entry.isDirectory() ? sizeOf(entry.path) : entry.size,
      ),
    );
    return sizes.reduce((sum, size) => sum + size, 0);
  };

  return {
    locate: uri => ownUri(uri) ?? uri,
    reserve: async (folder, name) => {
      const fresh = `${folders[folder]}/${nanoid()}`;
      await fs.mkdir(fresh).catch(throwFileFailure);
      return uriOfPath(`${fresh}/${safeFileName(name)}`);
    },
    discard: async uri => {
      const own = ownUri(uri);
      if (own) {
        await remove(pathOfUri(own.slice(0, own.lastIndexOf('/'))));
      }
    },
    cacheSizeBytes: () => sizeOf(folders.cache),
    clearCache: () => remove(folders.cache),
  };
};
