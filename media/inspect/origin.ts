import type {MediaInfo, Stream} from '../model/mediaInfo';
import {timecodeBase, timecodeOfFrame} from '../timecode/timecode';
import {known, rounded} from './known';
import {tagOf, type Tags} from './tags';

const APPLE = 'com.apple.quicktime.';
/** What a clock that was never set reads, in QuickTime, Unix and Matroska. */
const UNSET_CLOCK = /^(1904|1970|2001)-01-01T00:00:00/;

/** ISO 6709 writes an angle as degrees, then perhaps minutes and seconds. */
const degreesOf = (text: string, degreeDigits: number) => {
  const extraDigits = text.split('.')[0].length - 1 - degreeDigits;
  let value = Math.abs(Number(text));
  let fraction = 0;
  for (let digits = extraDigits; digits >= 2; digits -= 2) {
    fraction = (fraction + (value % 100)) / 60;
    value = Math.floor(value / 100);
  }
  return Number(text[0] + (value + fraction).toFixed(7));
};

const locationOf = (tags: Tags) => {
  const text = tagOf(tags, `${APPLE}location.iso6709`, 'location') ?? '';
  const [north, east, up] = /^[+-]\d/.test(text)
    ? (text.match(/[+-]\d+(\.\d+)?/g) ?? [])
    : [];
  if (!north || !east) {
    return undefined;
  }
  const [lat, lon] = [degreesOf(north, 2), degreesOf(east, 3)];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180
    ? known({lat, lon, altitude: up ? Number(up) : undefined})
    : undefined;
};

const createdAtOf = (tags: Tags) => {
  const time = tagOf(tags, `${APPLE}creationdate`, 'creation_time') ?? '';
  // Broadcast Wave keeps the day apart, and allows any mark between the numbers.
  const text = time.length === 8 ? `${tagOf(tags, 'date')} ${time}` : time;
  const match =
    /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d)\D(\d\d)\D(\d\d)(?:\.\d+)?(Z|[+-]\d\d)?:?(\d\d)?$/.exec(
      text,
    );
  if (!match) {
    return undefined;
  }
  const [zone = '', zoneMinutes = '00'] = match.slice(7);
  const offset = zone.length > 1 ? `${zone}:${zoneMinutes}` : zone;
  const iso = `${match.slice(1, 4).join('-')}T${match.slice(4, 7).join(':')}${offset}`;
  return UNSET_CLOCK.test(iso) || Number.isNaN(Date.parse(iso))
    ? undefined
    : iso;
};

const deviceOf = (tags: Tags) => {
  const make = tagOf(tags, `${APPLE}make`, 'make', 'com.android.manufacturer');
  const model = tagOf(tags, `${APPLE}model`, 'model', 'com.android.model');
  return make && model && !model.startsWith(make)
    ? `${make} ${model}`
    : (model ?? make);
};

const encoderOf = (tags: Tags) => {
  const {product_name: product, product_version: version = ''} = tags;
  return product
    ? `${product} ${version}`.trim()
    : tagOf(tags, 'encoder', 'software', 'encoded_by');
};

/** A sound recorder counts samples since midnight, and names its rate in iXML. */
const soundClockOf = (tags: Tags, sampleRate = NaN) => {
  const seconds = Number(tags.time_reference) / sampleRate;
  const [num, den = 1] = (tags.timecode_rate ?? '').split('/').map(Number);
  const frame = Math.floor((seconds * num) / den + 1e-3);
  const base = timecodeBase(num / den, tags.timecode_flag === 'DF' ? ';' : '');
  return {
    timeReferenceMs: rounded(1000 * seconds, 3),
    timecode:
      num > 0 && Number.isFinite(frame)
        ? timecodeOfFrame(frame, base)
        : undefined,
  };
};

/** Who made a file, with what, when and where, as its tags tell it. */
export const originOf = (tags: Tags, streams: Stream[]): Partial<MediaInfo> => {
  const {timeReferenceMs, timecode} = soundClockOf(tags, streams[0].sampleRate);
  return {
    title: tagOf(tags, 'title', `${APPLE}title`),
    encoder: encoderOf(tags),
    device: deviceOf(tags),
    createdAt: createdAtOf(tags),
    location: locationOf(tags),
    startTimecode:
      streams.find(stream => stream.startTimecode)?.startTimecode ??
      tagOf(tags, 'timecode') ??
      timecode,
    timeReferenceMs,
  };
};
