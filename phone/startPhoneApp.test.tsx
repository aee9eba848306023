import {StyleSheet} from 'react-native';
import {boot, press, waitForScreen, waitForText} from '../test/phone/boot';
import {bookmarked, createNatives} from '../test/phone/natives';
import {ffmpeg, fixture} from '../test/support/fixture';

const clip = fixture(
  'Cut #3.mp4',
  path =>
    ffmpeg`-f lavfi -i testsrc2=size=320x180:rate=25:duration=1 -c:v mpeg4 ${path}`,
);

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
