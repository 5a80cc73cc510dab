import { CLASSIC_RULES } from '../../src/domain/classic/classicRules';
import { createHandDraft } from '../../src/domain/handDraft';
import { isGameKey } from '../../src/storage/keys';
import { selectActiveGame, selectCurrentGroup } from '../../src/store/selectors';
import { buildEntries, buildGame } from '../builders';
import { launchStore, PRO_PROFILE, relaunchStore, TWO_GROUP_PROFILE } from './launchStore';

const SHORT_RULES = { ...CLASSIC_RULES, target: 3000 };

test('requires Pro for a second group', async () => {
  const store = await launchStore();

  expect(await store.actions.createGroup('Family')).toEqual({ ok: false, error: { code: 'proRequired' } });
});

test('makes a new group current', async () => {
  const store = await launchStore({ profile: PRO_PROFILE });

  await store.actions.createGroup('Family');

  expect(selectCurrentGroup((await relaunchStore(store)).getState()).name).toBe('Family');
});

test('rejects a duplicate group name', async () => {
  const store = await launchStore({ profile: PRO_PROFILE });

  expect(await store.actions.createGroup('friday club')).toMatchObject({ error: { code: 'invalidName' } });
});

test('renames a group without Pro', async () => {
  const store = await launchStore();

  await store.actions.renameGroup('group-1', 'Sunday Club');

  expect(selectCurrentGroup(store.getState()).name).toBe('Sunday Club');
});

test("shows each group's own active game", async () => {
  const games = [buildGame(), buildGame({ id: 'game-2', groupId: 'group-2' })];
  const store = await launchStore({ profile: TWO_GROUP_PROFILE, games });

  await store.actions.switchGroup('group-2');

  expect(selectActiveGame(store.getState()).id).toBe('game-2');
});

test('does not switch to an unknown group', async () => {
  const store = await launchStore();

  expect(await store.actions.switchGroup('unknown')).toEqual({ ok: false, error: { code: 'conflict' } });
});

describe('house rules', () => {
  test('require Pro', async () => {
    const store = await launchStore();

    expect(await store.actions.setGroupRules('group-1', SHORT_RULES)).toEqual({
      ok: false,
      error: { code: 'proRequired' },
    });
  });

  test('are rejected with the path of each invalid value', async () => {
    const store = await launchStore({ profile: PRO_PROFILE });

    expect(await store.actions.setGroupRules('group-1', { ...CLASSIC_RULES, target: 1 })).toEqual({
      ok: false,
      error: { code: 'invalidRules', paths: ['target'] },
    });
  });

  test('change the group and not its game in progress', async () => {
    const store = await launchStore({ profile: PRO_PROFILE, games: [buildGame()] });

    await store.actions.setGroupRules('group-1', SHORT_RULES);

    expect(selectCurrentGroup(store.getState()).rules.target).toBe(3000);
    expect(selectActiveGame(store.getState()).rulesSnapshot.target).toBe(5000);
  });
});

describe('deleting a group', () => {
  const game = buildGame();
  const data = {
    profile: TWO_GROUP_PROFILE,
    games: [game, buildGame({ id: 'game-2', groupId: 'group-2' })],
    drafts: [{ ...createHandDraft(game, 'new'), entries: buildEntries(100) }],
  };
  const REMAINING_KEYS = ['v1/profile', 'v1/game/group-2/2026-03-01T12:00:00.000Z/game-2'];

  async function interruptDeletion() {
    const store = await launchStore(data);
    store.storage.failNextWrite(isGameKey);
    return { store, result: await store.actions.deleteGroup('group-1') };
  }

  test('is refused for the last group', async () => {
    const store = await launchStore();

    expect(await store.actions.deleteGroup('group-1')).toEqual({ ok: false, error: { code: 'lastGroup' } });
  });

  test('removes its players and makes another group current', async () => {
    const store = await launchStore(data);

    await store.actions.deleteGroup('group-1');

    expect(store.getState().profile).toMatchObject({
      players: [],
      deletedGroupIds: [],
      settings: { currentGroupId: 'group-2' },
    });
  });

  test('removes its games and drafts only', async () => {
    const store = await launchStore(data);

    await store.actions.deleteGroup('group-1');

    expect([...store.storage.values.keys()]).toEqual(REMAINING_KEYS);
  });

  test('leaves the group marked as deleted when removing its games fails', async () => {
    const { store, result } = await interruptDeletion();

    expect(result).toEqual({ ok: false, error: { code: 'writeFailed' } });
    expect(store.getState().profile.deletedGroupIds).toEqual(['group-1']);
  });

  test('is completed by a retry', async () => {
    const { store } = await interruptDeletion();

    await store.actions.deleteGroup('group-1');

    expect([...store.storage.values.keys()]).toEqual(REMAINING_KEYS);
  });

  test('is completed by the next launch', async () => {
    const { store } = await interruptDeletion();

    const relaunched = await relaunchStore(store);

    expect([...relaunched.storage.values.keys()]).toEqual(REMAINING_KEYS);
  });
});
