import {basename} from 'node:path';
import type {ScreenName} from '../../../services/Navigator';
import {comic} from '../../fixtures/archives';
import {unreadableClip} from '../../fixtures/batch';
import {fullMatroska, scratchFile} from '../../fixtures/inspecting';
import {pdfOf, THREE_PAGES} from '../../fixtures/pdfs';
import {savedAs} from '../../fixtures/photos';
import {privateJpeg} from '../../fixtures/photos/jpeg';
import {changedCut, movingHdrBar, plainCut} from '../../fixtures/playing';
import {generated, sine} from '../../fixtures/measuring';
import {SUBTITLE_FILES} from '../../fixtures/subtitleFiles';
import type {App} from './app';
import {openCompare} from './comparing';

const DRAWING =
  '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><circle r="8"/></svg>';

/**
 * The way to each screen and its main states, with a `stop` at each. The legs
 * are taken in this order, with Pro.
 */
export const tourOf = (app: App, stop: (state: string) => Promise<void>) => {
  const stopAt = async (state: string, text: string | RegExp) => {
    await app.see(text);
    await stop(state);
  };
  const dialogOf = async (state: string, opener: string | RegExp) => {
    await app.button(opener).click();
    await app.button('Close').waitFor();
    await stop(state);
    await app.button('Close').click();
  };
  const fromMenu = async (name: string) => {
    await app.show('Library', {}, 'showFromLibrary');
    await app.button('Menu').click();
    await app.button(name).click();
  };

  return {
    Menu: async () => {
      await stop('Welcome');
      await app.button('Menu').click();
      await stopAt('Menu', 'Settings');
      await app.button('Close menu').click();
    },
    OpenUrl: async () => {
      await app.button('Open URL').click();
      await app.button('Download').click();
      await app.screen.getByRole('alert').waitFor();
      await stop('Open URL');
    },
    Detail: async () => {
      for (const path of [
        unreadableClip(),
        generated('tone.flac', [sine([-20], 4)]),
        scratchFile('film.srt', SUBTITLE_FILES.SRT),
        scratchFile('notes.txt', 'Warmer grade\nLouder mix\n'),
        scratchFile('sheet.pdf', pdfOf(THREE_PAGES)),
        scratchFile('mark.svg', DRAWING),
        comic(),
      ]) {
        await app.open(path);
        await stop(basename(path));
      }
    },
    ComicPage: async () => {
      await app.button(/^Page 1 /).click();
      await stopAt('Comic page', 'Page 1 of');
    },
    Export: async () => {
      await app.open(fullMatroska());
      await app.button('Play').waitFor();
      for (const tab of ['Overview', 'Video', 'Chapters', 'Attachments']) {
        await app.openTab(tab);
        await stop(tab);
      }
      await dialogOf('Go to', /go to$/);
      await app.button('Export').click();
      await stopAt('Export', 'Save to Files');
    },
    Player: async () => {
      await app.open(movingHdrBar());
      await app.openTab('Attachments');
      await stopAt('Empty tab', 'No attachments');
      await app.openTab('HDR');
      await app.button('Measure').click();
      await stopAt('HDR', 'Brightness over time');
      await app.button('Scopes').click();
      await stopAt('Scopes', 'code 723');
      for (const name of ['False Colour', 'Pixel', 'Bitrate']) {
        await app.screen.getByRole('switch', {name}).click();
      }
      await stopAt('Readings', 'Video, peak');
    },
    Still: async () => {
      await app.button('Capture Still').click();
      await stopAt('Still', 'Export PNG');
      await dialogOf('Export PNG', 'Export PNG');
      await dialogOf('Delete', 'Delete');
    },
    SpecCheck: async () => {
      await app.open(fullMatroska());
      await app.button('Check Spec').click();
      await app
        .button(/^YouTube/)
        .first()
        .click();
      await stopAt('Result', 'Wanted');
      await dialogOf('Export Results', 'Export');
      await app.button('Back').click();
      await stopAt('Spec Check', 'Earlier results');
    },
    SpecEditor: async () => {
      await app.button('New Spec from This File').click();
      await stopAt('Spec Editor', 'Advice only');
      await dialogOf('Add Rule', 'Add Audio Rule');
    },
    ImageViewer: async () => {
      await app.open(savedAs('photo.jpg', privateJpeg()));
      for (const tab of ['Overview', 'EXIF', 'Histogram']) {
        await app.openTab(tab);
        await stop(`Photo ${tab}`);
      }
      await app.button('Scopes').click();
      await stopAt('Photo scopes', 'Intensity');
      await app.button('Back').click();
    },
    Strip: async () => {
      await app.button('Strip Metadata').click();
      await stopAt('Strip', 'The copy is clean');
    },
    Compare: async () => {
      await fromMenu('Compare');
      await stopAt('Choose A and B', 'Choose A');
      await app.button('Back').click();
      await openCompare(app, plainCut(), changedCut());
      await stopAt('Compare', 'Swap A and B');
      await app.openTab('Scores');
      await app.button('Score Whole Video').click();
      await stopAt('Scores', '1 changed stretch');
    },
    Library: async () => {
      await fromMenu('Library');
      await stopAt('Library', 'Select');
      await app.button('Select').click();
      await app.button('All').click();
      await stopAt('Selection', 'None');
    },
    Batch: async () => {
      await app.button('Batch').click();
      await app.screen
        .getByRole('button', {name: 'Export', disabled: false})
        .waitFor();
      await stop('Batch');
      await app.button('Back').click();
      await app.button('End selection').click();
    },
    Specs: async () => {
      await fromMenu('Delivery Specs');
      await stopAt('Specs', 'Presets');
      await app.button(/^EBU/).click();
      await stopAt('Preset', 'Duplicate');
    },
    Settings: async () => {
      await fromMenu('Settings');
      await stopAt('Settings', 'Cache:');
    },
    About: async () => {
      await fromMenu('About');
      await stopAt('About', 'Version');
      await app.screen.getByRole('radio', {name: 'Licences'}).click();
      await dialogOf('Licence', /^zlib /);
    },
    Upgrade: async () => {
      await app.refundPurchase();
      await app.open(movingHdrBar());
      await app.button('Play').waitFor();
      await stop('Locks');
      await app.button('Export Pro, locked').click();
      await app.button('Enter a Code').click();
      await stopAt('Upgrade', 'Buy for');
    },
  } satisfies Record<ScreenName, () => Promise<void>>;
};
