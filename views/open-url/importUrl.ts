import {Failure} from '../../media/failure';
import {inspectFile} from '../../media/inspect/readReport';
import type {DownloadOptions} from '../../services/Downloader';
import type {Thunk} from '../../store/createStore';
import {importFile} from '../../store/importFile';
import {messages} from './messages';

/** Gives the new item's id. Only a file that can be read is added and kept. */
export const importUrl =
  (url: string, options: DownloadOptions): Thunk<Promise<string>> =>
  async (dispatch, _, {downloader, core, appFiles}) => {
    const {signal} = options;
    const {localUri, ...names} = await downloader.download(url, options);
    try {
      const {cause} = await inspectFile(
        core.open(localUri),
        {id: localUri, ...names},
        {signal},
      );
      if (cause !== undefined) {
        throw new Failure(messages.unsupported({cause}));
      }
      const obtain = async () => ({localUri});
      const item = await dispatch(
        importFile({...names, sourceKind: 'url', obtain}, {signal}),
      );
      return item.id;
    } catch (error) {
      await appFiles.discard(localUri);
      throw error;
    }
  };
