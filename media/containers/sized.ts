import {codeAt, viewOf} from '../bytes/bytes';
import type {ContainerReader} from './ContainerFacts';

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
