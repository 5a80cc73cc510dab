import type { Bounds } from './DrawingContext';
import { SCORECARD_SIZE, type Scorecard } from './Scorecard';

const MARGIN = 66;

type SectionName = 'groupAndDate' | 'title' | 'notes' | 'teams' | 'chart' | 'statistics' | 'credit';

export type ScorecardLayout = Record<SectionName, Bounds>;

function createSection(top: number, height: number): Bounds {
  return { x: MARGIN, y: top, width: SCORECARD_SIZE.width - 2 * MARGIN, height };
}

function getBottom({ y, height }: Bounds): number {
  return y + height;
}

/** Stacks the sections from both edges. The chart takes the height that remains. */
export function calculateScorecardLayout(scorecard: Scorecard): ScorecardLayout {
  const groupAndDate = createSection(64, 56);
  const title = createSection(getBottom(groupAndDate) + 8, 156);
  const notes = createSection(getBottom(title) - 8, scorecard.notes.length > 0 ? 56 : 0);
  const teams = createSection(getBottom(notes) + 32, 328);

  const credit = createSection(SCORECARD_SIZE.height - 86, 48);
  const statistics = createSection(credit.y - (scorecard.watermark ? 158 : 118), 124);

  const chartTop = getBottom(teams) + 24;
  const chart = createSection(chartTop, statistics.y - 36 - chartTop);
  return { groupAndDate, title, notes, teams, chart, statistics, credit };
}
