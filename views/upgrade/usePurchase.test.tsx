import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {createBilling} from '../../dev/stand-ins/billing';
import {createMemoryStorage} from '../../dev/stand-ins/memoryStorage';
import {createVault} from '../../dev/stand-ins/vault';
import {ServicesContext} from '../../services/context';
import type {Services} from '../../services/Services';
import {createStore} from '../../store/createStore';
import {selectIsPro} from '../../store/entitlement';
import {usePurchase} from './usePurchase';

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

test('a slow store gets a retry for its price, but a slow purchase is waited for', async () => {
  jest.useFakeTimers();
  const storage = createMemoryStorage();
  const services = {
    storage,
    vault: createVault(storage),
    billing: createBilling(storage, {delayMs: 60_000}),
  } as unknown as Services;
  const {store} = createStore(services);
  const {result} = renderHook(usePurchase, {
    wrapper: ({children}) => (
      <Provider store={store}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </Provider>
    ),
  });

  await pass(14_000);
  expect(result.current.canRetry).toBe(false);
  await pass(1000);
  expect(result.current).toMatchObject({
    problem: 'unavailable',
    canRetry: true,
  });

  act(() => {
    result.current.buy();
  });
  await pass(59_000);
  expect(result.current.isWaiting).toBe(true);
  expect(selectIsPro(store.getState())).toBe(false);
  await pass(1000);
  expect(selectIsPro(store.getState())).toBe(true);
});
