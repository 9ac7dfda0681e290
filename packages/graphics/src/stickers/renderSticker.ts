import type { SkImage } from "@shopify/react-native-skia";
import { encodePng, runWithResources } from "../bitmap";
import type { SkiaApi } from "../skia";
import { addBorder } from "./addBorder";
import { trimSubject } from "./trimSubject";

/** Two transparent PNG files without metadata. */
export interface StickerImages {
  /** The subject with its border and shadow. */
  stickerBytes: Uint8Array;
  /** The subject alone. */
  cutoutBytes: Uint8Array;
}

/** `subject` is a photo whose background is transparent. Throws when next to nothing is visible. */
export function renderSticker(skia: SkiaApi, subject: SkImage): StickerImages {
  return runWithResources((trackResource) => {
    const cutout = trackResource(trimSubject(skia, subject));
    const sticker = trackResource(addBorder(skia, cutout));
    return { stickerBytes: encodePng(sticker), cutoutBytes: encodePng(cutout) };
  });
}
