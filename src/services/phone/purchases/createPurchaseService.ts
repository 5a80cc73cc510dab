import {
  ErrorCode,
  fetchProducts,
  getAvailablePurchases,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { AppState, Platform } from 'react-native';
import type { BuyResult, Product, PurchaseService } from '../../PurchaseService';
import { logFailure } from '../logFailure';
import { convertPurchaseError, hasErrorCode } from './convertPurchaseError';
import { createEntitlementReporter, type Ownership } from './createEntitlementReporter';
import { createStoreConnection } from './createStoreConnection';
import { PRO_PRODUCT_ID } from './proProductId';

/** Resolves to false when the App Store could not be reached. May prompt for sign-in, so it has no timeout. */
async function synchronizeAppStore(): Promise<boolean> {
  try {
    await restorePurchases();
    return true;
  } catch (error) {
    if (hasErrorCode(error, ErrorCode.UserCancelled)) return true;
    logFailure('restorePurchases', error);
    return false;
  }
}

/** Creates the service for the App Store and Google Play. */
export function createPurchaseService(): PurchaseService {
  const { handlers, processPurchases } = createEntitlementReporter();
  let activeBuy: Promise<BuyResult> | undefined;
  // The request's promise and the listeners both report the outcome. The first one settles `activeBuy`.
  let settleBuy: ((result: BuyResult | Promise<BuyResult>) => void) | undefined;

  const { runRequest } = createStoreConnection(() => {
    purchaseUpdatedListener((purchase) => {
      void processPurchases([purchase]).then((ownership) => {
        if (ownership !== 'none') settleBuy?.({ status: ownership });
      });
    });
    purchaseErrorListener((error) => settleBuy?.(getErrorResult(error)));
  });

  function queryOwnership(): Promise<Ownership | 'unavailable'> {
    return runRequest(async () => processPurchases(await getAvailablePurchases()));
  }

  async function getErrorResult(error: unknown): Promise<BuyResult> {
    const ownership = hasErrorCode(error, ErrorCode.AlreadyOwned) ? await queryOwnership() : 'none';
    return ownership === 'none' ? convertPurchaseError(error) : { status: ownership };
  }

  async function getProduct(): Promise<Product | null> {
    const products = await runRequest(() => fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' }));
    if (products === 'unavailable') return null;
    const product = products?.find(({ id }) => id === PRO_PRODUCT_ID);
    // For an unknown product, Android returns a placeholder with an empty price.
    return product?.displayPrice ? { id: product.id, localizedPrice: product.displayPrice } : null;
  }

  /** Has no timeout, because the user may spend any time in the payment sheet. */
  async function openPaymentSheet(): Promise<BuyResult> {
    try {
      const response = await requestPurchase({
        request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
        type: 'in-app',
      });
      const responseOwnership = await processPurchases([response ?? []].flat());
      // An empty response states no outcome. A listener normally reports one while this query runs.
      const ownership = responseOwnership === 'none' ? await queryOwnership() : responseOwnership;
      return { status: ownership === 'none' ? 'cancelled' : ownership };
    } catch (error) {
      return getErrorResult(error);
    }
  }

  async function runBuy(): Promise<BuyResult> {
    if ((await getProduct()) === null) return { status: 'unavailable' };
    return new Promise((resolve) => {
      settleBuy = resolve;
      void openPaymentSheet().then(resolve);
    });
  }

  return {
    getProduct,

    buy() {
      activeBuy ??= runBuy().finally(() => {
        activeBuy = undefined;
        settleBuy = undefined;
      });
      return activeBuy;
    },

    async restore() {
      const knownOwnership = await queryOwnership();
      if (knownOwnership === 'unavailable') return 'unavailable';
      // Google Play's query is authoritative; the App Store's reads a cache on the device.
      if (knownOwnership === 'purchased' || Platform.OS !== 'ios') return knownOwnership === 'purchased';

      if (!(await synchronizeAppStore())) return 'unavailable';
      const ownership = await queryOwnership();
      return ownership === 'unavailable' ? 'unavailable' : ownership === 'purchased';
    },

    subscribe(handler) {
      handlers.add(handler);
      // These queries find purchases completed outside the app. Google refunds one that stays unacknowledged.
      void queryOwnership();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void queryOwnership();
      });
      return () => {
        handlers.delete(handler);
        subscription.remove();
      };
    },
  };
}
