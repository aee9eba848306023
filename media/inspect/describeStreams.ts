import type {Stream} from '../model/mediaInfo';
import {volumesOf} from './bitrates';
import {describeAudio} from './describeAudio';
import {describeVideo} from './describeVideo';
import {durationsOf, endsEarly} from './durations';
import {framesOf} from './frames';
import {known, rounded, unlessEmpty} from './known';
import type {Scan, Track} from './Scan';
import {tagOf, type Tags} from './tags';
import {tallyOf} from './tally';

/** Other containers have no place for these flags, so they are unknown there. */
const WITH_DEFAULT_FLAG = ['matroska', 'mov'];
/** Nothing in them could give one frame another length. */
const OF_ONE_FRAME_RATE = ['mxf', 'dv', 'yuv4mpegpipe'];

const codeOfTag = (tag: number) => {
  const code = String.fromCharCode(
    ...[0, 8, 16, 24].map(n => (tag >>> n) & 255),
  );
  return /^[ -~]{4}$/.test(code) ? code.trim() : undefined;
};

const identityOf = (track: Track, {demuxer}: Scan): Stream => {
  const {index, type = 'data', tags, dispositions} = track;
  const codecTag = codeOfTag(track.codecTag);
  const language = tagOf(tags, 'language');
  const flag = (name: string, isExpected: boolean) =>
    dispositions.includes(name) || (isExpected ? false : undefined);
  const isNamedByTag = !track.codec || track.codec === 'bin_data';
  return {
    index,
    type: type === 'attachment' ? 'data' : type,
    codec: (isNamedByTag && codecTag) || track.codec || 'unknown',
    codecTag,
    trackId: demuxer === 'mov' || demuxer === 'mpegts' ? track.id : undefined,
    language: language === 'und' ? undefined : language,
    title: tagOf(tags, 'title', 'name', 'track_name'),
    isDefault: flag('default', WITH_DEFAULT_FLAG.includes(demuxer)),
    isForced: flag('forced', demuxer === 'matroska'),
    roles: unlessEmpty(
      dispositions.filter(name => !/^(default|forced)$/.test(name)),
    ),
    subtitleForm: track.isText ? 'text' : track.isBitmap ? 'bitmap' : undefined,
    encoder: track.bitstream.encoder ?? tagOf(tags, 'encoder'),
  };
};

const pacingOf = (track: Track, scan: Scan) => {
  const {frameSamples = 0, sampleRate = 1} = track.bitstream;
  return track.type === 'video'
    ? framesOf(track, scan)
    : {frames: undefined, packetMs: (1000 * frameSamples) / sampleRate};
};

const sampledFrameKeys = (frames: Partial<Stream> | undefined, scan: Scan) => {
  if (
    !frames?.frameRateMode ||
    scan.isWhole ||
    OF_ONE_FRAME_RATE.includes(scan.demuxer)
  ) {
    return [];
  }
  return frames.frameRateMode === 'constant'
    ? (['frameRateMode'] as const)
    : (['frameRateMode', 'frameRate', 'minFrameRate', 'maxFrameRate'] as const);
};

/** The streams, with the file's length and whether all of the file is there. */
export const describeStreams = (scan: Scan, fileTags: Tags) => {
  const {tracks, structure, sizeBytes} = scan;
  const pacings = tracks.map(track => pacingOf(track, scan));
  const tallies = tracks.map((track, i) =>
    tallyOf(track, pacings[i].packetMs, scan),
  );
  const durations = durationsOf(tallies, scan);
  const promisedBytes = Math.max(
    structure.promisedBytes ?? 0,
    ...tracks.map(({indexed}) => indexed?.endOffset ?? 0),
  );
  const isCutOff =
    structure.cutOff ??
    (promisedBytes > 0
      ? promisedBytes > sizeBytes
      : endsEarly(tallies, durations.file, scan));
  const volumes = volumesOf(tallies, durations, scan, isCutOff);
  const fileTimecode = [fileTags, ...tracks.map(({tags}) => tags)]
    .map(tags => tagOf(tags, 'timecode'))
    .find(Boolean);

  const streams = tracks.map((track, i): Stream => {
    const {frames} = pacings[i];
    const [length, volume] = [durations.tracks[i], volumes[i]];
    const countByLength =
      OF_ONE_FRAME_RATE.includes(scan.demuxer) && length.durationMs
        ? rounded(length.durationMs / pacings[i].packetMs)
        : undefined;
    return known({
      ...identityOf(track, scan),
      ...(track.type === 'audio' && describeAudio(track, tallies[i])),
      ...(frames && {
        ...describeVideo(track),
        ...frames,
        frameCount: frames.frameCount ?? volume.frameCount ?? countByLength,
      }),
      startTimecode: tagOf(track.tags, 'timecode') ?? (frames && fileTimecode),
      durationMs: rounded(length.durationMs, 3) || undefined,
      delayMs: length.delayMs,
      bitrate: rounded(volume.bitrate) || undefined,
      sizeBytes: volume.sizeBytes,
      tags: Object.keys(track.tags).length > 0 ? track.tags : undefined,
      sampled: unlessEmpty<keyof Stream>([
        ...(length.isSampled ? (['durationMs'] as const) : []),
        ...(volume.isSampled ? (['bitrate'] as const) : []),
        ...sampledFrameKeys(frames, scan),
      ]),
    });
  });
  return {streams, length: durations.file, isCutOff, promisedBytes};
};
