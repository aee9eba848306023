import type {ExportFormat} from '../../media/export/ExportFormat';
import {Dialog} from '../Dialog';
import {ExportPanel} from './ExportPanel';

interface Props {
  title: string;
  formats: ExportFormat[];
  onClose(): void;
}

export const ExportDialog = ({title, formats, onClose}: Props) => (
  <Dialog title={title} onClose={onClose}>
    <ExportPanel formats={formats} onDone={onClose} />
  </Dialog>
);
