import {AppState, Linking} from 'react-native';
import {createListeners} from '../helpers/listeners';
import type {
  Ownership,
  Spec as Store,
} from '../modules/billing/spec/NativeNitpickBilling';
import {
  BillingError,
  type Billing,
  type BillingProblem,
  type Entitlement,
} from '../services/Billing';
import {nativeErrorOf} from './nativeError';

/** The same in App Store Connect and the Play Console. */
const PRODUCT_ID = 'nitpick_pro';

const throwBillingError = (error: unknown): never => {
  const {code} = nativeErrorOf(error);
  throw new BillingError(
    code === 'cancelled' || code === 'refused' ? code : 'unavailable',
  );
};

export const createBilling = (store: Store): Billing => {
  const changes = createListeners<[Entitlement]>();
  /** What the person last did, which a purchase that comes later is owed to. */
  let source: Entitlement['source'] = 'restore';
  let lastQuestion = 0;

  const entitlementOf = ({state, reference}: Ownership): Entitlement => ({
    pro: state === 'owned',
    source,
    purchaseRef: reference,
    verifiedAt: new Date().toISOString(),
  });

  const refresh = async () => {
    const question = ++lastQuestion;
    const answer = await store.ownership(PRODUCT_ID, false).catch(() => null);
    const isDefinite =
      answer?.state === 'owned' || answer?.state === 'notOwned';
    if (isDefinite && question === lastQuestion) {
      changes.emit(entitlementOf(answer));
    }
  };

  const grant = async (asking: Promise<Ownership>, ifNone: BillingProblem) => {
    const answer = await asking.catch(throwBillingError);
    if (answer.state !== 'owned') {
      throw new BillingError(answer.state === 'pending' ? 'pending' : ifNone);
    }
    // A refresh that began before the purchase must not take it away again.
    lastQuestion++;
    return entitlementOf(answer);
  };

  store.onUpdate(refresh);
  store.startEvents();
  // Codes are redeemed, and slow payments completed, outside the app.
  AppState.addEventListener('change', state => state === 'active' && refresh());

  return {
    getProduct: async () => ({
      price: await store.price(PRODUCT_ID).catch(throwBillingError),
    }),
    buy: () => {
      source = 'purchase';
      return grant(store.purchase(PRODUCT_ID), 'refused');
    },
    restore: () => {
      source = 'restore';
      return grant(store.ownership(PRODUCT_ID, true), 'nothingToRestore');
    },
    redeemCode: async code => {
      source = 'code';
      await store
        .redeemLink()
        .then(link => Linking.openURL(link + encodeURIComponent(code)))
        .catch(throwBillingError);
      throw new BillingError('pending');
    },
    onChange: listener => {
      refresh();
      return changes.add(listener);
    },
  };
};
