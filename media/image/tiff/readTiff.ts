import type {OpenFile} from '../../core/Core';
import {Failure} from '../../failure';
import {damaged} from '../failures';
import type {ImageStructure} from '../ImageStructure';
import {messages} from '../messages';
import {isSensorData, rawFormatOfTiff} from './cameraRaw';
import {colorModelOf, compressionOf, undecodableCodingOf} from './coding';
import type {Directory} from './Directory';
import {exifBlockOf} from './exifBlock';
import {directoryOffsets, isReduced, readDirectories, sizeOf} from './pages';
import {TAG} from './tags';
import {TiffFile} from './TiffFile';
import {tiffLayer} from './tiffLayer';

const MAX_SUBDIRECTORIES = 16;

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
      colorModel: rawFormat ? 'raw' : colorModelOf(main),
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
      const coding = undecodableCodingOf(shown);
      if (coding) {
        throw new Failure(messages.undecodable({coding}));
      }
      return [tiffLayer(shown)];
    },
  };
};
