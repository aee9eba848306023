import type {OpenFile} from '../../core/Core';
import {Failure} from '../../failure';
import type {ColorModel} from '../../model/image';
import {damaged} from '../failures';
import type {ImageStructure} from '../ImageStructure';
import {messages} from '../messages';
import {isSensorData, rawFormatOfTiff} from './cameraRaw';
import type {Directory} from './Directory';
import {exifBlockOf} from './exifBlock';
import {directoryOffsets, isReduced, readDirectories, sizeOf} from './pages';
import {TAG} from './tags';
import {TiffFile} from './TiffFile';
import {tiffLayer} from './tiffLayer';

const MAX_SUBDIRECTORIES = 16;

const COLOR_MODELS: Record<number, ColorModel | undefined> = {
  0: 'gray',
  1: 'gray',
  2: 'rgb',
  3: 'indexed',
  5: 'cmyk',
  6: 'rgb',
  8: 'lab',
  9: 'lab',
};

const COMPRESSIONS: Record<number, string | undefined> = {
  1: 'None',
  2: 'CCITT RLE',
  3: 'CCITT Group 3',
  4: 'CCITT Group 4',
  5: 'LZW',
  6: 'Old-style JPEG',
  7: 'JPEG',
  8: 'Deflate',
  32773: 'PackBits',
  32946: 'Deflate',
  34712: 'JPEG 2000',
  34892: 'Lossy JPEG',
  34925: 'LZMA',
  50000: 'Zstandard',
  50001: 'WebP',
  52546: 'JPEG XL',
};

export const compressionOf = (page: Directory) =>
  COMPRESSIONS[page.number(TAG.compression, 1)];

const largest = (directories: Directory[]) =>
  directories
    .filter(directory => sizeOf(directory).width > 0)
    .sort((a, b) => sizeOf(b).width - sizeOf(a).width)
    .at(0);

/** The directories of the main chain, and those of them that are pages. */
export const readPages = async (file: OpenFile) => {
  const tiff = await TiffFile.open(file);
  const chain =
    tiff && (await readDirectories(tiff, await directoryOffsets(tiff)));
  if (!tiff || !chain?.length) {
    throw damaged('TIFF');
  }
  const pages = chain.filter(page => !isReduced(page) && sizeOf(page).width);
  return {tiff, chain, pages: pages.length > 0 ? pages : [chain[0]]};
};

export const readTiff = async (file: OpenFile): Promise<ImageStructure> => {
  const {tiff, chain, pages} = await readPages(file);
  const [first] = chain;
  const children = await readDirectories(
    tiff,
    first.numbers(TAG.subDirectories).slice(0, MAX_SUBDIRECTORIES),
  );
  const family = [first, ...children];
  const rawFormat = rawFormatOfTiff(await file.read(0, 16), family);
  const sensor = largest(family.filter(isSensorData));
  const main = sensor ?? pages[0];
  const shown = rawFormat
    ? largest(
        family.filter(
          directory =>
            !isSensorData(directory) && directory.number(TAG.subfileType) <= 1,
        ),
      )
    : main;
  // A CR2's first directory is a preview, which says nothing of the sensor.
  const isDescribed = sensor || !rawFormat;
  const valueOf = (tag: number) => first.fields.get(tag)?.value;
  const xmp = valueOf(TAG.xmp);
  return {
    traits: {
      format: rawFormat ?? 'TIFF',
      ...sizeOf(main),
      compression: isDescribed ? compressionOf(main) : undefined,
      bitDepth: isDescribed ? main.number(TAG.bitsPerSample, 1) : undefined,
      colorModel: rawFormat
        ? 'raw'
        : COLOR_MODELS[main.number(TAG.photometric, -1)],
      hasAlpha: main.numbers(TAG.extraSamples).some(kind => kind > 0),
      pageCount: !rawFormat && pages.length > 1 ? pages.length : undefined,
      hasContentCredentials: chain.some(({fields}) =>
        fields.has(TAG.credentials),
      ),
    },
    icc: shown?.fields.get(TAG.icc)?.value,
    exif: await exifBlockOf(tiff, first),
    xmp: xmp && [xmp],
    iptc: valueOf(TAG.iptc) ?? valueOf(TAG.photoshop),
    layers: async () => {
      if (!shown) {
        throw new Failure(messages.noRawPreview());
      }
      return [tiffLayer(shown)];
    },
  };
};
