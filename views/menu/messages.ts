import {phrases} from '../../media/phrase';

export const messages = phrases('menu', {
  tagline: 'Media file inspector',
  close: 'Close menu',
  upgrade: 'Upgrade to Pro',
});
