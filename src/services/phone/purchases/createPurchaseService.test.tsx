import * as iap from 'expo-iap';
import { AppState, Platform } from 'react-native';
import { createPurchaseService } from './createPurchaseService';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PRODUCT = { id: 'canasta_pro', displayPrice: '4,99 €' };
const PURCHASE = { id: 'transaction-1', productId: 'canasta_pro', purchaseState: 'purchased' };
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const createUnsettledPromise = () => new Promise(() => undefined);
const createStoreError = (code, message = 'Store message') => Object.assign(new Error(message), { code });
const emitPurchase = (purchase) => iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (error) => iap.purchaseErrorListener.mock.lastCall[0](error);
const emitAppState = (appState) => AppState.addEventListener.mock.lastCall[1](appState);

function resolveAfter(delayMs, value) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

async function createSubscribedService(handler = jest.fn().mockResolvedValue(true)) {
  const service = createPurchaseService();
  const unsubscribe = service.subscribe(handler);
  await flushPromises();
  return { service, handler, unsubscribe };
}

/** Leaves the payment sheet open, so that only a listener can settle `result`. */
async function startBuy(service) {
  iap.requestPurchase.mockImplementation(createUnsettledPromise);
  const result = service.buy();
  await flushPromises();
  return { result };
}

beforeEach(() => {
  for (const value of Object.values(iap)) if (jest.isMockFunction(value)) value.mockReset();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([PRODUCT]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.finishTransaction.mockResolvedValue();
});

describe('connection', () => {
  test('registers both listeners before connecting', async () => {
    let listenerCount;
    iap.initConnection.mockImplementation(async () => {
      listenerCount =
        iap.purchaseUpdatedListener.mock.calls.length + iap.purchaseErrorListener.mock.calls.length;
      return true;
    });

    await createPurchaseService().getProduct();

    expect(listenerCount).toBe(2);
  });

  test('connects once for several requests', async () => {
    const service = createPurchaseService();

    await Promise.all([service.getProduct(), service.restore()]);

    expect(iap.initConnection).toHaveBeenCalledTimes(1);
  });

  test('connects again after a connection that timed out', async () => {
    iap.initConnection.mockImplementationOnce(createUnsettledPromise);
    const service = createPurchaseService();
    void service.getProduct();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await service.getProduct()).not.toBeNull();
  });

  test('keeps one purchase listener after reconnecting', async () => {
    iap.initConnection.mockResolvedValueOnce(false);
    const service = createPurchaseService();

    await service.getProduct();
    await service.getProduct();

    expect(iap.purchaseUpdatedListener).toHaveBeenCalledTimes(1);
  });
});

describe('getProduct', () => {
  test('returns the localized price', async () => {
    expect(await createPurchaseService().getProduct()).toEqual({
      id: 'canasta_pro',
      localizedPrice: '4,99 €',
    });
  });

  test.each([
    ['connecting resolves to false', () => iap.initConnection.mockResolvedValue(false)],
    ['connecting rejects', () => iap.initConnection.mockRejectedValue(createStoreError('init-connection'))],
    ['fetching rejects', () => iap.fetchProducts.mockRejectedValue(createStoreError('query-product'))],
    ['the list is empty', () => iap.fetchProducts.mockResolvedValue([])],
    ['the price is empty', () => iap.fetchProducts.mockResolvedValue([{ ...PRODUCT, displayPrice: '' }])],
    [
      'the native module is missing',
      () =>
        iap.purchaseUpdatedListener.mockImplementation(() => {
          throw new Error('Cannot find native module');
        }),
    ],
  ])('returns null when %s', async (_description, scriptStore) => {
    scriptStore();

    expect(await createPurchaseService().getProduct()).toBeNull();
  });

  test.each([
    [6_999, true],
    [7_001, false],
  ])('after 8,000 ms of connecting and %i ms of fetching, availability is %s', async (delayMs, expected) => {
    iap.initConnection.mockImplementation(resolveAfter(8_000, true));
    iap.fetchProducts.mockImplementation(resolveAfter(delayMs, [PRODUCT]));

    const product = createPurchaseService().getProduct();
    await jest.advanceTimersByTimeAsync(20_000);

    expect((await product) !== null).toBe(expected);
  });
});

describe('buy', () => {
  test('requests the Pro product from both stores', async () => {
    await startBuy(createPurchaseService());

    expect(iap.requestPurchase).toHaveBeenCalledWith({
      request: { apple: { sku: 'canasta_pro' }, google: { skus: ['canasta_pro'] } },
      type: 'in-app',
    });
  });

  test.each([
    ['one purchase', PURCHASE, 'purchased'],
    ['a list of purchases', [PURCHASE], 'purchased'],
    ['a pending purchase', [PENDING_PURCHASE], 'pending'],
    ['null', null, 'cancelled'],
    ['an empty list', [], 'cancelled'],
    ['another product', { ...PURCHASE, productId: 'other' }, 'cancelled'],
    ['an unknown purchase state', { ...PURCHASE, purchaseState: 'unknown' }, 'cancelled'],
  ])('converts a response with %s', async (_description, response, expectedStatus) => {
    iap.requestPurchase.mockResolvedValue(response);

    expect(await createPurchaseService().buy()).toEqual({ status: expectedStatus });
  });

  describe.each([
    ['user-cancelled', { status: 'cancelled' }],
    ['deferred-payment', { status: 'pending' }],
    ['network-error', { status: 'unavailable' }],
    ['service-disconnected', { status: 'unavailable' }],
    ['billing-unavailable', { status: 'failed', message: 'Store message' }],
    ['already-owned', { status: 'failed', message: 'Store message' }],
  ])('with the error %s', (code, expectedResult) => {
    test('converts the rejection', async () => {
      iap.requestPurchase.mockRejectedValue(createStoreError(code));

      expect(await createPurchaseService().buy()).toEqual(expectedResult);
    });

    test('converts the listener event', async () => {
      const { result } = await startBuy(createPurchaseService());

      emitError({ code, message: 'Store message' });

      expect(await result).toEqual(expectedResult);
    });
  });

  test('reports an error event that follows an empty response', async () => {
    iap.requestPurchase.mockResolvedValue([]);
    iap.getAvailablePurchases.mockImplementation(resolveAfter(50, []));
    const result = createPurchaseService().buy();
    await flushPromises();

    emitError({ code: 'purchase-error', message: 'Declined' });

    expect(await result).toEqual({ status: 'failed', message: 'Declined' });
  });

  test('succeeds when the account already owns Pro', async () => {
    iap.requestPurchase.mockRejectedValue(createStoreError('already-owned'));
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

    expect(await createPurchaseService().buy()).toEqual({ status: 'purchased' });
  });

  test('is unavailable without a product', async () => {
    iap.fetchProducts.mockResolvedValue([]);

    expect(await createPurchaseService().buy()).toEqual({ status: 'unavailable' });
  });

  test('waits for the payment sheet without a timeout', async () => {
    const { result } = await startBuy(createPurchaseService());
    await jest.advanceTimersByTimeAsync(600_000);

    emitPurchase(PURCHASE);

    expect(await result).toEqual({ status: 'purchased' });
  });

  test('opens one payment sheet for two concurrent calls', async () => {
    const service = createPurchaseService();

    await Promise.all([startBuy(service), startBuy(service)]);

    expect(iap.requestPurchase).toHaveBeenCalledTimes(1);
  });

  test('can be repeated after a cancellation', async () => {
    iap.requestPurchase.mockRejectedValueOnce(createStoreError('user-cancelled')).mockResolvedValue(PURCHASE);
    const service = createPurchaseService();
    await service.buy();

    expect(await service.buy()).toEqual({ status: 'purchased' });
  });

  test('finishes a purchase once when both the promise and the listener report it', async () => {
    const { service } = await createSubscribedService();
    iap.requestPurchase.mockImplementation(async () => {
      emitPurchase(PURCHASE);
      return PURCHASE;
    });

    await service.buy();

    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase: PURCHASE, isConsumable: false }]]);
  });

  test('resolves only after the entitlement is persisted', async () => {
    const { service } = await createSubscribedService(createUnsettledPromise);
    iap.requestPurchase.mockResolvedValue(PURCHASE);
    const handleResult = jest.fn();

    void service.buy().then(handleResult);
    await flushPromises();

    expect(handleResult).not.toHaveBeenCalled();
  });

  test('succeeds when finishing the transaction fails', async () => {
    const { service } = await createSubscribedService();
    iap.requestPurchase.mockResolvedValue(PURCHASE);
    iap.finishTransaction.mockRejectedValue(createStoreError('service-error'));

    expect(await service.buy()).toEqual({ status: 'purchased' });
  });
});

describe('restore', () => {
  test.each([
    ['a completed purchase', [PURCHASE], true],
    ['a pending purchase', [PENDING_PURCHASE], false],
    ['no purchase', [], false],
  ])('converts an account with %s', async (_description, purchases, expected) => {
    iap.getAvailablePurchases.mockResolvedValue(purchases);

    expect(await createPurchaseService().restore()).toBe(expected);
  });

  test('is unavailable when the query fails', async () => {
    iap.getAvailablePurchases.mockRejectedValue(createStoreError('service-error'));

    expect(await createPurchaseService().restore()).toBe('unavailable');
  });

  describe('with the App Store', () => {
    let platform;
    beforeEach(() => {
      platform = jest.replaceProperty(Platform, 'OS', 'ios');
    });
    afterEach(() => platform.restore());

    test('finds a purchase after a sign-in that outlasts the timeout', async () => {
      iap.getAvailablePurchases.mockResolvedValueOnce([]).mockResolvedValue([PURCHASE]);
      iap.restorePurchases.mockImplementation(resolveAfter(60_000));

      const result = createPurchaseService().restore();
      await jest.advanceTimersByTimeAsync(60_000);

      expect(await result).toBe(true);
    });

    test.each([
      ['user-cancelled', false],
      ['sync-error', 'unavailable'],
    ])('converts the synchronization error %s', async (code, expected) => {
      iap.restorePurchases.mockRejectedValue(createStoreError(code));

      expect(await createPurchaseService().restore()).toBe(expected);
    });
  });
});

describe('subscribe', () => {
  test('reports a purchase completed while the app was closed', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

    const { handler } = await createSubscribedService();

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('does not prompt for sign-in', async () => {
    await createSubscribedService();

    expect(iap.restorePurchases).not.toHaveBeenCalled();
  });

  test('reports a purchase that is approved later', async () => {
    const { handler } = await createSubscribedService();

    emitPurchase(PURCHASE);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('reports the result of a query that timed out', async () => {
    iap.getAvailablePurchases.mockImplementation(resolveAfter(20_000, [PURCHASE]));
    const { handler } = await createSubscribedService();

    await jest.advanceTimersByTimeAsync(20_000);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('does not report a pending purchase', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PENDING_PURCHASE]);

    const { handler } = await createSubscribedService();

    expect(handler).not.toHaveBeenCalled();
  });

  test('repeats a failed acknowledgement when the app returns to the foreground', async () => {
    iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid: false }]);
    iap.finishTransaction.mockRejectedValueOnce(new Error('Scripted failure: finishTransaction'));
    await createSubscribedService();

    emitAppState('active');
    await flushPromises();

    expect(iap.finishTransaction).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['it is pending', PENDING_PURCHASE, async () => true],
    ['it is acknowledged', { ...PURCHASE, isAcknowledgedAndroid: true }, async () => true],
    ['the entitlement is still being written', PURCHASE, createUnsettledPromise],
    ['the entitlement could not be written', PURCHASE, async () => false],
  ])('does not finish a purchase when %s', async (_description, purchase, handler) => {
    iap.getAvailablePurchases.mockResolvedValue([purchase]);

    await createSubscribedService(handler);

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('does not finish a purchase after unsubscribing', async () => {
    const { unsubscribe } = await createSubscribedService();
    unsubscribe();

    emitPurchase(PURCHASE);
    await flushPromises();

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });
});
