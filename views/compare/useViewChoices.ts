import {useState} from 'react';
import {useGate} from '../../helpers/useGate';
import {otherSide, type Side} from './sides';

export const MODES = ['wipe', 'sideBySide', 'ab', 'difference'] as const;
export const TABS = ['files', 'scores', 'metadata'] as const;

interface Choices {
  mode: (typeof MODES)[number];
  /** The side that A/B shows. */
  shown: Side;
  gain: number;
  tab: (typeof TABS)[number];
  isPictureOnly: boolean;
}

/** How the two are looked at. It outlasts a change of files. */
export const useViewChoices = () => {
  const {isLocked} = useGate('differences');
  const [choices, setChoices] = useState<Choices>({
    mode: 'wipe',
    shown: 'a',
    gain: 4,
    tab: 'files',
    isPictureOnly: false,
  });
  return {
    ...choices,
    mode: isLocked && choices.mode === 'difference' ? 'wipe' : choices.mode,
    isLocked,
    change: (changes: Partial<Choices>) =>
      setChoices(known => ({...known, ...changes})),
    swapShown: () =>
      setChoices(known => ({...known, shown: otherSide(known.shown)})),
  };
};

export type ViewChoices = ReturnType<typeof useViewChoices>;
