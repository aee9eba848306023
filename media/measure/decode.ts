import type {OpenFile} from '../core/Core';
import type {DecodedStream} from '../core/measureOperations';
import type {JobOptions} from '../job';
import {
  SOUND_MEASUREMENTS,
  type Measured,
  type Measurement,
} from '../model/measured';
import type {Stream} from '../model/mediaInfo';
import {sumOf} from '../numbers';
import {merged, noted} from './GraphMeter';
import {messages} from './messages';
import {pictureMeter} from './pictures';
import {soundMeter} from './sound';
import {stillnessMeter} from './stillness';

interface Subjects {
  video?: Stream;
  programme: Stream[];
}

const errorsOf = (decoded: DecodedStream[], streamCount: number): Measured => {
  const times = decoded.flatMap(({firstErrorAtMs}) => firstErrorAtMs ?? []);
  return decoded.length < streamCount
    ? noted(['errors'], messages.unsupported())
    : {
        decodeErrors: sumOf(decoded.map(({errors}) => errors)),
        decodeErrorAtMs: times.length > 0 ? Math.min(...times) : undefined,
      };
};

const decodeOnce = async (
  file: OpenFile,
  {video, programme}: Subjects,
  measurements: readonly Measurement[],
  options?: JobOptions,
) => {
  const meterFor = <Subject, Meter>(
    create: (subject: Subject, wanted: Measurement[]) => Meter,
    subject: Subject | undefined,
    names: Measurement[],
  ) => {
    const wanted = names.filter(name => measurements.includes(name));
    return subject && wanted.length > 0 ? create(subject, wanted) : undefined;
  };
  const pictures = meterFor(pictureMeter, video, ['light', 'levels']);
  const meters = [
    meterFor(stillnessMeter, video, ['black', 'frozen']),
    meterFor(soundMeter, programme[0] && programme, SOUND_MEASUREMENTS),
  ].filter(meter => meter !== undefined);
  const graphs = meters.map(({request}) => request);
  const countsErrors = measurements.includes('errors');
  const streams = [...(video ? [video] : []), ...programme]
    .map(({index}) => index)
    .filter(
      index =>
        countsErrors ||
        index === pictures?.request?.stream ||
        graphs.some(graph => graph.streams.includes(index)),
    );
  if (streams.length === 0) {
    return pictures?.read() ?? {};
  }

  const params = {streams, graphs, pictures: pictures?.request};
  const {result, buffers} = await file.run('measure', params, options);
  return merged([
    ...meters.map(({request, read, measurements: names}, index) => {
      const readings = result.graphs[index];
      const own = result.streams.filter(stream =>
        request.streams.includes(stream.index),
      );
      return readings.trouble
        ? noted(names, messages[readings.trouble]())
        : read(readings, own);
    }),
    pictures?.read(buffers[0]) ?? {},
    countsErrors ? errorsOf(result.streams, streams.length) : {},
  ]);
};

/** Takes every measurement that needs pictures or sound from one decode. */
export const measureDecoded = async (
  file: OpenFile,
  subjects: Subjects,
  measurements: readonly Measurement[],
  options?: JobOptions,
) => {
  const hidesPicture = subjects.video?.encryption !== undefined;
  const hidesSound = subjects.programme.some(({encryption}) => encryption);
  const isHidden = (name: Measurement) => {
    if (name === 'errors') {
      return hidesPicture || hidesSound;
    }
    return SOUND_MEASUREMENTS.includes(name)
      ? hidesSound
      : hidesPicture && name !== 'packets';
  };
  const possible = measurements.filter(name => !isHidden(name));
  return merged([
    await decodeOnce(file, subjects, possible, options),
    noted(measurements.filter(isHidden), messages.encrypted()),
  ]);
};
