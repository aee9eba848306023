import {splitExtension} from '../fileName';
import {streamsOf} from '../inspect/mainStream';
import {readAttachment} from '../inspect/readAttachment';
import type {Attachment} from '../model/mediaInfo';
import type {Report} from '../model/report';
import {reportCsv, reportText} from '../report/reportWriters';
import {jsonText} from '../report/Writer';
import {chapterFormats} from './chapterFormats';
import {dataFormats, type ExportFormat} from './ExportFormat';
import {messages} from './messages';
import {subtitleFormats, type WithSource} from './subtitleFormats';

const REPORT_FILES = {
  json: (report: Report) => `${jsonText(report)}\n`,
  csv: reportCsv,
  text: reportText,
};

const attachmentFormat = (
  attachment: Attachment,
  withSource: WithSource,
): ExportFormat => ({
  label: attachment.name,
  detail: messages.asStored(),
  fileName: attachment.name,
  mimeType: attachment.mimeType,
  content: options =>
    withSource(file => readAttachment(file, attachment, options)),
});

/** All that can be taken out of one file, each with the formats that it can have. */
export const fileExports = (report: Report, withSource: WithSource) => {
  const {stem} = splitExtension(report.item.displayName);
  const {chapters = [], attachments = []} = report.info ?? {};
  const tracks = streamsOf(report.info, 'subtitle');
  return {
    report: dataFormats(`${stem}.report`, format =>
      REPORT_FILES[format](report),
    ),
    chapters: chapters.length > 0 ? chapterFormats(stem, chapters) : [],
    subtitles: tracks.map((stream, i) => ({
      stream,
      formats: subtitleFormats(
        tracks.length > 1 ? `${stem}.${i + 1}` : stem,
        stream,
        withSource,
      ),
    })),
    attachments: attachments.map(attachment => ({
      attachment,
      formats: [attachmentFormat(attachment, withSource)],
    })),
  };
};
