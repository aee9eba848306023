import {phrases} from '../../media/phrase';

export const messages = phrases('specCheck', {
  title: 'Spec Check',
  lockedTitle: 'Will this file be accepted?',
  lockedText:
    'Pro checks a file against a preset or your own delivery sheet, loudness and video levels included.',
  choose: 'Choose a spec to check this file against.',
  earlier: 'Earlier results',
  fromFile: 'New Spec from This File',
  outOfDate: 'Out of date',
  fileChanged: 'Out of date: the file has changed since this check.',
  specChanged: 'Out of date: the spec has changed since this check.',
  specDeleted: 'Out of date: the spec has been deleted since this check.',
  goneTitle: 'This spec has been deleted',
  goneText: 'Go back to choose another.',
  check: 'Check',
  checkAgain: 'Check Again',
  checking: 'Checking…',
  measuring: 'Measuring the whole file…',
  idleTitle: 'Not checked yet',
  idleText: 'The check stopped before it had a result.',
  edit: 'Edit Spec',
  view: 'View Spec',
  exportTitle: 'Export Results',
  checkedAt: 'Checked {date}',
  actual: 'Actual',
  wanted: 'Wanted',
  showAt: 'Show at {time}',
  programme: 'Programme audio',
  programmeTracks:
    'Programme audio: {count, plural, one {track} other {tracks}} {tracks}',
  changeTracks: 'Choose among the {count} tracks',
  programmeHelp:
    'Choose the tracks that are heard together, such as two monos that make a stereo pair.',
  useTracks: 'Check with These Tracks',
});
