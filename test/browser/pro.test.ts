import {TEST_PURCHASE_CODE} from '../../dev/stand-ins/billing';
import {VAULT_KEY} from '../../dev/stand-ins/vault';
import {oddRateClip} from '../fixtures/pro';
import {withApp, type App} from './support/app';

const openUpgrade = async (app: App) => {
  await app.button('Menu').click();
  await app.button('Upgrade to Pro').click();
  await app.waitForScreen('Upgrade');
};
const sees = (app: App, text: string) =>
  app.screen.getByText(text).first().waitFor();

test('acceptance 2: Scopes leads a free user to Upgrade', () =>
  withApp({}, async app => {
    await app.importFile(oddRateClip());
    await app.button('Scopes Pro, locked').click();
    await app.waitForScreen('Upgrade');
    await app.button('Buy for $14.99').waitFor();
    const features = await app.screen.getByRole('listitem').allInnerTexts();
    expect(features[0]).toContain('Live scopes');
    await app.checkAccessibility();
  }));

test('acceptance 3: a purchase unlocks Pro, also after a restart in airplane mode', () =>
  withApp({size: 'desktop'}, async app => {
    const videoTab = app.screen.getByRole('tab', {name: /^Video/});
    await app.importFile(oddRateClip());
    await videoTab.click();
    await app.button('Frame rate Pro, locked').last().click();
    expect(await app.page.content()).not.toMatch(/23\.000|23 fps/);
    expect(await app.clipboard()).toBe('');

    await app.button(/^Buy/).click();
    await app.waitForScreen('Detail');
    await sees(app, '23.000 fps');

    await app.setSwitches({offline: true});
    await app.restart();
    await app.button(/^odd rate\.mp4/).click();
    await videoTab.click();
    await sees(app, '23.000 fps');
    expect(await app.button(/locked/).count()).toBe(0);
  }));

test('each answer of the store is told, and only a confirmed purchase unlocks', () =>
  withApp({shade: 'dark', switches: {offline: true}}, async app => {
    await openUpgrade(app);
    await sees(app, "The store can't be reached");
    await app.checkAccessibility();
    await app.setSwitches({offline: false});
    await app.button('Try Again').click();

    for (const [store, message] of [
      ['cancelled', 'Nothing was charged'],
      ['refused', 'The store refused'],
      ['pending', 'Waiting for the store'],
    ] as const) {
      await app.setSwitches({store});
      await app.button(/^Buy/).click();
      await sees(app, message);
    }
    await app.button('Restore').click();
    await sees(app, 'nothing to restore');

    await app.approvePurchase();
    await app.waitForScreen('Library');
    await sees(app, 'Pro is unlocked');
    await app.refundPurchase();
    await sees(app, 'Pro has ended');
    await openUpgrade(app);
  }));

test('a code unlocks Pro, and Restore brings it to another device', () =>
  withApp({}, async app => {
    await openUpgrade(app);
    await app.button('Enter a Code').click();
    const code = app.screen.getByRole('textbox', {name: 'Purchase code'});
    await app.button('Redeem').click();
    await sees(app, 'Enter your code');
    await code.fill('WRONG');
    await code.press('Enter');
    await sees(app, 'did not accept this code');
    await app.checkAccessibility();
    await code.fill(` ${TEST_PURCHASE_CODE} `);
    await app.button('Redeem').click();
    await app.waitForScreen('Library');

    await app.page.evaluate(`localStorage.removeItem('${VAULT_KEY}')`);
    await app.restart();
    await app.show('Settings', {});
    await app.button('Upgrade or Restore').click();
    await app.button('Restore').click();
    await sees(app, 'Restored from your store account');
  }));
