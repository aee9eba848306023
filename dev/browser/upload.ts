import {Cancelled} from '../../media/failure';
import {CoreFailure} from '../../media/core/CoreFailure';
import {stopIfCancelled, type JobOptions} from '../../media/job';
import type {SourceKind} from '../../media/model/item';
import type {IncomingFile} from '../../services/Files';
import {errorOfWire} from '../wire';
import {serverUrl} from './setup';

// XMLHttpRequest streams the file from disk and, unlike fetch, reports progress.
const upload = (file: File, options: JobOptions = {}) =>
  new Promise<string>((resolve, reject) => {
    stopIfCancelled(options);
    const request = new XMLHttpRequest();
    const query = {name: file.name, modifiedMs: String(file.lastModified)};
    request.open('POST', serverUrl('/upload', query));
    request.responseType = 'json';
    request.upload.onprogress = ({loaded, total}) =>
      options.onProgress?.(total > 0 ? loaded / total : 1);
    request.onload = () => {
      const {result, error} = request.response;
      return error ? reject(errorOfWire(error)) : resolve(result);
    };
    request.onerror = () =>
      reject(new CoreFailure('io', 'the browser could not send this item'));
    request.onabort = () => reject(new Cancelled());
    options.signal?.addEventListener('abort', () => request.abort());
    request.send(file);
  });

/** The core can't read the browser's files, so the server is sent a copy. */
export const incomingUpload = (
  file: File,
  sourceKind: SourceKind,
): IncomingFile => ({
  displayName: file.name,
  sourceKind,
  obtain: async options => ({localUri: await upload(file, options)}),
});
