import type {Element} from '@xmldom/xmldom';

const CLOCK_TIME =
  /^(\d+):([0-5]\d):([0-5]\d(?:[.,]\d+)?)(?:[:;](\d+)(?:\.(\d+))?)?$/;
const OFFSET_TIME = /^(\d+(?:\.\d+)?)(h|ms|m|s|f|t)$/;

const droppedFrames = (dropMode: string | undefined, minutes: number) => {
  switch (dropMode) {
    case 'dropNTSC':
      return 2 * (minutes - Math.floor(minutes / 10));
    case 'dropPAL':
      return 4 * (Math.floor(minutes / 2) - Math.floor(minutes / 20));
    default:
      return 0;
  }
};

/** Gives what turns a document's time expressions into seconds, or into NaN. */
export const ttmlClockOf = (root: Element) => {
  const parameter = (name: string) =>
    Array.from(root.attributes).find(({localName}) => localName === name)
      ?.value;
  const statedRate = Number(parameter('frameRate'));
  const countedRate = statedRate || 30;
  const [numerator, denominator] = (parameter('frameRateMultiplier') ?? '')
    .trim()
    .split(/[\s:]+/)
    .map(Number);
  const frameRate = countedRate * (numerator / denominator || 1);
  const subFrameRate = Number(parameter('subFrameRate')) || 1;
  const tickRate =
    Number(parameter('tickRate')) ||
    (statedRate ? frameRate * subFrameRate : 1);
  const isTimecode = parameter('timeBase') === 'smpte';
  const dropMode = parameter('dropMode');
  const secondsIn: Record<string, number> = {
    h: 3600,
    m: 60,
    s: 1,
    ms: 0.001,
    f: 1 / frameRate,
    t: 1 / tickRate,
  };

  return (expression: string) => {
    const offset = OFFSET_TIME.exec(expression);
    if (offset) {
      return Number(offset[1]) * secondsIn[offset[2]];
    }
    const clock = CLOCK_TIME.exec(expression);
    if (!clock || Number(clock[4]) >= countedRate) {
      return NaN;
    }
    const minutes = Number(clock[1]) * 60 + Number(clock[2]);
    const seconds = minutes * 60 + Number(clock[3].replace(',', '.'));
    const frames = Number(clock[4] ?? 0) + Number(clock[5] ?? 0) / subFrameRate;
    // A timecode counts frames, so its seconds are long ones at 29.97 fps.
    return isTimecode
      ? (seconds * countedRate + frames - droppedFrames(dropMode, minutes)) /
          frameRate
      : seconds + frames / frameRate;
  };
};
