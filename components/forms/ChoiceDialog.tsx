import {View} from 'react-native';
import {Dialog} from '../Dialog';
import {ListRow} from '../ListRow';
import type {ChoiceProps} from './Option';

export const ChoiceDialog = <Value,>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & {onClose(): void}) => (
  <Dialog title={label} onClose={onClose}>
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <ListRow
          key={index}
          label={option.label}
          detail={option.detail}
          choice={{role: 'radio', isChosen: option.value === value}}
          onPress={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  </Dialog>
);
