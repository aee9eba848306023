import {generated, packetBits, pattern} from '../../test/fixtures/measuring';
import {withPath} from '../../test/support/core';
import {measuredOf} from '../../test/support/measured';
import {readReport} from '../inspect/readReport';
import {sumOf} from '../numbers';
import {readBitrateOverTime} from './bitrateOverTime';

const packetsOf = (path: string) =>
  measuredOf(path, {measurements: ['packets']});

const KEYS = '-c:v libx264 -sc_threshold 0 -force_key_frames 0,1,3.2';

test.each(['mp4', 'mkv', 'ts'])('finds the longest GOP in %s', async type => {
  expect(
    await packetsOf(generated(`gop.${type}`, [pattern(4)], KEYS)),
  ).toMatchObject({
    longestGopMs: 2200,
    longestGopFrames: 55,
    longestGopAtMs: 1000,
    constantFrameRate: true,
  });
});

test.each(['ts', 'mxf', 'avi', 'mpg'])(
  'counts open GOPs in display order in %s',
  async type => {
    const options = '-c:v mpeg2video -g 12 -bf 2 -sc_threshold 1000000000';
    const path = generated(`open.${type}`, [pattern(1.92)], options);
    expect((await packetsOf(path)).longestGopFrames).toBe(12);
  },
);

test('rounded timestamps are still a constant rate', async () => {
  const path = generated('film.mkv', [pattern(4, '24000/1001')], KEYS);
  expect((await packetsOf(path)).constantFrameRate).toBe(true);
});

test.each(['mp4', 'mkv'])('one dropped frame in %s is not', async type => {
  const source = `${pattern(4)},select='not(eq(n,75))'`;
  const path = generated(`gap.${type}`, [source], '-c:v libx264 -fps_mode vfr');
  const {constantFrameRate, frameRateChangeAtMs} = await packetsOf(path);
  expect(constantFrameRate).toBe(false);
  expect(Math.abs(frameRateChangeAtMs! - 3000)).toBeLessThanOrEqual(40);
});

test('a constant bitrate peaks at just that, also at 29.97 fps', async () => {
  const options = '-c:v rawvideo -pix_fmt uyvy422';
  const path = generated('raw.mov', [pattern(3, '30000/1001')], options);
  const bitrate = Math.round((160 * 90 * 16 * 30000) / 1001);
  expect(await packetsOf(path)).toMatchObject({
    averageBitrate: bitrate,
    peakBitrate: bitrate,
  });
});

describe('a burst of noise from 1.6 to 2.6 s', () => {
  const source = `${pattern(4)},noise=alls=90:enable='between(n,40,64)'`;
  const clip = () => generated('burst.mov', [source], '-c:v mjpeg -q:v 5');
  const bitsOfFrames = (first: number, end: number) =>
    sumOf(packetBits(clip()).slice(first, end));

  test('is the peak, though it straddles two seconds', async () => {
    expect(await packetsOf(clip())).toMatchObject({
      peakBitrate: bitsOfFrames(40, 65),
      peakBitrateAtMs: 1600,
    });
  });

  test('is charted second by second', () =>
    withPath(clip(), async file => {
      const {info} = await readReport(file, {id: 'a', displayName: 'a'});
      const chart = await readBitrateOverTime(file, info!, info!.streams[0]);
      expect(chart?.points).toEqual(
        [0, 1, 2, 3].map(second => ({
          timeMs: 1000 * second,
          bitrate: bitsOfFrames(25 * second, 25 * second + 25),
        })),
      );
      expect(chart?.keyframesMs).toHaveLength(100);
      expect(chart?.endMs).toBe(4000);
    }));
});
