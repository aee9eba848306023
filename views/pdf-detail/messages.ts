import {phrases} from '../../media/phrase';

export const messages = phrases('pdfDetail', {
  unknownSize: 'Page size unknown',
  needsPassword:
    "This PDF is protected by a password, so its document info can't be read.",
});
