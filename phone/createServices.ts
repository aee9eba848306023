import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import * as picker from '@react-native-documents/picker';
import {getVersion, isTablet} from 'react-native-device-info';
import * as fs from 'react-native-fs';
import * as keychain from 'react-native-keychain';
import shareSheet from 'react-native-share';
import {createDownloader} from '../helpers/download/createDownloader';
import store from '../modules/billing/spec/NativeNitpickBilling';
import {createCore} from '../modules/media-probe/createCore';
import {createMediaProbe} from '../modules/media-probe/createMediaProbe';
import nativeCore from '../modules/media-probe/spec/NativeNitpickCore';
import {turboBinding} from '../modules/media-probe/turboBinding';
import system from '../modules/system/spec/NativeNitpickSystem';
import type {Services} from '../services/Services';
import {createBilling} from './billing';
import {createAppFiles} from './files/appFiles';
import {createArrivals} from './files/arrivals';
import {createFiles, descriptorOpener} from './files/files';
import {createInbox} from './files/inbox';
import {createSharing} from './files/sharing';
import {followKeys} from './keys';
import {Gradient} from './surfaces/Gradient';
import {PictureSurface} from './surfaces/PictureSurface';
import {WebSurface} from './surfaces/WebSurface';
import {createTransport} from './transport';
import {createVault} from './vault';

export {system};

/** Hands the native libraries to the rest of phone/, as tests hand in theirs. */
export const createServices = (): Services => {
  system.startEvents();
  const appFiles = createAppFiles(fs);
  const incoming = createArrivals(system, appFiles);
  const core = createCore(
    turboBinding(nativeCore),
    descriptorOpener(system, appFiles),
  );
  return {
    core,
    probe: createMediaProbe(core),
    files: createFiles({system, picker, appFiles, incoming}),
    inbox: createInbox(system, incoming),
    appFiles,
    sharing: createSharing({system, picker, shareSheet, appFiles}),
    billing: createBilling(store),
    vault: createVault(keychain),
    downloader: createDownloader(createTransport(fs, system), appFiles),
    storage: createAsyncStorage('nitpick'),
    device: {
      isTablet: isTablet(),
      locale: new Intl.NumberFormat().resolvedOptions().locale,
      appVersion: getVersion(),
      copyText: text => Clipboard.setString(text),
      onKey: followKeys(system),
    },
    surfaces: {PictureSurface, WebSurface, Gradient},
  };
};
