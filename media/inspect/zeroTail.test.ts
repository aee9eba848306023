import {editedCopy, encoded, infoOf} from '../../test/fixtures/inspecting';

const NOISE = '-f lavfi -i anoisesrc=d=8:seed=1';
const CLIP = `-f lavfi -i testsrc2=s=96x64:d=8 ${NOISE} -c:v libx264 -c:a aac`;
const LARGE_CLIP =
  '-f lavfi -i testsrc2=s=160x120:d=20,noise=alls=60:allf=t -c:v libx264 -preset ultrafast -qp 0 -g 25';

describe.each([
  ['mp4', `${CLIP} -movflags faststart`],
  ['m4a', `${NOISE} -movflags faststart`],
  ['mkv', CLIP],
  ['mkv', LARGE_CLIP],
  ['avi', CLIP],
  ['avi', LARGE_CLIP],
  ['asf', CLIP],
  ['mxf', '-f lavfi -i testsrc2=s=96x64:d=8'],
  ['ogg', '-f lavfi -i anoisesrc=d=8:seed=1 -c:a flac'],
  ['opus', NOISE],
  ['flac', NOISE],
  ['mp3', NOISE],
  ['mp3', '-f lavfi -i anoisesrc=d=20:seed=1 -b:a 320k'],
])('%s (%s)', (extension, recipe) => {
  test('is cut off when zeros stand for its second half', async () => {
    const path = editedCopy(encoded(extension, recipe), bytes =>
      bytes.fill(0, bytes.length >> 1),
    );
    expect((await infoOf(path)).cutOff).toBe(true);
  });

  test('is whole when zeros only pad it', async () => {
    const path = editedCopy(encoded(extension, recipe), bytes =>
      Buffer.concat([bytes, Buffer.alloc(10000)]),
    );
    expect((await infoOf(path)).cutOff).toBeUndefined();
  });
});

test.each([
  ['ts', CLIP],
  ['mpg', '-f lavfi -i testsrc2=s=96x64:d=8'],
  ['dv', '-f lavfi -i testsrc2=s=720x576:d=0.4'],
])('%s that ends in zeros is cut off', async (extension, recipe) => {
  const path = editedCopy(encoded(extension, recipe), bytes =>
    bytes.fill(0, bytes.length >> 1),
  );
  expect((await infoOf(path)).cutOff).toBe(true);
});

test('zeros after the end code of a program stream are padding', async () => {
  const ending = Buffer.from('000001b9'.padEnd(10 * 4096, '0'), 'hex');
  const path = editedCopy(encoded('mpg', NOISE), bytes =>
    Buffer.concat([bytes, ending]),
  );
  expect((await infoOf(path)).cutOff).toBeUndefined();
});

test.each([
  ['wav', '-f lavfi -i anullsrc=d=1'],
  [
    'mov',
    '-f lavfi -i color=black:s=96x64:d=1 -f lavfi -i anullsrc=d=1 -c:v rawvideo -pix_fmt rgb24 -c:a pcm_s16le -movflags faststart',
  ],
  [
    'mov',
    '-f lavfi -i color=black:s=96x64:d=1 -c:v mpeg2video -b:v 8M -minrate 8M -maxrate 8M -bufsize 1M -movflags faststart',
  ],
])(
  'silence, black and stuffing are no cut: %s (%s)',
  async (extension, recipe) => {
    expect((await infoOf(encoded(extension, recipe))).cutOff).toBeUndefined();
  },
);
