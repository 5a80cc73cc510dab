import { hasPlayer } from '../../domain/game';
import type { Player } from '../../domain/profile';
import { createPlayer, getGroupPlayers, updatePlayer } from '../../domain/profileTransitions';
import { createFailure, createSuccess } from '../../domain/result';
import { filterGroupGameKeys } from '../../storage/keys';
import type { ActionContext } from '../ActionContext';
import type { ActionResult, PlayerActions } from '../AppActions';
import { commitProfile } from '../commits';
import { CONFLICT } from '../commonResults';
import { enqueueWithAllGames } from '../enqueueWithAllGames';
import { selectCurrentPlayers, selectGroupGames, selectProfile } from '../selectors';
import { validateRecordName } from './validateRecordName';

export function createPlayerActions(context: ActionContext): PlayerActions {
  const { services, getState, enqueue } = context;

  function findPlayer(playerId: string): Player | undefined {
    return selectProfile(getState()).players.find((player) => player.id === playerId);
  }

  function commitPlayer(playerId: string, changes: Partial<Player>): Promise<ActionResult> {
    const profile = selectProfile(getState());
    return commitProfile(context, updatePlayer(profile, playerId, changes, services.getCurrentTime()));
  }

  /** An unreadable game of the group may include `player` and become readable again. */
  function mayHaveGames(player: Player): boolean {
    const state = getState();
    return (
      selectGroupGames(state, player.groupId).some((game) => hasPlayer(game, player.id)) ||
      filterGroupGameKeys(state.unreadableGameKeys, player.groupId).length > 0
    );
  }

  return {
    addPlayer: (name) =>
      enqueue(async () => {
        const validName = validateRecordName(name, 'player', selectCurrentPlayers(getState()));
        if (!validName.ok) return validName;

        const profile = selectProfile(getState());
        const groupId = profile.settings.currentGroupId;
        const player = createPlayer(services.createId(), groupId, validName.value, services.getCurrentTime());
        const result = await commitProfile(context, { ...profile, players: [...profile.players, player] });
        return result.ok ? createSuccess(player.id) : result;
      }),

    renamePlayer: (playerId, name) =>
      enqueue(async () => {
        const player = findPlayer(playerId);
        if (!player) return CONFLICT;
        const groupPlayers = getGroupPlayers(selectProfile(getState()), player.groupId);
        const validName = validateRecordName(name, 'player', groupPlayers, playerId);
        return validName.ok ? commitPlayer(playerId, { name: validName.value }) : validName;
      }),

    setPlayerHidden: (playerId, hidden) =>
      enqueue(async () => (findPlayer(playerId) ? commitPlayer(playerId, { hidden }) : CONFLICT)),

    deletePlayer: (playerId) =>
      enqueueWithAllGames(context, async (): Promise<ActionResult> => {
        const player = findPlayer(playerId);
        if (!player) return CONFLICT;
        if (mayHaveGames(player)) return createFailure({ code: 'playerHasGames' });

        const profile = selectProfile(getState());
        return commitProfile(context, {
          ...profile,
          players: profile.players.filter(({ id }) => id !== playerId),
        });
      }),
  };
}
