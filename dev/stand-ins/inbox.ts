import type {Inbox, IncomingFile} from '../../services/Files';
import {createListeners} from '../../helpers/listeners';

/** An inbox with its sender's side open. */
export interface OpenInbox extends Inbox {
  deliver(files: IncomingFile[]): void;
  setDragOver(isDragOver: boolean): void;
}

export const createInbox = (): OpenInbox => {
  const receivers = createListeners<[IncomingFile[]]>();
  const drags = createListeners<[boolean]>();
  const waiting: IncomingFile[] = [];
  const flush = () => {
    if (waiting.length > 0 && !receivers.isEmpty()) {
      receivers.emit(waiting.splice(0));
    }
  };
  return {
    onFiles: listener => {
      const stopListening = receivers.add(listener);
      flush();
      return stopListening;
    },
    onDragChange: drags.add,
    deliver: files => {
      waiting.push(...files);
      flush();
    },
    setDragOver: drags.emit,
  };
};
