import fc from 'fast-check';
import { calculateHandScore } from '../../../src/domain/calculateHandScore';
import { calculateTotals } from '../../../src/domain/gameTotals';
import { MODERN_AMERICAN_RULES } from '../../../src/domain/modernAmerican/modernAmericanRules';
import { getNameKey } from '../../../src/domain/validateName';
import { selectEditableGame, selectGame } from '../../../src/store/selectors';
import { buildGame, buildGroup, buildPlayers, buildProfile } from '../../builders';
import { backUpStore, planBackupText, restoreBackupText, selectRecords } from '../backupHelpers';
import { launchEmptyStore, launchStore, relaunchStore } from '../launchStore';
import { commandArbitrary, createEntries, runCommand } from './commands';

const RUN_OPTIONS = { seed: 20260314, numRuns: 60 };

const MODERN_TEAMS = [
  { name: 'Team A', playerIds: ['gil', 'hal'] },
  { name: 'Team B', playerIds: ['ida', 'jo'] },
];

const initialDataArbitrary = fc.constantFrom('group-1', 'group-2').map((currentGroupId) => ({
  profile: buildProfile({
    groups: [buildGroup(), buildGroup({ id: 'group-2', name: 'Modern', rules: MODERN_AMERICAN_RULES })],
    players: [...buildPlayers(), ...buildPlayers(['Gil', 'Hal', 'Ida', 'Jo'], 'group-2')],
    settings: { proUnlocked: true, currentGroupId },
  }),
  games: [
    buildGame(),
    buildGame({
      id: 'game-2',
      groupId: 'group-2',
      rulesSnapshot: MODERN_AMERICAN_RULES,
      teams: MODERN_TEAMS,
    }),
  ],
}));

/** `fail` rejects one write. `terminate` loses that write and all later ones, as when the app is killed. */
const faultArbitrary = fc.record({
  kind: fc.constantFrom('none', 'none', 'none', 'fail', 'terminate'),
  writeIndex: fc.constantFrom(0, 0, 1, 2),
});

const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 30, size: 'max' });

const stepsArbitrary = fc.array(fc.record({ command: commandArbitrary, fault: faultArbitrary }), {
  maxLength: 40,
  size: 'max',
});

async function runWithFault(store, { kind, writeIndex }, runAction) {
  let attemptCount = 0;
  store.storage.failWrites(() => {
    const attemptIndex = attemptCount++;
    return (
      (kind === 'fail' && attemptIndex === writeIndex) || (kind === 'terminate' && attemptIndex >= writeIndex)
    );
  });
  const result = await runAction();
  store.storage.clearFailures();
  return result;
}

/** Runs random steps and calls `checkStep` after each with a store that was relaunched from the storage. */
function assertAfterEachStep(checkStep) {
  const property = fc.asyncProperty(initialDataArbitrary, stepsArbitrary, async (initialData, steps) => {
    let store = await launchStore(initialData);
    for (const { command, fault } of steps) {
      const previousState = store.getState();
      const result = await runWithFault(store, fault, () => runCommand(store, command));
      const relaunched = await relaunchStore(store);
      checkStep({ store, relaunched, command, result, previousState });
      if (fault.kind === 'terminate') store = relaunched;
    }
  });
  return fc.assert(property, RUN_OPTIONS);
}

async function launchAndRun(initialData, commands) {
  const store = await launchStore(initialData);
  for (const command of commands) await runCommand(store, command);
  return store;
}

function listViolations(store) {
  const { groups, players } = selectRecords(store);
  const games = Object.values(store.getState().gamesByGroupId).flat();
  const violations = store.getState().unreadableGameKeys.map((key) => `Unreadable game: key=${key}`);
  for (const { id } of groups) {
    const activeGames = games.filter((game) => game.groupId === id && game.status === 'active');
    if (activeGames.length > 1) violations.push(`Several active games: groupId=${id}`);
    const nameKeys = players
      .filter((player) => player.groupId === id)
      .map((player) => getNameKey(player.name));
    if (new Set(nameKeys).size < nameKeys.length) violations.push(`Duplicate player names: groupId=${id}`);
  }
  for (const game of games) {
    const playerIds = game.teams.flatMap((team) => team.playerIds);
    const groupPlayers = players.filter(
      ({ id, groupId }) => groupId === game.groupId && playerIds.includes(id),
    );
    if (groupPlayers.length !== 4) violations.push(`Missing group or player: gameId=${game.id}`);
  }
  return violations;
}

describe('after any actions, failed writes and kills', () => {
  test('a relaunch finds exactly the records that were in memory', () =>
    assertAfterEachStep(({ store, relaunched }) => {
      expect(selectRecords(relaunched)).toEqual(selectRecords(store));
    }));

  test('an added hand is stored once after the earlier hands if it was acknowledged, and otherwise not', () =>
    assertAfterEachStep(({ relaunched, command, result, previousState }) => {
      if (command.kind !== 'addHand' || result === null) return;
      const game = selectEditableGame(previousState);
      const addedHands = result.ok ? [{ entries: createEntries(game, command) }] : [];

      expect(selectGame(relaunched.getState(), game.id).hands).toMatchObject([...game.hands, ...addedHands]);
    }));

  test('each total is the sum of its hands', () =>
    assertAfterEachStep(({ relaunched }) => {
      for (const game of selectRecords(relaunched).games) {
        const sums = game.startingTotals.map((startingTotal, teamIndex) =>
          game.hands.reduce(
            (sum, hand) => sum + calculateHandScore(hand.entries[teamIndex], game.rulesSnapshot),
            startingTotal,
          ),
        );
        expect(calculateTotals(game)).toEqual(sums);
      }
    }));

  test('no group has two active games, duplicate names or a game with missing players', () =>
    assertAfterEachStep(({ relaunched }) => {
      expect(listViolations(relaunched)).toEqual([]);
    }));
});

test('a backup restored on a new phone gives equal records', () => {
  const property = fc.asyncProperty(
    initialDataArbitrary,
    commandsArbitrary,
    async (initialData, commands) => {
      const source = await launchAndRun(initialData, commands);
      const target = await launchEmptyStore();

      await restoreBackupText(target, await backUpStore(source));

      expect(selectRecords(await relaunchStore(target))).toEqual(selectRecords(source));
    },
  );
  return fc.assert(property, RUN_OPTIONS);
});

describe('merging two phones that have diverged', () => {
  /** Restores with a fault, relaunches, restores again, and passes each stage to `checkMerge`. */
  function assertMerge(checkMerge) {
    const property = fc.asyncProperty(
      fc.record({
        initialData: initialDataArbitrary,
        commands: fc.tuple(commandsArbitrary, commandsArbitrary),
      }),
      fc.record({ kind: fc.constant('terminate'), writeIndex: fc.nat(6) }),
      fc.nat(1),
      async ({ initialData, commands }, fault, candidateIndex) => {
        const source = await launchAndRun(initialData, commands[0]);
        const target = await launchAndRun(initialData, commands[1]);
        const originalGames = [...selectRecords(source).games, ...selectRecords(target).games];
        const text = await backUpStore(source);

        async function restore(store) {
          const plan = await planBackupText(store, text);
          const continuingGameIds = plan.activeGameConflicts.map(
            ({ candidates }) => candidates[candidateIndex].game.id,
          );
          return store.actions.restoreBackup(plan, { continuingGameIds });
        }

        await runWithFault(target, fault, () => restore(target));
        const interrupted = await relaunchStore(target);
        const retried = await relaunchStore(target);
        await restore(retried);
        await checkMerge({ interrupted, completed: await relaunchStore(retried), originalGames, text });
      },
    );
    return fc.assert(property, RUN_OPTIONS);
  }

  test('leaves valid data wherever it is interrupted', () =>
    assertMerge(({ interrupted, completed }) => {
      expect([...listViolations(interrupted), ...listViolations(completed)]).toEqual([]);
    }));

  test('keeps every game of both phones in its latest version or a later one', () =>
    assertMerge(({ completed, originalGames }) => {
      const { games } = selectRecords(completed);
      const lostGames = originalGames.filter(
        ({ id, updatedAt }) => !games.some((game) => game.id === id && game.updatedAt >= updatedAt),
      );

      expect(lostGames).toEqual([]);
    }));

  test('changes nothing when it is repeated', () =>
    assertMerge(async ({ completed, text }) => {
      expect(await restoreBackupText(completed, text)).toEqual({ ok: true, value: undefined });
      expect(completed.storage.counters.writeCount).toBe(0);
    }));
});
