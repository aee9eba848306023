import {readFileSync, rmSync} from 'node:fs';
import {rm} from 'node:fs/promises';
import {dirname} from 'node:path';
import {PNG} from 'pngjs';
import {withOpenFile} from '../../media/core/Core';
import {uriOfPath} from '../../media/fileUri';
import {decodeImage} from '../../media/image/decodeImage';
import {readStructure} from '../../media/image/formats';
import {imageMetaOf} from '../../media/image/imageMeta';
import type {Size} from '../../media/model/picture';
import {stripPhoto} from '../../media/strip/stripPhoto';
import {savedAs} from '../fixtures/photos';
import {core} from './core';
import {ffmpeg} from './fixture';

type Raster = Size & {data: Buffer};

export const inspectBytes = (photo: Uint8Array) =>
  withOpenFile(core.openBytes(photo), async file =>
    imageMetaOf(await readStructure(file, {})),
  );

export const draftBeside = (path: string) => ({
  uri: uriOfPath(`${path}.copy`),
  discard: () => rm(`${path}.copy`, {force: true}),
});

export const stripBytes = async (photo: Uint8Array) => {
  const path = savedAs('photo', photo);
  try {
    const result = await stripPhoto(core, uriOfPath(path), draftBeside(path));
    return {...result, copy: readFileSync(`${path}.copy`)};
  } finally {
    rmSync(dirname(path), {recursive: true});
  }
};

/** As Nitpick shows it. */
export const drawn = (photo: Uint8Array) =>
  withOpenFile(core.openBytes(photo), async (file): Promise<Raster> => {
    const picture = await (await decodeImage(file)).draw();
    return {...picture, data: Buffer.from(picture.rgba)};
  });

/** As the ffmpeg command decodes it, with no regard to orientation. */
export const stored = (photo: Uint8Array): Raster =>
  PNG.sync.read(
    ffmpeg`-noautorotate -i ${savedAs('photo', photo)} -frames:v 1 -c:v png -pix_fmt rgba -f image2pipe -`,
  );

/** A digest of every frame's samples, after an ffmpeg filter. */
export const samplesOf = (photo: Uint8Array, filter = 'format=rgba') =>
  ffmpeg`-i ${savedAs('photo', photo)} -vf ${filter} -f md5 -`.toString();

export const pixelOf = ({width, data}: Raster, x: number, y: number) => [
  ...data.subarray(4 * (y * width + x)).subarray(0, 4),
];

/** The initials of the colours in the very corners, row by row. */
export const cornersOf = (picture: Raster) =>
  [0, picture.height - 1]
    .flatMap(y => [0, picture.width - 1].map(x => pixelOf(picture, x, y)))
    .map(([r, g, b]) => 'KRGYBMCW'[(r >> 7) + 2 * (g >> 7) + 4 * (b >> 7)])
    .join('');
