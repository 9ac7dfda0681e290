import type { ImageEncoder } from "@oftmet/use-cases";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.85;

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, maxEdgePixels) {
    const context = ImageManipulator.manipulate(sourceUri);
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      const { width, height } = image;
      if (Math.max(width, height) > maxEdgePixels) {
        // Android resamples bilinearly, which aliases when one step shrinks by more than half.
        let edgePixels = Math.max(width, height);
        while (edgePixels > maxEdgePixels) {
          edgePixels = Math.max(maxEdgePixels, Math.ceil(edgePixels / 2));
          context.resize(width > height ? { width: edgePixels } : { height: edgePixels });
        }
        const resizedImage = await context.renderAsync();
        image.release();
        image = resizedImage;
      }
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return uri;
    } finally {
      image?.release();
      context.release();
    }
  },
};
