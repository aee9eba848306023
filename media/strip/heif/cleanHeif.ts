import {bytesOfCode} from '../../bytes/bytes';
import {CoreFailure} from '../../core/CoreFailure';
import {
  readHeifFile,
  targetsOf,
  type HeifFile,
  type Item,
} from '../../image/heif/items';
import {
  isAlpha,
  isGainMap,
  isXmp,
  orientationOf,
} from '../../image/heif/properties';
import {brandsOf, cargoOf} from '../../image/heif/readHeif';
import {readSequence} from '../../image/heif/sequence';
import {lengthOf} from '../../image/layers';
import type {Cleaner, Cleaning} from '../Cleaner';
import type {SurplusKind} from '../Findings';
import {noteTrailer} from '../trailer';
import {propertyCleaner} from './cleanProperties';
import {cleanSequence} from './cleanSequence';
import {neededItems} from './neededItems';
import {box, boxHeader} from './writeBox';
import {isDerived, metaBox, type NewItem} from './writeMeta';

const STILL_BRAND = /^(mif[12]|miaf|hei[cxms]|avif|MA1[AB]|MiH[ABE])$/;
const SEQUENCE_BRAND = /^(msf1|hev[cx]|avi[so]|iso8)$/;

const surplusKindOf = (item: Item): SurplusKind | undefined => {
  if (item.type === 'Exif' || isXmp(item)) {
    return isXmp(item) ? 'xmp' : 'exif';
  }
  if (isGainMap(item) || targetsOf(item, 'thmb').length > 0) {
    return isGainMap(item) ? 'gainMap' : 'thumbnail';
  }
  return item.properties.some(({type}) => type === 'ispe')
    ? 'extraPicture'
    : undefined;
};

const noteSurplus = async (
  cleaning: Cleaning,
  {items, topBoxes}: HeifFile,
  kept: Item[],
) => {
  const {file, findings} = cleaning;
  const dropped = new Set(items);
  kept.forEach(item => dropped.delete(item));
  // A tile counts with the picture that it is part of.
  const wholes = new Map(
    [...dropped].flatMap(item =>
      targetsOf(item, 'dimg').map(tile => [tile, item] as const),
    ),
  );
  for (const item of dropped) {
    const kind = surplusKindOf(wholes.get(item) ?? item);
    findings.drop(
      kind ?? 'unknown',
      lengthOf(item.extents),
      kind ? undefined : (item.contentType ?? item.type),
    );
  }
  const appended = topBoxes.findIndex(
    ({type}, index) => type === 'ftyp' && index > 0,
  );
  const own = appended < 0 ? topBoxes : topBoxes.slice(0, appended);
  let unused = -lengthOf(items.flatMap(({extents}) => extents));
  for (const each of own) {
    const sizeBytes = Math.min(each.end, file.sizeBytes) - each.body;
    if (each.type === 'mdat') {
      unused += sizeBytes;
    } else if (!/ftyp|meta|moov/.test(each.type)) {
      const cargo = await cargoOf(file, each);
      findings.drop(
        cargo ?? 'unknown',
        sizeBytes,
        cargo ? undefined : each.type,
      );
    }
  }
  await noteTrailer(cleaning, own.at(-1)!.end);
  return unused;
};

export const cleanHeif: Cleaner = async cleaning => {
  const {file, findings} = cleaning;
  const heif = await readHeifFile(file);
  const dataByItem = await neededItems(cleaning, heif);
  const kept = heif.items.filter(item => dataByItem.has(item));
  const ids = new Map(kept.map((item, index) => [item, index + 1]));
  const cleanProperties = propertyCleaner(findings);
  const items: NewItem[] = [];
  for (const item of kept) {
    const referenceTypes = [
      isDerived(item) && 'dimg',
      isAlpha(item) && 'auxl',
      'prem',
    ];
    items.push({
      ...item,
      id: ids.get(item)!,
      data: dataByItem.get(item)!,
      properties: await cleanProperties(item.properties),
      references: referenceTypes
        .flatMap(type =>
          type
            ? {
                type,
                ids: targetsOf(item, type).flatMap(to => ids.get(to) ?? []),
              }
            : [],
        )
        .filter(reference => reference.ids.length > 0),
    });
  }
  const sequence = await cleanSequence(
    cleaning,
    await readSequence(file, heif.topBoxes),
  );
  const unused = await noteSurplus(cleaning, heif, kept);
  findings.drop('unused', unused - lengthOf(sequence?.data ?? []));
  const hasGainMap = kept.some(({type}) => type === 'tmap');
  if (hasGainMap) {
    findings.needed.add('gainMap');
  }
  if (orientationOf(heif.primary) !== 1) {
    findings.needed.add('rotation');
  }

  const [major, ...others] = brandsOf(await file.read(0, 1024)).filter(
    brand =>
      STILL_BRAND.test(brand) ||
      (sequence && SEQUENCE_BRAND.test(brand)) ||
      (hasGainMap && brand === 'tmap'),
  );
  const ftyp = box(
    'ftyp',
    [major, '\0\0\0\0', ...new Set([...others, major])].map(bytesOfCode),
  );
  const stills = items.flatMap(item => (isDerived(item) ? [] : item.data));
  const data = [...stills, ...(sequence?.data ?? [])];
  if (lengthOf(data) >= 2 ** 31 || items.length >= 0xffff) {
    throw new CoreFailure(
      'tooLarge',
      'a picture of more than 2 GB or 65,534 tiles',
    );
  }
  const boxesFor = (dataOffset: number) => [
    ftyp,
    metaBox(items, ids.get(heif.primary)!, dataOffset),
    ...(sequence ? [sequence.boxAt(dataOffset + lengthOf(stills))] : []),
    boxHeader('mdat', lengthOf(data)),
  ];
  return [...boxesFor(lengthOf(boxesFor(0))), ...data];
};
