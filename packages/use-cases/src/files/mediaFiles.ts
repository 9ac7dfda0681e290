import { pendingFileDeletionRepository } from "@oftmet/database";
import type { UseCaseContext } from "../context";

export { resolveDocumentUri } from "@oftmet/backup";

/** Returns a new path relative to the document directory. Media files are never overwritten. */
export function createMediaPath({ createId }: UseCaseContext, extension: "jpg" | "png"): string {
  return `media/${createId()}.${extension}`;
}

/**
 * Runs `callback`, which writes files at `paths` and then commits the rows that reference them.
 * A path that is not referenced when `callback` ends, or the app crashes, is deleted.
 */
export async function runWithNewFiles<Result>(
  { database, jobs, reportError }: UseCaseContext,
  paths: string[],
  callback: () => Promise<Result>,
): Promise<Result> {
  await database.runTransaction((executor) =>
    pendingFileDeletionRepository.insertUnfinishedWrites(executor, paths),
  );
  try {
    return await callback();
  } finally {
    await database
      .runTransaction((executor) =>
        pendingFileDeletionRepository.releaseUnfinishedWrites(executor, paths),
      )
      .catch(reportError);
    jobs.schedule("fileCleanup");
  }
}

/** Deletes `uri` only if it is in the cache directory, so a user's original is safe. Never rejects. */
export async function deleteCacheFile(
  { fileStore, reportError }: UseCaseContext,
  uri: string,
): Promise<void> {
  if (uri.startsWith(fileStore.cacheDirectoryUri))
    await fileStore.deleteFile(uri).catch(reportError);
}
