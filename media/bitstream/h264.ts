import {Bits} from '../bytes/Bits';
import {ratioOf} from '../ratio';
import type {BitstreamFacts, HeaderReader} from './BitstreamFacts';
import {forEachNalUnit, payloadOf} from './nalUnits';
import {readSei} from './sei';

const [SEI, SEQUENCE_SET, PICTURE_SET] = [6, 7, 8];
const PROFILES_WITHOUT_CHROMA_FORMAT = [66, 77, 88];
const CUSTOM_ASPECT = 255;
const RGB_MATRIX = 0;
/** Table E-1 of ITU-T H.264. */
const ASPECT_WIDTHS = [
  0, 1, 12, 10, 16, 40, 24, 20, 32, 80, 18, 15, 64, 160, 4, 3, 2,
];
const ASPECT_HEIGHTS = [
  0, 1, 11, 11, 11, 33, 11, 11, 11, 33, 11, 11, 33, 99, 3, 2, 1,
];

const skipScalingList = (bits: Bits, size: number) => {
  for (let i = 0, scale = 8; i < size && scale !== 0; i++) {
    const code = bits.golomb();
    scale = (scale + (code % 2 ? (code + 1) / 2 : -code / 2)) & 255;
  }
};

const readChromaFormat = (bits: Bits, facts: BitstreamFacts) => {
  const format = bits.golomb();
  const is444 = format === 3;
  if (format === 0 && facts.pixels) {
    facts.pixels = {...facts.pixels, components: 1};
  }
  bits
    .skip(is444 ? 1 : 0)
    .skipGolombs(2)
    .skip(1);
  const lists = bits.flag() ? (is444 ? 12 : 8) : 0;
  for (let i = 0; i < lists; i++) {
    if (bits.flag()) {
      skipScalingList(bits, i < 6 ? 16 : 64);
    }
  }
};

const skipPictureOrder = (bits: Bits) => {
  const type = bits.golomb();
  if (type === 0) {
    bits.golomb();
  } else if (type === 1) {
    bits.skipGolombs(bits.skip(1).skipGolombs(2).golomb());
  }
};

const readUsability = (bits: Bits, facts: BitstreamFacts) => {
  if (bits.flag()) {
    const code = bits.read(8);
    facts.pixelAspect =
      code === CUSTOM_ASPECT
        ? ratioOf(bits.read(16), bits.read(16))
        : ratioOf(ASPECT_WIDTHS[code], ASPECT_HEIGHTS[code]);
  }
  if (bits.skipOptional(1).flag()) {
    facts.range = bits.skip(3).flag() ? 2 : 1;
    if (bits.flag()) {
      facts.primaries = bits.read(8);
      facts.transfer = bits.read(8);
      facts.matrix = bits.read(8);
    }
  }
  if (bits.skipGolombs(bits.flag() ? 2 : 0).flag()) {
    const ticksPerField = bits.read(32);
    facts.frameRate = ratioOf(bits.read(32), 2 * ticksPerField);
  }
};

/** Section 7.3.2.1.1 of ITU-T H.264. */
const readSequenceSet = (bits: Bits, facts: BitstreamFacts) => {
  const profile = bits.read(8);
  bits.skip(16).golomb();
  if (!PROFILES_WITHOUT_CHROMA_FORMAT.includes(profile)) {
    readChromaFormat(bits, facts);
  }
  skipPictureOrder(bits.skipGolombs(1));
  facts.referenceFrames = bits.golomb();
  const hasOnlyFrames = bits.skip(1).skipGolombs(2).flag();
  const isCropped = bits.skip(hasOnlyFrames ? 1 : 2).flag();
  if (bits.skipGolombs(isCropped ? 4 : 0).flag()) {
    readUsability(bits, facts);
  }
  if (facts.matrix === RGB_MATRIX && facts.pixels?.name.startsWith('yuv444')) {
    const name = facts.pixels.name.replace('yuv444', 'gbr');
    facts.pixels = {...facts.pixels, name, isRgb: true};
  }
};

export const readH264: HeaderReader = (start, facts) =>
  forEachNalUnit(start, 'avcC', unit => {
    const type = unit[0] & 31;
    if (type === SEQUENCE_SET) {
      readSequenceSet(new Bits(payloadOf(unit, 1)), facts);
    } else if (type === PICTURE_SET) {
      const isCabac = new Bits(unit).skip(8).skipGolombs(2).flag();
      facts.entropyCoding = isCabac ? 'CABAC' : 'CAVLC';
    } else if (type === SEI) {
      readSei(payloadOf(unit, 1), facts);
    }
  });
