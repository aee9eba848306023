export const SAMPLES = [
  {name: 'Still Water HDR10.mp4', label: 'HDR10'},
  {name: 'Morning Sail v1.mov', label: 'Cut v1'},
  {name: 'Morning Sail v2.mp4', label: 'Cut v2'},
  {name: 'Night Crossing.mkv', label: 'MKV'},
  {name: 'Slack Tide.flac', label: 'Audio'},
  {name: 'Lake at dawn.jpg', label: 'Photo'},
  {name: 'Night Crossing.en.srt', label: 'Subtitles'},
  {name: 'One Day Afloat.cbz', label: 'CBZ'},
  {name: 'Delivery notes.txt', label: 'Text'},
  {name: 'Call sheet.pdf', label: 'PDF'},
  {name: 'Lakeside emblem.svg', label: 'SVG'},
] as const;

export type SampleName = (typeof SAMPLES)[number]['name'];
