import {copyFileSync, mkdirSync, symlinkSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {parse} from 'papaparse';
import type {Report} from '../../media/model/report';
import {encoded, fullMatroska, ntscClip} from '../fixtures/inspecting';
import {nitpick} from '../support/command';
import {scratchFolder} from '../support/fixture';

const AWKWARD = 'take #2 100% ok? a%20b Привет.mp4';
const cwd = scratchFolder();
const inspect = (...args: string[]) => nitpick(['inspect', ...args], {cwd});

beforeAll(() => {
  mkdirSync(join(cwd, 'in/b'), {recursive: true});
  copyFileSync(ntscClip(), join(cwd, 'in', AWKWARD));
  copyFileSync(fullMatroska(), join(cwd, 'in/b/feature.mkv'));
  writeFileSync(join(cwd, 'in/.DS_Store'), 'x');
  writeFileSync(join(cwd, 'in/a.txt'), 'Red \x1b[31malert\n');
  writeFileSync(join(cwd, 'empty.mov'), '');
  symlinkSync('..', join(cwd, 'in/b/loop'));
});

test('reads folders in sorted order, without dot-files or loops', () => {
  const {status, stderr, json} = inspect('--format', 'json', 'in');
  expect([status, stderr]).toEqual([0, '']);
  expect(json().map(({item}: Report) => item)).toMatchObject([
    {path: 'in/a.txt', kind: 'text'},
    {path: 'in/b/feature.mkv', kind: 'video'},
    {path: `in/${AWKWARD}`, displayName: AWKWARD},
  ]);
});

test('gives each unreadable file its own row, and goes on', () => {
  const {status, stderr, stdout} = inspect(
    '--format=csv',
    'empty.mov',
    'in/b/feature.mkv',
    'gone.mp4',
  );
  const {data, errors} = parse(stdout, {header: true, skipEmptyLines: true});
  expect([status, errors]).toEqual([2, []]);
  expect(data).toMatchObject([
    {
      file: 'empty.mov',
      error: "Can't read this file",
      cause: 'The file is empty.',
      sizeBytes: '0',
    },
    {
      container: 'matroska',
      width: '160',
      subtitleCodec: 'subrip | ass',
      title: '\'=HYPERLINK("x")',
    },
    {file: 'gone.mp4', cause: expect.stringContaining('moved')},
  ]);
  expect(stderr).toMatch(/empty\.mov: .*\n.*gone\.mp4: /);
});

test('prints text that cannot steer a terminal', () => {
  const {stdout} = inspect('in');
  expect(stdout).toMatch(/^ {2}Frame rate +29\.970 fps/m);
  expect(stdout).toContain('[31malert');
  expect(stdout).not.toContain('\x1b');
});

test('takes an empty folder for trouble', () => {
  const {status, json} = inspect('--format', 'json', scratchFolder());
  expect([status, json()]).toEqual([2, []]);
});

test('measures only when asked', () => {
  const tone = encoded(
    'flac',
    '-f lavfi -i aevalsrc=0.0707946*sin(2000*PI*t):c=stereo:s=48000:d=2',
  );
  expect(inspect('--format', 'json', tone).json()[0].measured).toBeUndefined();
  expect(
    inspect('--format', 'json', '--measure', tone).json()[0].measured
      .loudnessLufs,
  ).toBeCloseTo(-23, 1);
});

test.each([[[]], [['--format', 'xml', 'in']], [['--deep', 'in']]])(
  'refuses the usage %j',
  args => {
    const {status, stdout, stderr} = inspect(...args);
    expect([status, stdout]).toEqual([2, '']);
    expect(stderr).toContain('nitpick inspect [--format');
  },
);

test.each(['-h', 'help', 'inspect -h', 'inspect a.mp4 --help'])(
  'helps at "%s"',
  args => {
    expect(nitpick(args.split(' '))).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('nitpick inspect'),
    });
  },
);
