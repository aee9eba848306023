import {readFileSync} from 'node:fs';
import {AppRegistry, Platform} from 'react-native';
import {messages} from '../media/batch/messages';
import {pathOfUri, uriOfPath} from '../media/fileUri';
import type {AutomationCall} from '../modules/system/spec/NativeNitpickSystem';
import {createPhone} from '../test/phone/natives';
import {clip} from '../test/phone/clip';
import {startApp} from '../views/startApp';
import {serveAutomation} from './automation';

/** Queues a call before the app has started, as a cold launch does. */
const callAtLaunch = async (call: Partial<AutomationCall>, pro = true) => {
  const phone = createPhone();
  const {system, vault} = phone;
  await vault.save({pro, source: 'purchase', verifiedAt: '2027-01-01'});
  const files = [
    {uri: uriOfPath(clip()), displayName: 'Été.mp4'},
    {uri: uriOfPath(`${clip()}.gone`), displayName: 'gone.mov'},
  ];
  system.call({callId: 'one', files, ...call});
  const reply = new Promise<unknown[]>(resolve => {
    system.answerCall.mockImplementation((...answer) => resolve(answer));
    system.refuseCall.mockImplementation((...refusal) => resolve(refusal));
  });
  serveAutomation(system, phone, startApp(phone));
  return {system, reply};
};

const textAt = (uri: unknown) => readFileSync(pathOfUri(String(uri)), 'utf8');

afterEach(() => jest.restoreAllMocks());

test('an inspection gives one report, with a row for a lost file', async () => {
  const {reply} = await callAtLaunch({});
  const [callId, uri, ...outcome] = await reply;
  expect([callId, ...outcome]).toEqual(['one', 'application/json', 0, 1]);
  expect(JSON.parse(textAt(uri))).toMatchObject([
    {item: {displayName: 'Été.mp4'}, info: {streams: [{width: 320}]}},
    {item: {displayName: 'gone.mov'}, error: "Can't read this file"},
  ]);
});

test('a check counts the files that fail', async () => {
  const rules = [{field: 'frameRate', op: 'eq', value: 30}];
  const spec = JSON.stringify({name: 'Thirty', rules});
  const {reply} = await callAtLaunch({spec, format: 'csv'});
  const [, uri, ...outcome] = await reply;
  expect(outcome).toEqual(['text/csv', 1, 1]);
  expect(textAt(uri)).toContain('25.000');
});

test('without Pro, the caller is told so and no file is read', async () => {
  const {system, reply} = await callAtLaunch({}, false);
  expect(await reply).toEqual(['one', String(messages.needsPro())]);
  expect(system.openDescriptor).not.toHaveBeenCalled();
});

test('a caller that stops waiting cancels the work', async () => {
  const {system, reply} = await callAtLaunch({});
  const open = system.openDescriptor.getMockImplementation()!;
  system.openDescriptor.mockImplementation(uri => {
    system.onCallCancel.emit('one');
    return open(uri);
  });
  expect(await reply).toEqual(['one', 'Cancelled']);
});

test("Android's headless task lasts until the call is answered", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const {system} = await callAtLaunch({});
  const [, provideTask] = register.mock.lastCall!;
  await provideTask()({});
  expect(system.answerCall).toHaveBeenCalledTimes(1);
});
