import {existsSync, readdirSync, writeFileSync} from 'node:fs';
import {PermissionsAndroid, Platform} from 'react-native';
import {Cancelled} from '../../media/failure';
import {pathOfUri, uriOfPath} from '../../media/fileUri';
import type {IncomingFile} from '../../services/Files';
import {bookmarked, createPhone, nativeError} from '../../test/phone/natives';
import {fixture} from '../../test/support/fixture';

type Phone = ReturnType<typeof createPhone>;

const notes = fixture('notes #1.txt', path => writeFileSync(path, 'notes'));
const SEVERAL = {several: true};

const nextFiles = ({inbox}: Phone) =>
  new Promise<IncomingFile[]>(resolve => inbox.onFiles(resolve));

const cacheEntries = ({fs}: Phone) =>
  readdirSync(`${fs.CachesDirectoryPath}/nitpick`);

afterEach(() => jest.restoreAllMocks());

describe('the inbox', () => {
  test('keeps what was shared before the first screen', async () => {
    const phone = createPhone();
    phone.system.deliver(notes());
    phone.system.deliver(notes(), {sourceKind: 'drop'});
    expect(await nextFiles(phone)).toMatchObject([
      {displayName: 'notes #1.txt', sourceKind: 'share'},
      {displayName: 'notes #1.txt', sourceKind: 'drop'},
    ]);
  });

  test('copies a lent file once, and forgets only the copy', async () => {
    const phone = createPhone();
    const arriving = nextFiles(phone);
    phone.system.deliver(notes());
    const [file] = await arriving;
    const location = await file.obtain();
    expect(await file.obtain()).toEqual(location);
    expect(cacheEntries(phone)).toHaveLength(1);
    await phone.files.forget(location);
    expect(cacheEntries(phone)).toHaveLength(0);
    expect(existsSync(notes())).toBe(true);
  });

  test.each([
    ['notAFile', 'This item is not a file.'],
    ['notDownloaded', 'still in the cloud'],
    ['denied', 'no permission'],
    [null, 'The storage reported an error: It failed.'],
  ])('names the cause %s, and leaves nothing', async (code, words) => {
    const phone = createPhone();
    phone.system.obtain.mockRejectedValue(nativeError(code));
    phone.system.deliver('');
    const [file] = await nextFiles(phone);
    expect(file.displayName).toBe('Unnamed item');
    await expect(file.obtain()).rejects.toThrow(words);
    expect(cacheEntries(phone)).toHaveLength(0);
  });

  test('reports the progress of a copy, and cancels it midway', async () => {
    const phone = createPhone();
    const {system} = phone;
    system.obtain.mockImplementation(
      (_, copyUri) =>
        new Promise((__, reject) => {
          system.stopCopy.mockImplementation(() => reject(nativeError('io')));
          writeFileSync(pathOfUri(copyUri), 'no');
          system.onCopyProgress.emit({copyUri: 'another', fraction: 0.9});
          system.onCopyProgress.emit({copyUri, fraction: 0.4});
        }),
    );
    system.deliver(notes());
    const [file] = await nextFiles(phone);
    const job = new AbortController();
    const onProgress = jest.fn(() => job.abort());
    await expect(
      file.obtain({signal: job.signal, onProgress}),
    ).rejects.toBeInstanceOf(Cancelled);
    expect(onProgress.mock.calls).toEqual([[0.4]]);
    expect(cacheEntries(phone)).toHaveLength(0);
  });
});

describe('picking on iOS', () => {
  test('keeps a bookmark, and follows it when the file moves', async () => {
    const {picker, files, system} = createPhone();
    const unmarked = {uri: 'file:///share/a%20b.mov', name: null};
    picker.pick.mockResolvedValue([bookmarked(notes()), unmarked]);
    const [first, second] = await files.pick('files', SEVERAL);
    expect(second.displayName).toBe('a b.mov');
    expect(picker.releaseSecureAccess).toHaveBeenCalledWith([
      uriOfPath(notes()),
    ]);

    const location = await first.obtain();
    system.resolveBookmark.mockResolvedValue('file:///moved.txt');
    expect(await files.reach(location)).toBe('file:///moved.txt');
    await files.forget(location);
    expect(system.releaseBookmark).toHaveBeenCalledWith(location.bookmark);
    expect(existsSync(notes())).toBe(true);
  });

  test('a revoked permission and a cloud file are named', async () => {
    const {files, core, system} = createPhone();
    system.resolveBookmark.mockRejectedValue(nativeError('denied'));
    system.openDescriptor.mockRejectedValue(nativeError('notDownloaded'));
    const location = {localUri: 'file:///a', bookmark: 'b'};
    await expect(files.reach(location)).rejects.toThrow('no permission');
    await expect(core.open('file:///a')).rejects.toThrow('in the cloud');
  });

  test('backing out gives no files', async () => {
    const {picker, files} = createPhone();
    picker.pick.mockRejectedValue(nativeError('OPERATION_CANCELED'));
    expect(await files.pick('files', SEVERAL)).toEqual([]);
  });
});

describe('picking on Android', () => {
  const obtainPicked = async (types: string[], isAllowed: boolean) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isAllowed);
    const phone = createPhone();
    phone.system.obtain.mockImplementation(async uri => ({uri, bookmark: uri}));
    phone.picker.pick.mockResolvedValue(
      types.map((type, i) => ({uri: `content://docs/${i}`, name: 'a', type})),
    );
    const picked = await phone.files.pick('files', SEVERAL);
    const locations = await Promise.all(picked.map(file => file.obtain()));
    expect(cacheEntries(phone)).toHaveLength(0);
    return locations;
  };

  test('asks once for locations, and marks files if refused', async () => {
    expect(await obtainPicked(['image/jpeg', 'video/mp4'], false)).toEqual(
      ['content://docs/0', 'content://docs/1'].map(uri => ({
        localUri: uri,
        bookmark: uri,
        mayHideLocation: true,
      })),
    );
    expect(PermissionsAndroid.request).toHaveBeenCalledTimes(1);
  });

  test('marks nothing once the permission is there', async () => {
    const [photo] = await obtainPicked(['image/heic'], true);
    expect(photo.mayHideLocation).toBe(false);
  });

  test('asks nothing for a document', async () => {
    const [document] = await obtainPicked(['application/pdf'], false);
    expect(document.mayHideLocation).toBe(false);
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });
});
