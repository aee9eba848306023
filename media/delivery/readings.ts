import type {Field, FieldValue} from '../fields/Field';
import {PLAIN} from '../fields/notation';
import {mainStream, streamsOf, uprightSize} from '../inspect/mainStream';
import {channelCount} from '../measure/programme';
import type {Stream} from '../model/mediaInfo';
import type {Report} from '../model/report';
import type {Words} from '../phrase';
import {messages} from './messages';
import {streamTypeOf} from './ruleField';
import {settled} from './settleSamples';

/** A file, with the audio streams that make its programme. */
export interface Delivery {
  report: Report;
  programme: Stream[];
}

export interface Reading {
  value?: FieldValue;
  note?: Words;
  judged?: Words;
}

/** Tables leave these out when there is nothing to tell, yet they are known. */
const WHEN_LEFT_OUT: Record<string, FieldValue | undefined> = {
  videoTracks: 0,
  audioTracks: 0,
  subtitleTracks: 0,
  cutOff: false,
};

const upright = (stream: Stream): Stream => {
  const {rotation = 0, displayAspect: aspect} = stream;
  if (rotation % 180 !== 90) {
    return stream;
  }
  const displayAspect = aspect && {num: aspect.den, den: aspect.num};
  return {...stream, ...uprightSize(stream), displayAspect};
};

const judgedWords = (report: Report, judged: Stream[]) => {
  const {type} = judged[0];
  const all = streamsOf(report.info, type);
  const tracks = judged.map(stream => all.indexOf(stream) + 1).join(' + ');
  const name = judged.length > 1 ? 'audioTracks' : (`${type}Track` as const);
  return all.length > 1
    ? messages[name]({tracks, count: all.length})
    : undefined;
};

const readStream = (field: Field, report: Report, stream: Stream): Reading => {
  const shown = upright(stream);
  const value = field.read({report, stream: shown});
  const isTurned = shown !== stream && value !== field.read({report, stream});
  return {
    value,
    note: isTurned ? messages.upright() : field.note?.({report, stream}, PLAIN),
    judged: judgedWords(report, [stream]),
  };
};

/** What a rule on this field is held against: one reading for each stream. */
export const readingsOf = (
  field: Field,
  {report, programme}: Delivery,
): Reading[] => {
  const type = streamTypeOf(field);
  if (!type) {
    const value = field.read({report}) ?? WHEN_LEFT_OUT[field.key];
    return [{value, note: field.note?.({report}, PLAIN)}];
  }
  const main = mainStream(report.info, type);
  if (!main) {
    return [{note: messages[`${type}Missing`]()}];
  }
  const streams =
    type === 'audio' ? programme : [settled(main, report.measured)];
  const readings = streams.map(stream => readStream(field, report, stream));
  const judged = judgedWords(report, streams);
  if (field.key === 'channels' && streams.every(({channels}) => channels)) {
    return [{value: channelCount(streams), judged}];
  }
  return field.group === 'measured' ? [{...readings[0], judged}] : readings;
};
