import {phrases} from '../../media/phrase';

export const messages = phrases('subtitleDetail', {
  cues: 'Cues',
  problems: 'Problems',
  searchCues: 'Search cues',
  searchProblems: 'Search problems',
  timing: '{start} – {end}',
  seconds: '{seconds} s',
  tooFast: '{flag}: {speed} characters/s',
  line: 'Line {line}',
  noCuesTitle: 'No cues',
  noCuesText: 'This file holds no cue that can be read.',
  noProblemsTitle: 'No problems found',
  noProblemsText:
    'No cue is malformed, overlaps another, has zero length or is too fast to read.',
  skipped:
    "{count, plural, one {One cue can't be read and is} other {{number} cues can't be read and are}} left out. Problems gives the line.",
});
