import {useFieldLines} from '../../../components/FieldTable';
import {HiddenLocationNotice} from '../../../components/HiddenLocationNotice';
import type {ItemProps} from '../../../components/ItemScreen';
import {Notice} from '../../../components/Notice';
import {useTranslate} from '../../../helpers/useTranslate';
import {messages} from './messages';
import {linesOfTags, TableList} from '../../../components/TableList';
import {useStreamTables} from './useStreamTables';

export const OverviewTab = ({item, report}: ItemProps) => {
  const t = useTranslate();
  const linesOf = useFieldLines();
  const dataStreams = useStreamTables(report, 'data');
  return (
    <TableList
      header={
        <>
          <HiddenLocationNotice item={item} />
          {report.info?.warnings?.map((warning, index) => (
            <Notice key={index} tone="caution" text={t(warning)} />
          ))}
        </>
      }
      tables={[
        {data: linesOf('overview', {report})},
        {title: t(messages.tags()), data: linesOfTags(report.info?.tags)},
        ...dataStreams,
      ]}
    />
  );
};
