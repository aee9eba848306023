import type {Locator} from 'playwright-core';
import {PNG} from 'pngjs';
import type {Picture} from '../../../media/model/picture';
import {numberShown} from '../../fixtures/numbered';
import {eventually} from './eventually';

/** The device pixels on screen where an element is, whatever has drawn them. */
export const seenAt = async (element: Locator): Promise<Picture> => {
  const clip = (await element.boundingBox())!;
  const {width, height, data} = PNG.sync.read(
    await element.page().screenshot({clip}),
  );
  return {width, height, rgba: Uint8Array.from(data).buffer};
};

/** The red, green and blue at fractions of a picture's width and height. */
export const colorAt = (
  {width, height, rgba}: Picture,
  x: number,
  y: number,
) => [
  ...new Uint8Array(
    rgba,
    4 * (Math.floor(y * height) * width + Math.floor(x * width)),
    3,
  ),
];

export const numberSeenAt = async (element: Locator) =>
  numberShown(await seenAt(element));

export const waitForNumber = (element: Locator, number: number) =>
  eventually(
    async () => (await numberSeenAt(element)) === number,
    `frame ${number}`,
  );
