import {phrases} from '../../media/phrase';

export const messages = phrases('zoom', {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  zoom: 'Zoom',
  fit: 'Fit',
  actualSize: '1:1',
  panLeft: 'Pan left',
  panRight: 'Pan right',
  panUp: 'Pan up',
  panDown: 'Pan down',
});
