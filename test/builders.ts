import { CLASSIC_RULES } from '../src/domain/classic/classicRules';
import { EMPTY_CLASSIC_TEAM_HAND, type ClassicTeamHand } from '../src/domain/classic/classicTeamHand';
import type { Game, GameSetup } from '../src/domain/game';
import { createGame, recomputeGame } from '../src/domain/gameTransitions';
import type { HandDraft } from '../src/domain/handDraft';
import {
  EMPTY_MODERN_AMERICAN_TEAM_HAND,
  type ModernAmericanTeamHand,
} from '../src/domain/modernAmerican/modernAmericanTeamHand';
import { mapPair, type Pair, type TeamIndex } from '../src/domain/pair';
import type { Group, Player, Profile, Settings } from '../src/domain/profile';
import { createGroup, createPlayer, createProfile } from '../src/domain/profileTransitions';
import { createEmptyTeamHand, type TeamHand } from '../src/domain/teamHand';
import { getDraftKey, getGameKey, PROFILE_KEY } from '../src/storage/keys';
import type { FakeStorage } from './fakes/createFakeStorage';

export const GROUP_ID = 'group-1';

const CREATED_AT = '2026-03-01T12:00:00.000Z';

export function buildTeamHand(overrides: Partial<ClassicTeamHand> = {}): ClassicTeamHand {
  return { ...EMPTY_CLASSIC_TEAM_HAND, ...overrides };
}

export function buildModernAmericanTeamHand(
  overrides: Partial<ModernAmericanTeamHand> = {},
): ModernAmericanTeamHand {
  return { ...EMPTY_MODERN_AMERICAN_TEAM_HAND, ...overrides };
}

/** Returns Classic entries that score `firstPoints` and `secondPoints`, each from 0 to 2,000. */
export function buildEntries(firstPoints: number, secondPoints = 0): Pair<ClassicTeamHand> {
  return [buildTeamHand({ meldedPoints: firstPoints }), buildTeamHand({ meldedPoints: secondPoints })];
}

export function buildGroup(overrides: Partial<Group> = {}): Group {
  return { ...createGroup(GROUP_ID, 'Friday Club', new Date(CREATED_AT)), ...overrides };
}

export function buildPlayer(overrides: Partial<Player> = {}): Player {
  return { ...createPlayer('ann', GROUP_ID, 'Ann', new Date(CREATED_AT)), ...overrides };
}

/** Each player's ID is the lower-case name. */
export function buildPlayers(names = ['Ann', 'Ben', 'Cara', 'Dan'], groupId = GROUP_ID): Player[] {
  return names.map((name) => buildPlayer({ id: name.toLowerCase(), name, groupId }));
}

export type ProfileOverrides = Partial<Omit<Profile, 'settings'>> & { settings?: Partial<Settings> };

/** Defaults to one group with Ann, Ben, Cara and Dan, without Pro. The first group is current. */
export function buildProfile({ settings, ...overrides }: ProfileOverrides = {}): Profile {
  const profile = createProfile(overrides.groups?.[0] ?? buildGroup());
  return {
    ...profile,
    players: buildPlayers(),
    ...overrides,
    settings: { ...profile.settings, ...settings },
  };
}

/** Defaults to Ann and Ben as Team A against Cara and Dan as Team B. */
export function buildGameSetup(overrides: Partial<GameSetup> = {}): GameSetup {
  return {
    teams: [
      { name: 'Team A', playerIds: ['ann', 'ben'] },
      { name: 'Team B', playerIds: ['cara', 'dan'] },
    ],
    firstDealerSeat: 0,
    startingTotals: [0, 0],
    ...overrides,
  };
}

export type GameOverrides = Partial<Omit<Game, 'hands' | 'winnerTeamIndex'>> & {
  /** The entries of each hand. Hand IDs are `hand-1`, `hand-2` and so on. */
  hands?: readonly Pair<TeamHand>[];
};

/** Derives scores and the winner from `hands`, and the status too unless it is `'abandoned'`. */
export function buildGame({ hands = [], ...overrides }: GameOverrides = {}): Game {
  const startedAt = overrides.startedAt ?? CREATED_AT;
  const newGame = { id: 'game-1', groupId: GROUP_ID, rulesSnapshot: CLASSIC_RULES, ...buildGameSetup() };
  const game = { ...createGame(newGame, startedAt), ...overrides };
  const unscoredHands = hands.map((entries, index) => ({
    id: `hand-${index + 1}`,
    gameId: game.id,
    index,
    entries: mapPair(entries, (entry) => ({ ...entry, score: 0 })),
    createdAt: startedAt,
  }));
  return recomputeGame({ ...game, hands: unscoredHands }, startedAt);
}

/** The winner scores 3,000 twice in Classic and three times in Modern American. The other team scores 0. */
export function buildFinishedGame({
  winnerTeamIndex = 0,
  ...overrides
}: GameOverrides & { winnerTeamIndex?: TeamIndex } = {}): Game {
  const rules = overrides.rulesSnapshot ?? CLASSIC_RULES;
  const emptyHand = createEmptyTeamHand(rules);
  const winningHand = { ...emptyHand, naturalCanastas: 5, meldedPoints: 500 };
  const entries: Pair<TeamHand> = winnerTeamIndex === 0 ? [winningHand, emptyHand] : [emptyHand, winningHand];
  const hands = Array.from({ length: Math.ceil(rules.target / 3000) }, () => entries);
  return buildGame({ hands, ...overrides });
}

export interface StoredData {
  profile?: Profile;
  games?: readonly Game[];
  drafts?: readonly HandDraft[];
}

/** Stores the records as an earlier launch would have. `profile` defaults to `buildProfile()`. */
export function seedStorage(
  storage: Pick<FakeStorage, 'values'>,
  { profile = buildProfile(), games = [], drafts = [] }: StoredData = {},
): void {
  storage.values.set(PROFILE_KEY, JSON.stringify(profile));
  for (const game of games) storage.values.set(getGameKey(game), JSON.stringify(game));
  for (const draft of drafts) storage.values.set(getDraftKey(draft.gameId), JSON.stringify(draft));
}
