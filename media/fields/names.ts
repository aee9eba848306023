const nameIn = (
  names: Record<string, string>,
  fallback = (key: string) => key,
) => {
  const byKey = new Map(Object.entries(names));
  return (key: string) => byKey.get(key) ?? fallback(key);
};

const inCapitals = (key: string) => key.toUpperCase().replace(/_/g, ' ');

export const containerName = nameIn(
  {
    mov: 'QuickTime MOV',
    matroska: 'Matroska',
    webm: 'WebM',
    mpegts: 'MPEG-TS',
    mpeg: 'MPEG-PS',
    mpegvideo: 'MPEG video stream',
    h264: 'H.264 stream',
    hevc: 'HEVC stream',
    obu: 'AV1 stream',
    yuv4mpegpipe: 'Y4M',
    rm: 'RealMedia',
    ogg: 'Ogg',
    w64: 'Wave64',
    wv: 'WavPack',
    aac: 'ADTS',
    ac3: 'AC-3',
    eac3: 'E-AC-3',
    truehd: 'TrueHD',
  },
  inCapitals,
);

const pcmName = (codec: string) =>
  /^pcm_f\d/.test(codec) ? 'PCM float' : 'PCM';

/** What people call a codec that FFmpeg names. */
export const codecName = nameIn(
  {
    h263: 'H.263',
    h264: 'H.264',
    mpeg1video: 'MPEG-1',
    mpeg2video: 'MPEG-2',
    mpeg4: 'MPEG-4 Visual',
    prores: 'ProRes',
    prores_raw: 'ProRes RAW',
    dnxhd: 'DNxHD/HR',
    cfhd: 'CineForm',
    dvvideo: 'DV',
    mjpeg: 'Motion JPEG',
    jpeg2000: 'JPEG 2000',
    rawvideo: 'Uncompressed',
    v210: 'Uncompressed v210',
    qtrle: 'Animation',
    theora: 'Theora',
    vc1: 'VC-1',
    flv1: 'Sorenson Spark',

    aac_latm: 'AAC (LATM)',
    ac3: 'AC-3',
    eac3: 'E-AC-3',
    ac4: 'AC-4',
    truehd: 'TrueHD',
    opus: 'Opus',
    vorbis: 'Vorbis',
    wavpack: 'WavPack',
    wmav2: 'WMA',
    wmapro: 'WMA Pro',
    amr_nb: 'AMR-NB',
    amr_wb: 'AMR-WB',
    pcm_alaw: 'A-law',
    pcm_mulaw: 'µ-law',
    s302m: 'AES3',

    subrip: 'SubRip',
    webvtt: 'WebVTT',
    mov_text: 'Timed Text',
    dvd_subtitle: 'VobSub',
    dvb_subtitle: 'DVB subtitles',
    dvb_teletext: 'Teletext',
    hdmv_pgs_subtitle: 'PGS',
    eia_608: 'CEA-608',

    tmcd: 'Timecode',
    gpmd: 'GoPro GPMF',
    mebx: 'Apple timed metadata',
    scte_35: 'SCTE-35',
    timed_id3: 'Timed ID3',
    unknown: 'Unknown',
  },
  codec => (codec.startsWith('pcm_') ? pcmName(codec) : inCapitals(codec)),
);

/** FFmpeg's `5.1(side)` is 5.1 to everyone else; the positions tell the rest. */
export const layoutName = nameIn(
  {mono: 'Mono', stereo: 'Stereo', quad: 'Quad', downmix: 'Lt/Rt'},
  layout => layout.replace(/^(\d\.\d)\(.*/, '$1'),
);

export const hdrFormatName = nameIn({
  none: 'SDR',
  HDR10Plus: 'HDR10+',
  DolbyVision: 'Dolby Vision',
});
