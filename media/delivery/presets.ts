import type {FieldValue} from '../fields/Field';
import type {Spec, SpecRule} from './DeliverySpec';
import {presetWords} from './messages';

const is = (field: string, ...values: FieldValue[]): SpecRule =>
  values.length === 1
    ? {field, op: 'eq', value: values[0]}
    : {field, op: 'in', value: values};
const atLeast = (field: string, value: number): SpecRule => ({
  field,
  op: 'min',
  value,
});
const atMost = (field: string, value: number): SpecRule => ({
  field,
  op: 'max',
  value,
});
const between = (field: string, ...value: [number, number]): SpecRule => ({
  field,
  op: 'range',
  value,
});
const advised = (...rules: SpecRule[]) =>
  rules.map(rule => ({...rule, advice: true}));

const SECOND = 1000;
const MINUTE = 60 * SECOND;

/** Without these, a file of the wrong kind would pass on n/a lines alone. */
const HAS_VIDEO = atLeast('videoTracks', 1);
const HAS_AUDIO = atLeast('audioTracks', 1);

export const PRESETS: Spec[] = [
  {
    id: 'youtube-sdr',
    name: 'YouTube SDR',
    source: presetWords.youtubeSdrSource(),
    notChecked: presetWords.youtubeSdrLimits(),
    rules: [
      HAS_VIDEO,
      ...advised(
        is('container', 'mp4'),
        is('fastStart', true),
        is('codec', 'h264'),
        is('profile', 'High'),
        is('scanType', 'progressive'),
        is('chromaSubsampling', '4:2:0'),
        // Half a second, rounded up to a whole frame at 25 fps.
        atMost('longestGopMs', 520),
        is('audioCodec', 'aac'),
        is('sampleRate', 48000, 96000),
      ),
    ],
  },
  {
    id: 'youtube-hdr',
    name: 'YouTube HDR',
    source: presetWords.youtubeHdrSource(),
    notChecked: presetWords.youtubeHdrLimits(),
    rules: [
      HAS_VIDEO,
      is('hdrFormat', 'HDR10', 'HDR10Plus', 'HLG', 'DolbyVision'),
      is('transfer', 'smpte2084', 'arib-std-b67'),
      is('primaries', 'bt2020'),
      is('colorSpace', 'bt2020nc'),
      atLeast('bitDepth', 10),
      atLeast('width', 720),
      atLeast('height', 720),
    ],
  },
  {
    id: 'instagram-reels',
    name: 'Instagram Reels',
    source: presetWords.instagramSource(),
    notChecked: presetWords.instagramLimits(),
    rules: [
      HAS_VIDEO,
      is('container', 'mp4', 'mov'),
      is('fastStart', true),
      between('durationMs', 3 * SECOND, 15 * MINUTE),
      atMost('sizeBytes', 1e9),
      is('codec', 'h264', 'hevc'),
      is('scanType', 'progressive'),
      is('chromaSubsampling', '4:2:0'),
      between('frameRate', 23, 60),
      atMost('width', 1920),
      between('displayAspect', 0.01, 10),
      atMost('bitrate', 25e6),
      is('audioCodec', 'aac'),
      atMost('sampleRate', 48000),
      between('channels', 1, 2),
      ...advised(
        is('width', 1080),
        is('height', 1920),
        atMost('sizeBytes', 300e6),
      ),
    ],
  },
  {
    id: 'tiktok',
    name: 'TikTok',
    source: presetWords.tiktokSource(),
    notChecked: presetWords.tiktokLimits(),
    rules: [
      HAS_VIDEO,
      is('container', 'mp4', 'webm', 'mov'),
      atMost('durationMs', 10 * MINUTE),
      atMost('sizeBytes', 4e9),
      is('codec', 'h264', 'hevc', 'vp8', 'vp9'),
      between('frameRate', 23, 60),
      between('width', 360, 4096),
      between('height', 360, 4096),
      ...advised(
        is('container', 'mp4'),
        is('codec', 'h264'),
        atMost('durationMs', 3 * MINUTE),
      ),
    ],
  },
  {
    id: 'apple-podcasts',
    name: 'Apple Podcasts',
    source: presetWords.podcastsSource(),
    notChecked: presetWords.podcastsLimits(),
    rules: [
      HAS_AUDIO,
      is('audioCodec', 'mp3', 'aac'),
      ...advised(between('loudnessLufs', -17, -15), atMost('truePeakDbtp', -1)),
    ],
  },
  {
    id: 'ebu-r128',
    name: 'EBU R 128',
    source: presetWords.r128Source(),
    notChecked: presetWords.r128Limits(),
    rules: [
      HAS_AUDIO,
      between('loudnessLufs', -23.2, -22.8),
      atMost('truePeakDbtp', -1),
    ],
  },
  {
    id: 'prores-master',
    name: 'ProRes master',
    source: presetWords.proresSource(),
    notChecked: presetWords.proresLimits(),
    rules: [
      HAS_VIDEO,
      is('codec', 'prores'),
      is('profile', 'HQ', '4444', 'XQ'),
      is('frameRate', 23.976, 24, 25, 29.97),
      is('primaries', 'bt709'),
      is('transfer', 'bt709'),
      is('colorSpace', 'bt709'),
      atLeast('sampleRate', 48000),
    ],
  },
];

const slug = (text: string) => text.toLowerCase().replace(/[\s_-]/g, '');

/** By id or by name: `ebu-r128`, `EBU R 128`. */
export const findPreset = (name: string) =>
  PRESETS.find(({id}) => slug(id) === slug(name));

export const isPreset = (specId: string) =>
  PRESETS.some(({id}) => id === specId);
