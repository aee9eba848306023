import type {OpenInbox} from '../stand-ins/inbox';
import {incomingUpload} from './upload';

/** Delivers the files that are dropped anywhere on the page. */
export const deliverDrops = (inbox: OpenInbox) => {
  // A drag enters each element before it leaves the one before.
  let depth = 0;
  const follow = (
    type: 'dragenter' | 'dragover' | 'dragleave' | 'drop',
    nextDepth: () => number,
  ) =>
    window.addEventListener(type, event => {
      if (!event.dataTransfer?.types.includes('Files')) {
        return;
      }
      event.preventDefault();
      depth = Math.max(nextDepth(), 0);
      inbox.setDragOver(depth > 0);
      if (type === 'drop') {
        const {files} = event.dataTransfer;
        inbox.deliver(Array.from(files, file => incomingUpload(file, 'drop')));
      }
    });
  follow('dragenter', () => depth + 1);
  follow('dragover', () => depth);
  follow('dragleave', () => depth - 1);
  follow('drop', () => 0);
};
