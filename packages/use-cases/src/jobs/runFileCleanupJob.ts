import { pendingFileDeletionRepository } from "@oftmet/database";
import { chunk } from "es-toolkit";
import type { UseCaseContext } from "../context";
import { resolveDocumentUri } from "../files/mediaFiles";

const BATCH_SIZE = 100;

/** Deletes the released files. A path whose deletion fails stays listed for the next run. */
export async function runFileCleanupJob(
  { database, fileStore, reportError }: UseCaseContext,
  signal: AbortSignal,
): Promise<void> {
  const releasedPaths = await database.runQuery((executor) =>
    pendingFileDeletionRepository.listReleasedPaths(executor),
  );

  for (const paths of chunk(releasedPaths, BATCH_SIZE)) {
    if (signal.aborted) return;
    const deletedPaths: string[] = [];
    for (const path of paths) {
      try {
        await fileStore.deleteFile(resolveDocumentUri(fileStore, path));
        deletedPaths.push(path);
      } catch (error) {
        reportError(error);
      }
    }
    await database.runTransaction((executor) =>
      pendingFileDeletionRepository.deleteByPaths(executor, deletedPaths),
    );
  }
}
