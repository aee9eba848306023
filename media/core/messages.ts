import {phrases} from '../phrase';

export const messages = phrases('core', {
  missing: 'The file has been moved, renamed or deleted.',
  denied: 'Nitpick has no permission to use this file. Open it again.',
  notAFile: 'This item is not a file.',
  notDownloaded: 'The file is still in the cloud. Download it first.',
  exists: 'A file with this name already exists.',
  diskFull: 'There is not enough free space.',
  io: 'The storage reported an error: {detail}.',
  invalid: 'The data is damaged: {detail}.',
  unsupported: 'This is not supported: {detail}.',
  tooLarge: 'This is too large: {detail}.',
  internal: 'Something went wrong inside Nitpick: {detail}.',
});
