import { finishTransaction, type Purchase } from 'expo-iap';
import type { EntitlementHandler } from '../../PurchaseService';
import { createFailureLogger } from '../logFailure';
import { PRO_PRODUCT_ID } from './proProductId';

export type Ownership = 'purchased' | 'pending' | 'none';

export interface EntitlementReporter {
  handlers: Set<EntitlementHandler>;
  /** Reports a completed Pro purchase among `purchases` to `handlers`, and resolves once they have returned. */
  processPurchases: (purchases: readonly Purchase[]) => Promise<Ownership>;
}

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

export function createEntitlementReporter(): EntitlementReporter {
  const handlers = new Set<EntitlementHandler>();
  // One purchase arrives through both the request's promise and the listener.
  const reportsByPurchaseId = new Map<string, Promise<void>>();

  async function reportPurchase(purchase: Purchase): Promise<void> {
    const results = await Promise.all([...handlers].map((handler) => handler()));
    const isPersisted = results.length > 0 && results.every(Boolean);
    if (!isPersisted || isAcknowledged(purchase)) return;
    // Not awaited: Pro is unlocked already, and the next query repeats a failed acknowledgement.
    finishTransaction({ purchase, isConsumable: false }).catch(createFailureLogger('finishTransaction'));
  }

  function reportPurchaseOnce(purchase: Purchase): Promise<void> {
    const report =
      reportsByPurchaseId.get(purchase.id) ??
      reportPurchase(purchase)
        .catch(createFailureLogger('reportPurchase'))
        .finally(() => reportsByPurchaseId.delete(purchase.id));
    reportsByPurchaseId.set(purchase.id, report);
    return report;
  }

  return {
    handlers,
    async processPurchases(purchases) {
      const proPurchases = purchases.filter((purchase) => purchase.productId === PRO_PRODUCT_ID);
      const completedPurchases = proPurchases.filter((purchase) => purchase.purchaseState === 'purchased');
      await Promise.all(completedPurchases.map(reportPurchaseOnce));
      if (completedPurchases.length > 0) return 'purchased';
      return proPurchases.some((purchase) => purchase.purchaseState === 'pending') ? 'pending' : 'none';
    },
  };
}
