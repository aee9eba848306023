import type {Box} from '../../bytes/boxes';
import {codeAt} from '../../bytes/bytes';
import type {ByteSource} from '../../bytes/ByteSource';
import {Cursor} from '../../bytes/Cursor';
import {MAX_BLOCK_BYTES} from '../ImageStructure';
import {bodyOf, childrenOf, type BoxContents} from './boxTree';

/** The boxes of an animation's `moov`. That of an appended video is not one. */
export const readSequence = async (source: ByteSource, topBoxes: Box[]) => {
  const box = topBoxes.slice(1).find(({type}) => /moov|ftyp/.test(type));
  return box?.type === 'moov'
    ? childrenOf(
        await source.read(
          box.body,
          Math.min(box.end - box.body, MAX_BLOCK_BYTES),
        ),
      )
    : [];
};

export const bodyAt = (track: BoxContents, ...path: string[]) =>
  path.reduce<Uint8Array | undefined>(
    (body, type) => bodyOf(childrenOf(body), type),
    track.body,
  );

const handlerOf = (track: BoxContents) =>
  codeAt(bodyAt(track, 'mdia', 'hdlr') ?? new Uint8Array(), 8);

export const mainTrackOf = (sequence: BoxContents[]) =>
  sequence.find(
    box =>
      box.type === 'trak' &&
      /pict|vide/.test(handlerOf(box)) &&
      !bodyAt(box, 'tref', 'thmb') &&
      !bodyAt(box, 'tref', 'auxl'),
  );

export const frameCountOf = (sequence: BoxContents[]) => {
  const track = mainTrackOf(sequence);
  const sizes = track && bodyAt(track, 'mdia', 'minf', 'stbl', 'stsz');
  return sizes && new Cursor(sizes, 8).uint(4);
};
