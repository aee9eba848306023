import {codeAt, joinBytes} from '../../bytes/bytes';
import type {ByteSource} from '../../bytes/ByteSource';
import {refuseTooManyParts} from '../failures';

export const MARKER = {
  huffmanTables: 0xc4,
  imageStart: 0xd8,
  imageEnd: 0xd9,
  scan: 0xda,
  quantTables: 0xdb,
  restartInterval: 0xdd,
} as const;

/** Each kind's marker, and the signature that its contents follow. */
export const SEGMENT_KINDS = {
  jfif: [0xe0, 'JFIF\0'],
  jfifThumbnail: [0xe0, 'JFXX\0'],
  exif: [0xe1, 'Exif\0'],
  xmp: [0xe1, 'http://ns.adobe.com/xap/1.0/\0'],
  extendedXmp: [0xe1, 'http://ns.adobe.com/xmp/extension/\0'],
  icc: [0xe2, 'ICC_PROFILE\0'],
  pictureIndex: [0xe2, 'MPF\0'],
  isoGainMap: [0xe2, 'urn:iso:std:iso:ts:21496:-1\0'],
  jumbf: [0xeb, 'JP'],
  photoshop: [0xed, 'Photoshop 3.0\0'],
  adobe: [0xee, 'Adobe'],
  comment: [0xfe, ''],
} as const;

export type SegmentKind = keyof typeof SEGMENT_KINDS;

export interface Segment {
  marker: number;
  kind?: SegmentKind;
  offset: number;
  end: number;
  /** Without its kind's signature. */
  body: Uint8Array;
}

const KINDS = Object.keys(SEGMENT_KINDS) as SegmentKind[];
const SEARCH_BYTES = 4096;
const MAX_GAP_BYTES = 16 * 1024 * 1024;

const kindOf = (marker: number, body: Uint8Array) =>
  KINDS.find(kind => {
    const [kindMarker, signature] = SEGMENT_KINDS[kind];
    return (
      kindMarker === marker && codeAt(body, 0, signature.length) === signature
    );
  });

/** Restart markers and the reserved codes start nothing. */
const isMarker = (first: number, second: number) =>
  first === 0xff && second >= 0xc0 && second < 0xff && second >> 3 !== 0x1a;

/** Passes over stray bytes, as decoders do. */
const findMarker = async (source: ByteSource, start: number) => {
  const end = Math.min(source.sizeBytes, start + MAX_GAP_BYTES);
  for (let from = start; from < end; from += SEARCH_BYTES) {
    const bytes = await source.read(from, SEARCH_BYTES + 1);
    const at = bytes.findIndex((byte, i) => isMarker(byte, bytes[i + 1]));
    if (at >= 0) {
      return from + at;
    }
  }
  return source.sizeBytes;
};

const readSegment = async (
  source: ByteSource,
  offset: number,
): Promise<Segment | undefined> => {
  const [first, marker, high, low] = await source.read(offset, 4);
  if (!isMarker(first, marker)) {
    return offset < source.sizeBytes
      ? readSegment(source, await findMarker(source, offset))
      : undefined;
  }
  if (marker === MARKER.imageStart || marker === MARKER.imageEnd) {
    return {marker, offset, end: offset + 2, body: new Uint8Array()};
  }
  const end = offset + 2 + Math.max((high << 8) | low, 2);
  if (end > source.sizeBytes) {
    return undefined;
  }
  const contents = await source.read(offset + 4, end - offset - 4);
  const kind = kindOf(marker, contents);
  const body = contents.subarray(kind ? SEGMENT_KINDS[kind][1].length : 0);
  return {marker, kind, offset, end, body};
};

/** Reads through the next scan's header, or else to the image's end. */
export const readSegments = async (source: ByteSource, start: number) => {
  const segments: Segment[] = [];
  let segment = await readSegment(source, start);
  while (segment) {
    refuseTooManyParts('JPEG', segments.push(segment));
    if (segment.marker === MARKER.scan || segment.marker === MARKER.imageEnd) {
      break;
    }
    segment = await readSegment(source, segment.end);
  }
  return segments;
};

export const bodiesOf = (segments: Segment[], kind: SegmentKind) =>
  segments.filter(segment => segment.kind === kind).map(({body}) => body);

/** Each piece starts with its number and the number of pieces. */
export const iccOf = (segments: Segment[]) => {
  const pieces = bodiesOf(segments, 'icc').sort((a, b) => a[0] - b[0]);
  return pieces.length > 0
    ? joinBytes(pieces.map(piece => piece.subarray(2)))
    : undefined;
};
