import {phrases} from '../../media/phrase';

export const messages = phrases('batch', {
  emptyTitle: 'Inspect many files at once',
  emptyText:
    "Pick or drop files for one table and one export. They aren't added to your recent files.",
  lockedText:
    'Inspect a whole delivery, or check it against a spec, and export one table.',
  add: 'Add Files',
  clear: 'Clear',
  reading: 'Reading {done} of {total}…',
  checking: 'Checking {done} of {total}…',
  stopped: 'Stopped after {done} of {total} files.',
  resume: 'Continue',
  fail: '{number} failed',
  error: '{number} unreadable',
  unchecked: '{number} with nothing to check',
  pass: '{number} passed',
  file: 'File',
  format: 'Format',
  duration: 'Duration',
  size: 'Size',
  result: 'Result',
  missed: '{label}: {actual} (wanted {wanted})',
  exportAll: 'Export the batch',
  exportSome: 'Export {done} of {total} files',
});
