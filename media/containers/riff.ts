import type {ByteSource} from '../bytes/ByteSource';
import {codeAt, indexOfCode, viewOf} from '../bytes/bytes';
import type {ContainerReader} from './ContainerFacts';
import {MAX_IXML_BYTES, tagsOfIxml} from './ixml';

const MAX_CHUNKS = 256;
/** What programs put for a size when they write to a pipe. */
const UNKNOWN_SIZES = [0, 0x7fffffff, 0x7ffff000, 0xffffffff];

/** In RF64, the size of the `data` chunk stands apart from it. */
const readChunks = async (
  source: ByteSource,
  at: number,
  dataSize?: number,
) => {
  const chunks: {id: string; body: number; size: number}[] = [];
  while (at + 8 <= source.sizeBytes && chunks.length < MAX_CHUNKS) {
    const header = await source.read(at, 8);
    const id = codeAt(header, 0);
    const size =
      (id === 'data' && dataSize) || viewOf(header).getUint32(4, true);
    chunks.push({id, body: at + 8, size});
    at += 8 + size + (size % 2);
  }
  return chunks;
};

const endOf = (chunk?: {body: number; size: number}) =>
  chunk && !UNKNOWN_SIZES.includes(chunk.size)
    ? chunk.body + chunk.size
    : undefined;

export const readWave: ContainerReader = async (source, head) => {
  const isLong = codeAt(head, 12) === 'ds64';
  const dataSize = isLong ? Number(viewOf(head).getBigUint64(28, true)) : 0;
  const chunks = await readChunks(source, 12, dataSize);
  const find = (wanted: string) => chunks.find(({id}) => id === wanted);
  const ixml = find('iXML');
  const traits = [
    isLong && codeAt(head, 0),
    find('bext') && 'Broadcast Wave',
    find('chna') && 'ADM',
  ];
  return {
    containerProfile: traits.filter(Boolean).join(', ') || undefined,
    promisedBytes: endOf(find('data')),
    tags:
      ixml &&
      tagsOfIxml(
        await source.read(ixml.body, Math.min(ixml.size, MAX_IXML_BYTES)),
      ),
  };
};

/** OpenDML lists its indexes. Any other AVI has one, right after the frames. */
const findLastIndex = async (source: ByteSource, head: Uint8Array) => {
  const view = viewOf(head);
  const list = indexOfCode(head, 'indx', 0);
  const listsIndexes = list >= 0 && head[list + 11] === 0;
  const count = listsIndexes ? view.getUint32(list + 12, true) : 0;
  const entry = list + 16 * (count + 1);
  if (count > 0 && entry + 8 <= head.length) {
    return Number(view.getBigUint64(entry, true));
  }
  const chunks = await readChunks(source, 12);
  const next = chunks[chunks.map(({id}) => id).lastIndexOf('LIST') + 1];
  return next?.body < view.getUint32(4, true) ? next.body - 8 : undefined;
};

/** Past 1 GB, an AVI is a row of RIFF chunks. */
export const readAvi: ContainerReader = async (source, head) => {
  const parts = (await readChunks(source, 0)).filter(({id}) => id === 'RIFF');
  return {
    hasFalseLengths: !endOf(parts[0]),
    containerProfile: parts.length > 1 ? 'OpenDML' : undefined,
    promisedBytes: endOf(parts.pop()),
    endMark: await findLastIndex(source, head),
  };
};
