import {nanoid} from '@reduxjs/toolkit';
import {Keyboard} from 'react-native';
import {Navigation} from 'react-native-navigation';
import type {Shade} from '../../helpers/theme';
import type {Navigator} from '../../services/Navigator';
import {interceptBack} from './interceptBack';
import {AT_ONCE, screenLayout, stackLayout} from './layouts';
import type {createRoutes, Route} from './routes';

type Screen = [name: Route['name'], params: Route['params']];

/** A dialog hides when it is covered. On iOS it would take a sheet over it along. */
const DIALOG_HIDING_MS = 100;

/** Shows the side menu around the Library's stack, and leads on from there. */
export const showRoot = (
  routes: ReturnType<typeof createRoutes>,
  shade: () => Shade,
) => {
  let returning: Promise<unknown> = Promise.resolve();

  const showMenu = (visible: boolean) => {
    Keyboard.dismiss();
    Navigation.mergeOptions(library.id, {sideMenu: {left: {visible}}});
  };

  const present = async (sheet: Route) => {
    await new Promise<void>(resolve => setTimeout(resolve, DIALOG_HIDING_MS));
    if (routes.has(sheet)) {
      await Navigation.showModal(stackLayout(sheet, shade()));
    }
  };

  const open = async (route: Route) => {
    const front = routes.front();
    const isSecondTap =
      front?.name === route.name && front.openedBy === route.openedBy;
    if (isSecondTap) {
      return;
    }
    Keyboard.dismiss();
    routes.add(route);
    try {
      await (route.navigator.place === 'sheet'
        ? present(route)
        : Navigation.push(route.stackId, screenLayout(route, shade())));
    } catch (error) {
      routes.remove(route.id);
      throw error;
    }
  };

  /** A screen that has left, and the menu, add to whichever stack is on top. */
  const push = (from: Route, screen: Screen) => {
    const {stackId} = routes.has(from) ? from : (routes.front() ?? library);
    open(routeOf('stack', screen, from, stackId));
  };

  const showFromLibrary = (...screen: Screen) => {
    // In turn, since iOS ignores a change of screens during another.
    returning = Promise.allSettled([returning]).then(async () => {
      showMenu(false);
      const hasSheets = routes.front()?.stackId !== library.stackId;
      routes.keepOnly(library);
      // Otherwise iOS would close the Library's own dialog without telling it.
      if (hasSheets) {
        await Navigation.dismissAllModals(AT_ONCE);
      }
      await Navigation.popToRoot(library.id, AT_ONCE);
      if (screen[0] !== 'Library') {
        push(library, screen);
      }
    });
  };

  const back = (route: Route) => {
    if (route.navigator.place === 'menu') {
      showMenu(false);
    } else if (route.navigator.place === 'sheet' && routes.has(route)) {
      routes.remove(route.stackId);
      Navigation.dismissModal(route.stackId);
    } else if (route.navigator.place === 'stack' && routes.has(route)) {
      routes.remove(route.id);
      Navigation.pop(route.id);
    }
  };

  const routeOf = (
    place: Navigator['place'],
    [name, params]: Screen,
    openedBy?: Route,
    stackId = nanoid(),
  ): Route => {
    const navigator: Navigator = {
      place,
      push: (...screen) => push(route, screen),
      showSheet: (...screen) => {
        if (place === 'menu') {
          showMenu(false);
        }
        open(routeOf('sheet', screen, route));
      },
      showFromLibrary,
      back: () => back(route),
      openMenu: () => showMenu(true),
      closeMenu: () => showMenu(false),
      onFrontChange: listener => {
        const tell = () => listener(routes.front() === route);
        tell();
        return routes.onChange(tell);
      },
      interceptBack: handler => interceptBack(routes, route, handler),
    };
    const route = {id: nanoid(), stackId, name, params, navigator, openedBy};
    return route;
  };

  const library = routeOf('root', ['Library', {}]);
  routes.keepOnly(library);
  return Navigation.setRoot({
    root: {
      sideMenu: {
        left: screenLayout(routeOf('menu', ['Menu', {}]), shade()),
        center: stackLayout(library, shade()),
      },
    },
  });
};
