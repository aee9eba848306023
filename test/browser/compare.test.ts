import {basename} from 'node:path';
import {unreadableClip} from '../fixtures/batch';
import {numberedMp4} from '../fixtures/numbered';
import {
  changedCut,
  flatPhoto,
  numberedFrom50,
  plainCut,
  slowNumberedWebm,
} from '../fixtures/playing';
import {openApp, withApp, type App} from './support/app';
import {chooseSide, openCompare} from './support/comparing';
import {eventually} from './support/eventually';
import {colorAt, numberSeenAt, seenAt, waitForNumber} from './support/seen';

const choose = (app: App, name: string) =>
  app.screen.getByRole('radio', {name, exact: true}).click();

describe('two videos', () => {
  let app: App;
  beforeAll(async () => {
    app = await openApp({pro: true, size: {width: 1100, height: 800}});
  });
  afterAll(() => app.close());

  const part = (testId: string) => app.screen.getByTestId(testId);

  test('acceptance 8: a tap in A/B switches the picture and its label', async () => {
    await openCompare(app, numberedMp4(), numberedFrom50());
    await app.see('B (512 × 288) is scaled to fit A (256 × 144)');
    await choose(app, 'A/B');
    const labels = app.screen.getByTestId(/^source-/);
    await waitForNumber(part('picture-b'), 0);
    expect(await labels.innerText()).toBe('A\nnumbered.mp4\n00:00:00:00');

    await app.screen.getByRole('img', {name: 'A: numbered.mp4'}).click();
    await part('source-b').waitFor();
    expect(await labels.innerText()).toBe('B\nfrom-50.mp4\n00:00:00:00');
    expect(await numberSeenAt(part('picture-b'))).toBe(50);
    await app.checkAccessibility();
  });

  test('25 and 50 frames a second match after a step, a seek, play and a shift', async () => {
    await openCompare(app, numberedMp4(), numberedFrom50());
    await choose(app, 'Side-by-side');
    const expectFrames = async (a: number, b: number) => {
      await waitForNumber(part('picture-a'), a);
      await waitForNumber(part('picture-b'), 50 + b);
    };
    await app.button('Next frame').click();
    await expectFrames(1, 2);
    await app.button(/go to$/).click();
    await app.page.getByRole('textbox', {name: 'Timecode'}).fill('2:05');
    await app.button('Go').click();
    await expectFrames(55, 110);

    // A screenshot is too slow to catch play, so both canvases are read at each paint.
    await app.page.evaluate(`{
      const numberOn = side => {
        const canvas = document.querySelector('[data-testid=picture-' + side + ']');
        const row = canvas.getContext('2d').getImageData(0, 8, canvas.width, 1).data;
        const bitOf = block => row[4 * Math.floor(((block + 0.5) * canvas.width) / 8)] >> 7;
        return parseInt([0, 1, 2, 3, 4, 5, 6, 7].map(bitOf).join(''), 2);
      };
      window.pairs = [];
      const note = () => {
        pairs.push(['a', 'b'].map(numberOn));
        pairs.at(-1)[0] < 100 && requestAnimationFrame(note);
      };
      note();
    }`);
    await app.button('Play').click();
    await app.see('B has no frame at this time');
    const pairs = await app.page.evaluate<number[][]>('pairs');
    expect(new Set(pairs.map(([a]) => a)).size).toBeGreaterThan(2);
    expect(pairs.filter(([a, b]) => b !== 50 + Math.min(2 * a, 199))).toEqual(
      [],
    );

    await app.page.keyboard.press('Home');
    await app.screen
      .getByRole('textbox', {name: 'Shift B, in frames'})
      .fill('7');
    await app.button('One frame more').click();
    await expectFrames(0, 8);

    await app.button('Zoom: Fit').click();
    await app.page.getByRole('radio', {name: '1:1'}).click();
    await waitForNumber(part('picture-b-close-up'), 58);
    for (const side of ['a', 'b']) {
      const box = await part(`picture-${side}-close-up`).boundingBox();
      expect(box).toMatchObject({width: 256, height: 144});
    }
    await app.checkAccessibility();
  });

  test('the side that is heard plays on its own clock', async () => {
    await openCompare(app, numberedMp4(), slowNumberedWebm());
    await choose(app, 'Hear B');
    const heard = (property: string) =>
      app.page.evaluate<number>(`document.querySelector('video')?.${property}`);
    await eventually(async () => (await heard('duration')) > 3600);
    await app.button('Play').click();
    await part('source-a')
      .getByText(/^00:00:0[1-9]/)
      .waitFor();
    expect(await heard('currentTime')).toBeGreaterThan(3600.9);
  });

  test('scores, the difference and the metadata find what changed', async () => {
    await openCompare(app, plainCut(), changedCut());
    await app.screen.getByRole('tab', {name: 'Scores'}).click();
    await app.see('Identical');
    await app.button('Score Whole Video').click();
    // 20 log10(255 / 10), and over all frames 10 log10(5) more.
    await app
      .button('00:00:00:20 – 00:00:01:04 10 frames, down to 28.13 dB')
      .click();
    await part('compare.thisFrame').getByText('28.13 dB').waitFor();
    await part('compare.wholeVideo').getByText('35.12 dB').waitFor();

    await choose(app, 'Difference');
    const grayIsNear = (level: number) =>
      eventually(
        async () =>
          Math.abs(
            colorAt(await seenAt(part('picture-b')), 0.3, 0.5)[1] - level,
          ) <= 2,
      );
    await grayIsNear((4 * 10 * 255) / 219);
    await choose(app, '16×');
    await grayIsNear((16 * 10 * 255) / 219);
    await app.button('Previous frame').click();
    await grayIsNear(0);
    await app.checkAccessibility();

    await app.screen.getByRole('tab', {name: 'Metadata'}).click();
    await app.see(/A: First\s+B: Second/);
    expect(await app.screen.getByText('Codec', {exact: true}).count()).toBe(0);
    await app.checkAccessibility();
  });
});

test('a free user wipes between two photos, after two choices that are refused', () =>
  withApp({reducedMotion: true}, async app => {
    const red = flatPhoto('red', '640x480');
    await openCompare(app, red, plainCut());
    await app.screen
      .getByText(`cut-1.mkv is a video and ${basename(red)} is a photo`)
      .waitFor();
    await app.checkAccessibility();
    await chooseSide(app, 'B', unreadableClip());
    await app.screen.getByText(/Can.t read zeros.mp4/).waitFor();
    await chooseSide(app, 'B', flatPhoto('blue', '100x100'));

    // A square B covers the middle three quarters of A.
    const expectColors = (names: string) =>
      eventually(async () => {
        const seen = await seenAt(app.screen.getByTestId('picture-b'));
        const colors = [0.05, 0.2, 0.4, 0.6, 0.8, 0.95].map(x =>
          colorAt(seen, x, 0.3),
        );
        return (
          colors
            .map(([r, , b]) => (r > 200 ? 'A' : b > 200 ? 'B' : '-'))
            .join('') === names
        );
      }, names);
    await expectColors('AAABB-');
    const divider = app.screen.getByRole('slider', {name: 'Wipe divider'});
    await divider.hover();
    await app.page.mouse.down();
    await app.page.mouse.move(108, 220, {steps: 4});
    await expectColors('AABBB-');
    await app.page.mouse.up();
    await eventually(
      async () =>
        (await divider.getAttribute('aria-valuetext')) === '30% A, 70% B',
    );
    await divider.press('Home');
    await expectColors('-BBBB-');

    await app.screen.getByRole('tab', {name: 'Scores'}).click();
    await app.button('Unlock with Pro').waitFor();
    await app.checkAccessibility();
    await choose(app, 'Difference Pro, locked');
    await app.waitForScreen('Upgrade');
  }));
