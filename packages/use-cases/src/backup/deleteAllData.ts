import { createYielder } from "@oftmet/backup";
import { settingsRepository, type SqlExecutor } from "@oftmet/database";
import { compactDatabase, deleteAllRows } from "@oftmet/database/queries/journalRows";
import { DomainError } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import { deleteCacheFile, resolveDocumentUri } from "../files/mediaFiles";
import { runFileCleanupJob } from "../jobs/runFileCleanupJob";
import { seedJournal } from "../seed/seedJournal";
import { ARCHIVE_DIRECTORY, STAGING_DIRECTORY } from "./archiveFiles";

async function deleteFiles(
  uris: string[],
  deleteFile: (uri: string) => Promise<void>,
): Promise<void> {
  const yieldIfDue = createYielder();
  for (const uri of uris) {
    await deleteFile(uri);
    await yieldIfDue();
  }
}

async function clearDirectory({ fileStore }: UseCaseContext, path: string): Promise<void> {
  const uris = await fileStore.listFiles(resolveDocumentUri(fileStore, path));
  await deleteFiles(uris, fileStore.deleteFile);
}

/** The system also keeps files here, so one that cannot be deleted does not stop the deletion. */
async function clearCacheDirectory(context: UseCaseContext): Promise<void> {
  const uris = await context.fileStore.listFiles(context.fileStore.cacheDirectoryUri);
  await deleteFiles(uris, (uri) => deleteCacheFile(context, uri));
}

async function resetRows(executor: SqlExecutor): Promise<void> {
  const { language } = await settingsRepository.getThemeSettings(executor);
  await deleteAllRows(executor);
  await seedJournal(executor, language);
}

async function purgeDeletedData(context: UseCaseContext): Promise<void> {
  try {
    await context.database.runQuery(compactDatabase);
    await runFileCleanupJob(context, context.closeSignal);
    // What remains was referenced by no row.
    await clearDirectory(context, "media/");
  } catch (error) {
    context.reportError(error);
    throw new DomainError("deletionIncomplete", `purging deleted data failed: ${String(error)}`);
  }
}

/**
 * Returns the journal to a fresh install in its current language. Caches and archives are deleted
 * first, so after a crash either the journal is whole or the next launch deletes the rest.
 */
export function deleteAllData(context: UseCaseContext): Promise<void> {
  return context.jobs.runWhileSuspended(async () => {
    await clearCacheDirectory(context);
    await clearDirectory(context, STAGING_DIRECTORY);
    await clearDirectory(context, ARCHIVE_DIRECTORY);
    await context.database.runTransaction(resetRows);
    await purgeDeletedData(context);
  });
}
