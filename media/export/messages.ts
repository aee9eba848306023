import {phrases} from '../phrase';

export const messages = phrases('exportFormat', {
  json: 'JSON',
  jsonDetail: 'Every value, for scripts.',
  csv: 'CSV',
  csvDetail: 'A table, for spreadsheets.',
  text: 'Text',
  textDetail: 'For reading, or for pasting into a message.',
  timestamps: 'Timestamps',
  timestampsDetail: 'A start time and a title on each line.',
  chapterTrackDetail: 'A chapter track, for web players.',
  ffmetadataDetail: 'For adding the chapters to another file with FFmpeg.',
  untitledChapter: 'Chapter {number}',
  asStored: 'As it is stored in the file.',
  converted:
    'Keeps the words, with italics, bold and underlining. Other styling is left out.',
});
