import {
  appendFileSync,
  copyFileSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {faultyMaster, hourOfSound, thirtyFpsClip} from '../fixtures/measuring';
import {scratchFolder} from '../support/fixture';
import {withApp, type App} from './support/app';

const type = (app: App, name: string, text: string) =>
  app.screen.getByRole('textbox', {name, exact: true}).fill(text);
const seeVerdict = (app: App, hasText: RegExp) =>
  app.screen.getByRole('status').filter({hasText}).waitFor();
const lineOf = (app: App, hasText: string) =>
  app.screen.getByRole('listitem').filter({hasText}).innerText();

const exported = (app: App) =>
  app.takeDownload(() => app.button('Share').click());

test('acceptance 5: a 30 fps file fails a spec that requires 25', () =>
  withApp({pro: true}, async app => {
    await app.importFile(thirtyFpsClip());
    await app.button('Check Spec').click();
    await app.button('New Spec').click();
    await type(app, 'Name', 'PAL');
    await type(app, 'Frame rate: Value', '25');
    await type(app, 'Codec (video): Values', 'avc');
    await app.checkAccessibility();
    await app.button('Save').click();
    await app.button(/^PAL/).click();

    await seeVerdict(app, /Fail1 failed, 1 passed/);
    expect(await lineOf(app, 'Frame rate')).toMatch(
      /Fail\s+Wanted\s+25.000 fps\s+Actual\s+30.000/,
    );
    await app.checkAccessibility();
    await app.button('Export').click();
    const [result] = JSON.parse(readFileSync(await exported(app), 'utf8'));
    expect(result.verdict).toBe('fail');
    expect(result.lines[1]).toMatchObject({status: 'fail', actual: '30.000'});
  }));

test('Check Spec leads a free user to Upgrade', () =>
  withApp({}, async app => {
    const itemId = await app.importFile(thirtyFpsClip());
    await app.button(/^Check Spec/).click();
    await app.waitForScreen('Upgrade');
    await app.show('SpecCheck', {itemId, specId: 'tiktok'});
    await app.see('Will this file be accepted?');
  }));

test('a result is kept, and goes out of date with its spec or its file', () =>
  withApp({pro: true, shade: 'dark'}, async app => {
    const path = join(scratchFolder(), 'cut.mp4');
    copyFileSync(thirtyFpsClip(), path);
    await app.openInPlace(path);
    await app.button('Check Spec').click();
    await app.button('New Spec from This File').click();
    await app.button('Save').click();
    await app.button(/^cut \d+ rules/).click();
    await seeVerdict(app, /Pass13 passed/);

    await app.button('Edit Spec').click();
    await type(app, 'Width: Value', '1920');
    await app.button('Save').click();
    await app.see('the spec has changed');
    await app.button('Check Again').click();
    await seeVerdict(app, /Fail1 failed/);

    const [{id: itemId}] = await app.recents();
    appendFileSync(path, Buffer.from('\0\0\0\bfree'));
    await app.restart();
    await app.show('SpecCheck', {itemId});
    await app.see('Earlier results');
    await app.checkAccessibility();
    await app.button(/Out of date/).click();
    await app.see('the file has changed');
    await seeVerdict(app, /Fail1 failed/);
  }));

test('measured rules take the chosen tracks, and open the player at a fault', () =>
  withApp({pro: true, size: 'tablet'}, async app => {
    const itemId = await app.importFile(faultyMaster());
    await app.show('SpecCheck', {itemId, specId: 'ebu-r128'});
    expect(await lineOf(app, 'Integrated')).toMatch(/-26.0 LUFS[^]*Fail/);
    await app.button(/^Programme audio/).click();
    await app.page.getByRole('checkbox', {name: 'Track 2'}).press('Enter');
    await app.checkAccessibility();
    await app.button('Check with These Tracks').click();
    await seeVerdict(app, /Pass/);
    expect(await lineOf(app, 'Integrated')).toMatch('Audio tracks 1 + 2 of 2');

    await app.button('View Spec').click();
    await app.see('This is a preset');
    await app.checkAccessibility();
    await app.button('Duplicate').click();
    await app.button('Add Measured Rule').click();
    await app.button('Longest black').click();
    await app.button('Longest black: At most').press('Enter');
    await app.page.getByRole('radio', {name: 'Between'}).press('Enter');
    await type(app, 'Longest black: Maximum', '1 s');
    await app.button('Save').click();
    await app.see('This is a preset');
    await app.show('SpecCheck', {itemId});
    await app.button(/^EBU R 128 copy/).click();
    await app.button('Show at 00:00:01.000').click();
    await app.waitForScreen('Player');
    await app.see('00:00:01:00');
  }));

test('a long measurement shows progress, and is cancelled from the keyboard', () =>
  withApp({pro: true}, async app => {
    await app.openInPlace(hourOfSound());
    await app.button('Check Spec').press('Enter');
    await app.button(/^EBU R 128/).press('Enter');
    await app.screen.getByRole('progressbar', {name: 'Measuring'}).waitFor();
    await app.button('Cancel').press('Enter');
    await app.see('Not checked yet');
    await app.checkAccessibility();
  }));

test('specs are imported, refused when wrong, shared and deleted', () =>
  withApp({pro: true}, async app => {
    const importSpec = (value: unknown) => {
      const path = join(scratchFolder(), 'house.json');
      const rules = [{field: 'bitrate', op: 'range', value}];
      writeFileSync(path, JSON.stringify({name: 'House', rules}));
      return app.pick(app.button('Import Spec'), path);
    };
    await app.button('Menu').click();
    await app.button('Delivery Specs').click();
    await importSpec([9e6, 8e6]);
    await app.see('Rule 1 (bitrate): The minimum is above the maximum');
    await app.checkAccessibility();
    await importSpec(['8 Mb/s', '9 Mb/s']);

    await app.button(/^House/).click();
    await type(app, 'Bitrate (video): Minimum', '12 Mb/s');
    await app.button('Save').click();
    await app.see('Not saved. Bitrate (video): The minimum is above');
    await app.checkAccessibility();
    await type(app, 'Bitrate (video): Maximum', '12,5 Mb/s');
    await app.button('Save').click();

    await app.button('More for House').click();
    await app.button('Share Spec').click();
    expect(JSON.parse(readFileSync(await exported(app), 'utf8'))).toEqual({
      name: 'House',
      rules: [{field: 'bitrate', op: 'range', value: [12e6, 12.5e6]}],
    });

    await app.button('More for House').click();
    await app.button('Delete').click();
    await app.page
      .getByRole('dialog', {name: 'Delete this spec?'})
      .getByRole('button', {name: 'Delete'})
      .click();
    await app.see('None yet');
  }));
