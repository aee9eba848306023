import type {Field, FieldValue} from '../fields/Field';
import {PLAIN} from '../fields/notation';
import {valueText} from '../fields/table';

/** By the report's name, what else people call it, as `folded` writes it. */
type Aliases = Record<string, string>;

const VIDEO_CODECS: Aliases = {
  h264: 'avc avc1 x264 h264avc avch264 mpeg4avc mpeg4part10',
  hevc: 'h265 x265 hvc1 hev1 h265hevc hevch265',
  prores: 'appleprores',
  av1: 'av01',
  vp9: 'vp09',
  dnxhd: 'dnxhr vc3 dnx',
  mpeg2video: 'mpeg2 h262',
  mpeg1video: 'mpeg1',
  mpeg4: 'mpeg4part2 mpeg4visual xvid divx',
  vvc: 'h266',
  jpeg2000: 'j2k',
  mjpeg: 'motionjpeg',
  dvvideo: 'dv',
  cfhd: 'cineform',
};

const AUDIO_CODECS: Aliases = {
  aac: 'mp4a',
  pcm: 'lpcm linearpcm',
  mp3: 'mpeglayer3 mpeg1layer3',
  flac: '',
  opus: '',
  ac3: 'dolbydigital dd',
  eac3: 'ec3 dolbydigitalplus ddplus',
  mp2: 'mpeglayer2 mpeg1layer2',
  alac: 'applelossless',
  vorbis: '',
  truehd: 'dolbytruehd',
  dts: '',
};

const COLOR_SYSTEMS: Aliases = {
  bt709: '709',
  smpte170m: 'bt601 601 ntsc',
  bt470bg: 'bt601 601 pal',
};

const ALIASES: Record<string, Aliases | undefined> = {
  codec: VIDEO_CODECS,
  audioCodec: AUDIO_CODECS,
  profile: {
    High: '',
    HQ: '422hq prores422hq proreshq',
    Standard: '422 prores422',
    LT: '422lt prores422lt proreslt',
    Proxy: '422proxy prores422proxy proresproxy',
    XQ: '4444xq prores4444xq',
  },
  audioProfile: {LC: 'aaclc'},
  container: {
    mp4: 'mpeg4 m4v m4a m4b',
    mov: 'quicktime qt',
    mxf: '',
    matroska: 'mkv mka',
    webm: '',
    wav: 'wave',
    mpegts: 'ts transportstream',
    m2ts: 'mts avchd bdav',
    mpeg: 'mpg vob programstream',
    asf: 'wmv wma',
    ogg: 'oga ogv opus',
    aiff: 'aif',
  },
  colorSpace: {
    ...COLOR_SYSTEMS,
    bt2020nc: 'bt2020 2020 bt2020ncl bt2100',
    gbr: 'rgb',
  },
  primaries: {
    ...COLOR_SYSTEMS,
    bt2020: '2020 bt2100',
    smpte432: 'p3 p3d65 displayp3',
    smpte431: 'dcip3',
  },
  transfer: {
    bt709: '709',
    smpte2084: 'pq st2084 smptest2084',
    'arib-std-b67': 'hlg hybridloggamma',
    'iec61966-2-1': 'srgb',
    smpte170m: 'bt601 601',
  },
  hdrFormat: {
    none: 'sdr no',
    HDR10: '',
    HLG: 'hybridloggamma',
    DolbyVision: 'dv dovi',
    HDR10Plus: '',
  },
  colorRange: {limited: 'tv legal narrow video', full: 'pc data'},
  scanType: {progressive: 'p', interlaced: 'i'},
  fieldOrder: {
    topFirst: 'tff top upper upperfieldfirst',
    bottomFirst: 'bff bottom lower lowerfieldfirst',
  },
  frameRateMode: {constant: 'cfr', variable: 'vfr'},
};

/** Their aliases list every value, so any other is a slip of the finger. */
const CLOSED_SETS = [
  'hdrFormat',
  'colorRange',
  'scanType',
  'fieldOrder',
  'frameRateMode',
];

const folded = (text: string) =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s._:/()-]/g, '')
    .replace('+', 'plus')
    .replace('×', 'x')
    .replace(/^(itur)?(rec|bt)(?=\d)/, 'bt');

/** The report's names that a field is known to take, the usual ones first. */
export const knownNames = ({key}: Field) => Object.keys(ALIASES[key] ?? {});

/** Every value of a field that has only a few. */
export const choicesOf = (field: Field): FieldValue[] | undefined => {
  if (field.type === 'boolean') {
    return [true, false];
  }
  return CLOSED_SETS.includes(field.key) ? knownNames(field) : undefined;
};

/** Whether someone who typed this means the value. */
export const isNameOf = (field: Field, value: FieldValue, typed: string) => {
  // PCM has a name for each sample format, such as pcm_s24le.
  const family = String(value).replace(/^pcm_([suf]\d.*|bluray|dvd)$/, 'pcm');
  const aliases = ALIASES[field.key]?.[family];
  const wanted = folded(typed);
  const names = new Set([
    String(value),
    family,
    String(valueText(field, value, PLAIN)),
  ]);
  return (
    (typeof aliases === 'string' &&
      wanted !== '' &&
      aliases.split(' ').includes(wanted)) ||
    [...names].some(name => folded(name) === wanted)
  );
};
