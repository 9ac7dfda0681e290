import {
  fieldDefRepository,
  milestoneDefRepository,
  milestoneUnlockRepository,
} from "@oftmet/database";
import { type MilestoneInput, parseMilestoneInput } from "@oftmet/domain";
import type { UseCaseContext } from "../../context";

export type MilestoneUpdate = MilestoneInput & { milestoneId: string };

/** Applies the trigger to existing profiles. Earned unlocks keep their dates and take the new name. */
export function updateMilestone(
  { database, createId }: UseCaseContext,
  request: MilestoneUpdate,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const { id, categoryId } = await milestoneDefRepository.getById(executor, request.milestoneId);
    const fields = await fieldDefRepository.listByCategory(executor, categoryId);
    const milestone = { ...parseMilestoneInput(request, fields), id, categoryId };
    await milestoneDefRepository.update(executor, milestone);
    await milestoneUnlockRepository.renameByMilestone(executor, milestone);
    await milestoneUnlockRepository.insertDueForCategory(executor, { milestone, createId });
  });
}
