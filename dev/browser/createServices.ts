import AsyncStorage from '@react-native-async-storage/async-storage';
import {createDownloader} from '../../helpers/download/createDownloader';
import {pathOfUri} from '../../media/fileUri';
import {createMediaProbe} from '../../modules/media-probe/createMediaProbe';
import type {Services} from '../../services/Services';
import {createBilling} from '../stand-ins/billing';
import {absentCore, withCannedAnswers} from '../stand-ins/cannedProbe';
import {createInbox} from '../stand-ins/inbox';
import {createScriptedDownloader} from '../stand-ins/scriptedDownloader';
import {createVault} from '../stand-ins/vault';
import type {DevControls} from '../switches';
import {device} from './device';
import {deliverDrops} from './drops';
import {createAppFiles, createFiles} from './files';
import {createRemoteCore} from './remoteCore';
import {createRemoteTransport} from './remoteTransport';
import type {Server} from './server';
import {setup} from './setup';
import {createSharing} from './sharing';
import {surfaces} from './surfaces';
import {switches} from './switches';

const shared = (displayName: string, uri: () => Promise<string> | string) => ({
  displayName,
  sourceKind: 'share' as const,
  obtain: async () => ({localUri: await uri()}),
});

export const createServices = (server: Server) => {
  const core = setup.probeProblem ? absentCore : createRemoteCore(server);
  const appFiles = createAppFiles(server);
  const inbox = createInbox();
  deliverDrops(inbox);
  const billing = createBilling(AsyncStorage, {
    answer: () =>
      switches.get().offline ? 'unavailable' : switches.get().store,
  });
  const realDownloader = createDownloader(
    createRemoteTransport(server, () => switches.get().offline),
    appFiles,
  );
  const chosenDownloader = ({offline, download} = switches.get()) =>
    offline || download === 'real'
      ? realDownloader
      : createScriptedDownloader(download, () =>
          server.call('sampleUri', setup.samples[0].name),
        );

  const services: Services = {
    core,
    probe: withCannedAnswers(
      createMediaProbe(core),
      () => switches.get().probeDelayMs,
    ),
    files: createFiles(server),
    inbox,
    appFiles,
    sharing: createSharing(() => switches.get().denyPhotos),
    billing,
    vault: createVault(AsyncStorage),
    downloader: {download: (...args) => chosenDownloader().download(...args)},
    storage: AsyncStorage,
    device,
    surfaces,
  };
  const controls: DevControls = {
    setSwitches: switches.set,
    openSample: name =>
      inbox.deliver([shared(name, () => server.call('sampleUri', name))]),
    openInPlace: uris =>
      inbox.deliver(
        uris.map(uri => shared(pathOfUri(uri).split('/').at(-1)!, () => uri)),
      ),
    approvePurchase: billing.approve,
    refundPurchase: billing.refund,
  };
  return {services, controls};
};
