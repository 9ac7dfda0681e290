import { Caveat_700Bold } from "@expo-google-fonts/caveat/700Bold";
import { IBMPlexMono_400Regular } from "@expo-google-fonts/ibm-plex-mono/400Regular";
import { IBMPlexMono_600SemiBold } from "@expo-google-fonts/ibm-plex-mono/600SemiBold";
import { Inter_900Black_Italic } from "@expo-google-fonts/inter/900Black_Italic";
import { VT323_400Regular } from "@expo-google-fonts/vt323/400Regular";
import { type CardFonts, createCardFonts } from "@oftmet/graphics/cards";
import { loadData, Skia } from "@shopify/react-native-skia";
import { INTERFACE_FONTS } from "../ui/fonts";

const FONT_ASSETS = {
  ...INTERFACE_FONTS,
  Caveat_700Bold,
  IBMPlexMono_400Regular,
  IBMPlexMono_600SemiBold,
  Inter_900Black_Italic,
  VT323_400Regular,
};

let cardFonts: Promise<CardFonts> | undefined;

/** Concurrent calls share one load, and a call after a failure starts another. */
export function loadCardFonts(): Promise<CardFonts> {
  cardFonts ??= createCardFonts(Skia, (fontName) =>
    loadData(FONT_ASSETS[fontName], (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)),
  ).catch((error: unknown) => {
    cardFonts = undefined;
    throw error;
  });
  return cardFonts;
}
