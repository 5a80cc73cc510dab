import type { TFunction } from 'i18next';
import type { Game } from '../../domain/game';
import { calculateTotals } from '../../domain/gameTotals';
import type { TeamIndex } from '../../domain/pair';

/** Returns a text for the screen reader, such as "Aces: 3,620". */
export function describeTeamTotal(game: Game, teamIndex: TeamIndex, t: TFunction): string {
  return t('scoreboard.teamTotal', {
    team: game.teams[teamIndex].name,
    total: calculateTotals(game)[teamIndex],
  });
}
