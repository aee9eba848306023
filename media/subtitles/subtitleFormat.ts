import {xmlRootOf} from '../documents/xmlRoot';
import type {SubtitleMeta} from '../model/documents';
import {trimmedLinesOf} from './cueLines';
import {timingOf} from './parseCueBlocks';

const OPENING_LINES = 12;

/** A title or one broken cue may come first; a page of prose may not. */
const isSrt = (start: string) => {
  const lines = trimmedLinesOf(start.slice(0, 4096))
    .filter(Boolean)
    .slice(0, OPENING_LINES);
  const timings = lines.filter(timingOf);
  const opensWithCue = lines[0] === timings[0] || /^\d+$/.test(lines[0]);
  return timings.length >= (opensWithCue ? 1 : 2);
};

export const subtitleFormatOf = (
  start: string,
): SubtitleMeta['format'] | undefined => {
  const opening = start.replace(/^;.*/gm, '').trimStart();
  if (/^WEBVTT(\s|$)/.test(opening)) {
    return 'WebVTT';
  }
  if (/^\[(Script Info|V4\+? Styles)\]|^\[Events\]\s+Format:/i.test(opening)) {
    return /^(ScriptType:\s*v4\.00\s*$|\[V4 Styles\])/im.test(opening)
      ? 'SSA'
      : 'ASS';
  }
  if (xmlRootOf(start)?.localName === 'tt') {
    return 'TTML';
  }
  return isSrt(start) ? 'SRT' : undefined;
};
