import { screen } from '@testing-library/react-native';
import type { Game } from '../src/domain/game';
import { changeDraftEntry, createHandDraft, type TeamHandChanges } from '../src/domain/handDraft';
import { MODERN_AMERICAN_RULES } from '../src/domain/modernAmerican/modernAmericanRules';
import { buildGame, type GameOverrides } from './builders';
import type { FakeServices } from './fakes/createFakeServices';
import { renderApp } from './renderApp';
import { getAccessibleNames } from './screenQueries';
import { enterNumber, pressButton } from './userActions';

/** Launches on the scoreboard of an active game. */
export function openScoreboard(game: GameOverrides = {}): Promise<FakeServices> {
  return renderApp({ games: [buildGame(game)] });
}

/** Launches on Play with a finished game as the last game, and opens its scoreboard. */
export async function openLastGame(...games: Game[]): Promise<FakeServices> {
  const services = await renderApp({ games });
  await pressButton(/Winner: /);
  return services;
}

export interface HandEntryOptions {
  teamA?: TeamHandChanges;
  teamB?: TeamHandChanges;
  game?: GameOverrides;
}

/** Launches on Hand Entry with a new hand in which `teamA` and `teamB` are already entered. */
export function openHandEntry({
  teamA = {},
  teamB = {},
  game,
}: HandEntryOptions = {}): Promise<FakeServices> {
  const activeGame = buildGame(game);
  const emptyDraft = createHandDraft(activeGame, 'new-hand');
  const draft = changeDraftEntry(changeDraftEntry(emptyDraft, 0, teamA), 1, teamB);
  return renderApp({ games: [activeGame], drafts: [draft] });
}

export function openModernAmericanHandEntry(options: HandEntryOptions = {}): Promise<FakeServices> {
  return openHandEntry({ ...options, game: { rulesSnapshot: MODERN_AMERICAN_RULES, ...options.game } });
}

/** Saves the open hand and waits for the scoreboard. */
export async function saveHand(): Promise<void> {
  await pressButton('Save hand');
  await screen.findAllByRole('button', { name: /^Hand \d+:/ });
}

/** Adds a hand in which only Team A scores, from scoreboard to scoreboard. */
export async function addHand(meldedPoints: string): Promise<void> {
  await pressButton('Add hand');
  await enterNumber('Team A, Melded points', meldedPoints);
  await saveHand();
}

/** Changes Team A's melded points in a saved hand, from scoreboard to scoreboard. */
export async function correctHand(handNumber: number, meldedPoints: string): Promise<void> {
  await pressButton(new RegExp(`^Hand ${handNumber}:`));
  await enterNumber('Team A, Melded points', meldedPoints);
  await saveHand();
}

/** Returns both teams' live hand scores in Hand Entry, such as `['+1,885', '0']`. */
export function getLiveScores(): string[] {
  return getAccessibleNames(/ this hand, total /).map((name) => /: (\S+) this hand/.exec(name)[1]);
}
