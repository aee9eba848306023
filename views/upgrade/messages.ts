import {phrases} from '../../media/phrase';
import type {ProFeature} from '../../services/proFeatures';

export const messages = phrases('upgrade', {
  title: 'Upgrade',
  product: 'Nitpick Pro',
  terms: 'Pay once. No subscription, no account.',
  staysFree:
    'Opening, playing, basic fields, Strip Metadata, the Compare views and documents are always free.',
  askingStore: 'Contacting the store…',
  buy: 'Buy for {price}',
  restore: 'Restore',
  enterCode: 'Enter a Code',
  code: 'Purchase code',
  codeHint: 'The store checks the code.',
  noCode: 'Enter your code.',
  redeem: 'Redeem',
  cancelled: 'Cancelled. Nothing was charged.',
  unavailable: "The store can't be reached. Check your connection.",
  refused:
    'The store refused this. Check your store account and its payment method.',
  codeRefused: 'The store did not accept this code.',
  pending: 'Waiting for the store. Pro unlocks as soon as it confirms.',
  nothingToRestore:
    'This store account has not bought Pro, so there is nothing to restore.',
});

export const featureNames = phrases<ProFeature>('upgrade.name', {
  advancedFields: 'Every field',
  exif: 'Photo EXIF',
  scopes: 'Live scopes',
  measurements: 'Measurements',
  checks: 'Delivery checks',
  stills: 'Full-quality stills',
  exports: 'Exports',
  batch: 'Batch and automation',
  differences: 'Differences',
});

export const featureTexts = phrases<ProFeature>('upgrade.text', {
  advancedFields: 'Frame rate, bitrate, colour, HDR and tracks',
  exif: 'Camera, lens, exposure and location',
  scopes: 'Waveform, vectorscope and histogram',
  measurements: 'Loudness, true peak and real HDR levels',
  checks: 'Pass or fail, by a preset or your own spec',
  stills: 'The exact frame, as a PNG of up to 16 bits',
  exports: 'Reports, chapters, subtitles, attachments',
  batch: 'Many files, in one table',
  differences: 'What changed, with PSNR and SSIM',
});
