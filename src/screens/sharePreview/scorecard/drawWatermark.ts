import { BRAND_COLORS } from '../../../ui/theme/colors';
import { drawFittedText } from './drawFittedText';
import type { Bounds, DrawingContext } from './DrawingContext';
import type { ScorecardWatermark } from './Scorecard';

/** Clockwise, so that the rising score lines cross the stamp instead of striking it through. */
const STAMP_ROTATION_DEGREES = 7;
const STAMP_HEIGHT = 100;
/** The alpha channel of the stamp's hexadecimal colour. */
const STAMP_ALPHA = '4D';

/** The stamp covers only the chart, so that names and totals stay readable. */
export function drawWatermark(
  context: DrawingContext,
  { stamp, credit }: ScorecardWatermark,
  layout: { chart: Bounds; credit: Bounds },
): void {
  const { canvas } = context;
  const { x, y, width, height } = layout.chart;
  const centerY = y + height / 2;
  canvas.save();
  canvas.rotate(STAMP_ROTATION_DEGREES, x + width / 2, centerY);
  drawFittedText(
    context,
    stamp,
    { x, y: centerY - STAMP_HEIGHT / 2, width, height: STAMP_HEIGHT },
    { fontFamily: 'Besley-Bold', fontSize: 76, color: BRAND_COLORS.text + STAMP_ALPHA, align: 'center' },
  );
  canvas.restore();

  drawFittedText(context, credit, layout.credit, {
    fontFamily: 'Figtree-SemiBold',
    fontSize: 34,
    color: BRAND_COLORS.textMuted,
    align: 'center',
  });
}
