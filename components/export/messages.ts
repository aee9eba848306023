import {phrases} from '../../media/phrase';

export const messages = phrases('exportPanel', {
  format: 'Format',
  exporting: 'Reading the file',
});
