import type { Game } from '../../../domain/game';
import { isWonByDreamHand } from '../../../domain/gameOutcome';
import { calculateRunningTotals, calculateTotals } from '../../../domain/gameTotals';
import { mapPair, type Pair } from '../../../domain/pair';
import { countCanastas } from '../../../domain/teamHand';
import type { I18n } from '../../../i18n/createI18n';
import type { Scorecard, ScorecardStatistic } from './Scorecard';

interface ScorecardSource {
  /** Must be finished. */
  game: Game;
  groupName: string;
  partnerNames: Pair<string>;
  isPro: boolean;
}

function listNotes(game: Game, { t }: I18n): string[] {
  const notes: string[] = [];
  if (game.rulesSnapshot.variant === 'modernAmerican') notes.push(t('variants.modernAmerican'));
  if (isWonByDreamHand(game)) notes.push(t('result.dreamHand'));
  return notes;
}

/** The canasta count and the best hand cover both teams. */
function listStatistics({ hands }: Game, { t, formatNumber }: I18n): ScorecardStatistic[] {
  const teamHands = hands.flatMap((hand) => hand.entries);
  const canastaCount = teamHands.reduce((count, teamHand) => count + countCanastas(teamHand), 0);
  const bestScore = Math.max(...teamHands.map((teamHand) => teamHand.score));
  return [
    { value: formatNumber(hands.length), label: t('scorecard.hands', { count: hands.length }) },
    { value: formatNumber(canastaCount), label: t('scorecard.canastas', { count: canastaCount }) },
    { value: formatNumber(bestScore), label: t('scorecard.bestHand') },
  ];
}

export function createScorecard(
  { game, groupName, partnerNames, isPro }: ScorecardSource,
  i18n: I18n,
): Scorecard {
  const { t, formatDate, formatNumber } = i18n;
  const { winnerTeamIndex, finishedAt } = game;
  if (winnerTeamIndex === null || finishedAt === null) {
    throw new Error(`Game is not finished: gameId=${game.id}, status=${game.status}`);
  }

  const { target } = game.rulesSnapshot;
  const totals = calculateTotals(game);
  return {
    groupAndDate: t('scorecard.groupAndDate', { group: groupName, date: formatDate(finishedAt) }),
    title: t('result.winnerIs', { team: game.teams[winnerTeamIndex].name }),
    notes: listNotes(game, i18n),
    teams: mapPair(game.teams, ({ name }, teamIndex) => ({
      name,
      players: partnerNames[teamIndex],
      total: formatNumber(totals[teamIndex]),
    })),
    winnerTeamIndex,
    chart: {
      runningTotals: calculateRunningTotals(game),
      target,
      targetLabel: formatNumber(target),
    },
    statistics: listStatistics(game, i18n),
    watermark: isPro ? null : { stamp: t('scorecard.watermark'), credit: t('scorecard.credit') },
  };
}
