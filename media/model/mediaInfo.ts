import type {Words} from '../phrase';

export type HdrFormat = 'none' | 'HDR10' | 'HLG' | 'DolbyVision' | 'HDR10Plus';

export interface Rational {
  num: number;
  den: number;
}

export interface DolbyVision {
  profile: number;
  level: number;
  compatibilityId: number;
  hasEnhancementLayer?: boolean;
}

export interface MasteringDisplay {
  /** FFmpeg's name, when the chromaticities are those of a standard. */
  primaries?: string;
  /** x and y of red, green, blue and white. */
  chromaticities?: number[];
  /** In nits. */
  minLuminance?: number;
  maxLuminance?: number;
}

/** What either the container or the bitstream can state about colour. */
export interface ColorStatement {
  colorRange?: 'limited' | 'full';
  /** The matrix. */
  colorSpace?: string;
  transfer?: string;
  primaries?: string;
  masteringDisplay?: MasteringDisplay;
  maxCLL?: number;
  maxFALL?: number;
}

export interface VideoDetails extends ColorStatement {
  /** As stored, before rotation and pixel aspect. */
  width?: number;
  height?: number;
  /** The clockwise turn, in degrees, that shows the picture upright. */
  rotation?: number;
  /** Flipped left to right, before it is turned. */
  isMirrored?: boolean;
  pixelAspect?: Rational;
  /** Width over height with the pixel aspect applied, before rotation. */
  displayAspect?: Rational;
  /** The average, when the rate is variable. */
  frameRate?: number;
  exactFrameRate?: Rational;
  frameRateMode?: 'constant' | 'variable';
  minFrameRate?: number;
  maxFrameRate?: number;
  /** The frames that are shown. */
  frameCount?: number;
  scanType?: 'progressive' | 'interlaced';
  fieldOrder?: 'topFirst' | 'bottomFirst';
  level?: string;
  tier?: string;
  pixelFormat?: string;
  /** Such as `4:2:0`, or `RGB`. */
  chromaSubsampling?: string;
  hasAlpha?: boolean;
  referenceFrames?: number;
  entropyCoding?: 'CABAC' | 'CAVLC';
  hasClosedCaptions?: boolean;
  stereoLayout?: string;
  projection?: string;
  hdrFormat?: HdrFormat;
  /** Every format that a player can take from the stream, richest first. */
  hdrFormats?: HdrFormat[];
  dolbyVision?: DolbyVision;
  /** Where the two differ, the stream's own keys hold the bitstream's word. */
  colorSources?: {container: ColorStatement; bitstream: ColorStatement};
  /** Contradictions and gaps in the colour and HDR metadata. */
  hdrWarnings?: Words[];
}

interface AudioDetails {
  channels?: number;
  /** FFmpeg's name, such as `stereo` or `5.1(side)`. */
  channelLayout?: string;
  /** Such as `FL FR FC LFE SL SR`. */
  channelPositions?: string;
  sampleRate?: number;
  bitrateMode?: 'constant' | 'variable';
  compression?: 'none' | 'lossless' | 'lossy';
  objectAudio?: 'Dolby Atmos' | 'DTS:X';
  /** The dialogue level that Dolby audio declares, in dB. */
  dialnorm?: number;
}

/** Codec and colour values are FFmpeg's names. An unknown value is absent. */
export interface Stream extends VideoDetails, AudioDetails {
  index: number;
  type: 'video' | 'audio' | 'subtitle' | 'data';
  codec: string;
  /** The container's four-character code, such as `hvc1`. */
  codecTag?: string;
  /** The container's own number for it: a track ID or a PID. */
  trackId?: number;
  profile?: string;
  bitrate?: number;
  bitDepth?: number;
  sizeBytes?: number;
  durationMs?: number;
  /** How long after the file's earliest stream this one starts. */
  delayMs?: number;
  /** With `;` before the frames when it is drop-frame. */
  startTimecode?: string;
  language?: string;
  title?: string;
  isDefault?: boolean;
  isForced?: boolean;
  /** FFmpeg's other dispositions, such as `hearing_impaired`. */
  roles?: string[];
  subtitleForm?: 'text' | 'bitmap';
  encoder?: string;
  encoderSettings?: string;
  /** The scheme, such as `CENC (cbcs)` or `FairPlay`. */
  encryption?: string;
  tags?: Record<string, string>;
  /** The keys whose values come from a sample of the packets, not from all. */
  sampled?: (keyof Stream)[];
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
  /** Such as `mp4`, `mov`, `matroska`, `webm`, `mxf`, `mpegts` or `wav`. */
  container: string;
  /** Such as `OP1a`, `RF64` or an MP4's brands. */
  containerProfile?: string;
  durationMs?: number;
  /** Where the file's clock starts, if well after 0. `durationMs` counts from it. */
  startMs?: number;
  overallBitrate?: number;
  /** Whether an MP4's or a MOV's index comes before its media. */
  fastStart?: boolean;
  isFragmented?: boolean;
  startTimecode?: string;
  /** The time of day at which a Broadcast Wave file starts. */
  timeReferenceMs?: number;
  title?: string;
  encoder?: string;
  /** The make and model of the camera or recorder. */
  device?: string;
  /** ISO 8601, with a zone only where the file gives one. */
  createdAt?: string;
  location?: {lat: number; lon: number; altitude?: number};
  streams: Stream[];
  chapters: Chapter[];
  attachments: Attachment[];
  tags: Record<string, string>;
  scannedAt: string;
  cutOff?: boolean;
  warnings?: Words[];
  /** The keys whose values come from a sample of the packets, not from all. */
  sampled?: (keyof MediaInfo)[];
}
