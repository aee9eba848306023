import {findVideoAfter} from '../../image/embeddedVideo';
import {
  readExtraPicture,
  readExtraPictures,
} from '../../image/jpeg/extraPictures';
import {readSegments} from '../../image/jpeg/segments';
import type {Cleaner} from '../Cleaner';
import type {SurplusKind} from '../Findings';
import {cleanPicture, noteSurplus, unusedBytesOf} from './cleanPicture';
import {readCodedPicture} from './codedPicture';
import {cleanGainMap, withGainMap} from './gainMap';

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
  const gainMap = candidate && (await cleanGainMap(cleaning, candidate));

  noteSurplus(
    main.segments,
    findings,
    gainMap && ['xmp', 'isoGainMap', 'pictureIndex'],
  );
  findings.drop('unused', unusedBytesOf(main));
  // What follows the picture, by where it starts. Each runs on to the next.
  const stretches = new Map<number, SurplusKind | undefined>([
    [main.end, 'trailer'],
  ]);
  stretches.set(gainMap?.end ?? main.end, 'trailer');
  for (const {offset, isGainMap} of extras) {
    const isKept = offset === gainMap?.offset;
    stretches.set(
      offset,
      isKept ? undefined : isGainMap ? 'gainMap' : 'extraPicture',
    );
  }
  stretches.set(
    (await findVideoAfter(file, main.end)) ?? file.sizeBytes,
    'video',
  );
  [...stretches]
    .sort(([a], [b]) => a - b)
    .forEach(([start, kind], index, all) => {
      if (kind) {
        findings.drop(kind, (all[index + 1]?.[0] ?? file.sizeBytes) - start);
      }
    });

  return gainMap
    ? withGainMap([...opening, ...gainMap.announcements], coded, gainMap.parts)
    : [...opening, ...coded];
};
