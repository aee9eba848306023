import {getBOMEncoding, legacyHookDecode} from '@exodus/bytes/encoding.js';
import {PdfStream, type PDF, type PdfRef, type PdfString} from '@libpdf/core';
import type {Element} from '@xmldom/xmldom';
import type {PdfMeta} from '../model/documents';
import {parseXml} from './parseXml';

const RDF = 'http://www.w3.org/1999/02/22-rdf-syntax-ns#';
const DUBLIN_CORE = 'http://purl.org/dc/elements/1.1/';
const XMP_BASIC = 'http://ns.adobe.com/xap/1.0/';
const XMP_PDF = 'http://ns.adobe.com/pdf/1.3/';

/** An editing history can swell XMP to most of the file. */
const MAX_XMP_BYTES = 1e6;

/** Each fact's key in the Info dictionary, and its property in XMP. */
const PLACES = [
  ['title', 'Title', DUBLIN_CORE, 'title'],
  ['author', 'Author', DUBLIN_CORE, 'creator'],
  ['subject', 'Subject', DUBLIN_CORE, 'description'],
  ['keywords', 'Keywords', XMP_PDF, 'Keywords'],
  ['creator', 'Creator', XMP_BASIC, 'CreatorTool'],
  ['producer', 'Producer', XMP_PDF, 'Producer'],
  ['created', 'CreationDate', XMP_BASIC, 'CreateDate'],
  ['modified', 'ModDate', XMP_BASIC, 'ModifyDate'],
] as const;

const PDF_DATE =
  /^(?:D:)?(\d{4})(\d\d)?(\d\d)?(\d\d)?(\d\d)?(\d\d)?(?:(Z)[0']*|([+-]\d\d)'?(\d\d)?'?)?$/;

/** The library would read a time without a zone as UTC, which it may not be. */
const isoOfPdfDate = (text: string) => {
  const found = PDF_DATE.exec(text);
  if (!found) {
    return text;
  }
  const [hour, minute = '00', second = '00', utc, zone, zoneMinute = '00'] =
    found.slice(4);
  const day = found.slice(1, 4).filter(Boolean).join('-');
  const offset = utc ?? (zone ? `${zone}:${zoneMinute}` : '');
  return hour ? `${day}T${hour}:${minute}:${second}${offset}` : day;
};

/** The library knows only one of the byte order marks that writers use. */
const textOf = (string: PdfString) =>
  getBOMEncoding(string.bytes)
    ? legacyHookDecode(string.bytes)
    : string.asString();

const xmpOf = (pdf: PDF) => {
  try {
    const stream = pdf.getCatalog().get('Metadata', ref => pdf.getObject(ref));
    return stream instanceof PdfStream && stream.data.length <= MAX_XMP_BYTES
      ? parseXml(legacyHookDecode(stream.getDecodedData()))
      : undefined;
  } catch {
    // Damaged XMP costs only the facts that stand nowhere else.
    return undefined;
  }
};

const xmpValueOf = (xmp: Element, namespace: string, name: string) => {
  const property = xmp.getElementsByTagNameNS(namespace, name).item(0);
  if (!property) {
    return Array.from(xmp.getElementsByTagNameNS(RDF, 'Description'))
      .map(description => description.getAttributeNS(namespace, name))
      .find(Boolean);
  }
  const items = Array.from(property.getElementsByTagNameNS(RDF, 'li'));
  const areTranslations = items[0]?.parentNode?.localName === 'Alt';
  return (items.length === 0 ? [property] : items)
    .slice(0, areTranslations ? 1 : undefined)
    .map(item => item.textContent?.trim())
    .join(', ');
};

/** From the Info dictionary, or else from XMP, which replaces it in PDF 2.0. */
export const pdfInfoOf = (pdf: PDF) => {
  const resolve = (ref: PdfRef) => pdf.getObject(ref);
  const dictionary = pdf.context.info.trailer.getDict('Info', resolve);
  const xmp = xmpOf(pdf);
  const info: PdfMeta['info'] = {};
  for (const [fact, key, namespace, name] of PLACES) {
    const string = dictionary?.getString(key, resolve);
    const text =
      (string && textOf(string).replaceAll('\0', '').trim()) ||
      (xmp && xmpValueOf(xmp, namespace, name));
    if (text) {
      info[fact] = key.endsWith('Date') ? isoOfPdfDate(text) : text;
    }
  }
  return info;
};
