import type {ColorDescription} from '../color/ColorDescription';
import {colorTables} from '../color/colorTables';
import {exposureSignals} from '../color/falseColor';
import {readingOfCodes, type PixelReading} from '../color/pixelReading';
import type {OpenFile} from '../core/Core';
import type {PictureShape} from '../core/pictureOperations';
import {Failure} from '../failure';
import type {JobOptions} from '../job';
import type {Picture, Rectangle, Size} from '../model/picture';
import {colorChunk, pngParts} from '../png/pngFile';
import {SCOPE_KINDS, type ScopeOptions, type Scopes} from '../scopes/Scopes';
import {summaryOf} from '../scopes/summary';

/** In pixels of the upright picture, from its top left. */
export type Point = Pick<Rectangle, 'x' | 'y'>;

export interface View {
  /**
   * The device pixels that the picture will cover. Each side of the result is
   * at most this long, and is never enlarged. Without it, pixels come 1:1.
   */
  size?: Size;
  /** A part, in whole pixels of the upright picture. */
  crop?: Rectangle;
  /** Paints exposure by the bands of `exposureKey`. */
  falseColor?: boolean;
}

/** Reads an open file's current picture: its decoded photo or video frame. */
export interface PictureReader {
  file: OpenFile;
  color: ColorDescription;
  /** Upright. */
  shape: PictureShape;
  /** In sRGB, with HDR tone-mapped. */
  draw(options?: View & JobOptions): Promise<Picture>;
  scopes(options?: ScopeOptions & JobOptions): Promise<Scopes>;
  /** A point outside the picture means the nearest pixel. */
  pixelAt(point: Point): Promise<PixelReading>;
  /** Parts for `Core.write`. `colorChunks` replace the usual cICP. */
  png(
    options?: JobOptions & {colorChunks?: Uint8Array[]},
  ): Promise<PictureShape & {parts: Uint8Array[]}>;
}

/** The intensity control makes a trace this much dimmer or brighter. */
const MAX_TRACE_GAIN = 8;

/** `orientation` is Exif's, from 1 to 8. A later reader replaces this one. */
export const readCurrentPicture = async (
  file: OpenFile,
  color: ColorDescription,
  orientation = 1,
): Promise<PictureReader> => {
  const {matrix, range, transfer, unreadable} = color;
  const scaleOf = (bitDepth: number) => ({bitDepth, matrix, range, transfer});
  const measure: OpenFile['run'] = unreadable
    ? () => Promise.reject(new Failure(unreadable))
    : file.run;
  const {result: shape} = await file.run('interpretPicture', {
    colors: colorTables(color),
    orientation,
  });

  return {
    file,
    color,
    shape,
    draw: async ({size, crop, falseColor, signal} = {}) => {
      const bands =
        falseColor && !unreadable ? exposureSignals(transfer) : undefined;
      const {result, buffers} = await file.run(
        'drawPicture',
        {size, crop, bands},
        {signal},
      );
      return {...result, rgba: buffers[0]};
    },
    scopes: async (options = {}) => {
      const {kinds = SCOPE_KINDS, channels, intensity = 0.5, signal} = options;
      const gain = MAX_TRACE_GAIN ** (2 * intensity - 1);
      const {result, buffers} = await measure(
        'scopePicture',
        {kinds, isRgb: channels === 'rgb', gain},
        {signal},
      );
      const scale = scaleOf(result.bitDepth);
      return {
        traces: Object.fromEntries(
          kinds.map((kind, i) => [
            kind,
            {...result.sizes[i], rgba: buffers[i]},
          ]),
        ),
        scale,
        summary: summaryOf(result.luma, scale),
      };
    },
    pixelAt: async ({x, y}) => {
      const {result} = await measure('readPixel', {x, y});
      return readingOfCodes(result, scaleOf(result.bitDepth));
    },
    png: async ({colorChunks = [colorChunk(color)], ...options} = {}) => {
      const {result, buffers} = await measure('compressPicture', {}, options);
      const pixels = buffers.map(buffer => new Uint8Array(buffer));
      return {...result, parts: pngParts(result, [...colorChunks, ...pixels])};
    },
  };
};
