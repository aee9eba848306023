import {phrases} from '../../media/phrase';

export const messages = phrases('player', {
  play: 'Play',
  pause: 'Pause',
  back: '{unit, select, frame {Previous frame} other {Back {seconds} seconds}}',
  forward:
    '{unit, select, frame {Next frame} other {Forward {seconds} seconds}}',
  position: 'Position',
  frame: 'Frame {index}',
  frameOf: 'Frame {index} / {last}',
  timeOf: 'of {duration}',
  rate: '{rate}×',
  mute: 'Mute',
  audioTrack: 'Audio track',
  defaultTrack: 'Default track',
  defaultTrackOnly:
    "This device's player can't switch between the audio tracks of this file.",
  leaveFullScreen: 'Leave full screen',
  openPlayer: 'Open Player',

  goTo: 'Go to',
  goToLabel: '{time} {detail}, go to',
  goToField: '{unit, select, frame {Timecode} other {Time}}',
  goToRange: 'From {first} to {last}',
  goToWrong:
    'Enter a {unit, select, frame {timecode} other {time}} from {first} to {last}.',
  go: 'Go',
  chapters: 'Chapters',
  nearChapters: 'Nearby chapters',

  picture: 'Picture of {name}',
  opening: 'Opening the video…',
  noPicture: "Nitpick can't decode this video. {reason}",
  noSound: "No sound: this device can't play it",
  toneMapped: 'Tone-mapped preview',
  notPlayable: 'This file has no video or sound to play.',

  cover: 'Cover art',
  audioWaveform: 'Audio waveform',
  readingWaveform: 'Reading the waveform…',
  noWaveform: "The waveform can't be drawn. {reason}",

  falseColor: 'False Colour',
  exposureKey: 'False colour key',
  below: 'under {to}',
  between: '{from}–{to}',
  above: 'from {from}',

  pixel: 'Pixel',
  pixelPlace: '{bitDepth}-bit pixel',
  ycbcr: 'Y′CbCr',
  rgb: 'RGB',
  alpha: 'Alpha',
  luma: 'Luma',
  light: 'Luminance',

  bitrate: 'Bitrate',
  bitrateChart: 'Bitrate over time',
  bitratePeak: 'Video, peak {peak}',
  keyframes: '{count, plural, one {# keyframe} other {# keyframes}}',
  readingPackets: 'Reading the packets…',
  noBitrate: "This video's frames have no times, so there is nothing to plot.",
});
