import {phrases} from '../phrase';

export const messages = phrases('image', {
  damaged: 'This {format} file is damaged or cut off.',
  tooManyParts: 'This {format} file has more than {limit} parts.',
  unreadRaw: 'Nitpick can’t read or clean {format} camera raw files.',
  notAnImage: 'This is not a JPEG, PNG, HEIC, AVIF, WebP, TIFF or GIF picture.',
  noRawPreview: 'This raw file holds no preview that Nitpick can show.',
  undecodable: 'Nitpick can’t decode a picture that is stored as {coding}.',
  unreadMetadata:
    'Some of the metadata is damaged or too large to read, and is not listed.',
});
