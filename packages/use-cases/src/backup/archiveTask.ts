import { type ArchiveControls, createProgressTracker, type ProgressTracker } from "@oftmet/backup";
import { DomainError } from "@oftmet/domain";
import type { FileStore } from "../ports";

/** Stays free, so that the database can still commit. */
const RESERVED_BYTE_COUNT = 20_000_000;

/** Returns how many more bytes must be free to write `byteCount`, or 0 when it fits. */
export async function getSpaceDeficit(fileStore: FileStore, byteCount: number): Promise<number> {
  return Math.max(0, byteCount + RESERVED_BYTE_COUNT - (await fileStore.getFreeByteCount()));
}

export async function assertFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  const deficit = await getSpaceDeficit(fileStore, byteCount);
  if (deficit === 0) return;
  throw new DomainError(
    "notEnoughSpace",
    `writing ${byteCount} bytes needs ${deficit} more free bytes`,
    { megabytes: Math.ceil(deficit / 1_000_000) },
  );
}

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
    if (error instanceof DomainError || (await getSpaceDeficit(fileStore, 0)) === 0) throw error;
    throw new DomainError("storageFull", `the disk filled during the task: ${String(error)}`);
  }
}
