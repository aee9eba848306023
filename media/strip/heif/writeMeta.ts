import {bytesOfCode, lengthOf} from '../../bytes/bytes';
import {bigEndian} from '../../bytes/Cursor';
import type {FilePart} from '../../core/Core';
import type {Property} from '../../image/heif/items';
import {XMP_TYPE} from '../../image/heif/properties';
import {box, fullBox, handlerBox} from './writeBox';

export interface NewItem {
  id: number;
  type: string;
  isHidden: boolean;
  properties: Property[];
  references: {type: string; ids: number[]}[];
  data: FilePart[];
}

/** The few bytes of a picture made from others go in `idat`, as Apple writes them. */
export const isDerived = ({type}: Pick<NewItem, 'type'>) =>
  type === 'grid' || type === 'tmap';

const shorts = (...values: number[]) => bigEndian(2, ...values);

const locationBox = (items: NewItem[], dataOffset: number) => {
  const ends = [dataOffset, 0];
  const entries = items.flatMap(item => {
    const method = Number(isDerived(item));
    const length = lengthOf(item.data);
    ends[method] += length;
    return [
      shorts(item.id, method, 0, 1),
      bigEndian(4, ends[method] - length, length),
    ];
  });
  return fullBox('iloc', [shorts(0x4400, items.length), ...entries], 1);
};

const propertiesBox = (items: NewItem[]) => {
  const types = new Map(
    items.flatMap(({properties}) =>
      properties.map(({type, body}) => [body, type] as const),
    ),
  );
  const numbers = new Map(
    [...types.keys()].map((body, index) => [body, index + 1]),
  );
  const isWide = types.size > 127;
  const links = items.flatMap(({id, properties}) => [
    shorts(id),
    Uint8Array.of(properties.length),
    bigEndian(
      isWide ? 2 : 1,
      ...properties.map(
        ({body, isEssential}) =>
          numbers.get(body)! + (isEssential ? (isWide ? 0x8000 : 0x80) : 0),
      ),
    ),
  ]);
  return box('iprp', [
    box(
      'ipco',
      [...types].map(([body, type]) => box(type, [body])),
    ),
    fullBox('ipma', [bigEndian(4, items.length), ...links], 0, Number(isWide)),
  ]);
};

/** The coded pictures' data must follow each other from `dataOffset`. */
export const metaBox = (
  items: NewItem[],
  primaryId: number,
  dataOffset: number,
) => {
  const entries = items.map(({id, type, isHidden}) =>
    fullBox(
      'infe',
      [
        shorts(id, 0),
        bytesOfCode(type === 'mime' ? `mime\0${XMP_TYPE}\0` : `${type}\0`),
      ],
      2,
      Number(isHidden),
    ),
  );
  const references = items.flatMap(item =>
    item.references.map(({type, ids}) =>
      box(type, [shorts(item.id, ids.length, ...ids)]),
    ),
  );
  const derived = items
    .filter(isDerived)
    .flatMap(({data}) => data as Uint8Array[]);
  // Readers look for a gain map only among the picture's stated alternatives.
  const alternatives = items
    .filter(({type}) => type === 'tmap')
    .map(({id, references: [inputs]}) =>
      fullBox('altr', [bigEndian(4, items.length + 1, 2, id, inputs.ids[0])]),
    );
  return fullBox('meta', [
    handlerBox('pict'),
    fullBox('pitm', [shorts(primaryId)]),
    fullBox('iinf', [shorts(items.length), ...entries]),
    ...(references.length > 0 ? [fullBox('iref', references)] : []),
    propertiesBox(items),
    ...(alternatives.length > 0 ? [box('grpl', alternatives)] : []),
    ...(derived.length > 0 ? [box('idat', derived)] : []),
    locationBox(items, dataOffset),
  ]);
};
