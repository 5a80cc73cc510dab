import Papa from 'papaparse';
import { calculateScoreLines } from '../../domain/calculateHandScore';
import type { Game, ScoredTeamHand } from '../../domain/game';
import { calculateRunningTotals } from '../../domain/gameTotals';
import { TEAM_INDEXES, type TeamIndex } from '../../domain/pair';
import type { Player } from '../../domain/profile';
import type { RuleSet, Variant } from '../../domain/ruleSet';
import { SCORE_LINE_KINDS, type ScoreLineKind } from '../../domain/scoreLine';
import type { WentOut } from '../../domain/sharedTeamHand';
import type { OutgoingFile } from '../../services/FileService';
import { formatLocalDate } from '../formatLocalDate';
import { processInBatches } from '../processInBatches';

const GAME_BATCH_SIZE = 25;
const NEWLINE = '\r\n';

const LEADING_COLUMNS = [
  'date',
  'game',
  'variant',
  'hand',
  'team',
  'firstPlayer',
  'secondPlayer',
  'wentOut',
] as const;

const TRAILING_COLUMNS = ['score', 'total', 'result'] as const;

/** `game` and `hand` are numbers from 1, `total` is the running total, and `result` is that of the game. */
type CsvColumn = (typeof LEADING_COLUMNS)[number] | (typeof TRAILING_COLUMNS)[number];

type CsvResult = 'won' | 'lost' | 'active';

export interface CsvOptions {
  /** Spreadsheets expect a semicolon in locales whose decimal separator is a comma. */
  delimiter: ',' | ';';
  columnLabels: Record<CsvColumn, string>;
  /** Each kind of score line has a column between `wentOut` and `score`, empty in a hand without that line. */
  scoreLineLabels: Record<ScoreLineKind, string>;
  variantLabels: Record<Variant, string>;
  wentOutLabels: Record<WentOut, string>;
  resultLabels: Record<CsvResult, string>;
}

/** Undefined is an empty cell. */
type Row = (string | number | undefined)[];

function getResult(game: Game, teamIndex: TeamIndex): CsvResult {
  if (game.winnerTeamIndex === null) return 'active';
  return game.winnerTeamIndex === teamIndex ? 'won' : 'lost';
}

function calculateColumnPoints(teamHand: ScoredTeamHand, rules: RuleSet): Row {
  const lines = calculateScoreLines(teamHand, rules);
  return SCORE_LINE_KINDS.map((kind) => lines.find((line) => line.kind === kind)?.points);
}

function createGameRows(
  game: Game,
  gameNumber: number,
  playerNamesById: ReadonlyMap<string, string>,
  options: CsvOptions,
): Row[] {
  const date = formatLocalDate(game.startedAt);
  const runningTotals = calculateRunningTotals(game);
  return game.hands.flatMap(({ index, entries }) =>
    TEAM_INDEXES.map((teamIndex) => [
      date,
      gameNumber,
      options.variantLabels[game.rulesSnapshot.variant],
      index + 1,
      game.teams[teamIndex].name,
      ...game.teams[teamIndex].playerIds.map((playerId) => playerNamesById.get(playerId)),
      options.wentOutLabels[entries[teamIndex].wentOut],
      ...calculateColumnPoints(entries[teamIndex], game.rulesSnapshot),
      entries[teamIndex].score,
      runningTotals[index + 1]?.[teamIndex],
      options.resultLabels[getResult(game, teamIndex)],
    ]),
  );
}

/** `escapeFormulae` applies to strings only, so negative scores stay numbers. */
function formatRows(rows: Row[], { delimiter }: CsvOptions): string {
  return Papa.unparse(rows, { delimiter, newline: NEWLINE, escapeFormulae: true }) + NEWLINE;
}

/** Writes one row per team and hand, in the order of `games`, each of which has at least one hand. */
export async function createCsvFile(
  games: readonly Game[],
  players: readonly Player[],
  options: CsvOptions,
  createdAt: string,
): Promise<OutgoingFile> {
  const playerNamesById = new Map(players.map((player) => [player.id, player.name]));
  const headerRow = [
    ...LEADING_COLUMNS.map((column) => options.columnLabels[column]),
    ...SCORE_LINE_KINDS.map((kind) => options.scoreLineLabels[kind]),
    ...TRAILING_COLUMNS.map((column) => options.columnLabels[column]),
  ];

  // Excel decodes a file without a byte order mark with the system's legacy code page.
  const chunks = [Papa.BYTE_ORDER_MARK + formatRows([headerRow], options)];
  await processInBatches(games, GAME_BATCH_SIZE, (batch, startIndex) => {
    const rows = batch.flatMap((game, index) =>
      createGameRows(game, startIndex + index + 1, playerNamesById, options),
    );
    chunks.push(formatRows(rows, options));
  });
  return { name: `canasta-hands-${formatLocalDate(createdAt)}.csv`, type: 'csv', chunks };
}
