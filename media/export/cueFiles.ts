import {clockText} from '../fields/units';

/** Its text is already in the markup of the file that it goes into. */
export interface MarkedCue {
  startMs: number;
  endMs: number;
  text: string;
  /** WebVTT's placement. */
  settings?: string;
}

export const VTT = {label: 'WebVTT', mimeType: 'text/vtt'};

export const escapeVtt = (text: string) =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');

/** An empty line would end the cue. */
const withText = (cues: MarkedCue[]) =>
  cues
    .map(cue => ({
      ...cue,
      text: cue.text
        .split(/[\r\n]/)
        .filter(line => line.trim())
        .join('\n'),
    }))
    .filter(({text}) => text);

const timingOf = ({startMs, endMs}: MarkedCue) =>
  [startMs, endMs].map(ms => clockText(Math.max(0, ms))).join(' --> ');

export const srtFile = (cues: MarkedCue[]) =>
  withText(cues)
    .map(
      (cue, i) =>
        `${i + 1}\n${timingOf(cue).replace(/\./g, ',')}\n${cue.text}\n\n`,
    )
    .join('');

export const vttFile = (cues: MarkedCue[]) =>
  [
    'WEBVTT\n',
    ...withText(cues).map(
      cue =>
        `${[timingOf(cue), cue.settings].join(' ').trimEnd()}\n${cue.text}\n`,
    ),
  ].join('\n');
