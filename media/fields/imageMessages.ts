import {phrases} from '../phrase';

export const messages = phrases('imageField', {
  format: 'Format',
  dimensions: 'Dimensions',
  megapixels: '{count} megapixels',
  shownAs: 'Shown upright as {size}',
  profile: 'Colour profile',
  fromExif: 'Stated in EXIF; no profile is embedded',
  pageCount: 'Pages',
  hasLocation: 'Has a location',
  hasGainMap: 'HDR gain map',
  hasEmbeddedVideo: 'Embedded video',
  hasContentCredentials: 'Content credentials',
  notVerified: 'Their signature is not checked',
  orientation: 'Orientation',
  colorModel: 'Colour model',
  compression: 'Compression',
  camera: 'Camera',
  lens: 'Lens',
  exposure: 'Exposure',
  takenAt: 'Taken',
});

export const colorModels = phrases('colorModel', {
  gray: 'Greyscale',
  rgb: 'RGB',
  indexed: 'Indexed',
  cmyk: 'CMYK',
  lab: 'Lab',
  raw: 'Camera raw',
});

/** What a viewer does to the stored pixels. */
export const orientations = phrases('orientation', {
  '1': 'Upright',
  '2': 'Mirrored left to right',
  '3': 'Turned 180°',
  '4': 'Mirrored top to bottom',
  '5': 'Mirrored, then turned 90° anticlockwise',
  '6': 'Turned 90° clockwise',
  '7': 'Mirrored, then turned 90° clockwise',
  '8': 'Turned 90° anticlockwise',
});
