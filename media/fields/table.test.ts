import {ntscClip, reportOf} from '../../test/fixtures/inspecting';
import type {Stream} from '../model/mediaInfo';
import {badgesOf} from './badges';
import type {FieldGroup} from './Field';
import {PLAIN} from './notation';
import {fieldRows, FIELDS} from './table';

const clipWith = async (
  video: Partial<Stream>,
  audio: Partial<Stream> = {},
) => {
  const report = await reportOf(ntscClip());
  const [stream, sound] = report.info!.streams;
  Object.assign(sound, audio);
  return {report, stream: Object.assign(stream, video)};
};

test('no two fields share a key', () => {
  const keys = FIELDS.map(({key}) => key);
  expect(keys.filter((key, i) => keys.indexOf(key) !== i)).toEqual([]);
});

test('the overview, codec, resolution and duration are free', () => {
  const keysOf = (pro: boolean, ...groups: FieldGroup[]) =>
    FIELDS.filter(
      field => groups.includes(field.group) && field.pro === pro,
    ).map(({key}) => key);
  expect(keysOf(true, 'overview')).toEqual([]);
  expect(keysOf(false, 'video', 'hdr', 'audio')).toEqual([
    'codec',
    'resolution',
    'videoDurationMs',
    'width',
    'height',
    'audioCodec',
    'audioDurationMs',
  ]);
});

test('rows say what is assumed and what is from a sample', async () => {
  const subject = await clipWith({
    sampled: ['frameRateMode'],
    rotation: 90,
    pixelAspect: {num: 64, den: 45},
  });
  expect(
    fieldRows('video', subject, PLAIN).map(({field, text, note}) =>
      [field.label, text, note].join('|'),
    ),
  ).toEqual(
    expect.arrayContaining([
      'Codec|H.264|',
      'Resolution|160 × 90|Shown as 90 × 228',
      'Frame rate|29.970 fps|30000/1001',
      'Frame rate mode|Constant|From a sample of the file',
      'Colour space|Not stated|BT.601 is assumed',
      'Pixel aspect|64:45|',
    ]),
  );
});

test('badges tell a file at a glance, and their labels tell nothing', async () => {
  const plain = badgesOf((await clipWith({})).report, PLAIN);
  const {report} = await clipWith(
    {
      width: 3840,
      height: 1600,
      codec: 'hevc',
      frameRate: 23.976,
      hdrFormat: 'HDR10',
    },
    {channelLayout: '5.1(side)'},
  );
  const rich = badgesOf(report, PLAIN);
  expect(rich.map(({text}) => text).join(' · ')).toBe(
    '4K · HEVC · 23.976 · HDR10 · 5.1',
  );
  expect(rich.map(({label, pro}) => [label, pro])).toEqual(
    plain.map(({label, pro}) => [label, pro]),
  );
});
