import {phrases} from '../phrase';

export const messages = phrases('comparison', {
  unreadable: 'Can’t read {name}. {reason}',
  wrongKind: '{name} is neither a video nor a photo.',
  mixedKinds:
    '{video} is a video and {photo} is a photo. Choose two of the same kind.',
  noOverlap: 'With this offset, A and B have no moment in common.',
  scaled: 'The resolutions differ, so B ({b}) is scaled to fit A ({a}).',
  transfer:
    'The transfers differ ({a} and {b}). Signals are compared, not light, so the figures don’t tell how alike the two look.',
  range:
    'One is limited range and the other is full range. B’s levels are brought to A’s before they are compared.',
  matrix:
    'The matrices differ ({a} and {b}), so the same colour has another luma in each.',
  primaries:
    'The colour spaces differ, so the same colour has other codes in each.',
  psnr: 'PSNR',
  ssim: 'SSIM',
  identical: 'infinite (the luma is identical)',
  decibels: '{value} dB',
  comparedFrames: 'Frames compared',
  scores: 'Luma',
  notes: 'Notes',
  changes: 'Changed stretches',
  unscored: 'no frame of B to compare',
  lowest: 'down to {value} dB',
  absent: '(none)',
});
