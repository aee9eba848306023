import {join} from 'node:path';
import type {SampleName} from '../../dev/samples/catalog';
import {ROOT_FOLDER} from '../../scripts/folders';
import {withApp, type App} from './support/app';

const DEVICES = {
  phone: {size: {width: 440, height: 956}, pixelRatio: 3, shade: 'light'},
  tablet: {size: {width: 1376, height: 1032}, pixelRatio: 2, shade: 'dark'},
} as const;

const DRAWING_MS = 3000;

const tour = async (app: App, device: string) => {
  const take = async (name: string) => {
    await app.page.waitForTimeout(DRAWING_MS);
    await app.page.screenshot({
      path: join(ROOT_FOLDER, 'assets/store', device, `${name}.png`),
    });
  };
  const open = async (name: SampleName) => {
    await app.openSample(name);
    await app.screen.getByRole('heading', {name}).waitFor();
    await app.waitUntilRead();
  };

  await open('Still Water HDR10.mp4');
  await app.screen.getByRole('tab', {name: 'HDR'}).click();
  await take('1-detail');
  await app.button('Scopes').click();
  await app.screen.getByRole('radio', {name: 'RGB Parade'}).click();
  await take('2-scopes');

  await open('Morning Sail v2.mp4');
  await app.button('Check Spec').click();
  await app.button(/^EBU R 128/).click();
  await take('3-check');

  await open('Morning Sail v1.mov');
  await app.button('Compare with…').click();
  await app.button(/^Choose B/).click();
  await app.page.getByRole('dialog').getByText('Morning Sail v2.mp4').click();
  await app.screen.getByRole('tab', {name: 'Metadata'}).click();
  await take('4-compare');

  await open('Lake at dawn.jpg');
  await app.button('Strip Metadata').click();
  await take('5-strip');
};

const main = async () => {
  for (const [device, options] of Object.entries(DEVICES)) {
    await withApp({...options, pro: true}, app => tour(app, device));
  }
};

main();
