import {bytesOfCode, joinBytes, viewOf} from '../bytes/bytes';
import type {FilePart, OpenFile} from '../core/Core';
import {damaged} from '../image/failures';
import {
  APPLICATION,
  payloadOf,
  readBlocks,
  readRaw,
  type GifBlock,
} from '../image/gif/blocks';
import type {Cleaner} from './Cleaner';
import {cleanProfile} from './cleanProfile';
import type {SurplusKind} from './Findings';
import {noteTrailer} from './trailer';

const FILE_END = Uint8Array.of(0x3b);
const MAX_ROOT_BITS = 11;
const LOOPS: string[] = [APPLICATION.loop, APPLICATION.otherLoop];

const SURPLUS_KINDS = new Map<string, SurplusKind>([
  ['comment', 'comments'],
  ['text', 'comments'],
  ['control', 'unused'],
  [APPLICATION.xmp, 'xmp'],
  [APPLICATION.credentials, 'credentials'],
]);

const subBlocksOf = (payload: Uint8Array) => {
  const pieces: Uint8Array[] = [];
  for (let at = 0; at < payload.length; at += 255) {
    const piece = payload.subarray(at, at + 255);
    pieces.push(Uint8Array.of(piece.length), piece);
  }
  return joinBytes([...pieces, Uint8Array.of(0)]);
};

const spareBytesOf = async (file: OpenFile, frames: GifBlock[]) => {
  const streams = frames.map(({header, subBlocks}) => ({
    ...subBlocks,
    unpackedBytes:
      header.length > 10
        ? viewOf(header).getUint16(5, true) * viewOf(header).getUint16(7, true)
        : 1,
    rootBits: header.at(-1),
  }));
  if (
    streams.some(({rootBits = 0}) => rootBits < 1 || rootBits > MAX_ROOT_BITS)
  ) {
    throw damaged('GIF');
  }
  const {result} = await file.run('measurePackedStreams', {
    packing: 'gif',
    streams,
  });
  return new Map(frames.map((frame, i) => [frame, result.spareBytes[i]]));
};

export const cleanGif: Cleaner = async cleaning => {
  const {file, findings} = cleaning;
  const {screen, blocks, end} = await readBlocks(file);
  const spareBytes = await spareBytesOf(
    file,
    blocks.filter(({kind}) => kind === 'frame'),
  );
  const cutTo = async (block: GifBlock, length: number) => [
    block.header,
    subBlocksOf(payloadOf(await readRaw(file, block)).subarray(0, length)),
  ];
  const loop = blocks.find(({kind}) => LOOPS.includes(kind));
  // A control block is for whatever is drawn next.
  const drawing = blocks.filter(({kind}) =>
    /^(control|frame|text)$/.test(kind),
  );
  const controls = new Set(
    drawing.filter(
      ({kind}, i) => kind === 'control' && drawing[i + 1]?.kind === 'frame',
    ),
  );
  const profile = cleanProfile(cleaning.profile, findings);

  const parts: FilePart[] = [screen, ...(loop ? await cutTo(loop, 3) : [])];
  if (profile) {
    parts.push(
      bytesOfCode(`\x21\xff\x0b${APPLICATION.icc}`),
      subBlocksOf(profile),
    );
  }
  for (const block of blocks) {
    const {kind, header, subBlocks} = block;
    const spare = spareBytes.get(block);
    if (spare !== undefined) {
      findings.dropSpare(spare);
      parts.push(
        ...(spare > 0 ? await cutTo(block, -spare) : [header, subBlocks]),
      );
    } else if (controls.has(block)) {
      parts.push(...(await cutTo(block, 4)));
    } else if (block !== loop && kind !== APPLICATION.icc) {
      findings.drop(
        SURPLUS_KINDS.get(kind),
        header.length + subBlocks.length,
        kind,
      );
    }
  }
  await noteTrailer(cleaning, end + FILE_END.length);
  return [...parts, FILE_END];
};
