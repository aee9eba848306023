import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'];

/** This list replaces Playwright's, so it repeats those that steering needs. */
const DISABLED_FEATURES = [
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  // The address bar's hidden pages cost as much to start as the app does.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
];
const LOOPBACK_ONLY = [
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

const findChromium = () => {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = [
    ...PROGRAMS.flatMap(name => folders.map(folder => join(folder, name))),
    ...MAC_APPS.map(app => `/Applications/${app}.app/Contents/MacOS/${app}`),
  ].find(path => existsSync(path));
  if (!found) {
    throw new Error('Install Chromium, or set CHROMIUM to its program.');
  }
  return found;
};

export const launchChromium = () =>
  chromium.launch({
    executablePath: process.env.CHROMIUM || findChromium(),
    args: [...LOOPBACK_ONLY, `--disable-features=${DISABLED_FEATURES}`],
  });
