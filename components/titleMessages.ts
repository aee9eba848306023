import {phrases} from '../media/phrase';

/** A screen's title is also the name of each way to it. */
export const titles = phrases('title', {
  library: 'Library',
  openUrl: 'Open URL',
  compare: 'Compare',
  batch: 'Batch',
  specs: 'Delivery Specs',
  strip: 'Strip Metadata',
  export: 'Export',
  settings: 'Settings',
  about: 'About',
});
