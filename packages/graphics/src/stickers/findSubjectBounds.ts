import type { SkImage, SkRect } from "@shopify/react-native-skia";
import { getImageBounds } from "../bitmap";
import { getLongEdge } from "../geometry";
import type { SkiaApi } from "../skia";
import { listVisibleSpans } from "./listVisibleSpans";

export const MIN_SUBJECT_EDGE_PIXELS = 8;
/** The long edge of the reduced copy in which the bounds are searched. */
const SAMPLE_EDGE_PIXELS = 256;
/** Fainter pixels are segmentation noise. */
const MIN_VISIBLE_ALPHA = 0.1;

/** The result can exceed the exact bounds by two pixels of the reduced copy on each side. */
function findVisibleBounds(skia: SkiaApi, subject: SkImage): SkRect | null {
  const scale = Math.min(1, SAMPLE_EDGE_PIXELS / getLongEdge(getImageBounds(subject)));
  const spans = listVisibleSpans(skia, subject, { scale, minAlpha: MIN_VISIBLE_ALPHA });
  if (spans.length === 0) return null;

  const edges = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (const { y, left, right } of spans) {
    edges.left = Math.min(edges.left, left);
    edges.top = Math.min(edges.top, y);
    edges.right = Math.max(edges.right, right);
    edges.bottom = Math.max(edges.bottom, y + 1);
  }

  const padding = scale < 1 ? 1 : 0;
  const x = Math.max(0, Math.floor((edges.left - padding) / scale));
  const y = Math.max(0, Math.floor((edges.top - padding) / scale));
  const right = Math.min(subject.width(), Math.ceil((edges.right + padding) / scale));
  const bottom = Math.min(subject.height(), Math.ceil((edges.bottom + padding) / scale));
  return { x, y, width: right - x, height: bottom - y };
}

/** Returns the bounds of the visible pixels. Throws when next to nothing is visible. */
export function findSubjectBounds(skia: SkiaApi, subject: SkImage): SkRect {
  const bounds = findVisibleBounds(skia, subject);
  const longEdge = bounds ? getLongEdge(bounds) : 0;
  if (!bounds || longEdge < MIN_SUBJECT_EDGE_PIXELS) {
    throw new Error(
      `subject has a visible long edge of ${longEdge} pixels, expected at least ${MIN_SUBJECT_EDGE_PIXELS}`,
    );
  }
  return bounds;
}
