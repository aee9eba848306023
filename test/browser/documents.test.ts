import {createSinglebyteEncoder} from '@exodus/bytes/single-byte.js';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {PNG} from 'pngjs';
import {pdfOf, THREE_PAGES} from '../fixtures/pdfs';
import {CUES, SUBTITLE_FILES} from '../fixtures/subtitleFiles';
import {scratchFile} from '../fixtures/inspecting';
import {openApp, withApp, type App} from './support/app';
import {eventually} from './support/eventually';

describe('with Pro', () => {
  let app: App;
  let connections = 0;
  const server = createServer(socket => {
    connections++;
    socket.destroy();
  });
  const serverUrl = () =>
    `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;

  const open = async (name: string, content: string | Uint8Array) => {
    await app.openInPlace(scratchFile(name, content));
    await app.screen.getByRole('heading', {name}).waitFor();
  };
  const search = (query: string) =>
    app.screen.getByRole('searchbox').fill(query);
  const preview = () => app.screen.locator('iframe');

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    app = await openApp({pro: true});
  });
  afterAll(() => {
    server.close();
    return app.close();
  });

  test('subtitles are searched, flagged and exported', async () => {
    const flawed = `${SUBTITLE_FILES.SRT}
4
01:02:06,000 --> 01:02:06,100
In a hurry

5
01:02:0x,000 --> 01:02:09,000
Lost`;
    await open('film.srt', flawed);
    const rows = app.screen.getByTestId('row');
    await app.checkAccessibility();
    await search('crepes');
    await eventually(async () => (await rows.count()) === 1);
    expect(await rows.innerText()).toContain('01:02:03.040 – 01:02:07.000');

    await app.openTab('Problems');
    expect(await rows.allInnerTexts()).toEqual([
      expect.stringMatching(/Line 19\s+This timing can't be read/),
      expect.stringMatching(/Overlaps[^]*Too fast: 100 characters/),
    ]);
    await app.checkAccessibility();

    await app.button('Export').click();
    const path = await app.takeDownload(() => app.button('Share').click());
    const [{subtitle}] = [JSON.parse(readFileSync(path, 'utf8'))].flat();
    expect(subtitle.cues.slice(0, 3)).toMatchObject(CUES);
  });

  test('text can be read in another encoding', async () => {
    await open('short.txt', createSinglebyteEncoder('koi8-r')('да'));
    await app.openTab('Details');
    await app.screen.getByText('A guess from the content').waitFor();
    await app.checkAccessibility();
    await app.button('Read as: Automatic').click();
    await app.page.getByRole('radio', {name: 'KOI8-R'}).click();
    await app.screen.getByText('Your choice').waitFor();
    await app.openTab('Contents');
    expect(await preview().contentFrame().getByText('да').innerText()).toBe(
      'да\n',
    );
  });

  test('a long log is shown in parts, counted and searched', async () => {
    const lines = Array.from({length: 1e5}, (_, at) =>
      `event ${at + 1};`.padEnd(90, '.'),
    );
    await open('render.log', lines.join('\r\n'));
    const line = (number: number) =>
      preview().contentFrame().locator(`[data-number="${number}"]`);
    await app.screen.getByText('100,000 lines').waitFor();
    await app.checkAccessibility();
    await app.screen.getByRole('slider').focus();
    await app.page.keyboard.press('End');
    expect(await line(100000).innerText()).toContain('event 100000;');

    await search('54321;');
    await app.screen.getByText('1 matching line').waitFor();
    expect(await line(54321).innerText()).toContain('event 54321;');
  });

  test('text with markup shows as text', async () => {
    const markup = `</div><img src="${serverUrl()}"><script>document.body.remove()</script> &amp;`;
    await open('page.html', markup);
    expect(await preview().contentFrame().locator('div').innerText()).toBe(
      `${markup}\n`,
    );
    expect(connections).toBe(0);
  });

  test('an SVG is drawn, and runs and fetches nothing', async () => {
    const url = serverUrl();
    const script = `document.querySelector('rect').style.fill = 'red'; fetch('${url}')`;
    await open(
      'active.svg',
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 60" onload="${script}">
        <style>@import url(${url});</style>
        <image href="${url}" width="9" height="9"/>
        <foreignObject width="9" height="9">
          <iframe xmlns="http://www.w3.org/1999/xhtml" src="${url}"/>
        </foreignObject>
        <a href="${url}"><rect width="120" height="60" fill="teal"/></a>
        <script>${script}</script>
      </svg>`,
    );
    const middleColor = async () => {
      const {width, height, data} = PNG.sync.read(await preview().screenshot());
      return data.readUInt32BE(4 * ((height >> 1) * width + (width >> 1)));
    };
    const teal = 0x008080ff;
    await app.screen.getByText('0 0 120 60').waitFor();
    await eventually(async () => (await middleColor()) === teal);
    await preview().click();
    await app.checkAccessibility();
    expect(await middleColor()).toBe(teal);
    expect(connections).toBe(0);
  });

  test('a PDF shows its pages and its document info', async () => {
    await open('sheet.pdf', pdfOf(THREE_PAGES));
    await app.screen.getByText('Delivery sheet').waitFor();
    expect(await app.screen.innerText()).toMatch(
      /PDF 1.4\s+3 pages[^]*A4, 210 × 297 mm, on 2 of 3 pages/,
    );
    await app.checkAccessibility();
  });
});

test("a free user reads a document's details, and Export leads to Upgrade", () =>
  withApp({size: 'tablet'}, async app => {
    await app.importFile(scratchFile('film.vtt', SUBTITLE_FILES.WebVTT));
    await app.screen.getByText('Overlapping cues').waitFor();
    expect(await app.button(/locked$/).count()).toBe(1);
    await app.button('Export Pro, locked').click();
    await app.waitForScreen('Upgrade');
  }));
