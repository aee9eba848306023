import type {JobOptions} from '../job';
import type {Words} from '../phrase';
import {FORMATS, type Format} from '../report/Writer';
import {messages} from './messages';

type Content = string | Uint8Array;

/** One way to turn something into a file. Text is saved as UTF-8. */
export interface ExportFormat {
  label: Words;
  /** What the format is for, or what it leaves out. */
  detail?: Words;
  fileName: string;
  mimeType: string;
  content(options: JobOptions): Content | Promise<Content>;
}

/** The three formats in which reports and results are written. */
export const dataFormats = (
  stem: string,
  content: (format: Format) => Content,
) =>
  (['json', 'csv', 'text'] as const).map((format): ExportFormat => ({
    label: messages[format](),
    detail: messages[`${format}Detail`](),
    fileName: `${stem}.${FORMATS[format].extension}`,
    mimeType: FORMATS[format].mimeType,
    content: () => content(format),
  }));
