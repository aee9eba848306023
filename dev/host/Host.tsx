import {useSyncExternalStore, type ComponentType} from 'react';
import type {AppScreenProps} from '../../views/startApp';
import type {Navigation} from '../stand-ins/navigation';
import {Panel} from './Panel';
import {ScreenFrame} from './ScreenFrame';

interface Props {
  navigation: Navigation;
  AppScreen: ComponentType<AppScreenProps>;
}

/** The app's frame. Covered screens stay mounted, as they do on a phone. */
export const Host = ({navigation, AppScreen}: Props) => {
  const stacks = useSyncExternalStore(
    navigation.subscribe,
    navigation.getStacks,
  );
  return (
    <main className="app">
      {stacks.map(stack => {
        const isTop = stack === stacks.at(-1);
        const screens = stack.map(({key, name, params, navigator}, index) => (
          <ScreenFrame
            key={key}
            name={name}
            isVisible={index === stack.length - 1}
            isInFront={isTop && index === stack.length - 1}>
            <AppScreen name={name} params={params} navigator={navigator} />
          </ScreenFrame>
        ));
        const {place} = stack[0].navigator;
        return place === 'sheet' || place === 'menu' ? (
          <Panel
            key={stack[0].key}
            kind={place}
            isInFront={isTop}
            onDismiss={navigation.goBack}>
            {screens}
          </Panel>
        ) : (
          screens
        );
      })}
    </main>
  );
};
