import type {Element, Node} from '@xmldom/xmldom';
import {childElementsOf, isElement, parseXml} from '../documents/parseXml';
import type {LineFault} from '../model/documents';
import {faultAt, type CueList} from './cueLines';
import {tidyLines} from './cueText';
import {messages} from './messages';
import {ttmlClockOf} from './ttmlClock';

const TIMED_ELEMENTS = ['body', 'div', 'p', 'span'];
const TIMING_ATTRIBUTES = ['begin', 'end', 'dur'];

/** A line end, or a paragraph up to its end tag or to where that is missed. */
const LINE_END_OR_PARAGRAPH =
  /\n|<((?:\w+:)?)p[\s>][^]*?(?:<\/\1p>|(?=<\1p[\s>]|<\/\1div>)|$)/g;

/** In seconds. NaN stands for a time that can't be read. */
interface Interval {
  begin: number;
  end: number;
}

const isWellFormed = (fragment: string) => {
  try {
    // Prefixes are declared outside the fragment.
    parseXml(fragment.replaceAll(':', '_'));
    return true;
  } catch {
    return false;
  }
};

/** One broken paragraph would otherwise cost the whole document. */
const parseAroundFaults = (text: string, faults: LineFault[]) => {
  try {
    return parseXml(text);
  } catch {
    let line = 1;
    const keepIfSound = (piece: string) => {
      const lineEnds = piece.replace(/[^\n]+/g, '');
      const isSound = piece === '\n' || isWellFormed(piece);
      if (!isSound) {
        faults.push(faultAt(line, messages.badMarkup, piece.trim()));
      }
      line += lineEnds.length;
      return isSound ? piece : lineEnds;
    };
    return parseXml(
      text.replace(/\r\n?/g, '\n').replace(LINE_END_OR_PARAGRAPH, keepIfSound),
    );
  }
};

const wordsOf = (node: Node, keepsSpace = false): string => {
  if (!isElement(node)) {
    const isText = [node.TEXT_NODE, node.CDATA_SECTION_NODE].some(
      type => type === node.nodeType,
    );
    const text = isText ? (node.nodeValue ?? '') : '';
    return keepsSpace ? text : text.replace(/[ \t\n]+/g, ' ');
  }
  if (node.localName === 'br') {
    return '\n';
  }
  return TIMED_ELEMENTS.includes(node.localName ?? '')
    ? Array.from(node.childNodes, child =>
        wordsOf(child, keepsSpaceIn(node, keepsSpace)),
      ).join('')
    : '';
};

const keepsSpaceIn = (element: Element, inherited: boolean) => {
  const space = element.getAttribute('xml:space');
  return space ? space === 'preserve' : inherited;
};

const hasOwnWords = (paragraph: Element) =>
  Array.from(paragraph.childNodes).some(
    child => !isElement(child) && wordsOf(child).trim() !== '',
  );

/** Reads each paragraph of a TTML, DFXP, IMSC or iTT document as a cue. */
export const parseTtml = (text: string) => {
  const list: CueList = {cues: [], faults: []};
  const root = parseAroundFaults(text, list.faults);
  const secondsOf = ttmlClockOf(root);

  const intervalOf = (element: Element, from: number, until: number) => {
    const [begin = 0, end = Infinity, duration = Infinity] =
      TIMING_ATTRIBUTES.map(name => {
        const expression = element.getAttribute(name);
        return expression === null ? undefined : secondsOf(expression.trim());
      });
    return {
      begin: from + begin,
      end: Math.min(from + end, from + begin + duration, until),
    };
  };

  const addCue = (element: Element, {begin, end}: Interval, words: string) => {
    const line = element.lineNumber ?? 1;
    if (Number.isFinite(begin + end)) {
      const [startMs, endMs] = [begin, end].map(at => Math.round(at * 1000));
      list.cues.push({startMs, endMs, text: words});
    } else if (Number.isNaN(begin + end)) {
      const timing = TIMING_ATTRIBUTES.map(name => element.getAttribute(name));
      const quoted = timing.filter(Boolean).join(' ') || words;
      list.faults.push(faultAt(line, messages.badTiming, quoted));
    } else if (words !== '') {
      list.faults.push(faultAt(line, messages.noEnd, words));
    }
  };

  /** Gives the time for which the element shows something. */
  const visit = (element: Element, given: Interval, keepsSpace: boolean) => {
    const isSequence = element.getAttribute('timeContainer') === 'seq';
    const filled = {begin: Infinity, end: -Infinity};
    let from = given.begin;
    for (const child of childElementsOf(element)) {
      if (TIMED_ELEMENTS.includes(child.localName ?? '')) {
        const {begin, end} = visit(
          child,
          intervalOf(child, from, given.end),
          keepsSpaceIn(element, keepsSpace),
        );
        filled.begin = Math.min(filled.begin, begin);
        filled.end = Math.max(filled.end, end);
        from = isSequence ? end : from;
      }
    }
    const isTimedByChildren =
      given.end === Infinity &&
      filled.end !== -Infinity &&
      !hasOwnWords(element);
    const shown: Interval = isTimedByChildren ? filled : given;
    if (element.localName === 'p') {
      const words = wordsOf(element, keepsSpace).replace(/ {2,}/g, ' ');
      addCue(element, shown, tidyLines(words));
    }
    return shown;
  };

  visit(root, {begin: 0, end: Infinity}, false);
  list.faults.sort((a, b) => a.line - b.line);
  return list;
};
