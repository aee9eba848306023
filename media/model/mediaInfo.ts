import type {Words} from '../phrase';

export type HdrFormat = 'none' | 'HDR10' | 'HLG' | 'DolbyVision' | 'HDR10Plus';

export interface Rational {
  num: number;
  den: number;
}

/** Codec and colour values are FFmpeg's names. An unknown value is absent. */
export interface Stream {
  index: number;
  type: 'video' | 'audio' | 'subtitle' | 'data';
  codec: string;
  profile?: string;
  bitrate?: number;
  bitDepth?: number;
  durationMs?: number;
  language?: string;
  title?: string;
  isDefault?: boolean;

  /** As stored, before rotation and pixel aspect. */
  width?: number;
  height?: number;
  /** The clockwise turn, in degrees, that shows the picture upright. */
  rotation?: number;
  pixelAspect?: Rational;
  frameRate?: number;
  exactFrameRate?: Rational;
  frameRateMode?: 'constant' | 'variable';
  scanType?: 'progressive' | 'interlaced';
  /** With `;` before the frames when it is drop-frame. */
  startTimecode?: string;
  colorRange?: 'limited' | 'full';
  /** The matrix. */
  colorSpace?: string;
  transfer?: string;
  primaries?: string;
  hdrFormat?: HdrFormat;
  dolbyVision?: {profile: number; level: number; compatibilityId: number};
  maxCLL?: number;
  maxFALL?: number;

  channels?: number;
  channelLayout?: string;
  sampleRate?: number;
}

export interface Chapter {
  index: number;
  startMs: number;
  endMs: number;
  title: string;
}

export interface Attachment {
  name: string;
  mimeType: string;
  sizeBytes: number;
  streamIndex: number;
  isCover?: boolean;
}

export interface MediaInfo {
  itemId: string;
  container: string;
  durationMs?: number;
  overallBitrate?: number;
  streams: Stream[];
  chapters: Chapter[];
  attachments: Attachment[];
  tags: Record<string, string>;
  scannedAt: string;
  cutOff?: boolean;
  warnings?: Words[];
}
