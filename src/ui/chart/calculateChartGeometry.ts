import { mapPair, TEAM_INDEXES, type Pair } from '../../domain/pair';

interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartGeometry {
  /** Per team: the starting total followed by the total after each hand. */
  lines: Pair<ChartPoint[]>;
  targetY: number;
  /** Null when no total is negative, because the baseline is then the bottom edge. */
  zeroY: number | null;
  /** False when the points are too close for individual markers. */
  hasRoomForMarkers: boolean;
}

interface ChartBounds {
  width: number;
  height: number;
  /** The margin on each side that keeps a marker inside the bounds. */
  inset: number;
}

/** Scales `runningTotals` so that 0, `target` and every total lie within the bounds. */
export function calculateChartGeometry(
  runningTotals: readonly Pair<number>[],
  target: number,
  { width, height, inset }: ChartBounds,
): ChartGeometry {
  const totals = runningTotals.flat();
  const minTotal = Math.min(0, ...totals);
  const maxTotal = Math.max(target, ...totals);
  const stepWidth = (width - 2 * inset) / Math.max(1, runningTotals.length - 1);

  function getY(total: number): number {
    return inset + ((maxTotal - total) / (maxTotal - minTotal)) * (height - 2 * inset);
  }

  return {
    lines: mapPair(TEAM_INDEXES, (teamIndex) =>
      runningTotals.map((pair, index) => ({ x: inset + index * stepWidth, y: getY(pair[teamIndex]) })),
    ),
    targetY: getY(target),
    zeroY: minTotal < 0 ? getY(0) : null,
    hasRoomForMarkers: stepWidth >= 3 * inset,
  };
}
