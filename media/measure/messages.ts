import {phrases} from '../phrase';

export const messages = phrases('measure', {
  noSuchTrack: 'There is no audio track {track}. The file has {count}.',
  oneOfSeveral:
    'One mono track was measured alone. Choose the tracks if more belong to the programme.',
  assumedOrder: 'The channels are assumed to be {order}.',
  unknownLayout:
    'These {count} channels are not labelled as one set of loudspeakers.',
  tooShort: 'The sound is shorter than the 0.4 s that a reading takes.',
  notHdr: 'Only PQ and HLG pictures have light levels.',
  silent: 'The sound is silent throughout.',
  assumedColor:
    'The matrix or the range is not tagged, so the usual one is assumed.',
  noTimes: 'The timestamps are missing, or start again in mid-stream.',
  unsupported: 'This format cannot be measured.',
  encrypted: 'The stream is encrypted.',
  noFrames: 'Nothing in the stream could be decoded.',
  apart: 'The chosen tracks do not run side by side.',
  changes: 'The format changes in the middle of the stream.',
});
