import {codeAt, indexOfCode, viewOf} from '../bytes/bytes';
import {startOfZeroTail} from '../bytes/zeros';
import type {ContainerReader} from './ContainerFacts';

const TRANSPORT_SYNC = 0x47;
/** The key in an FLV's metadata, with the type of the number that follows. */
const FLASH_DURATION = '\x08duration\0';
const SECTOR_BYTES = 2048;
const END_CODE = '\0\0\x01\xb9';

/** The PIDs whose first packets are marked as scrambled. */
const scrambledIn = (head: Uint8Array, first: number, packetBytes: number) => {
  const scrambled: Record<number, string> = {};
  for (let at = first; head[at] === TRANSPORT_SYNC; at += packetBytes) {
    const isDamaged = head[at + 1] & 0x80;
    if (!isDamaged && head[at + 3] & 0x80) {
      scrambled[((head[at + 1] & 0x1f) << 8) | head[at + 2]] = 'Scrambled';
    }
  }
  return scrambled;
};

/** Blu-ray and AVCHD put four bytes of time before each packet. */
export const readTransportStream: ContainerReader = ({sizeBytes}, head) => {
  const shapes = [
    {container: 'mpegts', packetBytes: 188, sync: 0},
    {container: 'm2ts', packetBytes: 192, sync: 4},
  ];
  const shape = shapes.find(({packetBytes, sync}) =>
    [0, 1, 2].every(i => head[sync + i * packetBytes] === TRANSPORT_SYNC),
  );
  return {
    container: shape?.container,
    cutOff: shape && sizeBytes % shape.packetBytes !== 0,
    trackEncryptions: shape && scrambledIn(head, shape.sync, shape.packetBytes),
  };
};

/** A DVD's packs each fill a sector. Other program streams promise nothing. */
export const readProgramStream: ContainerReader = async (source, head) => {
  const isInSectors = [0, 1, 2, 3].every(
    i => codeAt(head, i * SECTOR_BYTES) === '\0\0\x01\xba',
  );
  // Discs pad with zeros after the end code.
  const dataEnd = await startOfZeroTail(source);
  const last = await source.read(dataEnd - END_CODE.length, END_CODE.length);
  return {
    cutOff: isInSectors && source.sizeBytes % SECTOR_BYTES > END_CODE.length,
    endMark: codeAt(last, 0) === END_CODE ? undefined : dataEnd,
  };
};

/** Each tag is followed by its size, so the last four bytes lead to a tag. */
export const readFlash: ContainerReader = async ({read, sizeBytes}, head) => {
  const tagBytes = viewOf(await read(sizeBytes - 4, 4)).getUint32(0);
  const tag = await read(Math.max(0, sizeBytes - 4 - tagBytes), 4);
  const stated = indexOfCode(head, FLASH_DURATION, 0);
  return {
    cutOff: (viewOf(tag).getUint32(0) & 0xffffff) + 11 !== tagBytes,
    isLengthGuessed: stated < 0 || !head[stated + FLASH_DURATION.length],
  };
};

/** The Xing header in the first frame counts the bytes, and LAME signs it. */
export const readMpegAudio: ContainerReader = async (source, head) => {
  const id3Bytes =
    codeAt(head, 0, 3) === 'ID3'
      ? 10 + head.subarray(6, 10).reduce((sum, byte) => 128 * sum + byte, 0)
      : 0;
  const frame = await source.read(id3Bytes, 256);
  const at = codeAt(frame, 0, 48).search(/Xing|Info/);
  if (at < 0) {
    return {};
  }
  const [hasFrames, hasBytes] = [frame[at + 7] & 1, frame[at + 7] & 2];
  const bytes = viewOf(frame).getUint32(at + (hasFrames ? 12 : 8));
  // Some encoders count the ID3 tag too.
  const isWhole = bytes === source.sizeBytes;
  return {
    promisedBytes: hasBytes && !isWhole ? id3Bytes + bytes : undefined,
    encoder: /LAME\d\.\d+/.exec(codeAt(frame, at, 140))?.[0],
  };
};
