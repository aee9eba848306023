import {findVideoAfter} from '../../image/embeddedVideo';
import {
  readExtraPicture,
  readExtraPictures,
  type ExtraPicture,
} from '../../image/jpeg/extraPictures';
import {readSegments} from '../../image/jpeg/segments';
import type {Cleaner, Cleaning} from '../Cleaner';
import type {SurplusKind} from '../Findings';
import {cleanPicture, noteSurplus, unusedBytesOf} from './cleanPicture';
import {readCodedPicture} from './codedPicture';
import {cleanGainMap, withGainMap} from './gainMap';

/** Each thing after the picture is taken to run on to where the next starts. */
const noteWhatFollows = async (
  {file, findings}: Cleaning,
  keptEnds: number[],
  extras: ExtraPicture[],
  keptOffset?: number,
) => {
  const kinds = new Map<number, SurplusKind>();
  keptEnds.forEach(end => kinds.set(end, 'trailer'));
  extras.forEach(({offset, isGainMap}) =>
    kinds.set(offset, isGainMap ? 'gainMap' : 'extraPicture'),
  );
  const videoStart = await findVideoAfter(file, keptEnds[0]);
  kinds.set(videoStart ?? file.sizeBytes, 'video');
  const starts = [...kinds.keys()].sort((a, b) => a - b);
  starts.forEach((start, index) => {
    const end = starts[index + 1] ?? file.sizeBytes;
    findings.drop(kinds.get(start), start === keptOffset ? 0 : end - start);
  });
};

export const cleanJpeg: Cleaner = async cleaning => {
  const {file, findings} = cleaning;
  const main = await readCodedPicture(cleaning, await readSegments(file, 0));
  const {opening, coded} = await cleanPicture(cleaning, main);
  // An editor may leave the index stale, so the next picture is looked at too.
  const extras = [
    ...(await readExtraPictures(file, main.segments)),
    ...(await readExtraPicture(file, main.end)),
  ].filter(({offset}) => offset >= main.end);
  const candidate = extras.find(({isGainMap}) => isGainMap);
  const gainMap =
    candidate && (await cleanGainMap(cleaning, candidate, main.frame));

  noteSurplus(
    main.segments,
    findings,
    gainMap && ['xmp', 'isoGainMap', 'pictureIndex'],
  );
  findings.drop('unused', unusedBytesOf(main));
  await noteWhatFollows(
    cleaning,
    [main.end, gainMap?.end ?? main.end],
    extras,
    gainMap?.offset,
  );
  return gainMap
    ? withGainMap([...opening, ...gainMap.announcements], coded, gainMap.parts)
    : [...opening, ...coded];
};
