/** For each code point of ITU-T H.273: FFmpeg's name, and the one people use. */
type Names = Record<number, [ffmpeg: string, friendly: string] | undefined>;

export const PRIMARIES: Names = {
  1: ['bt709', 'BT.709'],
  4: ['bt470m', 'BT.470 M'],
  5: ['bt470bg', 'BT.601 PAL'],
  6: ['smpte170m', 'BT.601 NTSC'],
  7: ['smpte240m', 'SMPTE 240M'],
  8: ['film', 'Film'],
  9: ['bt2020', 'BT.2020'],
  10: ['smpte428', 'XYZ'],
  11: ['smpte431', 'DCI-P3'],
  12: ['smpte432', 'Display P3'],
  22: ['ebu3213', 'EBU 3213'],
};

export const TRANSFERS: Names = {
  1: ['bt709', 'BT.709'],
  4: ['bt470m', 'Gamma 2.2'],
  5: ['bt470bg', 'Gamma 2.8'],
  6: ['smpte170m', 'BT.601'],
  7: ['smpte240m', 'SMPTE 240M'],
  8: ['linear', 'Linear'],
  9: ['log100', 'Log 100:1'],
  10: ['log316', 'Log 316:1'],
  11: ['iec61966-2-4', 'xvYCC'],
  12: ['bt1361e', 'BT.1361'],
  13: ['iec61966-2-1', 'sRGB'],
  14: ['bt2020-10', 'BT.2020 10-bit'],
  15: ['bt2020-12', 'BT.2020 12-bit'],
  16: ['smpte2084', 'PQ'],
  17: ['smpte428', 'SMPTE 428'],
  18: ['arib-std-b67', 'HLG'],
};

export const MATRICES: Names = {
  0: ['gbr', 'RGB'],
  1: ['bt709', 'BT.709'],
  4: ['fcc', 'FCC'],
  5: ['bt470bg', 'BT.601'],
  6: ['smpte170m', 'BT.601'],
  7: ['smpte240m', 'SMPTE 240M'],
  8: ['ycgco', 'YCgCo'],
  9: ['bt2020nc', 'BT.2020'],
  10: ['bt2020c', 'BT.2020 CL'],
  11: ['smpte2085', 'SMPTE 2085'],
  12: ['chroma-derived-nc', 'Chroma-derived NCL'],
  13: ['chroma-derived-c', 'Chroma-derived CL'],
  14: ['ictcp', 'ICtCp'],
  15: ['ipt-c2', 'IPT-C2'],
};

export const friendlyColorName = (names: Names, ffmpegName: string) =>
  Object.values(names).find(pair => pair?.[0] === ffmpegName)?.[1] ??
  ffmpegName;
