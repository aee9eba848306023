import {readFileSync} from 'node:fs';
import {
  editedCopy,
  encoded,
  infoOf,
  PICTURE,
  scratchFile,
} from '../../test/fixtures/inspecting';
import {ffmpeg} from '../../test/support/fixture';
import {sourceOfBytes} from '../bytes/ByteSource';
import {readMusepack} from '../containers/musepack';

const tone = (seconds: number) => `-f lavfi -i sine=r=48000:d=${seconds}`;

test('an AVI written to a pipe is whole, and as long as its frames', async () => {
  const info = await infoOf(encoded('avi', `${PICTURE} -seekable 0`));
  expect(info.durationMs).toBe(400);
  expect(info.cutOff).toBeUndefined();
});

test.each(['ogg', 'opus'])(
  'a chain of %s files lasts as long as all of them',
  async extension => {
    const parts = [3, 1].map(seconds =>
      readFileSync(encoded(extension, tone(seconds))),
    );
    const info = await infoOf(scratchFile('radio', Buffer.concat(parts)));
    expect(info.durationMs).toBeCloseTo(4000, -2.3);
    expect(info.sampled).toContain('durationMs');
  },
);

test('the end of a FLAC, copied under its old header, has its own length', async () => {
  const source = encoded('flac', `${tone(3)} -frame_size 4800`);
  const info = await infoOf(encoded('flac', '-ss 2 -c copy', source));
  expect(info.durationMs).toBe(1000);
  expect(info.cutOff).toBeUndefined();
});

test('an FLV written to a pipe lasts until its last frame ends', async () => {
  const flv = ffmpeg`${PICTURE.split(' ')} -f flv -`;
  expect((await infoOf(scratchFile('live.flv', flv))).durationMs).toBe(400);
});

test('one page of Ogg from late in a broadcast has its own length', async () => {
  const path = encoded('opus', `${tone(0.4)} -output_ts_offset 3600`);
  expect((await infoOf(path)).durationMs).toBeCloseTo(400, -1.7);
});

test('MPEG audio that starts inside a frame has each of its whole frames', async () => {
  const whole = readFileSync(encoded('mp2', `${tone(1.2)} -b:a 128k`));
  const [frameBytes, frameMs] = [384, 24];
  const info = await infoOf(scratchFile('radio.mp2', whole.subarray(100)));
  expect(info.durationMs).toBe((whole.length / frameBytes - 1) * frameMs);
});

test('the sound of a WMA lasts as long as its file', async () => {
  const {durationMs, streams} = await infoOf(encoded('wma', tone(1)));
  expect(durationMs).toBeCloseTo(1000, -2);
  expect(streams[0].durationMs).toBe(durationMs);
});

test('Musepack lasts as long as its samples, less those of its run-in', () => {
  // 24,000 samples and 480, at 48 kHz.
  const head = Buffer.from(
    'MPCKSH\x0f....\x08\x81\xbb\x40\x83\x60\x20',
    'latin1',
  );
  expect(readMusepack(sourceOfBytes(head), head)).toEqual({durationMs: 490});
});

test('a WMA is whole though a tag editor has left its stated size stale', async () => {
  const path = editedCopy(encoded('wma', tone(1)), bytes => {
    const properties = bytes.indexOf('a1dcab8c47a9cf11', 0, 'hex');
    bytes.writeUInt32LE(bytes.length + 500, properties + 40);
    return bytes;
  });
  expect((await infoOf(path)).cutOff).toBeUndefined();
});
