import type {LineFault, SubtitleMeta} from '../model/documents';
import type {PhraseMaker} from '../phrase';

const MAX_QUOTED_CHARACTERS = 80;

export type CueList = Pick<SubtitleMeta, 'cues' | 'faults'>;

/** CR CR LF is what converting a Windows file to Windows again leaves. */
export const trimmedLinesOf = (text: string) =>
  text.split(/\r?\r?\n|\r/).map(line => line.trim());

export const faultAt = (
  line: number,
  reason: PhraseMaker,
  text: string,
): LineFault => ({
  line,
  reason: reason({
    text: Array.from(text.slice(0, MAX_QUOTED_CHARACTERS * 2))
      .slice(0, MAX_QUOTED_CHARACTERS)
      .join(''),
  }),
});

/** `clock` captures hours, minutes, seconds and a decimal fraction. */
export const millisecondsOf = (text: string, clock: RegExp) => {
  const found = clock.exec(text);
  if (!found) {
    return undefined;
  }
  const minutes = Number(found[1] ?? 0) * 60 + Number(found[2]);
  const seconds = Number(`${found[3]}.${found[4] ?? 0}`);
  return minutes * 60000 + Math.round(seconds * 1000);
};
