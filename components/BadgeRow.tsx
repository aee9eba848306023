import {View} from 'react-native';
import {GUTTER, RADIUS, themedLook, TOUCH_SIZE} from '../helpers/theme';
import {useGate} from '../helpers/useGate';
import {useTranslate} from '../helpers/useTranslate';
import {Icon} from './icons/Icon';
import {messages} from './messages';
import {Text} from './Text';
import {Touchable} from './Touchable';
import type {ValueLine} from './ValueRow';

/** It shows its value; when locked, only its label. */
export type Badge = Omit<ValueLine, 'note'>;

const BadgeChip = ({label, value, pro}: Badge) => {
  const t = useTranslate();
  const look = useLook();
  const {isLocked, openUpgrade} = useGate(pro);
  return isLocked ? (
    <Touchable
      aria-label={t(messages.locked({label}))}
      onPress={openUpgrade}
      style={look.target}>
      <View style={[look.chip, look.locked]}>
        <Icon name="lock" size={12} color="accent" />
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </View>
    </Touchable>
  ) : (
    <View style={look.chip}>
      <Text variant="badge">{value}</Text>
    </View>
  );
};

/** What a file is, at a glance. */
export const BadgeRow = ({badges}: {badges: Badge[]}) => {
  const look = useLook();
  return (
    <View testID="badges" style={look.row}>
      {badges.map(badge => (
        <BadgeChip key={badge.label} {...badge} />
      ))}
    </View>
  );
};

const useLook = themedLook(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 4,
    minHeight: TOUCH_SIZE + 4,
    paddingTop: 4,
    paddingHorizontal: GUTTER,
  },
  target: {justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    marginVertical: 4,
    paddingVertical: 4,
    paddingHorizontal: 6,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.ink,
  },
  locked: {borderColor: colors.outline, borderStyle: 'dashed'},
}));
