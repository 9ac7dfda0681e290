import { type ArchiveControls, createProgressTracker, type ProgressTracker } from "@oftmet/backup";
import { DomainError } from "@oftmet/domain";
import { classifyWriteError } from "../files/freeSpace";
import type { FileStore } from "../ports";

/** Resolves to null when `controls.signal` stops `task`. A failure on a full disk is `storageFull`. */
export async function runArchiveTask<Result>(
  fileStore: FileStore,
  controls: ArchiveControls,
  task: (tracker: ProgressTracker) => Promise<Result>,
): Promise<Result | null> {
  try {
    return await task(createProgressTracker(controls));
  } catch (error) {
    if (controls.signal?.aborted) return null;
    if (error instanceof DomainError) throw error;
    throw await classifyWriteError(fileStore, error);
  }
}
