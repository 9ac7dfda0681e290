import type {
  SkPaint,
  SkParagraph,
  SkParagraphBuilder,
  SkTypeface,
} from "@shopify/react-native-skia";
import { runWithResources } from "../resources";
import { type SkiaApi, TextAlign } from "../skia";

const FONT_NAMES = [
  "Caveat_700Bold",
  "IBMPlexMono_400Regular",
  "IBMPlexMono_600SemiBold",
  "Inter_400Regular",
  "Inter_600SemiBold",
  "Inter_900Black_Italic",
  "Literata_600SemiBold",
  "NotoSerifSC_600SemiBold",
  "VT323_400Regular",
] as const;

export type CardFontName = (typeof FONT_NAMES)[number];

export interface ParagraphOptions {
  fontName: CardFontName;
  fontSize: number;
  paint: SkPaint;
  letterSpacing?: number;
  textAlign?: TextAlign;
  /** Further lines are replaced by an ellipsis. */
  maxLineCount?: number;
}

export interface CardFonts {
  /** Wraps `text` at `width`. The caller disposes the paragraph. */
  layOutParagraph(text: string, width: number, options: ParagraphOptions): SkParagraph;
  /** Removes the characters that neither a bundled nor a system font can draw. */
  removeMissingGlyphs(text: string): string;
}

/** After these, a phone falls back to its system fonts, which cover emoji and other scripts. */
const FALLBACK_FONT_NAMES: CardFontName[] = ["Inter_400Regular", "NotoSerifSC_600SemiBold"];

/** These fonts have small glyphs, so they are enlarged to match Chinese at the same `fontSize`. */
const FONT_SCALES: Partial<Record<CardFontName, number>> = {
  Caveat_700Bold: 1.4,
  VT323_400Regular: 1.4,
};

const CHINESE_RUN_PATTERN = /([\u2e80-\u9fff\uff00-\uffef]+)/;
const LINE_HEIGHT = 1.25;
/** A noncharacter, for which no font has a glyph. */
const UNASSIGNED_CHARACTER = "\u{10ffff}";
const MEASUREMENT_FONT_SIZE = 200;

/** The result holds about 17 MB and is never disposed, so create it once. */
export async function createCardFonts(
  skia: SkiaApi,
  loadTypeface: (fontName: CardFontName) => Promise<SkTypeface | null>,
): Promise<CardFonts> {
  const provider = skia.TypefaceFontProvider.Make();
  const fallbackTypefaces: SkTypeface[] = [];
  await Promise.all(
    FONT_NAMES.map(async (fontName) => {
      const typeface = await loadTypeface(fontName);
      if (!typeface) throw new Error(`no typeface for fontName "${fontName}"`);
      provider.registerFont(typeface, fontName);
      if (FALLBACK_FONT_NAMES.includes(fontName)) fallbackTypefaces.push(typeface);
    }),
  );
  const transparentPaint = skia.Paint();
  transparentPaint.setAlphaf(0);
  // Builders are reused, because each owns a font collection that `dispose` cannot free.
  const builders = new Map<string, SkParagraphBuilder>();

  function getEmptyBuilder({
    textAlign = TextAlign.Left,
    maxLineCount,
  }: ParagraphOptions): SkParagraphBuilder {
    const style = maxLineCount
      ? { textAlign, maxLines: maxLineCount, ellipsis: "…" }
      : { textAlign };
    const key = JSON.stringify(style);
    const builder = builders.get(key) ?? skia.ParagraphBuilder.Make(style, provider);
    builders.set(key, builder);
    builder.reset();
    return builder;
  }

  function layOutParagraph(text: string, width: number, options: ParagraphOptions): SkParagraph {
    const { fontName, fontSize, paint, letterSpacing = 0 } = options;
    const builder = getEmptyBuilder(options);
    for (const run of text.split(CHINESE_RUN_PATTERN).filter(Boolean)) {
      const scale = CHINESE_RUN_PATTERN.test(run) ? 1 : (FONT_SCALES[fontName] ?? 1);
      // Native Skia throws on a style property whose value is undefined.
      const style = {
        fontFamilies: [fontName, ...FALLBACK_FONT_NAMES],
        fontSize: fontSize * scale,
        heightMultiplier: LINE_HEIGHT / scale,
        halfLeading: true,
        letterSpacing,
      };
      builder.pushStyle(style, paint, transparentPaint).addText(run).pop();
    }
    const paragraph = builder.build();
    paragraph.layout(width);
    return paragraph;
  }

  function measureAdvance(character: string): number {
    return runWithResources((trackResource) =>
      trackResource(
        layOutParagraph(character, MEASUREMENT_FONT_SIZE * 10, {
          fontName: "Inter_400Regular",
          fontSize: MEASUREMENT_FONT_SIZE,
          paint: transparentPaint,
        }),
      ).getMaxIntrinsicWidth(),
    );
  }

  // Paragraph does not report unresolved characters, but gives each the missing-glyph box's advance.
  const missingGlyphAdvance = measureAdvance(UNASSIGNED_CHARACTER);

  function hasGlyph(character: string): boolean {
    const isBundled = fallbackTypefaces.some(
      (typeface) => typeface.getGlyphIDs(character, 1)[0] !== 0,
    );
    return isBundled || measureAdvance(character) !== missingGlyphAdvance;
  }

  return {
    layOutParagraph,
    removeMissingGlyphs: (text) =>
      text
        // A joiner or variation selector goes with the character before it.
        .replace(/(\S)(?:\u200d|\ufe0f)*/gu, (sequence, character: string) =>
          hasGlyph(character) ? sequence : "",
        )
        .replace(/\s+/g, " ")
        .trim(),
  };
}
