import packages from './packages.json';

interface Library {
  name: string;
  license: string;
  credit?: string;
  url: string;
}

const NATIVE_LIBRARIES: Library[] = [
  {
    name: 'FFmpeg',
    license: 'LGPL-3.0-or-later',
    credit: 'The FFmpeg developers',
    url: 'https://ffmpeg.org/legal.html',
  },
  {
    name: 'FFmpegKitNext',
    license: 'LGPL-3.0',
    url: 'https://github.com/arthenica/ffmpeg-kit-next',
  },
  {
    name: 'dav1d',
    license: 'BSD-2-Clause',
    credit: 'VideoLAN and dav1d authors',
    url: 'https://code.videolan.org/videolan/dav1d',
  },
  {
    name: 'libjpeg-turbo',
    license: 'IJG AND BSD-3-Clause',
    credit:
      'This software is based in part on the work of the Independent JPEG Group.',
    url: 'https://github.com/libjpeg-turbo/libjpeg-turbo',
  },
  {
    name: 'zlib',
    license: 'Zlib',
    credit: 'Jean-loup Gailly and Mark Adler',
    url: 'https://zlib.net',
  },
  {
    name: 'Skia',
    license: 'BSD-3-Clause',
    credit: 'Google',
    url: 'https://github.com/google/skia',
  },
  {
    name: 'Hermes',
    license: 'MIT',
    credit: 'Meta Platforms',
    url: 'https://github.com/facebook/hermes',
  },
];

/** `npm run licenses` writes packages.json from package.json and the iOS bundle. */
export const LIBRARIES: Library[] = [
  ...NATIVE_LIBRARIES,
  ...packages.map(({name, version, ...terms}) => ({
    ...terms,
    name: `${name} ${version}`,
    url: `https://www.npmjs.com/package/${name}/v/${version}?activeTab=code`,
  })),
];
