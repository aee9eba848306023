import {useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import {IntlProvider} from 'react-intl';
import {StyleSheet, useColorScheme, useWindowDimensions} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {CrashBoundary} from '../components/CrashBoundary';
import {ShadeContext} from '../helpers/theme';
import {InFrontContext} from '../helpers/useIsInFront';
import {RoomContext} from '../helpers/useRoom';
import {languageOf} from '../i18n/languages';
import type {Size} from '../media/model/picture';
import {useNavigator, useServices} from '../services/context';
import {useStored} from '../store/hooks';
import {selectSettings} from '../store/settings';

const Language = ({children}: PropsWithChildren) => {
  const {locale} = useServices().device;
  const language = useMemo(() => languageOf(locale), [locale]);
  return (
    <IntlProvider defaultLocale="en" {...language}>
      {children}
    </IntlProvider>
  );
};

const Shade = ({children}: PropsWithChildren) => {
  const {theme} = useStored(selectSettings);
  const systemShade = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ShadeContext value={theme === 'auto' ? systemShade : theme}>
      {children}
    </ShadeContext>
  );
};

const Front = ({children}: PropsWithChildren) => {
  const navigator = useNavigator();
  const [isInFront, setInFront] = useState(true);
  useEffect(() => navigator.onFrontChange(setInFront), [navigator]);
  return <InFrontContext value={isInFront}>{children}</InFrontContext>;
};

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

const Room = ({children}: PropsWithChildren) => {
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>(window);
  return (
    <GestureHandlerRootView
      style={look.fill}
      onLayout={({nativeEvent: {layout}}) => {
        // A covered screen can be laid out at no size at all.
        if (layout.width > 0) {
          setSize(layout);
        }
      }}>
      <SafeAreaProvider
        initialMetrics={
          initialWindowMetrics ?? {
            insets: NO_INSETS,
            frame: {x: 0, y: 0, ...size},
          }
        }>
        <RoomContext value={size}>{children}</RoomContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

/** What stands around every screen, from the outside in. */
export const WRAPPERS = [Language, Shade, Front, Room, CrashBoundary];

const look = StyleSheet.create({fill: {flex: 1}});
