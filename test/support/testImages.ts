import type { Coordinates } from "@oftmet/domain";
import type { FileStore, ImageEncoder } from "@oftmet/use-cases";
import type { SkCanvas, Skia } from "@shopify/react-native-skia";
import * as piexif from "piexif-ts/dist/piexif.js";

export interface JpegOptions {
  width?: number;
  height?: number;
  /** Different seeds give different bytes. */
  seed?: number;
  /** In EXIF's own format, such as `2024:04:10 16:25:35`. */
  dateTime?: string;
  coordinates?: Coordinates;
}

const JPEG_FORMAT = 3;

function renderJpeg(
  skia: typeof Skia,
  width: number,
  height: number,
  draw: (canvas: SkCanvas) => void,
) {
  const surface = skia.Surface.Make(width, height)!;
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const bytes = new Uint8Array(image.encodeToBytes(JPEG_FORMAT, 85));
  image.dispose();
  surface.dispose();
  return bytes;
}

function insertExif(bytes: Uint8Array, { dateTime, coordinates }: JpegOptions) {
  const { ExifIFD, GPSIFD } = piexif.TagValues;
  const { degToDmsRational } = piexif.GPSHelper;
  const exif = piexif.dump({
    Exif: dateTime ? { [ExifIFD.DateTimeOriginal]: dateTime } : {},
    GPS: coordinates
      ? {
          [GPSIFD.GPSLatitudeRef]: coordinates.lat < 0 ? "S" : "N",
          [GPSIFD.GPSLatitude]: degToDmsRational(Math.abs(coordinates.lat)),
          [GPSIFD.GPSLongitudeRef]: coordinates.lng < 0 ? "W" : "E",
          [GPSIFD.GPSLongitude]: degToDmsRational(Math.abs(coordinates.lng)),
        }
      : {},
  });
  return new Uint8Array(
    Buffer.from(piexif.insert(exif, Buffer.from(bytes).toString("latin1")), "latin1"),
  );
}

/** Draws the bits of `seed` as stripes on an orange background. */
export function createJpeg(skia: typeof Skia, options: JpegOptions = {}) {
  const { width = 64, height = 48, seed = 0 } = options;
  const bytes = renderJpeg(skia, width, height, (canvas) => {
    const paint = skia.Paint();
    canvas.clear(skia.Color("#e08a3c"));
    for (let bitIndex = 0; bitIndex < 16; bitIndex++) {
      if ((seed >> bitIndex) & 1) canvas.drawRect(skia.XYWHRect(bitIndex * 4, 0, 4, 8), paint);
    }
  });
  return options.dateTime || options.coordinates ? insertExif(bytes, options) : bytes;
}

export function createSkiaImageEncoder(skia: typeof Skia, fileStore: FileStore): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, maxEdgePixels) {
      const image = skia.Image.MakeImageFromEncoded(
        skia.Data.fromBytes(await fileStore.readBytes(sourceUri)),
      );
      if (!image) throw new Error(`sourceUri "${sourceUri}" is not a decodable image`);
      const scale = Math.min(1, maxEdgePixels / Math.max(image.width(), image.height()));
      const bytes = renderJpeg(
        skia,
        Math.round(image.width() * scale),
        Math.round(image.height() * scale),
        (canvas) => {
          canvas.scale(scale, scale);
          canvas.drawImage(image, 0, 0);
        },
      );
      image.dispose();
      const outputUri = `${fileStore.cacheDirectoryUri}encoder/${crypto.randomUUID()}.jpg`;
      await fileStore.writeBytes(outputUri, bytes);
      return outputUri;
    },
  };
}
