import {lengthOf} from '../../bytes/bytes';
import type {FilePart} from '../../core/Core';
import {Failure} from '../../failure';
import {damaged} from '../../image/failures';
import {untiledLayer} from '../../image/layers';
import {isUpright, turnedRectangle, turnedSize} from '../../image/orientation';
import {
  chunksOfFrame,
  extendedHeader,
  fileOfFrame,
  FLAG,
  readAnimationFrame,
  type WebpFrame,
} from '../../image/webp/frames';
import {readWebpLayout} from '../../image/webp/readWebp';
import {
  chunkOf,
  littleEndian,
  riffChunk,
  webpFile,
} from '../../image/webp/riff';
import type {Size} from '../../model/picture';
import {recode, type Cleaner, type Cleaning} from '../Cleaner';
import {cleanProfile} from '../cleanProfile';
import type {SurplusKind} from '../Findings';
import {messages} from '../messages';
import {noteTrailer} from '../trailer';
import {storedChunks} from './storedChunks';

const DISPOSES = 1;
const OVERWRITES = 2;

const SURPLUS_KINDS = new Map<string, SurplusKind>([
  ['EXIF', 'exif'],
  ['XMP ', 'xmp'],
  ['C2PA', 'credentials'],
]);

/** A lossy picture comes out lossless too, which is larger but no worse. */
const uprightChunks = async (
  cleaning: Cleaning,
  frame: WebpFrame,
  {width, height}: Size = frame,
) => {
  // Also when it is turned, this is what refuses a damaged frame.
  const stored = await storedChunks(cleaning, frame);
  const layer = {
    ...untiledLayer('webp', frame, fileOfFrame(frame), 'rgba'),
    width,
    height,
  };
  return isUpright(cleaning.turn)
    ? stored
    : riffChunk('VP8L', ...(await recode(cleaning, layer, {format: 'vp8l'})));
};

/**
 * A frame can start only on even pixels. Where a flip would put it on odd ones,
 * it gets a transparent edge and is blended, if that comes to the same.
 */
const animationFrame = async (
  cleaning: Cleaning,
  frame: WebpFrame,
  canvas: Size,
) => {
  const {turn} = cleaning;
  const flipped = turnedRectangle(frame, canvas, {...turn, transposes: false});
  const [padX, padY] = [flipped.x % 2, flipped.y % 2];
  const padded = {
    ...frame,
    width: frame.width + padX,
    height: frame.height + padY,
  };
  const {x, y, width, height} = turnedRectangle(padded, canvas, turn);
  const timing = frame.timing!.slice();
  const inTheWay =
    timing[3] & (frame.hasAlpha ? DISPOSES | OVERWRITES : DISPOSES);
  if (x < 0 || y < 0 || (padX + padY > 0 && inTheWay)) {
    throw new Failure(messages.unturnable({kind: 'WebP'}));
  }
  timing[3] = padX + padY > 0 ? 0 : timing[3];
  const place = littleEndian(3, x / 2, y / 2, width - 1, height - 1);
  return riffChunk(
    'ANMF',
    place,
    timing,
    ...(await uprightChunks(cleaning, frame, padded)),
  );
};

export const cleanWebp: Cleaner = async cleaning => {
  const {file, turn, findings} = cleaning;
  const {end, chunks, frameChunks, first, canvas} = await readWebpLayout(file);
  const animation =
    frameChunks.length > 0 ? chunkOf(chunks, 'ANIM') : undefined;
  const used = new Set([
    chunkOf(chunks, 'VP8X'),
    chunkOf(chunks, 'ICCP'),
    animation,
    first.picture,
    first.alpha,
    ...frameChunks,
  ]);
  for (const {type, length} of chunks.filter(chunk => !used.has(chunk))) {
    findings.drop(SURPLUS_KINDS.get(type), 8 + length, type);
  }
  await noteTrailer(cleaning, end);

  const pictures: FilePart[] = [];
  if (frameChunks.length === 0) {
    pictures.push(...(await uprightChunks(cleaning, first)));
  } else if (animation && animation.length >= 6) {
    pictures.push(...riffChunk('ANIM', {...animation, length: 6}));
  } else {
    throw damaged('WebP');
  }
  for (const chunk of frameChunks) {
    const frame = await readAnimationFrame(file, chunk);
    findings.drop('unused', chunk.length - 16 - lengthOf(chunksOfFrame(frame)));
    pictures.push(...(await animationFrame(cleaning, frame, canvas)));
  }

  const profile = cleanProfile(cleaning.profile, findings);
  const flags =
    (profile ? FLAG.profile : 0) |
    (canvas.hasAlpha ? FLAG.alpha : 0) |
    (animation ? FLAG.animation : 0);
  return webpFile([
    ...(flags ? extendedHeader(flags, turnedSize(canvas, turn)) : []),
    ...(profile ? riffChunk('ICCP', profile) : []),
    ...pictures,
  ]);
};
