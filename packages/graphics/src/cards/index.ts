export { type CardFontName, type CardFonts, createCardFonts } from "./cardFonts";
export { CARD_SIZE, type CardModel, QR_CODE_COLORS, QR_CODE_SIZE } from "./cardModel";
export * from "./createCardRenderer";
