import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {GUTTER, themedLook} from '../helpers/theme';
import {Icon} from './icons/Icon';
import {Text} from './Text';

const TONES = {
  info: {icon: 'info-circle', color: 'muted'},
  pass: {icon: 'check-circle', color: 'pass'},
  caution: {icon: 'warning', color: 'caution'},
  fail: {icon: 'close-circle', color: 'fail'},
} as const;

interface Props {
  tone?: keyof typeof TONES;
  text: string;
}

/** A full-width line of advice or trouble. Its children are its buttons. */
export const Notice = ({
  tone = 'info',
  text,
  children,
}: PropsWithChildren<Props>) => {
  const look = useLook();
  return (
    <View style={look.notice}>
      <View style={look.message}>
        <Icon name={TONES[tone].icon} size={18} color={TONES[tone].color} />
        <Text
          variant="small"
          role={tone === 'fail' ? 'alert' : undefined}
          style={look.text}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
};

const useLook = themedLook(colors => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingVertical: 4,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.stripe,
  },
  message: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 200,
    gap: 8,
    paddingVertical: 8,
  },
  text: {flex: 1},
}));
