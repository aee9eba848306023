import {parseAddress} from '../../helpers/download/address';
import {stalled} from '../../helpers/download/limits';
import {messages} from '../../helpers/download/messages';
import {Failure} from '../../media/failure';
import {pathOfUri} from '../../media/fileUri';
import {stopIfCancelled} from '../../media/job';
import type {Downloader} from '../../services/Downloader';
import {pause} from './pause';

const TOTAL_BYTES = 48_000_000;
const STEPS = 20;

export const DOWNLOAD_ENDINGS = ['completes', 'stalls', 'fails'] as const;

export type DownloadEnding = (typeof DOWNLOAD_ENDINGS)[number];

/** Reports progress with no network, then gives `fileUri` or goes wrong. */
export const createScriptedDownloader = (
  ending: DownloadEnding,
  fileUri: () => Promise<string>,
  stepMs = 150,
): Downloader => ({
  download: async (url, {signal, onProgress}) => {
    const {sourceUrl} = parseAddress(url);
    const lastStep = ending === 'fails' ? STEPS / 2 : STEPS;
    const lastMovingStep = ending === 'completes' ? STEPS : STEPS / 2;
    for (let step = 1; step <= lastStep; step++) {
      await pause(stepMs);
      stopIfCancelled({signal});
      const fraction = Math.min(step, lastMovingStep) / STEPS;
      onProgress(Math.round(fraction * TOTAL_BYTES), TOTAL_BYTES);
    }
    if (ending !== 'completes') {
      throw ending === 'stalls' ? stalled() : new Failure(messages.cutShort());
    }
    const localUri = await fileUri();
    const displayName = pathOfUri(localUri).split('/').at(-1)!;
    return {localUri, displayName, sourceUrl};
  },
});
