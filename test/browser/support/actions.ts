import {realpathSync} from 'node:fs';
import {basename, join} from 'node:path';
import type {Download, Locator, Page} from 'playwright-core';
import {messages} from '../../../components/messages';
import {cannedUri} from '../../../dev/stand-ins/cannedProbe';
import {
  SWITCHES_KEY,
  type DevControls,
  type Switches,
} from '../../../dev/switches';
import {uriOfPath} from '../../../media/fileUri';
import type {MediaItem} from '../../../media/model/item';
import type {ScreenName, ScreenParams} from '../../../services/Navigator';
import {scratchFolder} from '../../support/fixture';
import {checkAccessibility} from './axe';
import {eventually} from './eventually';

/** What a person, or the device around the app, can do to it. */
export const actionsOn = (page: Page) => {
  const screen = page.locator('[data-front]');
  const button = (name: string | RegExp) =>
    page.getByRole('button', {name, exact: true});
  const control = <Name extends keyof DevControls>(
    name: Name,
    ...args: Parameters<DevControls[Name]>
  ) => page.evaluate<void>(`devControls.${name}(...${JSON.stringify(args)})`);

  const waitForScreen = (name: ScreenName) =>
    page.locator(`[data-front][data-screen=${name}]`).waitFor();
  /** The detail screen replaces the loading one, and any press begun on that. */
  const waitUntilRead = async () => {
    await waitForScreen('Detail');
    await screen
      .getByText(String(messages.reading()))
      .waitFor({state: 'hidden'});
  };

  /** Shares fixtures or scratch files with no copy, so they can be changed. */
  const openInPlace = (...paths: string[]) =>
    control(
      'openInPlace',
      paths.map(path => uriOfPath(realpathSync(path))),
    );

  /** Presses `opener`, and chooses the files in the picker that it opens. */
  const pick = async (opener: Locator, paths: string | string[]) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      opener.click(),
    ]);
    await chooser.setFiles(paths);
  };

  /** Gives the paths of the files that `act` shares or saves. */
  const takeDownloads = async (count: number, act: () => Promise<unknown>) => {
    const downloads: Download[] = [];
    const collect = (download: Download) => downloads.push(download);
    page.on('download', collect);
    await act();
    await eventually(() => downloads.length >= count, `${count} downloads`);
    page.off('download', collect);
    return Promise.all(
      downloads.map(async download => {
        const path = join(scratchFolder(), download.suggestedFilename());
        await download.saveAs(path);
        return path;
      }),
    );
  };

  /** The stored recents, newest first. */
  const recents = async (): Promise<MediaItem[]> =>
    (await page.evaluate<string>('localStorage["nitpick:recents"] ?? ""'))
      .split('\n')
      .filter(Boolean)
      .map(line => JSON.parse(line)[1]);

  return {
    /** The screen in front. Dialogs stand outside it. */
    screen,
    button,
    pick,
    takeDownloads,
    recents,
    takeDownload: async (act: () => Promise<unknown>) =>
      (await takeDownloads(1, act))[0],
    waitForScreen,
    waitUntilRead,
    /** From the Library: Open File, up to the detail screen. Gives the item's id. */
    importFile: async (path: string) => {
      await pick(button('Open File').first(), path);
      const isHeldBack = await page.evaluate(
        `JSON.parse(localStorage['${SWITCHES_KEY}']).probeDelayMs > 0`,
      );
      await (isHeldBack ? waitForScreen('Detail') : waitUntilRead());
      return page.evaluate<string>(
        'devNavigation.getStacks().flat().at(-1).params.itemId',
      );
    },
    drop: async (...files: string[]) => {
      const session = await page.context().newCDPSession(page);
      const data = {items: [], files, dragOperationsMask: 1};
      for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
        await session.send('Input.dispatchDragEvent', {
          type,
          x: 99,
          y: 99,
          data,
        });
      }
      await session.detach();
    },
    openInPlace,
    /** From anywhere, up to the file's detail screen. */
    open: async (path: string) => {
      await openInPlace(path);
      await page
        .locator('[data-front][data-screen=Detail]')
        .getByRole('heading', {name: basename(path)})
        .waitFor();
      await waitUntilRead();
    },
    see: (text: string | RegExp) => screen.getByText(text).first().waitFor(),
    openTab: (name: string) => screen.getByRole('tab', {name}).first().click(),
    openCanned: (name: string) => control('openInPlace', [cannedUri(name)]),
    openSample: (name: string) => control('openSample', name),
    setSwitches: (changes: Partial<Switches>) =>
      control('setSwitches', changes),
    approvePurchase: () => control('approvePurchase'),
    refundPurchase: () => control('refundPurchase'),
    /** A short cut to a screen, for when the way there is not what is tried. */
    show: <Name extends ScreenName>(
      name: Name,
      params: ScreenParams[Name],
      how: 'push' | 'showSheet' | 'showFromLibrary' = 'push',
    ) =>
      page.evaluate<void>(
        `devNavigation.getStacks().flat().at(-1).navigator.${how}(...${JSON.stringify([name, params])})`,
      ),
    clipboard: () => page.evaluate<string>('navigator.clipboard.readText()'),
    checkAccessibility: () => checkAccessibility(page),
  };
};
