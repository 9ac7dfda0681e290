import { expect, it } from "vitest";
import { convertToContentPoint, IDENTITY_ZOOM, panZoom, scaleZoom } from "./zoom";

const FRAME_SIZE = { width: 400, height: 600 };
const FOCAL_POINT = { x: 100, y: 450 };

it("keeps the content under the focal point while scaling", () => {
  const zoom = { scale: 2, x: 40, y: -30 };
  const nextZoom = scaleZoom(zoom, FRAME_SIZE, 4, FOCAL_POINT);
  expect(convertToContentPoint(nextZoom, FRAME_SIZE, FOCAL_POINT)).toEqual(
    convertToContentPoint(zoom, FRAME_SIZE, FOCAL_POINT),
  );
});

it.each([
  [0.2, 1],
  [50, 6],
])("limits a scale of %d to %d", (targetScale, expectedScale) => {
  expect(scaleZoom(IDENTITY_ZOOM, FRAME_SIZE, targetScale, FOCAL_POINT).scale).toBe(expectedScale);
});

it("stops panning when the content's corner reaches the frame's", () => {
  const zoom = panZoom({ scale: 2, x: 0, y: 0 }, FRAME_SIZE, { x: 9000, y: 9000 });
  expect(convertToContentPoint(zoom, FRAME_SIZE, { x: 0, y: 0 })).toEqual({ x: 0, y: 0 });
});
