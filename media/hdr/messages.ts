import {phrases} from '../phrase';

export const messages = phrases('hdrMetadata', {
  limited: 'Limited',
  full: 'Full',

  transfer: 'the transfer function',
  primaries: 'the primaries',
  colorSpace: 'the matrix',
  colorRange: 'the range',
  masteringDisplay: 'the mastering display',
  maxCLL: 'MaxCLL',
  maxFALL: 'MaxFALL',
  disagree:
    'The container and the bitstream disagree on {subject}: {container} in the container, {bitstream} in the bitstream.',

  tooFewBits:
    '{transfer} in {bitDepth} bits will show banding. HDR needs 10 bits or more.',
  otherPrimaries:
    'The transfer function is {transfer}, but the primaries are {primaries}. HDR delivery expects BT.2020.',
  noPrimaries:
    'The transfer function is {transfer}, but no primaries are stated. HDR delivery expects BT.2020.',
  otherMatrix: 'The primaries are BT.2020, but the matrix is not.',
  notHdr:
    'The file carries HDR metadata, but its transfer function is not PQ or HLG, so it plays as SDR.',
  noMastering: 'No mastering display is stated, though HDR10 calls for one.',
  noLightLevels: 'No MaxCLL is stated, so a display has to guess the peak.',
  averageAbovePeak:
    'MaxFALL is above MaxCLL, but no frame can be brighter than its brightest pixel.',
  dimDisplay:
    'The mastering display peaks below 5 nits, so its luminance was probably written in the wrong unit.',
  brighterThanDisplay:
    'MaxCLL ({maxCLL} nits) is above the peak of the mastering display ({peak} nits).',
  noDolbyRecord:
    'The bitstream carries Dolby Vision, but no container record declares it, so most players will ignore it.',
  noBaseLayer:
    'Dolby Vision profile {profile} is not Y′CbCr. A player without Dolby Vision shows it in wrong colours.',
  wrongBaseLayer:
    'Dolby Vision declares a base layer in {baseLayer}, but the video is tagged {transfer}.',
});
