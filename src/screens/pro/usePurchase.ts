import { useEffect, useState } from 'react';
import type { Product } from '../../services/PurchaseService';
import { useActions } from '../../store/StoreContext';
import { useAsyncAction } from '../common/useAsyncAction';
import { getBuyOutcome, getRestoreOutcome, type PurchaseOutcome } from './purchaseOutcome';

type StoreRequest = 'buy' | 'restore';

export interface Purchase {
  product: Product | 'loading' | 'unavailable';
  /** The request that the store has not answered yet. */
  activeRequest: StoreRequest | null;
  outcome: PurchaseOutcome | null;
  /** Does nothing while another request is active. */
  sendRequest: (request: StoreRequest) => void;
  repeatRequest: () => void;
  reloadProduct: () => void;
}

/** Loads the price and tracks one purchase or restore at a time. */
export function usePurchase(): Purchase {
  const { loadProduct, buyPro, restorePro } = useActions();
  const [product, setProduct] = useState<Purchase['product']>('loading');
  const [lastRequest, setLastRequest] = useState<StoreRequest>('buy');
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  useEffect(() => {
    if (product !== 'loading') return;
    void loadProduct().then((loadedProduct) => setProduct(loadedProduct ?? 'unavailable'));
  }, [loadProduct, product]);

  const storeAction = useAsyncAction(async (request: StoreRequest) => {
    setLastRequest(request);
    setOutcome(null);
    setOutcome(request === 'buy' ? getBuyOutcome(await buyPro()) : getRestoreOutcome(await restorePro()));
  });

  return {
    product,
    activeRequest: storeAction.isPending ? lastRequest : null,
    outcome: outcome ?? (product === 'unavailable' ? { status: 'unavailable' } : null),
    sendRequest: storeAction.run,
    repeatRequest: () => storeAction.run(lastRequest),
    reloadProduct() {
      setOutcome(null);
      setProduct('loading');
    },
  };
}
