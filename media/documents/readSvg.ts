import {toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {NAMESPACE} from '@xmldom/xmldom';
import type {ByteSource} from '../bytes/ByteSource';
import {reasonOf} from '../failure';
import type {JobOptions} from '../job';
import type {SvgMeta} from '../model/documents';
import {decodeText, encodingOf, readWholeText} from './encoding';
import {parseXml, withoutDeclaration} from './parseXml';
import {xmlRootOf} from './xmlRoot';

/** A longer drawing has only its root element parsed. */
const MAX_CHECKED_BYTES = 1e6;
const MAX_DRAWN_BYTES = 20e6;

const START_TAG = /^<(?:[^"'>]|"[^"]*"|'[^']*'){1,20000}/;

const startTagOf = (text: string) => {
  const {offset = 0, name = 'svg'} = xmlRootOf(text) ?? {};
  const tag = START_TAG.exec(text.slice(offset))?.[0] ?? `<${name}`;
  return {offset, name, tag: tag.replace(/\/$/, '')};
};

const faultOf = (text: string) => {
  try {
    parseXml(text, {isStrict: true});
    return undefined;
  } catch (error) {
    return reasonOf(error);
  }
};

export const readSvg = async (source: ByteSource): Promise<SvgMeta> => {
  const bytes = await source.read(0, MAX_CHECKED_BYTES);
  const isCut = bytes.length < source.sizeBytes;
  const facts = await encodingOf(bytes, isCut);
  const text = decodeText(bytes, facts.encoding, isCut);
  const {offset, tag} = startTagOf(text);
  const linesBefore = text.slice(0, offset).replace(/[^\r\n]/g, '');
  const root = parseXml(`${linesBefore}${tag}/>`);
  const attribute = (name: string) =>
    root.getAttribute(name)?.trim() || undefined;
  return {
    ...facts,
    viewBox: attribute('viewBox'),
    width: attribute('width'),
    height: attribute('height'),
    fault: isCut ? undefined : faultOf(text),
  };
};

/** The drawing as a picture source, in which no script runs and nothing loads. */
export const readSvgPicture = async (
  source: ByteSource,
  options?: JobOptions,
) => {
  const {text} = await readWholeText(source, MAX_DRAWN_BYTES, options);
  const markup = withoutDeclaration(text);
  const {offset, name, tag} = startTagOf(markup);
  // SVG copied out of a web page has no namespace, and would draw nothing.
  const namespace = /\sxmlns\s*=/.test(tag) ? '' : ` xmlns="${NAMESPACE.SVG}"`;
  const afterName = offset + 1 + name.length;
  const whole =
    markup.slice(0, afterName) + namespace + markup.slice(afterName);
  return `data:image/svg+xml;base64,${toBase64(utf8fromStringLoose(whole))}`;
};
