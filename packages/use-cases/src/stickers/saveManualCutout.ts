import { photoRepository } from "@oftmet/database";
import type { UseCaseContext } from "../context";
import { runWithStorageCheck } from "../files/freeSpace";
import { createMediaPath, resolveDocumentUri, runWithNewFiles } from "../files/mediaFiles";

export interface ManualCutout {
  photoId: string;
  /** A PNG of the subject with its border. */
  stickerBytes: Uint8Array;
  /** A PNG of the subject alone. */
  cutoutBytes: Uint8Array;
}

/** Replaces the photo's sticker. An automatic cutout that is queued or running is discarded. */
export function saveManualCutout(
  context: UseCaseContext,
  { photoId, stickerBytes, cutoutBytes }: ManualCutout,
): Promise<void> {
  const { database, fileStore } = context;
  const stickerUri = createMediaPath(context, "png");
  const cutoutUri = createMediaPath(context, "png");

  async function storeCutout(): Promise<void> {
    await fileStore.writeBytes(resolveDocumentUri(fileStore, stickerUri), stickerBytes);
    await fileStore.writeBytes(resolveDocumentUri(fileStore, cutoutUri), cutoutBytes);
    await database.runTransaction(async (executor) => {
      const photo = await photoRepository.getById(executor, photoId);
      await photoRepository.update(executor, {
        ...photo,
        stickerUri,
        cutoutUri,
        cutoutState: "done",
      });
    });
  }

  return runWithStorageCheck(fileStore, () =>
    runWithNewFiles(context, [stickerUri, cutoutUri], storeCutout),
  );
}
