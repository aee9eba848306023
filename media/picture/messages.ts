import {phrases} from '../phrase';

export const messages = phrases('picture', {
  noVideo: 'This file has no video.',
  noAudio: 'This file has no sound.',
  notOpen: 'This file is no longer open. Open it again.',
  concealed: 'This frame is damaged, so parts of it may be wrong.',
  missing: 'This frame can’t be decoded, so another is shown.',
  undecodable: 'Frame {index} can’t be decoded.',
  noSuchFrame: 'There is no frame {index}. The last one is {last}.',
});
