import {phrases} from '../phrase';

export const messages = phrases('inspect', {
  unreadable: "Can't read this file",
  empty: 'The file is empty.',
  zeros:
    'The file starts with nothing but zeros, as after a copy or a download that did not finish.',
  unknownFormat: 'It is not in a format that Nitpick knows.',
  otherPicture:
    'It is a picture in the {format} format, which Nitpick does not read.',
  noIndex:
    'The file is incomplete: its index (the moov box) is missing, as when a recording or a copy is interrupted.',
  loneSegment:
    'This is one segment of a stream. It can only be read joined to its initialisation segment.',
  damagedHeaders:
    'It starts as {format}, but its headers are damaged or cut off.',
  changed: 'The file has changed since it was read. Open it again.',
  cutOff: 'This file is cut off: its end is missing.',
  cutOffAt:
    'This file is cut off: {percent}% of what its headers describe is there.',
  referenceMovie:
    'This is a reference movie: its picture or sound is kept in other files.',
  encrypted: 'Encrypted picture or sound can’t be played or measured.',
  noDuration:
    'The file states no duration, and is too large to be read through for one.',
  guessedTags:
    'Some tags are not in Unicode. They are read as {encoding}, which is a guess.',
});
