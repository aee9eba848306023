import {useMemo, useState} from 'react';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import type {Size} from '../../media/model/picture';
import {
  SCOPE_KINDS,
  type ScopeKind,
  type ScopeOptions,
} from '../../media/scopes/Scopes';
import {useStored} from '../../store/hooks';
import {selectSettings} from '../../store/settings';

export type Channels = Required<ScopeOptions>['channels'];

type Arrangement = 'single' | 'grid' | 'column';

const arrangementIn = ({width, height}: Size): Arrangement => {
  if (width >= 560 && height >= 620) {
    return 'grid';
  }
  return height >= 860 ? 'column' : 'single';
};

/** What the person has chosen in a `ScopePanel`, as `options` for a reading. */
export const useScopeChoices = (only?: ScopeKind) => {
  const {defaultScope} = useStored(selectSettings);
  const [kind, setKind] = useState(only ?? defaultScope);
  const [channels, setChannels] = useState<Channels>('luma');
  const [intensity, setIntensity] = useState(0.5);
  const [magnification, setMagnification] = useState(1);
  const [size, onLayout] = useLayoutSize();
  const arrangement: Arrangement =
    size && !only ? arrangementIn(size) : 'single';
  const options = useMemo(() => {
    const others = SCOPE_KINDS.filter(other => other !== kind);
    const kinds = arrangement === 'single' ? [kind] : [kind, ...others];
    return {kinds, channels, intensity};
  }, [arrangement, kind, channels, intensity]);
  return {
    options,
    arrangement,
    isLone: only !== undefined,
    magnification,
    setMagnification,
    setKind,
    setChannels,
    setIntensity,
    onLayout,
  };
};

export type ScopeChoices = ReturnType<typeof useScopeChoices>;
