import {Failure} from '../../failure';
import {isUpright, turnedSize} from '../../image/orientation';
import {undecodableCodingOf} from '../../image/tiff/coding';
import type {Directory} from '../../image/tiff/Directory';
import {planeCountOf, sizeOf} from '../../image/tiff/pages';
import {COMPRESSION, PHOTOMETRIC, TAG} from '../../image/tiff/tags';
import {asStrips, hasJpegBlocks, tiffLayer} from '../../image/tiff/tiffLayer';
import {recode, type Cleaning} from '../Cleaner';
import {messages} from '../messages';

const ROWS_PER_STRIP = 64;

/** By bit depth, and then by the number of samples. */
const PIXEL_FORMATS: Record<number, string[] | undefined> = {
  8: ['gray', 'ya8', 'rgb24', 'rgba'],
  16: ['gray16', 'ya16', 'rgb48', 'rgba64'],
};

const describedAs = (fields: Directory, samples: number, bits = 8) =>
  fields
    .without(
      TAG.colorMap,
      TAG.transferFunction,
      TAG.chromaSubsampling,
      TAG.referenceLevels,
    )
    .withShorts(
      TAG.photometric,
      samples < 3 ? PHOTOMETRIC.gray : PHOTOMETRIC.rgb,
    )
    .withShorts(TAG.samplesPerPixel, samples)
    .withShorts(TAG.bitsPerSample, ...Array(samples).fill(bits));

/** How to decode a page with no loss, and the fields that describe the result. */
const routeFor = (page: Directory, fields: Directory, isTurned: boolean) => {
  const samples = page.number(TAG.samplesPerPixel, 1);
  const bits = page.number(TAG.bitsPerSample, 1);
  const photometric = page.number(TAG.photometric);
  if (bits < 8 && samples === 1) {
    return photometric === PHOTOMETRIC.palette
      ? {page, pixelFormat: 'rgb24', fields: describedAs(fields, 3)}
      : bits > 1 || isTurned
        ? {page, pixelFormat: 'gray', fields: describedAs(fields, 1)}
        : {page, pixelFormat: 'monob', fields: describedAs(fields, 1, 1)};
  }
  if (photometric === PHOTOMETRIC.yCbCr) {
    return (
      hasJpegBlocks(page) && {
        page,
        pixelFormat: 'rgb24',
        fields: describedAs(fields, 3),
      }
    );
  }
  const format = PIXEL_FORMATS[bits]?.[samples - 1];
  const byteOrder = bits === 8 ? '' : page.isLittleEndian ? 'le' : 'be';
  // Passed off as grey or RGB, indexes, inks and Lab come through unconverted.
  return (
    format !== undefined &&
    planeCountOf(page) !== 2 &&
    page.number(TAG.predictor) < 3 && {
      page: describedAs(page, samples, bits),
      pixelFormat: format + byteOrder,
      fields,
    }
  );
};

const withSwappedDensity = (fields: Directory) => {
  const across = fields.fields.get(TAG.xResolution);
  const down = fields.fields.get(TAG.yResolution);
  return across && down
    ? fields
        .withField({...across, tag: down.tag})
        .withField({...down, tag: across.tag})
    : fields;
};

/** Turns a page and packs it anew, in deflated strips. */
export const recodePage = async (
  cleaning: Cleaning,
  page: Directory,
  kept: Directory,
) => {
  const {turn} = cleaning;
  const route = routeFor(page, kept, !isUpright(turn));
  const kind = undecodableCodingOf(route ? route.page : page);
  if (kind || !route) {
    const refusal = isUpright(turn)
      ? messages.uncleanable
      : messages.unturnable;
    throw new Failure(refusal({kind: kind ?? 'TIFF'}));
  }
  const size = turnedSize(sizeOf(page), turn);
  const rowsPerStrip = Math.min(ROWS_PER_STRIP, size.height);
  const layer = {...tiffLayer(route.page), pixelFormat: route.pixelFormat};
  const strips = await recode(cleaning, layer, {
    format: 'strips',
    rowsPerStrip,
  });
  const fields = asStrips(route.fields, size, rowsPerStrip)
    .without(
      TAG.predictor,
      TAG.planarLayout,
      TAG.fillOrder,
      TAG.group3Options,
      TAG.group4Options,
    )
    .withShorts(TAG.compression, COMPRESSION.deflate);
  return {
    fields: turn.transposes ? withSwappedDensity(fields) : fields,
    blocks: strips.map(strip => [strip]),
  };
};
