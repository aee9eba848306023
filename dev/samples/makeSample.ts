import {mkdtempSync, renameSync, rmSync} from 'node:fs';
import {basename} from 'node:path';
import type {SampleName} from './catalog';
import {makeComic} from './comic';
import {makeCallSheet, makeEmblem, makeNotes, makeSubtitles} from './documents';
import {makePhoto} from './photo';
import {
  makeFirstCut,
  makeHdrClip,
  makeMkv,
  makeSecondCut,
  makeSong,
} from './recordings';

/** Each writes its sample, and whatever that is made of, to the working folder. */
const MAKERS: Record<SampleName, (name: string) => Promise<void>> = {
  'Still Water HDR10.mp4': makeHdrClip,
  'Morning Sail v1.mov': makeFirstCut,
  'Morning Sail v2.mp4': makeSecondCut,
  'Night Crossing.mkv': makeMkv,
  'Slack Tide.flac': makeSong,
  'Lake at dawn.jpg': makePhoto,
  'Night Crossing.en.srt': makeSubtitles,
  'One Day Afloat.cbz': makeComic,
  'Delivery notes.txt': makeNotes,
  'Call sheet.pdf': makeCallSheet,
  'Lakeside emblem.svg': makeEmblem,
};

const main = async (path: string) => {
  const name = basename(path) as SampleName;
  const draftFolder = mkdtempSync(`${path}-draft-`);
  process.chdir(draftFolder);
  try {
    await MAKERS[name](name);
    renameSync(name, path);
  } finally {
    rmSync(draftFolder, {recursive: true});
  }
};

main(process.argv[2]);
