import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {GUTTER, themedLook, type ColorToken} from '../helpers/theme';
import {useAction, type Action} from './Action';
import {Icon} from './icons/Icon';
import {ProMark} from './ProMark';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props extends Action {
  detail?: string;
  iconColor?: ColorToken;
  /** Makes the row one of a set of choices. */
  choice?: {role: 'radio' | 'checkbox'; isChosen: boolean};
}

/** A row that leads somewhere. Its children are buttons of its own, at its end. */
export const ListRow = ({
  detail,
  choice,
  iconColor = choice?.isChosen ? 'accent' : 'muted',
  children,
  ...action
}: PropsWithChildren<Props>) => {
  const look = useLook();
  const {isLocked, control} = useAction(action);
  const box = choice?.isChosen ? 'check-square' : 'border';
  const icon = choice?.role === 'checkbox' ? box : action.icon;
  return (
    <View style={look.row}>
      <Touchable
        {...control}
        role={choice?.role ?? 'button'}
        aria-checked={choice?.isChosen}
        aria-label={
          isLocked
            ? [control['aria-label'], detail].join(' ').trim()
            : undefined
        }
        style={look.main}>
        {icon && <Icon name={icon} size={22} color={iconColor} />}
        <View style={look.words}>
          <Text numberOfLines={3}>{action.label}</Text>
          {detail !== undefined && (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {isLocked && <ProMark />}
        {choice?.role === 'radio' && choice.isChosen && (
          <Icon name="check" color="accent" />
        )}
      </Touchable>
      {children ? <View style={look.buttons}>{children}</View> : null}
    </View>
  );
};

const useLook = themedLook(colors => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingVertical: 12,
    paddingHorizontal: GUTTER,
  },
  words: {flex: 1, gap: 2},
  buttons: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
}));
