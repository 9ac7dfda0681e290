import { decodeImage, runWithResourcesAsync, type SkiaApi } from "@oftmet/graphics";
import { renderSticker } from "@oftmet/graphics/stickers";
import type { SkCanvas, SkPaint } from "@shopify/react-native-skia";
import { noop } from "es-toolkit";
import { beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { createCirclePoints } from "../../../test/support/createCirclePoints";
import { loadSkia } from "../../../test/support/loadSkia";
import { createSubjectPng, decodePixels } from "../../../test/support/testPixels";
import { ClipOp } from "../src/skia";

const RED = [255, 0, 0, 255];
const WHITE = [255, 255, 255, 255];

let skia: SkiaApi;
beforeAll(async () => {
  skia = await loadSkia();
});

async function renderSubject(
  width: number,
  height: number,
  draw: (canvas: SkCanvas, paint: SkPaint) => void,
) {
  const subjectBytes = createSubjectPng(skia, { width, height }, draw);
  const { stickerBytes, cutoutBytes } = await runWithResourcesAsync((trackResource) =>
    renderSticker(skia, trackResource(decodeImage(skia, subjectBytes))),
  );
  return { sticker: decodePixels(skia, stickerBytes), cutout: decodePixels(skia, cutoutBytes) };
}

describe("a circle with a diameter of 600 px", () => {
  let images: Awaited<ReturnType<typeof renderSubject>>;
  beforeAll(async () => {
    images = await renderSubject(600, 600, (canvas, paint) =>
      canvas.drawCircle(300, 300, 300, paint),
    );
  });

  /** Returns the border's width in 72 directions. */
  function measureBorderWidths() {
    const { getAlpha, width } = images.sticker;
    return createCirclePoints({ x: 0, y: 0 }, 1, 72).map(({ x, y }) => {
      let radius = 300;
      while (getAlpha(width / 2 + x * radius, width / 2 + y * radius) > 150) radius += 0.25;
      return radius - 300;
    });
  }

  it("gets a border of about 3% of its long edge", () => {
    for (const borderWidth of measureBorderWidths()) expect(borderWidth / 600).toBeCloseTo(0.03, 2);
  });

  it("gets a border that varies by at most 2 px with the direction", () => {
    const borderWidths = measureBorderWidths();
    expect(Math.max(...borderWidths) - Math.min(...borderWidths)).toBeLessThanOrEqual(2);
  });

  it("keeps its color inside an opaque white border", () => {
    const { getPixel, width } = images.sticker;
    expect(getPixel(width / 2 + 295, width / 2)).toEqual(RED);
    expect(getPixel(width / 2 + 309, width / 2)).toEqual(WHITE);
  });

  it("casts a translucent shadow downwards", () => {
    const { getAlpha, width } = images.sticker;
    const alphaBelow = getAlpha(width / 2, width / 2 + 323);
    expect(alphaBelow).toBeGreaterThan(getAlpha(width / 2, width / 2 - 323));
    expect(alphaBelow).toBeLessThan(80);
  });

  it("has a margin that does not clip the shadow", () => {
    const { getAlpha, width, height } = images.sticker;
    expect(getAlpha(width / 2, height - 1)).toBeLessThanOrEqual(1);
  });

  it("has no border in its cutout", () => {
    const { getAlpha, getPixel } = images.cutout;
    expect(getPixel(2, 256)).toEqual(RED);
    expect(getAlpha(70, 70)).toBe(0);
  });
});

it("gives a thin line the full border", async () => {
  const { sticker } = await renderSubject(600, 200, (canvas, paint) => {
    canvas.drawCircle(100, 100, 100, paint);
    canvas.drawRect({ x: 100, y: 99, width: 500, height: 2 }, paint);
  });
  expect(sticker.getPixel(sticker.width / 2 + 150, sticker.height / 2 - 16)).toEqual(WHITE);
});

it("draws a border where the subject meets the photo's edge", async () => {
  const { sticker } = await renderSubject(200, 200, (canvas, paint) => canvas.drawPaint(paint));
  expect(sticker.getPixel(sticker.width / 2 - 103, sticker.height / 2)).toEqual(WHITE);
});

it("crops a small subject to its bounds without upscaling it", async () => {
  const { cutout } = await renderSubject(64, 48, (canvas, paint) =>
    canvas.drawRect({ x: 30, y: 5, width: 20, height: 12 }, paint),
  );
  expect(cutout).toMatchObject({ width: 20, height: 12 });
});

it("keeps every edge of a small subject in a large photo", async () => {
  const { cutout } = await renderSubject(2560, 1920, (canvas, paint) =>
    canvas.drawCircle(2003, 407, 150, paint),
  );
  const { width, height, getAlpha } = cutout;
  expect(width).toBeLessThanOrEqual(340);
  expect([getAlpha(0, height / 2), getAlpha(width - 1, height / 2)]).toEqual([0, 0]);
  expect([getAlpha(width / 2, 0), getAlpha(width / 2, height - 1)]).toEqual([0, 0]);
});

it("leaves faint segmentation noise outside the bounds", async () => {
  const { cutout } = await renderSubject(64, 48, (canvas, paint) => {
    canvas.clear(skia.Color("#ff000008"));
    canvas.drawRect({ x: 30, y: 5, width: 20, height: 12 }, paint);
  });
  expect(cutout).toMatchObject({ width: 20, height: 12 });
});

it("keeps a hole that is wider than the border transparent", async () => {
  const { sticker } = await renderSubject(200, 200, (canvas, paint) => {
    canvas.clipRect({ x: 50, y: 50, width: 100, height: 100 }, ClipOp.Difference, false);
    canvas.drawPaint(paint);
  });
  expect(sticker.getAlpha(sticker.width / 2, sticker.height / 2)).toBe(0);
});

describe("a subject of 2560×200 px", () => {
  let images: Awaited<ReturnType<typeof renderSubject>>;
  beforeAll(async () => {
    images = await renderSubject(2560, 200, (canvas, paint) => canvas.drawPaint(paint));
  });

  it("is 1024 px wide in its sticker", () => {
    const { getPixel, width, height } = images.sticker;
    expect(getPixel(width / 2 + 511, height / 2)).toEqual(RED);
    expect(getPixel(width / 2 + 512, height / 2)).toEqual(WHITE);
  });

  it("is 512 px wide in its cutout", () => {
    expect(images.cutout).toMatchObject({ width: 512, height: 40 });
  });
});

it("yields to the event loop between its steps", async () => {
  const requestIdleCallback = vi.fn((callback: () => void) => setImmediate(callback));
  vi.stubGlobal("requestIdleCallback", requestIdleCallback);
  onTestFinished(() => void vi.unstubAllGlobals());

  await renderSubject(64, 48, (canvas, paint) => canvas.drawPaint(paint));

  expect(requestIdleCallback.mock.calls.length).toBeGreaterThan(1);
});

it("rejects a transparent image", async () => {
  await expect(renderSubject(64, 48, noop)).rejects.toThrow("visible long edge of 0 pixels");
});

it("rejects a 1×1 image", async () => {
  await expect(renderSubject(1, 1, (canvas, paint) => canvas.drawPaint(paint))).rejects.toThrow(
    "visible long edge of 1 pixels",
  );
});
