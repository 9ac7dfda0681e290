import type { SkParagraph, SkRect } from "@shopify/react-native-skia";
import { createFill, createStroke, type PaintSource } from "../paints";
import { TextAlign } from "../skia";
import type { ParagraphOptions } from "./cardFonts";
import type { DrawContext } from "./drawContext";

export interface TextStyle extends Pick<ParagraphOptions, "fontName" | "fontSize"> {
  color: PaintSource;
  align?: keyof typeof TEXT_ALIGNMENTS;
  /** Letter spacing, relative to the font size. */
  tracking?: number;
  /** Draws the outline of the glyphs instead of filling them. */
  strokeWidth?: number;
}

const TEXT_ALIGNMENTS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };
const MIN_FONT_SIZE = 20;
const FONT_SIZE_STEP_RATIO = 0.92;

function fitParagraph(
  context: DrawContext,
  text: string,
  frame: SkRect,
  style: TextStyle,
): SkParagraph {
  const { fontName, color, align = "left", tracking = 0, strokeWidth } = style;
  const paint = strokeWidth
    ? createStroke(context, color, strokeWidth)
    : createFill(context, color);

  function layOutText(fontSize: number, maxLineCount?: number): SkParagraph {
    const options = {
      fontName,
      fontSize,
      paint,
      maxLineCount,
      letterSpacing: tracking * fontSize,
      textAlign: TEXT_ALIGNMENTS[align],
    };
    return context.trackResource(context.fonts.layOutParagraph(text, frame.width, options));
  }

  let { fontSize } = style;
  let paragraph = layOutText(fontSize);
  while (paragraph.getHeight() > frame.height && fontSize > MIN_FONT_SIZE) {
    fontSize = Math.max(MIN_FONT_SIZE, Math.floor(fontSize * FONT_SIZE_STEP_RATIO));
    paragraph = layOutText(fontSize);
  }
  if (paragraph.getHeight() <= frame.height) return paragraph;

  const lineHeight = paragraph.getHeight() / paragraph.getLineMetrics().length;
  return layOutText(fontSize, Math.max(1, Math.floor(frame.height / lineHeight)));
}

/**
 * Centers `text` vertically in `frame`, and returns its width. Text that is too long shrinks and
 * wraps, and gets an ellipsis only at the smallest font size.
 */
export function drawText(
  context: DrawContext,
  text: string,
  frame: SkRect,
  style: TextStyle,
): number {
  const drawableText = context.fonts.removeMissingGlyphs(text);
  if (drawableText === "") return 0;
  const paragraph = fitParagraph(context, drawableText, frame, style);
  paragraph.paint(context.canvas, frame.x, frame.y + (frame.height - paragraph.getHeight()) / 2);
  return paragraph.getLongestLine();
}
