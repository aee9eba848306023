import fc from 'fast-check';
import {downloadName} from './downloadName';

test.each([
  [undefined, 'from url.mp4'],
  ['inline', 'from url.mp4'],
  ['attachment; filename=""', 'from url.mp4'],
  // The examples of RFC 6266 and RFC 5987.
  ['Attachment; filename=example.html', 'example.html'],
  ['INLINE; FILENAME= "an example.html"', 'an example.html'],
  [
    'attachment; filename="EURO rates"; filename*=utf-8\'\'%e2%82%ac%20rates',
    '€ rates',
  ],
  ["attachment; filename*=iso-8859-1'en'%A3%20rates", '£ rates'],
  ['attachment; filename="a;b.mov"; size=3', 'a;b.mov'],
  ['attachment; filename="caf\xc3\xa9.mov"', 'café.mov'],
  ['attachment; filename="映画.mov"', '映画.mov'],
  ['attachment; filename="..\\..\\up.mov"', 'up.mov'],
  ["attachment; filename*=UTF-8''..%2F..%2Fup.mov", 'up.mov'],
])('%j names the file %s', (disposition, name) => {
  expect(downloadName('from%20url.mp4', disposition)).toBe(name);
});

test('no name that a server gives can leave its folder', () => {
  const pieces = fc.constantFrom(
    ...'./\\"; aé\0',
    '..',
    '%2F',
    '%2e',
    '%00',
    '%ff',
    'x'.repeat(200),
  );
  const forms = fc.constantFrom('filename=', 'filename="', "filename*=UTF-8''");
  fc.assert(
    fc.property(forms, fc.array(pieces), (form, parts) => {
      const name = downloadName(parts.join(''), form + parts.join(''));
      expect(name).toMatch(/^[^./\\\0][^/\\\0]*$/);
      expect(Buffer.byteLength(name)).toBeLessThan(256);
    }),
    {seed: 4, numRuns: 1000},
  );
});
