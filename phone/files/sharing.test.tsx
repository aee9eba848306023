import {Platform} from 'react-native';
import {createPhone, nativeError} from '../../test/phone/natives';

const first = {uri: 'file:///cache/take%20%231.png', mimeType: 'image/png'};
const second = {uri: 'file:///cache/b.jpg', mimeType: 'image/jpeg'};

afterEach(() => jest.restoreAllMocks());

test('a dismissed share sheet is no failure', async () => {
  const {shareSheet, sharing} = createPhone();
  shareSheet.open.mockResolvedValueOnce({success: true});
  shareSheet.open.mockResolvedValueOnce({success: false});
  expect(await sharing.share([first])).toBe('done');
  expect(await sharing.share([first, second])).toBe('cancelled');
  expect(shareSheet.open.mock.calls).toMatchObject([
    [{url: first.uri, failOnCancel: false}],
    [{urls: [first.uri, second.uri]}],
  ]);
});

test('saving to Files copies, and tells cancelling from failing', async () => {
  const {picker, sharing} = createPhone();
  picker.saveDocuments
    .mockResolvedValueOnce([{error: null}])
    .mockRejectedValueOnce(nativeError('OPERATION_CANCELED'))
    .mockResolvedValueOnce([{error: 'write failed: ENOSPC (No space left)'}]);
  expect(await sharing.saveToFiles([first])).toBe('done');
  expect(picker.saveDocuments).toHaveBeenCalledWith(
    expect.objectContaining({copy: true, fileName: 'take #1.png'}),
  );
  expect(await sharing.saveToFiles([first])).toBe('cancelled');
  await expect(sharing.saveToFiles([first])).rejects.toThrow('free space');
});

test('on Android, several files go into one chosen folder', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const {picker, system, sharing} = createPhone();
  picker.pickDirectory.mockResolvedValue({uri: 'content://tree'});
  expect(await sharing.saveToFiles([first, second])).toBe('done');
  expect(system.saveInFolder.mock.calls).toEqual([
    [first.uri, 'image/png', 'content://tree'],
    [second.uri, 'image/jpeg', 'content://tree'],
  ]);
});

test('saving to Photos stops at a refusal', async () => {
  const {system, sharing} = createPhone();
  expect(await sharing.saveToPhotos([first, second])).toBe('done');
  system.saveToPhotos.mockResolvedValue(false);
  expect(await sharing.saveToPhotos([first, second])).toBe('denied');
  expect(system.saveToPhotos).toHaveBeenCalledTimes(3);
});
