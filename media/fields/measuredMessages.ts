import {phrases} from '../phrase';

export const messages = phrases('measuredField', {
  loudnessLufs: 'Integrated loudness',
  truePeakDbtp: 'True peak',
  loudnessRangeLu: 'Loudness range',
  maxShortTermLufs: 'Highest short-term loudness',
  longestSilenceMs: 'Longest silence',
  illegalLevelsPercent: 'Picture outside EBU R 103',
  longestBlackMs: 'Longest black',
  longestFreezeMs: 'Longest freeze',
  measuredMaxCLL: 'Measured MaxCLL',
  measuredMaxFALL: 'Measured MaxFALL',
  longestGopFrames: 'Longest GOP in frames',
  longestGopMs: 'Longest GOP',
  averageBitrate: 'Average video bitrate',
  peakBitrate: 'Peak video bitrate',
  constantFrameRate: 'Constant frame rate',
  decodeErrors: 'Decoding errors',
  belowGate: 'Below {gate}',
});
