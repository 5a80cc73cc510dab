import { Skia, TextAlign, type SkParagraph } from '@shopify/react-native-skia';
import type { FontFamily } from '../../../services/FontService';
import type { Bounds, DrawingContext } from './DrawingContext';

const LINE_HEIGHT = 1.15;
const FONT_SIZE_STEP = 2;
const MIN_FONT_SIZE = 12;

const TEXT_ALIGNMENTS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };

export interface TextStyle {
  fontFamily: FontFamily;
  /** The size of a text that fits its bounds without shrinking. */
  fontSize: number;
  color: string;
  align: keyof typeof TEXT_ALIGNMENTS;
}

/** Unlike `canvas.drawText`, a paragraph falls back to system fonts for emoji and other scripts. */
function layOutParagraph(
  context: DrawingContext,
  text: string,
  width: number,
  style: TextStyle,
): SkParagraph {
  // The builder is not tracked: its type declares `dispose`, but the native object lacks that method.
  const paragraph = Skia.ParagraphBuilder.Make(
    { textAlign: TEXT_ALIGNMENTS[style.align] },
    context.fontProvider,
  )
    .pushStyle({
      fontFamilies: [style.fontFamily],
      fontSize: style.fontSize,
      color: Skia.Color(style.color),
      heightMultiplier: LINE_HEIGHT,
      halfLeading: true,
    })
    .addText(text)
    .build();
  context.trackResource(paragraph).layout(width);
  return paragraph;
}

/** The minimum intrinsic width is that of the longest word, which would otherwise be split. */
function isFitting(paragraph: SkParagraph, bounds: Bounds): boolean {
  return paragraph.getHeight() <= bounds.height && paragraph.getMinIntrinsicWidth() < bounds.width;
}

/**
 * Draws all of `text` at the largest size, up to `style.fontSize`, at which its lines fit `bounds`,
 * centred vertically. Returns the width of the longest line.
 */
export function drawFittedText(
  context: DrawingContext,
  text: string,
  bounds: Bounds,
  style: TextStyle,
): number {
  let { fontSize } = style;
  let paragraph = layOutParagraph(context, text, bounds.width, style);
  while (!isFitting(paragraph, bounds) && fontSize > MIN_FONT_SIZE) {
    fontSize -= FONT_SIZE_STEP;
    paragraph = layOutParagraph(context, text, bounds.width, { ...style, fontSize });
  }
  paragraph.paint(context.canvas, bounds.x, bounds.y + (bounds.height - paragraph.getHeight()) / 2);
  return paragraph.getLongestLine();
}
