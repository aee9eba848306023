import type {Locator} from 'playwright-core';
import {comic, COMIC_PAGES, packedContentOf, zipOf} from '../fixtures/archives';
import {scratchFile} from '../fixtures/inspecting';
import {withApp} from './support/app';
import {eventually} from './support/eventually';

/** Which page each canvas shows, by its colour. */
const pagesOn = (canvases: Locator) =>
  canvases.evaluateAll((all: HTMLCanvasElement[]) =>
    all
      .map(canvas => canvas.getContext('2d')!.getImageData(9, 9, 1, 1))
      .map(pixel => Math.round(pixel.data[0] / 10))
      .join(),
  );

test('acceptance 12: a CBZ lists its pages with their compressed sizes', () =>
  withApp({size: 'desktop'}, async app => {
    await app.importFile(comic());
    const pages = app.button(/^Page \d/);
    await pages.nth(COMIC_PAGES.length - 1).waitFor();
    expect(await pages.allInnerTexts()).toEqual(
      COMIC_PAGES.map(
        (page, index) =>
          `Page ${index + 1}\n${page.name}\n${packedContentOf(page).length}\u00a0B compressed`,
      ),
    );
    const thumbnails = app.screen.getByTestId('thumbnail');
    await eventually(async () => (await pagesOn(thumbnails)) === '1,2,3,10,11');
    await app.screen.getByText('Fish & Crêpes').waitFor();
    await app.checkAccessibility();

    await pages.nth(2).click();
    const picture = app.screen.getByTestId('picture');
    await eventually(async () => (await pagesOn(picture)) === '3');
    await app.page.keyboard.press('ArrowRight');
    await eventually(async () => (await pagesOn(picture)) === '10');
    await app.screen.getByText('Page 4 of 5').waitFor();
    await app.checkAccessibility();
  }));

test('a protected or oversized page says why it is not shown', () =>
  withApp({shade: 'dark'}, async app => {
    const archive = zipOf([
      {...COMIC_PAGES[0], encrypted: true},
      {...COMIC_PAGES[1], statedSize: 2e9},
    ]);
    await app.importFile(scratchFile('pages.zip', archive));
    await app.screen.getByText('archive is protected by a password').waitFor();
    await app.screen.getByText('2,000,000,000 B uncompressed').waitFor();
    await app.checkAccessibility();

    await app.screen.getByRole('tab', {name: 'Pages'}).click();
    await app.button(/Can't be shown.*Page 1/).click();
    await app.screen.getByText('entry is protected by a password').waitFor();
    await app.button('Next page').click();
    await app.screen.getByText('2 GB, and the limit is 64 MB').waitFor();
    await app.checkAccessibility();
  }));
