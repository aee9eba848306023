const BARE_AUDIO = ['mp3', 'aac', 'ac3', 'eac3', 'dts'];
const BROADCAST = ['mpegts', 'mpeg'];

/** How containers differ, each trait with FFmpeg's names for those that have it. */
const TRAITS = {
  /** Packets carry no time, so only counting them gives the length. */
  noClock: BARE_AUDIO,
  /** The clock can jump, where two recordings were joined. */
  splices: BROADCAST,
  /** The next packet can be found from any byte, with no index. */
  selfSyncing: [...BARE_AUDIO, ...BROADCAST, 'flac'],
  /** The headers give every stream the file's length, or none that is sure. */
  noStreamLengths: [...BROADCAST, 'matroska', 'asf', 'flv', 'nut', 'ivf'],
  /** A stream's stated length is its last sample's number, whatever its first's. */
  streamsStateEnds: ['ogg', 'flac'],
  /** When the file is cut off, FFmpeg gives the length of what is left. */
  lengthFollowsSize: [...BROADCAST, 'avi', 'ogg'],
  /** A packet of sound can last seconds, and states no length. */
  longPackets: ['ape', 'asf', 'mpc8'],
  /** Packets fill the file to its last byte. */
  neverPadded: ['mpegts', 'dv'],
  /** Nothing could give one frame another length than the rest. */
  oneFrameRate: ['mxf', 'avi', 'dv', 'yuv4mpegpipe'],
  /** FFmpeg's decoding times are guesses. */
  onlyDisplayTimes: ['matroska', 'ivf', 'nut', 'ogg'],
  defaultFlags: ['matroska', 'mov'],
  forcedFlags: ['matroska'],
  trackIds: ['mov', 'mpegts'],
};

export const hasTrait = (
  {demuxer}: {demuxer: string},
  trait: keyof typeof TRAITS,
) => TRAITS[trait].includes(demuxer);
