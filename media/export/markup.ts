import {plainAssText, plainSrtText, plainVttText} from '../subtitles/cueText';
import {escapeVtt} from './cueFiles';

export type Markup = 'srt' | 'vtt' | 'ass';

/** Noncharacters, which carry a tag through the readers that remove all markup. */
const [OPEN, CLOSE] = ['\ufdd0', '\ufdd1'];

const protectTags = (text: string) =>
  text.replace(
    /<(\/?[biu])(?:\.[^<>]*)?>/gi,
    (_, tag) => OPEN + tag.toLowerCase() + CLOSE,
  );

/** ASS switches a style on and off, where the others nest tags and close them. */
const protectOverrides = (text: string) => {
  let active: string[] = [];
  const switchTo = (wanted: string[]) => {
    const firstChange = active.findIndex((tag, i) => tag !== wanted[i]);
    const kept = firstChange < 0 ? active.length : firstChange;
    const closing = active.slice(kept).map(tag => `/${tag}`);
    active = wanted;
    return [...closing.reverse(), ...wanted.slice(kept)]
      .map(tag => OPEN + tag + CLOSE)
      .join('');
  };
  const tagged = text.replace(/\{[^{}]*\}/g, block => {
    const wanted = new Set(active);
    for (const [, tag, amount] of block.matchAll(
      /\\(?:([biu])(\d*)(?=[\\}])|r)/g,
    )) {
      if (!tag) {
        wanted.clear();
      } else if (amount === '1' || Number(amount) >= 600) {
        wanted.add(tag);
      } else {
        wanted.delete(tag);
      }
    }
    return block + switchTo([...wanted]);
  });
  return `${tagged}{\\p0}${switchTo([])}`;
};

const READERS: Record<Markup, (text: string) => string> = {
  srt: text => plainSrtText(protectTags(text)),
  vtt: text => plainVttText(protectTags(text)),
  ass: text => (plainAssText(text) ? plainAssText(protectOverrides(text)) : ''),
};

/** Keeps the words, with their italics, bold and underlining. */
export const convertMarkup = (
  text: string,
  from: Markup,
  to: Exclude<Markup, 'ass'>,
) => {
  if (from === to) {
    return text;
  }
  const words = READERS[from](text.replace(/\r/g, ''));
  return (to === 'vtt' ? escapeVtt(words) : words)
    .split(OPEN)
    .join('<')
    .split(CLOSE)
    .join('>');
};
