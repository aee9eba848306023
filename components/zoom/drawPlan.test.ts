import {assert, double, integer, property, record} from 'fast-check';
import {closeUpOf, overviewOf} from './drawPlan';
import {FIT, movedBy, pixelAt, placeOf, scaledTo} from './geometry';

const picture = {width: 3840, height: 2160};
const phone = {
  frame: {width: 360, height: 600},
  picture,
  pixelAspect: 1,
  density: 3,
};

test('a fitted picture is centred, and drawn at the pixels that it covers', () => {
  expect(placeOf(phone, FIT)).toEqual({
    x: 0,
    y: 596 / 3,
    width: 360,
    height: 202.5,
  });
  expect(overviewOf(phone)).toEqual({size: {width: 1080, height: 608}});
  expect(closeUpOf(phone, FIT)).toBeUndefined();
});

test('1:1 asks for one pixel of the picture for each pixel of the device', () => {
  const fraction = double({min: 0, max: 1, noNaN: true});
  const side = integer({min: 100, max: 700});
  assert(
    property(
      record({x: fraction, y: fraction}),
      record({width: side, height: side}),
      integer({min: 8, max: 24}),
      (middle, frame, eighths) => {
        const geometry = {...phone, frame, density: eighths / 8};
        const closeUp = closeUpOf(geometry, {...middle, scale: 1})!;
        const {crop, size} = closeUp.request;
        expect(closeUp.isPixelated).toBe(true);
        expect(size).toEqual({width: crop.width, height: crop.height});
        const spare = crop.width - frame.width * geometry.density;
        expect(Math.abs(spare)).toBeLessThanOrEqual(2);
        expect(crop.x + crop.width).toBeLessThanOrEqual(picture.width);
        expect(crop.y + crop.height).toBeLessThanOrEqual(picture.height);
      },
    ),
    {seed: 5},
  );
});

test('a pinch keeps the pixel under the fingers', () => {
  const fingers = {x: 90.1, y: 280.1};
  const before = {x: 0.4, y: 0.5, scale: 1};
  const after = scaledTo(phone, before, 6, fingers);
  expect(pixelAt(phone, after, fingers)).toEqual(
    pixelAt(phone, before, fingers),
  );
  expect(scaledTo(phone, after, 0.01, fingers)).toBe(FIT);
});

test('a pan stops at the corner of the picture', () => {
  const view = movedBy(phone, {...FIT, scale: 2}, {x: 1e6, y: 1e6});
  expect(pixelAt(phone, view, {x: 0, y: 0})).toEqual({x: 0, y: 0});
});

test('a touch on the black around a picture is no pixel', () => {
  expect(pixelAt(phone, FIT, {x: 180, y: 10})).toBeUndefined();
});

test('an anamorphic picture is shown wide, and read in its stored pixels', () => {
  const pal = {
    ...phone,
    picture: {width: 720, height: 576},
    pixelAspect: 64 / 45,
  };
  expect(placeOf(pal, FIT).height).toBeCloseTo(202.5);
  expect(pixelAt(pal, FIT, {x: 359.9, y: 300})?.x).toBe(719);
});
