import {Platform} from 'react-native';
import {createDownloader} from '../helpers/download/createDownloader';
import {createCore} from '../modules/media-probe/createCore';
import {createMediaProbe} from '../modules/media-probe/createMediaProbe';
import {turboBinding} from '../modules/media-probe/turboBinding';
import type {Services} from '../services/Services';
import {createBilling} from './billing';
import {createAppFiles} from './files/appFiles';
import {createArrivals} from './files/arrivals';
import {createFiles, descriptorOpener} from './files/files';
import {createInbox} from './files/inbox';
import {createSharing} from './files/sharing';
import {followKeys} from './keys';
import type {Natives} from './natives';
import {createTransport} from './transport';
import {createVault} from './vault';

export const createServices = (natives: Natives): Services => {
  const {system, fs, picker, shareSheet, deviceInfo} = natives;
  system.startEvents();
  const appFiles = createAppFiles(fs);
  const incoming = createArrivals(system, appFiles);
  const core = createCore(
    turboBinding(natives.nativeCore),
    descriptorOpener(system, appFiles),
  );
  return {
    core,
    probe: createMediaProbe(core),
    files: createFiles({system, picker, appFiles, incoming}),
    inbox: createInbox(system, incoming),
    appFiles,
    sharing: createSharing({system, picker, shareSheet, appFiles}),
    billing: createBilling(natives.store),
    vault: createVault(natives.keychain),
    downloader: createDownloader(createTransport(fs, system), appFiles),
    storage: natives.storage,
    device: {
      isTablet: deviceInfo.isTablet(),
      locale: new Intl.NumberFormat().resolvedOptions().locale,
      appVersion: deviceInfo.getVersion(),
      copyText: text => natives.clipboard.setString(text),
      // ExoPlayer selects no track that it has no decoder for.
      playsNoSound: (_, {audioTracks}) =>
        Platform.OS === 'android' &&
        audioTracks.length > 0 &&
        !audioTracks.some(({selected}) => selected),
      onKey: followKeys(system),
    },
    surfaces: natives.surfaces,
  };
};
