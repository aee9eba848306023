/** How frames are labelled. */
interface TimecodeBase {
  /** Labels a second: 30 at 29.97 frames a second. */
  labelRate: number;
  isDropFrame: boolean;
}

/** Drop-frame exists only at multiples of 29.97, and is written with `;`. */
export const timecodeBase = (frameRate: number, sample = ''): TimecodeBase => {
  const labelRate = Math.max(Math.round(frameRate), 1);
  return {labelRate, isDropFrame: sample.includes(';') && labelRate % 30 === 0};
};

/** The labels skipped at the start of each minute, except every tenth. */
const skippedOf = ({labelRate, isDropFrame}: TimecodeBase) =>
  isDropFrame ? labelRate / 15 : 0;

export const framesInDay = (base: TimecodeBase) =>
  144 * (600 * base.labelRate - 9 * skippedOf(base));

/** The label of a frame counted from midnight. It starts again after 24 hours. */
export const timecodeOfFrame = (frame: number, base: TimecodeBase) => {
  const {labelRate, isDropFrame} = base;
  const skipped = skippedOf(base);
  const inTenMinutes = framesInDay(base) / 144;
  const inDay = frame % framesInDay(base);
  const shortMinutes =
    9 * Math.floor(inDay / inTenMinutes) +
    Math.floor(
      Math.max((inDay % inTenMinutes) - skipped, 0) /
        (60 * labelRate - skipped),
    );
  const label = inDay + skipped * shortMinutes;
  const seconds = label / labelRate;
  const [hh, mm, ss, ff] = [
    seconds / 3600,
    (seconds / 60) % 60,
    seconds % 60,
    label % labelRate,
  ].map(part => String(Math.floor(part)).padStart(2, '0'));
  return `${hh}:${mm}:${ss}${isDropFrame ? ';' : ':'}${ff}`;
};

/**
 * Reads a label as editors type it: from the right, with any of `:;.,` or with
 * no marks at all, so that "1:05" and "105" are both 00:00:01:05. Gives nothing
 * for a label that doesn't exist.
 */
export const frameOfTimecode = (text: string, base: TimecodeBase) => {
  const typed = text.trim();
  const parts = /^\d{1,8}$/.test(typed)
    ? typed.split(/(?=(?:\d\d)+$)/)
    : typed.split(/[:;.,]/);
  if (parts.length > 4 || !parts.every(part => /^\d{1,4}$/.test(part))) {
    return undefined;
  }
  const [ff, ss = 0, mm = 0, hh = 0] = parts.map(Number).reverse();
  const skipped = skippedOf(base);
  const isSkipped = mm % 10 !== 0 && ss === 0 && ff < skipped;
  if (ff >= base.labelRate || ss > 59 || mm > 59 || hh > 23 || isSkipped) {
    return undefined;
  }
  const minutes = 60 * hh + mm;
  const shortMinutes = minutes - Math.floor(minutes / 10);
  return (60 * minutes + ss) * base.labelRate + ff - skipped * shortMinutes;
};
