import {boxesIn, readBoxes, type Box} from '../bytes/boxes';
import type {ByteSource} from '../bytes/ByteSource';
import {codeAt, viewOf} from '../bytes/bytes';
import type {ContainerReader} from './ContainerFacts';
import {readIsoTracks} from './isoTracks';

/** Enough to reach the end of a short fragmented file, and no long one's. */
const MAX_BOXES = 64;
const MEDIA_BOXES = ['mdat', 'moov', 'moof'];

const brandsOf = (head: Uint8Array, box: Box | undefined) => {
  const brands = new Set<string>();
  const end = Math.min(box?.end ?? 0, head.length);
  for (let at = box?.body ?? 0, i = 0; at + 4 <= end; at += 4, i++) {
    const isVersion = i === 1;
    if (!isVersion && /^[ -~]{4}$/.test(codeAt(head, at))) {
      brands.add(codeAt(head, at).trim());
    }
  }
  return [...brands];
};

/** A file from before brands were invented is QuickTime. */
const containerOfBrand = (brand = 'qt') =>
  brand === 'qt' ? 'mov' : brand.startsWith('3g') ? '3gp' : 'mp4';

const readMovieDuration = async (source: ByteSource, movie: Box) => {
  const start = await source.read(movie.body, 256);
  const header = boxesIn(start).find(({type}) => type === 'mvhd');
  if (!header) {
    return undefined;
  }
  const view = viewOf(start.subarray(header.body));
  const [scale, ticks] =
    view.getUint8(0) === 1
      ? [view.getUint32(20), Number(view.getBigInt64(24))]
      : [view.getUint32(12), view.getUint32(16)];
  const isStated = scale > 0 && ticks > 0 && ticks !== 0xffffffff;
  return isStated ? (1000 * ticks) / scale : undefined;
};

export const readIso: ContainerReader = async (source, head) => {
  const boxes = await readBoxes(source, {maxBoxes: MAX_BOXES});
  const find = (wanted: string) => boxes.find(({type}) => type === wanted);
  const movie = find('moov');
  const media = boxes.find(box => box.type === 'mdat' && box.end > box.body);
  const isFragmented = find('moof') && true;
  const [brand, ...others] = brandsOf(head, find('ftyp'));
  return {
    ...(movie && (await readIsoTracks(source, movie))),
    container: containerOfBrand(brand),
    containerProfile:
      others.length > 0 ? `${brand} (${others.join(', ')})` : brand,
    isFragmented,
    fastStart: movie && media && movie.start < media.start,
    durationMs:
      movie && !isFragmented
        ? await readMovieDuration(source, movie)
        : undefined,
    // Makers append trailers of their own, which only look like boxes.
    promisedBytes: boxes.filter(box => MEDIA_BOXES.includes(box.type)).pop()
      ?.end,
  };
};
