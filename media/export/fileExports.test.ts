import {parse} from 'papaparse';
import {
  ASS_TRACK,
  bitmapSubtitled,
  CHAPTER_TITLES,
  encoded,
  FONT_BYTES,
  fullMatroska,
  patchedCopy,
  reportOf,
  scratchFile,
  SRT_TRACK,
} from '../../test/fixtures/inspecting';
import {withPath} from '../../test/support/core';
import {ffmpeg, ffprobe} from '../../test/support/fixture';
import {Cancelled} from '../failure';
import type {ExportFormat} from './ExportFormat';
import {fileExports} from './fileExports';
import {convertMarkup} from './markup';

const offersOf = async (path: string) =>
  fileExports(await reportOf(path), work => withPath(path, work));

const textOf = async (formats: ExportFormat[], label: string) =>
  String(
    await formats.find(format => String(format.label) === label)?.content({}),
  );

/** What ffmpeg reads in a subtitle file, as SRT. */
const readBack = (name: string, text: string) =>
  String(ffmpeg`-i ${scratchFile(name, text)} -f srt -`)
    .replace(/\r/g, '')
    .trim();

describe('chapters', () => {
  const chaptersAs = async (label: string) =>
    textOf((await offersOf(fullMatroska())).chapters, label);

  test('as FFmetadata are read back by ffmpeg', async () => {
    const path = scratchFile('c.txt', await chaptersAs('FFmetadata'));
    expect(
      JSON.parse(String(ffprobe`-show_chapters -of json ${path}`)).chapters,
    ).toMatchObject(
      CHAPTER_TITLES.map((title, i) => ({
        start_time: (0.625 * i).toFixed(6),
        end_time: (0.625 * (i + 1)).toFixed(6),
        tags: {title},
      })),
    );
  });

  test('as WebVTT are read back by ffmpeg', async () => {
    expect(readBack('c.vtt', await chaptersAs('WebVTT'))).toContain(
      `00:00:00,625 --> 00:00:01,250\n${CHAPTER_TITLES[1]}\n`,
    );
  });

  test('as timestamps take a line each', async () => {
    expect(await chaptersAs('Timestamps')).toContain(
      `\n00:00:00.625 ${CHAPTER_TITLES[1]}\n`,
    );
  });
});

describe('subtitles', () => {
  test.each([
    ['mkv', 'copy'],
    ['mkv', 'ass'],
    ['mp4', 'mov_text'],
  ])(
    'of %s (%s) are read back by ffmpeg from SRT and WebVTT',
    async (extension, codec) => {
      const path = encoded(
        extension,
        `-map 0:v -map 0:s:0 -map_chapters -1 -c copy -c:s ${codec}`,
        fullMatroska(),
      );
      const [{formats}] = (await offersOf(path)).subtitles;
      expect(readBack('a.srt', await textOf(formats, 'SRT'))).toBe(
        SRT_TRACK.trim(),
      );
      expect(readBack('a.vtt', await textOf(formats, 'WebVTT'))).toBe(
        SRT_TRACK.trim(),
      );
    },
  );

  test('in ASS come out as the script that went in', async () => {
    const {formats} = (await offersOf(fullMatroska())).subtitles[1];
    expect(formats.map(({fileName}) => fileName)).toEqual(
      ['ass', 'srt', 'vtt'].map(end => `Feature #1.2.${end}`),
    );
    expect(await textOf(formats, 'ASS')).toBe(ASS_TRACK);
    expect(await textOf(formats, 'SRT')).toBe(
      '1\n00:00:01,000 --> 00:00:01,750\n<i>Later,</i> but first\nin the script\n\n',
    );
  });

  test('in WebVTT keep their placement', async () => {
    const vtt =
      'WEBVTT\n\n00:00:00.100 --> 00:00:00.600 line:10%\n<v Narrator>Fish &amp; <b>chips</b>\n';
    const path = encoded(
      'mkv',
      '-map 0:v -map 1 -c copy',
      bitmapSubtitled(),
      scratchFile('a.vtt', vtt),
    );
    const [{formats}] = (await offersOf(path)).subtitles;
    expect(await textOf(formats, 'WebVTT')).toBe(vtt);
    expect(await textOf(formats, 'SRT')).toContain(
      '600\nFish & <b>chips</b>\n',
    );
  });

  test('that were muxed in a code page become UTF-8', async () => {
    const source = scratchFile(
      'a.srt',
      '1\n00:00:00,100 --> 00:00:00,600\nC est deja trop cher pour le cafe\n',
    );
    const path = encoded(
      'mkv',
      '-map 0:v -map 1 -c copy',
      bitmapSubtitled(),
      source,
    );
    const french = "C'est déjà trop cher pour le café";
    const {subtitles} = await offersOf(
      patchedCopy(path, 'C est', Buffer.from(french, 'latin1')),
    );
    expect(await textOf(subtitles[0].formats, 'SRT')).toContain(french);
  });

  test('made of pictures have no format', async () => {
    expect((await offersOf(bitmapSubtitled())).subtitles).toMatchObject([
      {stream: {subtitleForm: 'bitmap'}, formats: []},
    ]);
  });

  test('stop when cancelled', async () => {
    const [format] = (await offersOf(fullMatroska())).subtitles[0].formats;
    const stop = new AbortController();
    const exporting = format.content({signal: stop.signal});
    stop.abort();
    await expect(exporting).rejects.toBeInstanceOf(Cancelled);
  });

  test.each([
    ['{\\i1}a{\\b1}b{\\i0}c', '<i>a<b>b</b></i><b>c</b>'],
    ['{\\u1\\blur2\\bord1}a{\\rAlt}b --> c', '<u>a</u>b --&gt; c'],
  ])('nest the styles of %s', (ass, vtt) => {
    expect(convertMarkup(ass, 'ass', 'vtt')).toBe(vtt);
  });
});

test('an attachment comes out byte for byte', async () => {
  const [format] = (await offersOf(fullMatroska())).attachments[0].formats;
  expect(format).toMatchObject({fileName: 'Sans.ttf', mimeType: 'font/ttf'});
  expect(Buffer.from(await format.content({})).equals(FONT_BYTES)).toBe(true);
});

test("a report's CSV has a row for each value, and no formula", async () => {
  const {data} = parse<Record<string, string>>(
    await textOf((await offersOf(fullMatroska())).report, 'CSV'),
    {header: true, skipEmptyLines: true},
  );
  expect(data).toEqual(
    expect.arrayContaining(
      [
        {
          section: 'Video 1',
          key: 'frameRate',
          text: '29.970 fps',
          value: '29.97',
        },
        {section: 'Tags', value: 'Café, "two"\nlines'},
        {key: 'title', value: '\'=HYPERLINK("x")'},
        {section: 'Attachments', field: 'Sans.ttf', value: '3000'},
      ].map(row => expect.objectContaining(row)),
    ),
  );
});

test.each([
  ['Subtitles.srt', SRT_TRACK, 'おはよう'],
  ['Notes.txt', 'first\nGröße\n', 'Größe'],
  [
    'Logo.svg',
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 20 10"/>',
    '0 0 20 10',
  ],
])(
  'the report of %s holds its content in every format',
  async (name, content, expected) => {
    for (const format of (await offersOf(scratchFile(name, content))).report) {
      expect(await format.content({})).toContain(expected);
    }
  },
);
