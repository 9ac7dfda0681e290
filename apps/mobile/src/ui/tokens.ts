import type { TextStyle } from "react-native";

export const SCREEN_PADDING = 16;
export const MIN_TARGET_SIZE = 44;
/** Half the gap between the cells of a grid. */
export const GRID_CELL_PADDING = 6;

export const RADIUS = { control: 12, card: 16, hero: 24, round: 999 };

/** Colors that are the same on both tracks and for every slot. */
export const FIXED_COLORS = {
  white: "#ffffff",
  scrim: "#00000080",
  seal: "#e9b949",
  textOnSeal: "#6b4708",
  sealBackground: "#f8e7b4",
  /** Film strips, toasts and the viewfinder. */
  darkSurface: "#221c17",
  darkControl: "#ffffff24",
  darkOutline: "#6b6158",
  accentOnDark: "#f4ad66",
  textOnDark: "#f4efe7",
};

export const SHADOWS = { sticker: "0 2px 6px #221c1733", floating: "0 6px 20px #221c1738" };

export const TEXT_VARIANTS = {
  display: { fontFamily: "Literata_600SemiBold", fontSize: 28, lineHeight: 38 },
  title: { fontFamily: "Literata_600SemiBold", fontSize: 19, lineHeight: 26 },
  name: { fontFamily: "Literata_600SemiBold", fontSize: 17, lineHeight: 23 },
  smallName: { fontFamily: "Literata_600SemiBold", fontSize: 15, lineHeight: 21 },
  note: { fontFamily: "Literata_400Regular", fontSize: 15, lineHeight: 21 },
  body: { fontFamily: "Inter_400Regular", fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: "Inter_400Regular", fontSize: 15, lineHeight: 21 },
  button: { fontFamily: "Inter_600SemiBold", fontSize: 16, lineHeight: 22 },
  link: { fontFamily: "Inter_600SemiBold", fontSize: 15, lineHeight: 20 },
  label: { fontFamily: "Inter_500Medium", fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: "Inter_400Regular", fontSize: 13, lineHeight: 18 },
  strongCaption: { fontFamily: "Inter_600SemiBold", fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: "Inter_400Regular", fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: "Inter_600SemiBold", fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** Replaces the semibold Literata in text that contains Chinese. */
export const CHINESE_SERIF_FAMILY = "NotoSerifSC_600SemiBold";
