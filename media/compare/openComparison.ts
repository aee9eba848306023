import type {PairParams} from '../core/compareOperations';
import type {Core} from '../core/Core';
import {Failure} from '../failure';
import type {Picture} from '../model/picture';
import type {PictureReader} from '../picture/PictureReader';
import type {
  ComparedFile,
  Comparison,
  ComparisonFacts,
  Layer,
  PairOptions,
} from './Comparison';
import {comparisonFacts} from './comparisonFacts';
import {frameMatcher} from './matchTimes';
import {pictureScore} from './scores';
import {scoreSides} from './scoreSides';
import {openSide, refusalOf, type Side} from './Side';

const momentOfB = (
  {a, b}: ComparisonFacts,
  timeMs: number,
  offsetFrames?: number,
) => {
  if (!a.timeline || !b.timeline) {
    return {timeMs, isOutside: false};
  }
  const match = frameMatcher(a.timeline, b.timeline, offsetFrames);
  const {index, isOutside} = match(a.timeline.indexAt(timeMs));
  return {timeMs: b.timeline.timeOf(index), isOutside};
};

const drawLayer = async (
  layer: Layer,
  {draw, file}: PictureReader,
  pair: PairParams,
  {size, crop, gain = 1, signal}: PairOptions,
): Promise<Picture> => {
  if (layer === 'a') {
    return draw({size, crop, signal});
  }
  const {result, buffers} = await file.run(
    layer === 'b' ? 'drawFitted' : 'drawDifference',
    {...pair, size, crop, gain},
    {signal},
  );
  return {...result, rgba: buffers[0]};
};

const closeBoth = async (sides: Side[]) => {
  await Promise.all(sides.map(side => side.close()));
};

/** Returns at once. It throws if `refusalOf` has something to say. */
export const openComparison = (
  core: Core,
  ...files: [ComparedFile, ComparedFile]
): Comparison => {
  const refusal = refusalOf(...files.map(({report}) => report));
  if (refusal) {
    throw new Failure(refusal);
  }
  const openBoth = () => files.map(file => openSide(core, file));
  const [a, b] = openBoth();

  const facts: Comparison['facts'] = async ({isExact} = {}) => {
    const [ofA, ofB] = await Promise.all([a.facts(), b.facts()]);
    return isExact
      ? Promise.all([a.exactIndex(), b.exactIndex()]).then(() => facts())
      : comparisonFacts(ofA, ofB);
  };

  const pairAt: Comparison['pairAt'] = async (timeMs, options = {}) => {
    const {layers = [], offsetFrames, withScore, signal} = options;
    const known = await facts();
    // B follows the frame that A really shows, which may be a keyframe.
    return a.withFrame(
      timeMs,
      shownA => {
        const moment = momentOfB(
          known,
          shownA.stamp?.timeMs ?? 0,
          offsetFrames,
        );
        return b.withFrame(
          moment.timeMs,
          async shownB => {
            const {reader} = shownA;
            const pair = {
              otherHandle: shownB.reader.file.handle,
              place: known.place,
            };
            const canScore =
              !moment.isOutside &&
              [shownA, shownB].every(
                shown => !shown.isMissing && !shown.reader.color.unreadable,
              );
            const [pictures, scored] = await Promise.all([
              Promise.all(
                layers.map(layer => drawLayer(layer, reader, pair, options)),
              ),
              withScore && canScore
                ? reader.file.run('scorePictures', pair, {signal})
                : undefined,
            ]);
            return {
              pictures: Object.fromEntries(
                layers.map((layer, i) => [layer, pictures[i]]),
              ),
              stamps: {a: shownA.stamp, b: shownB.stamp},
              isOutsideB: moment.isOutside,
              score: scored && pictureScore(scored.buffers[0]),
            };
          },
          {signal},
        );
      },
      options,
    );
  };

  return {
    facts,
    pairAt,
    scoreVideos: async options => {
      const known = await facts();
      if (options?.holdsPairs) {
        return scoreSides([a, b], known, options);
      }
      const sides = openBoth();
      return scoreSides(sides, known, options).finally(() => closeBoth(sides));
    },
    close: () => closeBoth([a, b]),
  };
};
