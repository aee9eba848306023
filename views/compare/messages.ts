import {phrases} from '../../media/phrase';

export const messages = phrases('compare', {
  a: 'A',
  b: 'B',
  intro: 'Compare two videos or two photos',
  introText:
    'Wipe between them, set them side by side, or swap them with a tap.',
  choose: 'Choose {side}',
  ofSide: '{side}: {text}',
  change: 'Choose another file',
  chooseDetail: 'A recent file, or one from this device',
  noRecents: 'No recent videos or photos to choose from.',
  moreRecents:
    'Search to find {count, plural, one {# more file} other {# more files}}.',
  importing: 'Opening the file…',
  opening: 'Opening both files…',

  mode: 'View',
  wipe: 'Wipe',
  sideBySide: 'Side-by-side',
  ab: 'A/B',
  difference: 'Difference',
  differenceLabel: 'Difference, {gain}× gain',
  gain: 'Gain',
  times: '{gain}×',
  divider: 'Wipe divider',
  dividerValue: '{percent}% A, {rest}% B',
  wipePicture: 'A on the left and B on the right',
  show: 'Show {side}',
  abHint: 'Tap the picture to swap.',
  outsideB: 'B has no frame at this time',
  pictureOnly: 'Picture only',

  files: 'Files',
  swapFiles: 'Swap A and B',
  sound: 'Sound',
  hear: 'Hear {side}',
  shift: 'Shift B, in frames',
  shiftHint:
    '{way, select, early {B’s frame {frames} meets A’s first.} late {B starts {frames} of its frames after A.} other {Their first frames meet.}}',
  shiftWrong: 'Enter a whole number from {min} to {max}.',
  shiftDown: 'One frame less',
  shiftUp: 'One frame more',

  scores: 'Scores',
  scoresLocked: 'See how much changed, and where',
  scoresLockedText:
    'PSNR and SSIM for each frame, with the changed stretches listed.',
  thisFrame: 'This frame',
  thisPhoto: 'These photos',
  wholeVideo: 'Whole video',
  psnr: 'Luma PSNR',
  ssim: 'Luma SSIM',
  identical: 'Identical',
  decibels: '{value} dB',
  scoreVideo: 'Score Whole Video',
  scoring: 'Scoring every frame…',
  chart: '{name} over time',
  changed: 'Changed',
  changes:
    '{count, plural, =0 {No changed stretches} one {# changed stretch} other {# changed stretches}}',
  stretch: '{start} – {end}',
  stretchDetail:
    '{count, plural, one {# frame} other {# frames}}, down to {psnr}',
  stretchUnscored:
    '{count, plural, one {# frame} other {# frames}} missing from B, or damaged',

  metadata: 'Metadata',
  metadataLocked: 'List only the fields that differ',
  sameMetadata: 'No field differs',
  absent: '(none)',
});
