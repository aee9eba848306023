import {codeAt} from '../../bytes/bytes';
import {Cursor} from '../../bytes/Cursor';
import {Directory} from '../tiff/Directory';
import {TAG} from '../tiff/tags';
import {readTagGroups, standardName} from './exif';
import type {ReadTag} from './exifValues';
import {textOf, tidied, type TagEntry} from './text';

const RECORDS_RESOURCE = 0x0404;

const recordsOf = (block: Uint8Array) => {
  if (codeAt(block, 0) !== '8BIM') {
    return block;
  }
  const cursor = new Cursor(block);
  while (cursor.remaining >= 12) {
    cursor.code();
    const id = cursor.uint(2);
    // The name, with its length, and the data are each padded to an even size.
    cursor.bytes(cursor.uint(1) | 1);
    const data = cursor.bytes(cursor.uint(4));
    if (id === RECORDS_RESOURCE) {
      return data;
    }
    cursor.bytes(Math.min(data.length % 2, cursor.remaining));
  }
  return new Uint8Array();
};

/** Text beyond ASCII is decoded here, as files seldom declare its encoding. */
const valueOf = ({value, description}: ReadTag) => {
  const bytes = Uint8Array.from(value as number[]);
  return tidied(
    bytes.some(byte => byte > 0x7f) ? textOf(bytes) : String(description),
  );
};

export const readIptc = async (block: Uint8Array) => {
  const tiff = new Directory([]).withBytes(TAG.iptc, recordsOf(block)).toFile();
  const {iptc = {}} = await readTagGroups(tiff);
  return Object.entries(iptc).map(([name, tags = []]): TagEntry => [
    standardName(name),
    [tags].flat().map(valueOf).join(', '),
  ]);
};
