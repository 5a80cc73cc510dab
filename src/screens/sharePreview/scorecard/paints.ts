import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkPaint } from '@shopify/react-native-skia';
import type { DrawingContext } from './DrawingContext';

export function createFillPaint({ trackResource }: DrawingContext, color: string): SkPaint {
  const paint = trackResource(Skia.Paint());
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  return paint;
}

export function createStrokePaint(context: DrawingContext, color: string, strokeWidth: number): SkPaint {
  const paint = createFillPaint(context, color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}
