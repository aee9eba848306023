import type {Rational} from '../model/mediaInfo';
import {quotientOf, ratioOf} from '../ratio';
import {cadenceOf, frameRunsOf, type Cadence} from './frameRate';
import {unlessEmpty} from './known';
import {msPerTick, type PacketTable} from './packets';
import {tablesOf, type Scan, type Track} from './Scan';
import {hasTrait} from './traits';
import {tidyRate} from './usualRates';

const MIN_TELLING_PACKETS = 8;

/** How a stream's packets follow each other in time. */
export interface Pacing extends Partial<Cadence> {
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

/** Takes a run of packets' times, in ticks of `tickMs`, to its frames' times. */
type FramesIn = (run: Float64Array, tickMs: number) => Float64Array;

const everyOther: FramesIn = run => run.filter((_, i) => i % 2 === 0);

const spacedBy =
  (frameMs: number): FramesIn =>
  (run, tickMs) => {
    let last = -Infinity;
    return run.filter(time => {
      const isNewFrame = (time - last) * tickMs > 0.75 * frameMs;
      last = isNewFrame ? time : last;
      return isNewFrame;
    });
  };

const measureCadence = (
  tables: PacketTable[],
  scan: Scan,
  stated: Rational[],
  framesIn: FramesIn = run => run,
) => {
  // An MP4's stated rate is only its frames over its length.
  const hints = scan.demuxer === 'mov' ? [] : stated;
  const cadenceBy = (column: 'pts' | 'dts') => {
    const runs = tables.flatMap(table =>
      frameRunsOf(table, column).map(run => framesIn(run, msPerTick(table))),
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

/** A key frame and the next few packets lack the frames shown between them. */
const tellingTables = (track: Track, scan: Scan) => {
  const tables = tablesOf(scan, track);
  return (
    unlessEmpty(tables.filter(({pts}) => pts.length >= MIN_TELLING_PACKETS)) ??
    tables
  );
};

const measurePacing = (track: Track, scan: Scan, stated: Rational[]) => {
  const {hasFieldPackets, fieldOrder = 0, frameRate} = track.bitstream;
  const measure = (framesIn?: FramesIn) =>
    measureCadence(tellingTables(track, scan), scan, stated, framesIn);
  const cadence = measure(hasFieldPackets ? everyOther : undefined);
  const packetsPerFrame = hasFieldPackets ? 2 : 1;
  // Broadcast H.264 codes some frames whole, and others as a packet for each field.
  if (cadence?.isConstant === false && fieldOrder > 1 && frameRate) {
    const mixed = measure(spacedBy(1000 / quotientOf(frameRate)));
    if (mixed?.isConstant) {
      return {
        ...mixed,
        packetsPerFrame: (packetsPerFrame * cadence.rate) / mixed.rate,
      };
    }
  }
  return cadence && {...cadence, packetsPerFrame};
};

export const pacingOf = (track: Track, scan: Scan): Pacing => {
  const {frameSamples = 0, sampleRate = 1, ...video} = track.bitstream;
  if (track.type !== 'video') {
    return {packetsPerFrame: 1, packetMs: (1000 * frameSamples) / sampleRate};
  }
  const stated = [containerRateOf(track, scan), video.frameRate]
    .filter(rate => !!rate)
    .map(tidyRate);
  const isFixed = hasTrait(scan, 'oneFrameRate');
  const measured =
    scan.hasTimestamps && !isFixed
      ? measurePacing(track, scan, stated)
      : undefined;
  const pacing = measured ?? {
    isConstant: isFixed || undefined,
    rate: stated[0] && quotientOf(stated[0]),
    exactRate: stated[0],
    packetsPerFrame: video.hasFieldPackets ? 2 : 1,
  };
  const fastest = measured?.maxRate ?? pacing.rate;
  return {
    ...pacing,
    packetMs: fastest ? 1000 / fastest / pacing.packetsPerFrame : 0,
  };
};
