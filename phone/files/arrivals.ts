import {PermissionsAndroid} from 'react-native';
import {stopIfCancelled, type JobOptions} from '../../media/job';
import type {FileLocation} from '../../media/model/item';
import type {
  Arrival,
  Spec as System,
} from '../../modules/system/spec/NativeNitpickSystem';
import type {AppFiles, IncomingFile} from '../../services/Files';
import {fileFailureOf} from '../nativeError';
import {messages} from './messages';

const LOCATION_PERMISSION = 'android.permission.ACCESS_MEDIA_LOCATION';

export type Incoming = (arrival: Arrival) => IncomingFile;

/** Gives the function that readies a native arrival for the import path. */
export const createArrivals = (
  system: System,
  appFiles: AppFiles,
): Incoming => {
  let question: Promise<unknown> | undefined;
  const maySeeLocations = async () => {
    // Asked once a run; the person may still change it in the system's settings.
    question ??= PermissionsAndroid.request(LOCATION_PERMISSION);
    await Promise.allSettled([question]);
    return PermissionsAndroid.check(LOCATION_PERMISSION);
  };

  const obtain = async (
    {ticket, name}: Arrival,
    {signal, onProgress}: JobOptions = {},
  ): Promise<FileLocation> => {
    const copyUri = await appFiles.reserve('cache', name);
    const stop = () => system.stopCopy(copyUri);
    signal?.addEventListener('abort', stop);
    const progress = system.onCopyProgress(copy => {
      if (copy.copyUri === copyUri) {
        onProgress?.(copy.fraction);
      }
    });
    let isCopied = false;
    try {
      stopIfCancelled({signal});
      const {uri, bookmark} = await system.obtain(ticket, copyUri);
      stopIfCancelled({signal});
      isCopied = uri === copyUri;
      return {localUri: uri, bookmark};
    } catch (error) {
      stopIfCancelled({signal});
      throw fileFailureOf(error);
    } finally {
      signal?.removeEventListener('abort', stop);
      progress.remove();
      if (!isCopied) {
        await appFiles.discard(copyUri);
      }
    }
  };

  return arrival => {
    // A ticket is good for one success.
    let location: FileLocation | undefined;
    return {
      displayName: arrival.name || String(messages.unnamedItem()),
      sourceKind: arrival.sourceKind,
      obtain: async options => {
        const mayHideLocation =
          arrival.isRedactable && !(await maySeeLocations());
        location ??= {...(await obtain(arrival, options)), mayHideLocation};
        return location;
      },
    };
  };
};
