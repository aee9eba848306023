import type {SurplusKind} from './Findings';
import {messages} from './messages';
import type {StripResult} from './stripPhoto';

/** What went with the metadata, and the person may miss. */
export const lossesOf = ({before, after, treatment}: StripResult) => {
  const had = (kind: SurplusKind) =>
    before.surplus.some(each => each.kind === kind);
  return [
    (before.image.hasGainMap || had('gainMap')) &&
      !after.image.hasGainMap &&
      messages.lostGainMap(),
    had('video') && messages.lostVideo(),
    had('extraPicture') && messages.lostPictures(),
    had('credentials') && messages.lostCredentials(),
    treatment === 'recompressed' && messages.recompressed(),
  ].filter(loss => loss !== false);
};
