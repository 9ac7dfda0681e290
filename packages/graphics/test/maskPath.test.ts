import type { SkiaApi } from "@oftmet/graphics";
import {
  applyOutline,
  EMPTY_MASK_PATH,
  type OutlineMode,
  renderMaskedSticker,
  smoothOutline,
} from "@oftmet/graphics/stickers";
import type { SkPoint } from "@shopify/react-native-skia";
import fc from "fast-check";
import { beforeAll, describe, expect, it } from "vitest";
import { createCirclePoints } from "../../../test/support/createCirclePoints";
import { loadSkia } from "../../../test/support/loadSkia";
import { createJpeg } from "../../../test/support/testImages";
import { decodePixels } from "../../../test/support/testPixels";

interface Outline {
  mode: OutlineMode;
  points: SkPoint[];
}

const PHOTO_SIZE = { width: 200, height: 150 };

let skia: SkiaApi;
beforeAll(async () => {
  skia = await loadSkia();
});

function createCircle(mode: OutlineMode, x: number, radius: number): Outline {
  return { mode, points: createCirclePoints({ x, y: 75 }, radius) };
}

function buildMaskPath(...outlines: Outline[]) {
  return outlines.reduce(
    (maskPath, outline) => applyOutline(skia, maskPath, outline, PHOTO_SIZE),
    EMPTY_MASK_PATH,
  );
}

async function renderOutlines(...outlines: Outline[]) {
  const images = await renderMaskedSticker(
    skia,
    createJpeg(skia, PHOTO_SIZE),
    buildMaskPath(...outlines),
  );
  return {
    sticker: decodePixels(skia, images.stickerBytes),
    cutout: decodePixels(skia, images.cutoutBytes),
  };
}

describe("a mask", () => {
  it("keeps the inside of an outline and nothing else", async () => {
    const { cutout } = await renderOutlines(createCircle("add", 100, 50));
    expect(cutout).toMatchObject({ width: 100, height: 100 });
    expect([cutout.getAlpha(50, 50), cutout.getAlpha(5, 5)]).toEqual([255, 0]);
  });

  it("gets the white border", async () => {
    const { sticker } = await renderOutlines(createCircle("add", 100, 50));
    expect(sticker.getPixel(sticker.width / 2 + 51, sticker.height / 2)).toEqual([
      255, 255, 255, 255,
    ]);
  });

  it("includes a further, separate outline", async () => {
    const { cutout } = await renderOutlines(
      createCircle("add", 40, 20),
      createCircle("add", 160, 20),
    );
    expect([20, 80, 140].map((x) => cutout.getAlpha(x, 20))).toEqual([255, 0, 255]);
  });

  it("has a hole where an outline was removed", async () => {
    const { cutout } = await renderOutlines(
      createCircle("add", 100, 50),
      createCircle("remove", 100, 20),
    );
    expect([10, 50].map((x) => cutout.getAlpha(x, 50))).toEqual([255, 0]);
  });

  it("applies outlines in the order of drawing", async () => {
    const { cutout } = await renderOutlines(
      createCircle("add", 100, 50),
      createCircle("remove", 100, 30),
      createCircle("add", 100, 10),
    );
    expect([10, 30, 50].map((x) => cutout.getAlpha(x, 50))).toEqual([255, 0, 255]);
  });

  it("stays filled when the stroke circles the subject twice", async () => {
    const points = [...createCircle("add", 100, 50).points, ...createCircle("add", 100, 45).points];
    const { cutout } = await renderOutlines({ mode: "add", points });
    expect(cutout.getAlpha(50, 50)).toBe(255);
  });

  it("ends at the photo's edges", async () => {
    const { cutout } = await renderOutlines(createCircle("add", 100, 500));
    expect(cutout).toMatchObject(PHOTO_SIZE);
  });

  it("is empty for an outline beside the photo", () => {
    expect(buildMaskPath(createCircle("add", -100, 50))).toBe(EMPTY_MASK_PATH);
  });

  it("is empty once all of it is removed", () => {
    expect(buildMaskPath(createCircle("add", 100, 20), createCircle("remove", 100, 40))).toBe(
      EMPTY_MASK_PATH,
    );
  });

  it("is empty when it is too small for a sticker", () => {
    expect(buildMaskPath(createCircle("add", 100, 3))).toBe(EMPTY_MASK_PATH);
  });

  it("accepts any sequence of self-intersecting strokes", () => {
    const coordinate = fc.integer({ min: -50, max: 250 });
    const stroke = fc.record({
      mode: fc.constantFrom<OutlineMode>("add", "remove"),
      points: fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 3 }),
    });
    fc.assert(
      fc.property(fc.array(stroke, { maxLength: 4 }), (strokes) => {
        const outlines = strokes.flatMap(({ mode, points }) => {
          const outlinePoints = smoothOutline(points);
          return outlinePoints ? [{ mode, points: outlinePoints }] : [];
        });
        expect(() => buildMaskPath(...outlines)).not.toThrow();
      }),
    );
  });
});

describe("smoothOutline", () => {
  const center = { x: 0, y: 0 };

  it("reduces a jitter of 2 points to less than half a point", () => {
    const innerPoints = createCirclePoints(center, 98, 120);
    const outerPoints = createCirclePoints(center, 102, 120);
    const strokePoints = innerPoints.map((point, index) =>
      index % 2 ? point : outerPoints[index]!,
    );

    for (const { x, y } of smoothOutline(strokePoints)!)
      expect(Math.hypot(x, y)).toBeCloseTo(100, 0);
  });

  it("does not shrink a fast stroke that has few points", () => {
    for (const { x, y } of smoothOutline(createCirclePoints(center, 100, 16))!)
      expect(Math.hypot(x, y)).toBeGreaterThan(98);
  });

  it.each([
    ["a tap", [center]],
    ["a horizontal line", [center, { x: 200, y: 1 }]],
    ["a tiny loop", createCirclePoints(center, 3)],
  ])("returns null for %s", (_name, strokePoints) => {
    expect(smoothOutline(strokePoints)).toBeNull();
  });
});
