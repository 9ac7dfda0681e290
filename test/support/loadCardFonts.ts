import fs from "node:fs";
import path from "node:path";
import { type CardFontName, createCardFonts } from "@oftmet/graphics/cards";
import { once } from "es-toolkit";
import { loadSkia } from "./loadSkia";

const FONT_DIRECTORIES: Record<CardFontName, string> = {
  Caveat_700Bold: "caveat/700Bold",
  IBMPlexMono_400Regular: "ibm-plex-mono/400Regular",
  IBMPlexMono_600SemiBold: "ibm-plex-mono/600SemiBold",
  Inter_400Regular: "inter/400Regular",
  Inter_600SemiBold: "inter/600SemiBold",
  Inter_900Black_Italic: "inter/900Black_Italic",
  Literata_600SemiBold: "literata/600SemiBold",
  NotoSerifSC_600SemiBold: "noto-serif-sc/600SemiBold",
  VT323_400Regular: "vt323/400Regular",
};

/** Reads the font files that the app bundles as assets. */
export const loadCardFonts = once(async () => {
  const skia = await loadSkia();
  return createCardFonts(skia, async (fontName) => {
    const directory = path.join(
      __dirname,
      "../../node_modules/@expo-google-fonts",
      FONT_DIRECTORIES[fontName],
    );
    const bytes = new Uint8Array(fs.readFileSync(path.join(directory, `${fontName}.ttf`)));
    return skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
  });
});
