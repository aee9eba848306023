import {boxesIn, readBoxes, type Box} from '../bytes/boxes';
import type {ByteSource} from '../bytes/ByteSource';
import {codeAt, indexOfCode, viewOf} from '../bytes/bytes';
import type {ContainerFacts} from './ContainerFacts';

const MAX_TABLE_BYTES = 64 * 1024;
/** A version, flags and a count stand before a table's entries. */
const ENTRIES_START = 8;
const SELF_CONTAINED = 1;

/** Sample entries of protected media. The first two name a scheme of their own. */
const PROTECTIONS = new Map([
  ['encv', 'CENC'],
  ['enca', 'CENC'],
  ['drmi', 'FairPlay'],
  ['drms', 'FairPlay'],
  ['aavd', 'Audible'],
]);

const findBox = async (source: ByteSource, parent?: Box, ...path: string[]) => {
  let box = parent;
  for (const wanted of path) {
    const isLast = ({type}: Box) => type === wanted;
    box &&= (await readBoxes(source, {within: box, isLast})).find(isLast);
  }
  return box;
};

const readBody = async (source: ByteSource, box?: Box) =>
  box
    ? source.read(box.body, Math.min(box.end - box.body, MAX_TABLE_BYTES))
    : new Uint8Array();

const encryptionOf = (descriptions: Uint8Array) => {
  const entry = boxesIn(descriptions, ENTRIES_START).find(({type}) =>
    PROTECTIONS.has(type),
  );
  const name = entry && PROTECTIONS.get(entry.type);
  const scheme = name === 'CENC' ? indexOfCode(descriptions, 'schm', 0) : -1;
  return scheme < 0 ? name : `${name} (${codeAt(descriptions, scheme + 8)})`;
};

const namesAnotherFile = (references: Uint8Array) =>
  boxesIn(references, ENTRIES_START).some(
    ({body, end}) => !(references[body + 3] & SELF_CONTAINED) && end > body + 5,
  );

/** What FFmpeg leaves untold of an MP4's or a MOV's tracks. */
export const readIsoTracks = async (source: ByteSource, movie: Box) => {
  const facts: ContainerFacts = {};
  const bodyAt = async (parent?: Box, ...path: string[]) =>
    readBody(source, await findBox(source, parent, ...path));
  const boxes = await readBoxes(source, {within: movie});
  for (const track of boxes.filter(({type}) => type === 'trak')) {
    const media = await findBox(source, track, 'mdia', 'minf');
    facts.refersToOtherFiles ||= namesAnotherFile(
      await bodyAt(media, 'dinf', 'dref'),
    );
    const encryption = encryptionOf(await bodyAt(media, 'stbl', 'stsd'));
    if (encryption) {
      const header = await bodyAt(track, 'tkhd');
      const id = viewOf(header).getUint32(header[0] === 1 ? 20 : 12);
      (facts.trackEncryptions ??= {})[id] = encryption;
    }
  }
  return facts;
};
