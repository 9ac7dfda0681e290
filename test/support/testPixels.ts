import {
  decodeImage,
  encodePng,
  renderImage,
  runWithResources,
  type SkiaApi,
} from "@oftmet/graphics";
import type { SkCanvas, SkPaint, SkSize } from "@shopify/react-native-skia";
import { AlphaType, ColorType } from "../../packages/graphics/src/skia";

/** Decodes an image file. `getPixel` returns red, green, blue and alpha from 0 to 255. */
export function decodePixels(skia: SkiaApi, bytes: Uint8Array) {
  return runWithResources((trackResource) => {
    const image = trackResource(decodeImage(skia, bytes));
    const size = { width: image.width(), height: image.height() };
    const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const channels = image.readPixels(0, 0, { ...size, ...format })!;

    function getPixel(x: number, y: number) {
      const offset = 4 * (Math.floor(y) * size.width + Math.floor(x));
      return [...channels.subarray(offset, offset + 4)];
    }

    return { ...size, getPixel, getAlpha: (x: number, y: number) => getPixel(x, y)[3]! };
  });
}

/** Returns a PNG of what `draw` paints in red on a transparent background. */
export function createSubjectPng(
  skia: SkiaApi,
  size: SkSize,
  draw: (canvas: SkCanvas, paint: SkPaint) => void,
) {
  return runWithResources((trackResource) => {
    const paint = trackResource(skia.Paint());
    paint.setColor(skia.Color("red"));
    return encodePng(trackResource(renderImage(skia, size, (canvas) => draw(canvas, paint))));
  });
}
