import {lengthOf} from '../../bytes/bytes';
import type {FilePart} from '../../core/Core';
import {Failure} from '../../failure';
import {damaged} from '../../image/failures';
import {readTiles} from '../../image/heif/heifLayer';
import {
  readItem,
  targetsOf,
  type HeifFile,
  type Item,
} from '../../image/heif/items';
import {apertureOf, codedSizeOf, isAlpha} from '../../image/heif/properties';
import type {Cleaning} from '../Cleaner';
import {messages} from '../messages';
import {neededUnits, neededUnitsIn, unitReaderFor} from './codedUnits';
import {gainMapItems} from './gainMap';

/** Encoders pad a picture by less than their largest block. */
const MAX_PADDING = 64;

/** A crop that only hides pixels would pass them on unseen. */
const refuseHiddenPixels = async ({file}: Cleaning, item: Item) => {
  const coded = codedSizeOf(item);
  const shown = apertureOf(item);
  const {tiles, columns} = await readTiles(file, item);
  const tile = codedSizeOf(tiles[0]);
  if (
    Math.max(coded.width - shown.width, coded.height - shown.height) >=
      MAX_PADDING ||
    (columns - 1) * tile.width >= coded.width ||
    (tiles.length / columns - 1) * tile.height >= coded.height
  ) {
    throw new Failure(messages.hiddenCrop());
  }
};

const readData = async (
  cleaning: Cleaning,
  item: Item,
): Promise<FilePart[]> => {
  const {file, findings} = cleaning;
  await refuseHiddenPixels(cleaning, item);
  if (item.type === 'grid') {
    const data = await readItem(file, item);
    return [data.subarray(0, data[1] & 1 ? 12 : 8)];
  }
  if (item.type !== 'hvc1' && item.type !== 'av01') {
    throw new Failure(messages.uncleanable({kind: `HEIF (${item.type})`}));
  }
  const readUnit = unitReaderFor(item.properties);
  return item.extents.length === 1
    ? neededUnits(file, item.extents[0], readUnit, findings)
    : neededUnitsIn(await readItem(file, item), readUnit, findings);
};

/** The picture, its tiles, its alpha and its gain map, with their data. */
export const neededItems = async (cleaning: Cleaning, heif: HeifFile) => {
  const gainMap = await gainMapItems(cleaning.file, heif);
  const needed = new Set([heif.primary, ...gainMap.keys()]);
  const alphas = heif.items.filter(isAlpha);
  const data = new Map<Item, FilePart[]>();
  for (const item of needed) {
    const rewritten = gainMap.get(item);
    data.set(item, rewritten ? [rewritten] : await readData(cleaning, item));
    if (lengthOf(data.get(item)!) === 0) {
      throw damaged('HEIF');
    }
    const alpha = alphas
      .filter(each => targetsOf(each, 'auxl').includes(item))
      .slice(0, 1);
    const inputs =
      item.type === 'grid' || item.type === 'tmap'
        ? targetsOf(item, 'dimg')
        : [];
    [...inputs, ...alpha].forEach(input => needed.add(input));
  }
  return data;
};
