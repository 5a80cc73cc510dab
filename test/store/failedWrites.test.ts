import { MODERN_AMERICAN_RULES } from '../../src/domain/modernAmerican/modernAmericanRules';
import { buildEntries, buildFinishedGame, buildGame, buildGameSetup, buildPlayers } from '../builders';
import { createBackupText, restoreBackupText, selectRecords } from './backupHelpers';
import { launchStore, relaunchStore, TWO_GROUP_PROFILE } from './launchStore';

const PROFILE = { ...TWO_GROUP_PROFILE, players: buildPlayers(['Ann', 'Ben', 'Cara', 'Dan', 'Eve']) };
const GAMES = [
  buildFinishedGame({ id: 'finished' }),
  buildGame({ id: 'active', startedAt: '2026-03-02T12:00:00.000Z' }),
];
const REPLACE_ACTIVE_GAME = { replacedGameId: 'active' };

async function launchWithUndoEntry(proUnlocked) {
  const store = await launchStore({
    profile: { ...PROFILE, settings: { ...PROFILE.settings, proUnlocked } },
    games: GAMES,
  });
  store.services.purchases.results.restore = true;
  await store.actions.saveHand({ gameId: 'active', handId: 'first', entries: buildEntries(100) });
  return store;
}

function countRecords(store) {
  const { groups, players, games } = selectRecords(store);
  return [groups.length, players.length, games.length, games.flatMap((game) => game.hands).length];
}

// `counts` are the groups, players, games and hands after one success. They start as 2, 5, 2 and 3.
describe.each([
  { name: 'setLanguage', run: ({ actions }) => actions.setLanguage('de') },
  { name: 'setTheme', run: ({ actions }) => actions.setTheme('dark') },
  { name: 'addPlayer', run: ({ actions }) => actions.addPlayer('Finn'), counts: [2, 6, 2, 3] },
  { name: 'renamePlayer', run: ({ actions }) => actions.renamePlayer('ann', 'Anna') },
  { name: 'setPlayerHidden', run: ({ actions }) => actions.setPlayerHidden('ann', true) },
  { name: 'deletePlayer', run: ({ actions }) => actions.deletePlayer('eve'), counts: [2, 4, 2, 3] },
  { name: 'createGroup', run: ({ actions }) => actions.createGroup('Work'), counts: [3, 5, 2, 3] },
  { name: 'renameGroup', run: ({ actions }) => actions.renameGroup('group-1', 'Work') },
  { name: 'switchGroup', run: ({ actions }) => actions.switchGroup('group-2') },
  { name: 'setGroupRules', run: ({ actions }) => actions.setGroupRules('group-1', MODERN_AMERICAN_RULES) },
  { name: 'deleteGroup', run: ({ actions }) => actions.deleteGroup('group-1'), counts: [1, 0, 0, 0] },
  {
    name: 'startGame',
    run: ({ actions }) => actions.startGame(buildGameSetup(), REPLACE_ACTIVE_GAME),
    counts: [2, 5, 3, 3],
  },
  {
    name: 'startRematch',
    run: ({ actions }) => actions.startRematch('finished', REPLACE_ACTIVE_GAME),
    counts: [2, 5, 3, 3],
  },
  { name: 'abandonGame', run: ({ actions }) => actions.abandonGame('active') },
  { name: 'deleteGame', run: ({ actions }) => actions.deleteGame('finished'), counts: [2, 5, 1, 1] },
  {
    name: 'saveHand',
    run: ({ actions }) => actions.saveHand({ gameId: 'active', handId: 'second', entries: buildEntries(50) }),
    counts: [2, 5, 2, 4],
  },
  { name: 'deleteHand', run: ({ actions }) => actions.deleteHand('active', 'first'), counts: [2, 5, 2, 2] },
  { name: 'undoHandChange', run: ({ actions }) => actions.undoHandChange(), counts: [2, 5, 2, 2] },
  { name: 'buyPro', run: ({ actions }) => actions.buyPro(), proUnlocked: false },
  { name: 'restorePro', run: ({ actions }) => actions.restorePro(), proUnlocked: false },
  { name: 'createBackup', run: ({ actions }) => actions.createBackup() },
  {
    name: 'restoreBackup',
    run: async (store) => {
      const profile = { ...PROFILE, players: buildPlayers(['Ann', 'Ben', 'Cara', 'Dan', 'Finn']) };
      return restoreBackupText(store, await createBackupText({ profile, games: [buildFinishedGame()] }));
    },
    counts: [2, 6, 3, 5],
  },
])('a failed write in $name', ({ run, counts = [2, 5, 2, 3], proUnlocked = true }) => {
  test('is reported and changes nothing', async () => {
    const store = await launchWithUndoEntry(proUnlocked);
    const previousState = store.getState();
    store.storage.failNextWrite();

    expect(await run(store)).toEqual({ ok: false, error: { code: 'writeFailed' } });
    expect(store.getState()).toBe(previousState);
  });

  test('is stored once by a retry', async () => {
    const store = await launchWithUndoEntry(proUnlocked);
    const previousValues = new Map(store.storage.values);
    store.storage.failNextWrite();
    await run(store);

    expect((await run(store)).ok).toBe(true);
    expect(store.storage.values).not.toEqual(previousValues);
    expect(countRecords(await relaunchStore(store))).toEqual(counts);
  });
});
