import {phrases} from '../../media/phrase';

export const messages = phrases('menu', {
  appName: 'Nitpick',
  tagline: 'Media file inspector',
  close: 'Close menu',
  library: 'Library',
  compare: 'Compare',
  batch: 'Batch',
  specs: 'Delivery Specs',
  settings: 'Settings',
  about: 'About',
  upgrade: 'Upgrade to Pro',
});
