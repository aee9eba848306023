import type {Timeline} from '../picture/timeline';
import type {ChangedStretch, Score, VideoScores} from './Comparison';

const NUMBERS_PER_FRAME = 4;

// Compression keeps local means, while a title, a cut or a grade moves them.
const CHANGED_MEAN_SHIFT = 0.01;
const CHANGED_PATCH_SHIFT = 0.06;

/** One frame's numbers, as cpp/compare/Scores.h lays them out. */
const readingAt = (numbers: Float64Array, frame: number) => {
  const at = frame * NUMBERS_PER_FRAME;
  return {
    error: numbers[at] ?? NaN,
    ssim: numbers[at + 1] ?? NaN,
    meanShift: numbers[at + 2],
    patchShift: numbers[at + 3],
  };
};

const psnrOf = (error: number) => -10 * Math.log10(error);

const scoreOf = ({error, ssim}: {error: number; ssim: number}): Score => ({
  psnr: psnrOf(error),
  ssim: Number.isNaN(ssim) ? undefined : ssim,
});

export const pictureScore = (buffer: ArrayBuffer) =>
  scoreOf(readingAt(new Float64Array(buffer), 0));

const stretchesOf = (
  timeline: Timeline,
  psnr: Float64Array,
  isChanged: (index: number) => boolean,
) => {
  const kindAt = (index: number) =>
    Number.isNaN(psnr[index]) ? 'unscored' : isChanged(index) && 'changed';
  const stretches: ChangedStretch[] = [];
  for (let first = 0, last = 0; first < psnr.length; first = ++last) {
    const kind = kindAt(first);
    let lowest = psnr[first];
    while (last + 1 < psnr.length && kindAt(last + 1) === kind) {
      lowest = Math.min(lowest, psnr[++last]);
    }
    if (kind) {
      stretches.push({
        first,
        last,
        startMs: timeline.timeOf(first),
        startTimecode: timeline.timecodeOf(first),
        endTimecode: timeline.timecodeOf(last),
        lowestPsnr: kind === 'changed' ? lowest : undefined,
      });
    }
  }
  return stretches;
};

/** The buffer holds the frames of A from `firstIndex` on. */
export const videoScores = (
  buffer: ArrayBuffer,
  timeline: Timeline,
  firstIndex: number,
): VideoScores => {
  const numbers = new Float64Array(buffer);
  const readingOf = (index: number) => readingAt(numbers, index - firstIndex);
  const psnr = new Float64Array(timeline.frameCount);
  const ssim = new Float64Array(timeline.frameCount);
  const sums = {frames: 0, identical: 0, error: 0, ssim: 0};
  for (let index = 0; index < timeline.frameCount; index++) {
    const reading = readingOf(index);
    psnr[index] = psnrOf(reading.error);
    ssim[index] = reading.ssim;
    if (reading.error >= 0) {
      sums.frames++;
      sums.identical += Number(reading.error === 0);
      sums.error += reading.error;
      sums.ssim += reading.ssim;
    }
  }
  // Where most frames are exact copies, any difference at all is a change.
  const isCopy = sums.identical > sums.frames / 2;
  const isChanged = (index: number) => {
    const {error, meanShift, patchShift} = readingOf(index);
    return isCopy
      ? error > 0
      : meanShift > CHANGED_MEAN_SHIFT || patchShift > CHANGED_PATCH_SHIFT;
  };
  return {
    ...scoreOf({
      error: sums.error / sums.frames,
      ssim: sums.ssim / sums.frames,
    }),
    timeline,
    comparedFrames: sums.frames,
    series: {psnr, ssim},
    changes: stretchesOf(timeline, psnr, isChanged),
  };
};
