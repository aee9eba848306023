import {utf16toStringLoose} from '@exodus/bytes/utf16.js';
import {codeAt, viewOf} from '../../bytes/bytes';
import {Cursor} from '../../bytes/Cursor';
import {textOf, tidied} from '../tags/text';

export const HEADER_BYTES = 128;
const MAX_TAGS = 200;

export interface ProfileTag {
  name: string;
  offset: number;
  /** From its type's signature on. */
  data: Uint8Array;
}

/** The whole tags of an ICC profile, or none if this is not one. */
export const tagsOfProfile = (profile: Uint8Array): ProfileTag[] => {
  if (profile.length < HEADER_BYTES + 4 || codeAt(profile, 36) !== 'acsp') {
    return [];
  }
  const table = new Cursor(profile, HEADER_BYTES);
  const count = Math.min(
    table.uint(4),
    MAX_TAGS,
    Math.floor(table.remaining / 12),
  );
  return table
    .list(count, () => [table.code(), table.uint(4), table.uint(4)] as const)
    .filter(
      ([, offset, length]) => length >= 8 && offset + length <= profile.length,
    )
    .map(([name, offset, length]) => ({
      name,
      offset,
      data: profile.subarray(offset, offset + length),
    }));
};

export const tagData = (tags: ProfileTag[], name: string) =>
  tags.find(tag => tag.name === name)?.data;

/** The texts of a multilingual tag, English first. */
const translationsOf = (data: Uint8Array) => {
  const view = viewOf(data);
  const length = Math.min(view.getUint32(8), (data.length - 16) / 12, MAX_TAGS);
  return Array.from({length}, (_, index) => 16 + 12 * index)
    .sort(
      (a, b) => +(codeAt(data, b, 2) === 'en') - +(codeAt(data, a, 2) === 'en'),
    )
    .map(at =>
      data.subarray(view.getUint32(at + 8)).subarray(0, view.getUint32(at + 4)),
    );
};

export const textOfTag = (data: Uint8Array = new Uint8Array()) => {
  const type = codeAt(data, 0);
  if (type === 'mluc' && data.length >= 28) {
    const [text = new Uint8Array()] = translationsOf(data);
    return tidied(
      utf16toStringLoose(text.subarray(0, text.length & ~1), 'uint8-be'),
    );
  }
  const start = type === 'desc' ? 12 : type === 'text' ? 8 : data.length;
  return tidied(textOf(new Cursor(data.subarray(start)).terminated()));
};
