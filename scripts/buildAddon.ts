import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {BUILD_FOLDER, ROOT_FOLDER} from './folders';

const library = (name: string) => ['pkg-config', '--exists', name];

const REQUIREMENTS = [
  {test: ['c++', '--version'], debian: 'g++', homebrew: 'llvm'},
  {test: ['make', '--version'], debian: 'make', homebrew: 'make'},
  {test: ['cmake', '--version'], debian: 'cmake', homebrew: 'cmake'},
  {
    test: ['pkg-config', '--version'],
    debian: 'pkg-config',
    homebrew: 'pkgconf',
  },
  ...['avformat', 'avcodec', 'avfilter', 'avutil', 'swscale'].map(name => ({
    test: library(`lib${name}`),
    debian: `lib${name}-dev`,
    homebrew: 'ffmpeg',
  })),
  {test: library('zlib'), debian: 'zlib1g-dev', homebrew: 'zlib'},
  {
    test: library('libturbojpeg'),
    debian: 'libturbojpeg0-dev',
    homebrew: 'jpeg-turbo',
  },
];

const missingPackagesAdvice = () => {
  const missing = REQUIREMENTS.filter(
    ({test: [program, ...args]}) => spawnSync(program, args).status !== 0,
  );
  const names = (system: 'debian' | 'homebrew') =>
    [...new Set(missing.map(requirement => requirement[system]))].join(' ');
  return missing.length === 0
    ? undefined
    : `These packages are missing.\n  Debian: ${names('debian')}\n  Homebrew: ${names('homebrew')}`;
};

const cmake = (...args: string[]) => {
  const {status, stdout, stderr} = spawnSync('cmake', args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw new Error(
      `The media probe can't be built. ${missingPackagesAdvice() ?? `\n${stderr || stdout}`}`,
    );
  }
  // Passes on warnings, but not CMake's remark that a source file is new.
  process.stderr.write(stderr.replace('-- GLOB mismatch!\n', ''));
};

/** Compiles what has changed. Its error names any package that is missing. */
export const buildAddon = () => {
  const folder = join(BUILD_FOLDER, 'addon');
  if (!existsSync(join(folder, 'cmake_install.cmake'))) {
    console.error('Compiling the media probe. The first time takes a minute.');
    const source = join(ROOT_FOLDER, 'modules/media-probe/node');
    cmake('-S', source, '-B', folder, '-DCMAKE_BUILD_TYPE=Release');
  }
  cmake('--build', folder, '--parallel', String(availableParallelism()));
};
