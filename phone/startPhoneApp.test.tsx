import {StyleSheet} from 'react-native';
import {boot, press, waitForScreen, waitForText} from '../test/phone/boot';
import {clip} from '../test/phone/clip';
import {bookmarked, createNatives} from '../test/phone/natives';

test("goes from the Library to a picked file's details, and back", async () => {
  const {picker} = await boot();
  picker.pick.mockResolvedValue([bookmarked(clip())]);
  await waitForText('Open a file to inspect it');
  await press('Open File');
  await press('Files');
  await waitForScreen('Detail');
  await waitForText(/320\s×\s180/);
  await press('Back');
  await waitForScreen('Library');
  await waitForText('Cut #3.mp4');
});

test('a file shared before the start opens by itself', async () => {
  const natives = createNatives();
  natives.system.deliver(clip());
  await boot(natives);
  await waitForScreen('Detail');
  await waitForText(/320\s×\s180/);
});

test('ui-lib finds the style that React Native has dropped', () => {
  expect(StyleSheet).toHaveProperty('absoluteFillObject.position', 'absolute');
});
