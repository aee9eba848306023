import {codeAt, viewOf} from '../../bytes/bytes';
import {sourceOfBytes, type ByteSource} from '../../bytes/ByteSource';
import {textOf} from '../tags/text';
import {TiffFile} from '../tiff/TiffFile';
import {bodiesOf, readSegments, type Segment} from './segments';

export const PICTURE_LIST_TAG = 0xb002;
const ENTRY_BYTES = 16;
const MAX_PICTURES = 16;

/** A JPEG that follows the main one: a gain map, a depth map or a preview. */
export interface ExtraPicture {
  offset: number;
  segments: Segment[];
  isGainMap: boolean;
}

/** The offsets in a Multi-Picture Format index (CIPA DC-007). */
const indexedOffsets = async ({body, end}: Segment) => {
  const tiff = await TiffFile.open(sourceOfBytes(body));
  const index = await tiff?.readDirectory(tiff.firstOffset);
  const list = index?.fields.get(PICTURE_LIST_TAG)?.value ?? new Uint8Array();
  const length = Math.min(list.length / ENTRY_BYTES, MAX_PICTURES);
  return Array.from({length}, (_, i) =>
    viewOf(list).getUint32(i * ENTRY_BYTES + 8, tiff?.isLittleEndian),
  )
    .filter(offset => offset > 0)
    .map(offset => end - body.length + offset);
};

export const readExtraPicture = async (
  source: ByteSource,
  offset: number,
): Promise<ExtraPicture[]> => {
  if (codeAt(await source.read(offset, 3), 0) !== '\xff\xd8\xff') {
    return [];
  }
  const segments = await readSegments(source, offset);
  const isGainMap =
    bodiesOf(segments, 'isoGainMap').length > 0 ||
    bodiesOf(segments, 'xmp').some(xmp => /hdr-?gain-?map/i.test(textOf(xmp)));
  return [{offset, segments, isGainMap}];
};

export const readExtraPictures = async (
  source: ByteSource,
  mainSegments: Segment[],
) => {
  const index = mainSegments.find(({kind}) => kind === 'pictureIndex');
  const pictures: ExtraPicture[] = [];
  for (const offset of index ? await indexedOffsets(index) : []) {
    pictures.push(...(await readExtraPicture(source, offset)));
  }
  return pictures;
};
