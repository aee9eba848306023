import type {Navigation} from '../stand-ins/navigation';
import {dismissDialog, isDialogOpen} from './dialogs';

const INSIDE_APP = 'inside the app';

/** Makes Escape and the browser's Back do what a phone's Back does. */
export const followWaysBack = (navigation: Navigation) => {
  // Text fields stop a key's events, so these are caught on their way down.
  let escape: KeyboardEvent | undefined;
  window.addEventListener(
    'keydown',
    event => {
      escape = event.key === 'Escape' && !isDialogOpen() ? event : undefined;
    },
    {capture: true},
  );
  // Dialogs close on the release, which must not close one that going back opens.
  window.addEventListener(
    'keyup',
    event => {
      if (event.key === escape?.key && !escape.defaultPrevented) {
        event.stopPropagation();
        navigation.goBack();
      }
      escape = undefined;
    },
    {capture: true},
  );

  // One history entry stands for all screens, and is put back after each use.
  const holdHistory = () => {
    if (navigation.canGoBack() && history.state !== INSIDE_APP) {
      history.pushState(INSIDE_APP, '');
    }
  };
  navigation.subscribe(holdHistory);
  window.addEventListener('popstate', ({state}) => {
    if (state === INSIDE_APP) {
      return;
    }
    if (isDialogOpen()) {
      dismissDialog();
    } else if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      history.back();
    }
    holdHistory();
  });
};
