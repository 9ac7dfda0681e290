import { type DraftGroup, selectDraftGroups } from "@oftmet/database/queries/negativeSummaries";
import type { UseCaseContext } from "../context";

/** Summarizes the drafts of `negativeIds` for a batch save. */
export function listDraftGroups(
  { database }: UseCaseContext,
  negativeIds: string[],
): Promise<DraftGroup[]> {
  return database.runQuery((executor) => selectDraftGroups(executor, negativeIds));
}
