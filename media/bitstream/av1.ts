import type {BitstreamFacts, HeaderReader} from './BitstreamFacts';
import {masteringReader, readLightLevels, readRegisteredData} from './sei';

const METADATA_UNIT = 5;
const RECORD_MARKER = 0x80;

const METADATA_READERS = [
  undefined,
  readLightLevels,
  masteringReader([0, 1, 2, 3, 4, 5, 6, 7], [2 ** 16, 2 ** 8, 2 ** 14]),
  undefined,
  readRegisteredData,
];

const readUnits = (bytes: Uint8Array, facts: BitstreamFacts) => {
  let at = 0;
  const nextSize = () => {
    let size = 0;
    for (let scale = 1, byte = 0x80; byte & 0x80; scale *= 128) {
      byte = bytes[at++];
      size += (byte & 0x7f) * scale;
    }
    return size;
  };
  while (at < bytes.length) {
    const header = bytes[at];
    const [hasExtension, hasSize] = [header & 4, header & 2];
    at += hasExtension ? 2 : 1;
    const size = hasSize ? nextSize() : bytes.length;
    if (header >> 3 === METADATA_UNIT) {
      METADATA_READERS[bytes[at]]?.(bytes.subarray(at + 1, at + size), facts);
    }
    at += size;
  }
};

export const readAv1: HeaderReader = ({setup, packet}, facts) => {
  readUnits(setup.subarray(setup[0] & RECORD_MARKER ? 4 : 0), facts);
  readUnits(packet, facts);
};
