import fc from 'fast-check';
import {parse} from 'papaparse';
import {FUZZ} from '../../test/support/damage';
import {csvHeader, csvRow} from './csv';

const readBack = (csv: string) =>
  parse<string[]>(csv, {delimiter: ',', newline: '\r\n'}).data[0];

test('accents, quotes and line breaks survive', () => {
  const text = fc
    .string({unit: fc.constantFrom(...'aé日🎬",; \r\n')})
    .map(rest => `x${rest}`);
  fc.assert(
    fc.property(fc.array(text, {minLength: 1}), cells => {
      expect(readBack(csvHeader(cells))).toEqual(cells);
    }),
    FUZZ,
  );
});

test.each(['=1+1', '+1', '-2+3', '@SUM(A1)', ' =1', '\t=1', '=1\n2'])(
  '%j stays text',
  text => {
    expect(readBack(csvRow([text]))).toEqual([`'${text}`]);
  },
);

test('numbers stay numbers, and a file starts with a byte order mark', () => {
  expect(csvHeader([-23.5, undefined, true])).toBe('\ufeff-23.5,,true\r\n');
});
