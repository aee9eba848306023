import type {JobOptions} from '../media/job';
import type {FileLocation, SourceKind} from '../media/model/item';

/** A file on its way in, from a picker, a share, a drop or a download. */
export interface IncomingFile {
  displayName: string;
  sourceKind: SourceKind;
  sourceUrl?: string;
  /** Makes it readable, copying only if it must. Rejects with a `Failure`. */
  obtain(options?: JobOptions): Promise<FileLocation>;
}

export type PickSource = 'files' | 'photos';

export interface Files {
  readonly pickSources: readonly PickSource[];
  /** Gives no files when the person cancels. */
  pick(
    source: PickSource,
    options: {several: boolean},
  ): Promise<IncomingFile[]>;
  /** Regains access after a restart, and gives the URI that the core opens. */
  reach(location: FileLocation): Promise<string>;
  /** Gives up the lasting access. The file itself is not touched. */
  forget(location: FileLocation): Promise<void>;
  /** The address under which the system player finds a reached file. */
  playbackUri(uri: string): string;
}

/** Files that arrive unasked: shared, opened from another app, or dropped. */
export interface Inbox {
  /** What arrived before the first listener is kept for it. */
  onFiles(listener: (files: IncomingFile[]) => void): () => void;
  onDragChange(listener: (isDragOver: boolean) => void): () => void;
}

/** The cache holds what can be made again; stills outlive Clear cache. */
export type AppFolder = 'cache' | 'stills';

/** The files that Nitpick itself makes. Nothing here reaches a source file. */
export interface AppFiles {
  /** The URI for a new file of this name, made safe, in a fresh folder. */
  reserve(folder: AppFolder, name: string): Promise<string>;
  /** Deletes a reserved file with its folder, written or not. */
  discard(uri: string): Promise<void>;
  cacheSizeBytes(): Promise<number>;
  clearCache(): Promise<void>;
}
