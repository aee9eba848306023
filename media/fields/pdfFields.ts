import type {PdfMeta, PdfPageSize, PdfRestriction} from '../model/documents';
import {fieldsOfPart, NONE} from './documentField';
import {messages} from './documentMessages';
import type {FieldValue, Notation} from './Field';

const MM_A_POINT = 25.4 / 72;
const MAX_LISTED_SIZES = 8;

/** The short and the long side, in millimetres. */
const PAPERS = {
  A3: [297, 420],
  A4: [210, 297],
  A5: [148, 210],
  'US Letter': [215.9, 279.4],
  'US Legal': [215.9, 355.6],
  Tabloid: [279.4, 431.8],
};

const millimetresOf = ({widthPt, heightPt}: PdfPageSize) =>
  [widthPt, heightPt].map(side => side * MM_A_POINT);

const paperNameOf = (size: PdfPageSize) => {
  const sides = millimetresOf(size).sort((a, b) => a - b);
  return Object.entries(PAPERS).find(([, paper]) =>
    paper.every((side, index) => Math.abs(side - sides[index]) < 0.5),
  )?.[0];
};

export const paperText = (size: PdfPageSize, notation: Notation) => {
  const sides = millimetresOf(size).map(side => notation.number(side));
  return [paperNameOf(size), `${sides.join(' × ')} mm`]
    .filter(Boolean)
    .join(', ');
};

const sizeValue = ({widthPt, heightPt}: PdfPageSize) =>
  `${widthPt} × ${heightPt} pt`;

const inNotation = (value: FieldValue, notation: Notation) =>
  String(value).replace(/[\d.]+/g, side => notation.number(Number(side), 0, 2));

const sizeNote = ({pageSizes, pageCount = 0}: PdfMeta, notation: Notation) => {
  const usual = pageSizes?.[0];
  if (!usual) {
    return undefined;
  }
  const size = paperText(usual, notation);
  return usual.pageCount === pageCount
    ? size
    : messages.pageShare({size, count: usual.pageCount, total: pageCount});
};

const infoEntry = (fact: keyof PdfMeta['info']) => ({
  label: messages[fact](),
  read: ({info}: PdfMeta) => info[fact],
});

/** A time without a zone can't be moved to the reader's. */
const dateText = (value: FieldValue, notation: Notation) =>
  /T.*(Z|[+-]\d\d:\d\d)$/.test(String(value))
    ? notation.date(String(value))
    : String(value);

export const pdfFields = fieldsOfPart('pdf', {
  pageCount: {
    label: messages.pageCount(),
    type: 'number',
    read: pdf => pdf.pageCount,
  },
  pageSize: {
    label: messages.pageSize(),
    read: ({pageSizes}) => pageSizes?.slice(0, 1).map(sizeValue)[0],
    format: inNotation,
    note: sizeNote,
  },
  otherPageSizes: {
    label: messages.otherPageSizes(),
    read: ({pageSizes = []}) =>
      pageSizes
        .slice(1, MAX_LISTED_SIZES + 2)
        .map((size, at) => (at < MAX_LISTED_SIZES ? sizeValue(size) : '…'))
        .join('; ') || undefined,
    format: inNotation,
  },
  pdfVersion: {label: messages.pdfVersion(), read: pdf => pdf.version},
  pdfEncryption: {
    label: messages.pdfEncryption(),
    read: ({encrypted, encryption = 'encrypted'}) =>
      encrypted === false ? NONE : encrypted && encryption,
    format: value => {
      if (value === 'encrypted') {
        return messages.unknownEncryption();
      }
      return value === NONE ? messages.none() : String(value);
    },
  },
  needsPassword: {
    label: messages.needsPassword(),
    type: 'boolean',
    read: pdf => pdf.needsPassword,
  },
  pdfRestrictions: {
    label: messages.pdfRestrictions(),
    read: pdf => pdf.restrictions?.join() || undefined,
    format: value =>
      (String(value).split(',') as PdfRestriction[])
        .map(restriction => messages[restriction]())
        .reduceRight((rest, first) => messages.list({first, rest})),
  },
  pdfTitle: infoEntry('title'),
  pdfAuthor: infoEntry('author'),
  pdfSubject: infoEntry('subject'),
  pdfKeywords: infoEntry('keywords'),
  pdfCreator: infoEntry('creator'),
  pdfProducer: infoEntry('producer'),
  pdfCreated: {...infoEntry('created'), format: dateText},
  pdfModified: {...infoEntry('modified'), format: dateText},
});
