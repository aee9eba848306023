export const MEDIA_KINDS = [
  'video',
  'audio',
  'image',
  'subtitle',
  'archive',
  'text',
  'pdf',
  'svg',
] as const;

export type MediaKind = (typeof MEDIA_KINDS)[number];

export type SourceKind = 'file' | 'share' | 'drop' | 'url';

/** Where a file is, in a form that outlives a restart. */
export interface FileLocation {
  /** Percent-encoded. */
  localUri: string;
  bookmark?: string;
  /** The system may have blanked the place where the file was recorded. */
  mayHideLocation?: boolean;
}

export interface MediaItem extends FileLocation {
  id: string;
  displayName: string;
  sourceKind: SourceKind;
  sourceUrl?: string;
  /** Absent until the file is read, and for one that can't be. */
  kind?: MediaKind;
  sizeBytes?: number;
  /** With `sizeBytes`, it tells whether the file has changed. */
  modifiedMs?: number;
  durationMs?: number;
  lastOpenedAt: string;
}
