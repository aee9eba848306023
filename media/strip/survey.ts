import type {OpenFile} from '../core/Core';
import {Failure} from '../failure';
import {readStructure} from '../image/formats';
import {imageMetaOf, type ImageFacts} from '../image/imageMeta';
import {turnOf} from '../image/orientation';
import {profileOf} from '../image/statedColor';
import type {JobOptions} from '../job';
import type {Cleaning} from './Cleaner';
import {cleanGif} from './cleanGif';
import {Findings, type NeededKind, type Surplus} from './Findings';
import {cleanHeif} from './heif/cleanHeif';
import {cleanJpeg} from './jpeg/cleanJpeg';
import {messages} from './messages';
import {cleanPng} from './png/cleanPng';
import {cleanTiff} from './tiff/cleanTiff';
import {cleanWebp} from './webp/cleanWebp';

const CLEANERS = {
  jpeg: cleanJpeg,
  png: cleanPng,
  webp: cleanWebp,
  gif: cleanGif,
  heif: cleanHeif,
  tiff: cleanTiff,
};

/** All that a photo's file holds. */
export interface Contents {
  sizeBytes: number;
  image: ImageFacts;
  needed: NeededKind[];
  surplus: Surplus[];
}

export type SurveyOptions = JobOptions & Pick<Cleaning, 'measureScan'>;

/** Goes through a whole file, and gives its contents and the parts of a clean copy. */
export const survey = async (opened: OpenFile, options: SurveyOptions) => {
  const structure = await readStructure(opened, options);
  const image = await imageMetaOf(structure);
  if (image.colorModel === 'raw') {
    throw new Failure(messages.raw({format: image.format}));
  }
  const findings = new Findings();
  const parts = await CLEANERS[structure.container]({
    file: structure.file,
    turn: turnOf(image.orientation),
    profile: profileOf(structure, image),
    findings,
    measureScan: options.measureScan,
  });
  const traits: [NeededKind, unknown][] = [
    ['transparency', image.hasAlpha],
    ['animation', image.frameCount],
    ['pages', image.pageCount],
  ];
  traits.forEach(([kind, isPresent]) => isPresent && findings.needed.add(kind));
  const contents: Contents = {
    sizeBytes: opened.sizeBytes,
    image,
    needed: [...findings.needed],
    surplus: findings.surplus,
  };
  return {contents, parts, treatment: findings.treatment, file: structure.file};
};
