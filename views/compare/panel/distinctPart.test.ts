import {distinctPart} from './distinctPart';

test('only a long value is cut down to what differs', () => {
  const around = (middle: string) => `${'a=1 '.repeat(40)}${middle} z=9`;
  expect(distinctPart(around('crf=18'), around('crf=23'))).toBe('… crf=18 …');
  expect(distinctPart('10 Mb/s', '8 Mb/s')).toBe('10 Mb/s');
});
