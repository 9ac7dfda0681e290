export { applyOutline, EMPTY_MASK_PATH, type OutlineMode, renderMaskedSticker } from "./maskPath";
export { renderSticker } from "./renderSticker";
export { smoothOutline } from "./smoothOutline";
