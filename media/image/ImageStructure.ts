import type {FilePart} from '../core/Core';
import type {ColorCodes, Layer} from '../core/imageOperations';
import type {ImageTraits} from '../model/image';

/** Metadata as it is stored, before any tag is read. */
export interface MetadataBlocks {
  /** From its TIFF header on. */
  exif?: Uint8Array;
  xmp?: Uint8Array[];
  /** IIM records, alone or within Photoshop's resources. */
  iptc?: Uint8Array;
  comments?: [name: string, text: Uint8Array][];
}

/** What each format's reader finds, without touching the pixels. */
export interface ImageStructure extends MetadataBlocks {
  traits: ImageTraits;
  icc?: Uint8Array;
  colorCodes?: ColorCodes;
  /** Some metadata could not be unpacked, or was past a limit. */
  hasUnreadMetadata?: boolean;
  /** How to decode the first picture, and then its alpha if that is apart. */
  layers(): Promise<Layer<FilePart>[]>;
}

/** No one block of metadata that is larger is read. */
export const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
