import {View} from 'react-native';
import {RADIUS, themedLook} from '../../helpers/theme';
import {useAction, type Action} from '../Action';
import {Icon} from '../icons/Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import type {ChoiceProps} from './Option';

const Segment = ({isChosen, ...action}: Action & {isChosen: boolean}) => {
  const look = useLook();
  const {isLocked, control} = useAction(action);
  return (
    <Touchable
      {...control}
      role="radio"
      aria-checked={isChosen}
      style={[look.segment, isChosen && look.chosen]}>
      <Text variant="label" color={isChosen ? 'ground' : 'ink'}>
        {action.label}
      </Text>
      {isLocked && <Icon name="lock" size={12} color="accent" />}
    </Touchable>
  );
};

/** A few choices side by side. Its label is for screen readers. */
export const Segments = <Value,>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) => {
  const look = useLook();
  return (
    <View role="radiogroup" aria-label={label} style={look.segments}>
      {options.map(option => (
        <Segment
          key={option.label}
          label={option.label}
          pro={option.pro}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
};

const useLook = themedLook(colors => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 10,
  },
  chosen: {backgroundColor: colors.ink},
}));
