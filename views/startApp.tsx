import {createElement, type ComponentType, type ReactElement} from 'react';
import {Provider} from 'react-redux';
import {NavigatorContext, ServicesContext} from '../services/context';
import type {Navigator, ScreenName, ScreenParams} from '../services/Navigator';
import type {Services} from '../services/Services';
import {createStore} from '../store/createStore';
import {SCREENS} from './screens';
import {WRAPPERS} from './wrappers';

export interface AppScreenProps<Name extends ScreenName = ScreenName> {
  name: Name;
  params: ScreenParams[Name];
  /** The same object for as long as the screen is mounted. */
  navigator: Navigator;
}

/** Where both entry points begin. They show screens once `ready` resolves. */
export const startApp = (services: Services) => {
  const {store, ready} = createStore(services);

  const AppScreen = <Name extends ScreenName>({
    name,
    params,
    navigator,
  }: AppScreenProps<Name>) => {
    const Content: ComponentType<ScreenParams[Name]> = SCREENS[name]();
    return (
      <Provider store={store}>
        <ServicesContext value={services}>
          <NavigatorContext value={navigator}>
            {WRAPPERS.reduceRight<ReactElement>(
              (inner, Wrapper) => (
                <Wrapper>{inner}</Wrapper>
              ),
              createElement(Content, params),
            )}
          </NavigatorContext>
        </ServicesContext>
      </Provider>
    );
  };

  const screenNames = Object.keys(SCREENS) as ScreenName[];
  return {store, ready, screenNames, AppScreen};
};
