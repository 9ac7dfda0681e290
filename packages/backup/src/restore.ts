import { negativeRepository, settingsRepository, type Database } from "@oftmet/database";
import { deleteAllRows } from "@oftmet/database/queries/journalRows";
import { DomainError } from "@oftmet/domain";
import { chunk, sum } from "es-toolkit";
import { type ArchiveFileStore, runWithOpenFile } from "./files";
import type { RestorePlan } from "./planRestore";
import type { ProgressTracker } from "./progress";
import { visitZipEntries, type ZipEntry } from "./zipReader";

const ROWS_PER_BATCH = 250;

async function extractEntry(
  fileStore: ArchiveFileStore,
  entry: ZipEntry,
  targetPath: string,
  tracker: ProgressTracker,
): Promise<void> {
  const targetUri = fileStore.documentDirectoryUri + targetPath;
  await runWithOpenFile(await fileStore.openForWriting(targetUri), (file) =>
    entry.readChunks(async (bytes) => {
      await file.appendBytes(bytes);
      await tracker.addCompletedUnits(bytes.length);
    }),
  );
}

/** Writes the entries that the rows of `plan` reference to their new paths, and no others. */
export async function extractFiles(
  fileStore: ArchiveFileStore,
  plan: RestorePlan,
  tracker: ProgressTracker,
): Promise<void> {
  tracker.startPhase("copyingFiles", plan.mediaByteCount);
  await runWithOpenFile(await fileStore.openForReading(plan.archiveUri), (file) =>
    visitZipEntries(file, async (entry) => {
      for (const targetPath of plan.targetPathsByEntryName.get(entry.name) ?? [])
        await extractEntry(fileStore, entry, targetPath, tracker);
      await tracker.yieldToEventLoop();
    }),
  );
}

/** Replaces every row and setting in one transaction. */
export async function replaceRows(
  database: Database,
  { manifest: { createdAt, rowCounts, settings }, tables }: RestorePlan,
  tracker: ProgressTracker,
): Promise<void> {
  tracker.startPhase("writingRows", sum(Object.values(rowCounts)));
  try {
    await database.runTransaction(async (executor) => {
      await deleteAllRows(executor);
      for (const { repository, rows } of tables) {
        for (const batch of chunk(rows, ROWS_PER_BATCH)) {
          await repository.insertMany(executor, batch);
          await tracker.addCompletedUnits(batch.length);
        }
      }
      await negativeRepository.clearLocatingFlags(executor);
      await settingsRepository.setThemeSettings(executor, settings.theme);
      // This archive is the latest backup of the journal that it restores.
      await settingsRepository.updatePreferences(executor, {
        ...settings.preferences,
        lastBackupAt: createdAt,
      });
    });
  } catch (error) {
    // SQLite is what detects a repeated id or a reference to a missing row.
    if (!String(error).includes("constraint failed")) throw error;
    throw new DomainError("backupDamaged", `the dump is inconsistent: ${String(error)}`);
  }
}
