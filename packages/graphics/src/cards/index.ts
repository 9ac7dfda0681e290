export { type CardFontName, type CardFonts, createCardFonts } from "./cardFonts";
