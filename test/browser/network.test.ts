import {readFileSync} from 'node:fs';
import type {Locator} from 'playwright-core';
import {scratchFile} from '../fixtures/inspecting';
import {oddRateClip} from '../fixtures/pro';
import {startFileServer, type FileServer} from '../support/fileServer';
import {withApp, type App} from './support/app';
import {eventually} from './support/eventually';
import {serverAddress} from './support/server';

let web: FileServer;
beforeAll(async () => {
  const clip = readFileSync(oddRateClip());
  web = await startFileServer({
    '/clip.mp4': (_, response) => response.end(clip),
  });
});
afterAll(() => web.stop());

/** Opens files that ask for a fetch, each until it is shown in full. */
const openFilesPointingAt = async (app: App, url: string) => {
  const open = async (name: string, content: string, shown: Locator) => {
    await app.importFile(scratchFile(name, content));
    // A preview is replaced when its page changes, so it is found anew each time.
    await eventually(() =>
      shown
        .evaluate(element => element.ownerDocument.readyState === 'complete')
        .catch(() => false),
    );
    await app.button('Back').click();
  };
  const preview = app.screen.frameLocator('iframe');
  await open(
    'logo.svg',
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><style>@import url(${url}.css);</style><image width="9" height="9" href="${url}.png"/></svg>`,
    preview.getByRole('img'),
  );
  await open(
    'page.html',
    `<html><img src="${url}.png"><script src="${url}.js"></script></html>`,
    preview.getByText(url),
  );
  await open(
    'playlist.mp4',
    `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${url}.ts\n#EXT-X-ENDLIST\n`,
    preview.getByText(url),
  );
  await open(
    'cues.srt',
    `1\n00:00:01,000 --> 00:00:02,000\n<img src="${url}.png">Hello\n`,
    app.screen.getByText('Hello'),
  );
};

test("the app makes no request besides the person's download", () =>
  withApp({size: 'desktop'}, async app => {
    const asked: string[] = [];
    app.page.context().on('request', request => asked.push(request.url()));
    app.page.on('websocket', socket => asked.push(socket.url()));
    await app.restart();

    await app.show('Upgrade', {}, 'showSheet');
    await app.button(/^Buy/).click();
    await app.waitForScreen('Library');
    await openFilesPointingAt(app, `${web.origin}/beacon`);
    const itemId = await app.importFile(oddRateClip());
    for (const name of [
      'Player',
      'SpecCheck',
      'Compare',
      'Batch',
      'Specs',
      'Settings',
      'About',
      'OpenUrl',
    ] as const) {
      await app.show(name, {itemId});
      await app.waitForScreen(name);
    }
    await app.screen.getByRole('textbox').fill(`${web.origin}/clip.mp4`);
    await app.button('Download').click();
    await app.waitForScreen('Detail');

    // The dev server plays the device here: its files, its core and the bundle.
    const hosts = asked
      .filter(url => /^(http|ws)/.test(url))
      .map(url => new URL(url).host);
    expect([...new Set(hosts)]).toEqual([new URL(await serverAddress()).host]);
    expect(web.requests.map(({url}) => url)).toEqual(['/clip.mp4']);
  }));
