import {
  type Database,
  negativeRepository,
  openDatabase,
  pendingFileDeletionRepository,
  settingsRepository,
  type SqlExecutor,
} from "@oftmet/database";
import { getDefaultLanguage } from "@oftmet/domain";
import { bindUseCases, type UseCases } from "./bindUseCases";
import type { UseCaseContext } from "./context";
import { createJobRunner } from "./jobs/createJobRunner";
import { runCutoutJob } from "./jobs/runCutoutJob";
import { runFileCleanupJob } from "./jobs/runFileCleanupJob";
import { runGeocodingJob } from "./jobs/runGeocodingJob";
import type { Ports } from "./ports";
import { seedJournal } from "./seed/seedJournal";

export interface Journal {
  useCases: UseCases;
  subscribeToChanges: Database["subscribeToChanges"];
  /** Resolves when no background job is running. */
  waitUntilIdle(): Promise<void>;
  close(): Promise<void>;
}

async function prepareLaunch(executor: SqlExecutor, localeTag: string): Promise<void> {
  if (!(await settingsRepository.hasThemeSettings(executor))) {
    await seedJournal(executor, getDefaultLanguage(localeTag));
  }
  await pendingFileDeletionRepository.releaseAllUnfinishedWrites(executor);
  await negativeRepository.clearLocatingFlags(executor);
}

/** Schedules every job, and again whenever a commit can have added work for it. */
function startJobs({ database, jobs }: UseCaseContext): void {
  database.subscribeToChanges((changes) => {
    const tableNames = new Set(changes.map((change) => change.tableName));
    if (tableNames.has("photos") || tableNames.has("negatives")) jobs.schedule("fileCleanup");
    if (tableNames.has("photos")) jobs.schedule("cutout");
    if (tableNames.has("places")) jobs.schedule("geocoding");
  });
  jobs.schedule("fileCleanup");
  jobs.schedule("cutout");
  jobs.schedule("geocoding");
}

/** Opens and migrates the database, seeds it on the first launch, and resumes the background jobs. */
export async function openJournal(ports: Ports): Promise<Journal> {
  const database = await openDatabase(await ports.openSqlConnection());
  try {
    await database.runTransaction((executor) => prepareLaunch(executor, ports.getLocaleTag()));
  } catch (error) {
    await database.close();
    throw error;
  }

  const closeController = new AbortController();
  const jobs: UseCaseContext["jobs"] = createJobRunner(
    {
      cutout: (signal) => runCutoutJob(context, signal),
      fileCleanup: (signal) => runFileCleanupJob(context, signal),
      geocoding: (signal) => runGeocodingJob(context, signal),
    },
    ports.reportError,
  );
  const context: UseCaseContext = {
    ...ports,
    database,
    jobs,
    geocodingState: { claimedKeys: new Set(), attemptCounts: new Map() },
    closeSignal: closeController.signal,
  };
  startJobs(context);

  return {
    useCases: bindUseCases(context),
    subscribeToChanges: (listener) => database.subscribeToChanges(listener),
    waitUntilIdle: () => jobs.waitUntilIdle(),
    async close() {
      closeController.abort();
      await jobs.stop();
      await database.close();
    },
  };
}
