import type {Rational, Stream} from '../model/mediaInfo';
import {quotientOf, ratioOf} from '../ratio';
import {cadenceOf, frameRunsOf, type Cadence} from './frameRate';
import {rounded} from './known';
import {PACKET_FLAGS} from './packets';
import {tablesOf, type Scan, type Track} from './Scan';
import {hasTrait} from './traits';
import {tidyRate} from './usualRates';

/** How a stream's packets follow each other in time. */
interface Pacing extends Partial<Cadence> {
  packetsPerFrame: number;
  /** The length of a packet that states none, or 0. */
  packetMs: number;
}

const containerRateOf = (track: Track, scan: Scan) => {
  if (scan.demuxer === 'mxf') {
    const tick = tablesOf(scan, track)[0]?.timeBase;
    return ratioOf(tick?.den, tick?.num);
  }
  // For a bare stream, DV among them, FFmpeg's rate is a default or its clock's.
  return scan.hasTimestamps && scan.demuxer !== 'dv' && track.frameRate;
};

const measureCadence = (
  track: Track,
  scan: Scan,
  packetsPerFrame: number,
  stated: Rational[],
) => {
  const tables = tablesOf(scan, track);
  // An MP4's stated rate is only its frames over its length.
  const hints = scan.demuxer === 'mov' ? [] : stated;
  const cadenceBy = (column: 'pts' | 'dts') => {
    const runs = tables
      .flatMap(table => frameRunsOf(table, column))
      .map(run =>
        packetsPerFrame > 1 ? run.filter((_, i) => i % 2 === 0) : run,
      );
    return tables[0] && cadenceOf(runs, tables[0].timeBase, hints);
  };
  // Decoding times have no holes in a sample, but can be uneven under even display times.
  const decoded = hasTrait(scan, 'onlyDisplayTimes')
    ? undefined
    : cadenceBy('dts');
  const shown = decoded?.isConstant ? undefined : cadenceBy('pts');
  return shown?.isConstant && !tables[0].pts.includes(NaN)
    ? shown
    : (decoded ?? shown);
};

export const pacingOf = (track: Track, scan: Scan): Pacing => {
  const {
    frameSamples = 0,
    sampleRate = 1,
    isFieldCoded,
    frameRate,
  } = track.bitstream;
  if (track.type !== 'video') {
    return {packetsPerFrame: 1, packetMs: (1000 * frameSamples) / sampleRate};
  }
  const packetsPerFrame =
    track.codec === 'h264' && isFieldCoded && hasTrait(scan, 'fieldPackets')
      ? 2
      : 1;
  const stated = [containerRateOf(track, scan), frameRate]
    .filter(rate => !!rate)
    .map(tidyRate);
  const isFixed = hasTrait(scan, 'oneFrameRate');
  const cadence: Partial<Cadence> = (scan.hasTimestamps &&
    !isFixed &&
    measureCadence(track, scan, packetsPerFrame, stated)) || {
    isConstant: isFixed || undefined,
    rate: stated[0] && quotientOf(stated[0]),
    exactRate: stated[0],
  };
  const fastest = cadence.maxRate ?? cadence.rate;
  const packetMs = fastest ? 1000 / fastest / packetsPerFrame : 0;
  return {...cadence, packetsPerFrame, packetMs};
};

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
    ? Math.ceil(countShown(track, scan) / pacing.packetsPerFrame)
    : frameCount;
  const isVariable = isConstant === false;
  const average = isVariable && count && (1000 * count) / durationMs;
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
