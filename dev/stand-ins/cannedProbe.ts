import type {Core} from '../../media/core/Core';
import {CoreFailure} from '../../media/core/CoreFailure';
import {Failure} from '../../media/failure';
import type {MediaProbe} from '../../media/MediaProbe';
import type {MediaInfo} from '../../media/model/mediaInfo';
import cannedFiles from './cannedFiles.json';
import {pause} from './pause';

const SCHEME = 'canned:///';

export const CANNED_NAMES = cannedFiles.map(({name}) => name);

export const cannedUri = (name: string) => SCHEME + encodeURIComponent(name);

export const isCanned = (uri: string) => uri.startsWith(SCHEME);

const cannedFileAt = (uri: string) =>
  cannedFiles.find(({name}) => cannedUri(name) === uri);

const refuse = () =>
  Promise.reject(
    new Failure('The media probe is not built, so only canned samples open.'),
  );

/** Stands where the core would be if it could not be built. */
export const absentCore: Core = {
  open: refuse,
  openBytes: refuse,
  write: refuse,
};

/**
 * Answers for canned URIs from JSON, and leaves every real file to `probe`. A
 * delayed scan answers even if it was cancelled, as one that ends late does.
 */
export const withCannedAnswers = (
  probe: MediaProbe,
  delayMs: (uri: string) => number = () => 0,
): MediaProbe => {
  // A scan starts by identifying its file, so that is when its delay is fixed.
  const delays = new Map<string, number>();
  return {
    ...probe,
    identify: async uri => {
      delays.set(uri, delayMs(uri));
      const file = cannedFileAt(uri);
      return file
        ? {sizeBytes: file.sizeBytes, modifiedMs: 0, isAudioOrVideo: true}
        : probe.identify(uri);
    },
    probe: async (itemId, uri, options) => {
      const heldMs = delays.get(uri) ?? delayMs(uri);
      delays.delete(uri);
      const delay = pause(heldMs);
      try {
        const file = cannedFileAt(uri);
        if (!file) {
          return await probe.probe(itemId, uri, heldMs > 0 ? {} : options);
        }
        if (!file.info) {
          throw new CoreFailure('invalid', 'this canned file always is');
        }
        const scannedAt = new Date().toISOString();
        return {...file.info, itemId, scannedAt} as MediaInfo;
      } finally {
        await delay;
      }
    },
  };
};
