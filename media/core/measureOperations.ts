import type {ColorTables} from '../color/colorTables';

/** A libavfilter graph, and which of its filters' metadata to keep. */
export interface GraphRequest {
  /** They feed the graph's [in0], [in1]… */
  streams: number[];
  graph: string;
  series: string[];
  summaries: string[];
  /** Weights for between the samples. They add the summary `peak`, in dB. */
  oversampling?: number[][];
}

export interface GraphReadings {
  trouble?: 'unsupported' | 'noFrames' | 'apart' | 'changes';
  /** Each value of a key, with the time of the frame that carried it. */
  series: Record<string, {timeMs: number; value: number}[]>;
  /** An infinite value is absent. */
  summaries: Record<
    string,
    {last?: number; highest?: number; highestAtMs: number} | undefined
  >;
}

export interface DecodedStream {
  index: number;
  frames: number;
  channels: number;
  lengthMs: number;
  endMs: number;
  errors: number;
  firstErrorAtMs?: number;
}

export interface PictureRequest {
  stream: number;
  colors: ColorTables;
  light: boolean;
  /** The signal that R′, G′, B′ and Y′ should keep to; black is 0, white 1. */
  levels?: {low: number; high: number; isInterlaced: boolean};
}

export interface MeasureOperations {
  /**
   * Decodes each of `streams` once, for every meter. With `pictures`, it
   * answers with a Float64Array of four numbers a frame: its time, its
   * brightest pixel and average in nits, and the share of it outside `levels`.
   */
  measure: {
    params: {
      streams: number[];
      graphs: GraphRequest[];
      pictures?: PictureRequest;
    };
    /** A stream that has no decoder is left out. */
    result: {streams: DecodedStream[]; graphs: GraphReadings[]};
  };
}
