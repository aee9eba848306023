import {useCallback, useState} from 'react';
import {useLoaded} from '../../helpers/useLoaded';
import {
  BillingError,
  type Billing,
  type BillingProblem,
  type Entitlement,
  type Product,
} from '../../services/Billing';
import {useServices} from '../../services/context';
import {acceptEntitlement} from '../../store/entitlement';
import {useStoreDispatch} from '../../store/hooks';

/** Only the price has a limit. A purchase takes as long as the buyer does. */
const PRICE_TIMEOUT_MS = 15_000;

type PurchaseProblem = BillingProblem | 'codeRefused';

const productInTime = (billing: Billing) =>
  new Promise<Product>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new BillingError('unavailable')),
      PRICE_TIMEOUT_MS,
    );
    billing
      .getProduct()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/** The price, and the three ways to Pro with how the last one went wrong. */
export const usePurchase = () => {
  const {billing} = useServices();
  const dispatch = useStoreDispatch();
  const product = useLoaded(
    useCallback(() => productInTime(billing), [billing]),
  );
  const [isWaiting, setWaiting] = useState(false);
  const [failed, setFailed] = useState<{
    problem: PurchaseProblem;
    retry(): void;
  }>();

  const attempt = async (
    ask: () => Promise<Entitlement>,
    refusal: PurchaseProblem = 'refused',
  ) => {
    setFailed(undefined);
    setWaiting(true);
    try {
      await dispatch(acceptEntitlement(await ask()));
    } catch (error) {
      const problem =
        error instanceof BillingError ? error.problem : 'unavailable';
      setFailed({
        problem: problem === 'refused' ? refusal : problem,
        retry: () => attempt(ask, refusal),
      });
    }
    setWaiting(false);
  };

  const hasNoPrice = product.failure !== undefined;
  return {
    price: product.value?.price,
    isWaiting,
    problem: failed?.problem ?? (hasNoPrice ? 'unavailable' : undefined),
    canRetry: hasNoPrice || failed?.problem === 'unavailable',
    retry: () => {
      if (hasNoPrice) {
        product.retry();
      }
      if (failed?.problem === 'unavailable') {
        failed.retry();
      }
    },
    buy: () => attempt(() => billing.buy()),
    restore: () => attempt(() => billing.restore()),
    redeem: (code: string) =>
      attempt(() => billing.redeemCode(code), 'codeRefused'),
  };
};
