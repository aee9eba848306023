import type {Cue, CueFlag} from '../model/documents';

/** The usual ceiling for adult viewers, in characters a second. */
export const MAX_READING_SPEED = 20;

const UNREAD = /[\n\u0300-\u036f\u200b-\u200f\udc00-\udfff]/g;

/** Characters a second, spaces included. */
export const readingSpeedOf = ({startMs, endMs, text}: Cue) =>
  endMs > startMs
    ? (text.replace(UNREAD, '').length * 1000) / (endMs - startMs)
    : 0;

const flagOfLength = (cue: Cue): CueFlag | undefined => {
  if (cue.endMs <= cue.startMs) {
    return cue.endMs === cue.startMs ? 'zeroLength' : 'reversed';
  }
  return readingSpeedOf(cue) > MAX_READING_SPEED ? 'tooFast' : undefined;
};

/** A cue overlaps when it appears while one that began earlier still shows. */
export const flagCues = (cues: Cue[]): Cue[] => {
  const overlapping = new Set<Cue>();
  let busyUntilMs = -Infinity;
  const shown = cues.filter(cue => cue.endMs > cue.startMs);
  for (const cue of shown.sort((a, b) => a.startMs - b.startMs)) {
    if (cue.startMs < busyUntilMs) {
      overlapping.add(cue);
    }
    busyUntilMs = Math.max(busyUntilMs, cue.endMs);
  }
  return cues.map(cue => {
    const overlap = overlapping.has(cue) ? ('overlap' as const) : undefined;
    const flags = [overlap, flagOfLength(cue)].filter(flag => !!flag);
    return flags.length > 0 ? {...cue, flags} : cue;
  });
};
