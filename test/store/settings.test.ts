import { selectSettings } from '../../src/store/selectors';
import { launchStore, relaunchStore } from './launchStore';

test('stores the language', async () => {
  const store = await launchStore();

  await store.actions.setLanguage('de');

  expect(selectSettings((await relaunchStore(store)).getState()).language).toBe('de');
});

test('stores the theme', async () => {
  const store = await launchStore();

  await store.actions.setTheme('dark');

  expect(selectSettings((await relaunchStore(store)).getState()).theme).toBe('dark');
});
