import fc from 'fast-check';
import {copyFileSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  editedCopy,
  encoded,
  fullMatroska,
  infoOf,
  ntscClip,
  reportOf,
  scratchFile,
} from '../../test/fixtures/inspecting';
import {core, withPath} from '../../test/support/core';
import {damagedCopiesOf, FUZZ} from '../../test/support/damage';
import {withOpenFile} from '../core/Core';
import {Cancelled, Failure} from '../failure';
import {reportText} from '../report/reportWriters';
import {readReport} from './readReport';

const NAMED = {id: 'id', displayName: 'name'};

const CONTAINERS = [
  ['mp4', '-c copy -movflags faststart'],
  ['mp4', '-c copy -movflags frag_keyframe+empty_moov'],
  ['mkv', '-c copy'],
  ['ts', '-c copy'],
  ['flv', '-c copy'],
  ['avi', '-c:v mpeg4 -c:a pcm_s16le'],
  ['mxf', '-c:v mpeg2video'],
  ['vob', '-f dvd'],
  ['wmv', '-c:v wmv2'],
  ['wav', '-vn -rf64 always'],
  ...['wav', 'w64', 'aiff', 'caf', 'flac', 'mp3', 'opus'].map(name => [
    name,
    '-vn',
  ]),
];

test.each(CONTAINERS)(
  'tells a cut-off %s (%s) from a whole one',
  async (extension, options) => {
    const path = encoded(extension, options, ntscClip());
    const whole = await infoOf(path);
    expect([whole.cutOff, whole.warnings]).toEqual([undefined, undefined]);

    const cut = await infoOf(
      editedCopy(path, bytes =>
        bytes.subarray(0, Math.floor(0.6 * bytes.length) | 15),
      ),
    );
    expect([cut.cutOff, cut.overallBitrate]).toEqual([true, undefined]);
    expect(String(cut.warnings)).toContain('cut off');
    expect(cut.streams.map(({codec}) => codec)).toEqual(
      whole.streams.map(({codec}) => codec),
    );
  },
);

test("does not take a maker's trailer for a cut", async () => {
  const path = editedCopy(ntscClip(), bytes =>
    Buffer.concat([bytes, Buffer.from('camera trailer data')]),
  );
  expect((await infoOf(path)).cutOff).toBeUndefined();
});

test.each<[string, () => Uint8Array]>([
  ['is empty', () => Buffer.alloc(0)],
  ['nothing but zeros', () => Buffer.alloc(50000)],
  [
    'not in a format',
    () =>
      fc.sample(fc.uint8Array({minLength: 50000, maxLength: 50000}), {
        seed: 1,
        numRuns: 1,
      })[0],
  ],
  [
    'the moov box',
    () => readFileSync(encoded('mov', '-c copy', ntscClip())).subarray(0, 9000),
  ],
  ['starts as Matroska', () => readFileSync(fullMatroska()).subarray(0, 60)],
])('names the cause: %s', async (cause, bytes) => {
  const report = await reportOf(scratchFile('clip.mp4', bytes()));
  expect(JSON.parse(JSON.stringify(report))).toMatchObject({
    item: {displayName: 'clip.mp4', sizeBytes: bytes().length},
    error: "Can't read this file",
    cause: expect.stringContaining(cause),
  });
});

test('tells the kind by content', async () => {
  const kindOf = async (name: string, content: string | Buffer) =>
    (await reportOf(scratchFile(name, content))).item.kind;
  const grey = encoded('y4m', '-f lavfi -i color=gray:s=96x64:d=0.2');
  expect(await kindOf('notes.txt', readFileSync(fullMatroska()))).toBe('video');
  expect(await kindOf('notes.txt', readFileSync(grey))).toBe('video');
  expect(await kindOf('song.mp3', 'ID3 tags are wrong on this one.\n')).toBe(
    'text',
  );
});

test.each([
  'ffconcat version 1.0\nfile secret.ts\n',
  '#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nSECRET\n#EXT-X-ENDLIST\n',
])('a playlist posing as a video opens nothing else: %j', async list => {
  const secret = encoded('ts', '-c copy', ntscClip());
  const path = scratchFile('clip.mp4', list.replace('SECRET', secret));
  copyFileSync(secret, join(path, '../secret.ts'));
  expect((await reportOf(path)).item.kind).toBe('text');
  await expect(
    withPath(path, file => file.run('headers', {})),
  ).rejects.toBeInstanceOf(Failure);
});

test('stops when it is cancelled', () =>
  withPath(fullMatroska(), async file => {
    const stop = new AbortController();
    const reading = readReport(file, NAMED, {signal: stop.signal});
    stop.abort();
    await expect(reading).rejects.toBeInstanceOf(Cancelled);
  }));

test.each(CONTAINERS)(
  'a damaged %s (%s) gives sound numbers or a cause',
  (extension, options) => {
    const good = readFileSync(encoded(extension, options, ntscClip())).subarray(
      0,
      extension === 'mxf' ? 16000 : 4000,
    );
    return fc.assert(
      fc.asyncProperty(damagedCopiesOf(good), async bytes => {
        const text = await withOpenFile(core.openBytes(bytes), file =>
          readReport(file, NAMED),
        ).then(reportText, error =>
          error instanceof Failure ? error.message : Promise.reject(error),
        );
        expect(text).not.toMatch(/NaN|Infinity|undefined|inside Nitpick/);
      }),
      {...FUZZ, numRuns: Math.ceil(FUZZ.numRuns / 5)},
    );
  },
);
