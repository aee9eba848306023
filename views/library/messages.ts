import {phrases} from '../../media/phrase';

export const messages = phrases('library', {
  emptyTitle: 'Open a file to inspect it',
  emptyText:
    'Video, audio, photos, subtitles, archives and documents. Everything is read on this device. You can also drop files here.',
  importing: 'Opening {name}',
  importFailed: "{name} couldn't be opened. {reason}",
  dismiss: 'Dismiss',
  manyTitle: '{count, number} files',
  addAll: 'Add to Library',
  addAllDetail: 'Each gets a row among the recent files.',
  batchDetail: 'Inspect or check them in one table.',
  rowDetail: '{amount} · {opened}',
  justNow: 'just now',
  remove: 'Remove',
  removeNamed: 'Remove {name}',
  removeTitle: 'Remove from the Library?',
  removeStills:
    'This also deletes {count, plural, one {the captured still} other {the # captured stills}}. Copies that you have exported stay.',
  removed:
    '{count, plural, one {Removed from the Library. The file itself is} other {# files removed from the Library. The files themselves are}} untouched.',
  select: 'Select',
  selected: '{count, number} selected',
  selectAll: 'All',
  selectNone: 'None',
  endSelection: 'End selection',
});
