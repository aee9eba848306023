import {messages as common} from '../../components/messages';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import type {ExportFormat} from '../../media/export/ExportFormat';
import type {fileExports} from '../../media/export/fileExports';
import {codecName} from '../../media/fields/names';
import {amountText} from '../../media/fields/units';
import {messages} from './messages';

/** Something in the file. With no formats, its detail says why it has none. */
export interface Part {
  title: string;
  detail: string;
  formats: ExportFormat[];
}

const joined = (texts: (string | undefined)[]) =>
  texts.filter(Boolean).join(' · ');

/** The chapters, subtitle tracks and attachments, as the sections of a list. */
export const useParts = (
  offers: ReturnType<typeof fileExports>,
  chapterCount: number,
) => {
  const t = useTranslate();
  const notation = useNotation();
  const labelsOf = (formats: ExportFormat[]) =>
    joined(formats.map(({label}) => t(label)));

  const chapters: Part = {
    title: t(messages.chapterCount({count: chapterCount})),
    detail: labelsOf(offers.chapters),
    formats: offers.chapters,
  };
  const subtitles = offers.subtitles.map(({stream, formats}, i): Part => {
    const refusal = stream.subtitleForm
      ? messages.pictures
      : messages.undecodable;
    return {
      title: joined([
        t(common.track({number: i + 1})),
        stream.language,
        stream.title,
      ]),
      detail: labelsOf(formats) || t(refusal({codec: codecName(stream.codec)})),
      formats,
    };
  });
  const attachments = offers.attachments.map(
    ({attachment: {name, sizeBytes, mimeType}, formats}): Part => ({
      title: name,
      detail: joined([amountText(sizeBytes, 'bytes', notation), mimeType]),
      formats,
    }),
  );
  return [
    {
      key: 'chapters',
      icon: 'ordered-list',
      data: chapterCount > 0 ? [chapters] : [],
    } as const,
    {key: 'subtitles', icon: 'message', data: subtitles} as const,
    {key: 'attachments', icon: 'paper-clip', data: attachments} as const,
  ].filter(({data}) => data.length > 0);
};
