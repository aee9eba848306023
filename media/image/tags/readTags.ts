import type {MetadataBlocks} from '../ImageStructure';
import {readExif} from './exif';
import {readIptc} from './iptc';
import {hasCoordinate, hasPlaceName, positionOfXmp} from './position';
import {tagsOf, textOf, tidied} from './text';

const readXmp = async (packet: Uint8Array) =>
  (await import('./xmp')).readXmp(packet);

/** Damage costs only the block that it is in. */
export const readTags = async (blocks: MetadataBlocks) => {
  let isDamaged = false;
  const attempt = async <Result>(
    read: (block: Uint8Array) => Promise<Result>,
    block?: Uint8Array,
  ) => {
    try {
      return block && (await read(block));
    } catch {
      isDamaged = true;
      return undefined;
    }
  };
  const fromExif = await attempt(readExif, blocks.exif);
  const packets = await Promise.all(
    (blocks.xmp ?? []).map(packet => attempt(readXmp, packet)),
  );
  const exif = tagsOf(fromExif?.entries ?? []);
  const xmp = tagsOf(packets.flatMap(entries => entries ?? []));
  const iptc = tagsOf((await attempt(readIptc, blocks.iptc)) ?? []);
  const comments = tagsOf(
    (blocks.comments ?? []).map(([name, text]) => [name, tidied(textOf(text))]),
  );
  return {
    orientation: fromExif?.orientation,
    hasLocation:
      [exif, xmp].some(hasCoordinate) || [xmp, iptc].some(hasPlaceName),
    gps: fromExif?.gps ?? positionOfXmp(xmp),
    exif,
    xmp,
    iptc,
    comments,
    isDamaged: isDamaged || fromExif?.isDamaged,
  };
};
