interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

/** The content is scaled around the frame's center, then moved by `x` and `y`. */
export type Zoom = { scale: number; x: number; y: number };

export const IDENTITY_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;

/** Moves the content by `offset`, as far as it still covers the frame. */
export function panZoom({ scale, x, y }: Zoom, frameSize: Size, offset: Point): Zoom {
  "worklet";
  const maxX = (frameSize.width * (scale - 1)) / 2;
  const maxY = (frameSize.height * (scale - 1)) / 2;
  return {
    scale,
    x: Math.min(maxX, Math.max(-maxX, x + offset.x)),
    y: Math.min(maxY, Math.max(-maxY, y + offset.y)),
  };
}

/** Scales the content to `targetScale`, within its limits, around the frame point `focalPoint`. */
export function scaleZoom(
  zoom: Zoom,
  frameSize: Size,
  targetScale: number,
  focalPoint: Point,
): Zoom {
  "worklet";
  const scale = Math.min(MAX_SCALE, Math.max(1, targetScale));
  const growthRatio = scale / zoom.scale - 1;
  return panZoom({ scale, x: zoom.x, y: zoom.y }, frameSize, {
    x: (frameSize.width / 2 + zoom.x - focalPoint.x) * growthRatio,
    y: (frameSize.height / 2 + zoom.y - focalPoint.y) * growthRatio,
  });
}

/** Returns the point of the unzoomed content that is shown at `framePoint`. */
export function convertToContentPoint(zoom: Zoom, frameSize: Size, framePoint: Point): Point {
  const centerX = frameSize.width / 2;
  const centerY = frameSize.height / 2;
  return {
    x: centerX + (framePoint.x - centerX - zoom.x) / zoom.scale,
    y: centerY + (framePoint.y - centerY - zoom.y) / zoom.scale,
  };
}
