import {bytesOfCode, codeAt} from '../bytes/bytes';
import type {TagFacts} from '../core/probeOperations';

export const MAX_IXML_BYTES = 32 * 1024;

const WANTED =
  /<(PROJECT|SCENE|TAKE|TAPE|NOTE|CIRCLED|TIMECODE_RATE|TIMECODE_FLAG|NAME)>([^<]+)</g;
const ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
};

/** What a sound recordist logs: the slate, the timecode rate and track names. */
export const tagsOfIxml = (bytes: Uint8Array): TagFacts => {
  const values = new Map<string, string[]>();
  const xml = codeAt(bytes, 0, bytes.length);
  for (const [, element, text] of xml.matchAll(WANTED)) {
    const name = element === 'NAME' ? 'track_names' : element.toLowerCase();
    values.set(name, [
      ...(values.get(name) ?? []),
      text.replace(/&(amp|lt|gt|quot|apos);/g, (_, key) => ENTITIES[key]),
    ]);
  }
  return [...values].map(([name, texts]) => [
    name,
    [...bytesOfCode(texts.join(', '))],
  ]);
};
