import {Bits} from '../bytes/Bits';
import {viewOf} from '../bytes/bytes';
import type {HeaderReader} from './BitstreamFacts';

const SYNC_WORD = 0x0b77;
const LAST_AC3_VERSION = 10;
const TRUEHD_SYNC = 0xf8726fba;
const [INDEPENDENT, DEPENDENT, CONVERTED] = [0, 1, 2];

/** The names are those of ETSI TS 102 366, annex E. */
const readFrameShape = (bits: Bits) => {
  const strmtyp = bits.skip(16).read(2);
  const fscod = bits.skip(14).read(2);
  const numblkscod = bits.read(2);
  const blocks = fscod === 3 ? 6 : [1, 2, 3, 6][numblkscod];
  const [acmod, lfeon] = [bits.read(3), bits.flag()];
  const programmes = acmod === 0 ? 2 : 1;
  return {strmtyp, fscod, blocks, acmod, lfeon, programmes};
};

type FrameShape = ReturnType<typeof readFrameShape>;

const skipOptionals = (bits: Bits, count: number, size: number) => {
  for (let i = 0; i < count; i++) {
    bits.skipOptional(size);
  }
};

const skipMixing = (bits: Bits, shape: FrameShape) => {
  const {acmod, blocks, programmes} = shape;
  if (acmod > 2) {
    bits.skip(2 + (acmod & 1 ? 6 : 0) + (acmod & 4 ? 6 : 0));
  }
  skipOptionals(bits, Number(shape.lfeon), 5);
  if (shape.strmtyp !== INDEPENDENT) {
    return;
  }
  skipOptionals(bits, programmes + 1, 6);
  const mixdef = bits.read(2);
  bits.skip(mixdef === 3 ? 8 * (bits.read(5) + 2) : [0, 5, 12][mixdef]);
  skipOptionals(bits, acmod < 2 ? programmes : 0, 14);
  if (bits.flag()) {
    bits.skip(blocks === 1 ? 5 : 0);
    skipOptionals(bits, blocks === 1 ? 0 : blocks, 5);
  }
};

/** The flag for object audio stands behind every optional field of the header. */
const hasObjects = (frame: Uint8Array) => {
  const bits = new Bits(frame);
  const shape = readFrameShape(bits);
  const {strmtyp, acmod, blocks, programmes} = shape;
  bits.skip(5);
  for (let i = 0; i < programmes; i++) {
    bits.skip(5).skipOptional(8);
  }
  skipOptionals(bits, Number(strmtyp === DEPENDENT), 16);
  if (bits.flag()) {
    skipMixing(bits, shape);
  }
  if (bits.flag()) {
    bits.skip(5 + (acmod === 2 ? 4 : 0) + (acmod >= 6 ? 2 : 0));
    skipOptionals(bits, programmes, 8);
    bits.skip(Number(shape.fscod < 3));
  }
  bits.skip(Number(strmtyp === INDEPENDENT && blocks !== 6));
  if (strmtyp === CONVERTED && (blocks === 6 || bits.flag())) {
    bits.skip(6);
  }
  return bits.flag() && bits.skip(13).flag();
};

const readDialnorm = (frame: Uint8Array) => {
  const bits = new Bits(frame);
  if (frame[5] >> 3 > LAST_AC3_VERSION) {
    return bits.skip(45).read(5);
  }
  const acmod = bits.skip(48).read(3);
  const mixLevels = [acmod & 1 && acmod > 1, acmod & 4, acmod === 2];
  return bits.skip(2 * mixLevels.filter(Boolean).length + 1).read(5);
};

export const readAc3: HeaderReader = ({packet}, facts) => {
  if (viewOf(packet).getUint16(0) === SYNC_WORD) {
    facts.dialnorm = -(readDialnorm(packet) || 31);
  }
};

/** The objects are in a packet's first frame or, with 7.1, in its last. */
export const readEac3: HeaderReader = (start, facts) => {
  readAc3(start, facts);
  const {packet} = start;
  const view = viewOf(packet);
  for (let at = 0; at >= 0; at = packet.indexOf(SYNC_WORD >> 8, at + 1)) {
    const end = at + 2 * ((view.getUint16(at + 2) & 0x7ff) + 1);
    if (
      view.getUint16(at) === SYNC_WORD &&
      (at === 0 || end === packet.length) &&
      packet[at + 5] >> 3 > LAST_AC3_VERSION &&
      hasObjects(packet.subarray(at))
    ) {
      facts.objectAudio = 'Dolby Atmos';
    }
  }
};

/** Atmos is a fourth substream, with the flag for a 16-channel presentation. */
export const readTrueHd: HeaderReader = ({packet}, facts) => {
  const hasMajorSync = viewOf(packet).getUint32(4) === TRUEHD_SYNC;
  if (hasMajorSync && packet[20] >> 4 === 4 && packet[21] & 0x80) {
    facts.objectAudio = 'Dolby Atmos';
  }
};
