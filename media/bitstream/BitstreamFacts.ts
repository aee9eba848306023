import type {CodingFacts, LightFacts} from '../core/probeOperations';
import type {Stream} from '../model/mediaInfo';

/** What a stream's own headers say: FFmpeg's reading, and ours on top. */
export interface BitstreamFacts
  extends
    CodingFacts,
    LightFacts,
    Pick<
      Stream,
      | 'tier'
      | 'referenceFrames'
      | 'entropyCoding'
      | 'hasClosedCaptions'
      | 'encoder'
      | 'encoderSettings'
      | 'scanType'
      | 'objectAudio'
      | 'dialnorm'
    > {
  /** Broadcast HLG is tagged as SDR for old sets, and names its real transfer here. */
  preferredTransfer?: number;
  hasHdr10Plus?: boolean;
  hasDolbyVisionRpu?: boolean;
}

export interface StreamStart {
  /** The codec's configuration record, which may be empty. */
  setup: Uint8Array;
  /** The start of the first packet. */
  packet: Uint8Array;
}

/** Adds what it finds to `facts`, and throws a `RangeError` at damage. */
export type HeaderReader = (start: StreamStart, facts: BitstreamFacts) => void;
