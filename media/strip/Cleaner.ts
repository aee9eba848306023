import type {FilePart, OpenFile} from '../core/Core';
import type {Encoding, Layer, Turn} from '../core/imageOperations';
import {packLayers} from '../image/layers';
import {isUpright} from '../image/orientation';
import type {Findings} from './Findings';
import type {MeasureScan} from './jpeg/scanMeasurer';

export interface Cleaning {
  file: OpenFile;
  /** What EXIF asks of a viewer, and must now be done to the pixels. */
  turn: Turn;
  /** The main picture's ICC profile: its own, or the one that EXIF implies. */
  profile?: Uint8Array;
  findings: Findings;
  measureScan: MeasureScan;
}

/**
 * Lists the parts of a copy that has only what the picture needs. Given its own
 * result, it must list exactly the same bytes again: the proof rests on that.
 */
export type Cleaner = (cleaning: Cleaning) => Promise<FilePart[]>;

export const recode = async (
  {file, turn, findings}: Cleaning,
  source: Layer<FilePart>,
  encoding: Encoding,
) => {
  const {layers, bytes} = packLayers([source]);
  const params = {layer: layers[0], turn, encoding};
  const {buffers} = await file.run('recodeImage', params, {bytes});
  findings.treat(
    encoding.format === 'jpeg'
      ? 'recompressed'
      : isUpright(turn)
        ? 'repacked'
        : 'turned',
  );
  return buffers.map(buffer => new Uint8Array(buffer));
};
