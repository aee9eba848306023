import type {StoreAnswer} from './stand-ins/billing';
import type {DownloadEnding} from './stand-ins/scriptedDownloader';

/** The conditions that a developer or a test can put the app in. */
export interface Switches {
  /** Airplane mode: downloads and the store both fail. */
  offline: boolean;
  denyPhotos: boolean;
  store: StoreAnswer;
  download: 'real' | DownloadEnding;
  /** Holds back each scan that starts from now on. */
  probeDelayMs: number;
  /** 2 is text at 200%. */
  textScale: number;
}

export const DEFAULT_SWITCHES: Switches = {
  offline: false,
  denyPhotos: false,
  store: 'succeeds',
  download: 'real',
  probeDelayMs: 0,
  textScale: 1,
};

export const SWITCHES_KEY = 'nitpick-dev:switches';

/** What the dev bar can do. Tests find it as `window.devControls`. */
export interface DevControls {
  setSwitches(changes: Partial<Switches>): void;
  openSample(name: string): void;
  /** Hands over files that the server can reach, or canned ones, as a share. */
  openInPlace(uris: string[]): void;
  approvePurchase(): Promise<void>;
  refundPurchase(): Promise<void>;
}
