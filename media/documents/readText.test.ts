import fc from 'fast-check';
import {FUZZ} from '../../test/support/damage';
import {bytesOf} from '../../test/support/documents';
import {sourceOfBytes} from '../bytes/ByteSource';
import {Cancelled} from '../failure';
import {countLines} from './countLines';
import {decodeText} from './encoding';
import {readText} from './readText';
import {findLines, readPartLines} from './textLines';
import {PART_BYTES, partCountOf, readParts} from './textParts';

const sourceOf = (text: string) => sourceOfBytes(bytesOf(text));

const LOG_LINES = 100000;
const log = sourceOf(
  Array.from({length: LOG_LINES}, (_, at) =>
    `line ${at + 1} `.padEnd(50, 'é'),
  ).join('\r\n'),
);

it.each([
  ['a', 1, []],
  ['a\n', 1, ['LF']],
  ['a\r\n\r\nb', 3, ['CRLF']],
  ['a\rb\r', 2, ['CR']],
  ['a\nb\r\nc\rd', 4, ['LF', 'CRLF', 'CR']],
])('counts the lines of %j', async (text, lineCount, lineEndings) => {
  const facts = {lineCount, lineEndings};
  expect(await readText(sourceOf(text))).toMatchObject(facts);
  // In UTF-16 these two letters hold the bytes of LF and CR.
  const wide = Buffer.from(`\ufeff上不${text}`, 'utf16le');
  for (const bytes of [bytesOf(wide), bytesOf(wide.swap16())]) {
    expect(await readText(sourceOfBytes(bytes))).toMatchObject(facts);
  }
});

it('takes the chosen encoding', async () => {
  const source = sourceOfBytes(Uint8Array.of(0xe4, 0xe0));
  expect(await readText(source, {encoding: 'windows-1251'})).toMatchObject({
    content: 'да',
    encodingSource: 'chosen',
  });
});

it('opens a long log by its start, and claims no line count', async () => {
  const text = await readText(log);
  expect(text).toMatchObject({truncated: true, encodingSource: 'guessed'});
  expect(text.content).not.toContain('\ufffd');
  expect(text.lineCount).toBeUndefined();
});

it('knows the line with which each part starts', async () => {
  const {facts, firstLines} = await countLines(log, 'utf-8');
  expect(facts).toEqual({lineCount: LOG_LINES, lineEndings: ['CRLF']});
  for (const part of [0, 1, 32, firstLines.length - 1]) {
    const [first] = await readPartLines(log, 'utf-8', part);
    expect(first).toBe(`line ${firstLines[part]} `.padEnd(50, 'é'));
  }
});

it('finds lines anywhere, and stops at a thousand', async () => {
  const find = (word: string) =>
    findLines(log, 'utf-8', text => text.includes(word));
  expect(await find('line 99999 ')).toMatchObject({
    lines: [{number: 99999}],
    hasMore: false,
  });
  const {lines, hasMore} = await find('line');
  expect([lines.length, hasMore]).toEqual([1000, true]);
});

it('stops counting when it is cancelled', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(
    countLines(log, 'utf-8', {signal: controller.signal, onProgress}),
  ).rejects.toBeInstanceOf(Cancelled);
  expect(onProgress).toHaveBeenCalledTimes(1);
});

it('cuts no character and no CRLF between parts', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('a', 'é', '上', '🎵', '🎵', '\r\n', '\r'), {
        minLength: 1,
        maxLength: 4,
      }),
      fc.constantFrom('utf-8', 'utf-16le', 'utf-16be'),
      async (pieces, encoding) => {
        const unit = pieces.join('');
        const text = unit.repeat((PART_BYTES * 1.5) / unit.length);
        const saved = Buffer.from(text, encoding === 'utf-8' ? 'utf8' : 'ucs2');
        const source = sourceOfBytes(
          bytesOf(encoding === 'utf-16be' ? saved.swap16() : saved),
        );
        let joined = '';
        for (let at = 0; at < partCountOf(source.sizeBytes); at++) {
          const [part] = await readParts(source, encoding, at, 1);
          joined += decodeText(part, encoding).replace(/^\n/, 'cut');
        }
        expect(joined === text).toBe(true);
      },
    ),
    {...FUZZ, numRuns: FUZZ.numRuns / 4},
  ));
