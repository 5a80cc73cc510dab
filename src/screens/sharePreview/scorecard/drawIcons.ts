import { Skia, type SkPaint } from '@shopify/react-native-skia';
import { SUIT_PATHS, SUIT_VIEWBOX_SIZE, type SuitName } from '../../../ui/cards/suits';
import type { DrawingContext } from './DrawingContext';
import { createFillPaint, createStrokePaint } from './paints';

/** The outline of Lucide's trophy icon (ISC licence), which has the same view box as the suits. */
const TROPHY_PATH = [
  'M10 14.66V17a1 1 0 0 1-1 1 2 2 0 0 0-2 2v2',
  'M14 14.66V17a1 1 0 0 0 1 1 2 2 0 0 1 2 2v2',
  'M17.916 10H19.5A2.5 2.5 0 0 0 22 7.5V5a1 1 0 0 0-1-1h-3',
  'M4 22h16',
  'M6 9a6 6 0 0 0 12 0V3a1 1 0 0 0-1-1H7a1 1 0 0 0-1 1z',
  'M6.084 10H4.5A2.5 2.5 0 0 1 2 7.5V5a1 1 0 0 1 1-1h3',
].join(' ');

const TROPHY_STROKE_WIDTH = 2;

interface IconLayout {
  left: number;
  centerY: number;
  size: number;
}

function drawIcon(
  context: DrawingContext,
  pathData: string,
  { left, centerY, size }: IconLayout,
  paint: SkPaint,
): void {
  const { canvas, trackResource } = context;
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (path === null) throw new Error(`Invalid SVG path: pathData=${pathData}`);
  canvas.save();
  canvas.translate(left, centerY - size / 2);
  canvas.scale(size / SUIT_VIEWBOX_SIZE, size / SUIT_VIEWBOX_SIZE);
  canvas.drawPath(trackResource(path), paint);
  canvas.restore();
}

export function drawSuit(context: DrawingContext, suit: SuitName, layout: IconLayout, color: string): void {
  drawIcon(context, SUIT_PATHS[suit], layout, createFillPaint(context, color));
}

export function drawTrophy(context: DrawingContext, layout: IconLayout, color: string): void {
  drawIcon(context, TROPHY_PATH, layout, createStrokePaint(context, color, TROPHY_STROKE_WIDTH));
}
