import {phrases} from '../../media/phrase';

export const messages = phrases('still', {
  still: 'Still',
  capture: 'Capture Still',
  capturing: 'Capturing the still…',
  notCaptured: "The still couldn't be captured. {reason}",
  opening: 'Opening the still…',
  unreadable: "This still can't be shown",
  gone: 'This still has been deleted',
  exportPng: 'Export PNG',
  deleteTitle: 'Delete this still?',
  deleteText: 'Copies that you exported are kept, and so is the video.',
  facts: '{width}×{height} · {bits}-bit PNG · {size}',
  toneMapped: 'Tone-mapped here. The PNG keeps its HDR.',
  damaged: 'Captured from a damaged frame',
});
