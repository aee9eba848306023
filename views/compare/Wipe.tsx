import {useState, type PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useRangeControl} from '../../components/forms/useRangeControl';
import {Icon} from '../../components/icons/Icon';
import {COLORS, RADIUS, TOUCH_SIZE} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {clamp} from '../../media/clamp';
import {messages} from './messages';

const KEY_STEP_PERCENT = 2;
const GLIDE = {duration: 140, reduceMotion: ReduceMotion.System};

/** Where the divider stands, in percent of the frame's width. */
export const useWipe = () => {
  const live = useSharedValue(50);
  const [percent, settle] = useState(50);
  const moveTo = (wanted: number) => {
    const next = clamp(wanted, 0, 100);
    live.set(withTiming(next, GLIDE));
    settle(next);
  };
  return {live, percent, settle, moveTo};
};

interface Props {
  wipe: ReturnType<typeof useWipe>;
  width: number;
}

/** Shows its children left of the divider, by transforms alone. */
export const WipeClip = ({
  wipe: {live},
  width,
  isWhole,
  isHidden,
  children,
}: PropsWithChildren<Props & {isWhole: boolean; isHidden: boolean}>) => {
  // In whole device pixels, so that 1:1 stays sharp.
  const density = useWindowDimensions().scale;
  const cut = useDerivedValue(() =>
    isWhole
      ? 0
      : Math.round((1 - live.get() / 100) * width * density) / density,
  );
  const window = useAnimatedStyle(() => ({
    transform: [{translateX: -cut.get()}],
  }));
  const content = useAnimatedStyle(() => ({
    transform: [{translateX: cut.get()}],
  }));
  return (
    <Animated.View style={[look.window, isHidden && look.hidden, window]}>
      <Animated.View style={[StyleSheet.absoluteFill, content]}>
        {children}
      </Animated.View>
    </Animated.View>
  );
};

export const WipeDivider = ({wipe, width}: Props) => {
  const t = useTranslate();
  const {live, settle, moveTo} = wipe;
  const percent = Math.round(wipe.percent);
  const control = useRangeControl(t(messages.divider()), {
    value: percent,
    max: 100,
    valueText: t(messages.dividerValue({percent, rest: 100 - percent})),
    onChange: moveTo,
    onStep: steps => moveTo(percent + steps * KEY_STEP_PERCENT),
  });
  const grip = useSharedValue(0);
  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(({absoluteX}) => grip.set(absoluteX - (live.get() * width) / 100))
    .onUpdate(({absoluteX}) =>
      live.set(clamp((100 * (absoluteX - grip.get())) / width, 0, 100)),
    )
    .onEnd(() => scheduleOnRN(settle, live.get()));
  const motion = useAnimatedStyle(() => ({
    transform: [{translateX: (live.get() * width) / 100}],
  }));
  return (
    <Animated.View style={[look.divider, motion]}>
      <View style={look.line} />
      <GestureDetector gesture={drag}>
        <View {...control} collapsable={false} style={look.target}>
          <View style={look.handle}>
            <Icon name="caret-left" size={12} color="stage" />
            <Icon name="caret-right" size={12} color="stage" />
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
};

const look = StyleSheet.create({
  window: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: COLORS.dark.stage,
  },
  hidden: {opacity: 0},
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -TOUCH_SIZE / 2,
    width: TOUCH_SIZE,
    // Leaves the pan arrows at either end within reach.
    paddingVertical: TOUCH_SIZE,
    pointerEvents: 'box-none',
  },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: TOUCH_SIZE / 2 - 1,
    width: 2,
    borderRightWidth: 1,
    borderColor: COLORS.dark.stage,
    backgroundColor: COLORS.dark.ink,
    pointerEvents: 'none',
  },
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  handle: {
    flexDirection: 'row',
    paddingVertical: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: COLORS.dark.stage,
    backgroundColor: COLORS.dark.ink,
  },
});
