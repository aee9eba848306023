import {act, fireEvent, screen} from '@testing-library/react-native';
import {writeFileSync} from 'node:fs';
import {messages} from '../components/messages';
import type {ScreenName, ScreenParams} from '../services/Navigator';
import {comic} from '../test/fixtures/archives';
import {pdfOf, THREE_PAGES} from '../test/fixtures/pdfs';
import {
  boot,
  eventually,
  front,
  frontRoute,
  navigate,
  press,
  waitForScreen,
  waitForText,
} from '../test/phone/boot';
import {clip} from '../test/phone/clip';
import {createPhone} from '../test/phone/natives';
import {ffmpeg, fixture} from '../test/support/fixture';

const photo = fixture(
  'photo.jpg',
  path => ffmpeg`-f lavfi -i testsrc2=size=96x64 -frames:v 1 ${path}`,
);
const pdf = fixture('three.pdf', path =>
  writeFileSync(path, pdfOf(THREE_PAGES)),
);
const subtitles = fixture('one.srt', path =>
  writeFileSync(path, '1\n00:00:01,000 --> 00:00:02,000\nGood evening\n'),
);
const text = fixture('plain.txt', path => writeFileSync(path, 'Café notes'));
const svg = fixture('box.svg', path =>
  writeFileSync(
    path,
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 17 19"/>',
  ),
);

const PHONE_LAYOUT = {x: 0, y: 0, width: 360, height: 740};
const errors = jest.spyOn(console, 'error');
let phone: ReturnType<typeof createPhone>;

/** The test host lays nothing out, and pictures wait for their size. */
const layOut = () =>
  act(async () => {
    const views = screen.root.findAll(
      ({type, props}) => typeof type === 'string' && props.onLayout,
    );
    const event = {nativeEvent: {layout: PHONE_LAYOUT}, persist: () => {}};
    views.forEach(view => view.props.onLayout(event));
  });

/** On a phone, though not in a browser, these are an error. */
const wordsOutsideText = (node: ReturnType<typeof screen.toJSON>): string[] => {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(wordsOutsideText);
};

const expectSound = async () => {
  await eventually(() => expect(front().queryByText(/^Reading/)).toBeNull());
  await layOut();
  expect(front().queryByText(String(messages.crashed()))).toBeNull();
  expect(wordsOutsideText(screen.toJSON())).toEqual([]);
};

/** Waits for a screen that shows `proof`, and opens each of its tabs. */
const see = async (name: ScreenName, proof: string | RegExp) => {
  await waitForScreen(name);
  await waitForText(proof);
  await expectSound();
  for (const tab of front().queryAllByRole('tab')) {
    await act(async () => fireEvent.press(tab));
    await expectSound();
  }
};

const visit = async <Name extends ScreenName>(
  name: Name,
  params: ScreenParams[Name],
  proof: string | RegExp,
) => {
  await navigate(navigator => navigator.showFromLibrary(name, params));
  await see(name, proof);
};

const share = async (path: string, proof: string | RegExp) => {
  await act(async () => phone.system.deliver(path));
  await see('Detail', proof);
  return frontRoute().params as {itemId: string};
};

beforeEach(async () => {
  errors.mockClear();
  phone = createPhone();
  await phone.vault.save(await phone.billing.buy());
  await boot(phone);
});

afterEach(() => expect(errors.mock.calls).toEqual([]));

test.each([
  ['OpenUrl', 'Download'],
  ['Settings', 'Theme'],
  ['About', /1\.0\.0/],
  ['Specs', 'EBU R 128'],
  ['SpecEditor', 'Save'],
] as const)('%s opens', (name, proof) => visit(name, {}, proof));

test('after a refund, a lock leads to Upgrade and buying leads back', async () => {
  await share(clip(), /320\s×\s180/);
  phone.store.ownership.mockResolvedValue({state: 'notOwned'});
  await act(async () => phone.store.onUpdate.emit());
  await press(/Scopes/);
  await see('Upgrade', /14,99 €/);
  await press(/^Buy/);
  await waitForScreen('Detail');
  expect(await phone.vault.load()).toMatchObject({pro: true});
});

test("a video's screens open", async () => {
  const {itemId} = await share(clip(), /320\s×\s180/);
  await press('Export');
  await see('Export', /JSON/);
  await navigate(navigator => navigator.back());
  await press('Capture Still');
  await see('Still', 'Export PNG');
  await visit('Player', {itemId, showScopes: true}, 'Waveform');
  await visit('SpecCheck', {itemId, specId: 'prores-master'}, /Fail/);
  await visit('Compare', {itemIdA: itemId, itemIdB: itemId}, 'Wipe');
  await visit('Batch', {itemIds: [itemId]}, 'Cut #3.mp4');
});

test("a photo's screens open", async () => {
  const {itemId} = await share(photo(), /96\s×\s64/);
  await visit('ImageViewer', {itemId, showScopes: true}, 'Histogram');
  await visit('Strip', {itemIds: [itemId]}, /is clean/);
});

test("a comic's screens open", async () => {
  const {itemId} = await share(comic(), /pages/i);
  await visit('ComicPage', {itemId, page: 1}, /of 5/);
});

test.each([
  ['subtitles', subtitles, 'Good evening'],
  ['text', text, /UTF-8/],
  ['a PDF', pdf, /pages/i],
  ['an SVG', svg, '0 0 17 19'],
])('the details of %s open', async (_, file, proof) => {
  await share(file(), proof);
});
