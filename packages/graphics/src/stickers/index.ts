export { renderSticker, type StickerImages } from "./renderSticker";
