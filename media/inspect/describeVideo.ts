import type {CodingFacts} from '../core/probeOperations';
import {describeColor} from '../hdr/describeColor';
import type {Rational, Stream} from '../model/mediaInfo';
import {ratioOf} from '../ratio';
import {known} from './known';
import type {Track} from './Scan';

/** By the shifts across and down. */
const SUBSAMPLINGS: Record<string, string | undefined> = {
  '0,0': '4:4:4',
  '0,1': '4:4:0',
  '1,0': '4:2:2',
  '1,1': '4:2:0',
  '2,0': '4:1:1',
  '2,2': '4:1:0',
};
const MPEG2_LEVELS: Record<number, string | undefined> = {
  2: 'High',
  4: 'High',
  5: 'Main',
  6: 'High 1440',
  8: 'Main',
  10: 'Low',
};
const LEVELS: Record<
  string,
  ((code: number) => string | undefined) | undefined
> = {
  h264: code => (code === 9 ? '1b' : code > 0 ? String(code / 10) : undefined),
  hevc: code => (code > 0 ? String(Math.round(code / 3) / 10) : undefined),
  av1: code => (code < 24 ? `${2 + (code >> 2)}.${code & 3}` : undefined),
  mpeg4: code =>
    code === 8 ? '0' : code > 0 && code < 7 ? String(code) : undefined,
  mpeg2video: code => MPEG2_LEVELS[code],
};
const NEVER_INTERLACED = ['vp8', 'vp9', 'av1', 'theora', 'mpeg1video'];

/** By `AVFieldOrder`. The last two name the first field as it is stored. */
const FIELD_ORDERS = [
  undefined,
  undefined,
  'topFirst',
  'bottomFirst',
  'topFirst',
  'bottomFirst',
] as const;

/** Interlaced pictures can be coded as frames, so a word for interlace wins. */
const scanOf = ({container, bitstream, codec = ''}: Track): Partial<Stream> => {
  const fieldOrder =
    FIELD_ORDERS[bitstream.fieldOrder ?? 0] ??
    FIELD_ORDERS[container.fieldOrder ?? 0];
  if (fieldOrder) {
    return {scanType: 'interlaced', fieldOrder};
  }
  const isProgressive =
    bitstream.fieldOrder ||
    container.fieldOrder ||
    NEVER_INTERLACED.includes(codec);
  return {
    scanType: bitstream.scanType ?? (isProgressive ? 'progressive' : undefined),
  };
};

const orientationOf = ([a, b, , c, d]: number[] = [1, 0, 0, 0, 1]) => {
  const isMirrored = a * d - b * c < 0;
  const degrees = (Math.atan2(-c, d) * 180) / Math.PI;
  return {
    rotation: (Math.round(degrees) + 360) % 360,
    isMirrored: isMirrored || undefined,
  };
};

const pixelsOf = ({pixels}: CodingFacts): Partial<Stream> | undefined => {
  if (!pixels) {
    return undefined;
  }
  const isRgb = pixels.isRgb || pixels.name === 'pal8';
  const subsampling =
    pixels.components < 3 ? '4:0:0' : SUBSAMPLINGS[pixels.chromaShift.join()];
  return {
    // The `j` is an old way to say full range, which FFmpeg is giving up.
    pixelFormat: pixels.name.replace('yuvj', 'yuv'),
    bitDepth: pixels.bitDepth,
    chromaSubsampling: isRgb ? 'RGB' : subsampling,
    hasAlpha: (pixels.hasAlpha && pixels.name !== 'pal8') || undefined,
  };
};

/** `frameAspect` is the display aspect, where the container states that in place of the pixels'. */
export const describeVideo = (
  track: Track,
  frameAspect?: Rational,
): Partial<Stream> => {
  const {bitstream, codec = '', stereoLayout} = track;
  const coding = {...track.container, ...known(bitstream)};
  const {width = 0, height = 0, level} = coding;
  const pixelAspect =
    track.pixelAspect ??
    (frameAspect &&
      ratioOf(frameAspect.num * height, frameAspect.den * width)) ??
    coding.pixelAspect;
  const {num, den} = pixelAspect ?? {num: 1, den: 1};
  const pixels = pixelsOf(coding);
  return {
    profile: coding.profile,
    level: level === undefined ? undefined : LEVELS[codec]?.(level),
    tier: bitstream.tier,
    width: coding.width,
    height: coding.height,
    pixelAspect: pixelAspect && ratioOf(num, den),
    displayAspect: ratioOf(width * num, height * den),
    ...orientationOf(track.displayMatrix),
    ...scanOf(track),
    ...pixels,
    // WebM keeps alpha beside the picture, where the codec knows nothing of it.
    ...(track.tags.alpha_mode === '1' && {hasAlpha: true}),
    ...describeColor(track, pixels?.bitDepth),
    referenceFrames: bitstream.referenceFrames,
    entropyCoding: bitstream.entropyCoding,
    hasClosedCaptions: bitstream.hasClosedCaptions,
    stereoLayout: /^(2D|unspecified)$/.test(stereoLayout ?? '')
      ? undefined
      : stereoLayout,
    projection:
      track.projection === 'rectilinear' ? undefined : track.projection,
    encoderSettings: bitstream.encoderSettings,
  };
};
