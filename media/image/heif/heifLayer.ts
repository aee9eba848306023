import type {ByteSource} from '../../bytes/ByteSource';
import type {FilePart} from '../../core/Core';
import type {Layer} from '../../core/imageOperations';
import {Failure} from '../../failure';
import {damaged} from '../failures';
import {messages} from '../messages';
import {bodyOf} from './boxTree';
import {readItem, targetsOf, type Item} from './items';
import {apertureOf, codedSizeOf} from './properties';

/** A picture that is not a grid is its own one tile. */
export const readTiles = async (source: ByteSource, item: Item) => {
  if (item.type !== 'grid') {
    return {tiles: [item], columns: 1};
  }
  const [, , lastRow, lastColumn] = await readItem(source, item);
  const tiles = targetsOf(item, 'dimg');
  if (tiles.length !== (lastRow + 1) * (lastColumn + 1)) {
    throw damaged('HEIF');
  }
  return {tiles, columns: lastColumn + 1};
};

export const heifLayer = async (
  source: ByteSource,
  item: Item,
): Promise<Layer<FilePart>> => {
  const {tiles, columns} = await readTiles(source, item);
  const coding = tiles[0].type;
  if (coding !== 'hvc1' && coding !== 'av01') {
    throw new Failure(messages.undecodable({coding}));
  }
  const {x, y, width, height} = apertureOf(item);
  const size = codedSizeOf(tiles[0]);
  return {
    codec: coding === 'hvc1' ? 'hevc' : 'av1',
    width,
    height,
    tiles: tiles.map(({properties, extents}, index) => ({
      ...size,
      x: (index % columns) * size.width - x,
      y: Math.floor(index / columns) * size.height - y,
      setup: [bodyOf(properties, 'hvcC') ?? new Uint8Array()],
      data: extents,
    })),
  };
};
