import type {Matrix} from './matrix';
import {srgbMatrix} from './primaries';

const near = (matrix: number[][], digits: number) =>
  matrix.map(row => row.map(value => expect.closeTo(value, digits)));

test('BT.2020 goes to BT.709 by the matrix of BT.2407', () => {
  const published = [
    [1.6605, -0.5876, -0.0728],
    [-0.1246, 1.1329, -0.0083],
    [-0.0182, -0.1006, 1.1187],
  ];
  expect(srgbMatrix('bt2020')).toEqual(near(published, 3));
});

test('the colorants of an sRGB profile change nothing', () => {
  const colorants: Matrix = [
    [0.43607, 0.38515, 0.14307],
    [0.22249, 0.71687, 0.06061],
    [0.01392, 0.09708, 0.7141],
  ];
  const identity = [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ];
  expect(srgbMatrix(colorants)).toEqual(near(identity, 3));
});
