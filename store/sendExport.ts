import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import type {ExportFormat} from '../media/export/ExportFormat';
import {stopIfCancelled, type JobOptions} from '../media/job';
import type {Thunk} from './createStore';

export type ExportWay = 'share' | 'saveToFiles';

/** Writes an export to the cache, and hands it to the share sheet or to Files. */
export const sendExport =
  (
    {fileName, mimeType, content}: ExportFormat,
    way: ExportWay,
    options: JobOptions,
  ): Thunk<Promise<'done' | 'cancelled'>> =>
  async (_dispatch, _getState, {appFiles, core, sharing}) => {
    const made = await content(options);
    const bytes = typeof made === 'string' ? utf8fromStringLoose(made) : made;
    const uri = await appFiles.reserve('cache', fileName);
    let isShared = false;
    try {
      await core.write(uri, [bytes], options);
      stopIfCancelled(options);
      // The receiving app may read the file long after the sheet has closed.
      isShared = way === 'share';
      return await sharing[way]([{uri, mimeType}]);
    } finally {
      if (!isShared) {
        await appFiles.discard(uri);
      }
    }
  };
