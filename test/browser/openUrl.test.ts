import {readdirSync, readFileSync} from 'node:fs';
import {basename, dirname} from 'node:path';
import {pathOfUri} from '../../media/fileUri';
import {oddRateClip} from '../fixtures/pro';
import {FAULTS, startFileServer, type FileServer} from '../support/fileServer';
import {withApp, type App} from './support/app';
import {eventually} from './support/eventually';

let server: FileServer;
beforeEach(async () => {
  const clip = readFileSync(oddRateClip());
  server = await startFileServer({
    ...FAULTS,
    '/clip.mp4': (_, response) => response.end(clip),
    '/program.exe': (_, response) =>
      response.end(Buffer.alloc(4000, 'MZ\0\x01\x02\0\0')),
  });
});
afterEach(() => server.stop());

const submit = async (app: App, url: string) => {
  await app.screen.getByRole('textbox', {name: 'URL'}).fill(url);
  await app.button('Download').click();
};
const alerted = (app: App, hasText: string) =>
  app.screen.getByRole('alert').filter({hasText}).waitFor();

test('acceptance 9: offline, a URL gives "No connection" and adds nothing', () =>
  withApp({switches: {offline: true}}, async app => {
    await app.button('Open URL').click();
    await submit(app, `${server.origin}/clip.mp4`);
    await alerted(app, 'No connection');
    await app.checkAccessibility();
    await app.button('Close').click();
    await app.screen.getByText('Open a file to inspect it').waitFor();
    expect(server.requests).toHaveLength(0);

    await app.importFile(oddRateClip());
    await app.screen.getByText('H.264').first().waitFor();
  }));

test('failed and cancelled downloads leave nothing, and a good one opens', () =>
  withApp({shade: 'dark'}, async app => {
    await app.button('Open URL').click();
    for (const [url, message] of [
      ['clip.mp4', 'not a valid URL'],
      [server.origin.replace('http', 'ftp'), 'Only http and https'],
      [`${server.origin}/missing.mp4`, 'error 404'],
      [`${server.origin}/loop`, 'keeps redirecting'],
      [`${server.origin}/cut`, 'before the whole file'],
      [`${server.origin}/huge`, 'larger than 2 GB'],
      [`${server.origin}/page`, 'leads to a web page'],
      [`${server.origin}/program.exe`, "can't read this file"],
    ]) {
      await submit(app, url);
      await alerted(app, message);
    }

    await submit(app, `${server.origin}/stall`);
    await app.screen.getByText('1 MB of 4 MB').waitFor();
    const ring = app.screen.getByRole('progressbar');
    expect(await ring.getAttribute('aria-valuenow')).toBe('25');
    await app.checkAccessibility();
    await app.button('Cancel').click();
    await eventually(() => server.requests.at(-1)?.destroyed);

    await submit(
      app,
      `  ${server.origin.replace('//', '//me:hunter2@')}/clip.mp4 `,
    );
    await app.screen.getByText('H.264').first().waitFor();
    const recents = await app.recents();
    expect(recents).toMatchObject([
      {
        displayName: 'clip.mp4',
        sourceKind: 'url',
        sourceUrl: `${server.origin}/clip.mp4`,
      },
    ]);
    expect(
      await app.page.evaluate('JSON.stringify(localStorage)'),
    ).not.toContain('hunter2');
    const folder = dirname(pathOfUri(recents[0].localUri));
    expect(readdirSync(dirname(folder))).toEqual([basename(folder)]);
  }));

test('Clear Cache deletes downloads, and no file of the person', () =>
  withApp({}, async app => {
    const before = readFileSync(oddRateClip());
    await app.openInPlace(oddRateClip());
    await app.waitUntilRead();
    await app.button('Back').click();
    await app.button('Open URL').click();
    await submit(app, `${server.origin}/clip.mp4`);
    await app.waitUntilRead();
    await app.button('Back').click();

    await app.show('Settings', {});
    const kilobytes = Number((before.length / 1000).toPrecision(3));
    await app.screen.getByText(`Cache: ${kilobytes} kB`).waitFor();
    await app.button('Clear Cache').click();
    await app.checkAccessibility();
    await app.button('Clear').click();
    await app.screen.getByText('Cache: 0 B').waitFor();
    await eventually(async () => (await app.recents()).length === 1);
    expect(await app.recents()).toMatchObject([{displayName: 'odd rate.mp4'}]);
    expect(readFileSync(oddRateClip()).equals(before)).toBe(true);
  }));
