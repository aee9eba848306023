import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Button as BaseButton} from 'react-native-ui-lib';
import {RADIUS, TOUCH_SIZE, useColors} from '../helpers/theme';
import {useAction, type Action} from './Action';
import {Icon} from './icons/Icon';
import {Text} from './Text';

const KINDS = {
  primary: {ink: 'onAccent', ground: 'accent', edge: 'accent'},
  secondary: {ink: 'ink', ground: undefined, edge: 'outline'},
  plain: {ink: 'accent', ground: undefined, edge: undefined},
  danger: {ink: 'fail', ground: undefined, edge: 'fail'},
} as const;

interface Props extends Action {
  kind?: keyof typeof KINDS;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({kind = 'secondary', style, ...action}: Props) => {
  const colors = useColors();
  const {isLocked, control} = useAction(action);
  const {ink, ground, edge} = KINDS[kind];
  const paint = {
    backgroundColor: ground ? colors[ground] : 'transparent',
    borderColor: edge ? colors[edge] : 'transparent',
  };
  return (
    <BaseButton
      {...control}
      style={[look.button, paint, control.disabled && look.disabled, style]}>
      {action.icon && <Icon name={action.icon} size={18} color={ink} />}
      <Text variant="strong" color={ink} style={look.label}>
        {action.label}
      </Text>
      {isLocked && <Icon name="lock" size={14} color={ink} />}
    </BaseButton>
  );
};

const look = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  disabled: {opacity: 0.45},
});
