import {
  buildFinishedGame,
  buildGame,
  buildModernAmericanTeamHand,
  buildTeamHand,
} from '../../../../test/builders';
import { MODERN_AMERICAN_RULES } from '../../../domain/modernAmerican/modernAmericanRules';
import { createI18n } from '../../../i18n/createI18n';
import { createScorecard } from './createScorecard';

function buildScorecard(game, formatLocale = 'en-US') {
  const source = { game, groupName: 'Friday Club', partnerNames: ['Ann & Ben', 'Cara & Dan'], isPro: true };
  return createScorecard(source, createI18n({ language: 'en', formatLocale }));
}

test('names the winning team in the title', () => {
  expect(buildScorecard(buildFinishedGame({ winnerTeamIndex: 1 })).title).toBe('Winner: Team B');
});

test('dates the card by the end of the game', () => {
  const game = { ...buildFinishedGame(), finishedAt: '2026-03-05T12:00:00.000Z' };

  expect(buildScorecard(game).groupAndDate).toBe('Friday Club · Mar 5, 2026');
});

test('formats the totals for the locale', () => {
  const { teams } = buildScorecard(buildFinishedGame({ startingTotals: [0, -1250] }), 'de-DE');

  expect(teams.map((team) => team.total)).toEqual(['6.000', '−1.250']);
});

test('counts the canastas of both teams and finds the best hand of either', () => {
  const game = buildGame({
    startingTotals: [4900, 0],
    hands: [
      [buildTeamHand(), buildTeamHand({ naturalCanastas: 2, meldedPoints: 200 })],
      [buildTeamHand({ mixedCanastas: 1 }), buildTeamHand()],
    ],
  });

  expect(buildScorecard(game).statistics).toEqual([
    { value: '2', label: 'hands' },
    { value: '3', label: 'canastas' },
    { value: '1,200', label: 'best hand' },
  ]);
});

test('uses singular labels for one hand with one canasta', () => {
  const game = buildGame({
    startingTotals: [4900, 0],
    hands: [[buildTeamHand({ mixedCanastas: 1 }), buildTeamHand()]],
  });

  expect(buildScorecard(game).statistics.map(({ label }) => label)).toEqual(['hand', 'canasta', 'best hand']);
});

test('has no note for a Classic game', () => {
  expect(buildScorecard(buildFinishedGame()).notes).toEqual([]);
});

test('notes the Modern American variant', () => {
  const game = buildFinishedGame({ rulesSnapshot: MODERN_AMERICAN_RULES });

  expect(buildScorecard(game).notes).toEqual(['Modern American']);
});

test('notes a win with a dream hand', () => {
  const entries = [buildModernAmericanTeamHand({ specialHand: 'dreamHand' }), buildModernAmericanTeamHand()];
  const game = buildGame({ rulesSnapshot: MODERN_AMERICAN_RULES, hands: [entries] });

  expect(buildScorecard(game).notes).toEqual(['Modern American', 'Won with a dream hand']);
});

test('throws for a game that is not finished', () => {
  expect(() => buildScorecard(buildGame())).toThrow('Game is not finished: gameId=game-1, status=active');
});
