import {TextInput, View, type StyleProp, type ViewStyle} from 'react-native';
import {useColors} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {IconButton} from '../IconButton';
import {Icon} from '../icons/Icon';
import {messages} from '../messages';
import {TYPE} from '../Text';
import {useFieldLook} from './fieldLook';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  style?: StyleProp<ViewStyle>;
}

export const SearchField = ({label, value, onChange, style}: Props) => {
  const t = useTranslate();
  const look = useFieldLook();
  const colors = useColors();
  return (
    <View style={[look.box, look.leadingIcon, style]}>
      <Icon name="search" size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={[TYPE.body, look.input, look.fill]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          size={16}
          label={t(messages.clearSearch())}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};
