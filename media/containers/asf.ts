import {codeAt, viewOf} from '../bytes/bytes';
import type {ContainerReader} from './ContainerFacts';

/** The first half of each object's GUID. */
const FILE_PROPERTIES = '\xa1\xdc\xab\x8c\x47\xa9\xcf\x11';
const ENCRYPTIONS = [
  '\xfb\xb3\x11\x22\x23\xbd\xd2\x11',
  '\x14\xe6\x8a\x29\x22\x26\x17\x4c',
];
const DATA_HEADER_BYTES = 50;

export const readAsf: ContainerReader = (_, head) => {
  const view = viewOf(head);
  const numberAt = (offset: number) => Number(view.getBigUint64(offset, true));
  const headerBytes = numberAt(16);
  const header = codeAt(head, 0, headerBytes);
  const isEncrypted = ENCRYPTIONS.some(guid => header.includes(guid));
  const encryption = isEncrypted ? 'Windows Media DRM' : undefined;
  const at = header.indexOf(FILE_PROPERTIES);
  const isBroadcast = head[at + 88] & 1;
  if (at < 0 || isBroadcast) {
    return {encryption};
  }
  const [packets, playTime, prerollMs] = [56, 64, 80].map(offset =>
    numberAt(at + offset),
  );
  const packetBytes = view.getUint32(at + 92, true);
  // Tag editors leave the stated size of the whole file stale.
  const dataEnd = headerBytes + DATA_HEADER_BYTES + packets * packetBytes;
  return {
    encryption,
    promisedBytes: dataEnd,
    durationMs: Math.max(0, playTime / 1e4 - prerollMs),
    endMark: dataEnd - packetBytes,
  };
};
