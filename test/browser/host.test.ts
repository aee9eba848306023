import {copyFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {oddRateClip} from '../fixtures/pro';
import {scratchFolder} from '../support/fixture';
import {withApp} from './support/app';

test('a sheet hides what it covers, and Escape gives the focus back', () =>
  withApp({size: 'desktop', devBar: true}, async app => {
    await app.button('Switches').click();
    await app.checkAccessibility();
    await app.button('Open URL').press('Enter');
    const sheet = app.page.getByRole('dialog', {name: 'Open URL'});
    await sheet.locator('input:focus').waitFor();
    expect(await app.button('Open File').count()).toBe(0);
    const {x, y, width, height} = (await sheet.boundingBox())!;
    const bar = (await app.page.getByRole('complementary').boundingBox())!;
    expect(x + width / 2).toBe(720);
    expect(y + height).toBeLessThan(bar.y);

    await app.page.keyboard.press('Escape');
    await app.button('Open URL').and(app.page.locator(':focus')).waitFor();
  }));

test("the browser's Back closes a dialog first, and asks before edits are lost", () =>
  withApp({}, async app => {
    const question = app.page.getByRole('dialog', {name: /^Discard/});
    await app.show('Settings', {});
    await app.screen.getByRole('radio', {name: 'Dark'}).click();
    await app.page.goBack();
    await question.waitFor();
    await app.page.goBack();
    await question.waitFor({state: 'detached'});
    await app.page.keyboard.press('Escape', {delay: 200});
    await app.button('Discard').click();
    await app.waitForScreen('Library');

    await app.show('About', {});
    await app.page.goBack();
    await app.waitForScreen('Library');
  }));

test('a file picked again is the same item, and its namesake is another', () =>
  withApp({}, async app => {
    const [first, namesake] = [1, 2].map(() =>
      join(scratchFolder(), 'cut #1? 100%.mp4'),
    );
    copyFileSync(oddRateClip(), first);
    writeFileSync(namesake, 'Something else');
    const ids = [];
    for (const path of [first, namesake, first]) {
      ids.push(await app.importFile(path));
      await app.button('Back').click();
    }
    expect(ids[2]).toBe(ids[0]);
    expect(ids[1]).not.toBe(ids[0]);
  }));
