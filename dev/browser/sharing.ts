import {pathOfUri} from '../../media/fileUri';
import type {OutgoingFile, Sharing} from '../../services/Sharing';
import {pause} from '../stand-ins/pause';
import {errorOfWire} from '../wire';
import {serverUrl} from './setup';

/** Chromium drops downloads that start faster than ten a second. */
const DOWNLOAD_GAP_MS = 120;
const BLOB_LIFE_MS = 60_000;

// Read whole first, since the app may discard the file as soon as this is done.
const download = async ({uri}: OutgoingFile) => {
  const response = await fetch(serverUrl('/file', {uri}), {cache: 'no-store'});
  if (!response.ok) {
    throw errorOfWire((await response.json()).error);
  }
  const blob = await response.blob();
  const link = document.createElement('a');
  // With any other type, the browser may change the name's extension.
  link.href = URL.createObjectURL(
    blob.slice(0, blob.size, 'application/octet-stream'),
  );
  link.download = pathOfUri(uri).split('/').at(-1)!;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), BLOB_LIFE_MS);
};

const downloadAll = async (files: OutgoingFile[]) => {
  for (const [index, file] of files.entries()) {
    await pause(index > 0 ? DOWNLOAD_GAP_MS : 0);
    await download(file);
  }
  return 'done' as const;
};

/** The share sheet, Files and Photos are all the browser's downloads. */
export const createSharing = (deniesPhotos: () => boolean): Sharing => ({
  share: downloadAll,
  saveToFiles: downloadAll,
  saveToPhotos: async files => (deniesPhotos() ? 'denied' : downloadAll(files)),
});
