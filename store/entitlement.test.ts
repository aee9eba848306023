import {createBilling, type StoreAnswer} from '../dev/stand-ins/billing';
import {createMemoryStorage} from '../dev/stand-ins/memoryStorage';
import {createVault, VAULT_KEY} from '../dev/stand-ins/vault';
import type {Services} from '../services/Services';
import {createStore} from './createStore';
import {acceptEntitlement, selectEntitlement, selectIsPro} from './entitlement';
import {selectToast} from './toast';

const start = async (
  storage = createMemoryStorage(),
  answer: StoreAnswer = 'succeeds',
) => {
  const billing = createBilling(storage, {answer: () => answer, delayMs: 0});
  const vault = createVault(storage);
  const {store, ready} = createStore({
    storage,
    billing,
    vault,
  } as unknown as Services);
  await ready;
  return {
    store,
    storage,
    billing,
    vault,
    buy: async () => store.dispatch(acceptEntitlement(await billing.buy())),
    isPro: () => selectIsPro(store.getState()),
    toast: () => selectToast(store.getState())?.words.toString(),
  };
};

test('Pro outlasts a restart with the store out of reach', async () => {
  const app = await start();
  expect(app.isPro()).toBe(false);
  await app.buy();
  const restarted = await start(app.storage, 'unavailable');
  expect(restarted.isPro()).toBe(true);
  expect(restarted.toast()).toBeUndefined();
});

test('a refund ends Pro, says so, and lasts', async () => {
  const app = await start();
  await app.buy();
  await app.billing.refund();
  expect(app.isPro()).toBe(false);
  expect(app.toast()).toMatch('Pro has ended');
  expect((await start(app.storage)).isPro()).toBe(false);
});

test('a free user is not told that they own nothing', async () => {
  const app = await start();
  await app.billing.refund();
  expect(app.toast()).toBeUndefined();
});

test('a later confirmation keeps the way Pro was first got', async () => {
  const {store, billing} = await start();
  await store.dispatch(acceptEntitlement({pro: true, source: 'code'}));
  await billing.approve();
  expect(selectEntitlement(store.getState())).toMatchObject({
    source: 'code',
    verifiedAt: expect.any(String),
  });
});

test.each(['{"pro": tr', 'null', '{"pro": "yes"}'])(
  'a vault holding %s grants nothing, and the store can mend it',
  async text => {
    const app = await start(createMemoryStorage({[VAULT_KEY]: text}));
    expect(app.isPro()).toBe(false);
    await app.billing.approve();
    expect((await start(app.storage)).isPro()).toBe(true);
  },
);

test('a purchase that cannot be saved still unlocks, with a warning', async () => {
  const app = await start();
  app.vault.save = () => Promise.reject(new Error('The keychain is locked'));
  await app.buy();
  expect(app.isPro()).toBe(true);
  expect(app.toast()).toMatch("couldn't be saved");
});
