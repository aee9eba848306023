import {phrases} from '../media/phrase';

export const messages = phrases('common', {
  appName: 'Nitpick',
  crashed: "This screen can't be shown",
  back: 'Back',
  close: 'Close',
  menu: 'Menu',
  cancel: 'Cancel',
  save: 'Save',
  retry: 'Try Again',
  clearSearch: 'Clear search',
  openFrom: 'Open from',
  files: 'Files',
  photos: 'Photo Library',
  dropHere: 'Drop to open',
  pro: 'Pro',
  locked: '{label} Pro, locked',
  unlock: 'Unlock with Pro',
  copyHint: 'Copies the value',
  copied: '{label} copied',
  percent: '{percent}%',
  reading: 'Reading the file…',
  unreadable: "Can't read this file",
  fileSize:
    'Size: {count, select, few {{bytes} bytes} other {{size} ({bytes} bytes)}}',
  hiddenLocation:
    "Android may have hidden this file's location. Allow Nitpick access to photos and videos in the system's settings, then open the file again.",
  discardTitle: 'Discard your changes?',
  discardText: "What you changed here hasn't been saved.",
  discard: 'Discard',
});
