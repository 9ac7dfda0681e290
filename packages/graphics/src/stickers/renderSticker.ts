import type { SkImage } from "@shopify/react-native-skia";
import { encodePng, resizeImage } from "../bitmap";
import { limitSize } from "../geometry";
import { runWithResourcesAsync } from "../resources";
import type { SkiaApi } from "../skia";
import { waitForIdleCallback } from "../waitForIdleCallback";
import { addBorder } from "./addBorder";
import { findSubjectBounds } from "./findSubjectBounds";

/** Two transparent PNG files without metadata. */
export interface StickerImages {
  /** The subject with its border and shadow. */
  stickerBytes: Uint8Array;
  /** The subject alone. */
  cutoutBytes: Uint8Array;
}

/** Encoding time grows with the pixel count, and cards draw a cutout at under 200 dots across. */
const MAX_CUTOUT_EDGE_PIXELS = 512;

/**
 * `subject` is a photo whose background is transparent. Each step blocks the JavaScript thread, so
 * touches are handled between them. Rejects when next to nothing is visible.
 */
export function renderSticker(skia: SkiaApi, subject: SkImage): Promise<StickerImages> {
  return runWithResourcesAsync(async (trackResource) => {
    await waitForIdleCallback();
    const subjectBounds = findSubjectBounds(skia, subject);

    await waitForIdleCallback();
    const cutoutSize = limitSize(subjectBounds, MAX_CUTOUT_EDGE_PIXELS);
    const cutout = trackResource(resizeImage(skia, subject, cutoutSize, subjectBounds));
    const cutoutBytes = encodePng(cutout);

    await waitForIdleCallback();
    const sticker = trackResource(await addBorder(skia, { subject, subjectBounds, cutout }));

    await waitForIdleCallback();
    return { stickerBytes: encodePng(sticker), cutoutBytes };
  });
}
