import type {ByteSource} from '../../bytes/ByteSource';
import {
  readItem,
  targetsOf,
  type HeifFile,
  type Item,
} from '../../image/heif/items';
import {isXmp, roleOf} from '../../image/heif/properties';
import {readTags} from '../../image/tags/readTags';
import {announcingXmp, gainMapRecord, gainMapXmp} from '../gainMapNumbers';

export const ADOBE_GAIN_MAP_ROLE = 'urn:com:photo:aux:hdrgainmap';

/** Items to keep, with new data for those that hold the numbers. */
type GainMapItems = [Item, Uint8Array?][];

/** ISO's `tmap` item, whose first byte is a version of its own. */
const isoItems = async (
  file: ByteSource,
  {items, primary}: HeifFile,
): Promise<GainMapItems> => {
  const item = items.find(
    each => each.type === 'tmap' && targetsOf(each, 'dimg')[0] === primary,
  );
  const data =
    item &&
    targetsOf(item, 'dimg').length === 2 &&
    (await readItem(file, item));
  const record = data && data[0] === 0 && gainMapRecord(data.subarray(1));
  return record ? [[item, Uint8Array.of(0, ...record)]] : [];
};

const adobeItems = async (
  file: ByteSource,
  {items, primary}: HeifFile,
): Promise<GainMapItems> => {
  const xmpOf = (picture: Item) =>
    items.find(
      item => isXmp(item) && targetsOf(item, 'cdsc').includes(picture),
    );
  const map = items.find(
    item =>
      roleOf(item) === ADOBE_GAIN_MAP_ROLE &&
      targetsOf(item, 'auxl').includes(primary),
  );
  const [numbers, announcement] = [map && xmpOf(map), xmpOf(primary)];
  if (!map || !numbers || !announcement) {
    return [];
  }
  const packet = gainMapXmp(
    (await readTags({xmp: [await readItem(file, numbers)]})).xmp,
  );
  return packet
    ? [[map], [announcement, announcingXmp()], [numbers, packet]]
    : [];
};

/** Apple's own kind is not among them: its numbers are in the maker note. */
export const gainMapItems = async (file: ByteSource, heif: HeifFile) =>
  new Map(
    [...(await isoItems(file, heif)), ...(await adobeItems(file, heif))].map(
      ([item, data]) => [item, data],
    ),
  );
