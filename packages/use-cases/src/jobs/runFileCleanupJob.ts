import { createYielder } from "@oftmet/backup";
import { pendingFileDeletionRepository } from "@oftmet/database";
import type { UseCaseContext } from "../context";
import { resolveDocumentUri } from "../files/mediaFiles";

/** Returns those of `paths` that were deleted before `signal` aborted. */
async function deleteFiles(
  { fileStore, reportError }: UseCaseContext,
  paths: string[],
  signal: AbortSignal,
): Promise<string[]> {
  const yieldIfDue = createYielder();
  const deletedPaths: string[] = [];
  for (const path of paths) {
    if (signal.aborted) break;
    try {
      await fileStore.deleteFile(resolveDocumentUri(fileStore, path));
      deletedPaths.push(path);
    } catch (error) {
      reportError(error);
    }
    await yieldIfDue();
  }
  return deletedPaths;
}

/** Deletes the released files. A path whose deletion fails stays listed for the next run. */
export async function runFileCleanupJob(
  context: UseCaseContext,
  signal: AbortSignal,
): Promise<void> {
  const { database } = context;
  let previousPath = "";
  while (!signal.aborted) {
    const paths = await database.runQuery((executor) =>
      pendingFileDeletionRepository.listReleasedPaths(executor, previousPath),
    );
    const lastPath = paths.at(-1);
    if (lastPath === undefined) return;

    const deletedPaths = await deleteFiles(context, paths, signal);
    await database.runTransaction((executor) =>
      pendingFileDeletionRepository.deleteByPaths(executor, deletedPaths),
    );
    previousPath = lastPath;
  }
}
