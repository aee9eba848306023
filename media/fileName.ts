/** Leaves room for a suffix within the 255 bytes that file systems allow. */
const MAX_STEM_BYTES = 200;

const utf8Length = (text: string) =>
  encodeURIComponent(text).replace(/%../g, '_').length;

export const splitExtension = (name: string) => {
  const extension = /.(\.[A-Za-z0-9]{1,12})$/.exec(name)?.[1] ?? '';
  return {stem: name.slice(0, name.length - extension.length), extension};
};

/** Turns anybody's text into one visible name that can't leave its folder. */
export const safeFileName = (name: string) => {
  const {stem, extension} = splitExtension(
    name
      .replace(/[\p{Cc}\p{Cs}/\\:*?"<>|\u202a-\u202e\u2066-\u2069]/gu, '_')
      .replace(/^[.\s]+/, '')
      .trimEnd(),
  );
  const characters = Array.from(stem).slice(0, MAX_STEM_BYTES);
  while (utf8Length(characters.join('')) > MAX_STEM_BYTES) {
    characters.pop();
  }
  return (characters.join('') || 'file') + extension;
};
