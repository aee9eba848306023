import {PLAIN} from '../fields/notation';
import {programmeOf} from '../measure/programme';
import type {ImageMeta} from '../model/image';
import type {Measured} from '../model/measured';
import type {MediaInfo, Stream} from '../model/mediaInfo';
import type {CheckResult} from './CheckResult';
import {judge} from './judge';
import {readSpec} from './specFile';
import {markOfResult, resultRows, summaryWords} from './verdict';

type Rule = [field: string, op: string, value: unknown, advice?: boolean];

interface Facts extends Partial<MediaInfo> {
  measured?: Measured;
  tracks?: number[];
}

const video = (facts?: Partial<Stream>): Stream => ({
  index: 0,
  type: 'video',
  codec: 'h264',
  ...facts,
});
const audio = (facts?: Partial<Stream>): Stream => ({
  index: 1,
  type: 'audio',
  codec: 'aac',
  ...facts,
});

const check = (rules: Rule[], {measured, tracks, ...facts}: Facts) => {
  const info = {container: 'mp4', streams: [video()], ...facts} as MediaInfo;
  const report = {item: {displayName: 'clip'}, info, measured};
  const spec = readSpec({
    name: 'Spec',
    rules: rules.map(([field, op, value, advice]) => ({
      field,
      op,
      value,
      advice,
    })),
  });
  const programme = programmeOf(info, tracks);
  return judge(spec.rules, {report, programme}) as CheckResult;
};

const statusOf = (rule: Rule, ...streams: Stream[]) =>
  check([rule], {streams}).lines[0].status;

describe('each operator at its edges', () => {
  test.each<[string, string, unknown, number[], number[]]>([
    ['width', 'eq', 1920, [1920], [1919, 1921]],
    ['width', 'in', [1280, 1920], [1280, 1920], [1279, 1600, 1921]],
    ['width', 'in', ['1280', '1920'], [1280, 1920], [1600]],
    ['bitrate', 'min', 8e6, [8e6, 8e6 + 1], [8e6 - 1, 0]],
    ['bitrate', 'max', 8e6, [8e6, 0], [8e6 + 1]],
    ['bitrate', 'range', [8e6, 9e6], [8e6, 9e6], [8e6 - 1, 9e6 + 1]],
    ['bitDepth', 'range', [10, 10], [10], [8, 12]],
    ['frameRate', 'eq', 25, [24.99, 25, 25.01], [24.989, 25.011]],
    ['frameRate', 'eq', 30, [30], [30000 / 1001]],
    ['frameRate', 'in', [23.98, 29.97], [23.976, 30000 / 1001], [24, 30]],
    ['frameRate', 'min', 24, [23.99, 60], [23.989, 23.976]],
    ['frameRate', 'max', 60, [60.01, 1], [60.011]],
    ['frameRate', 'range', [23, 60], [22.99, 60.01], [22.989, 60.011]],
  ])('%s %s %j', (field, op, value, passing, failing) => {
    const passes = (actual: number) =>
      statusOf([field, op, value], video({[field]: actual})) === 'pass';
    expect([...passing, ...failing].filter(passes)).toEqual(passing);
  });
});

test('a frame rate is given to three decimals', () => {
  expect(
    check([['frameRate', 'eq', 25]], {streams: [video({frameRate: 30})]}),
  ).toMatchObject({
    verdict: 'fail',
    lines: [{field: 'frameRate', status: 'fail', actual: '30.000'}],
  });
});

test.each<[string, string, Partial<Stream>, string]>([
  ['codec', 'H.264', {}, 'pass'],
  ['codec', 'avc', {}, 'pass'],
  ['codec', 'H.265', {}, 'fail'],
  ['codec', 'h265', {codec: 'hevc'}, 'pass'],
  ['profile', 'ProRes 422 HQ', {profile: 'HQ'}, 'pass'],
  ['profile', 'high', {profile: 'High'}, 'pass'],
  ['profile', 'High', {profile: 'High 10'}, 'fail'],
  ['colorSpace', 'Rec. 709', {colorSpace: 'bt709'}, 'pass'],
  ['colorSpace', 'BT.2020', {colorSpace: 'bt2020nc'}, 'pass'],
  ['colorSpace', 'BT.601', {colorSpace: 'bt470bg'}, 'pass'],
  ['colorSpace', 'BT.601', {colorSpace: 'smpte170m'}, 'pass'],
  ['colorSpace', 'BT.709', {width: 1920, height: 1080}, 'na'],
  ['hdrFormat', 'SDR', {hdrFormat: 'none'}, 'pass'],
  ['hdrFormat', 'HDR10+', {hdrFormat: 'HDR10'}, 'fail'],
  ['hdrFormat', 'hdr10+', {hdrFormat: 'HDR10Plus'}, 'pass'],
  ['transfer', 'PQ', {transfer: 'smpte2084'}, 'pass'],
  ['resolution', '1920x1080', {width: 1920, height: 1080}, 'pass'],
  ['displayAspect', '1.78', {displayAspect: {num: 16, den: 9}}, 'pass'],
  ['displayAspect', '1.85:1', {displayAspect: {num: 16, den: 9}}, 'fail'],
])('%s "%s" against %j is %s', (field, typed, facts, status) => {
  expect(statusOf([field, 'eq', typed], video(facts))).toBe(status);
});

test('MOV and MP4 are different containers', () => {
  const verdictOf = (container: string, wanted: string) =>
    check([['container', 'eq', wanted]], {container}).verdict;
  expect(verdictOf('mov', 'MP4')).toBe('fail');
  expect(verdictOf('mp4', 'QuickTime')).toBe('fail');
  expect(verdictOf('mov', '.MOV')).toBe('pass');
});

test('sizes are judged upright', () => {
  const displayAspect = {num: 16, den: 9};
  const turned = video({
    width: 1920,
    height: 1080,
    rotation: 270,
    displayAspect,
  });
  expect(statusOf(['width', 'eq', 1080], turned)).toBe('pass');
  expect(statusOf(['height', 'eq', 1920], turned)).toBe('pass');
  expect(statusOf(['displayAspect', 'eq', '9:16'], turned)).toBe('pass');
});

test('a list of audio codecs under `codec` is held against the sound', () => {
  const sound = audio({codec: 'pcm_s24le'});
  expect(statusOf(['codec', 'in', ['mp3', 'AAC']], sound)).toBe('fail');
  expect(statusOf(['codec', 'eq', 'PCM'], video(), sound)).toBe('pass');
  expect(statusOf(['codec', 'eq', 'h264'], sound)).toBe('na');
});

describe('the verdict', () => {
  test('counts n/a lines and missed advice, and fails on neither', () => {
    const rules: Rule[] = [
      ['codec', 'eq', 'h264'],
      ['channels', 'eq', 2],
      ['container', 'eq', 'mov', true],
    ];
    const result = check(rules, {});
    expect(markOfResult(result)).toBe('pass');
    expect(String(summaryWords(result))).toBe(
      '1 passed, 1 n/a, 1 recommendation missed',
    );
    expect(resultRows(result, PLAIN).map(({mark}) => mark)).toEqual([
      'pass',
      'na',
      'advice',
    ]);
  });

  test('says when nothing could be checked', () => {
    const result = check([['channels', 'eq', 2]], {});
    expect(result).toMatchObject({verdict: 'pass', nothingChecked: true});
    expect(markOfResult(result)).toBe('unchecked');
    expect(String(summaryWords(result))).toBe(
      'Nothing could be checked, 1 n/a',
    );
  });

  test('also when only the presence of a track was', () => {
    const hasSound: Rule = ['audioTracks', 'min', 1];
    const markOf = (...rules: Rule[]) =>
      markOfResult(check(rules, {streams: [audio()]}));
    expect(markOf(hasSound, ['truePeakDbtp', 'max', -1])).toBe('unchecked');
    expect(markOf(hasSound)).toBe('pass');
  });

  test('is never a pass for a cut-off file', () => {
    expect(check([], {cutOff: true}).verdict).toBe('fail');
    expect(check([['cutOff', 'eq', true]], {cutOff: true}).verdict).toBe(
      'fail',
    );
  });

  test('fails silence on loudness', () => {
    const facts = {streams: [audio()], measured: {isSilent: true}};
    expect(check([['loudnessLufs', 'range', [-24, -22]]], facts).verdict).toBe(
      'fail',
    );
  });
});

describe('with several streams', () => {
  const streams = [
    audio({channels: 1, sampleRate: 48000}),
    audio({channels: 1, sampleRate: 44100}),
    audio({channels: 6, sampleRate: 48000, isDefault: true}),
  ];
  const linesOf = (tracks?: number[]) =>
    check(
      [
        ['channels', 'eq', 2],
        ['sampleRate', 'eq', 48000],
      ],
      {streams, tracks},
    ).lines.map(({status, judged}) => `${status}: ${judged}`);

  test('the default one is judged, and named', () => {
    expect(linesOf()).toEqual([
      'fail: Audio track 3 of 3',
      'pass: Audio track 3 of 3',
    ]);
  });

  test("a programme's channels add up, and each track must meet the rest", () => {
    expect(linesOf([1, 2])).toEqual([
      'pass: Audio tracks 1 + 2 of 3',
      'fail: Audio track 2 of 3',
    ]);
  });
});

test('a value just past its limit is not shown as the limit', () => {
  const result = check([['bitrate', 'max', '8 Mb/s']], {
    streams: [video({bitrate: 8001000})],
  });
  expect(resultRows(result, PLAIN)[0].actual).toBe('8.001 Mb/s');
});

test("judges an audio file's sound by the names that its report uses", () => {
  const song = audio({codec: 'pcm_s16le', bitrate: 64000, bitDepth: 16});
  const rules: Rule[] = [
    ['codec', 'in', ['h264', 'PCM']],
    ['bitrate', 'min', 128000],
    ['bitDepth', 'min', 24],
    ['width', 'eq', 1920],
  ];
  expect(check(rules, {streams: [song]})).toMatchObject({
    verdict: 'fail',
    lines: [
      {field: 'codec', status: 'pass'},
      {field: 'bitrate', status: 'fail', actual: '64000'},
      {field: 'bitDepth', status: 'fail', actual: '16'},
      {field: 'width', status: 'na'},
    ],
  });
  expect(statusOf(rules[1], video(), song)).toBe('na');
});

test("judges a photo's width and height upright", () => {
  const image = {width: 400, height: 300, orientation: 6} as ImageMeta;
  const {lines} = judge(
    ['width', 'height'].map(field => ({field, op: 'min', value: 400})),
    {report: {item: {displayName: 'poster'}, image}, programme: []},
  );
  expect(lines).toMatchObject([
    {status: 'fail', actual: '300'},
    {status: 'pass', actual: '400'},
  ]);
});

test.each([
  ['framerate', 'frameRate'],
  ['audio_channels', 'channels'],
  ['loudness', 'loudnessLufs'],
])('offers a field for %s', (typed, key) => {
  expect(() => check([[typed, 'eq', 1]], {})).toThrow(`Did you mean ${key}?`);
});

test.each([
  ['m2ts', 'm2ts'],
  ['MTS', 'm2ts'],
  ['ts', 'mpegts'],
  ['wmv', 'asf'],
])('takes the container %s for %s', (typed, container) => {
  expect(check([['container', 'eq', typed]], {container}).verdict).toBe('pass');
});
