import {
  bytesOf,
  checkDamagedCopies,
  readDocument,
} from '../../test/support/documents';
import {sourceOfBytes} from '../bytes/ByteSource';
import {readSvgPicture} from './readSvg';

const ILLUSTRATED = `<?xml version="1.0" encoding="utf-8"?>
<!-- <svg viewBox="9 9 9 9"> -->
<!DOCTYPE svg PUBLIC "-//W3C//DTD SVG 1.1//EN" "svg11.dtd" [
  <!ENTITY ns_svg "http://www.w3.org/2000/svg">
]>
<svg xmlns="&ns_svg;" stroke-width="3" data-note="a > b"
  width='210mm' height="100%" viewBox=" 0 0 120 60 ">
  <svg width="5" viewBox="1 1 1 1"/>
</svg>`;

const read = async (content: string | Uint8Array) =>
  (await readDocument(content))?.svg;

it.each([
  ['UTF-8', ILLUSTRATED],
  ['UTF-16', bytesOf(`\ufeff${ILLUSTRATED}`, 'utf16le')],
  ['a long file', ILLUSTRATED.replace('</', `${'<g/>'.repeat(3e5)}</`)],
])("reads the root element's own attributes in %s", async (_, content) => {
  expect(await read(content)).toMatchObject({
    viewBox: '0 0 120 60',
    width: '210mm',
    height: '100%',
    fault: undefined,
  });
});

it('makes up no viewBox', async () => {
  expect(await read('<svg width="4" height="3"/>')).toMatchObject({
    width: '4',
    viewBox: undefined,
  });
});

it('names the line that keeps a drawing from showing', async () => {
  const svg = await read(
    '<svg viewBox="0 0 1 1">\n<g/>\n<text>R&D</text></svg>',
  );
  expect(svg?.viewBox).toBe('0 0 1 1');
  expect(String(svg?.fault)).toContain('line 3');
});

it('makes a picture in UTF-8, with the namespace that it needs', async () => {
  const bytes = bytesOf(
    '<?xml version="1.0" encoding="ISO-8859-1"?><svg><text>é</text></svg>',
    'latin1',
  );
  const [, base64] = (await readSvgPicture(sourceOfBytes(bytes))).split(',');
  expect(Buffer.from(base64, 'base64').toString()).toBe(
    '<svg xmlns="http://www.w3.org/2000/svg"><text>é</text></svg>',
  );
});

it('takes no other element for the root of a sound file', () =>
  checkDamagedCopies(ILLUSTRATED, ({svg}) => {
    expect(['9 9 9 9', '1 1 1 1']).not.toContain(svg?.fault ?? svg?.viewBox);
  }));
