import {readFileSync} from 'node:fs';
import {
  CHAPTER_TITLES,
  editedCopy,
  encoded,
  FONT_BYTES,
  fullMatroska,
  H264,
  infoOf,
  ntscClip,
  patchedCopy,
  PICTURE,
  reportOf,
  SOUND,
} from '../../test/fixtures/inspecting';
import {withPath} from '../../test/support/core';
import {originOf} from './origin';
import {readAttachment} from './readAttachment';

test('lists chapters, flagged subtitle tracks and attachments', async () => {
  const {chapters, streams, attachments, title} = await infoOf(fullMatroska());
  expect(chapters).toEqual(
    CHAPTER_TITLES.map((text, index) => ({
      index,
      startMs: 625 * index,
      endMs: 625 * (index + 1),
      title: text,
    })),
  );
  expect(streams.slice(2)).toMatchObject([
    {codec: 'subrip', language: 'ger', isForced: true, subtitleForm: 'text'},
    {codec: 'ass', isForced: false, roles: ['hearing_impaired']},
  ]);
  expect(attachments).toEqual([
    {
      name: 'Sans.ttf',
      mimeType: 'font/ttf',
      sizeBytes: FONT_BYTES.length,
      streamIndex: 4,
    },
  ]);
  expect(title).toBe('=HYPERLINK("x")');
});

test.each(['mp3', 'flac', 'm4a'])(
  'takes the cover of %s for an attachment',
  async extension => {
    const cover = encoded('png', `${PICTURE} -frames:v 1 -update 1`);
    const path = encoded(
      extension,
      `${SOUND} -map 1 -map 0 -c:v copy -disposition:v attached_pic`,
      cover,
    );
    const {item, info} = await reportOf(path);
    expect([item.kind, info?.streams.length]).toEqual(['audio', 1]);
    const [attachment] = info!.attachments;
    expect(attachment).toMatchObject({
      name: 'cover.png',
      mimeType: 'image/png',
      isCover: true,
    });
    const bytes = await withPath(path, file =>
      readAttachment(file, attachment),
    );
    expect(readFileSync(cover).equals(bytes)).toBe(true);
  },
);

test('lists TTML in an MP4 as subtitles', async () => {
  const path = encoded(
    'mp4',
    '-map 0:s:0 -map_chapters -1 -c:s ttml',
    fullMatroska(),
  );
  expect(await reportOf(path)).toMatchObject({
    item: {kind: 'subtitle'},
    info: {streams: [{type: 'subtitle', codec: 'ttml'}]},
  });
});

test('tells a fast start from an index at the end', async () => {
  expect((await infoOf(ntscClip())).fastStart).toBe(true);
  expect((await infoOf(encoded('mov', '-c copy', ntscClip()))).fastStart).toBe(
    false,
  );
});

test('reads the clock and the slate of a Broadcast Wave file', async () => {
  const wave = encoded(
    'wav',
    `${SOUND} -rf64 always -write_bext 1 -metadata time_reference=${36001 * 48000}
    -metadata origination_date=2024-02-29 -metadata origination_time=10:00:01`,
  );
  const xml = Buffer.from(
    '<BWFXML><SCENE>Café &amp; bar</SCENE><SPEED><TIMECODE_RATE>25/1</TIMECODE_RATE></SPEED></BWFXML>',
  );
  const header = Buffer.from('iXML\0\0\0\0');
  header.writeUInt32LE(xml.length, 4);
  expect(
    await infoOf(
      editedCopy(wave, bytes => Buffer.concat([bytes, header, xml])),
    ),
  ).toMatchObject({
    containerProfile: 'RF64, Broadcast Wave',
    durationMs: 400,
    timeReferenceMs: 36001000,
    startTimecode: '10:00:01:00',
    createdAt: '2024-02-29T10:00:01',
    tags: {scene: 'Café & bar'},
  });
});

test.each([
  ['+48.8584+002.2945+035.000/', {lat: 48.8584, lon: 2.2945, altitude: 35}],
  ['-33.5-0.25/', {lat: -33.5, lon: -0.25}],
  ['+4030.0-0731530/', {lat: 40.5, lon: -73.2583333}],
  ['Studio 4', undefined],
])('reads the location %s', (location, expected) => {
  const streams = [{index: 0, type: 'video', codec: 'h264'} as const];
  expect(originOf({location}, streams).location).toEqual(expected);
});

describe('tags in an older encoding', () => {
  const cp1251 = (text: string) =>
    Buffer.from(
      [...text].map(
        letter => (letter < 'А' ? 0 : -0x350) + letter.charCodeAt(0),
      ),
    );
  const RUSSIAN = 'Доброе утро, последний герой';

  test.each([
    [
      'wav',
      'Ça coûte déjà',
      Buffer.from('Ça coûte déjà', 'latin1'),
      'windows-1252',
    ],
    ['wav', RUSSIAN, cp1251(RUSSIAN), 'windows-1251'],
    ['mp3', RUSSIAN, cp1251(RUSSIAN), 'windows-1251'],
  ])(
    'are read in %s, with a warning: %s',
    async (extension, title, bytes, encoding) => {
      const blank = 'x'.repeat(bytes.length);
      const version = extension === 'mp3' ? '-id3v2_version 3' : '';
      const info = await infoOf(
        patchedCopy(
          encoded(extension, `${SOUND} ${version} -metadata title=${blank}`),
          blank,
          bytes,
        ),
      );
      expect(info.title).toBe(title);
      expect(String(info.warnings)).toContain(encoding);
    },
  );
});

test('a reference movie says that its media is elsewhere', async () => {
  const path = editedCopy(encoded('mov', `${PICTURE} ${H264}`), bytes => {
    const movie = bytes.subarray(bytes.lastIndexOf('moov') - 4);
    const entry = movie.lastIndexOf('url ');
    const location = Buffer.from('take.mov\0');
    for (const type of [
      'moov',
      'trak',
      'mdia',
      'minf',
      'dinf',
      'dref',
      'url ',
    ]) {
      const at = movie.lastIndexOf(type, entry) - 4;
      movie.writeUInt32BE(movie.readUInt32BE(at) + location.length, at);
    }
    movie[entry + 7] = 0;
    return Buffer.concat([
      movie.subarray(0, entry + 8),
      location,
      movie.subarray(entry + 8),
    ]);
  });
  const info = await infoOf(path);
  expect(info).toMatchObject({durationMs: 400, cutOff: true});
  expect(String(info.warnings)).toContain('kept in other files');
});

test('a broadcast stream that only its packets name is found', async () => {
  const path = encoded('ts', `${PICTURE} ${SOUND} ${H264} -c:a dca -strict -2`);
  expect((await infoOf(path)).streams[1]).toMatchObject({
    codec: 'dts',
    sampleRate: 48000,
  });
});
