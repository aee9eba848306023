import {withOpenFile, type Core} from '../core/Core';
import {decodeImage} from '../image/decodeImage';
import type {JobOptions} from '../job';
import type {ArchiveEntry} from '../model/documents';
import {unpackEntry} from './unpackEntry';

const MAX_PAGE_BYTES = 64e6;

/** The caller closes the `file` of the picture that this gives. */
export const decodePage = async (
  core: Core,
  archiveUri: string,
  entry: ArchiveEntry,
  options?: JobOptions,
) => {
  const bytes = await withOpenFile(core.open(archiveUri), archive =>
    unpackEntry(archive, entry, MAX_PAGE_BYTES, options),
  );
  const file = await core.openBytes(bytes);
  try {
    return await decodeImage(file, options);
  } catch (error) {
    await file.close();
    throw error;
  }
};
