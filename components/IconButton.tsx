import {StyleSheet, View} from 'react-native';
import {RADIUS, type ColorToken} from '../helpers/theme';
import {useAction, type Action} from './Action';
import {Icon, type IconName} from './icons/Icon';
import {OnMark} from './OnMark';
import {Touchable} from './Touchable';

interface Props extends Action {
  icon: IconName;
  color?: ColorToken;
  size?: number;
}

export const IconButton = ({color, size = 22, ...action}: Props) => {
  const {isLocked, control} = useAction(action);
  return (
    <Touchable {...control} style={look.button}>
      <Icon
        name={action.icon}
        size={size}
        color={action.isOn ? 'accent' : color}
      />
      {action.isOn && <OnMark />}
      {isLocked && (
        <View style={look.lock}>
          <Icon name="lock" size={12} color="muted" />
        </View>
      )}
    </Touchable>
  );
};

const look = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  lock: {position: 'absolute', top: 4, right: 0},
});
