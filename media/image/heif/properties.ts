import {codeAt} from '../../bytes/bytes';
import {Cursor} from '../../bytes/Cursor';
import type {ColorCodes} from '../../core/imageOperations';
import type {ImageTraits} from '../../model/image';
import type {Rectangle, Size} from '../../model/picture';
import {damaged} from '../failures';
import {composedOrientation} from '../orientation';
import {bodyOf} from './boxTree';
import {targetsOf, type Item} from './items';

const CHROMA_FORMATS = [undefined, '4:2:0', '4:2:2', '4:4:4'];

export const codedSizeOf = (item: Item): Size => {
  const ispe = bodyOf(item.properties, 'ispe');
  if (!ispe) {
    throw damaged('HEIF');
  }
  const cursor = new Cursor(ispe, 4);
  return {width: cursor.uint(4), height: cursor.uint(4)};
};

/** The part that is shown. Its property counts from the picture's centre. */
export const apertureOf = (item: Item): Rectangle => {
  const coded = codedSizeOf(item);
  const clap = bodyOf(item.properties, 'clap');
  const cursor = new Cursor(
    clap && clap.length >= 32 ? clap : new Uint8Array(32),
  );
  const [width, height, shiftX, shiftY] = cursor.list(
    4,
    () => (cursor.uint(4) | 0) / cursor.uint(4),
  );
  const x = Math.floor(shiftX + (coded.width - width) / 2);
  const y = Math.floor(shiftY + (coded.height - height) / 2);
  return Math.min(x, y, width - 1, height - 1) >= 0 &&
    x + width <= coded.width &&
    y + height <= coded.height
    ? {x, y, width: Math.round(width), height: Math.round(height)}
    : {x: 0, y: 0, ...coded};
};

/** `irot` counts quarter turns anticlockwise; `imir` 0 swaps top and bottom. */
export const orientationOf = ({properties}: Item) =>
  properties
    .map(({type, body: [value]}) =>
      type === 'irot'
        ? [1, 8, 3, 6][value & 3]
        : type === 'imir'
          ? [4, 2][value & 1]
          : 1,
    )
    .reduce(composedOrientation, 1);

/** A grid leaves most of its description to its tiles. */
const inheritedProperties = (item: Item) => [
  ...item.properties,
  ...(targetsOf(item, 'dimg')[0]?.properties ?? []),
];

export const colorOf = (item: Item) => {
  const boxes = inheritedProperties(item)
    .filter(({type}) => type === 'colr')
    .map(({body}) => ({type: codeAt(body, 0), body: body.subarray(4)}));
  const nclx = bodyOf(boxes, 'nclx');
  const colorCodes: ColorCodes | undefined =
    nclx && nclx.length >= 7
      ? {
          primaries: nclx[1],
          transfer: nclx[3],
          matrix: nclx[5],
          isFullRange: nclx[6] >= 0x80,
        }
      : undefined;
  return {icc: bodyOf(boxes, 'prof') ?? bodyOf(boxes, 'rICC'), colorCodes};
};

const traitsOf = (compression: string, bitDepth: number, chroma: number) =>
  ({
    compression,
    bitDepth,
    colorModel: chroma === 0 ? 'gray' : 'rgb',
    chromaSubsampling: CHROMA_FORMATS[chroma],
  }) as const;

export const codingOf = (item: Item): Partial<ImageTraits> => {
  const hevc = bodyOf(inheritedProperties(item), 'hvcC');
  const av1 = bodyOf(inheritedProperties(item), 'av1C')?.[2];
  if (hevc && hevc.length > 22) {
    return {
      format: 'HEIC',
      ...traitsOf('HEVC', 8 + (hevc[17] & 7), hevc[16] & 3),
    };
  }
  if (av1 === undefined) {
    return {};
  }
  const bitDepth = av1 & 0x20 ? 12 : av1 & 0x40 ? 10 : 8;
  const chroma = av1 & 0x10 ? 0 : av1 & 0x04 ? 1 : av1 & 0x08 ? 2 : 3;
  return {format: 'AVIF', ...traitsOf('AV1', bitDepth, chroma)};
};

/** The name of what an auxiliary picture holds, such as depth or alpha. */
export const roleIn = (auxC: Uint8Array = new Uint8Array()) =>
  codeAt(new Cursor(auxC.subarray(4)).terminated(), 0, 200);

export const roleOf = (item: Item) => roleIn(bodyOf(item.properties, 'auxC'));

export const ALPHA_ROLES = [
  'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha',
  'urn:mpeg:hevc:2015:auxid:1',
];

export const isAlpha = (item: Item) => ALPHA_ROLES.includes(roleOf(item));

export const isGainMap = (item: Item) =>
  item.type === 'tmap' || roleOf(item).includes('gainmap');

export const XMP_TYPE = 'application/rdf+xml';

export const isXmp = (item: Item) => item.contentType === XMP_TYPE;
