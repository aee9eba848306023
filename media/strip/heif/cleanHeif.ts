import {bytesOfCode, lengthOf} from '../../bytes/bytes';
import {CoreFailure} from '../../core/CoreFailure';
import {readHeifFile, targetsOf, type Item} from '../../image/heif/items';
import {
  isGainMap,
  isXmp,
  orientationOf,
  roleOf,
} from '../../image/heif/properties';
import {brandsOf} from '../../image/heif/readHeif';
import {readSequence} from '../../image/heif/sequence';
import type {Cleaner} from '../Cleaner';
import {isNeededRole, propertyCleaner} from './cleanProperties';
import {cleanSequence} from './cleanSequence';
import {neededItems} from './neededItems';
import {noteSurplus} from './noteSurplus';
import {box, boxHeader} from './writeBox';
import {isDerived, metaBox, type NewItem} from './writeMeta';

const STILL_BRAND = /^(mif[12]|miaf|hei[cxms]|avif|MA1[AB]|MiH[ABE])$/;
const SEQUENCE_BRAND = /^(msf1|hev[cx]|avi[so]|iso8)$/;

const referencesOf = (item: Item, ids: Map<Item, number>) =>
  [
    ...(isDerived(item) ? ['dimg'] : []),
    ...(isNeededRole(roleOf(item)) ? ['auxl'] : []),
    isXmp(item) ? 'cdsc' : 'prem',
  ]
    .map(type => ({
      type,
      ids: targetsOf(item, type).flatMap(to => ids.get(to) ?? []),
    }))
    .filter(reference => reference.ids.length > 0);

export const cleanHeif: Cleaner = async cleaning => {
  const {file, findings} = cleaning;
  const heif = await readHeifFile(file);
  const dataByItem = await neededItems(cleaning, heif);
  const kept = heif.items.filter(item => dataByItem.has(item));
  const ids = new Map(kept.map((item, index) => [item, index + 1]));
  const cleanProperties = propertyCleaner(findings);
  const items: NewItem[] = [];
  for (const item of kept) {
    items.push({
      ...item,
      id: ids.get(item)!,
      data: dataByItem.get(item)!,
      properties: await cleanProperties(item.properties),
      references: referencesOf(item, ids),
    });
  }
  const sequence = await cleanSequence(
    cleaning,
    await readSequence(file, heif.topBoxes),
  );
  await noteSurplus(
    cleaning,
    heif,
    item => ids.has(item),
    lengthOf(sequence?.data ?? []),
  );
  if (kept.some(isGainMap)) {
    findings.needed.add('gainMap');
  }
  if (orientationOf(heif.primary) !== 1) {
    findings.needed.add('rotation');
  }

  const [major, ...others] = brandsOf(await file.read(0, 1024)).filter(
    brand =>
      STILL_BRAND.test(brand) ||
      (sequence && SEQUENCE_BRAND.test(brand)) ||
      (brand === 'tmap' && kept.some(({type}) => type === brand)),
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
