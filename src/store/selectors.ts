import { CLASSIC_RULES } from '../domain/classic/classicRules';
import type { Game } from '../domain/game';
import type { HandDraft } from '../domain/handDraft';
import type { Group, Player, Profile, Settings } from '../domain/profile';
import type { RuleSet } from '../domain/ruleSet';
import type { AppState } from './AppState';
import { getGroupPlayers } from '../domain/profileTransitions';

const NO_GAMES: readonly Game[] = [];

export function selectProfile(state: AppState): Profile {
  if (state.profile === null) throw new Error(`Profile is not loaded: launchStatus=${state.launchStatus}`);
  return state.profile;
}

export function selectSettings(state: AppState): Settings {
  return selectProfile(state).settings;
}

export function selectIsPro(state: AppState): boolean {
  return selectSettings(state).proUnlocked;
}

export function selectGroup(state: AppState, groupId: string): Group | undefined {
  return selectProfile(state).groups.find((group) => group.id === groupId);
}

export function selectCurrentGroup(state: AppState): Group {
  const { currentGroupId } = selectSettings(state);
  const group = selectGroup(state, currentGroupId);
  if (!group) throw new Error(`Current group not found: currentGroupId=${currentGroupId}`);
  return group;
}

/** Returns a new array, hidden players included, in creation order. Components wrap it in `useShallow`. */
export function selectCurrentPlayers(state: AppState): Player[] {
  return getGroupPlayers(selectProfile(state), selectSettings(state).currentGroupId);
}

export function selectGroupGames(state: AppState, groupId: string): readonly Game[] {
  return state.gamesByGroupId[groupId] ?? NO_GAMES;
}

export function selectCurrentGames(state: AppState): readonly Game[] {
  return selectGroupGames(state, selectSettings(state).currentGroupId);
}

/** Searches the current group only. */
export function selectGame(state: AppState, gameId: string): Game | undefined {
  return selectCurrentGames(state).find((game) => game.id === gameId);
}

export function selectActiveGame(state: AppState): Game | undefined {
  return selectCurrentGames(state).find((game) => game.status === 'active');
}

export function selectLastFinishedGame(state: AppState): Game | undefined {
  return selectCurrentGames(state).find((game) => game.status === 'finished');
}

/** Returns the one game whose hands can be changed: the active game, or else the last finished one. */
export function selectEditableGame(state: AppState): Game | undefined {
  return selectActiveGame(state) ?? selectLastFinishedGame(state);
}

/** Without Pro, new games use the default rules even when a restored group has others. */
export function selectNewGameRules(state: AppState): RuleSet {
  return selectIsPro(state) ? selectCurrentGroup(state).rules : CLASSIC_RULES;
}

/** Without Pro, games start in the first group only. */
export function selectCanStartGame(state: AppState): boolean {
  const { groups, settings } = selectProfile(state);
  return settings.proUnlocked || groups[0]?.id === settings.currentGroupId;
}

export function selectDraft(state: AppState, gameId: string): HandDraft {
  const draft = state.draftsByGameId[gameId];
  if (!draft) throw new Error(`Draft not found: gameId=${gameId}`);
  return draft;
}
