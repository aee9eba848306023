import {
  STREAM_GROUPS,
  type FieldGroup,
  type Notation,
  type Subject,
} from '../fields/Field';
import {PLAIN} from '../fields/notation';
import {fieldRows} from '../fields/table';
import {streamsOf} from '../inspect/mainStream';
import type {Stream} from '../model/mediaInfo';
import type {Report} from '../model/report';
import {listSections} from './listSections';
import {messages} from './messages';
import {rowsOfRecord, type Row, type ReportSection} from './Row';

const FILE_GROUPS: FieldGroup[] = [
  'overview',
  'image',
  'subtitle',
  'archive',
  'text',
  'pdf',
  'svg',
];

const rowsOf = (
  groups: FieldGroup[],
  subject: Subject,
  notation: Notation,
): Row[] =>
  groups
    .flatMap(group => fieldRows(group, subject, notation))
    .map(row => ({...row, label: row.field.label}));

const streamSections = (
  report: Report,
  type: Stream['type'],
  notation: Notation,
) =>
  streamsOf(report.info, type).flatMap((stream, i): ReportSection[] => {
    const title = messages[type]({number: i + 1});
    return [
      {title, rows: rowsOf(STREAM_GROUPS[type], {report, stream}, notation)},
      {
        title: messages.streamTags({stream: title}),
        rows: rowsOfRecord(stream.tags),
      },
    ];
  });

/** All of a report, for a file of any kind. */
export const sectionsOf = (
  report: Report,
  notation = PLAIN,
): ReportSection[] => {
  const {item, error, cause = ''} = report;
  const [warnings, ...lists] = listSections(report);
  return [
    {
      title: messages.overview(),
      rows: [
        ...(error ? [{label: error, text: cause}] : []),
        ...(item.kind ? [{label: messages.kind(), text: item.kind}] : []),
        ...rowsOf(FILE_GROUPS, {report}, notation),
      ],
    },
    warnings,
    ...(Object.keys(STREAM_GROUPS) as Stream['type'][]).flatMap(type =>
      streamSections(report, type, notation),
    ),
    {
      title: messages.measured(),
      rows: rowsOf(['measured'], {report}, notation),
    },
    ...lists,
  ].filter(({rows}) => rows.length > 0);
};
