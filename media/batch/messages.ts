import {phrases} from '../phrase';

export const messages = phrases('automation', {
  needsPro: 'Automation is part of Nitpick Pro. Open Nitpick to unlock it.',
  noFiles: 'Hand over at least one file.',
  unknownFormat: 'There is no format "{format}". Use json, csv or text.',
  unknownSpec: 'There is no saved spec or preset named "{name}".',
  ambiguousSpec: 'Several saved specs are named "{name}". Rename one of them.',
});
