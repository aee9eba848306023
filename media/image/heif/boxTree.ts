import {boxesIn} from '../../bytes/boxes';
import {Cursor} from '../../bytes/Cursor';

export interface BoxContents {
  type: string;
  body: Uint8Array;
}

export const childrenOf = (body: Uint8Array = new Uint8Array(), start = 0) =>
  boxesIn(body, start).map((box): BoxContents => ({
    type: box.type,
    body: body.subarray(box.body, box.end),
  }));

export const bodyOf = (boxes: BoxContents[], type: string) =>
  boxes.find(box => box.type === type)?.body;

/** A box that starts with a version and flags. */
export const openFullBox = (body: Uint8Array) => {
  const cursor = new Cursor(body);
  return {cursor, version: cursor.uint(1), flags: cursor.uint(3)};
};
