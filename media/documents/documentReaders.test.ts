import {createMultibyteEncoder} from '@exodus/bytes/multi-byte.js';
import {createSinglebyteEncoder} from '@exodus/bytes/single-byte.js';
import {createHash} from 'node:crypto';
import {SUBTITLE_FILES} from '../../test/fixtures/subtitleFiles';
import {bytesOf, readDocument} from '../../test/support/documents';
import {ffmpeg} from '../../test/support/fixture';

describe('what is not text', () => {
  it.each([
    ['color=gray:s=256x256:d=0.04', 'yuv4mpegpipe', []],
    ['color=gray:s=256x256:d=0.04', 'image2pipe', ['-c:v', 'pgm']],
    ['testsrc=d=0.2', 'mpegts', []],
    ['testsrc=d=0.2', 'h264', []],
    ['sine=d=1', 'mp2', []],
    ['sine=d=1', 'adts', []],
    ['sine=d=1', 's16le', []],
    ['sine=d=1', 'mulaw', []],
    ['sine=d=1', 'wav', ['-c:a', 'pcm_u8']],
    ['anullsrc=d=1', 'u8', []],
  ])('%s as %s', async (source, format, codec) => {
    const bytes = ffmpeg`-f lavfi -i ${source} ${codec} -f ${format} -`;
    expect(await readDocument(bytes)).toBeUndefined();
  });

  it.each([128, 1000, 20000])('%d random bytes', async outputLength => {
    for (let seed = 0; seed < 100; seed++) {
      const hash = createHash('shake128', {outputLength}).update(`${seed}`);
      expect(await readDocument(hash.digest())).toBeUndefined();
    }
  });

  it.each([
    ['an empty file', new Uint8Array(0)],
    ['zeros', new Uint8Array(100)],
    [
      'frames of silent AAC',
      Buffer.from(
        'fff95080021ffc210049900219002380'.repeat(99).slice(2),
        'hex',
      ),
    ],
    ['erased flash', new Uint8Array(2000).fill(0xff)],
  ])('%s', async (_, bytes) => {
    expect(await readDocument(bytes)).toBeUndefined();
  });

  it.each([
    ['Rar!\x1a\x07\x01\x00', 'RAR archive'],
    ['\xff\xfe\0\0a\0\0\0', 'UTF-32'],
  ])('%j is refused by name', async (start, name) => {
    await expect(readDocument(bytesOf(start, 'latin1'))).rejects.toThrow(name);
  });
});

describe('what is plain text', () => {
  it.each([
    ['one letter', 'a'],
    ['a coloured log', '\x1b[31mfailed\x1b[0m\r\n\f'],
    ['Chinese with no spaces', '这是一个没有空格的句子。'.repeat(600)],
    ['a page with a drawing in it', '<html><svg viewBox="0 0 1 1"/></html>'],
    ['a note on PDF', 'Files start with %PDF-1.7, then 1 0 obj.'],
    ['a note on SRT', 'A line of prose.\n'.repeat(12) + SUBTITLE_FILES.SRT],
  ])('%s', async (_, content) => {
    expect(await readDocument(content)).toMatchObject({
      kind: 'text',
      text: {encoding: 'utf-8', encodingSource: 'verified', content},
    });
  });

  it.each([
    ['windows-1252', `${'plain start\n'.repeat(5000)}C’est déjà l’été.`],
    ['windows-1251', 'Доброе утро, как ваши дела? Сегодня хорошая погода.'],
    ['shift_jis', 'おはようございます。今日はいい天気ですね。'],
    ['gb18030', '我们的文件已经在这里了，请大家看一下有没有问题。'],
  ])('in %s', async (encoding, content) => {
    const encoderOf = encoding.startsWith('windows')
      ? createSinglebyteEncoder
      : createMultibyteEncoder;
    expect(await readDocument(encoderOf(encoding)(content))).toMatchObject({
      text: {encoding, encodingSource: 'guessed', content},
    });
  });

  it('in UTF-8 with one bad byte', async () => {
    const good = 'Größe, Länge, Höhe\n'.repeat(5);
    const parts = await readDocument(Uint8Array.of(...bytesOf(good), 0xe9, 10));
    expect(parts?.text).toMatchObject({
      encodingSource: 'guessed',
      content: `${good}\ufffd\n`,
    });
  });
});
