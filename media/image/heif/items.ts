import {boxesIn, readBoxes, type Box} from '../../bytes/boxes';
import {codeAt, joinBytes, lengthOf} from '../../bytes/bytes';
import type {ByteRange, ByteSource} from '../../bytes/ByteSource';
import {Cursor} from '../../bytes/Cursor';
import {damaged, refuseTooManyParts} from '../failures';
import {MAX_BLOCK_BYTES} from '../ImageStructure';
import {bodyOf, childrenOf, openFullBox, type BoxContents} from './boxTree';

export interface Property extends BoxContents {
  /** A reader that doesn't know it must not show the picture. */
  isEssential: boolean;
}

/** A picture, a tile or a block of metadata (ISO/IEC 23008-12). */
export interface Item {
  id: number;
  type: string;
  contentType?: string;
  isHidden: boolean;
  extents: ByteRange[];
  properties: Property[];
  references: {type: string; to: Item[]}[];
}

export interface HeifFile {
  topBoxes: Box[];
  items: Item[];
  primary: Item;
}

type Items = Map<number, Item>;

const itemOf = ({body}: BoxContents): Item => {
  const {cursor, version, flags} = openFullBox(body);
  const id = cursor.uint(version < 3 ? 2 : 4);
  cursor.uint(2);
  const type = version < 2 ? 'mime' : cursor.code();
  cursor.terminated();
  return {
    id,
    type,
    contentType:
      type === 'mime' ? codeAt(cursor.terminated(), 0, 99) : undefined,
    isHidden: (flags & 1) === 1,
    extents: [],
    properties: [],
    references: [],
  };
};

/** `origins` are where offsets count from: the file's start, and `idat`'s. */
const addExtents = (items: Items, iloc: Uint8Array, origins: number[]) => {
  const {cursor, version} = openFullBox(iloc);
  const [sizes, moreSizes] = cursor.bytes(2);
  const idBytes = version < 2 ? 2 : 4;
  let extentCount = 0;
  cursor.list(cursor.uint(idBytes), () => {
    const item = items.get(cursor.uint(idBytes));
    const origin = origins.at(version > 0 ? cursor.uint(2) & 15 : 0);
    const isInThisFile = cursor.uint(2) === 0 && origin !== undefined;
    const base = (origin ?? 0) + cursor.uint(moreSizes >> 4);
    const extents = cursor.list(cursor.uint(2), () => {
      refuseTooManyParts('HEIF', ++extentCount);
      cursor.uint(version > 0 ? moreSizes & 15 : 0);
      const offset = base + cursor.uint(sizes >> 4);
      return {offset, length: cursor.uint(sizes & 15)};
    });
    if (item && isInThisFile) {
      item.extents = extents;
    }
  });
};

const addReferences = (items: Items, iref: Uint8Array) => {
  const idBytes = iref[0] === 0 ? 2 : 4;
  for (const {type, body} of childrenOf(iref, 4)) {
    const cursor = new Cursor(body);
    const from = items.get(cursor.uint(idBytes));
    const ids = cursor.list(cursor.uint(2), () => cursor.uint(idBytes));
    from?.references.push({type, to: ids.flatMap(id => items.get(id) ?? [])});
  }
};

const addProperties = (items: Items, iprp: BoxContents[]) => {
  const properties = childrenOf(bodyOf(iprp, 'ipco'));
  for (const {body} of iprp.filter(({type}) => type === 'ipma')) {
    const {cursor, version, flags} = openFullBox(body);
    const [linkBytes, essential] = flags & 1 ? [2, 0x8000] : [1, 0x80];
    cursor.list(cursor.uint(4), () => {
      const item = items.get(cursor.uint(version < 1 ? 2 : 4));
      cursor.list(cursor.uint(1), () => {
        const link = cursor.uint(linkBytes);
        const property = properties[(link % essential) - 1];
        if (property) {
          item?.properties.push({...property, isEssential: link >= essential});
        }
      });
    });
  }
};

export const readHeifFile = async (source: ByteSource): Promise<HeifFile> => {
  const topBoxes = await readBoxes(source);
  const meta = topBoxes.find(({type}) => type === 'meta');
  if (!meta || meta.end - meta.body > MAX_BLOCK_BYTES) {
    throw damaged('HEIF');
  }
  const contents = await source.read(meta.body, meta.end - meta.body);
  const boxes = childrenOf(contents, 4);
  const [iinf, iloc, pitm, iref] = ['iinf', 'iloc', 'pitm', 'iref'].map(type =>
    bodyOf(boxes, type),
  );
  if (!iinf || !iloc || !pitm) {
    throw damaged('HEIF');
  }
  const entries = childrenOf(iinf, iinf[0] === 0 ? 6 : 8).map(itemOf);
  const items = new Map(entries.map(item => [item.id, item]));
  const idat = boxesIn(contents, 4).find(({type}) => type === 'idat');
  addExtents(items, iloc, idat ? [0, meta.body + idat.body] : [0]);
  addReferences(items, iref ?? new Uint8Array());
  addProperties(items, childrenOf(bodyOf(boxes, 'iprp')));
  const primary = items.get(new Cursor(pitm, 4).uint(pitm[0] === 0 ? 2 : 4));
  if (!primary) {
    throw damaged('HEIF');
  }
  return {topBoxes, items: [...items.values()], primary};
};

export const targetsOf = (item: Item, type: string) =>
  item.references.flatMap(reference =>
    reference.type === type ? reference.to : [],
  );

/** For small items. One that is too large comes back empty. */
export const readItem = async (source: ByteSource, {extents}: Item) =>
  lengthOf(extents) > MAX_BLOCK_BYTES
    ? new Uint8Array()
    : joinBytes(
        await Promise.all(
          extents.map(({offset, length}) => source.read(offset, length)),
        ),
      );
