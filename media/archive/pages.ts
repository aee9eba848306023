import type {ArchiveEntry} from '../model/documents';

const PICTURE = /\.(jpe?g|png|gif|webp|avif|hei[cf]|jxl|bmp|tiff?)$/i;

/** Resource forks, `.DS_Store` and the like; `./` and `../` hide nothing. */
const HIDDEN = /(^|[/\\])(__MACOSX[/\\]|\.(?!\.?[/\\]))/;

export const isHidden = (name: string) => HIDDEN.test(name);

/** Sorts as text in reading order: folder by folder, and numbers by value. */
const orderKeyOf = (name: string) =>
  name
    .replace(PICTURE, '')
    .toLowerCase()
    .replace(/[/\\]/g, '\0')
    .replace(
      /0*(\d+)/g,
      (_, digits: string) => `0${String.fromCharCode(digits.length)}${digits}`,
    );

/** The entries that are pictures, in reading order. */
export const pagesOf = (entries: ArchiveEntry[]) =>
  entries
    .filter(({name}) => PICTURE.test(name) && !isHidden(name))
    .map(entry => ({entry, key: orderKeyOf(entry.name)}))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({entry}) => entry);
