import {phrases} from '../phrase';

export const messages = phrases('subtitles', {
  badTiming: "This timing can't be read: {text}",
  noTiming: 'This text has no timing: {text}',
  noEnd: 'This text has no end time: {text}',
  missingFields: 'This event lacks some of its fields: {text}',
  badMarkup: "This cue's XML is malformed: {text}",
  overlap: 'Overlaps',
  zeroLength: 'Zero length',
  reversed: 'Ends before it starts',
  tooFast: 'Too fast',
});
