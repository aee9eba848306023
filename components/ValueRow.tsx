import {useWindowDimensions, View} from 'react-native';
import {GUTTER, themedLook} from '../helpers/theme';
import {useTranslate} from '../helpers/useTranslate';
import {useServices} from '../services/context';
import type {ProFeature} from '../services/proFeatures';
import {useStoreDispatch} from '../store/hooks';
import {showToast} from '../store/toast';
import {useAction} from './Action';
import {messages} from './messages';
import {ProMark} from './ProMark';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A tag can hold a whole document. All of it is copied, but not laid out. */
const MAX_SHOWN_CHARACTERS = 1000;
/** With less room than these, at the normal text size, the value goes below. */
const MIN_LABEL_WIDTH = 96;
const MIN_VALUE_WIDTH = 144;
const MAX_LABEL_WIDTH = 240;

export interface ValueLine {
  label: string;
  value: string;
  note?: string;
  pro?: ProFeature;
}

/** One line of a table. A tap copies its value, unless that is locked. */
export const ValueRow = ({
  label,
  value,
  note,
  pro,
  index,
}: ValueLine & {index: number}) => {
  const t = useTranslate();
  const look = useLook();
  const {fontScale} = useWindowDimensions();
  const {device} = useServices();
  const dispatch = useStoreDispatch();
  const copy = () => {
    device.copyText(value);
    dispatch(showToast(messages.copied({label})));
  };
  const {isLocked, control} = useAction({label, pro, onPress: copy});
  return (
    <Touchable
      onPress={control.onPress}
      aria-label={isLocked ? control['aria-label'] : undefined}
      accessibilityHint={isLocked ? undefined : t(messages.copyHint())}
      style={[look.row, index % 2 === 0 && look.stripe]}>
      <Text
        variant="small"
        color="muted"
        style={[
          look.label,
          {
            flexBasis: MIN_LABEL_WIDTH * fontScale,
            maxWidth: MAX_LABEL_WIDTH * fontScale,
          },
        ]}>
        {label}
      </Text>
      <View style={[look.value, {flexBasis: MIN_VALUE_WIDTH * fontScale}]}>
        {isLocked ? (
          <ProMark />
        ) : (
          <Text variant="value">
            {value.length > MAX_SHOWN_CHARACTERS
              ? `${value.slice(0, MAX_SHOWN_CHARACTERS)}…`
              : value}
          </Text>
        )}
        {!isLocked && note !== undefined && (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

const useLook = themedLook(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
  },
  stripe: {backgroundColor: colors.stripe},
  label: {flexGrow: 2, flexShrink: 1, minWidth: 0},
  value: {flexGrow: 3, flexShrink: 1, minWidth: 0},
}));
