import {windows1252toString} from '@exodus/bytes/single-byte.js';
import {utf8toString} from '@exodus/bytes/utf8.js';
import type {Tags} from '../../model/image';

export type TagEntry = [name: string, value: string | number];

const MAX_VALUE_CHARACTERS = 10_000;

/** UTF-8 where it is that, and otherwise what older programs wrote. */
export const textOf = (bytes: Uint8Array) => {
  try {
    return utf8toString(bytes);
  } catch {
    return windows1252toString(bytes);
  }
};

export const binaryValue = (length: number) => `(${length} bytes)`;

/** Without the padding that cameras add, and not too long to show. */
export const tidied = (text: string) => {
  const trimmed = text.replace(/\0/g, ' ').trim();
  return trimmed.length > MAX_VALUE_CHARACTERS
    ? `${trimmed.slice(0, MAX_VALUE_CHARACTERS).replace(/[\ud800-\udbff]$/, '')}…`
    : trimmed;
};

/** Empty tags are left out. A name that comes again is numbered. */
export const tagsOf = (entries: TagEntry[]): Tags => {
  const tags = new Map<string, string | number>();
  const counts = new Map<string, number>();
  for (const [name, value] of entries) {
    if (value !== '' && tags.get(name) !== value) {
      const count = (counts.get(name) ?? 0) + 1;
      counts.set(name, count);
      tags.set(count > 1 ? `${name} ${count}` : name, value);
    }
  }
  return Object.fromEntries(tags);
};
