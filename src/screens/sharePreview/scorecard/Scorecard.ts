import type { Pair, TeamIndex } from '../../../domain/pair';

/** In pixels. */
export const SCORECARD_SIZE = { width: 1080, height: 1350 };

interface ScorecardTeam {
  name: string;
  players: string;
  total: string;
}

export interface ScorecardStatistic {
  value: string;
  label: string;
}

interface ScorecardChart {
  runningTotals: readonly Pair<number>[];
  target: number;
  targetLabel: string;
}

export interface ScorecardWatermark {
  /** Drawn across the chart. */
  stamp: string;
  /** Drawn at the bottom edge. */
  credit: string;
}

/** Everything that the image shows, translated and formatted. */
export interface Scorecard {
  groupAndDate: string;
  title: string;
  /** The variant and the dream hand, where they apply. */
  notes: readonly string[];
  teams: Pair<ScorecardTeam>;
  winnerTeamIndex: TeamIndex;
  chart: ScorecardChart;
  statistics: readonly ScorecardStatistic[];
  watermark: ScorecardWatermark | null;
}
