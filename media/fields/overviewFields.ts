import {streamsOf} from '../inspect/mainStream';
import type {MediaInfo, Stream} from '../model/mediaInfo';
import type {Field} from './Field';
import {COUNT, FLAG, infoFields, namedBy} from './mediaField';
import {labels, messages} from './messages';
import {containerName} from './names';

/** Files of every kind have one. */
const sizeField: Field = {
  key: 'sizeBytes',
  group: 'overview',
  label: labels.sizeBytes(),
  type: 'number',
  unit: 'bytes',
  pro: false,
  read: ({report}) => report.item.sizeBytes,
  note: ({report}, notation) => {
    const {sizeBytes = 0} = report.item;
    return sizeBytes >= 1000
      ? messages.exactBytes({count: notation.number(sizeBytes)})
      : undefined;
  },
};

const trackCount = (type: Stream['type']) => ({
  ...COUNT,
  isListed: false,
  read: (info: MediaInfo) => streamsOf(info, type).length,
});

export const overviewFields = [
  ...infoFields('overview', {
    container: namedBy(containerName),
    durationMs: {
      unit: 'milliseconds',
      note: info => (info.cutOff ? messages.promised() : undefined),
    },
  }),
  sizeField,
  ...infoFields('overview', {
    overallBitrate: {unit: 'bitsPerSecond'},
    cutOff: FLAG,
    videoTracks: trackCount('video'),
    audioTracks: trackCount('audio'),
    subtitleTracks: trackCount('subtitle'),
    containerProfile: {},
    fastStart: FLAG,
    isFragmented: FLAG,
    startTimecode: {},
    timeReferenceMs: {unit: 'milliseconds'},
    title: {},
    createdAt: {format: (iso, notation) => notation.date(String(iso))},
    device: {},
    location: {
      read: ({location}) => location && `${location.lat}, ${location.lon}`,
    },
    encoder: {},
  }),
];
