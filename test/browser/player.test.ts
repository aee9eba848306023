import {readFileSync, writeFileSync} from 'node:fs';
import {basename} from 'node:path';
import {PNG} from 'pngjs';
import {withDamagedPacket} from '../fixtures/awkwardClips';
import {generated, sine} from '../fixtures/measuring';
import {numberedDropFrame} from '../fixtures/numbered';
import {
  flatUhdFrame,
  movingHdrBar,
  numberedFfv1,
  pixelChecks,
  slowNumberedWebm,
  withAc3,
} from '../fixtures/playing';
import {fixture} from '../support/fixture';
import {openApp, withApp, type App} from './support/app';
import {eventually} from './support/eventually';
import {colorAt, numberSeenAt, seenAt, waitForNumber} from './support/seen';

const damagedFrame5 = fixture('damaged.mov', path =>
  writeFileSync(path, withDamagedPacket(numberedDropFrame(), 5, 0)),
);

describe('for a Pro user', () => {
  let app: App;
  beforeAll(async () => {
    app = await openApp({pro: true, size: {width: 1280, height: 900}});
  });
  afterAll(() => app.close());

  const open = async (path: string) => {
    await app.open(path);
    await app.button('Play').waitFor();
  };
  const openScopes = async (path: string) => {
    await open(path);
    await app.button('Scopes').click();
    await app.screen.getByRole('img', {name: /^Waveform. Luma/}).waitFor();
  };
  const part = (testId: string) => app.screen.getByTestId(testId);
  const press = (key: string) => app.page.keyboard.press(key);
  const position = () => app.screen.getByRole('slider', {name: 'Position'});
  const timeMs = async () =>
    Number(await position().getAttribute('aria-valuenow'));
  /** Pauses, and gives the frame at which the clock has stopped. */
  const pause = async (frameMs: number) => {
    await press('k');
    await app.button('Play').waitFor();
    const timecode = (await position().getAttribute('aria-valuetext'))!;
    await part('timecode').getByText(timecode).waitFor();
    const [seconds, frames] = timecode.split(':').slice(2).map(Number);
    return (seconds * 1000) / frameMs + frames;
  };

  test('acceptance 4: the waveform moves with an HDR video, and the HDR tab describes it', async () => {
    await openScopes(movingHdrBar());
    /** In which sixteenth of the waveform there is a trace at code 723. */
    const barPlace = async () => {
      const seen = await seenAt(part('waveform'));
      const rows = [-2, -1, 0, 1, 2].map(
        row => 1 - 723 / 1024 + row / seen.height,
      );
      const light = Array.from({length: 16}, (_, i) =>
        rows.reduce((sum, y) => sum + colorAt(seen, (i + 0.5) / 16, y)[1], 0),
      );
      return light.indexOf(Math.max(...light));
    };
    await app.screen
      .getByRole('img', {
        name: 'Waveform. Luma: minimum 99.9 nits, maximum 1004 nits',
      })
      .waitFor();
    await app.checkAccessibility();

    await app.button('Play').click();
    const places = new Set<number>();
    await eventually(async () => places.add(await barPlace()).size >= 3);
    const frame = await pause(100);
    await eventually(async () => (await barPlace()) === frame % 16);

    await app.button('Back').click();
    await app.see(`Frame ${frame} / 119`);
    await app.openTab('HDR');
    await app.button(/^Transfer function PQ/).waitFor();
    await app.button(/^MaxCLL 1000 nits/).waitFor();
  });

  test('Measure puts the real light beside the declared', async () => {
    await open(movingHdrBar());
    await app.openTab('HDR');
    await app.button('Measure').click();
    await app.button(/^MaxCLL 1000 nits 1004 nits/).waitFor();
    // (1004.19 + 15 × 99.91) / 16
    await app.button(/^MaxFALL 100 nits 156 nits/).waitFor();
    await app.see('56% brighter than its declared MaxFALL');
    await app.screen
      .getByRole('slider', {name: 'Brightness over time'})
      .click();
    await app.see(/^Frame (59|60) /);
    await app.checkAccessibility();
  });

  test('a touched pixel, false colour and the bitrate chart read the same video', async () => {
    await openScopes(movingHdrBar());
    const box = (await part('picture').boundingBox())!;
    await app.page.mouse.click(box.x + box.width / 32, box.y + box.height / 2);
    await part('pixel-readout').getByText('723 512 512').waitFor();
    expect(await part('pixel-readout').innerText()).toMatch(
      /770 770 770\s+Luminance\s+1004 nits/,
    );

    await app.screen.getByRole('switch', {name: 'False Colour'}).click();
    await eventually(async () => {
      const [red, green] = colorAt(await seenAt(part('picture')), 0.03, 0.8);
      return red > 240 && green < 60;
    });

    await app.screen.getByRole('switch', {name: 'Bitrate'}).click();
    await app.screen.getByRole('slider', {name: 'Bitrate over time'}).click();
    await app.see(/^Frame (59|60) /);
    await part('pixel-readout').getByText('509 512 512').waitFor();
    await app.checkAccessibility();
  });

  test('acceptance 6: a still of 10-bit 2160p is exported at that size in 16 bits', async () => {
    await open(flatUhdFrame());
    await app.button('Capture Still').click();
    await app.button('Export PNG').click();
    await app.setSwitches({denyPhotos: true});
    await app.button('Save to Photos').click();
    await app.page.getByText('Save to Files instead').waitFor();
    await app.checkAccessibility();
    const path = await app.takeDownload(() =>
      app.button('Save to Files').click(),
    );

    const png = PNG.sync.read(readFileSync(path), {skipRescale: true});
    expect(basename(path)).toBe('Master 00-00-00-00.png');
    expect([png.width, png.height, png.depth]).toEqual([3840, 2160, 16]);
    expect(Math.abs(png.data[0] - 65535 / 2)).toBeLessThanOrEqual(1);

    await app.button('Back').click();
    await app.openTab('Stills');
    await app.button(/3840×2160 · 16-bit PNG/).click();
    await app.button('Delete').click();
    await app.page
      .getByRole('dialog')
      .getByRole('button', {name: 'Delete'})
      .click();
    await app.screen
      .getByRole('tab', {name: 'Overview', selected: true})
      .waitFor();
    expect(await app.screen.getByRole('tab', {name: 'Stills'}).count()).toBe(0);
  });

  test('after the system has played, picture, timecode and still are one frame', async () => {
    await open(slowNumberedWebm());
    await press(' ');
    await eventually(
      async () => ((await numberSeenAt(part('picture'))) ?? 0) > 5,
    );
    expect(
      await app.page.evaluate('document.querySelector("video").currentTime'),
    ).toBeGreaterThan(3600);
    expect(await app.screen.getByText('No sound').count()).toBe(0);
    const frame = await pause(100);
    await waitForNumber(part('picture'), frame);
    await app.button('Capture Still').click();
    await app.button('Export PNG').waitFor();
    await waitForNumber(part('picture'), frame);
  });

  test('the core shows a video that the system has no decoder for', async () => {
    await open(numberedFfv1());
    await press('l');
    await eventually(
      async () => ((await numberSeenAt(part('picture'))) ?? 0) > 5,
    );
    await waitForNumber(part('picture'), await pause(40));

    await app.button(/go to$/).click();
    await app.button(/^Finale/).click();
    await waitForNumber(part('picture'), 100);
    await press('j');
    await eventually(async () => (await timeMs()) < 3800);
    await waitForNumber(part('picture'), await pause(40));
  });

  test('a picture that the system plays without its sound says so', async () => {
    await open(withAc3());
    await app.see('No sound');
    await press(' ');
    await eventually(() =>
      app.page.evaluate('document.querySelector("video").currentTime > 0.2'),
    );
  });

  test('steps and typed timecodes follow drop-frame from the file’s start', async () => {
    await open(numberedDropFrame());
    await app.see('00:00:59;20');
    await waitForNumber(part('picture'), 0);
    await press('Shift+ArrowRight');
    await app.see('00:01:00;02');
    await app.button('Previous frame').click();
    await app.see('00:00:59;29');
    await waitForNumber(part('picture'), 9);

    await app.button(/go to$/).click();
    const field = app.page.getByRole('textbox', {name: 'Timecode'});
    await field.fill('1:00:00');
    await field.press('Enter');
    await app.page
      .getByText('Enter a timecode from 00:00:59;20 to 00:01:00;21')
      .waitFor();
    await app.checkAccessibility();
    await field.fill('10010');
    await app.button('Go').click();
    await waitForNumber(part('picture'), 18);
  });

  test('a damaged frame is named, and play goes on past it', async () => {
    await open(damagedFrame5());
    for (let step = 0; step < 5; step++) {
      await press('ArrowRight');
    }
    await app.see(/^This frame (is damaged|can.t be decoded)/);
    await press(' ');
    await waitForNumber(part('picture'), 29);
  });

  test('sound has a waveform that seeks', async () => {
    await open(generated('tone.flac', [sine([-20], 4)]));
    await app.screen.getByRole('slider', {name: 'Audio waveform'}).click();
    await eventually(async () => Math.abs((await timeMs()) - 2000) < 20);
    await app.checkAccessibility();
  });
});

describe('on a phone', () => {
  let app: App;
  beforeAll(async () => {
    const storage = {'nitpick:settings': '[1,{"defaultScope":"vectorscope"}]'};
    app = await openApp({pro: true, pixelRatio: 3, storage});
    await app.openInPlace(pixelChecks());
  });
  afterAll(() => app.close());

  test('the default scope opens alone, below the picture', async () => {
    await app.button('Scopes').click();
    const scopes = app.screen.getByRole('img', {name: '. Luma:'});
    expect(await scopes.getAttribute('aria-label')).toBe(
      'Vectorscope. Luma: minimum 0%, maximum 100%, average 50%. Clipped: 100%.',
    );
    const picture = (await app.screen.getByTestId('picture').boundingBox())!;
    expect((await scopes.boundingBox())!.y).toBeGreaterThan(
      picture.y + picture.height,
    );
  });

  test('1:1 gives each pixel of a still one pixel of the device, also after a pan', async () => {
    await app.button('Capture Still').click();
    await app.screen.getByRole('radio', {name: '1:1'}).click();
    const frame = app.screen.getByRole('img', {name: /^checks/});
    const showsChecks = async () => {
      const seen = await seenAt(frame);
      const row = Array.from(
        {length: seen.width},
        (_, x) => colorAt(seen, (x + 0.5) / seen.width, 0.4)[0],
      );
      return row.every((red, x) => red === ((row[0] ? x + 1 : x) % 2) * 255);
    };
    await eventually(showsChecks);
    await app.page.mouse.move(200, 300);
    await app.page.mouse.down();
    await app.page.mouse.move(162.5, 300, {steps: 5});
    await app.page.mouse.up();
    await eventually(showsChecks);
    await app.checkAccessibility();
  });
});

test('a free user can play, and each Pro tool opens Upgrade', () =>
  withApp({}, async app => {
    const expectUpgrade = async (name: string) => {
      await app.button(`${name} Pro, locked`).click();
      await app.waitForScreen('Upgrade');
      await app.button('Close').click();
    };
    await app.openInPlace(movingHdrBar());
    await app.screen.getByRole('tab', {name: 'HDR'}).click();
    await expectUpgrade('Measure');
    await expectUpgrade('Capture Still');
    await app.button('Open Player').click();
    await app.button('Full screen').waitFor();
    await app.button('Next frame').click();
    await app.screen.getByText('Frame 1', {exact: true}).waitFor();
    await app.checkAccessibility();
    for (const name of ['Scopes', 'False Colour', 'Pixel', 'Bitrate']) {
      await expectUpgrade(name);
    }
    expect(await app.screen.getByTestId('waveform').count()).toBe(0);
  }));
