import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'];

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
  });
