export interface Product {
  id: string;
  localizedPrice: string;
}

export type BuyResult =
  { status: 'purchased' | 'cancelled' | 'pending' | 'unavailable' } | { status: 'failed'; message: string };

/** Persists the Pro entitlement. Resolves to false when the write failed. */
export type EntitlementHandler = () => Promise<boolean>;

/** The one-time Pro purchase. No method rejects; a timeout or connection failure is "unavailable". */
export interface PurchaseService {
  /** Resolves to null when the store is unavailable. */
  getProduct: () => Promise<Product | null>;
  buy: () => Promise<BuyResult>;
  /** Resolves to whether the store account owns Pro. May prompt for sign-in. */
  restore: () => Promise<boolean | 'unavailable'>;
  /**
   * Calls `handler` whenever the store reports Pro as owned: after `buy` and `restore`, and for purchases
   * that complete later. A transaction is finished only after `handler` resolves to true.
   * Returns the function that unsubscribes.
   */
  subscribe: (handler: EntitlementHandler) => () => void;
}
