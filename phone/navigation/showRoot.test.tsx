import {act} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {
  boot,
  frontRoute,
  navigate,
  press,
  waitForScreen,
} from '../../test/phone/boot';

/** Gives a function that says whether the screen now in front still is. */
const watchFront = () => {
  const listener = jest.fn();
  frontRoute().navigator.onFrontChange(listener);
  return () => listener.mock.lastCall[0];
};

const showSheet = async () => {
  await navigate(navigator => navigator.showSheet('OpenUrl', {}));
  await waitForScreen('OpenUrl');
};

beforeEach(() => boot());

test('the menu leads to a screen over the Library', async () => {
  await press('Menu');
  await press('About');
  await waitForScreen('About');
  await navigate(navigator => navigator.back());
  await waitForScreen('Library');
});

test('a sheet covers its screen, and has a stack of its own', async () => {
  const isLibraryInFront = watchFront();
  await showSheet();
  await navigate(navigator => navigator.push('About', {}));
  await navigate(navigator => navigator.back());
  expect(frontRoute().navigator.place).toBe('sheet');
  expect(isLibraryInFront()).toBe(false);
  await navigate(navigator => navigator.back());
  expect(frontRoute().name).toBe('Library');
  expect(isLibraryInFront()).toBe(true);
});

test('a second tap neither opens nor leaves a second screen', async () => {
  await navigate(navigator => navigator.push('Specs', {}));
  await navigate(navigator => [1, 2].map(() => navigator.push('About', {})));
  await navigate(navigator => [1, 2].map(() => navigator.back()));
  expect(frontRoute().name).toBe('Specs');
});

test('showing from the Library closes every sheet and screen', async () => {
  const isLibraryInFront = watchFront();
  await navigate(navigator => navigator.push('Specs', {}));
  await showSheet();
  await navigate(navigator => {
    navigator.showFromLibrary('Library', {});
    navigator.showFromLibrary('About', {});
  });
  await waitForScreen('About');
  await navigate(navigator => navigator.back());
  expect(frontRoute().name).toBe('Library');
  expect(isLibraryInFront()).toBe(true);
});

test('a screen that the system closes uncovers the one below', async () => {
  const isLibraryInFront = watchFront();
  const commands = jest.fn();
  Navigation.events().registerCommandListener(commands);
  await navigate(navigator => navigator.push('About', {}));
  expect(isLibraryInFront()).toBe(false);
  await act(() => Navigation.pop(commands.mock.lastCall[1].layout.id));
  expect(isLibraryInFront()).toBe(true);
});

test('Back is intercepted only while the screen is in front', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const merge = jest.spyOn(Navigation, 'mergeOptions');
  const handler = jest.fn();
  await navigate(navigator => navigator.push('About', {}));
  let undo = () => {};
  await navigate(navigator => (undo = navigator.interceptBack(handler)));
  const pressBack = listen.mock.lastCall![1];
  expect(merge.mock.lastCall![1]).toMatchObject({popGesture: false});
  expect(pressBack()).toBe(true);
  await showSheet();
  expect(pressBack()).toBe(false);
  expect(handler).toHaveBeenCalledTimes(1);
  act(undo);
  expect(merge.mock.lastCall![1]).toMatchObject({popGesture: true});
});
