import {copyFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {sumOf} from '../../media/numbers';
import {
  cutOffClip,
  faultyMaster,
  generated,
  packetBits,
  thirtyFpsClip,
} from '../fixtures/measuring';
import {nitpick} from '../support/command';
import {scratchFolder} from '../support/fixture';

const specFile = (...rules: [string, string, unknown][]) => {
  const path = join(scratchFolder(), 'spec.json');
  const stated = rules.map(([field, op, value]) => ({field, op, value}));
  writeFileSync(path, JSON.stringify({name: 'House', rules: stated}));
  return path;
};

const check = (spec: string, ...args: string[]) =>
  nitpick(['check', '--spec', spec, ...args]);
const checkJson = (spec: string, ...args: string[]) =>
  check(spec, '--format', 'json', ...args);

test('a failed rule gives status 1 and the actual value', () => {
  const spec = specFile(['frameRate', 'eq', 25], ['codec', 'in', ['H.264']]);
  const {status, json} = checkJson(spec, thirtyFpsClip());
  expect(status).toBe(1);
  expect(json()).toMatchObject([
    {
      item: {path: thirtyFpsClip()},
      verdict: 'fail',
      lines: [
        {field: 'frameRate', status: 'fail', actual: '30.000'},
        {field: 'codec', status: 'pass', actual: 'h264'},
      ],
    },
  ]);
  expect(check(spec, thirtyFpsClip()).stdout).toMatch(
    /FAIL +Frame rate +30.000 fps +wanted 25.000 fps\n/,
  );
});

test('missed advice leaves the status at 0', () => {
  expect(check('youtube-sdr', thirtyFpsClip()).stdout).toMatch(
    'YouTube SDR: 10 passed\n',
  );
  const {status, stdout} = check('YouTube SDR', faultyMaster());
  expect(status).toBe(0);
  expect(stdout).toMatch(/ADVICE +Container +QuickTime MOV +recommended MP4/);
});

test('a ProRes master meets its preset in every line', () => {
  expect(check('prores-master', faultyMaster()).stdout).toMatch(
    'ProRes master: 8 passed\n',
  );
});

test('a cut-off file never passes', () => {
  const {status, json} = checkJson(
    specFile(['codec', 'eq', 'h264']),
    cutOffClip(),
  );
  expect(status).toBe(1);
  expect(json()[0].lines[0]).toMatchObject({field: 'cutOff', status: 'fail'});
});

test('--tracks makes two monos the programme', () => {
  expect(check('ebu-r128', faultyMaster()).status).toBe(1);
  expect(check('ebu-r128', '--tracks', '1,2', faultyMaster()).status).toBe(0);
});

test('a measured failure gives its moment', () => {
  const spec = specFile(
    ['longestBlackMs', 'max', '1 s'],
    ['longestFreezeMs', 'max', 1999],
  );
  expect(checkJson(spec, faultyMaster()).json()[0].lines).toMatchObject([
    {status: 'fail', actual: '1200', atMs: 1000},
    {status: 'fail', actual: '2000', atMs: 3200},
  ]);
});

test('a sampled bitrate near its limit is taken from every packet', () => {
  const quietThenBusy = 'color=s=320x180:d=12,noise=alls=90:enable=gt(t\\,3)';
  const path = generated(
    'long.mkv',
    [quietThenBusy],
    '-c:v mjpeg -q:v 1 -qmin 1',
  );
  const [{info}] = nitpick(['inspect', '--format=json', path]).json();
  expect(info.streams[0].sampled).toContain('bitrate');
  const [{lines}] = checkJson(
    specFile(['bitrate', 'min', info.overallBitrate]),
    path,
  ).json();
  expect(lines[0].actualValue).toBe(Math.round(sumOf(packetBits(path)) / 12));
});

test('an unreadable file gets its own row, and the rest go on', () => {
  const cwd = scratchFolder();
  writeFileSync(join(cwd, '=empty.mp4'), '');
  copyFileSync(thirtyFpsClip(), join(cwd, 'café, "v2".mp4'));
  const spec = specFile(['frameRate', 'eq', 25]);
  const {status, stdout} = nitpick(
    [
      'check',
      '--spec',
      spec,
      '--format',
      'csv',
      '=empty.mp4',
      'café, "v2".mp4',
    ],
    {cwd},
  );
  expect(status).toBe(2);
  expect(stdout.split('\r\n')).toEqual([
    '\ufefffile,spec,verdict,summary,field,status,actual,wanted,advice,judged,atMs,note',
    expect.stringMatching(
      /^'=empty.mp4,House,fail,Can't read this file.*,{8}$/,
    ),
    '"café, ""v2"".mp4",House,fail,1 failed,frameRate,fail,30.000,25,false,,,',
    '',
  ]);
});

test.each([
  [() => 'vimeo', 'There is no preset or spec file "vimeo"'],
  [
    () => specFile(['bitrate', 'range', [2e6, 1e6]]),
    'spec.json: Rule 1 (bitrate)',
  ],
])('a bad spec is refused before any file is read', (spec, message) => {
  expect(check(spec(), thirtyFpsClip())).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});
