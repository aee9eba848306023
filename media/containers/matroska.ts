import {codeAt} from '../bytes/bytes';
import type {ContainerReader} from './ContainerFacts';

const ID = {
  header: 0x0a45dfa3,
  docType: 0x0282,
  segment: 0x08538067,
  info: 0x0549a966,
  writingApp: 0x1741,
};

interface Element {
  body: number;
  /** Infinity when the writer never went back to fill the size in. */
  end: number;
}

/** An EBML number, without the marker bit that gives its length. */
const numberAt = (bytes: Uint8Array, at: number) => {
  const length = Math.clz32(bytes[at]) - 23;
  let value = bytes[at] & (0xff >> length);
  let isUnknown = value === 0xff >> length;
  for (let i = 1; i < length; i++) {
    value = 256 * value + bytes[at + i];
    isUnknown &&= bytes[at + i] === 0xff;
  }
  return {value: isUnknown ? Infinity : value, next: at + length};
};

const findElement = (
  bytes: Uint8Array,
  [wanted, ...inner]: number[],
  parent: Element = {body: 0, end: Infinity},
): Element | undefined => {
  for (let at = parent.body; at < Math.min(parent.end, bytes.length);) {
    const id = numberAt(bytes, at);
    const size = numberAt(bytes, id.next);
    const element = {body: size.next, end: size.next + size.value};
    if (id.value === wanted) {
      return inner.length > 0 ? findElement(bytes, inner, element) : element;
    }
    at = element.end;
  }
  return undefined;
};

export const readMatroska: ContainerReader = (_, head) => {
  const asciiAt = (...path: number[]) => {
    const found = findElement(head, path);
    const text = found && codeAt(head, found.body, found.end - found.body);
    return /^[ -~]+/.exec(text ?? '')?.[0];
  };
  const end = findElement(head, [ID.segment])?.end;
  return {
    container: asciiAt(ID.header, ID.docType) === 'webm' ? 'webm' : 'matroska',
    encoder: asciiAt(ID.segment, ID.info, ID.writingApp),
    promisedBytes: Number.isFinite(end) ? end : undefined,
  };
};
