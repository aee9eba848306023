import {
  faultAt,
  millisecondsOf,
  trimmedLinesOf,
  type CueList,
} from './cueLines';
import {plainSrtText, plainVttText} from './cueText';
import {messages} from './messages';

/** Two digits after a fourth colon would be frames, at a rate not given. */
const CLOCK =
  /^(?:(\d{1,4}):)?([0-5]?\d):([0-5]?\d)(?:(?:[,.]|:(?=\d{3}))(\d{1,9}))?$/;
const TIMING = /^([\d:,.]+)\s*-->\s*([\d:,.]+)(?:\s|$)/;

/** A line that was meant as a timing, whether or not it is a good one. */
const ATTEMPTED_TIMING =
  /^-?\d+:\d\S{0,20}\s{0,9}(?:[-–—]{1,3} ?>|→)|-->\s*-?\d+:\d\d[:.]\d/;

const CUE_NUMBER = /^\d+$/;
const VTT_OTHER_BLOCK = /^(WEBVTT|NOTE|STYLE|REGION)\b/;

export const timingOf = (line: string) => {
  const [, start = '', end = ''] = TIMING.exec(line) ?? [];
  const startMs = millisecondsOf(start, CLOCK);
  const endMs = millisecondsOf(end, CLOCK);
  return startMs === undefined || endMs === undefined
    ? undefined
    : {startMs, endMs};
};

interface Line {
  number: number;
  text: string;
  followsGap: boolean;
  isTiming: boolean;
}

const filledLinesOf = (text: string) => {
  const filled: Line[] = [];
  trimmedLinesOf(text).forEach((line, index, lines) => {
    if (line !== '') {
      filled.push({
        number: index + 1,
        text: line,
        followsGap: index === 0 || lines[index - 1] === '',
        isTiming: ATTEMPTED_TIMING.test(line),
      });
    }
  });
  return filled;
};

/**
 * Gives each cue's lines from its timing on. Timings part the cues, not blank
 * lines, which real files leave out between cues and put inside them.
 */
const blocksOf = (lines: Line[], isVtt: boolean) => {
  const first = lines.findIndex(line => line.isTiming);
  const areNumbered = first > 0 && CUE_NUMBER.test(lines[first - 1].text);
  const isLabel = (line: Line, next?: Line) => {
    if (!next || line.isTiming) {
      return false;
    }
    if (!CUE_NUMBER.test(line.text)) {
      return isVtt && line.followsGap && next.isTiming && !next.followsGap;
    }
    return next.isTiming
      ? line.followsGap || (areNumbered && !next.followsGap)
      : line.followsGap && !next.followsGap;
  };

  const blocks: {label?: string; lines: Line[]}[] = [];
  let label: string | undefined;
  lines.forEach((line, index) => {
    if (isLabel(line, lines[index + 1])) {
      label = line.text;
      return;
    }
    if (index === 0 || label || line.isTiming || (isVtt && line.followsGap)) {
      blocks.push({label, lines: []});
    }
    blocks[blocks.length - 1].lines.push(line);
    label = undefined;
  });
  return blocks;
};

export const parseCueBlocks = (text: string, format: 'SRT' | 'WebVTT') => {
  const isVtt = format === 'WebVTT';
  const plainText = isVtt ? plainVttText : plainSrtText;
  const list: CueList = {cues: [], faults: []};
  for (const {label, lines} of blocksOf(filledLinesOf(text), isVtt)) {
    const [head, ...body] = lines;
    const timing = timingOf(head.text);
    if (timing) {
      const marked = body.map(line => line.text).join('\n');
      const number = label && !isVtt ? Number(label) : undefined;
      list.cues.push({number, ...timing, text: plainText(marked)});
    } else if (!isVtt || !VTT_OTHER_BLOCK.test(head.text)) {
      const reason = /\d:\d/.test(head.text) ? 'badTiming' : 'noTiming';
      list.faults.push(faultAt(head.number, messages[reason], head.text));
    }
  }
  return list;
};
