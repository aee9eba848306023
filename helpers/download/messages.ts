import {phrases} from '../../media/phrase';

export const messages = phrases('download', {
  noAddress: 'Enter the URL of a file.',
  invalidAddress:
    'This is not a valid URL. It should look like https://example.com/clip.mp4.',
  otherScheme: 'Only http and https URLs can be opened.',
  offline: 'No connection',
  unknownHost: "This server can't be found. Check the URL and your connection.",
  untrusted: "A secure connection to this server can't be made.",
  network: "The server can't be reached.",
  redirectLoop: 'The server keeps redirecting, and never gives the file.',
  notFound: 'The server has no file at this URL (error {status}).',
  forbidden: 'The server refuses access to this file (error {status}).',
  otherStatus: 'The server did not give the file (status {status}).',
  stalled: 'The download stalled: nothing arrived for {seconds} seconds.',
  cutShort: 'The connection ended before the whole file had arrived.',
  tooLarge: 'This file is larger than 2 GB, the most that can be downloaded.',
  diskFull: 'There is not enough free space for this file.',
  webPage: 'This URL leads to a web page. Use the direct link to the file.',
});
