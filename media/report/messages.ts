import {phrases} from '../phrase';

export const messages = phrases('report', {
  overview: 'Overview',
  video: 'Video {number}',
  audio: 'Audio {number}',
  subtitle: 'Subtitles {number}',
  data: 'Data {number}',
  measured: 'Measured',
  warnings: 'Warnings',
  tags: 'Tags',
  streamTags: '{stream} tags',
  chapters: 'Chapters',
  attachments: 'Attachments',
  faults: 'Unreadable lines',
  cues: 'Cues',
  entries: 'Entries',
  content: 'Content',
  kind: 'Kind',
  line: 'Line {line}',
  bytes: '{count} bytes',
  compressed: '{count} compressed, {method}',
  encrypted: '{count} compressed, {method}, with a password',
});
