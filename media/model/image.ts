export interface ImageMeta {
  itemId: string;
  /** As stored, before the orientation is applied. */
  width: number;
  height: number;
  format: string;
  profile?: string;
  orientation?: number;
  exif: Record<string, string | number>;
  gps?: {lat: number; lon: number};
}
