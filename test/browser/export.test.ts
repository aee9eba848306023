import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {
  bitmapSubtitled,
  FONT_BYTES,
  fullMatroska,
  reportOf,
  SRT_TRACK,
} from '../fixtures/inspecting';
import {withApp} from './support/app';

test('the Export sheet gives the report, chapters, subtitles and attachments', () =>
  withApp({pro: true}, async app => {
    await app.importFile(fullMatroska());
    await app.button('Export').click();
    await app.waitForScreen('Export');
    await app.checkAccessibility();

    const json = await app.takeDownload(() => app.button('Share').click());
    expect(basename(json)).toBe('Feature #1.report.json');
    expect(JSON.parse(readFileSync(json, 'utf8'))).toMatchObject({
      item: {displayName: 'Feature #1.mkv', kind: 'video'},
      info: {container: 'matroska'},
    });

    await app.screen.getByRole('radio', {name: 'CSV'}).click();
    const csv = await app.takeDownload(() =>
      app.button('Save to Files').click(),
    );
    expect(readFileSync(csv, 'utf8')).toMatch(/^\ufeffsection,field/);

    const dialog = app.page.getByRole('dialog').last();
    const exportPart = async (name: RegExp) => {
      await app.screen.getByRole('button', {name}).click();
      await app.checkAccessibility();
      const path = await app.takeDownload(() =>
        dialog.getByRole('button', {name: 'Share'}).click(),
      );
      return readFileSync(path);
    };
    expect(String(await exportPart(/^3 chapters/))).toContain(
      '00:00:00.000 Opening\n',
    );
    expect(String(await exportPart(/^Track 1 · ger/))).toBe(`${SRT_TRACK}\n`);
    expect((await exportPart(/^Sans\.ttf/)).equals(FONT_BYTES)).toBe(true);
  }));

test('a bitmap track says why it has no text, and a free user is led to Upgrade', () =>
  withApp({}, async app => {
    const itemId = await app.importFile(bitmapSubtitled());
    const report = await reportOf(bitmapSubtitled());
    await app.show('Export', {itemId, report}, 'showSheet');
    await app.screen.getByText('PGS subtitles are pictures').waitFor();
    await app.screen.getByRole('button', {name: /^Share/}).click();
    await app.waitForScreen('Upgrade');
  }));
