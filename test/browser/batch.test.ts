import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {
  failingClip,
  PAL_SPEC,
  passingClip,
  STORED_PAL_SPEC,
  unreadableClip,
} from '../fixtures/batch';
import {withApp} from './support/app';

test('a batch lists failures first, exports once and fills no recents', () =>
  withApp({pro: true, storage: STORED_PAL_SPEC}, async app => {
    const rows = app.screen.getByTestId('batch-row');
    await app.button('Menu').click();
    await app.button('Batch').click();
    await app.waitForScreen('Batch');
    await app.checkAccessibility();

    await app.pick(app.button('Add Files'), [passingClip(), unreadableClip()]);
    await app.drop(failingClip());
    await app.screen.getByText('3 files').waitFor();
    expect(await rows.allInnerTexts()).toEqual([
      expect.stringMatching(/pal.mp4[^]*25.000/),
      expect.stringContaining('zeros.mp4'),
      expect.stringMatching(/Café[^]*30.000/),
    ]);

    await app.button('Delivery spec: None').click();
    await app.page.getByRole('radio', {name: PAL_SPEC.name}).click();
    await app.screen.getByText('1 failed · 1 unreadable · 1 passed').waitFor();
    expect(await rows.allInnerTexts()).toEqual([
      expect.stringMatching(/Café[^]*Fail[^]*Frame rate: 30.000/),
      expect.stringContaining('zeros.mp4'),
      expect.stringMatching(/pal.mp4[^]*Pass/),
    ]);
    await app.checkAccessibility();

    await app.button('Export').click();
    await app.page.getByRole('radio', {name: 'CSV'}).click();
    const csv = await app.takeDownload(() => app.button('Share').click());
    const {data} = Papa.parse<{file: string}>(readFileSync(csv, 'utf8'), {
      header: true,
      skipEmptyLines: true,
    });
    expect(data.map(row => row.file)).toEqual([
      `'=web, "Café".mp4`,
      'zeros.mp4',
      'pal.mp4',
    ]);
    expect(await app.recents()).toEqual([]);

    await rows.first().click();
    await app.waitForScreen('SpecCheck');
    await app.screen.getByText('30.000').waitFor();
  }));

test('a batch can be cancelled and continued', () =>
  withApp({pro: true, size: 'desktop'}, async app => {
    await app.show('Batch', {});
    await app.pick(app.button('Add Files'), passingClip());
    await app.screen.getByText('1 file').waitFor();

    // An upload that never ends keeps the batch running.
    await app.page.route('**/upload**', () => {}, {times: 1});
    await app.pick(app.button('Add Files'), failingClip());
    await app.screen.getByText('Reading 2 of 2').waitFor();
    await app.checkAccessibility();
    await app.button('Cancel').click();
    await app.screen.getByText('Stopped after 1 of 2 files.').waitFor();

    await app.button('Continue').click();
    await app.screen.getByRole('heading', {name: '2 files'}).waitFor();
  }));

test('a free user finds Batch locked', () =>
  withApp({}, async app => {
    await app.show('Batch', {});
    await app.waitForScreen('Batch');
    await app.checkAccessibility();
    await app.button('Unlock with Pro').click();
    await app.waitForScreen('Upgrade');
  }));
