import {phrases} from '../../media/phrase';

export const messages = phrases('mediaDetail', {
  overview: 'Overview',
  video: 'Video',
  audio: 'Audio',
  subtitle: 'Subtitles',
  chapters: 'Chapters',
  attachments: 'Attachments',
  hdr: 'HDR',
  stills: 'Stills',
  checkSpec: 'Check Spec',
});
