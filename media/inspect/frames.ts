import type {Stream} from '../model/mediaInfo';
import {quotientOf, ratioOf} from '../ratio';
import {cadenceOf, frameRunsOf, tidyRate} from './frameRate';
import {rounded} from './known';
import {PACKET_FLAGS} from './packets';
import {tablesOf, type Scan, type Track} from './Scan';

/** They store display times alone, and FFmpeg's decoding times are guesses. */
const ONLY_DISPLAY_TIMES = ['matroska', 'ivf', 'nut', 'ogg'];
/** They hand over each field of a field-coded picture as a packet. */
const FIELD_BY_FIELD = ['mpegts', 'mpeg', 'h264'];

/** How often a video's frames come, how many there are, and a packet's length. */
export const framesOf = (track: Track, scan: Scan) => {
  const tables = tablesOf(scan, track);
  const {bitstream, codec} = track;
  const isFieldAPacket =
    codec === 'h264' &&
    bitstream.isFieldCoded &&
    FIELD_BY_FIELD.includes(scan.demuxer);
  const packetsPerFrame = isFieldAPacket ? 2 : 1;
  const stated = [scan.hasTimestamps && track.frameRate, bitstream.frameRate]
    .filter(rate => !!rate)
    .map(tidyRate);
  const column = ONLY_DISPLAY_TIMES.includes(scan.demuxer) ? 'pts' : 'dts';
  const runs = (scan.hasTimestamps ? tables : [])
    .flatMap(table => frameRunsOf(table, column))
    .map(run => (isFieldAPacket ? run.filter((_, i) => i % 2 === 0) : run));
  // An MP4's stated rate is only its frames over its length.
  const hints = track.indexed ? [] : stated;
  const cadence = tables[0] && cadenceOf(runs, tables[0].timeBase, hints);
  const rate = cadence?.rate ?? (stated[0] && quotientOf(stated[0]));
  const shown = (scan.isWhole ? tables[0] : undefined)?.flags.filter(
    flags => !(flags & PACKET_FLAGS.hidden),
  );
  const frames: Partial<Stream> = {
    frameRate: rounded(rate, 3),
    exactFrameRate: cadence ? cadence.exactRate : stated[0],
    frameRateMode: cadence && (cadence.isConstant ? 'constant' : 'variable'),
    minFrameRate: rounded(cadence?.minRate, 3),
    maxFrameRate: rounded(cadence?.maxRate, 3),
    frameCount: shown && Math.ceil(shown.length / packetsPerFrame),
  };
  return {frames, packetMs: rate ? 1000 / rate / packetsPerFrame : 0};
};
