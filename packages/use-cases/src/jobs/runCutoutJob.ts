import { photoRepository } from "@oftmet/database";
import type { Photo } from "@oftmet/domain";
import { noop } from "es-toolkit";
import type { UseCaseContext } from "../context";
import {
  createMediaPath,
  deleteCacheFile,
  resolveDocumentUri,
  runWithNewFiles,
} from "../files/mediaFiles";
import type { CutoutResult } from "../ports";
import { waitForOutcome } from "../waitForOutcome";

const CUTOUT_TIMEOUT_MS = 10_000;
const MAX_IDLE_WAIT_MS = 60_000;

async function deleteResultFiles(context: UseCaseContext, result: CutoutResult): Promise<void> {
  await deleteCacheFile(context, result.stickerUri);
  await deleteCacheFile(context, result.cutoutUri);
}

/** Does nothing when the row was deleted, or got a manual cutout, after `photo` was read. */
function updatePhotoIfStickerUnchanged(
  { database }: UseCaseContext,
  photo: Photo,
  changes: Partial<Photo>,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const currentPhoto = await photoRepository.findById(executor, photo.id);
    if (currentPhoto?.stickerUri === photo.stickerUri)
      await photoRepository.update(executor, { ...currentPhoto, ...changes });
  });
}

async function storeResult(
  context: UseCaseContext,
  photo: Photo,
  result: CutoutResult,
): Promise<void> {
  const { fileStore, reportError } = context;
  const stickerUri = createMediaPath(context, "png");
  const cutoutUri = createMediaPath(context, "png");
  try {
    await runWithNewFiles(context, [stickerUri, cutoutUri], async () => {
      await fileStore.moveFile(result.stickerUri, resolveDocumentUri(fileStore, stickerUri));
      await fileStore.moveFile(result.cutoutUri, resolveDocumentUri(fileStore, cutoutUri));
      await updatePhotoIfStickerUnchanged(context, photo, {
        stickerUri,
        cutoutUri,
        cutoutState: "done",
      });
    });
  } catch (error) {
    reportError(error);
    await deleteResultFiles(context, result);
    await updatePhotoIfStickerUnchanged(context, photo, { cutoutState: "failed" });
  }
}

async function cutOutPhoto(
  context: UseCaseContext,
  photo: Photo,
  signal: AbortSignal,
): Promise<void> {
  const request = context.cutout.run(resolveDocumentUri(context.fileStore, photo.fileUri));
  const outcome = await waitForOutcome(request, { timeoutMs: CUTOUT_TIMEOUT_MS, signal });
  if (outcome.status === "resolved") return storeResult(context, photo, outcome.value);

  // The request cannot be cancelled, so it can still write its files.
  request.then((lateResult) => deleteResultFiles(context, lateResult), noop);
  if (outcome.status === "aborted") return;
  await updatePhotoIfStickerUnchanged(context, photo, { cutoutState: outcome.status });
  // The next photo's timeout must not elapse while it queues behind this request.
  await waitForOutcome(context.cutout.waitUntilIdle(), { timeoutMs: MAX_IDLE_WAIT_MS, signal });
}

/** Cuts out the pending photos one at a time. An abort leaves the current photo pending. */
export async function runCutoutJob(context: UseCaseContext, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const photo = await context.database.runQuery((executor) =>
      photoRepository.findNextPendingCutout(executor),
    );
    if (!photo || signal.aborted) return;
    await cutOutPhoto(context, photo, signal);
  }
}
