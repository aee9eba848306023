import {phrases} from '../phrase';

export const messages = phrases('delivery', {
  pass: 'Pass',
  fail: 'Fail',
  na: 'N/A',
  advice: 'Advice',
  error: 'Error',
  because: '{error}. {cause}',
  unchecked: 'Not checked',
  nothingChecked: 'Nothing could be checked',
  failedCount: '{count} failed',
  passedCount: '{count} passed',
  naCount: '{count} n/a',
  missedOne: '1 recommendation missed',
  missedCount: '{count} recommendations missed',

  list: '{first}, {next}',
  either: '{first} or {next}',
  min: 'at least {value}',
  max: 'at most {value}',
  range: 'from {min} to {max}',
  wanted: 'wanted {value}',
  recommended: 'recommended {value}',
  at: 'At {time}',

  videoTrack: 'Video track {tracks} of {count}',
  audioTrack: 'Audio track {tracks} of {count}',
  audioTracks: 'Audio tracks {tracks} of {count}',
  subtitleTrack: 'Subtitle track {tracks} of {count}',
  dataTrack: 'Data track {tracks} of {count}',
  videoMissing: 'The file has no video.',
  audioMissing: 'The file has no sound.',
  subtitleMissing: 'The file has no subtitle track.',
  dataMissing: 'The file has no data track.',
  absent: 'The file does not state this.',
  soundJudged: 'The sound, as there is no video',
  photoJudged: 'The photo, upright',
  upright: 'As shown upright.',
});

export const qualified = phrases('ruleLabel', {
  video: '{label} (video)',
  hdr: '{label} (HDR)',
  audio: '{label} (audio)',
  subtitleTrack: '{label} (subtitles)',
  dataTrack: '{label} (data)',
  measured: '{label} (measured)',
  image: '{label} (image)',
  subtitle: '{label} (subtitle file)',
  archive: '{label} (archive)',
  text: '{label} (text)',
  pdf: '{label} (PDF)',
  svg: '{label} (SVG)',
});

export const problems = phrases('specProblem', {
  noValue: 'Enter a value.',
  notANumber: '“{typed}” is not a number. Write it like {example}.',
  noUnit: '“{typed}” needs a unit. Write it like {example}.',
  negative: 'This cannot be negative.',
  positiveLoudness: 'Loudness is below zero. Write it like {example}.',
  notAChoice: '“{typed}” is not one of {choices}.',
  hasProfile:
    '“{typed}” also names a profile. Give only the codec here, and add a rule on the profile.',
  notOneValue: 'This takes one value. For a list, use “in”.',
  notAPair: 'A range takes a minimum and a maximum.',
  minAboveMax: 'The minimum is above the maximum.',
  unknownOperator: '“op” must be one of {choices}.',
  adviceNotBoolean: '“advice” must be true or false.',
  unknownField: 'There is no such field.',
  nearField: 'There is no such field. Did you mean {choices}?',
  notARule: 'Rule {number} needs a “field”, an “op” and a “value”.',
  inRule: 'Rule {number} ({field}): {problem}',
  notJson:
    'This is not a spec file. It should be JSON with “name” and “rules”.',
  brokenJson: 'This is not valid JSON: {detail}',
  noName: '“name” is missing. Give the spec a name.',
  noRules: '“rules” must be a list.',
  tooManyRules: '“rules” can hold at most {limit} rules.',
});

export const presetWords = phrases('preset', {
  youtubeSdrSource:
    'YouTube Help, recommended upload encoding settings (support.google.com/youtube/answer/1722171).',
  youtubeSdrLimits:
    'Edit lists, B-frames, closed GOPs, and the bitrates, which depend on size, frame rate and channels.',
  youtubeHdrSource:
    'YouTube Help, uploading HDR videos (support.google.com/youtube/answer/7126552), and github.com/YouTubeHDR/hdr_metadata.',
  youtubeHdrLimits:
    'Whether the picture was graded as it is tagged. YouTube needs all three colour tags, so treat an n/a among them as a fault.',
  instagramSource:
    'Instagram’s publishing API, as quoted by Ayrshare and Circleboom. They disagree on the size limit: 300 MB or 1 GB.',
  instagramLimits:
    'Edit lists, closed GOPs and the recommended 128 kb/s of sound. Posting from the app has other limits.',
  tiktokSource:
    'Copies of TikTok’s media transfer guide for its posting API (developers.tiktok.com).',
  tiktokLimits:
    'The length that your own account may post. Posting from the app has other limits.',
  podcastsSource:
    'Apple Podcasts audio requirements for RSS feeds (podcasters.apple.com/support/893-audio-requirements).',
  podcastsLimits:
    'Bitrates, artwork, and the separate formats for subscriber audio.',
  r128Source:
    'EBU R 128, version 4, with its ±0.2 LU for quality control (tech.ebu.ch/publications/r128).',
  r128Limits:
    'Line-up tone is measured as part of the programme. The wider ±1 LU for production is not applied.',
  proresSource:
    'There is no single standard. This follows a summary of the Apple store’s HD television deliveries (filmtechapp.com).',
  proresLimits:
    'The container, the sound’s format and track order, and whether the field order is tagged. Colour must be tagged, so treat an n/a there as a fault.',
});
