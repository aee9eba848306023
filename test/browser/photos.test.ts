import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {PNG} from 'pngjs';
import {savedAs} from '../fixtures/photos';
import {bytes, MARK, POSITION, tiffOf} from '../fixtures/photos/blocks';
import {privateHeic} from '../fixtures/photos/heic';
import {privateJpeg} from '../fixtures/photos/jpeg';
import {privatePng, rgbSamples, tiffPage} from '../fixtures/photos/lossless';
import {nitpick} from '../support/command';
import {cornersOf, stored} from '../support/photos';
import {withApp, type App} from './support/app';
import {eventually} from './support/eventually';

const dng = () =>
  savedAs(
    'raw.dng',
    tiffOf(
      [tiffPage(rgbSamples().length, {50706: bytes([1, 4, 0, 0])})],
      rgbSamples(),
    ),
  );

const waitForCorners = (app: App, corners: string) =>
  eventually(async () => {
    const url = await app.screen
      .getByTestId('picture')
      .evaluate(canvas =>
        (canvas as unknown as {toDataURL(): string}).toDataURL(),
      );
    const png = Buffer.from(url.split(',')[1], 'base64');
    return png.length > 0 && cornersOf(PNG.sync.read(png)) === corners;
  }, `the corners ${corners}`);

const save = async (app: App, count: number) => {
  await app.button('Save or Share').click();
  return app.takeDownloads(count, () => app.button('Save to Files').click());
};

test('acceptance 7: a stripped copy has no GPS or EXIF, and the original still has them', () =>
  withApp({}, async app => {
    const original = savedAs('IMG_20240506.jpg', privateJpeg(6));
    await app.openInPlace(original);
    await app.see('This photo says where it was taken.');
    await app.button('Strip Metadata').click();
    await app.see('The copy is clean');
    await waitForCorners(app, 'BRWG');
    await app.see('GPSLatitude');
    expect(await app.screen.innerText()).not.toMatch(/33\.5|Fjord|PRIVATE/);
    await app.checkAccessibility();
    await app.openTab('After');
    await app.button('GPS None').waitFor();
    await app.button('EXIF None').waitFor();

    const [copy] = await save(app, 1);
    const [after, before] = nitpick([
      'inspect',
      '--format',
      'json',
      copy,
      original,
    ]).json();
    expect(basename(copy)).toBe('photo.jpg');
    expect([after.image.gps, after.image.exif]).toEqual([undefined, {}]);
    expect(readFileSync(copy, 'latin1')).not.toMatch(/Exif|PRIVATE/);
    expect(cornersOf(stored(readFileSync(copy)))).toBe('BRWG');
    expect(before.image).toMatchObject({gps: POSITION, exif: {Make: 'Fjord'}});
    expect(readFileSync(original)).toEqual(privateJpeg(6));
  }));

test('a free user sees a HEIC upright, with EXIF and the histogram locked', () =>
  withApp({shade: 'dark'}, async app => {
    await app.importFile(savedAs('a.heic', privateHeic(8)));
    await waitForCorners(app, 'GWRB');
    await app.button(/^Dimensions 120 × 60/).waitFor();
    await app.button('Embedded video Yes').waitFor();
    for (const [tab, text] of [
      ['Overview', 'Has a location'],
      ['EXIF', 'EXIF is part of Pro'],
      ['Histogram', 'The histogram is part of Pro'],
    ]) {
      await app.openTab(tab);
      await app.see(text);
      expect(await app.screen.innerText()).not.toMatch(/33\.5|Fjord/);
      await app.checkAccessibility();
    }
    await app.button('Full screen').click();
    await app.screen.getByRole('radio', {name: '1:1'}).click();
    await app.see('100%');
    await app.button(/^Scopes/).click();
    await app.waitForScreen('Upgrade');
  }));

test('a Pro user searches the tags and reads the scopes', () =>
  withApp({pro: true, size: 'desktop'}, async app => {
    await app.importFile(savedAs('a.png', privatePng()));
    await app.openTab('EXIF');
    await app.button(`dc:source ${MARK}`).waitFor();
    await app.checkAccessibility();
    await app.screen.getByRole('searchbox').fill('exposure');
    await app.button('Make Fjord').waitFor({state: 'detached'});
    await app.button('ExposureTime 1/250 s').waitFor();
    await app.screen.getByRole('searchbox').fill('tripod');
    await app.see('Nothing matches');
    await app.openTab('Histogram');
    await app.screen.getByTestId('histogram').waitFor();
    await app.button('Scopes').click();
    await app.waitForScreen('ImageViewer');
    await app.screen.getByTestId('vectorscope').waitFor();
    await app.checkAccessibility();
  }));

test('several photos are saved under a typed name, and a raw file is refused', () =>
  withApp({}, async app => {
    await app.openInPlace(
      savedAs('a.jpg', privateJpeg()),
      savedAs('b.jpg', privatePng()),
      dng(),
    );
    await eventually(
      async () => (await app.recents()).length === 3,
      'three recents',
    );
    await app.show('Strip', {itemIds: (await app.recents()).map(({id}) => id)});
    await app.see('2 of 3 files cleaned');
    await app.checkAccessibility();
    await app.button(/^raw\.dng No copy.*DNG/).click();
    await app.see('No copy was made');
    await app.checkAccessibility();
    await app.button('Back').click();

    const name = app.screen.getByRole('textbox');
    await name.fill(' ');
    await app.button('Save or Share').click();
    await app.see('Enter a name.');
    await name.fill('../trip.jpg');
    const copies = await save(app, 2);
    expect(
      copies.map(path => basename(path).replace(/\d/, 'N')).sort(),
    ).toEqual(['_trip-N.jpg', '_trip-N.png']);
    expect(copies.some(path => readFileSync(path).includes(MARK))).toBe(false);
  }));
