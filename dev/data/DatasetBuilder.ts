import type { Game } from '../../src/domain/game';
import { mapPair, type Pair } from '../../src/domain/pair';
import type { RuleSet } from '../../src/domain/ruleSet';
import { createEmptyTeamHand } from '../../src/domain/teamHand';
import type { Services } from '../../src/services/Services';
import type { ActionResult, AppActions } from '../../src/store/AppActions';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { selectActiveGame, selectCurrentGroup, selectCurrentPlayers } from '../../src/store/selectors';
import { createFakePurchaseService } from '../createFakePurchaseService';
import { createRandomInteger } from './createRandomInteger';
import { generateHand, type TeamHandValues } from './generateHand';

const MINUTE_MS = 60_000;
const HAND_DURATION_MS = 14 * MINUTE_MS;

export interface NamedTeam {
  name: string;
  playerNames: Pair<string>;
}

export async function requireSuccess<Value>(pendingResult: Promise<ActionResult<Value>>): Promise<Value> {
  const result = await pendingResult;
  if (!result.ok) throw new Error(`Dataset action failed: error=${JSON.stringify(result.error)}`);
  return result.value;
}

/** Fills `services.storage` through the real store's actions, with a scripted clock. */
export class DatasetBuilder {
  readonly getRandomInteger = createRandomInteger(20_261_015);
  readonly actions: AppActions;
  private readonly store: AppStore;
  private readonly realTime: Date;
  private timeMs = 0;
  private idCount = 0;

  constructor(services: Services) {
    this.realTime = services.getCurrentTime();
    this.setTimeToThursday(26);
    this.store = createAppStore({
      ...services,
      purchases: createFakePurchaseService('purchased'),
      // Each reading advances the clock, so that no two records have the same timestamp.
      getCurrentTime: () => new Date((this.timeMs += 1)),
      createId: () => this.createId(),
    });
    this.actions = this.store.actions;
  }

  /** Sets the clock to 19:00 on a past Thursday. `weeksAgo` is 0 for the latest one before today. */
  setTimeToThursday(weeksAgo: number): void {
    const time = new Date(this.realTime);
    const daysSinceThursday = ((time.getDay() + 2) % 7) + 1;
    time.setDate(time.getDate() - daysSinceThursday - 7 * weeksAgo);
    this.timeMs = time.setHours(19, 0, 0, 0);
  }

  /** Sets the clock so that a game of `handCount` hands ends shortly before the real time. */
  setTimeBeforeHands(handCount: number): void {
    this.timeMs = this.realTime.getTime() - handCount * HAND_DURATION_MS - MINUTE_MS;
  }

  async unlockPro(): Promise<void> {
    await requireSuccess(this.actions.buyPro());
  }

  async renameGroup(name: string): Promise<void> {
    await requireSuccess(this.actions.renameGroup(selectCurrentGroup(this.store.getState()).id, name));
  }

  /** Requires Pro. */
  async setRules(rules: RuleSet): Promise<void> {
    await requireSuccess(this.actions.setGroupRules(selectCurrentGroup(this.store.getState()).id, rules));
  }

  async addPlayers(names: readonly string[]): Promise<void> {
    for (const name of names) await requireSuccess(this.actions.addPlayer(name));
  }

  getPlayerId(name: string): string {
    const player = selectCurrentPlayers(this.store.getState()).find((candidate) => candidate.name === name);
    if (!player) throw new Error(`Player not found: name=${name}`);
    return player.id;
  }

  getActiveGame(): Game {
    const game = selectActiveGame(this.store.getState());
    if (!game) throw new Error('The current group has no active game');
    return game;
  }

  async startGame(namedTeams: Pair<NamedTeam>, startingTotals: Pair<number> = [0, 0]): Promise<void> {
    const teams = mapPair(namedTeams, ({ name, playerNames }) => ({
      name,
      playerIds: mapPair(playerNames, (playerName) => this.getPlayerId(playerName)),
    }));
    await requireSuccess(this.actions.startGame({ teams, firstDealerSeat: 0, startingTotals }));
  }

  async addHand(values: Pair<TeamHandValues>): Promise<void> {
    const { id: gameId, rulesSnapshot } = this.getActiveGame();
    const entries = mapPair(values, (teamValues) => ({
      ...createEmptyTeamHand(rulesSnapshot),
      ...teamValues,
    }));
    this.timeMs += HAND_DURATION_MS;
    await requireSuccess(this.actions.saveHand({ gameId, handId: this.createId(), entries }));
  }

  /** Starts a game and adds generated hands until a team wins. */
  async playGame(namedTeams: Pair<NamedTeam>): Promise<void> {
    await this.startGame(namedTeams);
    const { rulesSnapshot } = this.getActiveGame();
    while (selectActiveGame(this.store.getState())) {
      await this.addHand(generateHand(this.getRandomInteger, rulesSnapshot));
    }
  }

  private createId(): string {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }
}
