import type {ByteSource} from '../bytes/ByteSource';
import type {TagFacts} from '../core/probeOperations';
import type {MediaInfo, Rational} from '../model/mediaInfo';

/** What a container's structure says that FFmpeg keeps to itself. */
export interface ContainerFacts extends Partial<
  Pick<
    MediaInfo,
    | 'container'
    | 'containerProfile'
    | 'durationMs'
    | 'fastStart'
    | 'isFragmented'
    | 'encoder'
    | 'cutOff'
  >
> {
  /** How long the headers say that the file is. */
  promisedBytes?: number;
  /** Near the end of the media, where a whole file has a header and so no zeros. */
  endMark?: number;
  /** The length is FFmpeg's guess: the time at which the last packet starts. */
  isLengthGuessed?: boolean;
  /** The lengths in the headers are placeholders, or those of only a part. */
  hasFalseLengths?: boolean;
  /** Several recordings in a row, each on its own clock. */
  isChained?: boolean;
  refersToOtherFiles?: boolean;
  /** The scheme that protects all picture and sound, or each track by its ID. */
  encryption?: string;
  trackEncryptions?: Record<number, string | undefined>;
  displayAspect?: Rational;
  tags?: TagFacts;
}

/** May throw a `RangeError` at damage. */
export type ContainerReader = (
  source: ByteSource,
  head: Uint8Array,
) => ContainerFacts | Promise<ContainerFacts>;
