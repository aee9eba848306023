import {Platform} from 'react-native';
import {
  OptionsModalPresentationStyle,
  type Layout,
  type Options,
} from 'react-native-navigation';
import {COLORS, type Shade} from '../../helpers/theme';
import type {Route} from './routes';

/**
 * iOS keeps its own. It applies a given width again for each new screen, and one
 * that opens while the menu is closing would stay pushed aside by that much.
 */
const MENU_WIDTH = Platform.select({android: 304});
const {stage} = COLORS.dark;

export const DEFAULT_OPTIONS: Options = {
  topBar: {visible: false},
  statusBar: {style: 'light', drawBehind: true, backgroundColor: 'transparent'},
  navigationBar: {backgroundColor: stage},
  window: {backgroundColor: stage},
  modalPresentationStyle: OptionsModalPresentationStyle.formSheet,
  sideMenu: {left: {width: MENU_WIDTH, shouldStretchDrawer: false}},
};

export const AT_ONCE: Options = {
  animations: {pop: {enabled: false}, dismissModal: {exit: {enabled: false}}},
};

export const screenLayout = (
  {id, name, params, navigator}: Route,
  shade: Shade,
) => ({
  component: {
    id,
    name,
    passProps: {name, params, navigator},
    options: {
      // It shows while the screen slides in, before React has drawn anything.
      layout: {componentBackgroundColor: COLORS[shade].ground},
      // Over a pushed screen, a swipe from the edge means Back.
      sideMenu:
        navigator.place === 'stack' ? {left: {enabled: false}} : undefined,
    },
  },
});

export const stackLayout = (first: Route, shade: Shade): Layout => ({
  stack: {id: first.stackId, children: [screenLayout(first, shade)]},
});

export const swipesBack = (isOn: boolean): Options => ({
  popGesture: isOn,
  modal: {swipeToDismiss: isOn},
});
