import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {linkSync, mkdirSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {savedAs} from '../fixtures/photos';
import {bytes} from '../fixtures/photos/blocks';
import {plainJpeg, privateJpeg} from '../fixtures/photos/jpeg';
import {plainPng, privatePng} from '../fixtures/photos/lossless';
import {COMMAND, nitpick} from '../support/command';
import {scratchFolder} from '../support/fixture';

const folderOf = (files: Record<string, Buffer>) => {
  const cwd = scratchFolder();
  for (const [path, file] of Object.entries(files)) {
    mkdirSync(join(cwd, path, '..'), {recursive: true});
    savedAs(path, file, cwd);
  }
  return {
    cwd,
    strip: (...args: string[]) => nitpick(['strip', ...args], {cwd}),
    read: (path: string) => readFileSync(join(cwd, path)),
    list: (path: string) =>
      readdirSync(join(cwd, path), {recursive: true}).sort(),
  };
};

test('writes clean copies under the same names and subfolders', () => {
  const {strip, read, list} = folderOf({
    'in/a #1.jpg': privateJpeg(),
    'in/trip/b.png': privatePng(),
  });
  const {status, stdout, stderr} = strip('--out', 'in/zz', 'in');
  expect([status, stdout]).toEqual([0, 'in/zz/a #1.jpg\nin/zz/trip/b.png\n']);
  expect(stderr).toMatch('a #1.jpg: The embedded video was removed');
  expect(list('in/zz')).toEqual(['a #1.jpg', 'trip', 'trip/b.png']);
  expect(read('in/zz/a #1.jpg')).toEqual(plainJpeg());
  expect(read('in/zz/trip/b.png')).toEqual(plainPng());
  expect(read('in/a #1.jpg')).toEqual(privateJpeg());
});

test('never writes over a file, be it the original or another copy', () => {
  const {strip, read} = folderOf({
    'one/a': privateJpeg(),
    'two/a': privatePng(),
  });
  expect(strip('--out', 'one', 'one')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('already exists'),
  });
  expect(read('one/a')).toEqual(privateJpeg());
  expect(strip('--out', 'out', 'one/a', 'two/a').stderr).toMatch(
    'two/a: No copy was made',
  );
  expect(read('out/a')).toEqual(plainJpeg());
});

test('names what it refuses, copies none of it, and goes on', () => {
  const {strip, list} = folderOf({
    'in/a.raf': bytes('FUJIFILMCCD-RAW 0201'),
    'in/b.png': privatePng(),
  });
  const {status, stderr} = strip('--out', 'out', 'in', 'missing.jpg');
  expect(status).toBe(2);
  expect(stderr).toMatch(
    /a\.raf: No copy was made.*Fujifilm RAF.*missing\.jpg: No copy was made/s,
  );
  expect(list('out')).toEqual(['b.png']);
});

test('wants a folder for the copies', () => {
  expect(nitpick(['strip', 'a.jpg'])).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('--out DIR'),
  });
});

test('an interruption leaves only finished copies', async () => {
  const {cwd, list, read} = folderOf({'in/0': privatePng()});
  for (let index = 1; index < 3000; index++) {
    linkSync(join(cwd, 'in/0'), join(cwd, `in/${index}`));
  }
  const child = spawn(COMMAND[0], [COMMAND[1], 'strip', '--out', 'out', 'in'], {
    cwd,
  });
  await once(child.stdout, 'data');
  child.kill('SIGINT');
  expect(await once(child, 'exit')).toEqual([2, null]);
  expect(
    list('out').filter(
      name =>
        !/^\d+$/.test(`${name}`) || !read(`out/${name}`).equals(plainPng()),
    ),
  ).toEqual([]);
});
