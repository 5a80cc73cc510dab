import type {
  BuyResult,
  EntitlementHandler,
  Product,
  PurchaseService,
} from '../src/services/PurchaseService';

const PRODUCT: Product = { id: 'canasta_pro', localizedPrice: '$4.99' };

/** A response of undefined never resolves. */
interface StoreScript {
  product: Product | null | undefined;
  buyResult: BuyResult | undefined;
  restoreResult: boolean | 'unavailable' | undefined;
}

const DEFAULT_SCRIPT: StoreScript = {
  product: PRODUCT,
  buyResult: { status: 'purchased' },
  restoreResult: false,
};

export const STORE_SCRIPTS = {
  purchased: DEFAULT_SCRIPT,
  owned: { ...DEFAULT_SCRIPT, restoreResult: true },
  slowPrice: { ...DEFAULT_SCRIPT, product: undefined },
  unavailable: { product: null, buyResult: { status: 'unavailable' }, restoreResult: 'unavailable' },
  pending: { ...DEFAULT_SCRIPT, buyResult: { status: 'pending' } },
  cancelled: { ...DEFAULT_SCRIPT, buyResult: { status: 'cancelled' } },
  refused: {
    ...DEFAULT_SCRIPT,
    buyResult: { status: 'failed', message: 'Your payment method was declined.' },
  },
  neverResolving: { ...DEFAULT_SCRIPT, buyResult: undefined, restoreResult: undefined },
} satisfies Record<string, StoreScript>;

export type StoreScriptName = keyof typeof STORE_SCRIPTS;

function sendResponse<Value>(response: Value | undefined): Promise<Value> {
  return new Promise((resolve) => {
    if (response !== undefined) resolve(response);
  });
}

/** Creates a store with a fixed price that charges nothing. */
export function createFakePurchaseService(scriptName: StoreScriptName): PurchaseService {
  const script: StoreScript = STORE_SCRIPTS[scriptName];
  const handlers = new Set<EntitlementHandler>();

  async function reportEntitlement() {
    for (const handler of handlers) await handler();
  }

  return {
    getProduct: () => sendResponse(script.product),
    async buy() {
      if (script.buyResult?.status === 'purchased') await reportEntitlement();
      return sendResponse(script.buyResult);
    },
    async restore() {
      if (script.restoreResult === true) await reportEntitlement();
      return sendResponse(script.restoreResult);
    },
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
