import {sourceOfBytes, type ByteSource} from '../bytes/ByteSource';
import {readWholeText} from '../documents/encoding';
import {Failure} from '../failure';
import type {JobOptions} from '../job';
import type {ArchiveEntry, ArchiveMeta} from '../model/documents';
import {messages} from './messages';
import {isHidden} from './pages';
import {unpackEntry} from './unpackEntry';

const MAX_COMIC_INFO_BYTES = 2e6;

const fieldsOf = async (bytes: Uint8Array) => {
  const {childElementsOf, parseXml} = await import('../documents/parseXml');
  const {text} = await readWholeText(sourceOfBytes(bytes), bytes.length);
  return Object.fromEntries(
    childElementsOf(parseXml(text))
      .filter(field => childElementsOf(field).length === 0)
      .map(field => [field.tagName, field.textContent?.trim() ?? ''] as const)
      .filter(([, value]) => value !== ''),
  );
};

/** The fields of the ComicInfo.xml nearest the archive's root, if there is one. */
export const readComicInfo = async (
  source: ByteSource,
  entries: ArchiveEntry[],
  options?: JobOptions,
): Promise<Pick<ArchiveMeta, 'comicInfo' | 'warnings'>> => {
  const [entry] = entries
    .filter(({name}) => /(^|[/\\])ComicInfo\.xml$/i.test(name))
    .filter(({name}) => !isHidden(name))
    .sort((a, b) => a.name.length - b.name.length);
  if (!entry || entry.encrypted) {
    return {};
  }
  try {
    const bytes = await unpackEntry(
      source,
      entry,
      MAX_COMIC_INFO_BYTES,
      options,
    );
    return {comicInfo: await fieldsOf(bytes)};
  } catch (error) {
    if (error instanceof Failure) {
      const {reason} = error;
      return {warnings: [messages.comicInfo({name: entry.name, reason})]};
    }
    throw error;
  }
};
