import {phrases} from '../phrase';

export const messages = phrases('field', {yes: 'Yes', no: 'No'});
