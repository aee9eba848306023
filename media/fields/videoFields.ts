import {uprightSize} from '../inspect/mainStream';
import type {Rational, Stream} from '../model/mediaInfo';
import {roundTo} from '../numbers';
import {quotientOf} from '../ratio';
import {colorEntry} from './hdrFields';
import type {FieldValue, Notation} from './Field';
import {CHOICE, COUNT, FLAG, prefixed, streamFields} from './mediaField';
import {messages} from './messages';
import {CODEC, DURATION, TRACK_ENTRIES} from './trackFields';

/** `16:9` where whole numbers up to `maxTerm` give the ratio, or else `2.39:1`. */
const ratioEntry = (
  maxTerm: number,
  of: (stream: Stream) => Rational | undefined,
) => ({
  ...COUNT,
  read: (stream: Stream) => {
    const ratio = of(stream);
    return ratio && roundTo(quotientOf(ratio), 6);
  },
  format: (value: FieldValue, notation: Notation) => {
    const ratio = Number(value);
    for (let den = 1; den <= maxTerm; den++) {
      const num = Math.round(ratio * den);
      if (Math.abs(num / den - ratio) < 1e-6 && num <= 2 * maxTerm) {
        return `${num}:${den}`;
      }
    }
    return `${notation.number(ratio, 2, 3)}:1`;
  },
});

const shownSizeNote = (stream: Stream) => {
  const {width = 0, pixelAspect = {num: 1, den: 1}} = stream;
  const {width: across = 0, height: down = 0} = uprightSize({
    ...stream,
    width: Math.round(width * quotientOf(pixelAspect)),
  });
  return across === width && down === stream.height
    ? undefined
    : messages.shownAs({width: String(across), height: String(down)});
};

export const videoFields = streamFields('video', {
  codec: CODEC,
  resolution: {
    pro: false,
    read: ({width, height}) =>
      width && height ? `${width} × ${height}` : undefined,
    note: shownSizeNote,
  },
  ...prefixed('video', {durationMs: DURATION}),
  width: {unit: 'pixels', pro: false, isListed: false},
  height: {unit: 'pixels', pro: false, isListed: false},
  profile: {},
  level: {},
  tier: {},
  frameRate: {
    unit: 'framesPerSecond',
    note: ({frameRateMode, exactFrameRate: exact}) =>
      frameRateMode === 'variable'
        ? messages.average()
        : exact && exact.den > 1
          ? `${exact.num}/${exact.den}`
          : undefined,
  },
  frameRateMode: CHOICE,
  minFrameRate: {unit: 'framesPerSecond'},
  maxFrameRate: {unit: 'framesPerSecond'},
  frameCount: COUNT,
  bitrate: {unit: 'bitsPerSecond'},
  scanType: CHOICE,
  fieldOrder: CHOICE,
  bitDepth: {unit: 'bits'},
  chromaSubsampling: {},
  hasAlpha: FLAG,
  colorSpace: colorEntry('colorSpace', 'matrix'),
  colorRange: colorEntry('colorRange', 'range'),
  displayAspect: {
    ...ratioEntry(16, stream => stream.displayAspect),
    note: ({pixelAspect, rotation = 0}) =>
      rotation % 180
        ? messages.beforeRotation()
        : pixelAspect
          ? undefined
          : messages.squarePixels(),
  },
  pixelAspect: ratioEntry(99, stream => stream.pixelAspect),
  rotation: {
    unit: 'degrees',
    note: ({rotation}) => (rotation ? messages.clockwise() : undefined),
  },
  isMirrored: FLAG,
  stereoLayout: {},
  projection: {},
  hasClosedCaptions: FLAG,
  pixelFormat: {},
  referenceFrames: COUNT,
  entropyCoding: {},
  ...prefixed('video', TRACK_ENTRIES),
  encoderSettings: {},
});
