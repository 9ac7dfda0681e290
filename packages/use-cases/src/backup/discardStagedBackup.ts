import { pendingFileDeletionRepository } from "@oftmet/database";
import type { UseCaseContext } from "../context";

/** Deletes the copy that `stageBackup` made. Never rejects, since the next launch retries. */
export async function discardStagedBackup(
  { database, jobs, reportError }: UseCaseContext,
  stagedPath: string,
): Promise<void> {
  await database
    .runTransaction((executor) =>
      pendingFileDeletionRepository.releaseUnfinishedWrites(executor, [stagedPath]),
    )
    .catch(reportError);
  jobs.schedule("fileCleanup");
}
