import { calculateTotals } from '../../src/domain/gameTotals';
import { getHandWarnings } from '../../src/domain/getHandWarnings';
import { createAppStore } from '../../src/store/createAppStore';
import {
  selectActiveGame,
  selectCurrentGames,
  selectCurrentPlayers,
  selectSettings,
} from '../../src/store/selectors';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createDatasetStorage } from './createDatasetStorage';
import { DATASETS } from './datasets/datasets';

async function loadDataset(options, services = createFakeServices()) {
  const store = createAppStore({ ...services, storage: await createDatasetStorage(services, options) });
  await store.actions.launch('Unused');
  await store.actions.waitUntilGamesLoaded();
  return store.getState();
}

test.each(Object.keys(DATASETS))('the app launches with the dataset %s', async (data) => {
  expect(await loadDataset({ data })).toMatchObject({ launchStatus: 'ready', unreadableGameKeys: [] });
});

test.each([
  ['sample', [3620, 1610]],
  ['tie', [5100, 5100]],
  ['extreme', [12345, -1250]],
])('the active game of %s has the totals %j', async (data, expectedTotals) => {
  expect(calculateTotals(selectActiveGame(await loadDataset({ data })))).toEqual(expectedTotals);
});

test('the sample has 20 finished games', async () => {
  const games = selectCurrentGames(await loadDataset({ data: 'sample' }));

  expect(games.filter((game) => game.status === 'finished')).toHaveLength(20);
});

test.each(['sample', 'modernAmerican'])('no hand of %s has a warning', async (data) => {
  const games = selectCurrentGames(await loadDataset({ data }));

  const warnings = games.flatMap((game) =>
    game.hands.flatMap((hand) => getHandWarnings(hand.entries, game.rulesSnapshot)),
  );
  expect(warnings).toEqual([]);
});

test('the extreme game has names of the maximum length', async () => {
  const state = await loadDataset({ data: 'extreme' });

  const records = [...selectActiveGame(state).teams, ...selectCurrentPlayers(state).slice(0, 4)];
  expect(records.map(({ name }) => name.length)).toEqual([24, 24, 30, 30, 30, 30]);
});

test('applies the Pro and language options', async () => {
  const state = await loadDataset({ pro: '1', language: 'de' });

  expect(selectSettings(state)).toMatchObject({ proUnlocked: true, language: 'de' });
});

test("leaves the developer's storage untouched", async () => {
  const services = createFakeServices();

  await createDatasetStorage(services, { data: 'sample' });

  expect(await services.storage.getAllKeys()).toEqual([]);
});
