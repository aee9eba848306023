import fc from 'fast-check';
import {FUZZ} from '../test/support/damage';
import {safeFileName} from './fileName';
import {pathOfUri, uriOfPath} from './fileUri';

test.each([
  ['take #2 100% Привет 🎬.mp4', 'take #2 100% Привет 🎬.mp4'],
  ['../../etc/passwd', '_.._etc_passwd'],
  ['C:\\clip\n.mov', 'C__clip_.mov'],
  ['..', 'file'],
  [`${'語'.repeat(300)}.png`, `${'語'.repeat(66)}.png`],
])('%j becomes %j', (name, safe) => expect(safeFileName(name)).toBe(safe));

test('any text becomes one visible name that survives a URI', () =>
  fc.assert(
    fc.property(
      fc.string({unit: 'binary', maxLength: 400, size: 'max'}),
      text => {
        const name = safeFileName(text);
        expect(name).toMatch(/^[^./\\][^/\\]*$/);
        expect(Buffer.byteLength(name)).toBeLessThan(255);
        expect(pathOfUri(new URL(uriOfPath(`/${name}`)).href)).toBe(`/${name}`);
      },
    ),
    FUZZ,
  ));
