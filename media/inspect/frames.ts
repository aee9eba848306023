import type {Stream} from '../model/mediaInfo';
import {quotientOf} from '../ratio';
import {rounded} from './known';
import type {Pacing} from './pacing';
import {PACKET_FLAGS} from './packets';
import {tablesOf, type Scan, type Track} from './Scan';
import {hasTrait} from './traits';

const countShown = (track: Track, scan: Scan) => {
  const flags = tablesOf(scan, track)[0]?.flags ?? [];
  let count = 0;
  for (let i = 0; i < flags.length; i++) {
    count += flags[i] & PACKET_FLAGS.hidden ? 0 : 1;
  }
  return count;
};

/** A video's rate and its number of frames, and which of them rest on a sample. */
export const framesOf = (
  track: Track,
  scan: Scan,
  pacing: Pacing,
  {durationMs = NaN, frameCount}: Partial<Stream>,
): Partial<Stream> => {
  const {isConstant, rate = NaN} = pacing;
  const count = scan.isWhole
    ? Math.round(countShown(track, scan) / pacing.packetsPerFrame)
    : frameCount;
  const isVariable = isConstant === false;
  // An edit list can cut a frame short, which changes the length and not the rate.
  const storedRate =
    scan.isIndex && !scan.structure.isFragmented && track.frameRate;
  const average =
    isVariable &&
    count &&
    (storedRate
      ? quotientOf(storedRate) / pacing.packetsPerFrame
      : (1000 * count) / durationMs);
  const isSure =
    scan.isWhole || hasTrait(scan, 'oneFrameRate') || isConstant === undefined;
  const unsure: (keyof Stream)[] = isVariable
    ? [
        'minFrameRate',
        'maxFrameRate',
        ...(average ? [] : (['frameRate'] as const)),
      ]
    : ['frameRateMode', ...(count ? [] : (['frameCount'] as const))];
  return {
    frameRate: rounded(average || rate, 3),
    exactFrameRate: pacing.exactRate,
    frameRateMode: isConstant
      ? 'constant'
      : isVariable
        ? 'variable'
        : undefined,
    minFrameRate: rounded(pacing.minRate, 3),
    maxFrameRate: rounded(pacing.maxRate, 3),
    frameCount:
      count ?? (isConstant ? rounded((durationMs * rate) / 1000) : undefined),
    sampled: isSure ? [] : unsure,
  };
};
