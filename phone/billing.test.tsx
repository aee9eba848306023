import {AppState, Linking} from 'react-native';
import {createPhone, nativeError} from '../test/phone/natives';

const settle = () => new Promise(resolve => setTimeout(resolve));

const listening = async (phone = createPhone()) => {
  const changes = jest.fn();
  phone.billing.onChange(changes);
  await settle();
  return {...phone, changes};
};

const returnToApp = () => {
  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
  return settle();
};

test("buying gives Pro at the store's price, and the vault keeps it", async () => {
  const {billing, vault} = createPhone();
  expect(await billing.getProduct()).toEqual({price: '14,99 €'});
  const bought = await billing.buy();
  expect(bought).toMatchObject({
    pro: true,
    source: 'purchase',
    purchaseRef: '42',
  });
  expect(await vault.load()).toBeUndefined();
  await vault.save(bought);
  expect(await vault.load()).toEqual(bought);
});

test.each([
  ['cancelled', 'cancelled'],
  ['refused', 'refused'],
  ['unavailable', 'unavailable'],
  ['EUNSPECIFIED', 'unavailable'],
])('a purchase that ends in %s is %s', async (code, problem) => {
  const {billing, store} = createPhone();
  store.purchase.mockRejectedValue(nativeError(code));
  await expect(billing.buy()).rejects.toMatchObject({problem});
});

test('a pending purchase unlocks when it is approved', async () => {
  const {billing, store, changes} = await listening();
  store.purchase.mockResolvedValue({state: 'pending', reference: ''});
  await expect(billing.buy()).rejects.toMatchObject({problem: 'pending'});
  store.ownership.mockResolvedValue({state: 'owned'});
  store.onUpdate.emit();
  await settle();
  expect(changes.mock.calls).toMatchObject([[{pro: true, source: 'purchase'}]]);
});

test('only Restore may ask the person to sign in', async () => {
  const {billing, store} = await listening();
  await expect(billing.restore()).rejects.toMatchObject({
    problem: 'nothingToRestore',
  });
  store.ownership.mockResolvedValue({state: 'owned'});
  expect(await billing.restore()).toMatchObject({pro: true, source: 'restore'});
  expect(store.ownership.mock.calls).toEqual(
    [false, true, true].map(mayAsk => ['nitpick_pro', mayAsk]),
  );
});

test('a code goes to the store, and unlocks on the way back', async () => {
  const {billing, store, changes} = await listening();
  await expect(billing.redeemCode('A&B 1')).rejects.toMatchObject({
    problem: 'pending',
  });
  expect(Linking.openURL).toHaveBeenCalledWith('store://redeem?code=A%26B%201');
  store.ownership.mockResolvedValue({state: 'owned'});
  await returnToApp();
  expect(changes.mock.calls).toMatchObject([[{pro: true, source: 'code'}]]);
});

test('a refund ends Pro, but a silent or unreachable store does not', async () => {
  const {store, changes} = await listening();
  store.ownership.mockRejectedValue(nativeError('unavailable'));
  await returnToApp();
  expect(changes).not.toHaveBeenCalled();
  store.ownership.mockResolvedValue({state: 'notOwned'});
  await returnToApp();
  expect(changes.mock.calls).toMatchObject([[{pro: false}]]);
});

test('an answer from before a purchase does not take it away', async () => {
  const phone = createPhone();
  let answer: (ownership: {state: string}) => void;
  phone.store.ownership.mockReturnValue(
    new Promise(resolve => (answer = resolve)),
  );
  const {billing, changes} = await listening(phone);
  await billing.buy();
  answer!({state: 'notOwned'});
  await settle();
  expect(changes).not.toHaveBeenCalled();
});
