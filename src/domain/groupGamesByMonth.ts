import { getGameDate, type Game } from './game';

export interface GameMonth {
  /** The first instant of the month in the local time zone. */
  startsAt: string;
  games: Game[];
}

/** Returns the finished games by descending date, grouped by local calendar month. */
export function groupGamesByMonth(games: readonly Game[]): GameMonth[] {
  const finishedGames = games
    .filter((game) => game.status === 'finished')
    .sort((first, second) => (getGameDate(first) < getGameDate(second) ? 1 : -1));

  const months: GameMonth[] = [];
  for (const game of finishedGames) {
    const month = months.at(-1);
    if (month && getGameDate(game) >= month.startsAt) {
      month.games.push(game);
    } else {
      const date = new Date(getGameDate(game));
      months.push({ startsAt: new Date(date.getFullYear(), date.getMonth()).toISOString(), games: [game] });
    }
  }
  return months;
}
