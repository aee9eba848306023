import {useTranslate} from '../../helpers/useTranslate';
import {PRESETS} from '../../media/delivery/presets';
import {useStored} from '../../store/hooks';
import {selectSpecs} from '../../store/specs';
import {Select} from '../forms/Select';
import {messages} from './messages';
import {specSize} from './specSize';

interface Props {
  specId: string | undefined;
  onChange(specId: string | undefined): void;
}

/** A field for choosing a saved spec, a preset or none. */
export const SpecPicker = ({specId, onChange}: Props) => {
  const t = useTranslate();
  const options = [...useStored(selectSpecs), ...PRESETS].map(spec => ({
    value: spec.id,
    label: spec.name,
    detail: t(specSize(spec)),
  }));
  return (
    <Select
      label={t(messages.spec())}
      options={[{value: undefined, label: t(messages.noSpec())}, ...options]}
      value={specId}
      onChange={onChange}
    />
  );
};
