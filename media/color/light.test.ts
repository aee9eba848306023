import {clipOfBars, TAGS} from '../../test/fixtures/codes';
import {withPath} from '../../test/support/core';
import {probe} from '../../test/support/frames';
import {uriOfPath} from '../fileUri';
import {measure} from '../measure/measure';

/** BT.2020's pure red at a signal of 0.75, as 12-bit Y′CbCr, beside black. */
const BARS = [
  [946, 1673, 3392],
  [256, 2048, 2048],
];

test.each([
  ['pq', 983.4],
  // Scene light of 0.265, with the system gamma on red's share of luminance.
  ['hlg', 1000 * 0.265 * (0.2627 * 0.265) ** 0.2],
] as const)(
  'in %s, a pixel’s light level is that of its largest channel',
  async (tags, nits) => {
    const path = clipOfBars(BARS, {format: 'yuv420p12le', tags: TAGS[tags]});
    const info = await probe.probe(path, uriOfPath(path));
    const {maxCLL = 0, maxFALL = 0} = await withPath(path, file =>
      measure(file, info, {measurements: ['light']}),
    );
    expect(maxCLL / nits).toBeCloseTo(1, 2);
    expect(maxFALL / nits).toBeCloseTo(0.5, 2);
  },
);
