import {phrases} from '../../media/phrase';

export const messages = phrases('scopes', {
  scopes: 'Scopes',
  waveform: 'Waveform',
  vectorscope: 'Vectorscope',
  histogram: 'Histogram',
  channels: 'Channels',
  luma: 'Luma',
  parade: 'RGB Parade',
  rgb: 'RGB',
  intensity: 'Intensity',
  levelAxis:
    '{channels} in {unit, select, nits {nits} other {%}} · {range, select, full {full range} other {legal}} {black}–{white}',
  targets:
    '{matrix} · {magnification, select, 1 {75% and 100% targets} other {magnified {magnification}×}}',
  magnification: 'Vectorscope magnification',
  times: '{times}×',
  skin: 'Skin',
  min: 'Min',
  average: 'Average',
  max: 'Max',
  clipped: 'Clipped',
  code: 'code {code}',
  illegal: '{percent} illegal',
  summary:
    '{scope}. Luma: minimum {min}, maximum {max}, average {average}. Clipped: {clipped}.',
  assumed: 'Not tagged, so assumed: {tags}.',
  matrix: 'matrix',
  range: 'range',
  transfer: 'transfer',
});
