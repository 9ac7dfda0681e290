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

/** Returns `storageFull` in place of `error` when less than `RESERVED_BYTE_COUNT` is free. */
export async function classifyWriteError(fileStore: FileStore, error: unknown): Promise<unknown> {
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount >= RESERVED_BYTE_COUNT) return error;
  return new DomainError("storageFull", `freeByteCount is ${freeByteCount}: ${String(error)}`);
}

/** Runs `writeFiles`, and rejects with `storageFull` when it fails on a full disk. */
export async function runWithStorageCheck<Result>(
  fileStore: FileStore,
  writeFiles: () => Promise<Result>,
): Promise<Result> {
  try {
    return await writeFiles();
  } catch (error) {
    throw await classifyWriteError(fileStore, error);
  }
}
