import {useState} from 'react';
import {Icon} from '../icons/Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {ChoiceDialog} from './ChoiceDialog';
import {useFieldLook} from './fieldLook';
import {Labelled, type LabelledProps} from './Labelled';
import type {ChoiceProps} from './Option';

/** A labelled field whose choices open in a dialog. */
export const Select = <Value,>({
  label,
  accessibilityLabel = label ?? '',
  hint,
  error,
  ...choice
}: Omit<ChoiceProps<Value>, 'label'> &
  LabelledProps & {accessibilityLabel?: string}) => {
  const look = useFieldLook();
  const [isOpen, setOpen] = useState(false);
  const shown =
    choice.options.find(({value}) => value === choice.value)?.label ?? '';
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${accessibilityLabel}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[look.box, look.padded, error ? look.wrong : undefined]}>
        <Text style={look.fill}>{shown}</Text>
        <Icon name="down" size={14} color="muted" />
      </Touchable>
      {isOpen && (
        <ChoiceDialog
          {...choice}
          label={accessibilityLabel}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
};
