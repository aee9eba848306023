import {Failure} from '../failure';
import type {JobOptions} from '../job';
import {messages as pictureMessages} from '../picture/messages';
import type {ComparisonFacts, Shift} from './Comparison';
import {frameMatcher} from './matchTimes';
import {messages} from './messages';
import {videoScores} from './scores';
import type {Side} from './Side';

/** Scores each frame of A against the frame of B that is showing then. */
export const scoreSides = async (
  [a, b]: Side[],
  facts: ComparisonFacts,
  {offsetFrames, ...options}: Shift & JobOptions = {},
) => {
  const unreadable = facts.a.color.unreadable ?? facts.b.color.unreadable;
  if (unreadable) {
    throw new Failure(unreadable);
  }
  const [ofA, ofB] = await Promise.all([a.exactIndex(), b.exactIndex()]);
  if (!ofA || !ofB) {
    throw new Failure(pictureMessages.noVideo());
  }
  const match = frameMatcher(ofA.timeline, ofB.timeline, offsetFrames);
  const places: number[] = [];
  let firstIndex: number | undefined;
  for (let indexOfA = 0; indexOfA < ofA.timeline.frameCount; indexOfA++) {
    const {index, isOutside} = match(indexOfA);
    if (!isOutside) {
      firstIndex ??= indexOfA;
      places.push(ofA.placeOf(indexOfA), ofB.placeOf(index));
    }
  }
  if (firstIndex === undefined) {
    throw new Failure(messages.noOverlap());
  }
  const [fileA, fileB] = await Promise.all(
    [a, b].map(side => side.withFrame(0, async ({reader}) => reader.file)),
  );
  const {buffers} = await fileA.run(
    'scoreVideos',
    {
      otherHandle: fileB.handle,
      place: facts.place,
      by: ofA.by,
      otherBy: ofB.by,
    },
    {...options, bytes: new Uint8Array(Float64Array.from(places).buffer)},
  );
  return videoScores(buffers[0], ofA.timeline, firstIndex);
};
