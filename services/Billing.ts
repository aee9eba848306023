export interface Entitlement {
  pro: boolean;
  source: 'purchase' | 'restore' | 'code';
  purchaseRef?: string;
  verifiedAt?: string;
}

export interface Product {
  /** As the store writes it, in the buyer's currency. */
  price: string;
}

export type BillingProblem =
  'cancelled' | 'unavailable' | 'refused' | 'pending' | 'nothingToRestore';

export class BillingError extends Error {
  constructor(readonly problem: BillingProblem) {
    super(problem);
  }
}

/** The store's one-time Pro unlock. Calls reject with a `BillingError`. */
export interface Billing {
  getProduct(): Promise<Product>;
  buy(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Is `pending` where the store takes the code and answers later. */
  redeemCode(code: string): Promise<Entitlement>;
  /**
   * A purchase that completed outside the app, or a refund (`pro: false`).
   * An unreachable store reports nothing.
   */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}

/** Keeps the verified Entitlement where the person can't edit it. */
export interface EntitlementVault {
  load(): Promise<Entitlement | undefined>;
  save(entitlement: Entitlement): Promise<void>;
}
