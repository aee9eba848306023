import type {
  Navigator,
  ScreenName,
  ScreenParams,
} from '../../services/Navigator';
import {createListeners} from '../../helpers/listeners';

/** One mounted screen. */
export interface Route {
  key: number;
  name: ScreenName;
  params: ScreenParams[ScreenName];
  navigator: Navigator;
  backHandlers: Set<() => void>;
  setInFront(isInFront: boolean): void;
}

/** From the bottom up: the Library's stack, then those of sheets and the menu. */
type Stacks = Route[][];

/** What react-native-navigation keeps on a phone, with nothing drawn. */
export const createNavigation = () => {
  const changes = createListeners<[]>();
  let lastKey = 0;
  let stacks: Stacks;

  const front = () => stacks.at(-1)!.at(-1)!;
  const withoutMenu = () =>
    stacks.filter(([first]) => first.navigator.place !== 'menu');

  const show = (next: Stacks) => {
    const before = front();
    stacks = next.filter(stack => stack.length > 0);
    if (front() !== before) {
      before.setInFront(false);
      front().setInFront(true);
    }
    changes.emit();
  };

  /** A screen that has left, and the menu, add to whichever stack is on top. */
  const push = (from: Route, added: Route) => {
    const open = withoutMenu();
    const target = open.find(stack => stack.includes(from)) ?? open.at(-1);
    show(open.map(stack => (stack === target ? [...stack, added] : stack)));
  };

  const leave = (route: Route) => {
    if (route.navigator.place !== 'root') {
      show(
        stacks
          .filter(([first]) => first !== route)
          .map(stack => stack.filter(other => other !== route)),
      );
    }
  };

  const routeOf = (
    place: Navigator['place'],
    name: ScreenName,
    params: Route['params'],
  ): Route => {
    const frontChanges = createListeners<[boolean]>();
    const backHandlers = new Set<() => void>();
    const navigator: Navigator = {
      place,
      push: (...screen) => push(route, routeOf('stack', ...screen)),
      showSheet: (...screen) =>
        show([...withoutMenu(), [routeOf('sheet', ...screen)]]),
      showFromLibrary: (...screen) =>
        show([
          screen[0] === 'Library'
            ? [library]
            : [library, routeOf('stack', ...screen)],
        ]),
      back: () => leave(route),
      openMenu: () => show([...withoutMenu(), [routeOf('menu', 'Menu', {})]]),
      closeMenu: () => show(withoutMenu()),
      onFrontChange: listener => {
        // A screen can be covered before it has had the time to listen.
        if (route !== front()) {
          listener(false);
        }
        return frontChanges.add(listener);
      },
      interceptBack: handler => {
        backHandlers.add(handler);
        changes.emit();
        return () => {
          backHandlers.delete(handler);
        };
      },
    };
    const route: Route = {
      key: ++lastKey,
      name,
      params,
      navigator,
      backHandlers,
      setInFront: frontChanges.emit,
    };
    return route;
  };

  const library = routeOf('root', 'Library', {});
  stacks = [[library]];

  return {
    getStacks: () => stacks,
    subscribe: changes.add,
    canGoBack: () => front() !== library || library.backHandlers.size > 0,
    /** The system's way back, which the screen in front may intercept. */
    goBack: () => {
      const {backHandlers, navigator} = front();
      (Array.from(backHandlers).at(-1) ?? navigator.back)();
    },
  };
};

export type Navigation = ReturnType<typeof createNavigation>;
