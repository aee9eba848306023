import type {Stream} from '../model/mediaInfo';
import {volumesOf} from './bitrates';
import {cutOffOf} from './cutOff';
import {describeAudio} from './describeAudio';
import {describeVideo} from './describeVideo';
import {durationsOf} from './durations';
import {encryptionOf} from './encryption';
import {framesOf} from './frames';
import {known, rounded, unlessEmpty} from './known';
import {pacingOf} from './pacing';
import type {Scan, Track} from './Scan';
import {tagOf, type Tags} from './tags';
import {tallyOf} from './tally';
import {hasTrait} from './traits';

const identityOf = (track: Track, scan: Scan): Stream => {
  const {index, type = 'data', codecTag, tags, dispositions} = track;
  const language = tagOf(tags, 'language');
  const flag = (name: string, isExpected: boolean) =>
    dispositions.includes(name) || (isExpected ? false : undefined);
  const isNamedByTag = !track.codec || track.codec === 'bin_data';
  return {
    index,
    type: type === 'attachment' ? 'data' : type,
    codec: (isNamedByTag && codecTag) || track.codec || 'unknown',
    codecTag,
    trackId: hasTrait(scan, 'trackIds') ? track.id : undefined,
    language: language === 'und' ? undefined : language,
    title: tagOf(tags, 'title', 'name', 'track_name'),
    isDefault: flag('default', hasTrait(scan, 'defaultFlags')),
    isForced: flag('forced', hasTrait(scan, 'forcedFlags')),
    roles: unlessEmpty(
      dispositions.filter(name => !/^(default|forced)$/.test(name)),
    ),
    subtitleForm: track.isText ? 'text' : track.isBitmap ? 'bitmap' : undefined,
    encryption: encryptionOf(track, scan),
    encoder: track.bitstream.encoder ?? tagOf(tags, 'encoder'),
  };
};

/** The streams, with the file's length and whether all of the file is there. */
export const describeStreams = (scan: Scan, fileTags: Tags) => {
  const {tracks, structure, sizeBytes} = scan;
  const pacings = tracks.map(track => pacingOf(track, scan));
  const tallies = tracks.map((track, i) =>
    tallyOf(track, pacings[i].packetMs, scan),
  );
  const durations = durationsOf(tallies, scan);
  const cutOff = cutOffOf(durations, scan);
  const wholeBytes = cutOff ? cutOff.wholeBytes : sizeBytes;
  const volumes = volumesOf(
    tallies,
    durations,
    scan,
    hasTrait(scan, 'lengthFollowsSize') ? sizeBytes : wholeBytes,
  );
  const fileTimecode = [fileTags, ...tracks.map(({tags}) => tags)]
    .map(tags => tagOf(tags, 'timecode'))
    .find(Boolean);

  const streams = tracks.map((track, i): Stream => {
    const [length, volume] = [durations.tracks[i], volumes[i]];
    const frames =
      track.type === 'video'
        ? framesOf(track, scan, pacings[i], {...length, ...volume})
        : undefined;
    const stream = identityOf(track, scan);
    // Adding keys to a spread copy is several times as slow in V8.
    Object.assign(
      stream,
      track.type === 'audio' && describeAudio(track, tallies[i]),
      frames && describeVideo(track, structure.displayAspect),
      frames,
      {
        startTimecode:
          tagOf(track.tags, 'timecode') ?? (frames && fileTimecode),
        durationMs: rounded(length.durationMs, 3) || undefined,
        delayMs: length.delayMs,
        bitrate: rounded(volume.bitrate) || undefined,
        sizeBytes: volume.sizeBytes,
        tags: Object.keys(track.tags).length > 0 ? track.tags : undefined,
      } satisfies Partial<Stream>,
    );
    const sampled = (frames?.sampled ?? [])
      .concat(
        length.isSampled ? 'durationMs' : [],
        volume.isSampled ? 'bitrate' : [],
      )
      .filter(key => stream[key] !== undefined);
    stream.sampled = unlessEmpty(sampled);
    return known(stream);
  });
  const {file, startMs} = durations;
  return {streams, length: file, startMs, cutOff};
};
