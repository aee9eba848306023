import {writeFile} from 'node:fs/promises';
import {clockText} from '../../media/fields/units';

const DIALOGUE = [
  {english: 'Is that the far shore?', french: "C'est l'autre rive ?"},
  {
    english: 'Not yet. Keep the moon\non your right.',
    french: 'Pas encore. Garde la lune\nà ta droite.',
  },
  {
    english: '[water laps against the hull]',
    french: '[clapotis contre la coque]',
  },
  {
    english: '- The wind is dropping.\n- Then we wait.',
    french: '- Le vent tombe.\n- Alors, on attend.',
  },
  {
    english: '<i>We made land at dawn.</i>',
    french: "<i>Nous avons accosté à l'aube.</i>",
  },
];
const CUE_MS = 1750;

export const makeSubtitles = (
  name: string,
  language: 'english' | 'french' = 'english',
) => {
  const time = (ms: number) => clockText(ms).replace('.', ',');
  const cues = DIALOGUE.map(
    (line, index) =>
      `${index + 1}\n${time(index * CUE_MS + 200)} --> ${time((index + 1) * CUE_MS)}\n${line[language]}\n`,
  );
  return writeFile(name, cues.join('\n'));
};

export const makeNotes = (name: string) =>
  writeFile(
    name,
    `MORNING SAIL: DELIVERY NOTES

Picture
  1920 × 1080, 25 fps, progressive
  BT.709, limited range

Sound
  Stereo, 48 kHz
  −23 LUFS, true peak under −1 dBTP

Changes since v1
  • Warmer grade, with the sun in shot
  • AAC in place of PCM, for the web
  • Index moved to the front

Still to do
  • Check the subtitles marked “Français”
  • Strip the location from the stills
`,
  );

const CALL_SHEET_PAGES = [
  [
    'Day 1: Morning Sail',
    '04:45  Crew call at the jetty',
    '05:30  Wide shot from the shore',
    '09:00  Wrap',
  ],
  [
    'Day 2: Still Water',
    '18:30  Crew call at the jetty',
    '20:50  Sunset, in HDR',
    '23:30  Night Crossing',
  ],
];

export const makeCallSheet = async (name: string) => {
  const {PDF} = await import('@libpdf/core');
  const pdf = PDF.create();
  pdf.setTitle('Call sheet');
  pdf.setAuthor('Lakeside Pictures');
  pdf.setSubject('Two days on the lake');
  for (const lines of CALL_SHEET_PAGES) {
    const page = pdf.addPage({size: 'a4'});
    lines.forEach((line, index) =>
      page.drawText(line, {x: 72, y: 750 - 32 * index, size: index ? 14 : 24}),
    );
  }
  await writeFile(name, await pdf.save());
};

export const makeEmblem = (name: string) =>
  writeFile(
    name,
    `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 240 240">
  <title>Lakeside Pictures</title>
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#1f4274"/>
    <stop offset="1" stop-color="#ffa060"/>
  </linearGradient>
  <clipPath id="disc"><circle cx="120" cy="120" r="104"/></clipPath>
  <circle cx="120" cy="120" r="112" fill="#ffe3c4" stroke="#1b2140" stroke-width="4"/>
  <g clip-path="url(#disc)">
    <path d="M0 0h240v150H0z" fill="url(#sky)"/>
    <circle cx="146" cy="108" r="24" fill="#fff0cf"/>
    <path d="M0 150l68-86 42 52 14-10 26 26 46-42 44 60z" fill="#54466a"/>
    <path d="M68 64l21 26-13-5-8 10-8-10-12 4z" fill="#ffe3c4"/>
    <path d="M0 150h240v90H0z" fill="#0c2438"/>
    <path d="M124 160h44m-38 10h32m-25 10h18" stroke="#ffa060" stroke-width="3"/>
    <path d="M92 134v52H68zm4 10l18 42H96zm-30 46h52l-8 9H72z" fill="#ffe3c4"/>
  </g>
</svg>
`,
  );
