import {phrases} from '../../media/phrase';

export const messages = phrases('openUrl', {
  url: 'URL',
  example: 'https://example.com/clip.mp4',
  hint: 'A direct http or https link to a file of up to 2 GB.',
  download: 'Download',
  whereItGoes: 'The file is kept in the cache until you clear it in Settings.',
  progress: 'Download progress',
  connecting: 'Connecting…',
  received: '{received} so far',
  receivedOf: '{received} of {total}',
  unsupported: "Nitpick can't read this file, so it was not kept. {cause}",
});
