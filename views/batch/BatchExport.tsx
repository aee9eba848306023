import {ExportDialog} from '../../components/export/ExportDialog';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {exportOfRows} from '../../media/batch/batchRows';
import type {BatchRow} from '../../media/batch/runBatch';
import {dataFormats} from '../../media/export/ExportFormat';
import {messages} from './messages';

interface Props {
  rows: readonly BatchRow[];
  /** More than there are rows, after a batch was stopped. */
  total: number;
  onClose(): void;
}

export const BatchExport = ({rows, total, onClose}: Props) => {
  const t = useTranslate();
  const {number} = useNotation();
  const {stem, write} = exportOfRows(rows);
  const title =
    rows.length < total
      ? messages.exportSome({done: number(rows.length), total: number(total)})
      : messages.exportAll();
  return (
    <ExportDialog
      title={t(title)}
      formats={dataFormats(stem, write)}
      onClose={onClose}
    />
  );
};
