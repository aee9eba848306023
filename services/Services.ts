import type {Core} from '../media/core/Core';
import type {MediaProbe} from '../media/MediaProbe';
import type {Billing, EntitlementVault} from './Billing';
import type {Device, KeyValueStorage} from './Device';
import type {Downloader} from './Downloader';
import type {AppFiles, Files, Inbox} from './Files';
import type {Sharing} from './Sharing';
import type {Surfaces} from './Surfaces';

/** All that an entry point hands to the app. */
export interface Services {
  probe: MediaProbe;
  core: Core;
  files: Files;
  inbox: Inbox;
  appFiles: AppFiles;
  sharing: Sharing;
  billing: Billing;
  vault: EntitlementVault;
  downloader: Downloader;
  storage: KeyValueStorage;
  device: Device;
  surfaces: Surfaces;
}
