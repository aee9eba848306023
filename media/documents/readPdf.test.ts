import {PDF, type ProtectionOptions} from '@libpdf/core';
import {deflateSync} from 'node:zlib';
import {
  pdfOf,
  pdfWithObjectStream,
  streamOf,
  THREE_PAGES,
} from '../../test/fixtures/pdfs';
import {checkDamagedCopies, readDocument} from '../../test/support/documents';
import {readPdf} from './readPdf';

const FACTS = {
  pageCount: 3,
  pageSizes: [
    {widthPt: 595.28, heightPt: 841.89, pageCount: 2},
    {widthPt: 792, heightPt: 612, pageCount: 1},
  ],
  info: {
    title: 'Delivery sheet',
    author: 'Ciné',
    created: '2024-01-31T09:30:00+01:00',
  },
};

const read = async (bytes: Uint8Array) => (await readDocument(bytes))!.pdf!;

const protectedPdf = async (protection: ProtectionOptions) => {
  const pdf = await PDF.load(pdfOf(THREE_PAGES));
  pdf.setProtection({ownerPassword: 'owner', ...protection});
  return pdf.save();
};

describe.each([
  ['a table', '1.4', pdfOf(THREE_PAGES)],
  ['object streams', '1.5', pdfWithObjectStream(THREE_PAGES)],
])('a PDF with %s', (_, version, bytes) => {
  it('gives its pages, sizes and info', async () => {
    expect(await read(bytes)).toEqual({...FACTS, version, encrypted: false});
  });

  it('is refused or gives no wrong page count when damaged', () =>
    checkDamagedCopies(bytes, ({pdf}) => {
      expect([3, undefined]).toContain(pdf?.pageCount);
    }));
});

it('follows an incremental update', async () => {
  const update = {
    1: '<< /Type /Catalog /Pages 3 0 R /Version /1.7 >>',
    2: '<< /Title 7 0 R /Author <EFBBBF43696EC3A9> /ModDate (D:20240201120000) >>',
    3: '<< /Type /Pages /Count 1 /Kids [5 0 R] /MediaBox [0 0 500 500] >>',
    5: '<< /Type /Page /Parent 3 0 R /CropBox [10 10 110 60] /UserUnit 2 >>',
    7: '<FEFF65E5672C0000>',
  };
  expect(await read(pdfOf(THREE_PAGES, update))).toEqual({
    version: '1.7',
    encrypted: false,
    pageCount: 1,
    pageSizes: [{widthPt: 200, heightPt: 100, pageCount: 1}],
    info: {title: '日本', author: 'Ciné', modified: '2024-02-01T12:00:00'},
  });
});

describe('an offset of an index', () => {
  const whole = pdfOf(THREE_PAGES, {7: '(A note)'}, {8: '(Another)'});
  const edited = (pattern: RegExp, offsetOf: (offset: number) => number) =>
    Buffer.from(
      Buffer.from(whole)
        .toString('latin1')
        .replace(pattern, offset => `${offsetOf(Number(offset))}`),
      'latin1',
    );

  it('may point at the line end before it', async () => {
    const early = edited(/(?<=Prev |startxref\n)\d+/g, offset => offset - 1);
    expect(await read(early)).toEqual(await read(whole));
  });

  it.each([/\d+(?=\n%%EOF\n$)/, /(?<=Prev )\d+/g])(
    'that leads nowhere costs no value, and is told: %s',
    async pattern => {
      const pdf = await read(edited(pattern, offset => offset + 1));
      expect(pdf).toMatchObject(FACTS);
      expect(String(pdf.warnings)).toContain('index is damaged');
    },
  );
});

it('takes from XMP what the Info dictionary lacks', async () => {
  const xmp = `<r:RDF xmlns:r="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
      xmlns:d="http://purl.org/dc/elements/1.1/" xmlns:p="http://ns.adobe.com/pdf/1.3/">
    <r:Description p:Producer="Press">
      <d:title><r:Alt><r:li>Sheet</r:li><r:li>Feuille</r:li></r:Alt></d:title>
      <d:creator><r:Seq><r:li>Sound</r:li><r:li>Picture</r:li></r:Seq></d:creator>
    </r:Description></r:RDF>`;
  const bytes = pdfOf({
    ...THREE_PAGES,
    1: '<< /Type /Catalog /Pages 3 0 R /Metadata 7 0 R >>',
    2: '<< >>',
    7: streamOf('/Type /Metadata /Subtype /XML', xmp),
  });
  expect((await read(bytes)).info).toEqual({
    title: 'Sheet',
    author: 'Sound, Picture',
    producer: 'Press',
  });
});

it('reads a file that only restricts permissions', async () => {
  const permissions = {print: false, copy: false};
  expect(await read(await protectedPdf({permissions}))).toMatchObject({
    ...FACTS,
    encryption: 'AES-256',
    needsPassword: false,
    restrictions: ['print', 'copy'],
  });
});

it('shows no ciphertext for a file that needs a password', async () => {
  const pdf = await read(await protectedPdf({userPassword: 'secret'}));
  expect(pdf).toMatchObject({needsPassword: true, pageCount: 3});
  expect(pdf.info).toEqual({});
});

it('does not call a file unencrypted when its end is missing', async () => {
  const bytes = await protectedPdf({});
  const pdf = await read(bytes.subarray(0, Buffer.from(bytes).indexOf('xref')));
  expect(pdf).toMatchObject({encrypted: undefined, pageCount: 3});
  expect(String(pdf.warnings)).toContain('cut off');
});

it.each([
  ["a server's lines", 'HTTP/1.1 200 OK\r\n\r\n'],
  ['stray output', '{"status": "ok"}'],
  ['a MacBinary wrapper', '\0\x09sheet.pdf'.padEnd(128, '\0')],
])('reads past %s before the header', async (_, before) => {
  expect(
    await read(Buffer.concat([Buffer.from(before), pdfOf(THREE_PAGES)])),
  ).toEqual(await read(pdfOf(THREE_PAGES)));
});

it('gives no count or size that the file does not bear out', async () => {
  const pages = (count: number) => ({
    ...THREE_PAGES,
    3: `<< /Type /Pages /Count ${count} /Kids [5 0 R] >>`,
  });
  expect((await read(pdfOf(pages(1)))).pageSizes).toEqual([]);
  const {pageCount, warnings} = await read(pdfOf(pages(9)));
  expect(pageCount).toBeUndefined();
  expect(String(warnings)).toBe('The PDF declares 9 pages but holds 1.');
});

it('refuses unread a file past the limit', async () => {
  const source = {sizeBytes: 251e6, read: jest.fn()};
  await expect(readPdf(source)).rejects.toThrow('up to 250 MB');
  expect(source.read).not.toHaveBeenCalled();
});

describe('a stream that unpacks to a thousand times its size', () => {
  const packed = deflateSync(Buffer.alloc(40e6, ' '));
  const readWith = (entries: string, data = packed) =>
    readDocument(
      pdfOf({...THREE_PAGES, 7: streamOf(entries, data.toString('latin1'))}),
    );

  test.each(['/ObjStm /N 1 /First 4', '/XRef', '/Metadata /Subtype /XML'])(
    'is refused as %s',
    async type => {
      await expect(
        readWith(`/Type ${type} /Filter /FlateDecode`),
      ).rejects.toThrow('would unpack to more than 32');
    },
  );

  test('is refused when it is compressed again', async () => {
    await expect(
      readWith(
        '/Type /XRef /Filter [/FlateDecode /FlateDecode]',
        deflateSync(packed),
      ),
    ).rejects.toThrow('twice over');
  });

  test('does no harm as a picture', async () => {
    const parts = await readWith('/Subtype /Image /Filter /FlateDecode');
    expect(parts?.pdf).toMatchObject(FACTS);
  });
});
