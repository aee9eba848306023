import {copyFileSync, existsSync, renameSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {ffmpeg, fixture, scratchFolder} from '../support/fixture';
import {withApp, type App} from './support/app';
import {eventually} from './support/eventually';

const AWKWARD_NAME = 'take #2 100% ok? a%20b Привет 日本語.mp4';

const clip = fixture(
  AWKWARD_NAME,
  path => ffmpeg`-f lavfi -i testsrc2=s=320x180:r=25:d=2 -c:v libx264 ${path}`,
);
const tone = fixture('Tône.wav', path => ffmpeg`-f lavfi -i sine=d=3 ${path}`);

const row = (app: App, name: string) =>
  app.screen.getByText(name, {exact: true});
const waitForRecents = (app: App, names: string[]) =>
  eventually(
    async () =>
      `${(await app.recents()).map(item => item.displayName)}` === `${names}`,
    `the recents to be ${names}`,
  );

test('acceptance 1: a picked MP4 shows its facts and joins the recents', () =>
  withApp({}, async app => {
    await app.see('Open a file to inspect it');
    await app.checkAccessibility();

    await app.importFile(clip());
    await app.button(/^Container MP(EG-)?4/).waitFor();
    await app.button('Duration 00:00:02.000').waitFor();
    const badges = await app.screen.getByTestId('badges').innerText();
    expect(badges).toMatch(/H\.264/);
    expect(badges).toMatch(/320\s?×\s?180/);
    await app.checkAccessibility();

    await waitForRecents(app, [AWKWARD_NAME]);
    await app.restart();
    await row(app, AWKWARD_NAME).waitFor();
    await app.see(/^0:02 · /);
    await app.checkAccessibility();
    await app.button('Menu').click();
    await app.button('Settings').waitFor();
    await app.checkAccessibility();
  }));

test('acceptance 10: a slow scan never shows over the file opened after it', () =>
  withApp({switches: {probeDelayMs: 600_000}}, async app => {
    await app.page.clock.install();
    await app.importFile(clip());
    await app.see('Reading the file…');
    await app.setSwitches({probeDelayMs: 0});
    await app.drop(tone());
    await app.button('Duration 00:00:03.000').waitFor();

    await app.page.clock.fastForward(600_000);
    await eventually(async () =>
      (await app.recents()).every(item => item.kind),
    );
    const shown = await app.screen.innerText();
    expect(shown).toContain('00:00:03.000');
    expect(shown).not.toMatch(/00:00:02\.000|H\.264|take #2/);
  }));

test('recents can be searched, reopened and removed, by a swipe or a button', () =>
  withApp({}, async app => {
    await app.openInPlace(clip(), tone());
    await waitForRecents(app, ['Tône.wav', AWKWARD_NAME]);
    await row(app, AWKWARD_NAME).click();
    await app.button('Duration 00:00:02.000').click();
    expect(await app.clipboard()).toBe('00:00:02.000');
    await app.button('Back').click();
    await waitForRecents(app, [AWKWARD_NAME, 'Tône.wav']);

    await app.screen.getByRole('searchbox').fill('WAV tone');
    await row(app, AWKWARD_NAME).waitFor({state: 'detached'});
    expect(await app.button('Remove').count()).toBe(0);
    const {y} = (await row(app, 'Tône.wav').boundingBox())!;
    await app.page.mouse.move(260, y);
    await app.page.mouse.down();
    await app.page.mouse.move(60, y, {steps: 10});
    await app.page.mouse.up();
    await app.screen.getByText('Remove', {exact: true}).click();
    await app.see('Nothing matches');

    await app.button('Clear search').click();
    await app.button(`Remove ${AWKWARD_NAME}`).click();
    await app.see('Open a file to inspect it');
    await waitForRecents(app, []);
    expect([clip(), tone()].every(existsSync)).toBe(true);
  }));

test('a file that is unreadable, changed or moved says so, and keeps its row', () =>
  withApp({shade: 'dark'}, async app => {
    const path = join(scratchFolder(), 'export.mp4');
    const reopen = async () => {
      await app.button('Back').click();
      await row(app, 'export.mp4').click();
    };
    writeFileSync(path, Buffer.alloc(2500));
    await app.openInPlace(path);
    await app.see("Can't read this file");
    await app.see('Size: 2.5 kB (2500 bytes)');
    await app.checkAccessibility();

    copyFileSync(tone(), path);
    await reopen();
    await app.button('Duration 00:00:03.000').waitFor();

    // The player may still be fetching the file, which a restart ends.
    await waitForRecents(app, ['export.mp4']);
    await app.restart();
    renameSync(path, `${path}.moved`);
    await row(app, 'export.mp4').click();
    await app.see('The file has been moved, renamed or deleted.');
    expect(await app.recents()).toHaveLength(1);
  }));
