import {codeAt} from '../bytes/bytes';
import {Failure} from '../failure';
import type {KindReader} from '../inspect/KindReader';
import type {Words} from '../phrase';
import {messages} from './messages';
import {textLayoutOf} from './textLayout';

const ZIP_STARTS = ['PK\x03\x04', 'PK\x05\x06', 'PK\x07\x08', 'PK00PK'];

/** Viewers look this far for the header, past a server's or mailer's lines. */
const PDF_HEADER_WITHIN = 1024;
const MAC_BINARY_BYTES = 128;

const startsWith = (starts: string[]) => (head: Uint8Array) =>
  starts.some(start => codeAt(head, 0, start.length) === start);

const PDF_AFTER_TEXT =
  /^%PDF-|((^\xef\xbb\xbf|^ +|[\r\n])%PDF-\d\.\d|%PDF-\d\.\d ?[\r\n]+%[\x80-\xff])[^]*\d obj/;

/** Any other binary start is that of a file which only holds a PDF. */
const isPdf = (head: Uint8Array) => {
  const start = head.subarray(0, PDF_HEADER_WITHIN);
  const firstZero = start.indexOf(0);
  return firstZero === 0
    ? head[1] > 0 && codeAt(head, MAC_BINARY_BYTES, 5) === '%PDF-'
    : PDF_AFTER_TEXT.test(
        codeAt(start, 0, firstZero < 0 ? start.length : firstZero),
      );
};

/** A near miss, such as a CBR named .cbz, is refused by its name. */
const refusal = (starts: string[], reason: Words): KindReader => ({
  recognises: startsWith(starts),
  read: () => Promise.reject(new Failure(reason)),
});

/** Each reader's libraries load with the first file of its kind. */
export const documentReaders: KindReader[] = [
  {
    recognises: startsWith(ZIP_STARTS),
    read: async (file, options) => {
      const {readArchive} = await import('../archive/readArchive');
      return {kind: 'archive', archive: await readArchive(file, options)};
    },
  },
  refusal(['Rar!\x1a\x07'], messages.otherArchive({format: 'RAR'})),
  refusal(['7z\xbc\xaf\x27\x1c'], messages.otherArchive({format: '7z'})),
  refusal(['\xff\xfe\0\0', '\0\0\xfe\xff'], messages.utf32()),
  {
    recognises: isPdf,
    read: async (file, options) => {
      const {readPdf} = await import('./readPdf');
      return {kind: 'pdf', pdf: await readPdf(file, options)};
    },
  },
  {
    recognises: head => textLayoutOf(head) !== undefined,
    read: async (file, options) => {
      const {readTextual} = await import('./readTextual');
      return readTextual(file, options.head, options);
    },
  },
];
