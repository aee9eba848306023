import {clockText} from '../fields/units';
import type {Chapter} from '../model/mediaInfo';
import {printable} from '../printable';
import {escapeVtt, VTT, vttFile} from './cueFiles';
import type {ExportFormat} from './ExportFormat';
import {messages} from './messages';

/** For formats in which a chapter with no title would be no chapter. */
const titleOf = ({title, index}: Chapter) =>
  title || String(messages.untitledChapter({number: index + 1}));

const timestampOf = (chapter: Chapter) =>
  `${clockText(chapter.startMs)} ${printable(titleOf(chapter))}\n`;

const ffmetadataOf = ({startMs, endMs, title}: Chapter) => [
  '[CHAPTER]',
  'TIMEBASE=1/1000000',
  `START=${Math.round(1000 * startMs)}`,
  `END=${Math.round(1000 * endMs)}`,
  // FFmpeg joins a line that ends in a backslash to the next, even an escaped one.
  ...(title
    ? [`title=${title.replace(/[=;#\\\r\n]/g, '\\$&').replace(/\\$/, '\\ ')}`]
    : []),
];

export const chapterFormats = (
  stem: string,
  chapters: Chapter[],
): ExportFormat[] => [
  {
    label: messages.timestamps(),
    detail: messages.timestampsDetail(),
    fileName: `${stem}.chapters.txt`,
    mimeType: 'text/plain',
    content: () => chapters.map(timestampOf).join(''),
  },
  {
    ...VTT,
    detail: messages.chapterTrackDetail(),
    fileName: `${stem}.chapters.vtt`,
    content: () =>
      vttFile(
        chapters.map(chapter => ({
          ...chapter,
          text: escapeVtt(titleOf(chapter)),
        })),
      ),
  },
  {
    label: 'FFmetadata',
    detail: messages.ffmetadataDetail(),
    fileName: `${stem}.ffmetadata.txt`,
    mimeType: 'text/plain',
    content: () =>
      [';FFMETADATA1', ...chapters.flatMap(ffmetadataOf), ''].join('\n'),
  },
];
