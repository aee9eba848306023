import {phrases} from '../../media/phrase';

export const messages = phrases('svgDetail', {
  preview: 'Preview of {name}',
  drawing: 'Drawing the preview…',
  backdrop: 'Backdrop',
  chequered: 'Chequered',
  white: 'White',
  black: 'Black',
  isolated: 'The preview runs no script and loads no linked picture or font.',
});
