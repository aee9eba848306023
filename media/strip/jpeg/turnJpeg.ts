import {sourceOfBytes} from '../../bytes/ByteSource';
import {Cursor} from '../../bytes/Cursor';
import {Failure} from '../../failure';
import {chromaOf, jpegLayer} from '../../image/jpeg/frame';
import {MARKER, readSegments} from '../../image/jpeg/segments';
import {packLayers} from '../../image/layers';
import {sumOf} from '../../numbers';
import {recode, type Cleaning} from '../Cleaner';
import {messages} from '../messages';
import {IMAGE_START, type CodedPicture} from './codedPicture';
import {colorSegments} from './colorSegments';
import type {Definition} from './definitions';

/** The sums of libjpeg's luma and chroma tables at quality 50. */
const USUAL_TABLE_SUMS = [3688, 5505];

const TRANSPOSED_CHROMA: Record<string, string | undefined> = {
  '4:2:2': '4:4:0',
  '4:4:0': '4:2:2',
};

/** The lowest libjpeg quality whose tables are, on the whole, no coarser. */
const qualityOf = (tables: Definition[]) => {
  const qualities = tables.slice(0, 2).map(({bytes}, index) => {
    const cursor = new Cursor(bytes, 1);
    const steps = cursor.list(64, () => cursor.uint(bytes[0] >> 4 ? 2 : 1));
    const scale = sumOf(steps) / USUAL_TABLE_SUMS[index];
    return scale > 1 ? 50 / scale : 100 - 50 * scale;
  });
  // Rounding the steps to whole numbers moves the estimate by up to a tenth.
  return Math.max(Math.ceil(Math.max(...qualities) - 0.1), 1);
};

const turnedFile = async (cleaning: Cleaning, picture: CodedPicture) => {
  const {file, turn, findings} = cleaning;
  const {frame, quantTables} = picture;
  const layer = jpegLayer(frame, [
    IMAGE_START,
    ...colorSegments(picture.segments),
    ...picture.parts,
  ]);
  // A flip would bring a partly filled block, and its padding, into view.
  const wouldShowPadding =
    (turn.flipsX && frame.width % frame.unit.width > 0) ||
    (turn.flipsY && frame.height % frame.unit.height > 0);
  if (wouldShowPadding) {
    const stored = chromaOf(frame) ?? '4:4:4';
    const chroma = (turn.transposes && TRANSPOSED_CHROMA[stored]) || stored;
    const quality = qualityOf(quantTables);
    return (
      await recode(cleaning, layer, {format: 'jpeg', quality, chroma})
    )[0];
  }
  const {layers, bytes} = packLayers([layer]);
  const pieces = layers[0].tiles[0].data;
  const {buffers} = await file.run('turnJpeg', {pieces, turn}, {bytes});
  findings.treat('turned');
  return new Uint8Array(buffers[0]);
};

/** Gives the new picture's header segments, and its parts from the first table on. */
export const turnJpeg = async (cleaning: Cleaning, picture: CodedPicture) => {
  if (picture.frame.bitDepth !== 8) {
    throw new Failure(
      messages.unturnable({kind: `${picture.frame.bitDepth}-bit JPEG`}),
    );
  }
  const jpeg = await turnedFile(cleaning, picture);
  const written = await readSegments(sourceOfBytes(jpeg), 0);
  const {offset} = written.find(({marker}) => marker === MARKER.quantTables)!;
  // The encoder's own JFIF segment lacks the original's density.
  const segments = written.flatMap(segment =>
    segment.kind === 'jfif'
      ? picture.segments.filter(({kind}) => kind === 'jfif')
      : segment,
  );
  return {segments, parts: [jpeg.subarray(offset)]};
};
