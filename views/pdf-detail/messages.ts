import {phrases} from '../../media/phrase';

export const messages = phrases('pdfDetail', {
  pages: '{number} {count, plural, one {page} other {pages}}',
  unknownSize: 'Page size unknown',
  encrypted: 'Encrypted',
  needsPassword:
    "This PDF is protected by a password, so its document info can't be read.",
});
