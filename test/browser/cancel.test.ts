import {changedCut, movingHdrBar, plainCut} from '../fixtures/playing';
import {openApp, type App} from './support/app';
import {openCompare} from './support/comparing';
import {eventually} from './support/eventually';

let app: App;
beforeAll(async () => {
  app = await openApp({pro: true, size: 'desktop'});
});
afterAll(() => app.close());

const isHeld = (call: string) => app.page.evaluate(`isHeld('${call}')`);

/** From the job's own `operation` on, calls wait, so that it can't end too soon. */
const startAndCancel = async (name: string, operation: string) => {
  await app.page.evaluate(`{
    const {send} = WebSocket.prototype;
    const held = [];
    WebSocket.prototype.send = function (call) {
      held.push([this, call]);
      if (!isHeld('"${operation}"')) send.call(...held.pop());
    };
    window.isHeld = name => held.some(([, call]) => new TextDecoder().decode(call).includes(name));
    window.letGo = () => {
      WebSocket.prototype.send = send;
      held.forEach(([socket, call]) => socket.send(call));
    };
    undefined;
  }`);
  await app.button(name).click();
  await eventually(() => isHeld(operation));
  await app.button('Cancel').click();
  await app.screen.getByRole('progressbar').waitFor({state: 'detached'});
  expect(await isHeld('cancelJob')).toBe(true);
  await app.page.evaluate('letGo()');
  expect(await app.screen.getByRole('alert').count()).toBe(0);
};

test('Measure can be cancelled, and then run to its end', async () => {
  await app.open(movingHdrBar());
  await app.openTab('HDR');
  await startAndCancel('Measure', 'measure');
  await app.button('Measure').click();
  await app.button(/^MaxCLL 1000 nits 1004 nits/).waitFor();
});

test('a cancelled capture leaves no still', async () => {
  await app.open(movingHdrBar());
  await app.see('Frame 0 / 119');
  await startAndCancel('Capture Still', 'compressPicture');
  await app.button('Next frame').click();
  await app.button('Capture Still').click();
  await app.waitForScreen('Still');
  await app.button('Back').click();
  await app.openTab('Stills');
  expect(await app.button(/PNG/).allInnerTexts()).toEqual([
    expect.stringContaining('00:00:00:01'),
  ]);
});

test('scoring can be cancelled, and then run to its end', async () => {
  await openCompare(app, plainCut(), changedCut());
  await app.openTab('Scores');
  await app.see('Identical');
  await startAndCancel('Score Whole Video', 'scoreVideos');
  await app.button('Score Whole Video').click();
  await app.see('35.12 dB');
});
