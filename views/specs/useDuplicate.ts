import {useTranslate} from '../../helpers/useTranslate';
import type {Spec} from '../../media/delivery/DeliverySpec';
import {useNavigator} from '../../services/context';
import {useStoreDispatch} from '../../store/hooks';
import {specSaved} from '../../store/specs';
import {messages} from './messages';

/** Saves a copy of a spec or a preset, and opens it in the editor. */
export const useDuplicate = (spec: Spec) => {
  const t = useTranslate();
  const navigator = useNavigator();
  const dispatch = useStoreDispatch();
  return () => {
    const name = t(messages.copyName({name: spec.name}));
    const {payload} = dispatch(specSaved({...spec, id: undefined, name}));
    navigator.push('SpecEditor', {specId: payload.id});
  };
};
