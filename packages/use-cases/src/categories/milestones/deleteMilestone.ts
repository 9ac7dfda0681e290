import { milestoneDefRepository } from "@oftmet/database";
import type { UseCaseContext } from "../../context";

/** Earned unlocks keep their names and dates. */
export function deleteMilestone({ database }: UseCaseContext, milestoneId: string): Promise<void> {
  return database.runTransaction((executor) =>
    milestoneDefRepository.deleteByIds(executor, [milestoneId]),
  );
}
