import {phrases} from '../../media/phrase';

export const messages = phrases('textDetail', {
  contents: 'Contents',
  search: 'Search the text',
  searching: 'Searching the file…',
  found: '{number} matching {count, plural, one {line} other {lines}}',
  foundMore: 'The first {number} matching lines. Add a word to narrow them.',
  counting: 'Counting lines…',
  previous: 'Previous part',
  next: 'Next part',
  goTo: 'Part',
  position: 'Part {number} of {count}',
});
