import {once} from 'node:events';
import {existsSync, readdirSync, symlinkSync} from 'node:fs';
import {get} from 'node:http';
import {join} from 'node:path';
import {WebSocket} from 'ws';
import {pathOfUri, uriOfPath} from '../../media/fileUri';
import {ROOT_FOLDER} from '../../scripts/folders';
import {scratchFolder} from '../support/fixture';
import {rawPageOf} from './support/rawPage';
import {serverAddress} from './support/server';

const NOT_HANDED = join(ROOT_FOLDER, 'package.json');
const DENIED = {error: {code: 'denied'}};

let page: Awaited<ReturnType<typeof rawPageOf>>;
let session: Awaited<ReturnType<typeof page.connect>>;
beforeEach(async () => {
  page = await rawPageOf(await serverAddress());
  session = await page.connect();
});
afterEach(() => session.socket.close());

const statusOf = async (url: string, headers = {}) => {
  const [response] = await once(get(url, {headers, agent: false}), 'response');
  return response.resume().statusCode;
};

test.each(['/', '/file', '/dev/index.bundle', '/assets/package.json'])(
  '%s is closed to other sites',
  async route => {
    const url = page.url(route, {uri: await page.upload('a.txt', 'text')});
    expect(await statusOf(url, {Host: 'elsewhere.test'})).toBe(403);
    expect(await statusOf(url, {Origin: 'http://elsewhere.test'})).toBe(403);
    expect(await statusOf(url, {'Sec-Fetch-Site': 'same-site'})).toBe(403);
  },
);

test.each(['/calls', '/hot'])(
  'the socket %s wants its own page and the token',
  async route => {
    const sockets = [
      new WebSocket(page.url(route), {origin: 'http://elsewhere.test'}),
      new WebSocket(page.url(route), {headers: {Host: 'elsewhere.test'}}),
      new WebSocket(page.url(route, {token: 'wrong'})),
    ];
    await Promise.all(
      sockets.map(socket =>
        expect(once(socket, 'open')).rejects.toThrow('403'),
      ),
    );
  },
);

test.each([
  ['GET', '/file'],
  ['GET', '/replies'],
  ['POST', '/upload'],
])('%s %s wants the token and a plain device name', async (method, route) => {
  const uri = await page.upload('a.txt', 'text');
  for (const wrong of [{token: ''}, {device: '../up'}]) {
    const response = await fetch(page.url(route, {uri, ...wrong}), {method});
    expect(await response.json()).toMatchObject(DENIED);
  }
});

test('a handed file is served in ranges', async () => {
  const uri = await page.upload('50% #1?.txt', '0123456789');
  const response = await fetch(page.url('/file', {uri}), {
    headers: {Range: 'bytes=3-5'},
  });
  expect(response.status).toBe(206);
  expect(await response.text()).toBe('345');
});

test('only handed files can be read', async () => {
  const link = join(scratchFolder(), 'link.json');
  symlinkSync(NOT_HANDED, link);
  const otherDevice = await rawPageOf(await serverAddress());
  for (const uri of [
    uriOfPath(NOT_HANDED),
    uriOfPath(link),
    uriOfPath(`${scratchFolder()}/../../../package.json`),
    await otherDevice.upload('theirs.txt', 'text'),
  ]) {
    expect(await statusOf(page.url('/file', {uri}))).toBe(403);
    expect(await session.call('openDescriptor', uri)).toMatchObject(DENIED);
  }
});

test('a descriptor works once, and only for the page that was given it', async () => {
  const uri = await page.upload('a.txt', 'text');
  const {result: descriptor} = await session.call('openDescriptor', uri);
  const other = await page.connect();
  expect(await other.run('open', {descriptor})).toMatchObject(DENIED);
  other.socket.close();
  const opened = await session.run('open', {descriptor});
  expect(JSON.parse(opened.result.json).result.sizeBytes).toBe(4);
  expect(await session.run('open', {descriptor})).toMatchObject(DENIED);
});

test("files are written and deleted only in the app's own folders", async () => {
  const reserved = pathOfUri(
    (await session.call('reserve', 'cache', '../a.txt')).result,
  );
  const offered = scratchFolder();
  for (const path of [`${offered}/a.txt`, `${reserved}/../../../a.txt`]) {
    expect(await session.run('write', {path, parts: []})).toMatchObject(DENIED);
    expect(
      await session.call('transfer', 1, {toUri: uriOfPath(path)}),
    ).toMatchObject(DENIED);
    await session.call('discard', uriOfPath(path));
    await session.call('forget', uriOfPath(path));
  }
  expect(readdirSync(offered)).toEqual([]);
  await session.run('write', {path: reserved, parts: []});
  expect(existsSync(reserved)).toBe(true);
});

test('large and empty buffers arrive whole', async () => {
  const text = 'Nitpick '.repeat(100_000);
  const {result: descriptor} = await session.call(
    'openDescriptor',
    await page.upload('a.txt', text),
  );
  const {handle} = JSON.parse(
    (await session.run('open', {descriptor})).result.json,
  ).result;
  for (const offset of [0, text.length, 5]) {
    const {result} = await session.run('read', {handle, offset, length: 1e6});
    expect(Buffer.from(text.slice(offset)).equals(result.buffers[0])).toBe(
      true,
    );
  }
});

test('nonsense ends its own session and no other', async () => {
  const other = await page.connect();
  other.socket.send('nonsense');
  await once(other.socket, 'close');
  expect(await session.call('cacheSizeBytes')).toMatchObject({result: 0});
});
