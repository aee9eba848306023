import {useNavigator} from '../services/context';
import type {ProFeature} from '../services/proFeatures';
import {selectIsPro} from '../store/entitlement';
import {useStored} from '../store/hooks';

/** The one gate for Pro. With no feature, nothing is locked. */
export const useGate = (feature: ProFeature | undefined) => {
  const navigator = useNavigator();
  const isPro = useStored(selectIsPro);
  const isLocked = feature !== undefined && !isPro;
  const openUpgrade = () => navigator.showSheet('Upgrade', {feature});
  return {
    isLocked,
    openUpgrade,
    /** The action itself for Pro, and the way to Upgrade for anyone else. */
    guard: (action: () => void) => (isLocked ? openUpgrade : () => action()),
  };
};
