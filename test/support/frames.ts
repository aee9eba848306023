import {uriOfPath} from '../../media/fileUri';
import type {Stream} from '../../media/model/mediaInfo';
import type {Picture} from '../../media/model/picture';
import {createMediaProbe} from '../../modules/media-probe/createMediaProbe';
import {core} from './core';

export const probe = createMediaProbe(core);

const releases: (() => void)[] = [];
afterEach(() => releases.splice(0).forEach(release => release()));

/**
 * Holds a clip open for the rest of the test, and gives its item's id.
 * `claims` stand for what a container could say of its streams.
 */
export const openClip = async (path: string, claims: Partial<Stream> = {}) => {
  const itemId = `${path} ${releases.length}`;
  const info = await probe.probe(itemId, uriOfPath(path));
  const streams = info.streams.map(stream => ({...stream, ...claims}));
  releases.push(probe.acquire(uriOfPath(path), {...info, streams}));
  return itemId;
};

export const rgbaAt = (picture: Picture | undefined, x: number, y: number) => {
  const {rgba, width} = picture as Picture;
  return [
    ...new Uint8Array(rgba, 4 * (Math.floor(y) * width + Math.floor(x)), 4),
  ];
};

export const upTo = (count: number) => [...Array(count).keys()];
