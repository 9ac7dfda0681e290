import {
  type ArchiveControls,
  collectBackupContents,
  getArchiveByteCount,
  type ProgressTracker,
  writeZipArchive,
} from "@oftmet/backup";
import {
  type FileDescription,
  listFileDescriptions,
} from "@oftmet/database/queries/backupSummaries";
import { sumBy } from "es-toolkit";
import type { UseCaseContext } from "../context";
import { assertFreeSpace, getSpaceDeficit } from "../files/freeSpace";
import { resolveDocumentUri, runWithNewFiles } from "../files/mediaFiles";
import type { FileStore } from "../ports";
import { updatePreferences } from "../settings/updatePreferences";
import {
  ARCHIVE_DIRECTORY,
  createStagingPath,
  formatArchiveName,
  listStoredArchives,
} from "./archiveFiles";
import { runArchiveTask } from "./archiveTask";

export interface BackupExport {
  archiveUri: string;
  missingFileCount: number;
  /** At most `MAX_DESCRIBED_FILE_COUNT` of them. The archive's manifest lists all. */
  missingFiles: FileDescription[];
}

const MAX_DESCRIBED_FILE_COUNT = 10;

async function deleteStoredArchives(fileStore: FileStore, retainedUri?: string): Promise<void> {
  for (const { uri } of await listStoredArchives(fileStore))
    if (uri !== retainedUri) await fileStore.deleteFile(uri);
}

/** Throws, and deletes nothing, when `byteCount` would not fit even without the stored archives. */
async function deleteArchivesIfSpaceIsLow(fileStore: FileStore, byteCount: number): Promise<void> {
  if ((await getSpaceDeficit(fileStore, byteCount)) === 0) return;
  const storedArchives = await listStoredArchives(fileStore);
  const reclaimableByteCount = sumBy(storedArchives, (archive) => archive.byteCount);
  await assertFreeSpace(fileStore, byteCount - reclaimableByteCount);
  await deleteStoredArchives(fileStore);
}

async function writeBackup(
  context: UseCaseContext,
  tracker: ProgressTracker,
): Promise<BackupExport> {
  const { clock, database, fileStore } = context;
  const now = clock.getNow();
  const createdAt = now.toISOString();
  const { sources, missingPaths } = await collectBackupContents(context, createdAt, tracker);
  const missingFiles = await database.runQuery((executor) =>
    listFileDescriptions(executor, missingPaths.slice(0, MAX_DESCRIBED_FILE_COUNT)),
  );
  await deleteArchivesIfSpaceIsLow(fileStore, getArchiveByteCount(sources));

  const archiveUri = resolveDocumentUri(fileStore, ARCHIVE_DIRECTORY + formatArchiveName(now));
  const stagingPath = createStagingPath(context);
  await runWithNewFiles(context, [stagingPath], async () => {
    const stagingUri = resolveDocumentUri(fileStore, stagingPath);
    await writeZipArchive(fileStore, stagingUri, sources, tracker);
    await fileStore.moveFile(stagingUri, archiveUri);
  });
  await deleteStoredArchives(fileStore, archiveUri);
  await updatePreferences(context, { lastBackupAt: createdAt });
  return { archiveUri, missingFileCount: missingPaths.length, missingFiles };
}

/** Resolves to null when cancelled. Suspending the jobs keeps every referenced file in place. */
export function exportBackup(
  context: UseCaseContext,
  controls: ArchiveControls = {},
): Promise<BackupExport | null> {
  return context.jobs.runWhileSuspended(() =>
    runArchiveTask(context.fileStore, controls, (tracker) => writeBackup(context, tracker)),
  );
}
