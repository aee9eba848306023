import type {Navigation} from '../stand-ins/navigation';
import {dismissDialog, isDialogOpen} from './dialogs';

const INSIDE_APP = 'inside the app';

/** Makes Escape and the browser's Back do what a phone's Back does. */
export const followWaysBack = (navigation: Navigation) => {
  // Text fields stop the event, so it is caught on its way down. It is judged
  // once everything else has had the chance to use it.
  window.addEventListener(
    'keydown',
    event => {
      if (event.key === 'Escape' && !event.repeat && !isDialogOpen()) {
        setTimeout(() => event.defaultPrevented || navigation.goBack());
      }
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
