import {statSync} from 'node:fs';
import {
  audioOf,
  editedCopy,
  encoded,
  H264,
  infoOf,
  ntscClip,
  packetBytes,
  SOUND,
  videoOf,
} from '../../test/fixtures/inspecting';
import {ffmpeg, fixture} from '../../test/support/fixture';

const copy = (extension: string, options = '', from = ntscClip()) =>
  encoded(extension, `-c copy ${options}`, from);

const expectWithin = (
  share: number,
  actual: number | undefined,
  expected: number,
) => expect(Math.abs((actual ?? 0) / expected - 1)).toBeLessThan(share);

describe('the same clip', () => {
  test.each([
    ['mp4', () => ntscClip()],
    ['mov', () => copy('mov', '-video_track_timescale 600')],
    ['matroska', () => copy('mkv')],
    ['matroska', () => copy('mkv', '-live 1')],
    ['mp4', () => copy('mp4', '', copy('mkv'))],
    ['mp4', () => copy('mp4', '-movflags frag_keyframe+empty_moov')],
    ['mp4', () => copy('mp4', '-movflags frag_keyframe+dash+global_sidx')],
    ['mpegts', () => copy('ts')],
    ['m2ts', () => copy('m2ts', '-c:a ac3')],
    ['flv', () => copy('flv')],
  ])('is whole and constant in %s (%#)', async (container, make) => {
    const info = await infoOf(make());
    const [video] = info.streams;
    expect([info.container, info.cutOff]).toEqual([container, undefined]);
    expect(video).toMatchObject({
      frameRate: 29.97,
      exactFrameRate: {num: 30000, den: 1001},
      frameRateMode: 'constant',
      frameCount: 60,
      sizeBytes: packetBytes(make(), 'v'),
    });
    expect(video.sampled).toBeUndefined();
    expectWithin(0.002, video.bitrate, (8 * video.sizeBytes!) / 2.002);
    expectWithin(0.05, info.durationMs, 2002);
    expectWithin(
      1e-4,
      info.overallBitrate,
      (8000 * statSync(make()).size) / info.durationMs!,
    );
  });
});

test.each(['mkv', 'mp4', 'ts'])(
  'finds a rate that changes late in %s',
  async extension => {
    const video = await videoOf(
      encoded(
        extension,
        `-f lavfi -i testsrc2=s=96x64:r=25:d=4 -vf select=lt(n\\,80)+not(mod(n\\,2)) -fps_mode vfr ${H264}`,
      ),
    );
    expect(video).toMatchObject({
      frameRateMode: 'variable',
      minFrameRate: 12.5,
      maxFrameRate: 25,
      frameCount: 90,
    });
    expect(video.exactFrameRate).toBeUndefined();
  },
);

test.each([
  ['mp4', `${H264} -bf 0 -movflags frag_keyframe+empty_moov`],
  ['mp4', `${H264} -bsf:v setts=pts=PTS:dts=DTS-mod(N\\,2)*100`],
  ['ts', `${H264} -bsf:v setts=pts=PTS:dts=DTS-mod(N\\,2)*100`],
])(
  'takes no quirk of %s for a variable rate: %s',
  async (extension, options) => {
    const source = `-f lavfi -i testsrc2=s=96x64:r=25:d=2 ${SOUND}`;
    expect(
      await videoOf(encoded(extension, `${source} ${options}`)),
    ).toMatchObject({frameRate: 25, frameRateMode: 'constant', frameCount: 50});
  },
);

test("does not count VP8's unseen reference frames", async () => {
  const twoPass = fixture('references.webm', path => {
    for (const pass of [1, 2]) {
      ffmpeg`-f lavfi -i testsrc2=s=96x64:r=25:d=2 -c:v libvpx -auto-alt-ref 1
        -lag-in-frames 16 -b:v 40k -pass ${pass} -passlogfile ${path} ${path}`;
    }
  });
  expect(await videoOf(twoPass())).toMatchObject({
    frameRateMode: 'constant',
    frameCount: 50,
  });
});

test('counts only the frames that an edit list shows', async () => {
  const trimmed = fixture(
    'trimmed.mp4',
    path => ffmpeg`-ss 0.3336 -i ${ntscClip()} -an -c copy ${path}`,
  );
  expect(await videoOf(trimmed())).toMatchObject({
    frameCount: 50,
    frameRateMode: 'constant',
  });
});

test('says how late a stream starts', async () => {
  const path = encoded(
    'mkv',
    `-itsoffset 0.2 -f lavfi -i testsrc2=s=96x64:r=25:d=0.4 ${SOUND} ${H264} -c:a flac -fps_mode passthrough`,
  );
  expect((await infoOf(path)).streams.map(({delayMs}) => delayMs)).toEqual([
    200,
    undefined,
  ]);
});

test('times two programmes, and two joined recordings, by what plays', async () => {
  const programmes = copy(
    'ts',
    '-map 0:v -map 0:v -program st=0 -program st=1 -bsf:1 setts=pts=PTS+9e7:dts=DTS+9e7',
  );
  expectWithin(0.01, (await infoOf(programmes)).durationMs, 2002);
  const joined = editedCopy(copy('ts', '-an'), bytes =>
    Buffer.concat([bytes, bytes]),
  );
  expectWithin(0.01, (await infoOf(joined)).durationMs, 4004);
  expect(await videoOf(joined)).toMatchObject({
    frameRate: 29.97,
    frameRateMode: 'constant',
  });
});

describe('a file too large to read through', () => {
  const [LOOPS, SECONDS] = [60, 60 * 2.002];
  const long = fixture(
    'long.mkv',
    path => ffmpeg`-stream_loop 59 -i ${ntscClip()} -an -c copy ${path}`,
  );
  const withStatistics = (bytes: number) =>
    copy(
      'mkv',
      `-metadata:s BPS=${Math.round((8 * bytes) / SECONDS)} -metadata:s NUMBER_OF_BYTES=${bytes} -metadata:s NUMBER_OF_FRAMES=${60 * LOOPS}`,
      long(),
    );

  test.each([
    ['Matroska', long],
    ['Matroska with stale statistics', () => withStatistics(50e6)],
    ['a transport stream', () => copy('ts', '', long())],
  ])('is sampled, and says so: %s', async (_, make) => {
    const info = await infoOf(make());
    expect(info.streams[0].sampled).toEqual([
      'frameRateMode',
      'frameCount',
      'bitrate',
    ]);
    expect(info.streams[0].frameRate).toBe(29.97);
    expectWithin(0.001, info.durationMs, 1000 * SECONDS);
    expectWithin(
      0.02,
      info.streams[0].bitrate,
      (8 * packetBytes(make(), 'v')) / SECONDS,
    );
  });

  test('is taken at the word of statistics that add up', async () => {
    const bytes = packetBytes(long(), 'v');
    expect(await videoOf(withStatistics(bytes))).toMatchObject({
      sizeBytes: bytes,
      frameCount: 3600,
      sampled: ['frameRateMode'],
    });
  });
});

describe('an MP3 with no header', () => {
  const quietThenLoud =
    '-f lavfi -i anoisesrc=r=48000:d=48,volume=gt(t\\,6):eval=frame -compression_level 9 -write_xing 0';

  test('is counted through when its rate varies', async () => {
    const audio = await audioOf(encoded('mp3', `${quietThenLoud} -q:a 0`));
    expectWithin(0.002, audio.durationMs, 48000);
    expect([audio.bitrateMode, audio.sampled]).toEqual(['variable', undefined]);
  });

  test('is timed by its size when its rate is constant', async () => {
    const info = await infoOf(encoded('mp3', `${quietThenLoud} -b:a 128k`));
    expectWithin(0.002, info.durationMs, 48000);
    expect(info.sampled).toContain('durationMs');
  });
});
