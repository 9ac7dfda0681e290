import type { SkPath, SkPoint, SkSize } from "@shopify/react-native-skia";
import { decodeImage, renderImage } from "../bitmap";
import { runWithResources, runWithResourcesAsync } from "../resources";
import { ClipOp, FillType, PathOp, type SkiaApi } from "../skia";
import { MIN_SUBJECT_EDGE_PIXELS } from "./findSubjectBounds";
import { renderSticker, type StickerImages } from "./renderSticker";

export type OutlineMode = "add" | "remove";

/** A mask path is the selected area as SVG path data, in photo pixels, with the even-odd fill rule. */
export const EMPTY_MASK_PATH = "";

const PATH_OPERATIONS = { add: PathOp.Union, remove: PathOp.Difference };

/** The caller disposes the path. */
function parseMaskPath(skia: SkiaApi, maskPath: string): SkPath {
  return runWithResources((trackResource) => {
    const path = skia.Path.MakeFromSVGString(maskPath);
    if (!path) throw new Error(`maskPath (length ${maskPath.length}) is not SVG path data`);
    const builder = trackResource(skia.PathBuilder.MakeFromPath(trackResource(path)));
    return builder.setFillType(FillType.EvenOdd).build();
  });
}

/** The caller disposes the path. */
function combinePaths(skia: SkiaApi, first: SkPath, second: SkPath, operation: PathOp): SkPath {
  const path = skia.Path.MakeFromOp(first, second, operation);
  if (!path) throw new Error(`path operation ${PathOp[operation]} failed`);
  return path;
}

/**
 * Adds the polygon `points` to `maskPath` or removes it, within the bounds of `photoSize`.
 * Returns `EMPTY_MASK_PATH` when the result is too small for a sticker.
 */
export function applyOutline(
  skia: SkiaApi,
  maskPath: string,
  { mode, points }: { mode: OutlineMode; points: SkPoint[] },
  photoSize: SkSize,
): string {
  return runWithResources((trackResource) => {
    const mask = trackResource(parseMaskPath(skia, maskPath));
    const outline = trackResource(skia.Path.Polygon(points, true));
    const photoArea = trackResource(skia.Path.Rect({ x: 0, y: 0, ...photoSize }));
    const combinedMask = trackResource(combinePaths(skia, mask, outline, PATH_OPERATIONS[mode]));
    const result = trackResource(combinePaths(skia, combinedMask, photoArea, PathOp.Intersect));

    const { width, height } = result.getBounds();
    return Math.min(width, height) < MIN_SUBJECT_EDGE_PIXELS
      ? EMPTY_MASK_PATH
      : result.toSVGString();
  });
}

/** Renders the sticker of the area of the photo that the non-empty `maskPath` selects. */
export function renderMaskedSticker(
  skia: SkiaApi,
  photoBytes: Uint8Array,
  maskPath: string,
): Promise<StickerImages> {
  return runWithResourcesAsync(async (trackResource) => {
    const photo = trackResource(decodeImage(skia, photoBytes));
    const mask = trackResource(parseMaskPath(skia, maskPath));
    const bounds = mask.getBounds();
    const left = Math.floor(bounds.x);
    const top = Math.floor(bounds.y);
    const size = {
      width: Math.ceil(bounds.x + bounds.width) - left,
      height: Math.ceil(bounds.y + bounds.height) - top,
    };
    const subject = renderImage(skia, size, (canvas) => {
      canvas.translate(-left, -top);
      canvas.clipPath(mask, ClipOp.Intersect, true);
      canvas.drawImage(photo, 0, 0);
    });
    return renderSticker(skia, trackResource(subject));
  });
}
