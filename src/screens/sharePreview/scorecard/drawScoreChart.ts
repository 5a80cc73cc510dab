import { Skia } from '@shopify/react-native-skia';
import { getOtherTeamIndex } from '../../../domain/pair';
import { calculateChartGeometry } from '../../../ui/chart/calculateChartGeometry';
import { BRAND_COLORS, getTeamColors } from '../../../ui/theme/colors';
import { drawFittedText } from './drawFittedText';
import type { Bounds, DrawingContext } from './DrawingContext';
import { createFillPaint, createStrokePaint } from './paints';
import type { Scorecard } from './Scorecard';

const MARKER_RADIUS = 12;
const LINE_WIDTH = 8;
const GUIDE_WIDTH = 3;
const GUIDE_DASH_INTERVALS = [10, 14];
const LABEL_HEIGHT = 46;

function drawGuideLine(context: DrawingContext, y: number, width: number): void {
  const paint = createStrokePaint(context, BRAND_COLORS.textMuted, GUIDE_WIDTH);
  paint.setAlphaf(0.4);
  paint.setPathEffect(context.trackResource(Skia.PathEffect.MakeDash(GUIDE_DASH_INTERVALS)));
  context.canvas.drawLine(0, y, width, y, paint);
}

export function drawScoreChart(
  context: DrawingContext,
  { chart, winnerTeamIndex }: Scorecard,
  bounds: Bounds,
): void {
  const { canvas, trackResource } = context;
  const { width } = bounds;
  const { lines, targetY, zeroY, hasRoomForMarkers } = calculateChartGeometry(
    chart.runningTotals,
    chart.target,
    {
      width,
      height: bounds.height - LABEL_HEIGHT,
      inset: MARKER_RADIUS,
    },
  );
  canvas.save();
  canvas.translate(bounds.x, bounds.y + LABEL_HEIGHT);

  drawGuideLine(context, targetY, width);
  if (zeroY !== null) drawGuideLine(context, zeroY, width);
  // Both lines start below the target, so they leave the space above its left end free.
  drawFittedText(
    context,
    chart.targetLabel,
    { x: 0, y: targetY - LABEL_HEIGHT, width, height: LABEL_HEIGHT },
    { fontFamily: 'Figtree-Medium', fontSize: 32, color: BRAND_COLORS.textMuted, align: 'left' },
  );

  // The winner is drawn last, so it is on top where the lines overlap.
  for (const teamIndex of [getOtherTeamIndex(winnerTeamIndex), winnerTeamIndex]) {
    const points = lines[teamIndex];
    const { accent } = getTeamColors(BRAND_COLORS, teamIndex);
    canvas.drawPath(
      trackResource(Skia.Path.Polygon(points, false)),
      createStrokePaint(context, accent, LINE_WIDTH),
    );

    const markerPaint = createFillPaint(context, accent);
    const markers = hasRoomForMarkers ? points : points.slice(-1);
    for (const { x, y } of markers) canvas.drawCircle(x, y, MARKER_RADIUS, markerPaint);
  }
  canvas.restore();
}
