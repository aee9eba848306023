import {phrases} from '../phrase';

export const messages = phrases('document', {
  tooLarge: 'Nitpick reads files of this kind up to {limit}.',
  otherArchive: 'This is a {format} archive. Nitpick reads ZIP and CBZ.',
  utf32: 'This is UTF-32 text. Save it as UTF-8 or UTF-16.',
  onlyStart: 'This report holds only the first megabyte of the text.',
  badXml: 'The XML is malformed at line {line}: {detail}',
  pdfDamaged: 'The PDF is damaged or cut off: {detail}',
  pdfGrows: "The PDF's index and metadata would unpack to more than {limit}.",
  pdfPackedTwice:
    "The PDF's index or metadata is compressed twice over, so it could unpack to any size.",
  pdfRebuilt:
    "The PDF's index is damaged or cut off, so values may be missing or out of date.",
  pdfPagesDiffer: 'The PDF declares {declared} pages but holds {found}.',
});
