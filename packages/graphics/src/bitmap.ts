import type { SkCanvas, SkImage, SkPaint, SkRect, SkSize } from "@shopify/react-native-skia";
import { FilterMode, ImageFormat, MipmapMode, type SkiaApi } from "./skia";

/** Registers a Skia object for disposal, and returns it. */
export type TrackResource = <Resource extends { dispose(): void }>(resource: Resource) => Resource;

/** Disposes every tracked object when `callback` ends, without waiting for the garbage collector. */
export function runWithResources<Result>(
  callback: (trackResource: TrackResource) => Result,
): Result {
  const resources: { dispose?(): void }[] = [];
  try {
    return callback((resource) => {
      resources.push(resource);
      return resource;
    });
  } finally {
    // The native MaskFilter and ParagraphBuilder lack the `dispose` that their types declare.
    for (const resource of resources.reverse()) resource.dispose?.();
  }
}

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

/** Runs `draw` on a transparent raster surface. The caller disposes the image. */
export function renderImage(
  skia: SkiaApi,
  { width, height }: SkSize,
  draw: (canvas: SkCanvas, trackResource: TrackResource) => void,
): SkImage {
  return runWithResources((trackResource) => {
    const surface = skia.Surface.Make(width, height);
    if (!surface) throw new Error(`no surface for width ${width} and height ${height}`);
    draw(trackResource(surface).getCanvas(), trackResource);
    return surface.makeImageSnapshot();
  });
}

/**
 * Returns a raster copy of `image`, which the caller disposes. Unlike `drawFittedImage`, it keeps
 * its mipmaps on native Skia, so it stays smooth at a `scale` below one half.
 */
export function scaleImage(skia: SkiaApi, image: SkImage, scale: number): SkImage {
  const width = Math.max(1, Math.round(image.width() * scale));
  const height = Math.max(1, Math.round(image.height() * scale));
  return renderImage(skia, { width, height }, (canvas) => {
    canvas.scale(width / image.width(), height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  });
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
  // The native canvas accepts null for no paint, and throws on undefined.
  paint: SkPaint | null = null,
): void {
  const scales = [frame.width / image.width(), frame.height / image.height()];
  const scale = fit === "cover" ? Math.max(...scales) : Math.min(...scales);
  const width = Math.min(frame.width, image.width() * scale);
  const height = Math.min(frame.height, image.height() * scale);
  const source = {
    x: (image.width() - width / scale) / 2,
    y: (image.height() - height / scale) / 2,
    width: width / scale,
    height: height / scale,
  };
  const target = {
    x: frame.x + (frame.width - width) / 2,
    y: frame.y + (frame.height - height) / 2,
    width,
    height,
  };
  canvas.drawImageRectOptions(image, source, target, FilterMode.Linear, MipmapMode.Linear, paint);
}
