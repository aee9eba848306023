import {lightFindings} from './lightFindings';

const brief = (...levels: Parameters<typeof lightFindings>) =>
  lightFindings(...levels).map(({tone, words}) => [tone, words.values.percent]);

test('a 1000-nit grade that rounds to 1004 in ten bits agrees', () => {
  expect(brief({maxCLL: 1000}, {maxCLL: 1004, maxFALL: 90})).toEqual([
    ['pass', 5],
  ]);
});

test('each level that is off is named with its gap', () => {
  expect(
    brief({maxCLL: 1000, maxFALL: 400}, {maxCLL: 4000, maxFALL: 100}),
  ).toEqual([
    ['caution', 300],
    ['info', 75],
  ]);
});

test('nothing agrees when nothing is declared, or nothing was measured', () => {
  expect(brief({maxCLL: 0}, {maxCLL: 800})).toEqual([]);
  expect(brief({maxCLL: 1000}, {})).toEqual([]);
});
