import {bytesOfCode, joinBytes} from '../bytes/bytes';
import {bigEndian} from '../bytes/Cursor';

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

export const pngChunk = (type: string, ...data: Uint8Array[]) => {
  const body = joinBytes([bytesOfCode(type), ...data]);
  return joinBytes([
    bigEndian(4, body.length - 4),
    body,
    bigEndian(4, crc32(body)),
  ]);
};
