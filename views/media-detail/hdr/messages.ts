import {phrases} from '../../../media/phrase';

export const messages = phrases('hdrTab', {
  noVideo: 'This file has no video',
  measure: 'Measure',
  measureText: 'Find the real MaxCLL and MaxFALL from every pixel.',
  notHdr: 'Only PQ and HLG video has light levels to measure.',
  measuring: 'Measuring the light…',
  declared: 'Declared',
  measured: 'Measured',
  maxCLL: 'MaxCLL',
  maxFALL: 'MaxFALL',
  notStated: 'None',
  at: 'at {time}',
  rowHint: 'Declared, then measured. Goes to that frame.',
  agrees: 'The measured light is within {percent}% of what the file declares.',
  brighter:
    'The picture is {percent}% brighter than its declared {name}{key, select, maxCLL {. Compression can push single pixels above the master’s peak} other {}}.',
  dimmer: 'The picture stays {percent}% below its declared {name}.',
  chart: 'Brightness over time',
  peak: 'Brightest pixel',
  average: 'Frame average',
});
