import {StatePage} from '../../../components/StatePage';
import {useNotation} from '../../../helpers/useNotation';
import {useTranslate} from '../../../helpers/useTranslate';
import {amountText} from '../../../media/fields/units';
import type {Attachment} from '../../../media/model/mediaInfo';
import {messages} from './messages';
import {TableList} from '../../../components/TableList';

export const AttachmentsTab = ({attachments}: {attachments: Attachment[]}) => {
  const t = useTranslate();
  const notation = useNotation();
  const data = attachments.map(({name, sizeBytes, mimeType, isCover}) => ({
    label: name,
    value: amountText(sizeBytes, 'bytes', notation),
    note: isCover ? t(messages.cover({type: mimeType})) : mimeType,
  }));
  return data.length === 0 ? (
    <StatePage
      icon="paper-clip"
      title={t(messages.noAttachments())}
      text={t(messages.noAttachmentsText())}
    />
  ) : (
    <TableList tables={[{data}]} />
  );
};
