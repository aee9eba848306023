import {audioOf, encoded, SOUND} from '../../test/fixtures/inspecting';
import type {Stream} from '../model/mediaInfo';

test.each<[string, string, Partial<Stream>]>([
  [
    'wav',
    '-c:a pcm_s24le -ac 6',
    {
      bitDepth: 24,
      channelPositions: 'FL FR FC LFE BL BR',
      bitrate: 6912000,
      compression: 'none',
    },
  ],
  [
    'aiff',
    '-ar 44100',
    {sampleRate: 44100, channelLayout: 'mono', bitDepth: 16, durationMs: 400},
  ],
  [
    'flac',
    '-sample_fmt s32',
    {bitDepth: 24, compression: 'lossless', bitrateMode: 'variable'},
  ],
  [
    'ac3',
    '-ac 6 -b:a 384k -dialnorm -24',
    {channels: 6, bitrate: 384000, bitrateMode: 'constant', dialnorm: -24},
  ],
  ['ac3', '-ac 2 -dialnorm -20', {channelLayout: 'stereo', dialnorm: -20}],
  [
    'mp4',
    '-c:a eac3 -ac 6 -b:a 640k -dialnorm -27',
    {codec: 'eac3', bitrate: 640000, dialnorm: -27},
  ],
  [
    'm4a',
    '-ac 2',
    {
      codec: 'aac',
      profile: 'LC',
      channels: 2,
      compression: 'lossy',
      durationMs: 400,
    },
  ],
  ['aac', '-ar 22050', {profile: 'LC', sampleRate: 22050, channels: 1}],
  ['mp3', '-b:a 96k', {bitrate: 96000, bitrateMode: 'constant'}],
  ['opus', '-ac 6', {channelLayout: '5.1', sampleRate: 48000}],
])('describes %s made with %s', async (extension, options, expected) => {
  const audio = await audioOf(encoded(extension, `${SOUND} ${options}`));
  expect(audio).toMatchObject(expected);
  expect(audio.objectAudio).toBeUndefined();
});

test('gives a lossy codec no bit depth', async () => {
  expect(
    (await audioOf(encoded('mka', `${SOUND} -c:a ac3`))).bitDepth,
  ).toBeUndefined();
});
