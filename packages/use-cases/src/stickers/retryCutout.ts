import { photoRepository } from "@oftmet/database";
import { CUTOUT_PRIORITY, DomainError } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import { resolveDocumentUri } from "../files/mediaFiles";

/** Queues the photo ahead of any backlog. Its sticker stays until a new one replaces it. */
export async function retryCutout(
  { database, fileStore }: UseCaseContext,
  photoId: string,
): Promise<void> {
  const { fileUri } = await database.runQuery((executor) =>
    photoRepository.getById(executor, photoId),
  );
  if ((await fileStore.getFileSize(resolveDocumentUri(fileStore, fileUri))) === null)
    throw new DomainError("photoMissing", `photoId "${photoId}" has no file at "${fileUri}"`);

  await database.runTransaction(async (executor) => {
    const photo = await photoRepository.getById(executor, photoId);
    await photoRepository.update(executor, {
      ...photo,
      cutoutState: "pending",
      cutoutPriority: CUTOUT_PRIORITY.interactive,
    });
  });
}
