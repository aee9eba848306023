import {StatePage} from '../../../components/StatePage';
import {iconOfKind} from '../../../components/icons/kindIcons';
import {useTranslate} from '../../../helpers/useTranslate';
import type {Report} from '../../../media/model/report';
import {messages} from './messages';
import {TableList} from '../../../components/TableList';
import {useStreamTables} from './useStreamTables';

const NONE = {
  video: messages.noVideo,
  audio: messages.noAudio,
  subtitle: messages.noSubtitles,
};

export const StreamsTab = ({
  report,
  type,
}: {
  report: Report;
  type: keyof typeof NONE;
}) => {
  const t = useTranslate();
  const tables = useStreamTables(report, type);
  return tables.length > 0 ? (
    <TableList key={type} tables={tables} />
  ) : (
    <StatePage icon={iconOfKind(type)} title={t(NONE[type]())} />
  );
};
