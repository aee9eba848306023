import {Failure} from '../../media/failure';
import {stopIfCancelled} from '../../media/job';
import type {Downloader} from '../../services/Downloader';
import type {AppFiles} from '../../services/Files';
import type {Transport} from '../../services/Transport';
import {parseAddress} from './address';
import {downloadName} from './downloadName';
import {LIMITS} from './limits';
import {messages} from './messages';
import {superviseTransfer} from './superviseTransfer';

/** The rules of Open URL, over any platform's transport. */
export const createDownloader = (
  transport: Transport,
  appFiles: Pick<AppFiles, 'reserve' | 'discard'>,
  limits = LIMITS,
): Downloader => ({
  download: async (typed, options) => {
    const {url, sourceUrl, lastSegment, authorization} = parseAddress(typed);
    const toUri = await appFiles.reserve('cache', 'unfinished-download');
    try {
      stopIfCancelled({signal: options.signal});
      const headers = {
        // Only an uncompressed body can be checked against its length.
        'Accept-Encoding': 'identity',
        ...(authorization && {Authorization: authorization}),
      };
      const response = await superviseTransfer(
        transport,
        {url, headers, toUri},
        limits,
        options,
      );
      const disposition = response['content-disposition'];
      if (!disposition && /^text\/html/i.test(response['content-type'] ?? '')) {
        throw new Failure(messages.webPage());
      }
      // System players go by the extension, so the file takes its real name.
      const displayName = downloadName(lastSegment, disposition);
      const folderUri = toUri.slice(0, toUri.lastIndexOf('/'));
      const localUri = `${folderUri}/${encodeURIComponent(displayName)}`;
      if (localUri !== toUri) {
        await transport.move(toUri, localUri);
      }
      return {localUri, displayName, sourceUrl};
    } catch (error) {
      await appFiles.discard(toUri);
      throw error;
    }
  },
});
