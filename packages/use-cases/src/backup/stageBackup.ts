import type { ArchiveControls } from "@oftmet/backup";
import { pendingFileDeletionRepository } from "@oftmet/database";
import { DomainError } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import { assertFreeSpace } from "../files/freeSpace";
import { deleteCacheFile, resolveDocumentUri } from "../files/mediaFiles";
import { createStagingPath } from "./archiveFiles";
import { runArchiveTask } from "./archiveTask";
import { discardStagedBackup } from "./discardStagedBackup";
import { countJournalRows, type JournalCounts } from "./journalCounts";
import { planStagedRestore } from "./planStagedRestore";

export interface StagingRequest extends ArchiveControls {
  /** A picker's copy in the cache directory is deleted afterwards. Any other file is only read. */
  sourceUri: string;
}

export interface StagedBackup {
  /** For `restoreBackup` or `discardStagedBackup`. Otherwise the next launch deletes the file. */
  stagedPath: string;
  createdAt: string;
  backupCounts: JournalCounts;
  currentCounts: JournalCounts;
  missingFileCount: number;
}

/** A picked URI can be temporary or unseekable, so the archive is read from a copy. */
async function copyToStaging(
  { database, fileStore }: UseCaseContext,
  sourceUri: string,
  stagedPath: string,
): Promise<void> {
  function throwUnreadableFile(error: unknown): never {
    throw new DomainError("unreadableFile", `reading "${sourceUri}" failed: ${String(error)}`);
  }

  const byteCount = await fileStore.getFileSize(sourceUri).catch(throwUnreadableFile);
  await assertFreeSpace(fileStore, byteCount ?? 0);
  await database.runTransaction((executor) =>
    pendingFileDeletionRepository.insertUnfinishedWrites(executor, [stagedPath]),
  );
  try {
    await fileStore.copyFile(sourceUri, resolveDocumentUri(fileStore, stagedPath));
  } catch (error) {
    // A document provider need not report a size, so the copy can still fill the disk.
    await assertFreeSpace(fileStore, 0);
    throwUnreadableFile(error);
  }
}

/** Copies and validates a picked archive, without changing the journal. Null when cancelled. */
export async function stageBackup(
  context: UseCaseContext,
  { sourceUri, ...controls }: StagingRequest,
): Promise<StagedBackup | null> {
  const stagedPath = createStagingPath(context);
  let stagedBackup: StagedBackup | null = null;
  try {
    stagedBackup = await runArchiveTask(context.fileStore, controls, async (tracker) => {
      await copyToStaging(context, sourceUri, stagedPath);
      const { manifest, missingFileCount } = await planStagedRestore(context, stagedPath, tracker);
      return {
        stagedPath,
        createdAt: manifest.createdAt,
        backupCounts: manifest.rowCounts,
        currentCounts: await context.database.runQuery(countJournalRows),
        missingFileCount,
      };
    });
    return stagedBackup;
  } finally {
    if (!stagedBackup) await discardStagedBackup(context, stagedPath);
    await deleteCacheFile(context, sourceUri);
  }
}
