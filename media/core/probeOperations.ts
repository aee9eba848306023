import type {DolbyVision, Rational} from '../model/mediaInfo';
import type {Nothing} from './fileOperations';

/** A place among a reply's buffers. */
type BufferIndex = number;

/** A value that is not UTF-8 comes as its bytes. */
export type TagFacts = [name: string, value: string | number[]][];

/** Code points of ITU-T H.273, in which 2 means unspecified. */
export interface ColorCodes {
  primaries?: number;
  transfer?: number;
  matrix?: number;
  /** 1 is limited and 2 is full. */
  range?: number;
}

export interface LightFacts {
  mastering?: {
    /** x and y of red, green, blue and white. */
    chromaticities?: number[];
    minLuminance?: number;
    maxLuminance?: number;
  };
  maxCLL?: number;
  maxFALL?: number;
}

/** How a stream is coded, by the word of its container or of its bitstream. */
export interface CodingFacts extends ColorCodes {
  profile?: string;
  level?: number;
  bitrate?: number;
  rawBits?: number;

  sampleRate?: number;
  /** Only where every sample takes the same number of bits. */
  storedBits?: number;
  frameSamples?: number;
  channels?: number;
  layout?: string;
  positions?: string[];

  width?: number;
  height?: number;
  pixelAspect?: Rational;
  pixels?: {
    name: string;
    bitDepth: number;
    components: number;
    chromaShift: [across: number, down: number];
    isRgb: boolean;
    hasAlpha: boolean;
  };
  /** An `AVFieldOrder`. */
  fieldOrder?: number;
  frameRate?: Rational;
  /** The first frame's two fields have a packet each. */
  hasFieldPackets?: boolean;
}

export interface StreamFacts extends LightFacts {
  index: number;
  id?: number;
  type?: 'video' | 'audio' | 'subtitle' | 'data' | 'attachment';
  codec?: string;
  codecTag: number;
  canBeLossy: boolean;
  canBeLossless: boolean;
  isText: boolean;
  isBitmap: boolean;
  startMs?: number;
  durationMs?: number;
  frameRate?: Rational;
  dispositions: string[];
  tags: TagFacts;
  container: CodingFacts;
  bitstream?: CodingFacts;
  pixelAspect?: Rational;
  displayMatrix?: number[];
  dolbyVision?: DolbyVision;
  stereoLayout?: string;
  projection?: string;
  /** The codec's configuration record. */
  setup?: BufferIndex;
  /** The start of the first packet that could be read. */
  firstPacket?: BufferIndex;
  attachedBytes: number;
  /** The packets in an MP4's or a MOV's index. */
  indexed?: {
    count: number;
    bytes: number;
    /** The largest packet's size less the smallest's. */
    sizeSpread: number;
    endOffset: number;
    firstMs: number;
    lastMs: number;
  };
}

export interface TableFacts {
  streamIndex: number;
  timeBase: Rational;
  count: number;
  buffer: BufferIndex;
}

export interface HeaderFacts {
  /** FFmpeg's name for the demuxer. */
  format: string;
  /** Of libavformat: 59 in FFmpeg 5. */
  libraryVersion: number;
  /** How sure FFmpeg is of the format, from 1 to 100. */
  probeScore: number;
  /** False for a bare stream, whose packets' times FFmpeg makes up. */
  hasTimestamps: boolean;
  durationMs?: number;
  tags: TagFacts;
  chapters: {startMs?: number; endMs?: number; tags: TagFacts}[];
  programs: {tags: TagFacts}[];
  streams: StreamFacts[];
  /** The video packets in an MP4's or a MOV's index. */
  tables: TableFacts[];
}

interface PacketFacts {
  tables: TableFacts[];
  reachedEnd: boolean;
}

export interface ProbeOperations {
  headers: {params: Nothing; result: HeaderFacts};
  /** Follows `headers`. The first call names no place, and gives the start. */
  samplePackets: {
    params: {fromByte?: number; fromMs?: number; maxBytes: number};
    result: PacketFacts;
  };
  packets: {
    params: {streamIndex?: number; maxBytes?: number};
    result: PacketFacts;
  };
  /** Answers with one buffer: an attached file or a cover. */
  attachment: {params: {streamIndex: number}; result: Nothing};
}
