import {zipSync, type Zippable} from 'fflate';
import {readFile, writeFile} from 'node:fs/promises';
import {encode, JPEG} from './encode';
import {DAWN, MORNING, NIGHT, SUNSET} from './scene/hours';
import {filmLake} from './scene/lake';

const COMIC_INFO = `<?xml version="1.0" encoding="utf-8"?>
<ComicInfo>
  <Title>One Day Afloat</Title>
  <Series>Lakeside</Series>
  <Number>1</Number>
  <Year>2026</Year>
</ComicInfo>
`;

const INK_AND_GUTTER = 'pad=iw+8:ih+8:4:4:black,pad=iw+20:ih+20:10:10:white';

/** A wide panel over close views of the peak and the sun. */
const PAGE_LAYOUT = [
  'format=rgb24,split=3[wide][peak][sun]',
  `[wide]scale=748:420,${INK_AND_GUTTER}[top]`,
  `[peak]crop=360:600:110:20,${INK_AND_GUTTER}[left]`,
  `[sun]crop=360:600:560:110,${INK_AND_GUTTER}[right]`,
  '[left][right]hstack[bottom]',
  '[top][bottom]vstack,pad=iw+40:ih+60:20:30:white',
].join(';');

export const makeComic = async (name: string) => {
  const entries: Zippable = {'ComicInfo.xml': Buffer.from(COMIC_INFO)};
  for (const [index, hour] of [DAWN, MORNING, SUNSET, NIGHT].entries()) {
    const page = `page-${index + 1}.jpg`;
    await encode(filmLake({width: 1280, height: 720, hour}), [
      `-filter_complex ${PAGE_LAYOUT} ${JPEG} ${page}`,
    ]);
    entries[page] = await readFile(page);
  }
  await writeFile(name, zipSync(entries));
};
