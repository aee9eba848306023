import type {Page} from 'playwright-core';
import {VAULT_KEY} from '../../../dev/stand-ins/vault';
import {SWITCHES_KEY, type Switches} from '../../../dev/switches';
import type {Size} from '../../../media/model/picture';
import type {Entitlement} from '../../../services/Billing';
import {actionsOn} from './actions';
import {launchChromium} from './chromium';
import {PATIENCE_MS} from './eventually';
import {awaitBundle, serverAddress} from './server';

const SIZES = {
  phone: {width: 360, height: 740},
  sideways: {width: 740, height: 360},
  tablet: {width: 820, height: 1180},
  desktop: {width: 1440, height: 900},
};

interface AppOptions {
  pro?: boolean;
  size?: keyof typeof SIZES | Size;
  shade?: 'light' | 'dark';
  /** 2 is text at 200%. */
  textScale?: number;
  pixelRatio?: number;
  locale?: string;
  reducedMotion?: boolean;
  devBar?: boolean;
  /** The bundle without React's checks, for timing. */
  production?: boolean;
  switches?: Partial<Switches>;
  /** What is in the device's storage at the start, by key. */
  storage?: Record<string, string>;
  /** Another dev server than the run's own. */
  address?: string;
}

/** What react-native-svg's web version logs for the download's ring. */
const LIBRARY_ERROR = /^Invalid DOM property.*transform-origin/;

const PRO: Entitlement = {
  pro: true,
  source: 'purchase',
  purchaseRef: 'test',
  verifiedAt: '2026-03-14T09:30:00.000Z',
};

const storageOf = ({pro, textScale, switches, storage}: AppOptions) =>
  Object.entries({
    ...(pro && {[VAULT_KEY]: JSON.stringify(PRO)}),
    [SWITCHES_KEY]: JSON.stringify({textScale, ...switches}),
    ...storage,
  }).map(([name, value]) => ({name, value}));

const collectErrors = (page: Page) => {
  const errors: string[] = [];
  const note = (text: string) => LIBRARY_ERROR.test(text) || errors.push(text);
  page.on('pageerror', error => note(error.stack ?? error.message));
  page.on('console', line => line.type() === 'error' && note(line.text()));
  return errors;
};

/** A fresh install in a Chromium of its own, showing the Library. */
export const openApp = async (options: AppOptions = {}) => {
  const {size = 'phone', devBar, production} = options;
  const origin = options.address ?? (await serverAddress());
  await awaitBundle(origin, production);
  const browser = await launchChromium();
  const page = await browser.newPage({
    viewport: typeof size === 'string' ? SIZES[size] : size,
    colorScheme: options.shade,
    deviceScaleFactor: options.pixelRatio,
    locale: options.locale ?? 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: options.reducedMotion ? 'reduce' : 'no-preference',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: {
      cookies: [],
      origins: [{origin, localStorage: storageOf(options)}],
    },
  });
  page.setDefaultTimeout(PATIENCE_MS);
  const errors = collectErrors(page);
  const actions = actionsOn(page);

  /** Starts the app anew, with what it has stored. */
  const restart = async () => {
    const flags = [!devBar && 'bare', production && 'production'];
    await page.goto(`${origin}/?${flags.filter(Boolean).join('&')}`);
    await actions.waitForScreen('Library');
  };

  /** `failure` is what went wrong before, which the page's errors may explain. */
  const close = async (failure?: Error) => {
    const logged = errors.join('\n\n');
    await browser.close();
    if (logged) {
      const before = failure ? `${failure.stack}\n\n` : '';
      throw new Error(`${before}The page logged errors:\n\n${logged}`);
    }
    if (failure) {
      throw failure;
    }
  };

  await restart().catch(close);
  return {...actions, page, restart, close};
};

export type App = Awaited<ReturnType<typeof openApp>>;

/** Opens the app for `work`, and closes it whatever happens. */
export const withApp = async (
  options: AppOptions,
  work: (app: App) => Promise<unknown>,
) => {
  const app = await openApp(options);
  await work(app).then(() => app.close(), app.close);
};
