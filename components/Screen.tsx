import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {COLORS, themedLook} from '../helpers/theme';
import {Stage} from './Stage';
import {Toast} from './Toast';
import {TopBar, type TopBarProps} from './TopBar';

interface Props extends TopBarProps {
  /** Makes the whole screen black, for those that are all picture. */
  onStage?: boolean;
  hideTopBar?: boolean;
}

/** The frame of every screen: top bar, safe area, room for the keyboard. */
export const Screen = ({
  onStage,
  hideTopBar,
  children,
  ...topBar
}: PropsWithChildren<Props>) => {
  const look = useLook();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const sides = {paddingLeft: left, paddingRight: right};
  const Body = onStage ? Stage : View;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={frame.y - bottom}
      style={look.screen}>
      <Stage style={[sides, {paddingTop: top}, !hideTopBar && look.barEdge]}>
        {!hideTopBar && <TopBar {...topBar} />}
      </Stage>
      <Body style={[look.fill, sides, {paddingBottom: bottom}]}>
        <View style={look.fill}>
          {children}
          <Toast />
        </View>
      </Body>
    </KeyboardAvoidingView>
  );
};

const useLook = themedLook(colors => ({
  screen: {flex: 1, backgroundColor: colors.ground},
  barEdge: {borderBottomWidth: 1, borderColor: COLORS.dark.stripe},
  fill: {flex: 1},
}));
