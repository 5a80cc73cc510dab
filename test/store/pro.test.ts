import { selectIsPro, selectSettings } from '../../src/store/selectors';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { launchStoreOnStorage, launchStore, PRO_PROFILE, relaunchStore } from './launchStore';

test('loads the product from the purchase service', async () => {
  const store = await launchStore();

  expect(await store.actions.loadProduct()).toEqual({ id: 'pro', localizedPrice: '$4.99' });
});

test('stores a purchase with its time', async () => {
  const store = await launchStore();

  await store.actions.buyPro();

  expect(selectSettings((await relaunchStore(store)).getState())).toMatchObject({
    proUnlocked: true,
    proCheckedAt: '2026-03-14T12:00:00.000Z',
  });
});

test.each([
  { status: 'cancelled' },
  { status: 'pending' },
  { status: 'unavailable' },
  { status: 'failed', message: 'Declined' },
])('stays locked when the purchase is $status', async (buyResult) => {
  const store = await launchStore();
  store.services.purchases.results.buy = buyResult;

  expect(await store.actions.buyPro()).toEqual({ ok: true, value: buyResult });
  expect(selectIsPro(store.getState())).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  ['unavailable', false],
])('a restore result of %s sets Pro to %s', async (restoreResult, expectedIsPro) => {
  const store = await launchStore();
  store.services.purchases.results.restore = restoreResult;

  await store.actions.restorePro();

  expect(selectIsPro(store.getState())).toBe(expectedIsPro);
});

test('stays unlocked when a restore finds nothing', async () => {
  const store = await launchStore({ profile: PRO_PROFILE });

  await store.actions.restorePro();

  expect(selectIsPro(store.getState())).toBe(true);
});

test('unlocks for a purchase that completes later', async () => {
  const store = await launchStore();
  store.actions.subscribeToPurchases();

  await store.services.purchases.completePurchase();

  expect(selectIsPro(store.getState())).toBe(true);
});

test('leaves the transaction unfinished when the write fails', async () => {
  const store = await launchStore();
  store.actions.subscribeToPurchases();
  store.storage.failNextWrite();

  expect(await store.services.purchases.completePurchase()).toBe(false);
});

test('leaves the transaction unfinished while the profile is unreadable', async () => {
  const store = await launchStoreOnStorage(createFakeStorage(new Map([['v1/profile', '{']])));
  store.actions.subscribeToPurchases();

  expect(await store.services.purchases.completePurchase()).toBe(false);
});
