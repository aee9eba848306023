import type {Words} from '../phrase';
import type {Size} from './picture';

export type ColorModel = 'gray' | 'rgb' | 'indexed' | 'cmyk' | 'lab' | 'raw';

export type Tags = Record<string, string | number>;

/** What a file's own structure says, apart from any tags. */
export interface ImageTraits extends Size {
  format: string;
  compression?: string;
  /** Of one sample, or of a palette index. */
  bitDepth?: number;
  colorModel?: ColorModel;
  chromaSubsampling?: string;
  hasAlpha?: boolean;
  /** Of an animation. */
  frameCount?: number;
  /** Of a file with several pages or pictures. */
  pageCount?: number;
  /** As in EXIF, 1 to 8. HEIC and AVIF state it in properties of their own. */
  orientation?: number;
  hasGainMap?: boolean;
  hasEmbeddedVideo?: boolean;
  hasContentCredentials?: boolean;
}

/** `width` and `height` are as stored, before the orientation is applied. */
export interface ImageMeta extends ImageTraits {
  itemId: string;
  profile?: string;
  /** `tags` are a format's own colour fields, and `exif` its ColorSpace. */
  profileSource?: 'icc' | 'tags' | 'exif';
  primaries?: string;
  transfer?: string;
  /** Coordinates, even incomplete ones, or the name of a place. */
  hasLocation: boolean;
  gps?: {lat: number; lon: number};
  /** With the GPS tags. */
  exif: Tags;
  xmp: Tags;
  iptc: Tags;
  /** JPEG and GIF comments, and PNG text. */
  comments: Tags;
  warnings?: Words[];
}
