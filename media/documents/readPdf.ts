import {latin1toString} from '@exodus/bytes/single-byte.js';
import {PDF, PdfRef, type PdfDict} from '@libpdf/core';
import type {ByteSource} from '../bytes/ByteSource';
import {Failure, reasonOf} from '../failure';
import type {JobOptions} from '../job';
import type {PdfMeta, PdfPageSize, PdfRestriction} from '../model/documents';
import {roundTo} from '../numbers';
import {messages} from './messages';
import {refuseRunawayGrowth} from './pdfGrowth';
import {alignIndexes, dropIndexes} from './pdfIndexes';
import {pdfInfoOf} from './pdfInfo';
import {readWhole} from './readWhole';

/** The library wants the whole file in memory. */
const MAX_PDF_BYTES = 250e6;

/** A trailer is at the file's end, or at the start of a linearized one. */
const EDGE_BYTES = 256 * 1024;
const END_MARK_WITHIN = 1024;
const MAX_PAGE_TREE_DEPTH = 64;

const ENCRYPTION = /\/Encrypt\s*(\d+\s+\d+\s+R|<<)/;

const RESTRICTIONS: PdfRestriction[] = [
  'print',
  'modify',
  'copy',
  'annotate',
  'fillForms',
  'assemble',
];

/** For a page with no box, the library answers US Letter. */
const hasMediaBox = (pdf: PDF, page: PdfDict) => {
  let node: PdfDict | undefined = page;
  for (let depth = 0; node && depth < MAX_PAGE_TREE_DEPTH; depth++) {
    if (node.has('MediaBox')) {
      return true;
    }
    node = node.getDict('Parent', ref => pdf.getObject(ref));
  }
  return false;
};

const pageSizesOf = (pdf: PDF) => {
  const sizes = new Map<string, PdfPageSize>();
  for (const {dict, width, height} of pdf.getPages()) {
    if (hasMediaBox(pdf, dict)) {
      const unit = dict.getNumber('UserUnit', ref => pdf.getObject(ref));
      const [widthPt, heightPt] = [width, height].map(side =>
        roundTo(side * (unit?.value ?? 1), 2),
      );
      const key = `${widthPt} ${heightPt}`;
      const pageCount = (sizes.get(key)?.pageCount ?? 0) + 1;
      sizes.set(key, {widthPt, heightPt, pageCount});
    }
  }
  return [...sizes.values()].sort((a, b) => b.pageCount - a.pageCount);
};

const factsOf = (pdf: PDF, headerVersion = ''): PdfMeta => {
  const resolve = (ref: PdfRef) => pdf.getObject(ref);
  const catalog = pdf.getCatalog();
  const needsPassword = pdf.isEncrypted && !pdf.isAuthenticated;
  const {algorithm, permissions} = pdf.getSecurity();
  // An incremental update can't change the header, so it says so here.
  const updated = catalog.getName('Version', resolve)?.value ?? '';
  const found = pdf.getPageCount();
  const declared = catalog
    .getDict('Pages', resolve)
    ?.getNumber('Count', resolve)?.value;
  const isIndexDamaged =
    pdf.recoveredViaBruteForce ||
    pdf.warnings.some(warning => /^Error parsing \/?xref/i.test(warning));
  const warnings = [
    ...(isIndexDamaged ? [messages.pdfRebuilt()] : []),
    ...(declared === undefined || declared === found || needsPassword
      ? []
      : [messages.pdfPagesDiffer({declared, found})]),
  ];
  const hasAllPages = found > 0 && found === declared;
  return {
    version: (updated > headerVersion ? updated : headerVersion) || undefined,
    ...(hasAllPages && {pageCount: found, pageSizes: pageSizesOf(pdf)}),
    encrypted: pdf.isEncrypted,
    ...(pdf.isEncrypted && {needsPassword}),
    ...(algorithm && {
      encryption: algorithm,
      restrictions: RESTRICTIONS.filter(action => !permissions[action]),
    }),
    // Without the password, strings are still ciphertext.
    info: needsPassword ? {} : pdfInfoOf(pdf),
    ...(warnings.length > 0 && {warnings}),
  };
};

/** `bytes` start at the header, from which offsets count. */
const load = async (bytes: Uint8Array, edges: string) => {
  alignIndexes(bytes);
  const pdf = await PDF.load(bytes).catch(error => {
    if (ENCRYPTION.test(edges)) {
      throw error;
    }
    dropIndexes(bytes);
    return PDF.load(bytes);
  });
  const info = [...edges.matchAll(/\/Info\s+(\d+)\s+(\d+)\s+R/g)].pop();
  // The trailer that the library rebuilds leads only to the catalogue.
  if (pdf.recoveredViaBruteForce && info) {
    pdf.context.info.trailer.set('Info', PdfRef.of(+info[1], +info[2]));
  }
  return pdf;
};

export const readPdf = async (
  source: ByteSource,
  options?: JobOptions,
): Promise<PdfMeta> => {
  const bytes = await readWhole(source, MAX_PDF_BYTES, options);
  await refuseRunawayGrowth(bytes);
  const edges = [bytes.subarray(0, EDGE_BYTES), bytes.subarray(-EDGE_BYTES)]
    .map(latin1toString)
    .join();
  const header = /%PDF-(\d\.\d)/.exec(edges.slice(0, EDGE_BYTES));
  const version = header?.[1];
  const namesEncryption = ENCRYPTION.test(edges);
  const hasEnd = edges.slice(-END_MARK_WITHIN).includes('%%EOF');
  try {
    const pdf = await load(bytes.subarray(header?.index), edges);
    const facts = factsOf(pdf, version);
    const mayHaveLostKey =
      pdf.recoveredViaBruteForce &&
      !pdf.isEncrypted &&
      (namesEncryption || !hasEnd);
    return mayHaveLostKey
      ? {...facts, encrypted: namesEncryption || undefined, info: {}}
      : facts;
  } catch (error) {
    if (namesEncryption && hasEnd) {
      // Even the catalogue is inside an encrypted object stream.
      return {version, encrypted: true, needsPassword: true, info: {}};
    }
    throw new Failure(messages.pdfDamaged({detail: reasonOf(error)}));
  }
};
