import type {TextInputProps} from 'react-native';
import {TextField} from 'react-native-ui-lib';
import {useColors} from '../../helpers/theme';
import {TYPE} from '../Text';
import {useFieldLook} from './fieldLook';
import {Labelled, type LabelledProps} from './Labelled';

type Props = LabelledProps &
  Omit<TextInputProps, 'style' | 'placeholderTextColor'> & {
    /** For a field whose error is shown elsewhere. */
    isWrong?: boolean;
  };

export const TextEntry = ({
  label,
  hint,
  error,
  isWrong = Boolean(error),
  ...input
}: Props) => {
  const look = useFieldLook();
  const colors = useColors();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextField
        accessibilityLabel={label}
        aria-invalid={isWrong}
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={colors.muted}
        {...input}
        fieldStyle={[look.box, isWrong ? look.wrong : undefined]}
        style={[TYPE.body, look.input]}
      />
    </Labelled>
  );
};
