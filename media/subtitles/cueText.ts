const NO_BREAK_SPACE = '\u00a0';

const VTT_ENTITIES = new Map([
  ['amp', '&'],
  ['lt', '<'],
  ['gt', '>'],
  ['quot', '"'],
  ['apos', "'"],
  ['nbsp', NO_BREAK_SPACE],
  ['lrm', '\u200e'],
  ['rlm', '\u200f'],
]);

/** Trims each line and drops the empty ones. */
export const tidyLines = (text: string) =>
  text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .join('\n');

/** What a viewer reads of an ASS event: no overrides, notes or drawings. */
export const plainAssText = (text: string) => {
  let isDrawing = false;
  const words = text.split(/(\{[^{}]*\})/).filter((piece, index) => {
    const isOverride = index % 2 === 1;
    const scale = isOverride ? piece.match(/\\p\d+/g)?.pop() : undefined;
    isDrawing = scale ? Number(scale.slice(2)) > 0 : isDrawing;
    return !isOverride && !isDrawing;
  });
  return tidyLines(
    words.join('').replace(/\\n/gi, '\n').replace(/\\h/g, NO_BREAK_SPACE),
  );
};

/** SRT has no escapes, so only the tags that players know are markup. */
export const plainSrtText = (text: string) =>
  tidyLines(
    text
      .replace(/<\/?(?:[bius]|font(?:\s[^<>]*)?)>|\{(?:\\|y:)[^{}]*\}/gi, '')
      .replace(/<br ?\/?>|\\N/g, '\n')
      .replace(/\\h/g, NO_BREAK_SPACE),
  );

const characterOfEntity = (entity: string, name: string) => {
  const code = name.startsWith('#') ? Number(`0${name.slice(1)}`) : NaN;
  return code > 0 && code <= 0x10ffff
    ? String.fromCodePoint(code)
    : (VTT_ENTITIES.get(name) ?? entity);
};

export const plainVttText = (text: string) =>
  tidyLines(
    text
      .replace(/<\/?[a-z\d][^<>]*>/gi, '')
      .replace(/&(#\d+|#x[\da-f]+|[a-z]+);/gi, characterOfEntity),
  );
