import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {oddRateClip} from '../fixtures/pro';
import {startFileServer, type FileServer} from '../support/fileServer';
import {scratchFolder} from '../support/fixture';
import {withApp} from './support/app';
import {serverAddress} from './support/server';

let web: FileServer;
beforeAll(async () => {
  const clip = readFileSync(oddRateClip());
  web = await startFileServer({
    '/clip.mp4': (_, response) => response.end(clip),
  });
});
afterAll(() => web.stop());

/** Files that ask whoever opens them to fetch something. */
const filesPointingAt = (url: string) =>
  Object.entries({
    'logo.svg': `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><style>@import url(${url}.css);</style><image width="9" height="9" href="${url}.png"/></svg>`,
    'page.html': `<html><img src="${url}.png"><script src="${url}.js"></script></html>`,
    'playlist.mp4': `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${url}.ts\n#EXT-X-ENDLIST\n`,
    'cues.srt': `1\n00:00:01,000 --> 00:00:02,000\n<img src="${url}.png">Hello\n`,
  }).map(([name, content]) => {
    const path = join(scratchFolder(), name);
    writeFileSync(path, content);
    return path;
  });

test("the app makes no request besides the person's download", () =>
  withApp({size: 'desktop'}, async app => {
    const asked: string[] = [];
    app.page.context().on('request', request => asked.push(request.url()));
    app.page.on('websocket', socket => asked.push(socket.url()));
    await app.restart();

    await app.show('Upgrade', {}, 'showSheet');
    await app.button(/^Buy/).click();
    await app.waitForScreen('Library');
    for (const path of filesPointingAt(`${web.origin}/beacon`)) {
      await app.importFile(path);
      await Promise.all(
        app.page.frames().map(frame => frame.waitForLoadState()),
      );
      await app.button('Back').click();
    }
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
