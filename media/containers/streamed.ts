import {codeAt, viewOf} from '../bytes/bytes';
import {sumOf} from '../numbers';
import type {ContainerReader} from './ContainerFacts';

const TRANSPORT_SYNC = 0x47;
const [SECTOR_BYTES, END_CODE_BYTES] = [2048, 4];
const MAX_OGG_PAGE_BYTES = 65307;
const [OGG_FIRST_PAGE, OGG_LAST_PAGE] = [2, 4];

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
  };
};

/** A DVD's packs each fill a sector. Other program streams promise nothing. */
export const readProgramStream: ContainerReader = ({sizeBytes}, head) => {
  const isInSectors = [0, 1, 2, 3].every(
    i => codeAt(head, i * SECTOR_BYTES) === '\0\0\x01\xba',
  );
  return {cutOff: isInSectors && sizeBytes % SECTOR_BYTES > END_CODE_BYTES};
};

const oggPageAt = (bytes: Uint8Array, at: number) => {
  const body = at + 27 + bytes[at + 26];
  const end = body + sumOf(bytes.subarray(at + 27, body));
  return {flags: bytes[at + 5], serial: codeAt(bytes, at + 14), end};
};

/** The first page of every stream comes before any other page. */
const firstOggSerials = (head: Uint8Array) => {
  const serials = [];
  let page = oggPageAt(head, 0);
  for (; page.flags & OGG_FIRST_PAGE; page = oggPageAt(head, page.end)) {
    serials.push(page.serial);
  }
  return serials;
};

/** A whole file ends with a whole page that is marked as the last. */
export const readOgg: ContainerReader = async (source, head) => {
  const start = Math.max(0, source.sizeBytes - MAX_OGG_PAGE_BYTES);
  const tail = await source.read(start, MAX_OGG_PAGE_BYTES);
  let at = tail.length;
  do {
    at = tail.lastIndexOf('O'.charCodeAt(0), at - 1);
  } while (at > 0 && codeAt(tail, at, 5) !== 'OggS\0');
  if (at < 0) {
    return {};
  }
  const {flags, serial, end} = oggPageAt(tail, at);
  const isChained =
    codeAt(head, 0) === 'OggS' &&
    codeAt(tail, at) === 'OggS' &&
    serial.length === 4 &&
    !firstOggSerials(head).includes(serial);
  return {
    cutOff: !(end <= tail.length && flags & OGG_LAST_PAGE),
    hasFalseLengths: isChained,
    isChained,
  };
};

/** Each tag is followed by its size, so the last four bytes lead to a tag. */
export const readFlash: ContainerReader = async ({read, sizeBytes}) => {
  const tagBytes = viewOf(await read(sizeBytes - 4, 4)).getUint32(0);
  const tag = await read(Math.max(0, sizeBytes - 4 - tagBytes), 4);
  return {cutOff: (viewOf(tag).getUint32(0) & 0xffffff) + 11 !== tagBytes};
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
