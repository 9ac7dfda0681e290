import { decodeImage, runWithResourcesAsync, type SkiaApi } from "@oftmet/graphics";
import { renderSticker } from "@oftmet/graphics/stickers";
import type { Cutout, Ports } from "@oftmet/use-cases";

interface CutoutDependencies extends Pick<Ports, "createId" | "fileStore"> {
  skia: SkiaApi;
  /** Resolves to a PNG of the photo with a transparent background. */
  extractSubject: (photoUri: string) => Promise<Uint8Array>;
}

/** Returns a `Cutout` that draws the border around the result of `extractSubject`. */
export function createCutout({
  createId,
  extractSubject,
  fileStore,
  skia,
}: CutoutDependencies): Cutout {
  return {
    async run(photoUri) {
      const subjectBytes = await extractSubject(photoUri);
      const { stickerBytes, cutoutBytes } = await runWithResourcesAsync((trackResource) =>
        renderSticker(skia, trackResource(decodeImage(skia, subjectBytes))),
      );
      const stickerUri = `${fileStore.cacheDirectoryUri}cutout/${createId()}.png`;
      const cutoutUri = `${fileStore.cacheDirectoryUri}cutout/${createId()}.png`;
      try {
        await fileStore.writeBytes(stickerUri, stickerBytes);
        await fileStore.writeBytes(cutoutUri, cutoutBytes);
      } catch (error) {
        await Promise.all([fileStore.deleteFile(stickerUri), fileStore.deleteFile(cutoutUri)]);
        throw error;
      }
      return { stickerUri, cutoutUri };
    },
  };
}
