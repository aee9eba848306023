import {BackHandler} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {swipesBack} from './layouts';
import type {createRoutes, Route} from './routes';

/** Android's Back and iOS's pull on a sheet call `handler`; the edge swipe is off. */
export const interceptBack = (
  routes: ReturnType<typeof createRoutes>,
  route: Route,
  handler: () => void,
) => {
  const handle = () => {
    const isInFront = routes.front() === route;
    if (isInFront) {
      handler();
    }
    return isInFront;
  };
  const allowSwipes = (isAllowed: boolean) => {
    if (routes.has(route)) {
      Navigation.mergeOptions(route.id, swipesBack(isAllowed));
    }
  };
  const subscriptions = [
    BackHandler.addEventListener('hardwareBackPress', handle),
    Navigation.events().registerModalAttemptedToDismissListener(handle),
  ];
  allowSwipes(false);
  return () => {
    subscriptions.forEach(subscription => subscription.remove());
    allowSwipes(true);
  };
};
