import {STREAM_GROUPS, type FieldGroup, type Subject} from '../fields/Field';
import {PLAIN} from '../fields/notation';
import {fieldRows} from '../fields/table';
import {streamsOf} from '../inspect/mainStream';
import type {Stream} from '../model/mediaInfo';
import type {Report} from '../model/report';
import {listSections} from './listSections';
import {messages} from './messages';
import {rowsOfRecord, type Row, type Section} from './Section';

const FILE_GROUPS: FieldGroup[] = [
  'overview',
  'image',
  'subtitle',
  'archive',
  'text',
  'pdf',
  'svg',
];

const rowsOf = (groups: FieldGroup[], subject: Subject): Row[] =>
  groups
    .flatMap(group => fieldRows(group, subject, PLAIN))
    .map(row => ({...row, label: row.field.label}));

const streamSections = (report: Report, type: Stream['type']) =>
  streamsOf(report.info, type).flatMap((stream, i): Section[] => {
    const title = messages[type]({number: i + 1});
    return [
      {title, rows: rowsOf(STREAM_GROUPS[type], {report, stream})},
      {
        title: messages.streamTags({stream: title}),
        rows: rowsOfRecord(stream.tags),
      },
    ];
  });

/** All of a report, for a file of any kind. */
export const sectionsOf = (report: Report): Section[] => {
  const {item, error, cause = ''} = report;
  const [warnings, ...lists] = listSections(report);
  return [
    {
      title: messages.overview(),
      rows: [
        ...(error ? [{label: error, text: cause}] : []),
        ...(item.kind ? [{label: messages.kind(), text: item.kind}] : []),
        ...rowsOf(FILE_GROUPS, {report}),
      ],
    },
    warnings,
    ...(Object.keys(STREAM_GROUPS) as Stream['type'][]).flatMap(type =>
      streamSections(report, type),
    ),
    {title: messages.measured(), rows: rowsOf(['measured'], {report})},
    ...lists,
  ].filter(({rows}) => rows.length > 0);
};
