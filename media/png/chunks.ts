import {bytesOfCode, joinBytes, viewOf} from '../bytes/bytes';

export const PNG_SIGNATURE = bytesOfCode('\x89PNG\r\n\x1a\n');

/** Bit by bit, which suits small chunks. The core sums the pixels' own. */
const crc32 = (bytes: Uint8Array) => {
  let crc = -1;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) {
      crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    }
  }
  return ~crc >>> 0;
};

export const uint32Bytes = (value: number) => {
  const bytes = new Uint8Array(4);
  viewOf(bytes).setUint32(0, value);
  return bytes;
};

export const pngChunk = (type: string, ...data: Uint8Array[]) => {
  const body = joinBytes([bytesOfCode(type), ...data]);
  return joinBytes([
    uint32Bytes(body.length - 4),
    body,
    uint32Bytes(crc32(body)),
  ]);
};
