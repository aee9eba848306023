import {useMemo} from 'react';
import {useFieldLines} from '../../../components/FieldTable';
import {useTranslate} from '../../../helpers/useTranslate';
import type {Stream} from '../../../media/model/mediaInfo';
import type {Report} from '../../../media/model/report';
import {messages} from './messages';
import {linesOfTags, type Table} from '../../../components/TableList';

const GROUPS = {
  video: 'video',
  audio: 'audio',
  subtitle: 'subtitleTrack',
  data: 'dataTrack',
} as const;

/** The fields and the tags of each stream of one type. */
export const useStreamTables = (report: Report, type: Stream['type']) => {
  const t = useTranslate();
  const linesOf = useFieldLines();
  return useMemo(() => {
    const streams =
      report.info?.streams.filter(stream => stream.type === type) ?? [];
    return streams.flatMap((stream, index): Table[] => {
      const name = messages[type]({number: index + 1});
      return [
        {title: t(name), data: linesOf(GROUPS[type], {report, stream})},
        {
          title: t(messages.streamTags({stream: name})),
          data: linesOfTags(stream.tags).map(line => ({
            ...line,
            pro: 'advancedFields',
          })),
        },
      ];
    });
  }, [report, type, t, linesOf]);
};
