import type {FilePart, OpenFile} from '../../core/Core';
import {Failure} from '../../failure';
import {damaged} from '../../image/failures';
import {frameOf, isFrameHeader} from '../../image/jpeg/frame';
import {MARKER, readSegments, type Segment} from '../../image/jpeg/segments';
import type {Cleaning} from '../Cleaner';
import {messages} from '../messages';
import {definitionsIn} from './definitions';
import {ScanReader} from './ScanReader';
import {segmentOf} from './writeSegment';

const FOLLOWED_PROCESSES = ['Baseline', 'Extended', 'Progressive'];

export const IMAGE_START = Uint8Array.of(0xff, MARKER.imageStart);
const IMAGE_END = Uint8Array.of(0xff, MARKER.imageEnd);

/** Up to the start of another picture, which may follow one that lacks its end. */
const readSegmentsAfterScan = async (file: OpenFile, offset: number) => {
  const segments = await readSegments(file, offset);
  const next = segments.findIndex(({marker}) => marker === MARKER.imageStart);
  return next < 0 ? segments : segments.slice(0, next);
};

/**
 * Gives the parts that a decoder uses, from the first table to the end marker:
 * no table that no scan refers to, and no byte between or after the scans.
 */
export const readCodedPicture = async (
  {file, measureScan}: Cleaning,
  header: Segment[],
) => {
  const frame = frameOf(header);
  if (!FOLLOWED_PROCESSES.includes(frame.process)) {
    throw new Failure(messages.uncleanable({kind: `${frame.process} JPEG`}));
  }
  const reader = new ScanReader(frame);
  const segments = [...header];
  const frameHeader = header.find(isFrameHeader);
  // Which tables are used is known only after the last scan.
  const writers: (() => FilePart[])[] = [];
  let end = 0;
  for (let index = 0; index < segments.length; index++) {
    const segment = segments[index];
    const {marker, body} = segment;
    end = segment.end;
    if (reader.isComplete) {
      continue;
    }
    if (segment === frameHeader) {
      const length = 6 + 3 * frame.components.length;
      writers.push(() => [segmentOf(marker, body.subarray(0, length))]);
    } else if (marker === MARKER.scan) {
      const {header: scanHeader, scan, tables} = reader.read(segment);
      const ranges = await measureScan(file, scan, tables);
      writers.push(() => [segmentOf(marker, scanHeader), ...ranges]);
      end = ranges.at(-1)!.offset + ranges.at(-1)!.length;
      segments.push(...(await readSegmentsAfterScan(file, end)));
    } else {
      const definitions = definitionsIn(segment);
      reader.define(definitions);
      writers.push(() => {
        const used = definitions.filter(each => reader.used.has(each));
        return used.length > 0
          ? [segmentOf(marker, ...used.map(({bytes}) => bytes))]
          : [];
      });
    }
  }
  if (!reader.hasEveryComponent) {
    throw damaged('JPEG');
  }
  const parts = [...writers.flatMap(write => write()), IMAGE_END];
  return {frame, quantTables: reader.quantTables, segments, parts, end};
};

export type CodedPicture = Awaited<ReturnType<typeof readCodedPicture>>;
