import type {
  BuyResult,
  EntitlementHandler,
  Product,
  PurchaseService,
} from '../../src/services/PurchaseService';

export const FAKE_PRODUCT: Product = { id: 'pro', localizedPrice: '$4.99' };

/** A pending promise keeps the call in progress. */
type Scripted<Value> = Value | Promise<Value>;

export interface FakePurchases extends PurchaseService {
  /** Assign a field to script the following calls. */
  results: {
    product: Scripted<Product | null>;
    buy: Scripted<BuyResult>;
    restore: Scripted<boolean | 'unavailable'>;
  };
  callCounts: { getProduct: number; buy: number; restore: number };
  /** Reports Pro as owned, like an approved pending purchase. Resolves to whether a subscriber persisted it. */
  completePurchase: () => Promise<boolean>;
}

export function createFakePurchases(): FakePurchases {
  const handlers = new Set<EntitlementHandler>();
  const results: FakePurchases['results'] = {
    product: FAKE_PRODUCT,
    buy: { status: 'purchased' },
    restore: false,
  };
  const callCounts = { getProduct: 0, buy: 0, restore: 0 };

  async function completePurchase(): Promise<boolean> {
    const outcomes = await Promise.all([...handlers].map((handler) => handler()));
    return outcomes.includes(true);
  }

  return {
    results,
    callCounts,
    completePurchase,

    async getProduct() {
      callCounts.getProduct += 1;
      return results.product;
    },

    async buy() {
      callCounts.buy += 1;
      const result = await results.buy;
      if (result.status === 'purchased') await completePurchase();
      return result;
    },

    async restore() {
      callCounts.restore += 1;
      const result = await results.restore;
      if (result === true) await completePurchase();
      return result;
    },

    subscribe(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
