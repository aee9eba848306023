import type {BitstreamFacts} from '../bitstream/BitstreamFacts';
import type {ContainerFacts} from '../containers/ContainerFacts';
import type {HeaderFacts, StreamFacts} from '../core/probeOperations';
import type {PacketTable} from './packets';
import type {Tags} from './tags';

/** A stream that plays, as opposed to an attachment. */
export interface Track extends Omit<
  StreamFacts,
  'codecTag' | 'tags' | 'bitstream'
> {
  codecTag?: string;
  tagNumber: number;
  tags: Tags;
  bitstream: BitstreamFacts;
}

/** What a file's headers say. */
export interface Headers extends Pick<
  HeaderFacts,
  'durationMs' | 'hasTimestamps'
> {
  /** FFmpeg's first name for the format. */
  demuxer: string;
  sizeBytes: number;
  attachedBytes: number;
  structure: ContainerFacts;
  tracks: Track[];
}

/** The packets that were looked at. */
export interface Sample {
  /** In the file's order. A stream has one for each place that was read. */
  tables: PacketTable[];
  isWhole: boolean;
  /** Only video has tables then, and each track has its `indexed` sums. */
  isIndex?: boolean;
  /** In a sample that is not whole, the streams whose last packets it has. */
  streamsAtEnd: number[];
  /** A place that was read held no packet. */
  ranDry?: boolean;
}

/** The raw facts from which every value is worked out. */
export type Scan = Headers & Sample & {zeroTail?: 'lost' | 'unexplained'};

export const tablesOf = ({tables}: Sample, {index}: Track) =>
  tables.filter(({streamIndex}) => streamIndex === index);

export const isPictureOrSound = ({type}: Track) =>
  type === 'video' || type === 'audio';

/** Known without reading a packet, where every sample has the same size. */
export const fixedBitrateOf = ({container}: Track) => {
  const {storedBits = 0, channels = 0, sampleRate = 0} = container;
  return storedBits * channels * sampleRate || undefined;
};
