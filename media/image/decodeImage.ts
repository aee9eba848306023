import {SRGB, type ColorDescription} from '../color/ColorDescription';
import {isHdr} from '../color/transfer';
import {isKnownMatrix} from '../color/ycbcr';
import {messages} from '../color/messages';
import type {OpenFile} from '../core/Core';
import type {JobOptions} from '../job';
import {readCurrentPicture} from '../picture/PictureReader';
import {readStructure} from './formats';
import {shaperOf} from './icc/shaper';
import {imageMetaOf} from './imageMeta';
import {packLayers} from './layers';
import {profileOf} from './statedColor';

/**
 * Decodes a photo, or an animation's first frame, into the file's current
 * picture. The reader shows it upright, and lasts until the file is closed.
 */
export const decodeImage = async (file: OpenFile, options: JobOptions = {}) => {
  const structure = await readStructure(file, options);
  const {layers, bytes} = packLayers(await structure.layers());
  const {colorCodes, traits, icc, exif} = structure;
  const [{result: decoded}, stated] = await Promise.all([
    file.run('decodeImage', {layers, colorCodes}, {...options, bytes}),
    imageMetaOf({colorCodes, traits, icc, exif}),
  ]);
  const transfer = stated.transfer ?? decoded.transfer ?? SRGB.transfer;
  const profile = profileOf(structure, stated);
  const {matrix, range} = decoded;
  const color: ColorDescription = {
    matrix,
    range,
    transfer,
    primaries: stated.primaries ?? decoded.primaries ?? SRGB.primaries,
    profile: profile && !isHdr(transfer) ? shaperOf(profile) : undefined,
    unreadable: isKnownMatrix(matrix)
      ? undefined
      : messages.unknownMatrix({matrix}),
  };
  return readCurrentPicture(file, color, stated.orientation);
};
