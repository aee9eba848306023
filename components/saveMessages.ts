import {phrases} from '../media/phrase';

export const messages = phrases('save', {
  saveToFiles: 'Save to Files',
  saveToPhotos: 'Save to Photos',
  share: 'Share',
  saved: 'Saved to {way, select, saveToPhotos {Photos} other {Files}}',
  denied:
    "Nitpick isn't allowed to add to Photos. Save to Files instead, or allow it in the system's settings.",
});
