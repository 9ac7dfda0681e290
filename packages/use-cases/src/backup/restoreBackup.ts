import {
  type ArchiveControls,
  extractFiles,
  type ProgressTracker,
  replaceRows,
} from "@oftmet/backup";
import type { UseCaseContext } from "../context";
import { runWithNewFiles } from "../files/mediaFiles";
import { runArchiveTask } from "./archiveTask";
import { discardStagedBackup } from "./discardStagedBackup";
import { planStagedRestore } from "./planStagedRestore";

export interface RestoreRequest extends ArchiveControls {
  /** From `stageBackup`. The file is deleted whatever the outcome. */
  stagedPath: string;
}

export interface RestoreResult {
  sightingCount: number;
}

async function replaceJournal(
  context: UseCaseContext,
  stagedPath: string,
  tracker: ProgressTracker,
): Promise<RestoreResult> {
  const plan = await planStagedRestore(context, stagedPath, tracker);
  await runWithNewFiles(context, [...plan.targetPathsByEntryName.values()].flat(), async () => {
    await extractFiles(context.fileStore, plan, tracker);
    await replaceRows(context, plan, tracker);
  });
  return { sightingCount: plan.manifest.rowCounts.sightings };
}

/** Replaces the whole journal, or nothing. Resolves to null when cancelled. */
export function restoreBackup(
  context: UseCaseContext,
  { stagedPath, ...controls }: RestoreRequest,
): Promise<RestoreResult | null> {
  return context.jobs.runWhileSuspended(async () => {
    try {
      return await runArchiveTask(context.fileStore, controls, (tracker) =>
        replaceJournal(context, stagedPath, tracker),
      );
    } finally {
      await discardStagedBackup(context, stagedPath);
    }
  });
}
