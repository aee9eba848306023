import {sumOf} from '../numbers';
import {fixedBitrateOf, isPictureOrSound, type Scan, type Track} from './Scan';
import {statisticsOf} from './statistics';
import type {Tally} from './tally';

/** Their frames' sizes follow from the bitrate, which each frame's header names. */
export const RATE_IN_EACH_FRAME = ['mp1', 'mp2', 'mp3', 'ac3', 'eac3'];

/** A shorter sample is mostly its key frame. */
const MIN_SAMPLE_MS = 1000;

interface Volume {
  bitrate?: number;
  sizeBytes?: number;
  frameCount?: number;
  isSampled?: boolean;
}

const volumeOfTrack = (
  track: Track,
  tally: Tally | undefined,
  durationMs: number | undefined,
  scan: Scan,
): Volume => {
  const sizeBytes = scan.isWhole ? tally?.bytes : undefined;
  const isNominal =
    tally?.isEven && RATE_IN_EACH_FRAME.includes(track.codec ?? '');
  const exact = isNominal ? track.bitstream.bitrate : fixedBitrateOf(track);
  if (exact || !tally || !isPictureOrSound(track)) {
    return {bitrate: exact, sizeBytes};
  }
  // An index also counts the packets that an edit list hides.
  const playMs = scan.isIndex
    ? Math.max(tally.playMs, durationMs ?? 0)
    : (scan.isWhole && durationMs) || tally.playMs;
  return {
    bitrate: (8000 * tally.bytes) / playMs,
    sizeBytes,
    isSampled: !scan.isWhole,
  };
};

/** The share of the sampled bytes that is media, and not wrapping or padding. */
const payloadShareOf = ({tables}: Scan) => {
  let [payload, passed, windowStart, windowEnd] = [0, 0, 0, 0];
  const ranges = tables
    .map(({positions, sizes}) => {
      payload += sumOf(sizes);
      const placed = positions.filter(position => position >= 0);
      const last = positions.lastIndexOf(placed[placed.length - 1]);
      return {start: placed[0], end: positions[last] + sizes[last]};
    })
    .filter(({start, end}) => end > start)
    .sort((a, b) => a.start - b.start);
  for (const {start, end} of ranges) {
    windowStart = Math.max(start, windowEnd);
    windowEnd = Math.max(end, windowEnd);
    passed += windowEnd - windowStart;
  }
  return {share: Math.min(1, payload / passed), headBytes: ranges[0]?.start};
};

/**
 * Each stream's bitrate and size. A few seconds say little of a variable rate,
 * so the heaviest such stream is given what the others leave of the whole file.
 */
export const volumesOf = (
  tallies: (Tally | undefined)[],
  durations: {tracks: {durationMs?: number}[]; file: {durationMs?: number}},
  scan: Scan,
  /** Of the whole file, if that is known though the file may be cut off. */
  wholeBytes: number | undefined,
) => {
  const counted = scan.isWhole ? undefined : statisticsOf(scan);
  const volumes = scan.tracks.map((track, i): Volume => {
    const isAllThere = scan.isIndex || wholeBytes === scan.sizeBytes;
    const durationMs = isAllThere ? durations.tracks[i].durationMs : undefined;
    const volume = volumeOfTrack(track, tallies[i], durationMs, scan);
    const bitrate = volume.isSampled ? counted?.[i].bitrate : volume.bitrate;
    return counted ? {...counted[i], bitrate} : volume;
  });
  const unsure = volumes.filter(
    ({isSampled}, i) => isSampled && !tallies[i]?.isEven,
  );
  const [heaviest] = unsure.sort((a, b) => (b.bitrate ?? 0) - (a.bitrate ?? 0));
  const sampledMs = tallies[volumes.indexOf(heaviest)]?.playMs ?? 0;
  if (heaviest && durations.file.durationMs && wholeBytes) {
    const {share, headBytes = 0} =
      scan.demuxer === 'mov' ? {share: 1, headBytes: 0} : payloadShareOf(scan);
    const mediaBytes = wholeBytes - Math.max(headBytes, scan.attachedBytes);
    const total = (8000 * share * mediaBytes) / durations.file.durationMs;
    // A stream that plays in only part of the file takes that much less of it.
    const others = volumes.map((volume, i) => {
      const presence = (tallies[i]?.playMs ?? 0) / sampledMs;
      return volume === heaviest
        ? 0
        : (volume.bitrate ?? 0) * (presence < 0.75 ? presence : 1);
    });
    const rest = total - sumOf(others);
    heaviest.bitrate = rest > total / 10 ? rest : heaviest.bitrate;
  } else if (heaviest && sampledMs < MIN_SAMPLE_MS) {
    heaviest.bitrate = undefined;
  }
  return volumes;
};
