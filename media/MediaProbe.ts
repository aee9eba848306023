import type {JobOptions} from './job';
import type {MediaInfo} from './model/mediaInfo';
import type {FrameProbe} from './picture/FrameProbe';

interface FileIdentity {
  sizeBytes: number;
  modifiedMs: number;
  /** Whether the content is for `probe`, rather than a photo or a document. */
  isAudioOrVideo: boolean;
}

/** Results carry their `itemId`, so that callers can discard stale ones. */
export interface MediaProbe extends FrameProbe {
  identify(localUri: string): Promise<FileIdentity>;
  /** Rejects with a `Failure` that names why the file can't be read. */
  probe(
    itemId: string,
    localUri: string,
    options?: JobOptions,
  ): Promise<MediaInfo>;
}
