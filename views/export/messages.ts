import {phrases} from '../../media/phrase';

export const messages = phrases('export', {
  report: 'Report',
  chapters: 'Chapters',
  chapterCount: '{count, plural, one {# chapter} other {# chapters}}',
  subtitles: 'Subtitles',
  pictures:
    '{codec} subtitles are pictures, so they hold no text to export. Turning them into text takes a character recognition (OCR) tool.',
  undecodable: 'Nitpick can’t take {codec} out of this container.',
  attachments: 'Attachments',
  cutOff: 'This file is cut off, so its subtitles may end early.',
});
