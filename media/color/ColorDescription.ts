import type {Stream} from '../model/mediaInfo';
import type {Phrase} from '../phrase';
import type {Matrix} from './matrix';
import {messages} from './messages';
import {isHdr, PQ, type Curve} from './transfer';
import {isKnownMatrix} from './ycbcr';

/** In FFmpeg's names. */
export interface ColorTags {
  /** For an RGB picture, it gives the scopes their luma and chroma. */
  matrix: string;
  range: 'limited' | 'full';
  transfer: string;
  primaries: string;
}

/** What a picture's codes mean. */
export interface ColorDescription extends ColorTags {
  /** The tags that the file lacks, for which convention stands in. */
  assumed?: (keyof ColorTags)[];
  /** An ICC profile's own. Drawing prefers them to the transfer and primaries. */
  profile?: {toXyzD50: Matrix; curves: [Curve, Curve, Curve]};
  /** Why no reading can be taken. Such a picture is drawn in grey. */
  unreadable?: Phrase;
}

export const SRGB: ColorDescription = {
  matrix: 'bt709',
  range: 'full',
  transfer: 'iec61966-2-1',
  primaries: 'bt709',
};

const conventionFor = (stream: Partial<Stream>): ColorTags => {
  const {width = 0, height = 0, transfer = 'bt709', colorSpace} = stream;
  const range = colorSpace === 'gbr' ? 'full' : 'limited';
  if (
    isHdr(transfer) ||
    stream.primaries === 'bt2020' ||
    colorSpace === 'bt2020nc'
  ) {
    return {matrix: 'bt2020nc', range, transfer, primaries: 'bt2020'};
  }
  const isHd = width >= 1280 || height > 576;
  const sd = height === 576 || height === 288 ? 'bt470bg' : 'smpte170m';
  const system =
    isHd || colorSpace === 'gbr' || colorSpace === 'bt709' ? 'bt709' : sd;
  return {matrix: system, range, transfer, primaries: system};
};

export const colorOfStream = (stream: Partial<Stream>): ColorDescription => {
  // Without a compatible base layer, the pixels are in Dolby's own IPT.
  if (stream.dolbyVision?.compatibilityId === 0) {
    const {profile} = stream.dolbyVision;
    return {
      matrix: 'ipt-c2',
      range: 'full',
      transfer: PQ,
      primaries: 'bt2020',
      unreadable: messages.dolbyVisionIpt({profile}),
    };
  }
  const convention = conventionFor(stream);
  const stated = {
    matrix: stream.colorSpace === 'gbr' ? convention.matrix : stream.colorSpace,
    range: stream.colorRange,
    transfer: stream.transfer,
    primaries: stream.primaries,
  };
  const matrix = stream.pixelFormat?.startsWith('xyz')
    ? 'XYZ'
    : (stated.matrix ?? convention.matrix);
  return {
    matrix,
    range: stated.range ?? convention.range,
    transfer: convention.transfer,
    primaries: stated.primaries ?? convention.primaries,
    assumed: (Object.keys(stated) as (keyof ColorTags)[]).filter(
      tag => !stated[tag],
    ),
    unreadable: isKnownMatrix(matrix)
      ? undefined
      : messages.unknownMatrix({matrix}),
  };
};
