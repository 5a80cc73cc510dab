import { selectCurrentPlayers } from '../../src/store/selectors';
import { buildFinishedGame, buildGame, buildPlayers, buildProfile } from '../builders';
import { launchStore, launchWithSuspendedGame, relaunchStore, TWO_GROUP_PROFILE } from './launchStore';

const listNames = (store) => selectCurrentPlayers(store.getState()).map((player) => player.name);

test('stores a new player with a normalized name', async () => {
  const store = await launchStore();

  await store.actions.addPlayer('  Eve   Marie ');

  expect(listNames(await relaunchStore(store))).toEqual(['Ann', 'Ben', 'Cara', 'Dan', 'Eve Marie']);
});

test('keeps both of two players that are added at once', async () => {
  const store = await launchStore();

  await Promise.all([store.actions.addPlayer('Eve'), store.actions.addPlayer('Finn')]);

  expect(listNames(await relaunchStore(store)).slice(4)).toEqual(['Eve', 'Finn']);
});

test('rejects a name that the group already has', async () => {
  const store = await launchStore();

  expect(await store.actions.addPlayer('ANN')).toEqual({
    ok: false,
    error: { code: 'invalidName', issue: { code: 'duplicate' } },
  });
});

test('accepts a name that another group has', async () => {
  const store = await launchStore({ profile: TWO_GROUP_PROFILE });
  await store.actions.switchGroup('group-2');

  await store.actions.addPlayer('Ann');

  expect(listNames(store)).toEqual(['Ann']);
});

test('renames a player to another case of the same name', async () => {
  const store = await launchStore();

  await store.actions.renamePlayer('ann', 'ANN');

  expect(listNames(store)[0]).toBe('ANN');
});

test("rejects a rename to another player's name", async () => {
  const store = await launchStore();

  expect(await store.actions.renamePlayer('ann', 'ben')).toMatchObject({ error: { code: 'invalidName' } });
});

test('advances updatedAt when the clock has gone back', async () => {
  const store = await launchStore();
  store.services.setCurrentTime('2020-01-01T00:00:00.000Z');

  await store.actions.renamePlayer('ann', 'Anna');

  expect(selectCurrentPlayers(store.getState())[0].updatedAt).toBe('2026-03-01T12:00:00.001Z');
});

test('hides a player', async () => {
  const store = await launchStore();

  await store.actions.setPlayerHidden('ann', true);

  expect(selectCurrentPlayers(store.getState())[0].hidden).toBe(true);
});

test('deletes a player without games', async () => {
  const store = await launchStore();

  await store.actions.deletePlayer('ben');

  expect(listNames(await relaunchStore(store))).toEqual(['Ann', 'Cara', 'Dan']);
});

test('keeps a player of an abandoned game', async () => {
  const store = await launchStore({ games: [buildGame({ status: 'abandoned' })] });

  expect(await store.actions.deletePlayer('ann')).toEqual({ ok: false, error: { code: 'playerHasGames' } });
});

test('keeps a player whose only game is not loaded yet', async () => {
  const teams = [buildGame().teams[0], { name: 'Team B', playerIds: ['cara', 'eve'] }];
  const profile = buildProfile({ players: buildPlayers(['Ann', 'Ben', 'Cara', 'Dan', 'Eve']) });
  const store = await launchWithSuspendedGame(buildFinishedGame({ teams }), { profile });

  const deletion = store.actions.deletePlayer('eve');
  store.resumeReads();

  expect(await deletion).toEqual({ ok: false, error: { code: 'playerHasGames' } });
});

test.each([
  ['renamePlayer', (actions) => actions.renamePlayer('unknown', 'Eve')],
  ['setPlayerHidden', (actions) => actions.setPlayerHidden('unknown', true)],
  ['deletePlayer', (actions) => actions.deletePlayer('unknown')],
])('%s reports a conflict for an unknown player', async (_, runAction) => {
  const store = await launchStore();

  expect(await runAction(store.actions)).toEqual({ ok: false, error: { code: 'conflict' } });
});
