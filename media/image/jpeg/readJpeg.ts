import {codeAt, joinBytes, viewOf} from '../../bytes/bytes';
import type {OpenFile} from '../../core/Core';
import type {ColorModel} from '../../model/image';
import {hasVideoAfter} from '../embeddedVideo';
import type {ImageStructure} from '../ImageStructure';
import {chromaOf, frameOf, jpegLayer} from './frame';
import {readExtraPictures} from './extraPictures';
import {bodiesOf, iccOf, readSegments, type Segment} from './segments';

const COLOR_MODELS: Record<number, ColorModel> = {
  1: 'gray',
  3: 'rgb',
  4: 'cmyk',
};

/** Each piece starts with a digest, the whole length and its own offset. */
const extendedXmpOf = (segments: Segment[]) => {
  const pieces = bodiesOf(segments, 'extendedXmp')
    .filter(piece => piece.length > 40)
    .sort((a, b) => viewOf(a).getUint32(36) - viewOf(b).getUint32(36));
  const digestOf = (piece: Uint8Array) => codeAt(piece, 0, 32);
  return [...new Set(pieces.map(digestOf))].map(digest =>
    joinBytes(
      pieces
        .filter(piece => digestOf(piece) === digest)
        .map(piece => piece.subarray(40)),
    ),
  );
};

export const hasCredentials = (segments: Segment[]) =>
  bodiesOf(segments, 'jumbf').some(body =>
    codeAt(body, 0, 64).includes('c2pa'),
  );

export const readJpeg = async (file: OpenFile): Promise<ImageStructure> => {
  const segments = await readSegments(file, 0);
  const frame = frameOf(segments);
  const {width, height, bitDepth, components} = frame;
  const gainMaps = (await readExtraPictures(file, segments)).filter(
    ({isGainMap}) => isGainMap,
  );
  // Only a file that goes on after its last picture is searched for a video.
  const hasTrailer =
    codeAt(await file.read(file.sizeBytes - 2, 2), 0) !== '\xff\xd9';
  const photoshop = bodiesOf(segments, 'photoshop');
  return {
    traits: {
      format: 'JPEG',
      width,
      height,
      bitDepth,
      compression: frame.process,
      colorModel: COLOR_MODELS[components.length],
      chromaSubsampling: components.length === 3 ? chromaOf(frame) : undefined,
      hasGainMap: gainMaps.length > 0,
      hasEmbeddedVideo:
        hasTrailer && (await hasVideoAfter(file, segments.at(-1)!.end)),
      hasContentCredentials: hasCredentials(segments),
    },
    icc: iccOf(segments),
    exif: bodiesOf(segments, 'exif')[0],
    xmp: [
      ...bodiesOf(segments, 'xmp'),
      ...extendedXmpOf(segments),
      ...gainMaps.flatMap(map => bodiesOf(map.segments, 'xmp')),
    ],
    iptc: photoshop.length > 0 ? joinBytes(photoshop) : undefined,
    comments: bodiesOf(segments, 'comment').map(text => ['Comment', text]),
    layers: async () => [
      // CMYK files follow Photoshop, which stores the inks inverted.
      {
        ...jpegLayer(frame, [{offset: 0, length: file.sizeBytes}]),
        blankInk: 255,
      },
    ],
  };
};
