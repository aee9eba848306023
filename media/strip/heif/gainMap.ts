import type {ByteSource} from '../../bytes/ByteSource';
import {
  readItem,
  targetsOf,
  type HeifFile,
  type Item,
} from '../../image/heif/items';
import {isXmp, roleOf} from '../../image/heif/properties';
import {readTags} from '../../image/tags/readTags';
import {
  announcingXmp,
  APPLE_GAIN_MAP_ROLE,
  appleGainMapXmp,
  gainMapRecord,
  gainMapXmp,
} from '../gainMapNumbers';

const ADOBE_ROLE = 'urn:com:photo:aux:hdrgainmap';
export const GAIN_MAP_ROLES = [ADOBE_ROLE, APPLE_GAIN_MAP_ROLE];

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

const xmpItemOf = ({items}: HeifFile, picture: Item) =>
  items.find(item => isXmp(item) && targetsOf(item, 'cdsc').includes(picture));

/** A map that is an auxiliary picture, with its numbers in XMP. */
const auxiliaryItems = async (
  file: ByteSource,
  heif: HeifFile,
  role: string,
  rewrite: typeof gainMapXmp,
): Promise<GainMapItems> => {
  const map = heif.items.find(
    item =>
      roleOf(item) === role && targetsOf(item, 'auxl').includes(heif.primary),
  );
  const numbers = map && xmpItemOf(heif, map);
  if (!map || !numbers) {
    return [];
  }
  const tags = await readTags({xmp: [await readItem(file, numbers)]});
  const packet = rewrite(tags.xmp);
  return packet ? [[map], [numbers, packet]] : [];
};

const adobeItems = async (
  file: ByteSource,
  heif: HeifFile,
): Promise<GainMapItems> => {
  const announcement = xmpItemOf(heif, heif.primary);
  const items = await auxiliaryItems(file, heif, ADOBE_ROLE, gainMapXmp);
  return announcement && items.length > 0
    ? [...items, [announcement, announcingXmp()]]
    : [];
};

export const gainMapItems = async (file: ByteSource, heif: HeifFile) =>
  new Map(
    [
      ...(await isoItems(file, heif)),
      ...(await adobeItems(file, heif)),
      ...(await auxiliaryItems(
        file,
        heif,
        APPLE_GAIN_MAP_ROLE,
        appleGainMapXmp,
      )),
    ].map(([item, data]) => [item, data]),
  );
