import packages from './packages.json';

export interface Library {
  name: string;
  license: string;
  credit?: string;
  url: string;
}

const CORE_LIBRARIES: Library[] = [
  {
    name: 'FFmpeg',
    license: 'LGPL-3.0-or-later',
    credit: 'The FFmpeg developers',
    url: 'https://ffmpeg.org/legal.html',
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
];

/** What Gradle and CocoaPods bring with the packages: name, licence, credit, repository. */
const LINKED_LIBRARIES = [
  [
    'AHBottomNavigation',
    'Apache-2.0',
    'Aurelien Hubert',
    'wix-playground/ahbottomnavigation',
  ],
  [
    'AndroidX',
    'Apache-2.0',
    'The Android Open Source Project',
    'androidx/androidx',
  ],
  ['BlurView', 'Apache-2.0', 'Dmytro Saviuk', 'Dimezis/BlurView'],
  ['Boost', 'BSL-1.0', 'The Boost authors', 'boostorg/boost'],
  [
    'double-conversion',
    'BSD-3-Clause',
    'The V8 project authors',
    'google/double-conversion',
  ],
  ['fast_float', 'MIT', 'The fast_float authors', 'fastfloat/fast_float'],
  ['fbjni', 'Apache-2.0', 'Meta Platforms', 'facebookincubator/fbjni'],
  ['FFmpegKitNext', 'LGPL-3.0', 'Arthenica', 'arthenica/ffmpeg-kit-next'],
  [
    'FloatingActionButton',
    'Apache-2.0',
    'Dmytro Tarianyk',
    'Clans/FloatingActionButton',
  ],
  ['fmt', 'MIT', 'Victor Zverovich and {fmt} contributors', 'fmtlib/fmt'],
  ['Folly', 'Apache-2.0', 'Meta Platforms', 'facebook/folly'],
  ['Fresco', 'MIT', 'Meta Platforms', 'facebook/fresco'],
  ['glog', 'BSD-3-Clause', 'Google', 'google/glog'],
  ['Hermes', 'MIT', 'Meta Platforms', 'facebook/hermes'],
  [
    'HMSegmentedControl',
    'MIT',
    'Hesham Abd-Elmegid',
    'HeshamMegid/HMSegmentedControl',
  ],
  ['Kotlin', 'Apache-2.0', 'JetBrains', 'JetBrains/kotlin'],
  [
    'Material Components',
    'Apache-2.0',
    'The Android Open Source Project',
    'material-components/material-components-android',
  ],
  ['Media3', 'Apache-2.0', 'The Android Open Source Project', 'androidx/media'],
  ['OkHttp and Okio', 'Apache-2.0', 'Square', 'square/okhttp'],
  [
    'Reflow Text Animator',
    'Apache-2.0',
    'Shazam Entertainment',
    'wix-playground/reflow-animator',
  ],
  [
    'SocketRocket',
    'BSD-3-Clause',
    'Facebook',
    'facebookincubator/SocketRocket',
  ],
  ['SoLoader', 'Apache-2.0', 'Meta Platforms', 'facebook/SoLoader'],
];

/** `npm run licenses` writes packages.json from package.json and the iOS bundle. */
export const LIBRARIES: Library[] = [
  ...CORE_LIBRARIES,
  ...LINKED_LIBRARIES.map(([name, license, credit, repository]) => ({
    name,
    license,
    credit,
    url: `https://github.com/${repository}`,
  })),
  ...packages.map(({name, version, ...terms}) => ({
    ...terms,
    name: `${name} ${version}`,
    url: `https://www.npmjs.com/package/${name}/v/${version}?activeTab=code`,
  })),
];
