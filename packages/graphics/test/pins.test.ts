import fs from "node:fs";
import { readImageSize } from "@oftmet/graphics";
import { PIN_SIZE, type PinContent, renderPin } from "@oftmet/graphics/pins";
import { expect, it } from "vitest";
import { loadSkia } from "../../../test/support/loadSkia";
import { createJpeg } from "../../../test/support/testImages";
import { decodePixels } from "../../../test/support/testPixels";

const skia = await loadSkia();
const fontBytes = fs.readFileSync(
  require.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
);
const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
  skia.Data.fromBytes(new Uint8Array(fontBytes)),
);
const colors = {
  accent: "#0000ff",
  textOnAccent: "#ffffff",
  border: "#ffffff",
  placeholder: "#00ff00",
};
const ACCENT_PIXEL = [0, 0, 255, 255];

function renderTestPin(content: Partial<PinContent>, pixelRatio = 1) {
  const pin: PinContent = {
    kind: "place",
    countText: "",
    photoBytes: createJpeg(skia),
    ...content,
  };
  const uri = renderPin(skia, pin, { colors, typeface, pixelRatio });
  return new Uint8Array(Buffer.from(uri.replace("data:image/png;base64,", ""), "base64"));
}

function readPixel(content: Partial<PinContent>, x: number, y: number) {
  return decodePixels(skia, renderTestPin(content)).getPixel(x, y);
}

it("renders at the screen's pixel ratio", () => {
  expect(readImageSize(skia, renderTestPin({}, 3)).width).toBe(3 * PIN_SIZE.width);
});

it("shows the photo in the disc", () => {
  const [red, , blue] = readPixel({}, 38, 42);
  expect(red! - blue!).toBeGreaterThan(150);
});

it("has its tip at the bottom center", () => {
  const getAlpha = (x: number) => readPixel({}, x, PIN_SIZE.height - 4)[3]!;
  expect(getAlpha(PIN_SIZE.width / 2)).toBe(255);
  expect(getAlpha(PIN_SIZE.width / 2 - 10)).toBeLessThan(60);
});

it.each([
  ["missing", null],
  ["corrupt", new Uint8Array([1, 2, 3])],
])("draws a dot for a %s photo", (_description, photoBytes) => {
  expect(readPixel({ photoBytes }, 38, 42)).toEqual(ACCENT_PIXEL);
});

it("draws the count", () => {
  expect(renderTestPin({ countText: "2" })).not.toEqual(renderTestPin({ countText: "3" }));
});

it("outlines the selected place in the accent", () => {
  expect(readPixel({ kind: "selectedPlace" }, 7, 36)).toEqual(ACCENT_PIXEL);
});
