import fc from 'fast-check';
import type { Game } from '../../../src/domain/game';
import { mapPair, type Pair } from '../../../src/domain/pair';
import type { Result } from '../../../src/domain/result';
import { getDefaultRules, VARIANTS } from '../../../src/domain/ruleSet';
import { createEmptyTeamHand, type TeamHand } from '../../../src/domain/teamHand';
import {
  selectActiveGame,
  selectCurrentGames,
  selectCurrentGroup,
  selectCurrentPlayers,
  selectEditableGame,
  selectProfile,
} from '../../../src/store/selectors';
import { buildGameSetup } from '../../builders';
import type { TestStore } from '../launchStore';

const COMMAND_WEIGHTS = {
  addHand: 14,
  editHand: 3,
  deleteHand: 2,
  undo: 2,
  startGame: 4,
  rematch: 2,
  abandonGame: 1,
  deleteGame: 1,
  addPlayer: 1,
  renamePlayer: 1,
  deletePlayer: 1,
  createGroup: 1,
  switchGroup: 2,
  deleteGroup: 1,
  setRules: 2,
};

type CommandKind = keyof typeof COMMAND_WEIGHTS;

/** The values are independent of each other, so some hands are invalid. */
const teamValuesArbitrary = fc.record({
  wentOut: fc.constantFrom('no', 'no', 'no', 'out'),
  naturalCanastas: fc.nat(5),
  mixedCanastas: fc.nat(3),
  redThrees: fc.nat(2),
  meldedPoints: fc.nat(120).map((stepCount) => stepCount * 5),
  adjustmentPoints: fc.constantFrom(0, 0, -500),
});

export interface Command {
  kind: CommandKind;
  /** Selects the command's target among the existing records. */
  choice: number;
  name: string;
  values: Pair<Partial<TeamHand>>;
  /** Negative when the clock goes back. */
  clockChangeMs: number;
}

export const commandArbitrary: fc.Arbitrary<Command> = fc.record({
  kind: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind as CommandKind),
      weight,
    })),
  ),
  choice: fc.nat(50),
  name: fc.constantFrom('Eve', 'EVE', 'Zoë', '=1+1', '🃏', ''),
  values: fc.tuple(teamValuesArbitrary, teamValuesArbitrary),
  clockChangeMs: fc.constantFrom(0, 60_000, -3_600_000),
});

function chooseId(records: readonly { id: string }[] | undefined, choice: number): string {
  return records?.[choice % records.length]?.id ?? 'unknown';
}

export function createEntries(game: Game, { values }: Command): Pair<TeamHand> {
  return mapPair(values, (teamValues) => ({ ...createEmptyTeamHand(game.rulesSnapshot), ...teamValues }));
}

export async function runCommand(
  store: TestStore,
  command: Command,
): Promise<Result<unknown, unknown> | null> {
  const { actions, services } = store;
  const { choice, name } = command;
  const state = store.getState();
  const game = selectEditableGame(state);
  const players = selectCurrentPlayers(state);
  const groupId = chooseId(selectProfile(state).groups, choice);
  const startOptions = { replacedGameId: choice % 2 === 0 ? selectActiveGame(state)?.id : undefined };
  services.setCurrentTime(
    new Date(services.getCurrentTime().getTime() + command.clockChangeMs).toISOString(),
  );

  switch (command.kind) {
    case 'addHand':
    case 'editHand': {
      if (!game) return null;
      const handId = command.kind === 'addHand' ? services.createId() : chooseId(game.hands, choice);
      return actions.saveHand({ gameId: game.id, handId, entries: createEntries(game, command) });
    }
    case 'deleteHand':
      return game ? actions.deleteHand(game.id, chooseId(game.hands, choice)) : null;
    case 'undo':
      return actions.undoHandChange();
    case 'startGame': {
      const teams = mapPair(buildGameSetup().teams, (team, teamIndex) => ({
        ...team,
        playerIds: mapPair(team.playerIds, (_, index) => chooseId(players, choice + 2 * teamIndex + index)),
      }));
      return actions.startGame(buildGameSetup({ teams }), startOptions);
    }
    case 'rematch':
      return actions.startRematch(chooseId(selectCurrentGames(state), choice), startOptions);
    case 'abandonGame':
      return game ? actions.abandonGame(game.id) : null;
    case 'deleteGame':
      return actions.deleteGame(chooseId(selectCurrentGames(state), choice));
    case 'addPlayer':
      return actions.addPlayer(name);
    case 'renamePlayer':
      return actions.renamePlayer(chooseId(players, choice), name);
    case 'deletePlayer':
      return actions.deletePlayer(chooseId(players, choice));
    case 'createGroup':
      return actions.createGroup(name);
    case 'switchGroup':
      return actions.switchGroup(groupId);
    case 'deleteGroup':
      return actions.deleteGroup(groupId);
    case 'setRules':
      return actions.setGroupRules(
        selectCurrentGroup(state).id,
        getDefaultRules(VARIANTS[choice % 2] ?? 'classic'),
      );
  }
}
