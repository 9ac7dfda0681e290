import { settingsRepository } from "@oftmet/database";
import { countSightingsCreatedAfter } from "@oftmet/database/queries/backupSummaries";
import type { UseCaseContext } from "../context";
import { listStoredArchives, type StoredArchive } from "./archiveFiles";
import { countJournalRows, type JournalCounts } from "./journalCounts";

export interface BackupStatus {
  lastBackupAt: string | null;
  /** Sightings created after `lastBackupAt`. */
  newSightingCount: number;
  counts: JournalCounts;
  /** The newest export, while it is on this phone. */
  storedArchive: StoredArchive | null;
}

export async function getBackupStatus({
  database,
  fileStore,
}: UseCaseContext): Promise<BackupStatus> {
  const storedArchives = await listStoredArchives(fileStore);
  return database.runQuery(async (executor) => {
    const { lastBackupAt } = await settingsRepository.getPreferences(executor);
    return {
      lastBackupAt,
      newSightingCount: await countSightingsCreatedAfter(executor, lastBackupAt),
      counts: await countJournalRows(executor),
      storedArchive: storedArchives.at(-1) ?? null,
    };
  });
}
