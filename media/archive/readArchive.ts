import type {ByteSource} from '../bytes/ByteSource';
import {decodeText, isUtf8, type ReadOptions} from '../documents/encoding';
import type {
  ArchiveEntry,
  ArchiveMeta,
  EncodingFacts,
} from '../model/documents';
import {sumOf} from '../numbers';
import {readComicInfo} from './comicInfo';
import {guessNameEncoding} from './legacyNames';
import {pagesOf} from './pages';
import {readDirectory} from './readDirectory';

const nameEntries = async (
  rawNames: Map<ArchiveEntry, Uint8Array>,
  chosen?: string,
): Promise<EncodingFacts | undefined> => {
  if (rawNames.size === 0) {
    return undefined;
  }
  const encoding = chosen ?? (await guessNameEncoding([...rawNames.values()]));
  rawNames.forEach((bytes, entry) => {
    entry.name = decodeText(bytes, encoding);
  });
  if (chosen) {
    return {encoding, encodingSource: 'chosen'};
  }
  // macOS writes UTF-8 without saying so.
  const areUnicode =
    encoding === 'utf-8' && [...rawNames.values()].every(name => isUtf8(name));
  return areUnicode ? undefined : {encoding, encodingSource: 'guessed'};
};

const commentOf = async (bytes: Uint8Array, encoding?: string) =>
  bytes.length > 0
    ? decodeText(bytes, encoding ?? (await guessNameEncoding([bytes])))
    : undefined;

export const readArchive = async (
  source: ByteSource,
  options: ReadOptions = {},
): Promise<ArchiveMeta> => {
  const directory = await readDirectory(source, options);
  const legacyNames = await nameEntries(directory.rawNames, options.encoding);
  const entries = directory.entries.filter(
    ({name}) => !name.endsWith('/') && !name.endsWith('\\'),
  );
  const total = (key: 'compressedBytes' | 'sizeBytes') =>
    sumOf(entries.map(entry => entry[key]));
  return {
    compressedBytes: total('compressedBytes'),
    sizeBytes: total('sizeBytes'),
    legacyNames,
    comment: await commentOf(directory.comment, legacyNames?.encoding),
    ...(await readComicInfo(source, entries, options)),
    entries,
    pages: pagesOf(entries).map(({name}) => name),
  };
};
