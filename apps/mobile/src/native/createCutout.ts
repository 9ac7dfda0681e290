import { decodeImage, runWithResourcesAsync, type SkiaApi } from "@oftmet/graphics";
import { renderSticker } from "@oftmet/graphics/stickers";
import type { Cutout, Ports } from "@oftmet/use-cases";
import type { SubjectExtractor } from "./createSubjectExtractor";

interface CutoutDependencies extends Pick<Ports, "createId" | "fileStore">, SubjectExtractor {
  skia: SkiaApi;
}

/** Returns a `Cutout` that draws the border around the result of `extractSubject`. */
export function createCutout({
  createId,
  extractSubject,
  fileStore,
  skia,
  waitUntilIdle,
}: CutoutDependencies): Cutout {
  return {
    waitUntilIdle,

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
