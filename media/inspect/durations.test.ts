import {readFileSync} from 'node:fs';
import {
  encoded,
  infoOf,
  PICTURE,
  scratchFile,
} from '../../test/fixtures/inspecting';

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
