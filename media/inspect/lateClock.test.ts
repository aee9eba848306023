import {statSync} from 'node:fs';
import {
  encoded,
  H264,
  infoOf,
  patchedCopy,
  PICTURE,
  SOUND,
} from '../../test/fixtures/inspecting';

const CLIP = `${PICTURE} ${SOUND} ${H264} -c:a aac`;
/** Twenty seconds, and too large to be read whole. */
const LONG = '-f lavfi -i testsrc2=s=96x96:r=25:d=20 -c:v rawvideo';

const expectLength = async (
  path: string,
  startMs: number,
  lengthMs: number,
) => {
  const info = await infoOf(path);
  const {durationMs = NaN} = info;
  expect(Math.abs(durationMs - lengthMs)).toBeLessThan(90);
  expect(Math.abs((info.startMs ?? NaN) - startMs)).toBeLessThan(90);
  expect(info.overallBitrate).toBeCloseTo(
    (8000 * statSync(path).size) / durationMs,
    -1,
  );
  expect(info.cutOff).toBeUndefined();
  return info;
};

describe.each([2, 3600])('with a clock that starts at %d s', seconds => {
  const late = `-output_ts_offset ${seconds}`;

  test.each([
    ...['mp4', 'mov', 'mkv', 'flv', 'nut', 'asf'].map(name => [name, CLIP]),
    ...['m4a', 'mka'].map(name => [name, SOUND]),
    ['opus', `${SOUND} -page_duration 100000`],
  ])('%s lasts as long as its packets', async (extension, recipe) => {
    await expectLength(
      encoded(extension, `${recipe} ${late}`),
      1000 * seconds,
      400,
    );
  });

  test('a sampled Matroska may state its end or its length', async () => {
    const durationElement = (ms: number) => {
      const element = Buffer.from([0x44, 0x89, 0x88, ...Array(8).fill(0)]);
      element.writeDoubleBE(ms, 3);
      return element;
    };
    const statesEnd = encoded('mkv', `${LONG} ${late}`);
    const statesLength = patchedCopy(
      statesEnd,
      durationElement(1000 * seconds + 20000),
      durationElement(20000),
    );
    for (const path of [statesEnd, statesLength]) {
      const {streams} = await expectLength(path, 1000 * seconds, 20000);
      expect(streams[0]).toMatchObject({durationMs: 20000, frameCount: 500});
    }
  });
});

test('a first sample of two or three packets leaves the rate constant', async () => {
  const noise =
    '-f lavfi -i color=gray:s=320x240:r=25:d=4,noise=alls=100:allf=t';
  const path = encoded(
    'mkv',
    `${noise} -c:v libx264 -preset ultrafast -qp 22 -bf 3 -output_ts_offset 3600`,
  );
  expect((await infoOf(path)).streams[0]).toMatchObject({
    frameRate: 25,
    frameRateMode: 'constant',
  });
});
