import {phrases} from '../../media/phrase';

export const messages = phrases('stripScreen', {
  working:
    '{count, plural, one {Writing a copy and checking it…} other {Cleaning # photos…}}',
  clean: 'The copy is clean',
  cleanText:
    '{count, plural, =0 {There was nothing to remove.} one {# item was removed.} other {# items were removed.}} The copy was read again, and holds only what the picture needs. The original is unchanged.',
  refused: 'No copy was made',
  allClean: 'All {count, number} copies are clean',
  someClean: '{count, number} of {total, number} files cleaned',
  severalText:
    'Choose a photo to see what was removed. The originals are unchanged.',
  removed:
    'Clean. {count, plural, =0 {Nothing to remove} one {# item removed} other {# items removed}}.',
  noCopy: 'No copy. {reason}',
  copy: 'The clean copy',
  before: 'Before',
  after: 'After',
  metadata: 'Metadata',
  other: 'Other data',
  needed: 'Needed for display',
  kept: 'Kept for display',
  none: 'None',
  gainMapOnly: 'Only the gain map’s numbers',
  present: 'Yes',
  name: '{count, plural, one {Name of the copy} other {Name of the copies}}',
  neutralName: 'photo',
  nameMissing: 'Enter a name.',
  save: 'Save or Share',
  saveTitle: '{count, plural, one {{first}} other {{first} to {last}}}',
});

export const surplusNames = phrases('stripSurplus', {
  exif: 'EXIF block',
  xmp: 'XMP block',
  iptc: 'IPTC or Photoshop block',
  comments: 'Comments',
  timestamp: 'Time stamp',
  thumbnail: 'Thumbnail',
  extraPicture: 'Depth map or other picture',
  pictureIndex: 'Index of other pictures',
  gainMap: 'HDR gain map',
  video: 'Embedded video',
  credentials: 'Content credentials',
  profileDetails: 'Names or dates in the colour profile',
  encoderNotes: 'Encoder’s notes',
  hiddenPixels: 'Pixels outside the picture',
  unknown: 'Unknown part “{name}”',
  unused: 'Unused bytes',
  trailer: 'Data after the picture',
});

export const neededNames = phrases('stripNeeded', {
  pixels: 'Pixels',
  profile: 'Colour profile',
  colorTags: 'Colour tags',
  transparency: 'Transparency',
  animation: 'Animation frames',
  pages: 'Pages',
  gainMap: 'HDR gain map',
  rotation: 'Rotation',
  density: 'Print resolution',
});

export const treatments = phrases('stripTreatment', {
  copied: 'Copied as they were, not encoded again',
  repacked: 'Packed again, with no loss',
  turned: 'Turned upright, with no loss',
  recompressed: 'Turned upright, and compressed again',
});
