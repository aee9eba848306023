import {TextInput} from 'react-native';
import {createPhone} from '../test/phone/natives';

const press = {key: 'ArrowLeft', shift: true};

test('the newest listener that takes a key is the last to hear it', () => {
  const {device, system} = createPhone();
  const [screen, slider] = [jest.fn(() => true), jest.fn(() => true)];
  device.onKey(screen);
  const blurSlider = device.onKey(slider);
  system.onKey.emit(press);
  expect(screen).not.toHaveBeenCalled();
  blurSlider();
  system.onKey.emit(press);
  expect([screen.mock.calls, slider.mock.calls]).toEqual([
    [[press]],
    [[press]],
  ]);
});

test('typing in a field is no shortcut', () => {
  const {device, system} = createPhone();
  const screen = jest.fn();
  device.onKey(screen);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValueOnce({} as never);
  system.onKey.emit(press);
  expect(screen).not.toHaveBeenCalled();
});
