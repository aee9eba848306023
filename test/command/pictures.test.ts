import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {PNG} from 'pngjs';
import {editList, plain} from '../fixtures/awkwardClips';
import {clipOfBars, grayBars, TAGS} from '../fixtures/codes';
import {numberShown} from '../fixtures/numbered';
import {nitpick} from '../support/command';
import {ffmpeg, scratchFolder} from '../support/fixture';

describe('still', () => {
  test('writes frame N from the caller’s folder, and never over a file', () => {
    const cwd = scratchFolder();
    const still = (frame: string) =>
      nitpick(['still', '--frame', frame, '--out', 'a #1.png', editList()], {
        cwd,
      });
    expect(still('33')).toMatchObject({status: 0, stdout: '', stderr: ''});
    expect(still('0')).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('already exists'),
    });
    const {width, height, data} = PNG.sync.read(
      readFileSync(join(cwd, 'a #1.png')),
    );
    expect(
      numberShown({width, height, rgba: Uint8Array.from(data).buffer}),
    ).toBe(43);
  });

  test.each([
    ['60', 'a.png', 'There is no frame 60. The last one is 59.'],
    ['1.5', 'a.png', '--frame takes a whole number.'],
    ['1', 'a.jpg', 'A still is a PNG'],
    ['1', 'new/a.png', 'There is no folder "new".'],
  ])('refuses frame %s as %s', (frame, out, reason) => {
    const cwd = scratchFolder();
    expect(
      nitpick(['still', '--frame', frame, '--out', out, plain()], {cwd}),
    ).toMatchObject({status: 2, stderr: expect.stringContaining(reason)});
    expect(readdirSync(cwd)).toEqual([]);
  });
});

describe('scopes', () => {
  test('prints the summary and draws four pictures', () => {
    const out = join(scratchFolder(), 'new');
    const clip = clipOfBars(grayBars(40, 723), {tags: TAGS.pq});
    expect(
      nitpick(['scopes', '--frame', '0', '--out', out, clip]).json(),
    ).toMatchObject({
      timecode: '00:00:00:00',
      transfer: 'smpte2084',
      maxLuma: {code: 723, nits: expect.closeTo(1004.19, 1)},
      belowLegalPercent: 50,
    });
    expect(readdirSync(out).sort()).toEqual([
      'histogram.png',
      'parade.png',
      'vectorscope.png',
      'waveform.png',
    ]);
    const {width, height, data} = PNG.sync.read(
      readFileSync(join(out, 'waveform.png')),
    );
    const rowOfCode40 = height - 1 - 40 / 2;
    expect([
      data[4 * width * rowOfCode40] > 200,
      data[4 * width * (rowOfCode40 + 2)],
    ]).toEqual([true, 0]);
  });

  test('reads a photo', () => {
    const photo = join(scratchFolder(), 'green.png');
    ffmpeg`-f lavfi -i color=0x00ff00:8x8:d=0.04,format=rgb24 ${photo}`;
    expect(nitpick(['scopes', photo]).json().averageLuma.code).toBe(
      Math.round(0.7152 * 255),
    );
  });
});

describe('compare', () => {
  const compare = (...options: string[]) =>
    nitpick(['compare', ...options, plain(), editList()]);

  test('gives scores and differing fields as JSON', () => {
    const {psnr, ssim, differences} = compare('--format', 'json').json();
    expect(psnr).toBeLessThan(15);
    expect(ssim).toBeLessThan(0.9);
    expect(differences).toContainEqual({
      section: 'Overview',
      field: 'durationMs',
      a: 2400,
      b: 2000,
    });
  });

  test('takes a negative offset, in text and CSV', () => {
    const {stdout, status} = compare('--offset', '-10');
    expect(status).toBe(0);
    expect(stdout).toMatch(/PSNR +infinite/);
    expect(stdout).toMatch(/00:00:00:00 - 00:00:00:09 +no frame of B/);
    expect(compare('--offset=-10', '--format', 'csv').stdout).toContain(
      'Luma,psnr,Infinity',
    );
  });

  test('names a file that it can’t read', () => {
    expect(nitpick(['compare', plain(), 'gone.mp4'])).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('gone.mp4'),
    });
  });
});
