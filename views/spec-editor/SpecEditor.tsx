import {ItemScreen} from '../../components/ItemScreen';
import {isPreset} from '../../media/delivery/presets';
import {rulesOfReport} from '../../media/delivery/rulesOfReport';
import {splitExtension} from '../../media/fileName';
import type {ScreenParams} from '../../services/Navigator';
import {useStored} from '../../store/hooks';
import {selectSpec} from '../../store/specs';
import {EditorForm} from './EditorForm';
import {PresetScreen} from './PresetScreen';

export const SpecEditor = ({
  specId,
  fromItemId,
}: ScreenParams['SpecEditor']) => {
  const saved = useStored(state => selectSpec(state, specId));
  if (fromItemId !== undefined) {
    return (
      <ItemScreen itemId={fromItemId}>
        {({item, report}) => (
          <EditorForm
            start={{
              name: splitExtension(item.displayName).stem,
              rules: rulesOfReport(report),
            }}
          />
        )}
      </ItemScreen>
    );
  }
  return saved && isPreset(saved.id) ? (
    <PresetScreen preset={saved} />
  ) : (
    <EditorForm saved={saved} start={saved ?? {name: '', rules: []}} />
  );
};
