import {phrases} from '../../media/phrase';

export const messages = phrases('specs', {
  create: 'New Spec',
  import: 'Import Spec',
  imported: '“{name}” imported',
  notImported: '{name} was not imported. {reason}',
  saved: 'Your specs',
  presets: 'Presets',
  empty:
    'None yet. Type in a delivery sheet once, and check every file against it.',
  more: 'More for {name}',
  duplicate: 'Duplicate',
  copyName: '{name} copy',
  share: 'Share Spec',
  json: 'JSON',
  jsonDetail: 'For Import Spec on another device, and for automation.',
  deleteTitle: 'Delete this spec?',
  deleteText:
    '“{name}” will be gone for good. Results already made with it stay.',
  requirements: 'Requirements',
  recommendations: 'Recommendations',
  source: 'Source',
  notChecked: 'What this spec can’t check',
});
