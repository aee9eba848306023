import fc from 'fast-check';
import {FUZZ} from '../../test/support/damage';
import {
  frameOfTimecode,
  framesInDay,
  timecodeBase,
  timecodeOfFrame,
} from './timecode';

test.each([
  [29.97, 1799, '00:00:59;29'],
  [29.97, 1800, '00:01:00;02'],
  [29.97, 3598, '00:02:00;02'],
  [29.97, 17981, '00:09:59;29'],
  [29.97, 17982, '00:10:00;00'],
  [29.97, 107892, '01:00:00;00'],
  [29.97, 2589407, '23:59:59;29'],
  [59.94, 3600, '00:01:00;04'],
  [59.94, 35964, '00:10:00;00'],
  [59.94, 5178815, '23:59:59;59'],
  [29.97, 1800, '00:01:00:00'],
  [23.976, 86400, '01:00:00:00'],
  [120, 119, '00:00:00:119'],
])('at %d, frame %d is %s', (rate, frame, timecode) => {
  const base = timecodeBase(rate, timecode);
  expect(timecodeOfFrame(frame, base)).toBe(timecode);
  expect(frameOfTimecode(timecode, base)).toBe(frame);
});

test('every label leads back to its frame, and they start again at midnight', () => {
  const bases = fc.constantFrom(
    timecodeBase(25),
    timecodeBase(29.97, ';'),
    timecodeBase(59.94, ';'),
  );
  fc.assert(
    fc.property(bases, fc.nat(9e6), (base, frame) => {
      expect(frameOfTimecode(timecodeOfFrame(frame, base), base)).toBe(
        frame % framesInDay(base),
      );
    }),
    FUZZ,
  );
});

test.each(['1:05', '105', ' 00.00.01.05 ', '00000105'])(
  '"%s" is read from the right',
  text => {
    expect(frameOfTimecode(text, timecodeBase(25))).toBe(30);
  },
);

test.each([
  '',
  'ten',
  '1::2',
  '0:30',
  '60:00',
  '24:00:00:00',
  '1:2:3:4:5',
  '-1',
  '00:01:00;01',
])('"%s" is no label', text => {
  expect(frameOfTimecode(text, timecodeBase(29.97, ';'))).toBeUndefined();
});
