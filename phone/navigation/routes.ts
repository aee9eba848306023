import {createListeners} from '../../helpers/listeners';
import type {AppScreenProps} from '../../views/startApp';

/** One open screen. `id` and `stackId` name it and its stack natively. */
export interface Route extends AppScreenProps {
  id: string;
  stackId: string;
  openedBy?: Route;
}

/**
 * Which screens are open, from the Library up. iOS tells a screen nothing when
 * a sheet covers it, so the native events can't say which one is in front.
 */
export const createRoutes = () => {
  let open: Route[] = [];
  const changes = createListeners<[]>();
  const change = (next: Route[]) => {
    open = next;
    changes.emit();
  };
  return {
    front: () => open.at(-1),
    has: (route: Route) => open.includes(route),
    /** Puts it on top of its own stack, which may be under a sheet. */
    add: (route: Route) => {
      const top = open.map(({stackId}) => stackId).lastIndexOf(route.stackId);
      const index = top < 0 ? open.length : top + 1;
      change([...open.slice(0, index), route, ...open.slice(index)]);
    },
    /** Takes the id of a screen or of a whole stack. */
    remove: (closedId: string) =>
      change(open.filter(({id, stackId}) => ![id, stackId].includes(closedId))),
    keepOnly: (route: Route) => change([route]),
    onChange: changes.add,
  };
};
