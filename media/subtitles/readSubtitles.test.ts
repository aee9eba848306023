import {windows1252fromString} from '@exodus/bytes/single-byte.js';
import {CUES, SUBTITLE_FILES} from '../../test/fixtures/subtitleFiles';
import {
  bytesOf,
  checkDamagedCopies,
  readDocument,
} from '../../test/support/documents';

const {SRT, WebVTT, ASS, TTML} = SUBTITLE_FILES;

const read = async (content: string | Uint8Array) =>
  (await readDocument(content))!.subtitle!;

const SAVINGS: Record<string, (text: string) => string | Uint8Array> = {
  cleanly: text => text,
  'with a byte order mark': text => `\ufeff${text}`,
  'in UTF-16LE': text => bytesOf(`\ufeff${text}`, 'utf16le'),
  'in UTF-16BE': text => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  'in unmarked UTF-16': text => bytesOf(text, 'utf16le'),
  'in Windows-1252': windows1252fromString,
  'with CRLF': text => text.replaceAll('\n', '\r\n'),
  'with CR': text => text.replaceAll('\n', '\r'),
  'with CR CR LF': text => text.replaceAll('\n', '\r\r\n'),
  'with stray spaces': text => `\n\n${text.replaceAll('\n', ' \t\n')}\n\n`,
  'with no last line end': text => text.trimEnd(),
  'with a stray NUL': text => text.replace('237', '237\0'),
  'with zero padding': text => text.padEnd(1024, '\0'),
  'with a DOS end mark': text => `${text}\x1a`,
};

describe.each(Object.entries(SUBTITLE_FILES))('%s', (format, text) => {
  it.each(Object.entries(SAVINGS))('is read when saved %s', async (_, save) => {
    expect(await read(save(text))).toMatchObject({
      format,
      cues: CUES,
      faults: [],
    });
  });

  it('is refused or gives whole times when damaged', () =>
    checkDamagedCopies(text, ({subtitle}) => {
      const times = subtitle?.cues.flatMap(cue => [cue.startMs, cue.endMs]);
      expect(times?.find(time => !Number.isInteger(time))).toBeUndefined();
    }));
});

it.each([
  ['no blank lines', SRT.replaceAll('\n\n', '\n')],
  ['no cue numbers', SRT.replace(/^[123]\n/gm, '')],
  ['a blank line after every line', SRT.replace(/\n+/g, '\n\n')],
  ['dots and short hours', SRT.replace(/0(\d:\d\d:\d\d),/g, '$1.')],
])('reads SRT with %s', async (_, text) => {
  expect(await read(text)).toMatchObject({cues: CUES, faults: []});
});

it('keeps text that only looks like markup or timing', async () => {
  const text = '2<3 and <crew> go --> left {sic}\n10:30 - 11:00';
  const {cues} = await read(`1\n00:00:01,000 --> 00:00:09,000\n${text}`);
  expect(cues).toEqual([{number: 1, startMs: 1000, endMs: 9000, text}]);
});

it.each([
  ['a letter in a time', SRT.replace('05,000', '0x,000'), 7],
  ['75 seconds', SRT.replace('06,250', '75,250'), 7],
  ['a short arrow', SRT.replace('05,000 -->', '05,000 ->'), 7],
  ['no timing', SRT.replace(/00:00:05.*\n/, ''), 7],
  ['frames at no rate', WebVTT.replace('00:05.000', '00:00:05:12'), 15],
  ['no end', ASS.replace('0:00:06:25', ''), 12],
  ['too few fields', ASS.replace(/,0:00:06:25.*/, ''), 12],
  ['an unknown unit', TTML.replace('4000t', '4000x'), 7],
  ['an unclosed tag', TTML.replace('237</span>', '237'), 7],
  ['an unclosed paragraph', TTML.replace('237</span></p>', '237</span>'), 7],
])('reports a cue with %s, and keeps the others', async (_, text, line) => {
  expect(await read(text)).toMatchObject({
    cues: [CUES[0], CUES[2]],
    faults: [{line}],
  });
});

it("keeps the file's own cue numbers past a malformed cue", async () => {
  const {cues} = await read(SRT.replace('05,000', '0x,000'));
  expect(cues.map(cue => cue.number)).toEqual([1, 3]);
});

it('flags overlaps, empty and reversed times, and fast cues', async () => {
  const cues = [
    ['20.000', '21.000', 'listed early', ['overlap']],
    ['01.000', '02.000', `${'a'.repeat(10)}\n${'🎵'.repeat(10)}`, undefined],
    ['02.000', '03.000', 'a'.repeat(21), ['tooFast']],
    ['10.000', '30.000', 'long', undefined],
    ['11.000', '11.000', 'none', ['zeroLength']],
    ['13.000', '12.000', 'back', ['reversed']],
    ['29.999', '30.099', 'both', ['overlap', 'tooFast']],
  ];
  const blocks = cues.map(
    ([from, to, text]) => `00:${from} --> 00:${to}\n${text}`,
  );
  const subtitle = await read(['WEBVTT', ...blocks].join('\n\n'));
  expect(subtitle.cues.map(cue => cue.flags)).toEqual(cues.map(cue => cue[3]));
});

it.each([
  ['timeBase="media"', 3600501],
  ['timeBase="smpte"', 3604101],
  ['timeBase="smpte" dropMode="dropNTSC"', 3600497],
])('times TTML at 29.97 fps with %s', async (parameters, startMs) => {
  const {cues} = await read(
    `<tt frameRate="30" frameRateMultiplier="1000 1001" ${parameters}>
      <body><div><p begin="01:00:00:15" dur="1s">Hi</p></div></body></tt>`,
  );
  expect(Math.abs(cues[0].startMs - startMs)).toBeLessThanOrEqual(1);
});

it('plays a TTML sequence in turn, within its parent', async () => {
  const {cues} = await read(
    `<t:tt xmlns:t="http://www.w3.org/ns/ttml"><t:body>
      <t:div timeContainer="seq" begin="10s" end="15s">
        <t:p dur="2s">One</t:p><t:p begin="1s" dur="9s">Two</t:p>
      </t:div></t:body></t:tt>`,
  );
  expect(cues).toEqual([
    {startMs: 10000, endMs: 12000, text: 'One'},
    {startMs: 13000, endMs: 15000, text: 'Two'},
  ]);
});
