import {writeFile} from 'node:fs/promises';
import {makeSubtitles} from './documents';
import {encode, JPEG, tags} from './encode';
import {DAWN, MORNING, NIGHT, SUNSET} from './scene/hours';
import {filmLake} from './scene/lake';
import {HDR10} from './scene/light';

const FULL_HD = {width: 1920, height: 1080};
const HD = {width: 1280, height: 720};
const CREATED = {creation_time: '2026-06-21T17:42:10Z'};

const BT709 =
  '-vf scale=out_color_matrix=bt709:out_range=tv -pix_fmt yuv420p -color_range tv -colorspace bt709 -color_primaries bt709 -color_trc bt709';
const BT2100 =
  '-vf scale=out_color_matrix=bt2020:out_range=tv -pix_fmt yuv420p10le -color_range tv -colorspace bt2020nc -color_primaries bt2020 -color_trc smpte2084';
const H264 = '-c:v libx264 -preset superfast';
const P3_MONITOR =
  'G(0.265,0.690)B(0.150,0.060)R(0.680,0.320)WP(0.3127,0.3290)L(1000,0.0001)';

const FONT_FILES = [
  '400Regular/AtkinsonHyperlegibleNext_400Regular.ttf',
  '600SemiBold/AtkinsonHyperlegibleNext_600SemiBold.ttf',
].map(file =>
  require.resolve(`@expo-google-fonts/atkinson-hyperlegible-next/${file}`),
);
const CHAPTER_TITLES = ['Casting off', 'Open water', 'The far shore'];
const CHAPTER_SECONDS = 3;

/** An input of plucked notes that climb in fifths through a pentatonic scale. */
const music = (seconds: number) => {
  const voice = (hertz: number, beat: number) => {
    const age = `mod(t,${beat})`;
    const pitch = `${hertz}*pow(2,mod(7*mod(floor(t/${beat}),5),12)/12)`;
    return `0.2*sin(2*PI*${pitch}*${age})*min(1,200*${age})*pow(1-${age}/${beat},2)`;
  };
  const [bass, tune] = [voice(146.83, 1.5), voice(587.33, 0.375)];
  return `-f lavfi -i aevalsrc='0.7*${bass}+0.4*${tune}|0.4*${bass}+0.7*${tune}':s=48000:d=${seconds}`;
};

/** AV1, because that is the HDR10 that Chromium plays on every system. */
export const makeHdrClip = (name: string) =>
  encode(
    filmLake({...FULL_HD, hour: SUNSET, frameCount: 144, grade: HDR10}),
    [
      music(6.006),
      BT2100,
      '-c:v libsvtav1 -preset 12 -crf 24 -g 24',
      `-svtav1-params enable-hdr=1:mastering-display=${P3_MONITOR}:content-light=1000,60`,
      '-c:a aac -b:a 192k -movflags faststart',
      [...tags({title: 'Still Water', ...CREATED}), name],
    ],
    '24000/1001',
  );

export const makeFirstCut = (name: string) =>
  encode(filmLake({...FULL_HD, hour: MORNING, frameCount: 125}), [
    music(5),
    BT709,
    `${H264} -crf 20 -g 25 -c:a pcm_s24le -timecode 10:00:00:00`,
    [...tags({title: 'Morning Sail', ...CREATED}), name],
  ]);

/** The same shot, graded warmer and made for the web. */
export const makeSecondCut = (name: string) =>
  encode(filmLake({...FULL_HD, hour: DAWN, frameCount: 125}), [
    music(5),
    BT709,
    `${H264} -crf 26 -g 50 -c:a aac -b:a 192k -movflags faststart`,
    [...tags({title: 'Morning Sail', ...CREATED}), name],
  ]);

export const makeMkv = async (name: string) => {
  const seconds = CHAPTER_TITLES.length * CHAPTER_SECONDS;
  const chapters = CHAPTER_TITLES.map(
    (title, index) =>
      `[CHAPTER]\nTIMEBASE=${CHAPTER_SECONDS}/1\nSTART=${index}\nEND=${index + 1}\ntitle=${title}\n`,
  );
  await writeFile('chapters.txt', `;FFMETADATA1\n${chapters.join('')}`);
  await makeSubtitles('english.srt');
  await makeSubtitles('french.srt', 'french');
  await encode(
    filmLake({...HD, hour: NIGHT, frameCount: seconds * 24}),
    [
      music(seconds),
      '-i english.srt -i french.srt -i chapters.txt',
      '-map 0 -map 1 -map 1 -map 2 -map 3 -map_chapters 4',
      BT709,
      `${H264} -crf 20 -g 48 -c:a:0 aac -c:a:1 ac3 -ac:a:1 6 -c:s:0 ass -c:s:1 srt`,
      '-disposition:a:0 default',
      FONT_FILES.flatMap(path => ['-attach', path]),
      tags({mimetype: 'font/ttf'}, 't'),
      tags({language: 'eng', title: 'Stereo'}, 'a:0'),
      tags({language: 'eng', title: 'Surround'}, 'a:1'),
      tags({language: 'eng', title: 'English'}, 's:0'),
      tags({language: 'fre', title: 'Français'}, 's:1'),
      [...tags({title: 'Night Crossing', ...CREATED}), name],
    ],
    '24',
  );
};

export const makeSong = (name: string) =>
  encode(filmLake({width: 800, height: 800, hour: SUNSET}), [
    music(30),
    '-map 1 -map 0 -af aecho=0.9:0.9:560:0.35,afade=d=2,afade=t=out:st=26:d=4',
    `${JPEG} -disposition:v attached_pic`,
    tags({comment: 'Cover (front)'}, 'v'),
    tags({title: 'Slack Tide', artist: 'Lakeside Pictures', date: '2026'}),
    [name],
  ]);
