import type {Stream} from '../model/mediaInfo';
import {
  CHOICE,
  COUNT,
  FLAG,
  namedBy,
  prefixed,
  streamFields,
  type Entries,
} from './mediaField';
import {codecName, layoutName} from './names';

export const CODEC = {...namedBy(codecName), pro: false};
export const DURATION = {unit: 'milliseconds', pro: false} as const;

/** What ends the table of every kind of stream. */
export const TRACK_ENTRIES: Entries<Stream> = {
  title: {},
  language: {},
  isDefault: FLAG,
  isForced: FLAG,
  roles: {read: ({roles}) => roles?.join(', ').replace(/_/g, ' ')},
  delayMs: {unit: 'milliseconds'},
  sizeBytes: {unit: 'bytes'},
  codecTag: {},
  trackId: {...COUNT, format: String},
  encryption: {},
  encoder: {},
};

export const audioFields = streamFields('audio', {
  ...prefixed('audio', {codec: CODEC, durationMs: DURATION, profile: {}}),
  objectAudio: {},
  channels: COUNT,
  channelLayout: namedBy(layoutName),
  channelPositions: {},
  sampleRate: {unit: 'hertz'},
  ...prefixed('audio', {
    bitDepth: {unit: 'bits'},
    bitrate: {unit: 'bitsPerSecond'},
    bitrateMode: CHOICE,
    compression: CHOICE,
  }),
  dialnorm: {
    ...COUNT,
    format: (level, notation) => `${notation.number(Number(level))} dB`,
  },
  ...prefixed('audio', TRACK_ENTRIES),
});

export const subtitleTrackFields = streamFields('subtitleTrack', {
  ...prefixed('subtitle', {codec: CODEC}),
  subtitleForm: CHOICE,
  ...prefixed('subtitle', TRACK_ENTRIES),
});

export const dataTrackFields = streamFields(
  'dataTrack',
  prefixed('data', {codec: CODEC, startTimecode: {}, ...TRACK_ENTRIES}),
);
