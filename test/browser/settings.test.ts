import {version} from '../../package.json';
import {withApp} from './support/app';
import {eventually} from './support/eventually';

test('saved settings apply, and outlast a restart', () =>
  withApp({shade: 'light'}, async app => {
    const choice = (name: string) => app.screen.getByRole('radio', {name});
    const inkOf = (name: string) =>
      app.screen
        .getByRole('heading', {name})
        .evaluate(heading => getComputedStyle(heading).color);
    await app.button('Menu').click();
    await app.button('Settings').click();
    expect(await inkOf('Display')).toBe('rgb(21, 21, 21)');
    await app.checkAccessibility();
    await choice('Dark').click();
    await choice('Histogram').press('Space');
    await app.button('Save').click();
    await eventually(() =>
      app.page.evaluate('localStorage["nitpick:settings"]'),
    );

    await app.restart();
    await app.show('Settings', {});
    expect(await inkOf('Display')).toBe('rgb(241, 241, 241)');
    expect(await choice('Histogram').isChecked()).toBe(true);
    await app.checkAccessibility();
  }));

test('About gives the version, the privacy policy and the licences', () =>
  withApp({}, async app => {
    await app.button('Menu').click();
    await app.button('About').click();
    await app.screen.getByText(`Version ${version}`).waitFor();
    await app.screen.getByText('Nothing is collected').waitFor();
    await app.checkAccessibility();
    await app.screen.getByRole('radio', {name: 'Licences'}).click();
    expect(await app.button(/^FFmpeg /).innerText()).toContain('LGPL');
    expect(await app.button(/^exifreader /).innerText()).toContain('MPL-2.0');
    await app.button(/^formik /).click();
    await app.page.getByText('END OF TERMS AND CONDITIONS').waitFor();
    await app.checkAccessibility();
  }));
