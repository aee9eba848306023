/** What the profiles that ship with systems, cameras and editors are worded in. */
const STOCK_WORDS = new Set(
  `a aces acescg adobe ag all and apple artifex based black bt built by c canon cc
  cie ciergb cmyk co coated color colorspace colour compact company compatible
  computer condition consortium copyright corp corporation d dci default display
  dot eastman eci ecirgb electronics eotf fogra free freely gain gamma gamut
  generic gimp google gray grayscale grey hd hdr hdtv hewlett hlg icc iec in inc
  incorporated international iso itu japan k kodak lab lcd linear llc ltd
  microsoft nikon no none ntsc p packard photoshop pq profile prophoto public
  domain r rec reference reserved rgb rights romm samsung scaled sgray skia smpte
  software sony sp space srgb st standard swop systems test transfer u s uncoated
  unnamed use v viewing web wide with`.split(/\s+/),
);

/** Years, versions, percentages and the numbers of standards, but no dates. */
const STOCK_NUMBER =
  /^(\d(\.\d)?|(19|20)\d\d|20%|39|50|65|601|709|2100|12647|22028|61966)$/;
const STOCK_ADDRESS = 'http://www.iec.ch';
const MAX_NUMBERS = 4;

/** Whether a text says nothing of a person, a device or a day. */
export const isStockWording = (text: string) => {
  const tokens =
    text
      .replace(STOCK_ADDRESS, '')
      .toLowerCase()
      .match(/[a-z]+|\d+(\.\d+)*%?|[^\s\0.,:()_©/-]/g) ?? [];
  const others = tokens.filter(token => !STOCK_WORDS.has(token));
  return (
    others.length <= MAX_NUMBERS &&
    others.every(token => STOCK_NUMBER.test(token))
  );
};
