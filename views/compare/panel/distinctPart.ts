const MAX_WHOLE_LENGTH = 120;

/** Shortens a long value, such as an encoder's settings, to the words that differ. */
export const distinctPart = (text: string, other: string) => {
  const words = text.split(' ');
  const common = new Set(other.split(' '));
  return text.length <= MAX_WHOLE_LENGTH ||
    words.every(word => common.has(word))
    ? text
    : words
        .map(word => (common.has(word) ? '…' : word))
        .join(' ')
        .replace(/…( …)+/g, '…');
};
