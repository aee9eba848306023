import {once} from 'node:events';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import type {RequestListener} from 'node:http';
import {dirname} from 'node:path';
import {gzipSync} from 'node:zlib';
import {httpTransport} from '../../desktop/httpTransport';
import {appFilesOf} from '../../dev/server/appFiles';
import {sandboxOf} from '../../dev/server/sandbox';
import {Cancelled} from '../../media/failure';
import {pathOfUri} from '../../media/fileUri';
import type {DownloadOptions} from '../../services/Downloader';
import {TransferError, type Transport} from '../../services/Transport';
import {
  FAULTS,
  startFileServer,
  type FileServer,
} from '../../test/support/fileServer';
import {scratchFolder} from '../../test/support/fixture';
import {createDownloader} from './createDownloader';
import {LIMITS} from './limits';

const BODY = Buffer.alloc(300_000, 'Nitpick');
const serve =
  (headers = {}, status = 200, body: Buffer = BODY): RequestListener =>
  (_, response) =>
    response
      .writeHead(status, {'Content-Length': body.length, ...headers})
      .end(body);

let server: FileServer;
let other: FileServer;
beforeAll(async () => {
  other = await startFileServer({'/blob': serve()});
  server = await startFileServer({
    ...FAULTS,
    '/clip.mp4': serve(),
    '/na%C3%AFve%20cut%20%231.mov': serve(),
    '/chunks': (_, response) => response.write(BODY, () => response.end()),
    '/zipped': serve({'Content-Encoding': 'gzip'}, 200, gzipSync('tiny')),
    '/moved.mp4': serve({Location: `${other.origin}/blob`}, 302),
    '/to-file': serve({Location: `file://${__filename}`}, 302),
    '/escape': serve({
      'Content-Disposition': 'attachment; filename="../../../out.mp4"',
    }),
    '/private': serve({}, 403),
    '/broken': serve({}, 503),
    '/part': serve({'Content-Range': 'bytes 0-299999/900000'}, 206),
  });
});
afterAll(() => Promise.all([server.stop(), other.stop()]));

const setUp = ({transport = httpTransport, limits = {}} = {}) => {
  const sandbox = sandboxOf(scratchFolder(), 'device', []);
  const downloader = createDownloader(transport, appFilesOf(sandbox), {
    ...LIMITS,
    ...limits,
  });
  const download = (url: string, options?: Partial<DownloadOptions>) =>
    downloader.download(url.replace(/^\//, `${server.origin}/`), {
      signal: new AbortController().signal,
      onProgress: () => {},
      ...options,
    });
  return {download, cache: sandbox.folders.cache};
};

const expectRefusal = async (
  url: string,
  message: string,
  options?: Parameters<typeof setUp>[0],
) => {
  const {download, cache} = setUp(options);
  await expect(download(url)).rejects.toThrow(message);
  expect(readdirSync(cache)).toEqual([]);
};

describe('a download', () => {
  test.each([
    ['/clip.mp4', 'clip.mp4', BODY.length],
    ['/naïve cut %231.mov', 'naïve cut #1.mov', BODY.length],
    ['/moved.mp4', 'moved.mp4', BODY.length],
    ['/escape', 'out.mp4', BODY.length],
    ['/chunks', 'chunks', undefined],
  ])('of %s lands in the cache as %s', async (path, name, total) => {
    const {download, cache} = setUp();
    const onProgress = jest.fn();
    const {localUri, displayName} = await download(path, {onProgress});
    const file = pathOfUri(localUri);
    expect(displayName).toBe(name);
    expect(dirname(dirname(file))).toBe(cache);
    expect(readdirSync(dirname(file))).toEqual([name]);
    expect(readFileSync(file).equals(BODY)).toBe(true);
    expect(onProgress).toHaveBeenLastCalledWith(BODY.length, total);
  });

  test('is not held to the length of its compressed body', async () => {
    const {localUri} = await setUp().download('/zipped');
    expect(readFileSync(pathOfUri(localUri), 'utf8')).toBe('tiny');
  });

  test('sends a password to its own server alone, and keeps no secret', async () => {
    const withPassword = server.origin.replace(
      '//',
      '//Aladdin:open%20sesame@',
    );
    const done = await setUp().download(
      ` ${withPassword}/moved.mp4?key=hush \n`,
    );
    // The example of RFC 7617.
    expect(server.requests.at(-1)).toMatchObject({
      url: '/moved.mp4?key=hush',
      headers: {authorization: 'Basic QWxhZGRpbjpvcGVuIHNlc2FtZQ=='},
    });
    expect(other.requests.at(-1)?.headers.authorization).toBeUndefined();
    expect(done.sourceUrl).toBe(`${server.origin}/moved.mp4`);
    expect(JSON.stringify(done)).not.toMatch(/Aladdin|sesame|hush/);
  });

  test('of exactly the limit is kept', async () => {
    const {download} = setUp({limits: {maxBytes: BODY.length}});
    expect((await download('/clip.mp4')).displayName).toBe('clip.mp4');
  });

  test('that is cancelled hangs up and leaves nothing', async () => {
    const {download, cache} = setUp();
    const controller = new AbortController();
    const onProgress = (bytes: number) => bytes > 0 && controller.abort();
    await expect(
      download('/stall', {signal: controller.signal, onProgress}),
    ).rejects.toThrow(Cancelled);
    const request = server.requests.at(-1)!;
    await (request.destroyed || once(request, 'error'));
    expect(readdirSync(cache)).toEqual([]);
  });
});

describe('a failed download says why and leaves no file:', () => {
  test.each([
    ['/missing.mp4', 'no file at this URL (error 404)'],
    ['/private', 'refuses access to this file (error 403)'],
    ['/broken', '(status 503)'],
    ['/part', '(status 206)'],
    ['/loop', 'keeps redirecting'],
    ['/to-file', "can't be reached"],
    ['/cut', 'before the whole file had arrived'],
    ['/cut-chunks', 'before the whole file had arrived'],
    ['/huge', 'larger than 2 GB'],
    ['/page', 'leads to a web page'],
  ])('%s', (path, message) => expectRefusal(path, message));

  test('past the limit with no length given', () =>
    expectRefusal('/endless', 'larger than 2 GB', {limits: {maxBytes: 5e6}}));

  test.each(['/silent', '/stall'])('%s', path =>
    expectRefusal(path, 'stalled', {limits: {stallMs: 200}}),
  );

  test('https to a server that speaks only http', () =>
    expectRefusal(
      `${server.origin.replace('http', 'https')}/clip.mp4`,
      'secure connection',
    ));

  (existsSync('/dev/full') ? test : test.skip)('a full disk', () => {
    const start: Transport['start'] = (request, listener) =>
      httpTransport.start({...request, toUri: 'file:///dev/full'}, listener);
    return expectRefusal('/clip.mp4', 'not enough free space', {
      transport: {...httpTransport, start},
    });
  });

  test('no network', () => {
    const start = () => ({
      finished: Promise.reject(new TransferError('offline')),
      stop: () => {},
    });
    return expectRefusal('/clip.mp4', 'No connection', {
      transport: {...httpTransport, start},
    });
  });
});
