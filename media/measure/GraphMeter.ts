import type {
  DecodedStream,
  GraphReadings,
  GraphRequest,
} from '../core/measureOperations';
import type {Measured, Measurement} from '../model/measured';
import type {Words} from '../phrase';

/** A filter graph for the core to run, and the meaning of what it gives. */
export interface GraphMeter {
  measurements: Measurement[];
  request: GraphRequest;
  read(readings: GraphReadings, streams: DecodedStream[]): Measured;
}

/** The same remark on each of these measurements. */
export const noted = (measurements: Measurement[], note: Words): Measured => ({
  notes: Object.fromEntries(measurements.map(name => [name, note])),
});

export const merged = (parts: Measured[]): Measured => {
  const notes = Object.assign({}, ...parts.map(part => part.notes));
  const hasNotes = Object.keys(notes).length > 0;
  return Object.assign({}, ...parts, {notes: hasNotes ? notes : undefined});
};
