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
): MediaProbe => ({
  ...probe,
  identify: async uri => {
    const file = cannedFileAt(uri);
    return file
      ? {sizeBytes: file.sizeBytes, modifiedMs: 0, isAudioOrVideo: true}
      : probe.identify(uri);
  },
  probe: async (itemId, uri, options) => {
    const delay = pause(delayMs(uri));
    try {
      const file = cannedFileAt(uri);
      if (!file) {
        return await probe.probe(itemId, uri, options);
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
});
