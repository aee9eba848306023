import {readFileSync, writeFileSync} from 'node:fs';
import {Platform} from 'react-native';
import type {DownloadFileOptions} from 'react-native-fs';
import {messages} from '../helpers/download/messages';
import {Cancelled} from '../media/failure';
import {pathOfUri} from '../media/fileUri';
import {createPhone, nativeError} from '../test/phone/natives';

const jobId = 7;
const NEVER = new Promise(() => {});

/** Downloads through the real rules, with `script` as react-native-fs. */
const download = (
  script: (options: Required<DownloadFileOptions>) => Promise<unknown>,
  phone = createPhone(),
) => {
  phone.fs.downloadFile.mockImplementation(options => ({
    jobId,
    promise: Promise.resolve(options).then(script),
  }));
  const job = new AbortController();
  const onProgress = jest.fn();
  const done = phone.downloader.download('http://127.0.0.1/cut%20%231.mov', {
    signal: job.signal,
    onProgress,
  });
  return {...phone, done, job, onProgress};
};

const sendHalf = ({begin, progress}: Required<DownloadFileOptions>) => {
  const headers = {'Content-Length': '4'};
  begin({jobId, statusCode: 200, contentLength: 4, headers});
  progress({jobId, contentLength: 4, bytesWritten: 2});
};

afterEach(() => jest.restoreAllMocks());

test('a download reports progress and ends under its own name', async () => {
  const {done, onProgress} = download(async options => {
    sendHalf(options);
    writeFileSync(options.toFile, 'moov');
    return {statusCode: 200, bytesWritten: 4};
  });
  const path = pathOfUri((await done).localUri);
  expect(path).toMatch(/\/cut #1\.mov$/);
  expect(readFileSync(path, 'utf8')).toBe('moov');
  expect(onProgress).toHaveBeenLastCalledWith(2, 4);
});

test('a 404, which the library calls a success, fails', async () => {
  const {done} = download(async () => ({statusCode: 404}));
  await expect(done).rejects.toThrow(`${messages.notFound({status: 404})}`);
});

test('a success that left no file fails', async () => {
  const {done} = download(async () => ({statusCode: 200, bytesWritten: 0}));
  await expect(done).rejects.toThrow(`${messages.diskFull()}`);
});

test('a break that iOS could resume fails at once', async () => {
  const {done} = download(options => {
    sendHalf(options);
    options.resumable();
    return NEVER;
  });
  await expect(done).rejects.toThrow(`${messages.cutShort()}`);
});

test('cancelling stops the transfer and leaves no file', async () => {
  const {done, job, fs, appFiles} = download(({toFile}) => {
    writeFileSync(toFile, 'mo');
    job.abort();
    return NEVER;
  });
  await expect(done).rejects.toBeInstanceOf(Cancelled);
  expect(fs.stopDownload).toHaveBeenCalledWith(jobId);
  expect(await appFiles.cacheSizeBytes()).toBe(0);
});

test.each([
  ['ENSURLERRORDOMAIN-1009', 'offline'],
  ['ENSURLERRORDOMAIN-1003', 'unknownHost'],
  ['ENSURLERRORDOMAIN-1007', 'redirectLoop'],
  ['ENSURLERRORDOMAIN-1202', 'untrusted'],
  ['ENSPOSIXERRORDOMAIN28', 'diskFull'],
  ['ENSURLERRORDOMAIN-1004', 'network'],
] as const)('on iOS, %s means %s', async (code, problem) => {
  const {done} = download(() => Promise.reject(nativeError(code)));
  await expect(done).rejects.toThrow(`${messages[problem]()}`);
});

test.each([
  ['Unable to resolve host "a"', 'offline'],
  ['Unable to resolve host "a"', 'unknownHost'],
  ['Too many follow-up requests: 21', 'redirectLoop'],
  ['java.security.cert.CertPathValidatorException: Trust anchor', 'untrusted'],
  ['write failed: ENOSPC (No space left on device)', 'diskFull'],
  ['Failed to connect to certificates.example/127.0.0.1:80', 'network'],
] as const)('on Android, %s can mean %s', async (message, problem) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const phone = createPhone();
  phone.system.isOffline.mockResolvedValue(problem === 'offline');
  const fail = () => Promise.reject(nativeError(null, message));
  await expect(download(fail, phone).done).rejects.toThrow(
    `${messages[problem]()}`,
  );
});
