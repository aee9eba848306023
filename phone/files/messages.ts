import {phrases} from '../../media/phrase';

export const messages = phrases('phoneFiles', {unnamedItem: 'Unnamed item'});
