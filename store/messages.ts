import {phrases} from '../media/phrase';

export const messages = phrases('store', {
  notSaved: "Your latest changes couldn't be saved on this device. {reason}",
  notLoaded: 'What was saved before could not be read, so it is left as it is.',
  removedItem: 'This file is no longer in the Library.',
});
