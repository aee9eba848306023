import type {Stream} from '../model/mediaInfo';
import {sumOf} from '../numbers';
import {messages} from './messages';
import {channelCount} from './programme';

/** SMPTE's orders. Four or eight channels can be too many things. */
const USUAL_ORDERS: Record<number, string | undefined> = {
  1: 'FC',
  2: 'FL FR',
  5: 'FL FR FC SL SR',
  6: 'FL FR FC LFE SL SR',
};

/** Bits of FFmpeg's channel mask that its meter weighs by 1, 1.41 and 0. */
const PLAIN_BITS = [0, 1, 2, 6, 7, 11, 12, 13, 14];
const SURROUND_BITS = [4, 5, 9, 10];
const IGNORED_BITS = [3];

/**
 * BS.1770 raises only the channels beside the listener, and libavfilter also
 * those behind. This gives each channel a place that has the right weight.
 */
const weighedBits = (positions: string[]) => {
  const beside = positions.includes('SL') ? /^(SD?|W)[LR]$/ : /^B[LR]$/;
  const [plain, surround, ignored] = [
    PLAIN_BITS,
    SURROUND_BITS,
    IGNORED_BITS,
  ].map(bits => [...bits]);
  const bits = positions.flatMap(position => {
    const heard = beside.test(position) ? surround : plain;
    return (position === 'LFE' ? ignored : heard).splice(0, 1);
  });
  return bits.length === positions.length ? bits : undefined;
};

const joiningFilters = (streams: Stream[], bits: number[]) => {
  const mask = sumOf(bits.map(bit => 2 ** bit)).toString(16);
  const places = bits.map(bit => bits.filter(other => other < bit).length);
  const pans = streams.map(({channels = 0}, track) => {
    // With gains of 1, FFmpeg 5.1 remixes the channels. Polarity is not heard.
    const routes = places
      .splice(0, channels)
      .map((to, i) => `|c${to}=-1*c${i}`);
    return `[in${track}]aformat=fltp,pan=0x${mask}${routes.join('')}[track${track}];`;
  });
  const tracks = streams.map((_, track) => `[track${track}]`);
  return `${[...pans, ...tracks].join('')}amix=${tracks.length}:normalize=0`;
};

/**
 * Filters that lay the tracks' channels side by side. Loudness can be taken
 * from them only where the file or custom tells each channel's loudspeaker.
 */
export const routingOf = (streams: Stream[]) => {
  const count = channelCount(streams);
  const stated = streams.flatMap(
    stream => stream.channelPositions?.split(' ') ?? [],
  );
  // A downmix beside the full mix is a second programme.
  const isStated =
    count > 2 && new Set(stated).size === count && !stated.includes('DL');
  const order = isStated ? stated.join(' ') : USUAL_ORDERS[count];
  const bits = order ? weighedBits(order.split(' ')) : undefined;
  const isRouted = streams.length > 1 || (count > 2 && bits !== undefined);
  const assumption =
    order && count > 2 && !isStated
      ? messages.assumedOrder({order})
      : undefined;
  return {
    isRouted,
    filters: isRouted
      ? joiningFilters(streams, bits ?? [...Array(count).keys()])
      : '[in0]anull',
    isWeighed: bits !== undefined,
    note: bits ? assumption : messages.unknownLayout({count}),
  };
};
