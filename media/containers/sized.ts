import {codeAt, viewOf} from '../bytes/bytes';
import type {ContainerReader} from './ContainerFacts';

const ASF_FILE_PROPERTIES = '\xa1\xdc\xab\x8c\x47\xa9\xcf\x11';
const MAX_CAF_CHUNKS = 64;

export const readAiff: ContainerReader = (_, head) => ({
  containerProfile: codeAt(head, 8) === 'AIFC' ? 'AIFF-C' : undefined,
  // Less the byte of padding that some programs leave out.
  promisedBytes: 8 + viewOf(head).getUint32(4) - 1,
});

export const readWave64: ContainerReader = (_, head) => {
  const size = Number(viewOf(head).getBigUint64(16, true));
  return {promisedBytes: Number.isSafeInteger(size) ? size : undefined};
};

export const readAsf: ContainerReader = (_, head) => {
  const at = codeAt(head, 0, head.length).indexOf(ASF_FILE_PROPERTIES);
  const isBroadcast = head[at + 88] & 1;
  if (at < 0 || isBroadcast) {
    return {};
  }
  const [promisedBytes, playTime, prerollMs] = [40, 64, 80].map(offset =>
    Number(viewOf(head).getBigUint64(at + offset, true)),
  );
  return {promisedBytes, durationMs: Math.max(0, playTime / 1e4 - prerollMs)};
};

export const readCaf: ContainerReader = async source => {
  for (let i = 0, at = 8; i < MAX_CAF_CHUNKS; i++) {
    const header = await source.read(at, 12);
    const size = Number(viewOf(header).getBigInt64(4));
    at += 12 + Math.max(0, size);
    if (codeAt(header, 0) === 'data') {
      return {promisedBytes: at};
    }
  }
  return {};
};

/** Every DV frame is a whole number of blocks of 12,000 bytes. */
export const readDv: ContainerReader = ({sizeBytes}) => ({
  cutOff: sizeBytes % 12000 !== 0,
});
