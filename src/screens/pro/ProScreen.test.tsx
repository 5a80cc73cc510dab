import { act, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/builders';
import { FAKE_PRODUCT, type FakePurchases } from '../../../test/fakes/createFakePurchases';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { relaunchApp, renderApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';

const BUY_BUTTON_NAME = 'Buy Pro · $4.99';
const UNLOCKED_CARD = 'Canasta Pro, Unlocked. Thank you!';
const NO_RESPONSE = new Promise<never>(() => {});

async function openProScreen(results: Partial<FakePurchases['results']> = {}, profile = buildProfile()) {
  const services = createFakeServices();
  Object.assign(services.purchases.results, results);
  await renderApp({ profile }, services);
  await openTab('Settings');
  await pressButton(/^Canasta Pro,/);
  return services;
}

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

test('lists Modern American among the benefits', async () => {
  await openProScreen();

  expect(screen.getByText('Modern American')).toBeOnTheScreen();
});

test('shows the unlocked state to an owner', async () => {
  await openProScreen({}, buildProfile({ settings: { proUnlocked: true } }));

  expect(await findButton('Done')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BUY_BUTTON_NAME })).toBeNull();
});

describe('price', () => {
  test('cannot be bought while it loads', async () => {
    await openProScreen({ product: NO_RESPONSE });

    expect(await findButton('Loading price…')).toBeDisabled();
  });

  test('says that the store is unavailable', async () => {
    await openProScreen({ product: null });

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Store unavailable/);
  });

  test('loads on a retry', async () => {
    const { purchases } = await openProScreen({ product: null });
    purchases.results.product = FAKE_PRODUCT;

    await pressButton('Retry');

    expect(await findButton(BUY_BUTTON_NAME)).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('purchase', () => {
  test('returns to the previous screen', async () => {
    await openProScreen();

    await pressButton(BUY_BUTTON_NAME);

    expect(await findButton(UNLOCKED_CARD)).toBeOnTheScreen();
  });

  test('continues to the new group that needed Pro', async () => {
    await renderApp({});
    await openTab('Players');
    await pressButton(/^Switch group/);
    await pressButton(/^New group/);

    await pressButton(BUY_BUTTON_NAME);

    expect(await screen.findByLabelText('Group name')).toBeOnTheScreen();
  });

  test('survives a relaunch', async () => {
    const services = await openProScreen();
    await pressButton(BUY_BUTTON_NAME);

    await relaunchApp(services);
    await openTab('Settings');

    expect(await findButton(UNLOCKED_CARD)).toBeOnTheScreen();
  });

  test('disables both buttons until the store answers', async () => {
    await openProScreen({ buy: NO_RESPONSE });

    await pressButton(BUY_BUTTON_NAME);

    expect(await findButton('Waiting for the store…')).toBeDisabled();
    expect(await findButton('Restore purchase')).toBeDisabled();
  });

  test('shows no error when cancelled', async () => {
    await openProScreen({ buy: { status: 'cancelled' } });

    await pressButton(BUY_BUTTON_NAME);

    expect(await screen.findByText(/^Purchase cancelled/)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test("shows the store's message when refused", async () => {
    await openProScreen({ buy: { status: 'failed', message: 'Card declined.' } });

    await pressButton(BUY_BUTTON_NAME);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The store refused the purchase. Card declined.',
    );
  });

  test('succeeds on a retry after the store was unavailable', async () => {
    const { purchases } = await openProScreen({ buy: { status: 'unavailable' } });
    await pressButton(BUY_BUTTON_NAME);
    purchases.results.buy = { status: 'purchased' };

    await pressButton('Retry');

    expect(await findButton(UNLOCKED_CARD)).toBeOnTheScreen();
  });

  test('cannot be repeated while it awaits approval', async () => {
    await openProScreen({ buy: { status: 'pending' } });

    await pressButton(BUY_BUTTON_NAME);

    expect(await findButton('Waiting for approval')).toBeDisabled();
  });

  test('returns to the previous screen when the approval arrives', async () => {
    const { purchases } = await openProScreen({ buy: { status: 'pending' } });
    await pressButton(BUY_BUTTON_NAME);

    await act(() => purchases.completePurchase());

    expect(await findButton(UNLOCKED_CARD)).toBeOnTheScreen();
  });

  test('says that it could not be stored', async () => {
    const { storage } = await openProScreen();
    storage.failWrites();

    await pressButton(BUY_BUTTON_NAME);

    expect(await screen.findByRole('alert')).toHaveTextContent(/^You own Pro, but it couldn't be saved/);
  });

  test('is stored on a retry without a second payment', async () => {
    const { storage, purchases } = await openProScreen({ restore: true });
    storage.failWrites();
    await pressButton(BUY_BUTTON_NAME);
    storage.clearFailures();

    await pressButton('Retry');

    expect(await findButton(UNLOCKED_CARD)).toBeOnTheScreen();
    expect(purchases.callCounts.buy).toBe(1);
  });
});

describe('restore', () => {
  test('unlocks Pro for an owner', async () => {
    await openProScreen({ restore: true });

    await pressButton('Restore purchase');

    expect(await findButton(UNLOCKED_CARD)).toBeOnTheScreen();
  });

  test('says that there is nothing to restore', async () => {
    await openProScreen({ restore: false });

    await pressButton('Restore purchase');

    expect(await screen.findByText(/^No purchase to restore/)).toBeOnTheScreen();
  });

  test('is repeated by Retry, which never buys', async () => {
    const { purchases } = await openProScreen({ restore: 'unavailable' });
    await pressButton('Restore purchase');

    await pressButton('Retry');

    expect(purchases.callCounts).toMatchObject({ restore: 2, buy: 0 });
  });
});
