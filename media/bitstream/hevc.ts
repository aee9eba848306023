import {Bits} from '../bytes/Bits';
import type {BitstreamFacts, HeaderReader} from './BitstreamFacts';
import {forEachNalUnit, payloadOf} from './nalUnits';
import {readSei} from './sei';

const [SEQUENCE_SET, PREFIX_SEI, DOLBY_VISION_RPU] = [33, 39, 62];

/** Only the profile_tier_level, since FFmpeg reads the rest without decoding. */
const readSequenceSet = (bits: Bits, facts: BitstreamFacts) => {
  facts.tier = bits.skip(10).flag() ? 'High' : 'Main';
  const [isProgressive, isInterlaced] = [bits.skip(37).flag(), bits.flag()];
  if (isProgressive !== isInterlaced) {
    facts.scanType = isInterlaced ? 'interlaced' : 'progressive';
  }
};

export const readHevc: HeaderReader = (start, facts) =>
  forEachNalUnit(start, 'hvcC', unit => {
    const type = (unit[0] >> 1) & 63;
    const isBaseLayer = (unit[0] & 1) === 0 && unit[1] < 8;
    if (type === SEQUENCE_SET && isBaseLayer) {
      readSequenceSet(new Bits(payloadOf(unit, 2)), facts);
    } else if (type === PREFIX_SEI && isBaseLayer) {
      readSei(payloadOf(unit, 2), facts);
    } else if (type === DOLBY_VISION_RPU) {
      facts.hasDolbyVisionRpu = true;
    }
  });
