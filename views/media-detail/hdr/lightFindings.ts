import type {Measured} from '../../../media/model/measured';
import type {Phrase} from '../../../media/phrase';
import {messages} from './messages';

export const LIGHT_LEVELS = ['maxCLL', 'maxFALL'] as const;

/** Well clear of the 1% that separates two 10-bit PQ codes. */
const TOLERANCE_PERCENT = 5;

type Levels = Pick<Measured, (typeof LIGHT_LEVELS)[number]>;

interface Finding {
  tone: 'pass' | 'info' | 'caution';
  words: Phrase;
}

/** Holds what the file declares against what is in it. */
export const lightFindings = (
  declared: Levels,
  measured: Levels,
): Finding[] => {
  const gaps = LIGHT_LEVELS.flatMap(key => {
    const [stated, found] = [declared[key], measured[key]];
    return stated && found !== undefined
      ? {key, gap: (100 * (found - stated)) / stated}
      : [];
  });
  const findings = gaps
    .filter(({gap}) => Math.abs(gap) > TOLERANCE_PERCENT)
    .map(({key, gap}): Finding => {
      const values = {
        key,
        name: messages[key](),
        percent: Math.round(Math.abs(gap)),
      };
      return gap > 0
        ? {tone: 'caution', words: messages.brighter(values)}
        : {tone: 'info', words: messages.dimmer(values)};
    });
  return gaps.length > 0 && findings.length === 0
    ? [{tone: 'pass', words: messages.agrees({percent: TOLERANCE_PERCENT})}]
    : findings;
};
