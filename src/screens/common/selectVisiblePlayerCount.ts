import { getGroupPlayers } from '../../domain/profileTransitions';
import type { AppState } from '../../store/AppState';
import { selectProfile } from '../../store/selectors';

export function selectVisiblePlayerCount(state: AppState, groupId: string): number {
  return getGroupPlayers(selectProfile(state), groupId).filter((player) => !player.hidden).length;
}
