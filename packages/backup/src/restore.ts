import {
  negativeRepository,
  settingsRepository,
  type Database,
  type SqlExecutor,
} from "@oftmet/database";
import { deleteAllRows } from "@oftmet/database/queries/journalRows";
import { DomainError } from "@oftmet/domain";
import { chunk, sumBy } from "es-toolkit";
import { isTableEntry } from "./archiveIndex";
import { readRows } from "./dumpReader";
import {
  type ArchiveFileStore,
  type RandomAccessFile,
  resolveDocumentUri,
  runWithOpenFile,
} from "./files";
import { DUMP_TABLES, type DumpRow, FILE_COLUMNS } from "./format";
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
  const targetUri = resolveDocumentUri(fileStore, targetPath);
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

/** Unlike `readArchiveIndex`, keeps nothing per media entry. */
async function findTableEntries(
  file: RandomAccessFile,
  tracker: ProgressTracker,
): Promise<Map<string, ZipEntry>> {
  const tableEntries = new Map<string, ZipEntry>();
  await visitZipEntries(file, (entry) => {
    if (isTableEntry(entry)) tableEntries.set(entry.name, entry);
    return tracker.yieldToEventLoop();
  });
  return tableEntries;
}

/** Replaces each file reference of `row` with the next of `targetPaths`. */
function assignTargetPaths(row: DumpRow, targetPaths: Iterator<string, undefined>): void {
  for (const column of FILE_COLUMNS)
    if (typeof row[column] === "string") row[column] = targetPaths.next().value;
}

async function insertRows(
  executor: SqlExecutor,
  file: RandomAccessFile,
  plan: RestorePlan,
  tracker: ProgressTracker,
): Promise<void> {
  const tableEntries = await findTableEntries(file, tracker);
  const tableByteCount = sumBy([...tableEntries.values()], ({ byteCount }) => byteCount);
  tracker.startPhase("writingRows", tableByteCount);

  const targetPaths = plan.targetPaths.values();
  for (const table of DUMP_TABLES) {
    const entry = tableEntries.get(plan.rootPrefix + table.entryName);
    if (!entry) continue;
    await readRows(entry, table, tracker, async (rows) => {
      for (const row of rows) assignTargetPaths(row, targetPaths);
      for (const batch of chunk(rows, ROWS_PER_BATCH))
        await table.repository.insertMany(executor, batch);
    });
  }
}

/** Replaces every row and setting in one transaction. */
export async function replaceRows(
  { database, fileStore }: { database: Database; fileStore: ArchiveFileStore },
  plan: RestorePlan,
  tracker: ProgressTracker,
): Promise<void> {
  const { createdAt, settings } = plan.manifest;
  try {
    await database.runTransaction(async (executor) => {
      await deleteAllRows(executor);
      await runWithOpenFile(await fileStore.openForReading(plan.archiveUri), (file) =>
        insertRows(executor, file, plan, tracker),
      );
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
