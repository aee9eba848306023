import {bytesOfCode} from '../../bytes/bytes';
import type {OpenFile} from '../../core/Core';
import {isUpright} from '../../image/orientation';
import {headerOf, readChunks, type PngHeader} from '../../image/png/chunks';
import {headerChunk} from '../../image/png/readPng';
import type {Size} from '../../model/picture';
import {PNG_SIGNATURE, pngChunk} from '../../png/chunks';
import type {Cleaner} from '../Cleaner';
import {cleanProfile} from '../cleanProfile';
import {noteTrailer} from '../trailer';
import {recodePng} from './recodePng';
import {sortChunks, type PngFrame} from './sortChunks';

/** Each pass's first column and row, and its steps across and down. */
const ADAM7 = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
];

/** Each row starts with a byte that names its filter. */
const unpackedBytesOf = ({width, height}: Size, header: PngHeader) =>
  (header.isInterlaced ? ADAM7 : [[0, 0, 1, 1]]).reduce(
    (sum, [x, y, across, down]) => {
      const bits =
        Math.ceil((width - x) / across) * header.channels * header.bitDepth;
      return bits > 0
        ? sum + Math.ceil((height - y) / down) * (1 + Math.ceil(bits / 8))
        : sum;
    },
    0,
  );

const spareBytesOf = async (
  file: OpenFile,
  header: PngHeader,
  frames: PngFrame[],
) => {
  const streams = frames.map(frame => ({
    offset: frame.pixels.offset,
    length: frame.pixels.length,
    unpackedBytes: unpackedBytesOf(frame, header),
  }));
  const {result} = await file.run('measurePackedStreams', {
    packing: 'png',
    streams,
  });
  return result.spareBytes;
};

const profileChunk = async (profile: Uint8Array) => {
  const {zlibSync} = await import('fflate');
  return pngChunk('iCCP', bytesOfCode('ICC profile\0\0'), zlibSync(profile));
};

export const cleanPng: Cleaner = async cleaning => {
  const {file, turn, findings} = cleaning;
  const chunks = await readChunks(file);
  const source = headerOf(chunks);
  const {settings, frames} = sortChunks(chunks, source, findings);
  await noteTrailer(cleaning, chunks.at(-1)!.offset + chunks.at(-1)!.length);
  const spareBytes = await spareBytesOf(file, source, frames);
  spareBytes.forEach(count => findings.dropSpare(count));

  const picture =
    isUpright(turn) && spareBytes.every(count => count === 0)
      ? {
          header: source,
          settings,
          parts: frames.flatMap(({control, pixels}) =>
            control ? [pngChunk('fcTL', control), pixels] : [pixels],
          ),
        }
      : await recodePng(cleaning, source, settings, frames);
  const profile = cleanProfile(cleaning.profile, findings);
  return [
    PNG_SIGNATURE,
    headerChunk(picture.header),
    ...(profile ? [await profileChunk(profile)] : []),
    ...picture.settings.map(({type, data}) => pngChunk(type, data)),
    ...picture.parts,
    pngChunk('IEND'),
  ];
};
