import {cpSync, existsSync, mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {withOpenFile} from '../../media/core/Core';
import {pathOfUri, uriOfPath} from '../../media/fileUri';
import type {AppFolder} from '../../services/Files';
import {createPhone, nativeError, newContainer} from '../../test/phone/natives';

const make = async (
  {appFiles, core}: ReturnType<typeof createPhone>,
  folder: AppFolder,
  name: string,
) => {
  const uri = await appFiles.reserve(folder, name);
  await core.write(uri, [Buffer.from('12345')]);
  return uri;
};

test('a stored URI outlives the move of its container', async () => {
  const [before, after] = [newContainer(), newContainer()];
  const stored = await make(createPhone(before), 'stills', 'take #2 100%.png');
  cpSync(before, after, {recursive: true});
  rmSync(before, {recursive: true});

  const {core, files, appFiles} = createPhone(after);
  const size = withOpenFile(core.open(stored), async file => file.sizeBytes);
  expect(await size).toBe(5);
  const path = pathOfUri(stored).replace(before, after);
  expect(await files.reach({localUri: stored})).toBe(uriOfPath(path));
  expect(files.playbackUri(stored)).toBe(uriOfPath(path));
  await appFiles.discard(stored);
  expect(existsSync(dirname(path))).toBe(false);
});

test("a name can't leave its folder", async () => {
  const phone = createPhone();
  const path = pathOfUri(await make(phone, 'cache', '../../x/y.txt'));
  expect(basename(path)).toBe('_.._x_y.txt');
  expect(join(path, '../../..')).toBe(phone.fs.CachesDirectoryPath);
});

test('discarding touches nothing that was not reserved', async () => {
  const container = newContainer();
  const phone = createPhone(container);
  const still = await make(phone, 'stills', 'a.png');
  const lookalike = join(newContainer(), 'Documents/nitpick/abc/master.mov');
  mkdirSync(dirname(lookalike), {recursive: true});
  writeFileSync(lookalike, '');
  const cache = uriOfPath(`${container}/Library/Caches/nitpick`);
  await make(phone, 'cache', 'b');

  for (const uri of [uriOfPath(lookalike), `${cache}/../../x`, `${cache}/x`]) {
    await phone.appFiles.discard(uri);
  }
  expect([lookalike, pathOfUri(still)].map(existsSync)).toEqual([true, true]);
  expect(await phone.appFiles.cacheSizeBytes()).toBe(5);
});

test('clearing the cache keeps the stills', async () => {
  const phone = createPhone();
  await phone.appFiles.clearCache();
  const still = await make(phone, 'stills', 'a.png');
  await make(phone, 'cache', 'b');
  await make(phone, 'cache', 'b');
  expect(await phone.appFiles.cacheSizeBytes()).toBe(10);
  await phone.appFiles.clearCache();
  expect(await phone.appFiles.cacheSizeBytes()).toBe(0);
  expect(existsSync(pathOfUri(still))).toBe(true);
});

test('a full disk is named', async () => {
  const {fs, appFiles} = createPhone();
  fs.mkdir.mockRejectedValue(nativeError('ENSCOCOAERRORDOMAIN640'));
  await expect(appFiles.reserve('cache', 'a')).rejects.toThrow('free space');
});
