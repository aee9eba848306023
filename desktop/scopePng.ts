import {deflateSync} from 'node:zlib';
import type {Picture} from '../media/model/picture';
import {pngChunk} from '../media/png/chunks';
import {pngParts} from '../media/png/pngFile';
import {levelGraticule, vectorGraticule} from '../media/scopes/graticules';
import type {ScopeKind, Scopes} from '../media/scopes/Scopes';

const GRATICULE_GRAY = 90;
const TARGET_REACH = 4;

type IsMarked = (x: number, y: number) => boolean;

const graticuleOf = (
  kind: ScopeKind,
  {scale}: Scopes,
  {width, height}: Picture,
): IsMarked => {
  if (kind === 'vectorscope') {
    const {center, targets} = vectorGraticule(scale);
    return (x, y) =>
      [center, ...targets].some(
        point =>
          Math.max(
            Math.abs(x - Math.floor(point.x * width)),
            Math.abs(y - Math.floor(point.y * height)),
          ) === TARGET_REACH,
      );
  }
  const {marks} = levelGraticule(scale);
  const isLevel = (cell: number, cells: number) =>
    marks.some(({position}) => Math.floor(position * cells) === cell);
  return (x, y) =>
    kind === 'waveform' ? isLevel(height - 1 - y, height) : isLevel(x, width);
};

/** A trace over its graticule's lines on black, as the parts of a PNG file. */
export const scopePng = (kind: ScopeKind, scopes: Scopes) => {
  const trace = scopes.traces[kind] as Picture;
  const {width, height} = trace;
  const rgba = new Uint8Array(trace.rgba);
  const isMarked = graticuleOf(kind, scopes, trace);
  // Each row starts with a zero, which says that it isn't filtered.
  const rows = new Uint8ClampedArray((1 + 3 * width) * height);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const y = Math.floor(pixel / width);
    const ground = isMarked(pixel % width, y) ? GRATICULE_GRAY : 0;
    const alpha = rgba[4 * pixel + 3] / 255;
    for (let channel = 0; channel < 3; channel++) {
      rows[1 + y + 3 * pixel + channel] =
        ground + (rgba[4 * pixel + channel] - ground) * alpha;
    }
  }
  return pngParts({width, height, bitDepth: 8, hasAlpha: false}, [
    pngChunk('IDAT', deflateSync(rows)),
  ]);
};
