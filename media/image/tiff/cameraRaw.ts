import {codeAt} from '../../bytes/bytes';
import type {Directory} from './Directory';
import {TAG} from './tags';

/** Raw formats with a container of their own, by how the file starts. */
const SIGNATURES: [string, RegExp][] = [
  ['Canon CR3', /^.{4}ftypcrx /s],
  ['Canon CRW', /^II.{4}HEAPCCDR/s],
  ['Fujifilm RAF', /^FUJIFILMCCD-RAW/],
  ['Minolta MRW', /^\0MRM/],
  ['Olympus ORF', /^(IIR[OS].\0\0\0|MMOR\0\0\0)/s],
  ['Panasonic RW2', /^IIU\0/],
  ['Phase One IIQ', /^II\*\0.{4}IIII.waR/s],
  ['Sigma X3F', /^FOVb.\0/s],
];

/** Raw formats that are TIFF files, by the first word of their Make. */
const FORMATS_BY_MAKE: Record<string, string | undefined> = {
  HASSELBLAD: 'Hasselblad 3FR',
  NIKON: 'Nikon NEF',
  PENTAX: 'Pentax PEF',
  RICOH: 'Pentax PEF',
  SAMSUNG: 'Samsung SRW',
  SONY: 'Sony ARW',
};

const SENSOR_PHOTOMETRICS = [32803, 34892];
const SENSOR_COMPRESSIONS = [32767, 32769, 32770, 32772, 34713, 65000, 65535];

export const rawFormatOfHead = (head: Uint8Array) => {
  const start = codeAt(head, 0, 16);
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
};

export const isSensorData = (directory: Directory) =>
  SENSOR_PHOTOMETRICS.includes(directory.number(TAG.photometric)) ||
  SENSOR_COMPRESSIONS.includes(directory.number(TAG.compression));

export const rawFormatOfTiff = (head: Uint8Array, directories: Directory[]) => {
  const [first] = directories;
  if (first.fields.has(TAG.dngVersion)) {
    return 'DNG';
  }
  if (codeAt(head, 8) === 'CR\x02\0') {
    return 'Canon CR2';
  }
  const make = first.fields.get(TAG.make)?.value ?? new Uint8Array();
  const [maker] = codeAt(make, 0, 16).toUpperCase().split(/\W/);
  return directories.some(isSensorData)
    ? (FORMATS_BY_MAKE[maker] ?? 'TIFF/EP')
    : undefined;
};
