import type { Game, GameSetup } from '../../domain/game';
import { createRematchSetup, validateGameSetup } from '../../domain/gameSetup';
import { createGame, markGameAbandoned } from '../../domain/gameTransitions';
import { isDeepEqual } from '../../domain/isDeepEqual';
import { mapPair } from '../../domain/pair';
import { createFailure, createSuccess } from '../../domain/result';
import { createLaterTimestamp } from '../../domain/timestamps';
import { normalizeName } from '../../domain/validateName';
import type { ActionContext } from '../ActionContext';
import type { ActionResult, GameActions, StartOptions } from '../AppActions';
import { commitGame, commitGameRemoval } from '../commits';
import { CONFLICT, PRO_REQUIRED } from '../commonResults';
import { enqueueWithAllGames } from '../enqueueWithAllGames';
import {
  selectActiveGame,
  selectCanStartGame,
  selectCurrentGames,
  selectCurrentPlayers,
  selectGame,
  selectNewGameRules,
  selectSettings,
} from '../selectors';

function normalizeSetup({ teams, firstDealerSeat, startingTotals }: GameSetup): GameSetup {
  const normalizedTeams = mapPair(teams, ({ name, playerIds }) => ({ name: normalizeName(name), playerIds }));
  return { teams: normalizedTeams, firstDealerSeat, startingTotals };
}

export function createGameActions(context: ActionContext): GameActions {
  const { services, getState, enqueue } = context;
  let lastStartedGame: Game | undefined;
  /** A new game whose write was rejected. iOS can persist such a key later, as a second active game. */
  let rejectedGame: Game | undefined;

  function abandonGame(game: Game): Promise<ActionResult> {
    if (game.hands.length === 0) return commitGameRemoval(context, game);
    const timestamp = createLaterTimestamp(services.getCurrentTime(), game.updatedAt);
    return commitGame(context, markGameAbandoned(game, timestamp));
  }

  async function commitNewGame(setup: GameSetup): Promise<ActionResult<string>> {
    if (rejectedGame) {
      const removal = await commitGameRemoval(context, rejectedGame);
      if (!removal.ok) return removal;
    }

    const state = getState();
    const groupId = selectSettings(state).currentGroupId;
    const game = createGame(
      { id: services.createId(), groupId, rulesSnapshot: selectNewGameRules(state), ...setup },
      createLaterTimestamp(services.getCurrentTime(), selectCurrentGames(state)[0]?.startedAt),
    );
    const result = await commitGame(context, game, { undoEntry: null });
    rejectedGame = result.ok ? undefined : game;
    if (!result.ok) return result;
    lastStartedGame = game;
    return createSuccess(game.id);
  }

  async function startGame(setup: GameSetup, options: StartOptions = {}): Promise<ActionResult<string>> {
    const state = getState();
    if (!selectCanStartGame(state)) return PRO_REQUIRED;
    const playerIds = selectCurrentPlayers(state).map((player) => player.id);
    const issues = validateGameSetup(setup, selectNewGameRules(state), playerIds);
    if (issues.length > 0) return createFailure({ code: 'invalidSetup', issues });

    const activeGame = selectActiveGame(state);
    if (!activeGame) return commitNewGame(setup);
    if (activeGame.id === options.replacedGameId) {
      const abandonment = await abandonGame(activeGame);
      return abandonment.ok ? commitNewGame(setup) : abandonment;
    }

    const isDoubleTap = activeGame === lastStartedGame && isDeepEqual(normalizeSetup(activeGame), setup);
    return isDoubleTap ? createSuccess(activeGame.id) : createFailure({ code: 'activeGameExists' });
  }

  return {
    startGame: (setup, options) =>
      enqueueWithAllGames(context, () => startGame(normalizeSetup(setup), options)),

    startRematch: (gameId, options) =>
      enqueueWithAllGames(context, async (): Promise<ActionResult<string>> => {
        const game = selectGame(getState(), gameId);
        return game ? startGame(normalizeSetup(createRematchSetup(game)), options) : CONFLICT;
      }),

    abandonGame: (gameId) =>
      enqueue(async () => {
        const game = selectGame(getState(), gameId);
        return game?.status === 'active' ? abandonGame(game) : CONFLICT;
      }),

    deleteGame: (gameId) =>
      enqueueWithAllGames(context, async (): Promise<ActionResult> => {
        const game = selectGame(getState(), gameId);
        return game ? commitGameRemoval(context, game) : CONFLICT;
      }),
  };
}
