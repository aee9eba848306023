import {DOMParser, type Element, type Node} from '@xmldom/xmldom';
import {Failure} from '../failure';
import {messages} from './messages';

const MAX_DETAIL_CHARACTERS = 120;

export const isElement = (node: Node): node is Element =>
  node.nodeType === node.ELEMENT_NODE;

export const childElementsOf = (parent: Element) =>
  Array.from(parent.childNodes).filter(isElement);

/** Once a text is decoded, the encoding that it declares would mislead. */
export const withoutDeclaration = (text: string) =>
  text.replace(/^(\s*)<\?xml\s[^>]*>/, '$1');

/**
 * Gives the root element, or throws a `Failure` that names the line. Slips such
 * as a bare `&` pass unless `isStrict`. Declared entities are never expanded.
 */
export const parseXml = (text: string, {isStrict = false} = {}) => {
  let failure: Failure | undefined;
  const parser = new DOMParser({
    onError: (level, message, {locator}: {locator: {lineNumber: number}}) => {
      const isHarmless =
        message.startsWith('Unicode replacement') ||
        (message.startsWith('entity not found') && text.includes('<!DOCTYPE'));
      if (level === 'fatalError' || (isStrict && !isHarmless)) {
        failure ??= new Failure(
          messages.badXml({
            line: Math.max(1, locator.lineNumber),
            detail: message.slice(0, MAX_DETAIL_CHARACTERS),
          }),
        );
        throw failure;
      }
    },
  });
  try {
    return parser.parseFromString(withoutDeclaration(text), 'text/xml')
      .documentElement!;
  } catch (error) {
    throw (
      failure ?? new Failure(messages.badXml({line: 1, detail: `${error}`}))
    );
  }
};
