import {PLAIN} from '../fields/notation';
import {amountText, clockText} from '../fields/units';
import type {Report} from '../model/report';
import {messages as subtitleMessages} from '../subtitles/messages';
import {messages} from './messages';
import {rowsOfRecord, type Row} from './Row';

const spanText = ({startMs, endMs}: {startMs: number; endMs: number}) =>
  `${clockText(startMs)} - ${clockText(endMs)}`;

/** The short lists, which fit one cell of a table of many files. */
export const SHORT_LISTS = {
  warnings: ({info, image, archive, pdf, svg, text: document}: Report): Row[] =>
    [
      info?.warnings,
      ...(info?.streams.map(stream => stream.hdrWarnings) ?? []),
      image?.warnings,
      archive?.warnings,
      pdf?.warnings,
      document?.warnings,
      svg?.fault && [svg.fault],
    ].flatMap(texts => (texts || []).map(text => ({label: '', text}))),
  tags: ({info, image, archive}: Report) =>
    [
      info?.tags,
      image?.exif,
      image?.xmp,
      image?.iptc,
      image?.comments,
      archive?.comicInfo,
    ].flatMap(record => rowsOfRecord(record)),
  chapters: ({info}: Report): Row[] =>
    (info?.chapters ?? []).map(chapter => ({
      label: spanText(chapter),
      text: chapter.title,
    })),
  attachments: ({info}: Report): Row[] =>
    (info?.attachments ?? []).map(({name, sizeBytes, mimeType}) => ({
      label: name,
      text: amountText(sizeBytes, 'bytes', PLAIN),
      value: sizeBytes,
      note: mimeType,
    })),
};

/** What a file holds, which can run to any length. */
const LONG_LISTS = {
  faults: ({subtitle}: Report): Row[] =>
    (subtitle?.faults ?? []).map(({line, reason}) => ({
      label: messages.line({line}),
      text: reason,
    })),
  cues: ({subtitle}: Report): Row[] =>
    (subtitle?.cues ?? []).map(cue => ({
      label: spanText(cue),
      text: cue.text,
      note: cue.flags?.map(flag => subtitleMessages[flag]()).join(', '),
    })),
  entries: ({archive}: Report): Row[] =>
    (archive?.entries ?? []).map(
      ({name, sizeBytes, compressedBytes, method, encrypted}) => ({
        label: name,
        // As phrases, 100,000 of these would take twice the memory.
        text: `${messages.bytes({count: sizeBytes})}`,
        value: sizeBytes,
        note: messages[encrypted ? 'encrypted' : 'compressed']({
          count: compressedBytes,
          method,
        }).toString(),
      }),
    ),
  content: ({text}: Report): Row[] =>
    (text?.content.trimEnd().split(/\r\n?|\n/) ?? []).map(line => ({
      label: '',
      text: line,
    })),
};

export const listSections = (report: Report) => {
  const lists = {...SHORT_LISTS, ...LONG_LISTS};
  return (Object.keys(lists) as (keyof typeof lists)[]).map(name => ({
    title: messages[name](),
    rows: lists[name](report),
  }));
};
