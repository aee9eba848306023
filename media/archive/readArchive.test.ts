import {createMultibyteEncoder} from '@exodus/bytes/multi-byte.js';
import {createSinglebyteEncoder} from '@exodus/bytes/single-byte.js';
import fc from 'fast-check';
import {zipSync} from 'fflate';
import {
  COMIC_MEMBERS,
  COMIC_PAGES,
  packedContentOf,
  unicodePathExtra,
  zipOf,
} from '../../test/fixtures/archives';
import {FUZZ} from '../../test/support/damage';
import {bytesOf, checkDamagedCopies} from '../../test/support/documents';
import {sourceOfBytes} from '../bytes/ByteSource';
import type {ReadOptions} from '../documents/encoding';
import {Cancelled} from '../failure';
import {readArchive} from './readArchive';
import {unpackEntry} from './unpackEntry';

const list = (bytes: Uint8Array, options?: ReadOptions) =>
  readArchive(sourceOfBytes(bytes), options);

const listNames = (names: (string | Uint8Array)[], options?: ReadOptions) =>
  list(zipOf(names.map(name => ({name, method: 0}))), options);

describe.each([false, true])('a comic with ZIP64 records: %s', zip64 => {
  const bytes = zipOf(COMIC_MEMBERS, {zip64});

  it('lists its files with their sizes, and no folders', async () => {
    const files = COMIC_MEMBERS.filter(({content}) => content);
    const archive = await list(bytes);
    expect(archive.entries).toMatchObject(
      files.map(file => ({
        name: file.name,
        method: 'Deflate',
        sizeBytes: Buffer.byteLength(file.content!),
        compressedBytes: packedContentOf(file).length,
      })),
    );
    expect(archive.compressedBytes).toBe(
      Buffer.concat(files.map(packedContentOf)).length,
    );
    expect(archive.pages).toEqual(COMIC_PAGES.map(({name}) => name));
    expect(archive.comicInfo).toEqual({
      Series: 'Fish & Crêpes',
      AgeRating: 'Teen',
    });
  });

  it('is refused or stays within its bytes when damaged', () =>
    checkDamagedCopies(bytes, async ({archive}, damaged) => {
      for (const entry of archive?.entries ?? []) {
        expect(entry.offset + entry.compressedBytes).toBeLessThan(bytes.length);
        const content = await unpackEntry(sourceOfBytes(damaged), entry, 1e6);
        expect(content).toHaveLength(entry.sizeBytes);
      }
    }));
});

it('reads back what another library packed', () =>
  fc.assert(
    fc.asyncProperty(
      fc.dictionary(
        fc.string({unit: 'grapheme'}).map(name => `${name}.bin`),
        fc.uint8Array(),
      ),
      fc.constantFrom(0, 9),
      async (files, level) => {
        const source = sourceOfBytes(zipSync(files, {level}));
        const unpacked = (await readArchive(source)).entries.map(
          async entry => [entry.name, await unpackEntry(source, entry, 1e6)],
        );
        expect(Object.fromEntries(await Promise.all(unpacked))).toEqual(files);
      },
    ),
    FUZZ,
  ));

it('orders pages as a reader would', async () => {
  const pages = [
    './cover.png',
    'Ch 2/9.jpg',
    'Ch 2/010.JPG',
    'Ch 2/10-11.jpg',
    'Ch 2/10a.webp',
    'ch 2 extra/1.png',
    'Ch 10/1.png',
  ];
  const others = ['.cover.png', 'a/__MACOSX/1.png', 'a/._1.png', 'Thumbs.db'];
  const archive = await listNames([...others, ...pages].reverse());
  expect(archive.pages).toEqual(pages);
});

describe('names that are not marked as Unicode', () => {
  it.each([
    ['shift_jis', '第1話/ページ01.jpg'],
    ['shift_jis', 'おまけのえ.png'],
    ['gb18030', '我的文件/第一章.txt'],
    ['big5', '我的文件/第一章.txt'],
    ['euc-kr', '한국어 문서입니다.txt'],
    ['ibm866', 'Документы/Отчёт за год.txt'],
    ['windows-1251', 'Документы/отчет о работе.txt'],
  ])('are read in %s', async (encoding, name) => {
    const encoderOf = /^(ibm|win)/.test(encoding)
      ? createSinglebyteEncoder
      : createMultibyteEncoder;
    expect(await listNames([encoderOf(encoding)(name)])).toMatchObject({
      entries: [{name}],
      legacyNames: {encoding, encodingSource: 'guessed'},
    });
  });

  it.each([
    ['caf\x82 1.png', 'café 1.png'],
    ['Gr\x94\xe1e \x9abersicht.txt', 'Größe Übersicht.txt'],
    ['pr\x82f\x82r\x82e.txt', 'préférée.txt'],
  ])('are read in code page 437 by default', async (raw, name) => {
    const {entries} = await listNames([bytesOf(raw, 'latin1')]);
    expect(entries[0].name).toBe(name);
  });

  it('are taken as UTF-8 where they are that', async () => {
    expect(await listNames([bytesOf('Привет 日本語.txt')])).toMatchObject({
      entries: [{name: 'Привет 日本語.txt'}],
      legacyNames: undefined,
    });
  });

  it('give way to a Unicode path, unless that is stale', async () => {
    const name = bytesOf('a?.txt');
    const extra = unicodePathExtra(name, 'aש.txt');
    const {entries} = await list(
      zipOf([
        {name, extra},
        {name: bytesOf('renamed.txt'), extra},
      ]),
    );
    expect(entries).toMatchObject([{name: 'aש.txt'}, {name: 'renamed.txt'}]);
  });

  it('follow the chosen encoding', async () => {
    const name = createSinglebyteEncoder('windows-1253')('ένα.txt');
    expect(await listNames([name], {encoding: 'windows-1253'})).toMatchObject({
      entries: [{name: 'ένα.txt'}],
      legacyNames: {encodingSource: 'chosen'},
    });
  });
});

it('keeps a size above 4 GB', async () => {
  const bytes = zipOf([{name: 'reel.mov', statedSize: 6e9}], {zip64: true});
  expect((await list(bytes)).entries[0].sizeBytes).toBe(6e9);
});

it('is not misled by a comment that looks like the end record', async () => {
  const comment = `PK\x05\x06${'-'.repeat(30)}`;
  const archive = await list(zipOf([{name: 'a'}], {comment}));
  expect(archive).toMatchObject({entries: [{name: 'a'}], comment});
});

it('never lists an inner archive in place of a cut-off one', async () => {
  const content = zipOf([{name: 'inner.txt'}]);
  const bytes = zipOf([{name: 'inner.zip', content, method: 0}]);
  await expect(list(bytes.subarray(0, -30))).rejects.toThrow('cut off');
});

it('reads the directory and not the contents', async () => {
  const content = new Uint8Array(5e6);
  const source = sourceOfBytes(zipOf([{name: '1.png', content, method: 0}]));
  const read = jest.spyOn(source, 'read');
  await readArchive(source);
  const lengths = read.mock.calls.map(([, length]) => length);
  expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(70000);
});

it('stops listing when it is cancelled', async () => {
  const names = Array.from({length: 3000}, (_, at) => `${at}`.padEnd(200, 'x'));
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(
    listNames(names, {signal: controller.signal, onProgress}),
  ).rejects.toBeInstanceOf(Cancelled);
  expect(onProgress).toHaveBeenCalledTimes(1);
});

it('lists a comic whose ComicInfo is broken, and says so', async () => {
  const archive = await list(
    zipOf([{name: '1.png'}, {name: 'ComicInfo.xml', content: '<a>\n<b></a>'}]),
  );
  expect(archive.pages).toEqual(['1.png']);
  expect(String(archive.warnings)).toMatch(/ComicInfo.xml can't .* line 2/);
});
