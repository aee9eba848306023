import {
  encoded,
  H264,
  infoOf,
  ntscClip,
  patchedCopy,
  PICTURE,
  SOUND,
  videoOf,
} from '../../test/fixtures/inspecting';
import type {Stream} from '../model/mediaInfo';

const HD = '-f lavfi -i color=s=1920x1080:r=25:d=0.08';
const FIELDS = '-flags +ildct+ilme -vf setfield';

test.each<[string, string, string, Partial<Stream>]>([
  [
    'tagged anamorphic H.264',
    'mp4',
    `${PICTURE} ${H264} -level 3.1 -refs 1 -bf 0 -vf setsar=64/45,setparams=range=pc:color_primaries=bt470bg:color_trc=smpte170m:colorspace=bt709`,
    {
      codec: 'h264',
      codecTag: 'avc1',
      profile: 'High',
      level: '3.1',
      entropyCoding: 'CABAC',
      referenceFrames: 1,
      scanType: 'progressive',
      pixelAspect: {num: 64, den: 45},
      displayAspect: {num: 32, den: 15},
      colorRange: 'full',
      primaries: 'bt470bg',
      transfer: 'smpte170m',
      colorSpace: 'bt709',
    },
  ],
  [
    'H.264 4:2:2 with its own scaling lists, in a transport stream',
    'ts',
    `${PICTURE} ${H264} -pix_fmt yuv422p10le -x264-params cqm=jvt -vf setsar=4/3`,
    {
      bitDepth: 10,
      chromaSubsampling: '4:2:2',
      pixelAspect: {num: 4, den: 3},
      width: 96,
    },
  ],
  [
    'RGB H.264',
    'mkv',
    `${PICTURE} -c:v libx264rgb`,
    {chromaSubsampling: 'RGB', colorSpace: 'gbr'},
  ],
  [
    'grey H.264',
    'mp4',
    `${PICTURE} ${H264} -pix_fmt gray`,
    {chromaSubsampling: '4:0:0'},
  ],
  [
    'interlaced H.264',
    'ts',
    `${PICTURE} ${H264} ${FIELDS}=bff -x264-params bff=1`,
    {scanType: 'interlaced', fieldOrder: 'bottomFirst', frameRate: 25},
  ],
  [
    'HEVC in a Blu-ray stream',
    'm2ts',
    `${PICTURE} -c:v libx265 -x265-params log-level=0 -pix_fmt yuv420p10le`,
    {
      profile: 'Main 10',
      tier: 'Main',
      level: '1',
      bitDepth: 10,
      width: 96,
      height: 64,
    },
  ],
  [
    'ProRes 4444',
    'mov',
    `${PICTURE} -c:v prores_ks -profile:v 4 -pix_fmt yuva444p10le -timecode 10:00:00:00`,
    {
      profile: '4444',
      chromaSubsampling: '4:4:4',
      bitDepth: 12,
      hasAlpha: true,
      startTimecode: '10:00:00:00',
    },
  ],
  [
    'interlaced ProRes',
    'mov',
    `${PICTURE} -c:v prores_ks ${FIELDS}=tff`,
    {fieldOrder: 'topFirst', bitDepth: 10},
  ],
  [
    'DNxHR',
    'mxf',
    `${HD} -c:v dnxhd -profile:v dnxhr_hqx -pix_fmt yuv422p10le`,
    {profile: 'DNXHR HQX', bitDepth: 10, frameRate: 25, frameCount: 2},
  ],
  [
    'anamorphic ProRes in MXF',
    'mxf',
    `${PICTURE} -c:v prores -profile:v 2 -aspect 2:1`,
    {displayAspect: {num: 2, den: 1}},
  ],
  [
    'VP9 with alpha',
    'webm',
    `${PICTURE} -c:v libvpx-vp9 -deadline realtime -pix_fmt yuva420p`,
    {bitDepth: 8, hasAlpha: true},
  ],
  [
    'DV',
    'dv',
    `${PICTURE} -target ntsc-dv -frames:v 2`,
    {frameRate: 29.97, chromaSubsampling: '4:1:1', fieldOrder: 'bottomFirst'},
  ],
  [
    'VP8 that does not fill its blocks',
    'webm',
    `${PICTURE} -s 90x50 -c:v libvpx`,
    {width: 90, height: 50},
  ],
  [
    'AVC-Intra',
    'mxf',
    `${HD} -c:v libx264 -pix_fmt yuv422p10le -avcintra-class 100 -color_range tv ${FIELDS}=tff`,
    {
      profile: 'High 4:2:2 Intra',
      colorRange: 'limited',
      fieldOrder: 'topFirst',
      height: 1080,
    },
  ],
  [
    'FFV1',
    'mkv',
    `${PICTURE} -c:v ffv1 -pix_fmt gbrp12le`,
    {bitDepth: 12, chromaSubsampling: 'RGB'},
  ],
])('describes %s', async (_, extension, recipe, expected) => {
  expect(await videoOf(encoded(extension, recipe))).toMatchObject(expected);
});

test('describes an OP1a master with mono tracks', async () => {
  const info = await infoOf(
    encoded(
      'mxf',
      `-f lavfi -i color=s=720x576:r=25:d=0.4 ${SOUND} -map 0 -map 1 -map 1 -c:v mpeg2video -bf 2
      -pix_fmt yuv422p ${FIELDS}=tff -c:a pcm_s24le -aspect 16:9 -timecode 09:59:30:00`,
    ),
  );
  const mono = {channels: 1, bitDepth: 24, bitrate: 1152000};
  expect(info).toMatchObject({
    container: 'mxf',
    containerProfile: 'OP1a',
    durationMs: 400,
    startTimecode: '09:59:30:00',
    streams: [
      {
        profile: '4:2:2',
        pixelAspect: {num: 64, den: 45},
        frameRate: 25,
        frameRateMode: 'constant',
        fieldOrder: 'topFirst',
      },
      mono,
      mono,
    ],
  });
});

test('leaves untagged colour unknown, and names the encoder', async () => {
  const video = await videoOf(ntscClip());
  expect([video.colorSpace, video.transfer, video.primaries]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  expect(video.encoder).toMatch(/^x264 core \d+/);
  expect(video.encoderSettings).toContain('keyint=15');
});

const matrix = (a: number, b: number, c: number, d: number, width: number) => {
  const bytes = Buffer.alloc(40);
  [a, b, 0, c, d, 0, 0, 0, 2 ** 14, width].forEach((value, i) =>
    bytes.writeInt32BE(value * 2 ** 16, 4 * i),
  );
  return bytes;
};

// ISO 14496-12 moves (x, y) to (ax + cy, bx + dy), with y downwards.
test.each([
  [[0, 1, -1, 0], 90, undefined],
  [[-1, 0, 0, -1], 180, undefined],
  [[0, -1, 1, 0], 270, undefined],
  [[-1, 0, 0, 1], 0, true],
  [[0, 1, 1, 0], 270, true],
])(
  'reads the matrix %j as %d° clockwise, mirrored: %s',
  async ([a, b, c, d], rotation, isMirrored) => {
    const video = await videoOf(
      patchedCopy(ntscClip(), matrix(1, 0, 0, 1, 160), matrix(a, b, c, d, 160)),
    );
    expect([video.rotation, video.isMirrored, video.width]).toEqual([
      rotation,
      isMirrored,
      160,
    ]);
  },
);
