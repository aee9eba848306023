import {phrases} from '../../media/phrase';

export const messages = phrases('archiveDetail', {
  pages: 'Pages',
  files: 'Files',
  search: 'Search files',
  compressed: '{size} compressed',
  uncompressed: '{size} uncompressed',
  locked: 'Password',
  lockedNotice:
    "This archive is protected by a password. Names and sizes are listed, but the protected files can't be shown.",
  emptyTitle: 'No files',
  emptyText: 'This archive is empty, or holds only folders.',
  page: 'Page {number}',
  noThumbnail: "Can't be shown",
  opening: 'Opening the page…',
  pageFailed: "Can't show this page",
  noSuchPage: 'The archive has changed, and no longer has this page.',
  previous: 'Previous page',
  next: 'Next page',
  goTo: 'Page',
  position: 'Page {number} of {count}',
});
