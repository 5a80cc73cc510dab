import { buildGame, buildGroup, buildPlayers, buildProfile } from '../../../test/builders';
import { findContradiction } from './findContradiction';
import { listGameWrites } from './listGameWrites';
import { planRestore } from './planRestore';

const NOW = new Date('2026-04-01T12:00:00.000Z');
const BACKUP = {
  createdAt: NOW.toISOString(),
  groups: [buildGroup()],
  players: buildPlayers(),
  games: [buildGame()],
};

test('plans no change for a backup that the device already has', () => {
  expect(planRestore(buildProfile(), [buildGame()], BACKUP).hasChanges).toBe(false);
});

test('replaces an untouched first-launch group', () => {
  const profile = buildProfile({ groups: [buildGroup({ id: 'first-launch' })], players: [] });

  expect(planRestore(profile, [], BACKUP).profile.groups).toEqual(BACKUP.groups);
});

test.each([
  [false, true],
  [true, false],
])('with proUnlocked=%p, a second group gives exceedsFreeTier=%p', (proUnlocked, exceedsFreeTier) => {
  const backup = { ...BACKUP, groups: [buildGroup(), buildGroup({ id: 'group-2', name: 'Family' })] };

  expect(planRestore(buildProfile({ settings: { proUnlocked } }), [], backup)).toMatchObject({
    exceedsFreeTier,
  });
});

describe('with another active game on the device', () => {
  const plan = planRestore(buildProfile(), [buildGame({ id: 'local-game' })], BACKUP);

  test('lists no writes until a game is chosen', () => {
    expect(listGameWrites(plan, [], NOW)).toBeNull();
  });

  test("abandons the device's game before it writes the chosen one", () => {
    expect(listGameWrites(plan, ['game-1'], NOW)).toMatchObject([
      { id: 'local-game', status: 'abandoned' },
      { id: 'game-1', status: 'active' },
    ]);
  });
});

test.each([
  [null, buildPlayers(), buildGame()],
  ['players.0', buildPlayers(['Ann'], 'group-2'), buildGame()],
  ['games.0', buildPlayers(), buildGame({ startedAt: NOW.toISOString() })],
])('finds a contradiction with the device at %p', (expectedPath, localPlayers, localGame) => {
  expect(findContradiction(localPlayers, [localGame], BACKUP)).toBe(expectedPath);
});

describe('with one local group that has players', () => {
  const localGroup = buildGroup({ id: 'local', name: 'My table' });
  const profile = buildProfile({ groups: [localGroup], players: buildPlayers(['Eve'], 'local') });

  test('puts the restored group first when the local one has no games', () => {
    expect(planRestore(profile, [], BACKUP).profile.groups).toEqual([buildGroup(), localGroup]);
  });

  test('switches to the restored group when the local one has no games', () => {
    expect(planRestore(profile, [], BACKUP).profile.settings.currentGroupId).toBe('group-1');
  });

  test('keeps the local group first when it has a game', () => {
    const localGames = [buildGame({ id: 'local-game', groupId: 'local' })];

    expect(planRestore(profile, localGames, BACKUP).profile.groups).toEqual([localGroup, buildGroup()]);
  });
});
