import type {Attr, Element} from '@xmldom/xmldom';
import {childElementsOf, parseXml} from '../../documents/parseXml';
import {binaryValue, textOf, tidied, type TagEntry} from './text';
import {XMP_NAMESPACES} from './xmpNamespaces';

const PREFIXES = new Map<string | null, string>(
  Object.entries(XMP_NAMESPACES).map(([prefix, uri]) => [uri, prefix]),
);

/** Whole pictures and sounds are stored as base64, which is slow to parse. */
const LONG_BASE64 = /(["'>])([A-Za-z0-9+/]{500,}={0,2})(?=["'<])/g;

const nameOf = (node: Element | Attr) =>
  `${PREFIXES.get(node.namespaceURI) ?? node.prefix}:${node.localName}`;

const isSyntax = (node: Element | Attr) =>
  !node.prefix || /^(rdf|xml|xmlns):/.test(nameOf(node));

/** A structure's fields are named by their path, and a list's items by number. */
const entriesOf = (element: Element, path: string): TagEntry[] => {
  const below = (node: Element | Attr) =>
    isSyntax(node) ? path : `${path}${path && '/'}${nameOf(node)}`;
  const children = childElementsOf(element);
  const attributes = Array.from(element.attributes)
    .filter(node => !isSyntax(node) || nameOf(node) === 'rdf:resource')
    .map((node): TagEntry => [below(node), tidied(node.value)]);
  if (children.length === 0) {
    return [...attributes, [path, tidied(element.textContent ?? '')]];
  }
  if (nameOf(children[0]) !== 'rdf:li') {
    return [
      ...attributes,
      ...children.flatMap(child => entriesOf(child, below(child))),
    ];
  }
  const items = children.flatMap((child, index) =>
    entriesOf(child, `${path}[${index + 1}]`),
  );
  return items.every(([name]) => name.endsWith(']'))
    ? [[path, tidied(items.map(([, value]) => value).join(', '))]]
    : items;
};

/** Throws if the packet is not well formed. */
export const readXmp = (packet: Uint8Array) => {
  const text = textOf(packet).replace(
    LONG_BASE64,
    (_, before: string, {length}: string) => before + binaryValue(length),
  );
  // Wrappers, padding and stray bytes often stand around the root.
  const start = Math.max(text.search(/<\w/), 0);
  const end = text.indexOf('>', text.lastIndexOf('</')) + 1;
  return entriesOf(parseXml(text.slice(start, end)), '');
};
