import { SHARE_TEMPLATES } from "@oftmet/domain";
import { decodeImage, renderImage } from "@oftmet/graphics";
import { CARD_SIZE, createCardRenderer } from "@oftmet/graphics/cards";
import { afterEach, describe, expect, it, vi } from "vitest";
import { loadCardFonts } from "../../../test/support/loadCardFonts";
import { loadSkia } from "../../../test/support/loadSkia";
import { TEST_CARD_MODEL } from "../../../test/support/testCards";
import { createJpeg } from "../../../test/support/testImages";
import { drawText } from "../src/cards/drawText";

const skia = await loadSkia();
const fonts = await loadCardFonts();
const NO_IMAGES = { photo: null, sticker: null, cutout: null };

afterEach(() => {
  vi.restoreAllMocks();
});

describe("createCardRenderer", () => {
  it("renders a 1080×1440 image", () => {
    const { imageUri } = createCardRenderer(skia, fonts, NO_IMAGES).renderCard(
      "stamp",
      TEST_CARD_MODEL,
    );

    const image = decodeImage(skia, imageUri.split(",")[1]!);

    expect({ width: image.width(), height: image.height() }).toEqual(CARD_SIZE);
  });

  it("decodes the photo once for all templates", () => {
    const decode = vi.spyOn(skia.Image, "MakeImageFromEncoded");
    const renderer = createCardRenderer(skia, fonts, { ...NO_IMAGES, photo: createJpeg(skia) });

    for (const name of SHARE_TEMPLATES) renderer.renderCard(name, TEST_CARD_MODEL);

    expect(decode).toHaveBeenCalledOnce();
  });

  it("decodes no file that the template does not draw", () => {
    const jpeg = createJpeg(skia);
    const renderer = createCardRenderer(skia, fonts, { photo: jpeg, sticker: jpeg, cutout: jpeg });
    const decode = vi.spyOn(skia.Image, "MakeImageFromEncoded");

    renderer.renderCard("minimal", TEST_CARD_MODEL);

    expect(decode).toHaveBeenCalledOnce();
  });

  it("draws a damaged photo like a missing one", () => {
    const renderStamp = (photo: Uint8Array | null) =>
      createCardRenderer(skia, fonts, { ...NO_IMAGES, photo }).renderCard("stamp", TEST_CARD_MODEL);

    expect(renderStamp(Uint8Array.of(1, 2, 3))).toEqual(renderStamp(null));
  });

  it.each(SHARE_TEMPLATES)("fits an 80-character name on %s without an ellipsis", (name) => {
    const layOutParagraph = vi.fn(fonts.layOutParagraph);
    const title = "橘".repeat(80);

    createCardRenderer(skia, { ...fonts, layOutParagraph }, NO_IMAGES).renderCard(name, {
      ...TEST_CARD_MODEL,
      title,
      greeting: `你好呀，${title}！`,
    });

    expect(layOutParagraph.mock.calls.filter(([, , options]) => options.maxLineCount)).toEqual([]);
  });
});

describe("drawText", () => {
  it("draws nothing outside the frame when the text cannot fit", () => {
    const frame = { x: 50, y: 50, width: 200, height: 60 };
    const imageWidth = 300;
    const image = renderImage(skia, { width: imageWidth, height: 160 }, (canvas, trackResource) => {
      const context = {
        skia,
        canvas,
        trackResource,
        fonts,
        images: NO_IMAGES,
        model: TEST_CARD_MODEL,
      };
      drawText(context, "M".repeat(500), frame, {
        fontName: "Inter_400Regular",
        fontSize: 80,
        color: "#000000",
      });
    });

    const paintedPoints = Array.from(image.readPixels()!)
      .filter((_, byteIndex) => byteIndex % 4 === 3)
      .flatMap((alpha, index) =>
        alpha > 0 ? [{ x: index % imageWidth, y: Math.floor(index / imageWidth) }] : [],
      );

    expect(paintedPoints).not.toEqual([]);
    expect(paintedPoints.filter(({ x, y }) => x < 50 || x >= 250 || y < 50 || y >= 110)).toEqual(
      [],
    );
  });
});

describe("removeMissingGlyphs, without system fonts", () => {
  it.each(["大橘 Ginger", "徐汇区", "Ünï №1 · Мурка", "ねこ"])("keeps %s", (text) => {
    expect(fonts.removeMissingGlyphs(text)).toBe(text);
  });

  it.each(["🐈", "👨‍👩‍👧", "👋🏽", "🇨🇳", "고양이"])("removes %s", (characters) => {
    expect(fonts.removeMissingGlyphs(`Big ${characters} Mochi`)).toBe("Big Mochi");
  });
});
