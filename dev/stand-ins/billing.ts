import {
  BillingError,
  type Billing,
  type Entitlement,
} from '../../services/Billing';
import type {KeyValueStorage} from '../../services/Device';
import {createListeners} from '../../helpers/listeners';
import {pause} from './pause';

export const TEST_PURCHASE_CODE = 'NITPICK-TEST';

export const STORE_ANSWERS = [
  'succeeds',
  'cancelled',
  'refused',
  'pending',
  'unavailable',
] as const;

export type StoreAnswer = (typeof STORE_ANSWERS)[number];

const ACCOUNT_KEY = 'nitpick-dev:store-account';

/** A store that charges nothing. `storage` holds the buyer's account. */
export const createBilling = (
  storage: KeyValueStorage,
  {answer = (): StoreAnswer => 'succeeds', delayMs = 300} = {},
) => {
  const changes = createListeners<[Entitlement]>();
  const verified = (source: Entitlement['source'], purchaseRef?: string) => ({
    pro: purchaseRef !== undefined,
    source,
    purchaseRef,
    verifiedAt: new Date().toISOString(),
  });
  const reachStore = async () => {
    await pause(delayMs);
    if (answer() === 'unavailable') {
      throw new BillingError('unavailable');
    }
  };
  const record = async (source: Entitlement['source']) => {
    const purchaseRef = `test-${Date.now()}`;
    await storage.setItem(ACCOUNT_KEY, purchaseRef);
    return verified(source, purchaseRef);
  };
  const sell = async (source: Entitlement['source'], isValid = true) => {
    await reachStore();
    const outcome = isValid ? answer() : 'refused';
    if (outcome !== 'succeeds') {
      throw new BillingError(outcome);
    }
    return record(source);
  };

  const billing: Billing = {
    getProduct: async () => {
      await reachStore();
      return {price: '$14.99'};
    },
    buy: () => sell('purchase'),
    redeemCode: code => sell('code', code.toUpperCase() === TEST_PURCHASE_CODE),
    restore: async () => {
      await reachStore();
      const purchaseRef = await storage.getItem(ACCOUNT_KEY);
      if (purchaseRef === null) {
        throw new BillingError('nothingToRestore');
      }
      return verified('restore', purchaseRef);
    },
    onChange: changes.add,
  };
  return {
    ...billing,
    /** Completes a purchase outside the app, as a pending one does. */
    approve: async () => changes.emit(await record('purchase')),
    refund: async () => {
      await storage.removeItem(ACCOUNT_KEY);
      changes.emit(verified('purchase'));
    },
  };
};
