import {phrases} from '../phrase';

export const messages = phrases('archive', {
  cutOff:
    'The archive is cut off, or is one part of a split one. Its list of entries is missing.',
  damaged: "The archive's list of entries is damaged.",
  split: 'This is one part of a split archive. Join the parts first.',
  tooManyEntries:
    'Nitpick lists up to {entries} entries, in a directory of up to {size}.',
  entryLocked: 'This entry is protected by a password.',
  entryTooLarge: 'This entry unpacks to {size}, and the limit is {limit}.',
  entryMethod:
    "This entry is packed with {method}, which Nitpick can't unpack.",
  entryDamaged: 'This entry is damaged.',
  comicInfo: "{name} can't be read. {reason}",
});
