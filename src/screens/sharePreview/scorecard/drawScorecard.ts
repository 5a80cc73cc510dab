import { Skia, TileMode } from '@shopify/react-native-skia';
import { BRAND_COLORS, getTeamColors, LIGHT_COLORS } from '../../../ui/theme/colors';
import { calculateScorecardLayout, type ScorecardLayout } from './calculateScorecardLayout';
import { drawFittedText, type TextStyle } from './drawFittedText';
import type { Bounds, DrawingContext } from './DrawingContext';
import { drawScoreChart } from './drawScoreChart';
import { drawTeamPanel } from './drawTeamPanel';
import { drawWatermark } from './drawWatermark';
import { createFillPaint } from './paints';
import { SCORECARD_SIZE, type Scorecard } from './Scorecard';

const STATISTIC_LABEL_HEIGHT = 48;

const TITLE_STYLE: TextStyle = {
  fontFamily: 'Besley-Bold',
  fontSize: 104,
  color: BRAND_COLORS.text,
  align: 'center',
};

const CAPTION_STYLE: TextStyle = {
  fontFamily: 'Figtree-SemiBold',
  fontSize: 40,
  color: BRAND_COLORS.textMuted,
  align: 'center',
};

function drawBackground(context: DrawingContext): void {
  const { brandStart, brandEnd } = LIGHT_COLORS;
  const gradient = Skia.Shader.MakeLinearGradient(
    { x: 0, y: 0 },
    { x: 0, y: SCORECARD_SIZE.height },
    [Skia.Color(brandStart), Skia.Color(brandEnd)],
    null,
    TileMode.Clamp,
  );
  const paint = createFillPaint(context, brandStart);
  paint.setShader(context.trackResource(gradient));
  context.canvas.drawPaint(paint);
}

function drawHeading(context: DrawingContext, scorecard: Scorecard, layout: ScorecardLayout): void {
  drawFittedText(context, scorecard.groupAndDate, layout.groupAndDate, CAPTION_STYLE);
  drawFittedText(context, scorecard.title, layout.title, TITLE_STYLE);
  if (scorecard.notes.length === 0) return;
  const { accent } = getTeamColors(BRAND_COLORS, scorecard.winnerTeamIndex);
  drawFittedText(context, scorecard.notes.join(' · '), layout.notes, { ...CAPTION_STYLE, color: accent });
}

function drawStatistics(context: DrawingContext, { statistics }: Scorecard, bounds: Bounds): void {
  const width = bounds.width / statistics.length;
  const valueHeight = bounds.height - STATISTIC_LABEL_HEIGHT;
  for (const [index, { value, label }] of statistics.entries()) {
    const valueBounds = { x: bounds.x + index * width, y: bounds.y, width, height: valueHeight };
    const labelBounds = { ...valueBounds, y: bounds.y + valueHeight, height: STATISTIC_LABEL_HEIGHT };
    drawFittedText(context, value, valueBounds, { ...TITLE_STYLE, fontSize: 60 });
    drawFittedText(context, label, labelBounds, { ...CAPTION_STYLE, fontSize: 34 });
  }
}

/** The result does not depend on the app's theme. */
export function drawScorecard(context: DrawingContext, scorecard: Scorecard): void {
  const layout = calculateScorecardLayout(scorecard);
  drawBackground(context);
  drawHeading(context, scorecard, layout);
  drawTeamPanel(context, scorecard, layout.teams);
  if (scorecard.watermark) drawWatermark(context, scorecard.watermark, layout);
  drawScoreChart(context, scorecard, layout.chart);
  drawStatistics(context, scorecard, layout.statistics);
}
