import {lengthOf} from '../../bytes/bytes';
import type {ByteRange} from '../../bytes/ByteSource';
import {bigEndian, Cursor} from '../../bytes/Cursor';
import {Failure} from '../../failure';
import {bodyOf, childrenOf, type BoxContents} from '../../image/heif/boxTree';
import {ALPHA_ROLES, roleIn} from '../../image/heif/properties';
import {bodyAt, mainTrackOf} from '../../image/heif/sequence';
import type {Cleaning} from '../Cleaner';
import type {Findings} from '../Findings';
import {messages} from '../messages';
import {propertyCleaner} from './cleanProperties';
import {neededUnits, unitReaderFor} from './codedUnits';
import {sampleRanges} from './sampleRanges';
import {box, fullBox, handlerBox} from './writeBox';

const VISUAL_ENTRY_BYTES = 78;
const HEADER_BYTES = {mvhd: 100, tkhd: 84, mdhd: 24};

/** Each of these headers starts with when it was made and changed. */
const undated = (
  type: keyof typeof HEADER_BYTES,
  body: Uint8Array | undefined,
  findings: Findings,
) => {
  const cursor = new Cursor(body ?? new Uint8Array());
  const versionAndFlags = cursor.bytes(4);
  const isWide = versionAndFlags[0] === 1;
  const dates = cursor.bytes(isWide ? 16 : 8);
  findings.drop('timestamp', dates.some(Boolean) ? dates.length : 0);
  const rest = cursor.bytes(HEADER_BYTES[type] - (isWide ? 8 : 12));
  return box(type, [versionAndFlags, new Uint8Array(dates.length), rest]);
};

/** A table that may be missing, cut to the entries that it counts. */
const tableBox = (
  type: string,
  body: Uint8Array | undefined,
  entryBytes: number,
) =>
  body
    ? [
        box(type, [
          body.subarray(0, 8 + entryBytes * new Cursor(body, 4).uint(4)),
        ]),
      ]
    : [];

const sampleTableOf = (track: BoxContents) => {
  const table = childrenOf(bodyAt(track, 'mdia', 'minf', 'stbl'));
  const entries = childrenOf(bodyOf(table, 'stsd'), 8);
  return {
    table,
    entries,
    properties: childrenOf(entries[0]?.body, VISUAL_ENTRY_BYTES),
  };
};

const isAlphaTrack = (track: BoxContents) => {
  const role = bodyOf(sampleTableOf(track).properties, 'auxi');
  return (
    bodyAt(track, 'tref', 'auxl') &&
    (!role || ALPHA_ROLES.includes(roleIn(role)))
  );
};

const cleanTrack = async ({file, findings}: Cleaning, track: BoxContents) => {
  const {table, entries, properties} = sampleTableOf(track);
  if (entries.length !== 1 || !/^(av01|hvc1)$/.test(entries[0].type)) {
    throw new Failure(
      messages.uncleanable({kind: `HEIF (${entries.map(({type}) => type)})`}),
    );
  }
  const kept = await propertyCleaner(findings)(
    properties.map(each => ({...each, isEssential: false})),
  );
  const size = new Cursor(entries[0].body, 24).bytes(4);
  const entry = box(entries[0].type, [
    bigEndian(4, 0, 1, 0, 0, 0, 0),
    size,
    bigEndian(2, 72, 0, 72, 0, 0, 0, 1),
    // The encoder's name stood here.
    new Uint8Array(32),
    bigEndian(2, 24, 0xffff),
    ...kept.map(({type, body}) => box(type, [body])),
  ]);
  const samples: ByteRange[][] = [];
  for (const range of sampleRanges(table)) {
    samples.push(await neededUnits(file, range, unitReaderFor(kept), findings));
  }
  const references = ['auxl', 'prem'].flatMap(type => {
    const body = bodyAt(track, 'tref', type);
    return body ? [box(type, [body.subarray(0, 4)])] : [];
  });
  const edits = bodyAt(track, 'edts', 'elst');
  const trackHeader = undated('tkhd', bodyAt(track, 'tkhd'), findings);
  const mediaHeader = undated('mdhd', bodyAt(track, 'mdia', 'mdhd'), findings);

  const sampleTable = (dataOffset: number) =>
    box('stbl', [
      fullBox('stsd', [bigEndian(4, 1), entry]),
      ...tableBox('stts', bodyOf(table, 'stts'), 8),
      ...tableBox('ctts', bodyOf(table, 'ctts'), 8),
      ...tableBox('stss', bodyOf(table, 'stss'), 4),
      fullBox('stsc', [bigEndian(4, 1, 1, samples.length, 1)]),
      fullBox('stsz', [
        bigEndian(4, 0, samples.length),
        ...samples.map(sample => bigEndian(4, lengthOf(sample))),
      ]),
      fullBox('stco', [bigEndian(4, 1, dataOffset)]),
    ]);
  const boxAt = (dataOffset: number) =>
    box('trak', [
      trackHeader,
      ...(references.length > 0 ? [box('tref', references)] : []),
      ...(edits
        ? [box('edts', tableBox('elst', edits, edits[0] === 1 ? 20 : 12))]
        : []),
      box('mdia', [
        mediaHeader,
        handlerBox(isAlphaTrack(track) ? 'auxv' : 'pict'),
        box('minf', [
          fullBox('vmhd', [new Uint8Array(8)], 0, 1),
          box('dinf', [
            fullBox('dref', [bigEndian(4, 1), fullBox('url ', [], 0, 1)]),
          ]),
          sampleTable(dataOffset),
        ]),
      ]),
    ]);
  return {data: samples.flat(), boxAt};
};

/** An animation's picture track and its alpha. Sound and other tracks are dropped. */
export const cleanSequence = async (
  cleaning: Cleaning,
  sequence: BoxContents[],
) => {
  const {findings} = cleaning;
  const main = mainTrackOf(sequence);
  const alpha =
    main && sequence.find(each => each.type === 'trak' && isAlphaTrack(each));
  for (const each of sequence) {
    if (each !== main && each !== alpha && each.type !== 'mvhd') {
      findings.drop(undefined, 8 + each.body.length, each.type);
    }
  }
  if (!main) {
    return undefined;
  }
  const header = undated('mvhd', bodyOf(sequence, 'mvhd'), findings);
  const picture = await cleanTrack(cleaning, main);
  const mask = alpha && (await cleanTrack(cleaning, alpha));
  return {
    data: [...picture.data, ...(mask?.data ?? [])],
    boxAt: (dataOffset: number) =>
      box('moov', [
        header,
        picture.boxAt(dataOffset),
        ...(mask ? [mask.boxAt(dataOffset + lengthOf(picture.data))] : []),
      ]),
  };
};
