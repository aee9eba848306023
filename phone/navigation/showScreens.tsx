import {useEffect} from 'react';
import {Appearance} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {selectSettings} from '../../store/settings';
import type {AppScreenProps} from '../../views/startApp';
import type {App} from '../App';
import {DEFAULT_OPTIONS} from './layouts';
import {createRoutes} from './routes';
import {showRoot} from './showRoot';

/** Registers each screen, and shows the Library whenever there is a window. */
export const showScreens = ({store, ready, screenNames, AppScreen}: App) => {
  const routes = createRoutes();

  const NativeScreen = ({
    componentId,
    ...screen
  }: AppScreenProps & {componentId: string}) => {
    useEffect(() => () => routes.remove(componentId), [componentId]);
    return <AppScreen {...screen} />;
  };
  for (const name of screenNames) {
    Navigation.registerComponent(name, () => NativeScreen);
  }

  const shade = () => {
    const {theme} = selectSettings(store.getState());
    const chosen = theme === 'auto' ? Appearance.getColorScheme() : theme;
    return chosen === 'dark' ? 'dark' : 'light';
  };

  // iOS unmounts a closed screen only once nothing holds its view any more.
  const forget = (closed: {componentId: string}) =>
    routes.remove(closed.componentId);
  const events = Navigation.events();
  events.registerScreenPoppedListener(forget);
  events.registerModalDismissedListener(forget);
  // Android launches again for each new activity, with JavaScript still running.
  events.registerAppLaunchedListener(async () => {
    await ready;
    Navigation.setDefaultOptions(DEFAULT_OPTIONS);
    await showRoot(routes, shade);
  });
};
