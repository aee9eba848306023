import {phrases} from '../../../media/phrase';

export const messages = phrases('metadata', {
  tags: 'Tags',
  streamTags: '{stream}: tags',
  video: 'Video {number}',
  audio: 'Audio {number}',
  subtitle: 'Subtitle {number}',
  data: 'Data {number}',
  noVideo: 'No video streams',
  noAudio: 'No audio streams',
  noSubtitles: 'No subtitle tracks',
  noChapters: 'No chapters',
  noAttachments: 'No attachments',
  noAttachmentsText: 'Fonts and cover art inside a file are listed here.',
  chapterSpan: '{start} to {end}',
  cover: 'Cover art · {type}',
});
