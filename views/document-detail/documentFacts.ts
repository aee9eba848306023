import {messages as common} from '../../components/messages';
import {encodingName} from '../../media/fields/documentField';
import type {Notation} from '../../media/fields/Field';
import type {Report} from '../../media/model/report';
import type {PhraseMaker, Words} from '../../media/phrase';
import {messages} from './messages';

/** Only its name or its ComicInfo tells a comic from any ZIP of pictures. */
export const isComic = ({item, archive}: Report) =>
  archive?.comicInfo !== undefined || /\.cb[rz]$/i.test(item.displayName);

/** A subtitle file, archive or document at a glance. */
export const documentFactsOf = (report: Report, notation: Notation) => {
  const {subtitle, archive, text, pdf, svg} = report;
  const counted = (words: PhraseMaker, count: number | undefined) =>
    count !== undefined && words({count, number: notation.number(count)});
  const encoding = (subtitle ?? text)?.encoding;
  return [
    subtitle?.format,
    archive && (isComic(report) ? 'CBZ' : 'ZIP'),
    pdf && `PDF ${pdf.version ?? ''}`.trim(),
    svg && 'SVG',
    encoding && encodingName(encoding),
    text?.lineEndings?.join(' + '),
    svg?.width && svg.height && `${svg.width} × ${svg.height}`,
    counted(messages.cueCount, subtitle?.cues.length),
    counted(common.fileCount, archive?.entries.length),
    counted(messages.lineCount, text?.lineCount),
    counted(messages.pageCount, pdf?.pageCount),
    pdf?.encrypted && messages.encrypted(),
  ].filter((fact): fact is Words => Boolean(fact));
};
