import {phrases} from '../../media/phrase';

export const messages = phrases('specChoice', {
  spec: 'Delivery spec',
  noSpec: 'None',
  size: '{rules, plural, =0 {No rules} one {# rule} other {# rules}}{advice, plural, =0 {} one {, # recommendation} other {, # recommendations}}',
});
