import type {
  SkCanvas,
  SkImage,
  SkPaint,
  SkRect,
  SkSize,
  SkSurface,
} from "@shopify/react-native-skia";
import { createRect, fitRect } from "./geometry";
import { runWithResources, type TrackResource } from "./resources";
import { ClipOp, FilterMode, ImageFormat, MipmapMode, type SkiaApi } from "./skia";

/** The bytes of an image file, or their base64 text. */
type EncodedImage = Uint8Array | string;

/** Returns null unless `source` is a JPEG, PNG or WebP image. The caller disposes the image. */
export function tryDecodeImage(skia: SkiaApi, source: EncodedImage): SkImage | null {
  const data =
    typeof source === "string" ? skia.Data.fromBase64(source) : skia.Data.fromBytes(source);
  return runWithResources((trackResource) => skia.Image.MakeImageFromEncoded(trackResource(data)));
}

/** The caller disposes the image. */
export function decodeImage(skia: SkiaApi, source: EncodedImage): SkImage {
  const image = tryDecodeImage(skia, source);
  if (!image) throw new Error(`source (length ${source.length}) is not a JPEG, PNG or WebP image`);
  return image;
}

export function readImageSize(skia: SkiaApi, source: EncodedImage): SkSize {
  return runWithResources((trackResource) => {
    const image = trackResource(decodeImage(skia, source));
    return { width: image.width(), height: image.height() };
  });
}

/** Returns a transparent raster surface, which the caller disposes. */
export function createSurface(skia: SkiaApi, { width, height }: SkSize): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`no surface for width ${width} and height ${height}`);
  return surface;
}

/** Runs `draw` on a transparent raster surface. The caller disposes the image. */
export function renderImage(
  skia: SkiaApi,
  size: SkSize,
  draw: (canvas: SkCanvas, trackResource: TrackResource) => void,
): SkImage {
  return runWithResources((trackResource) => {
    const surface = trackResource(createSurface(skia, size));
    draw(surface.getCanvas(), trackResource);
    return surface.makeImageSnapshot();
  });
}

export function getImageBounds(image: SkImage): SkRect {
  return createRect(0, 0, image.width(), image.height());
}

/** Stretches the `source` area of `image` over `target`. */
export function drawImageArea(
  canvas: SkCanvas,
  image: SkImage,
  source: SkRect,
  target: SkRect,
  // The native canvas accepts null for no paint, and throws on undefined.
  paint: SkPaint | null = null,
): void {
  canvas.save();
  canvas.clipRect(target, ClipOp.Intersect, false);
  canvas.translate(target.x, target.y);
  canvas.scale(target.width / source.width, target.height / source.height);
  // The native `drawImageRectOptions` ignores mipmaps, and `MipmapMode.Linear` samples two levels.
  canvas.drawImageOptions(
    image,
    -source.x,
    -source.y,
    FilterMode.Linear,
    MipmapMode.Nearest,
    paint,
  );
  canvas.restore();
}

/** Returns a raster copy of the `source` area of `image`, which the caller disposes. */
export function resizeImage(
  skia: SkiaApi,
  image: SkImage,
  size: SkSize,
  source = getImageBounds(image),
): SkImage {
  return renderImage(skia, size, (canvas) =>
    drawImageArea(canvas, image, source, { x: 0, y: 0, ...size }),
  );
}

/** The output holds no EXIF or XMP. */
export function encodePng(image: SkImage): Uint8Array {
  return image.encodeToBytes(ImageFormat.PNG);
}

/** Returns the pixels of `source` as a PNG without metadata. */
export function reencodeAsPng(skia: SkiaApi, source: EncodedImage): Uint8Array {
  return runWithResources((trackResource) => encodePng(trackResource(decodeImage(skia, source))));
}

/** Centers `image` in `frame`: `cover` crops it to fill the frame, and `contain` shows all of it. */
export function drawFittedImage(
  canvas: SkCanvas,
  image: SkImage,
  frame: SkRect,
  fit: "cover" | "contain",
): void {
  const bounds = getImageBounds(image);
  if (fit === "cover")
    drawImageArea(canvas, image, fitRect(bounds, frame.width / frame.height), frame);
  else drawImageArea(canvas, image, bounds, fitRect(frame, bounds.width / bounds.height));
}
