import {
  categoryRepository,
  fieldDefRepository,
  milestoneDefRepository,
  milestoneUnlockRepository,
} from "@oftmet/database";
import { type MilestoneInput, parseMilestoneInput } from "@oftmet/domain";
import type { UseCaseContext } from "../../context";

export type MilestoneCreation = MilestoneInput & { categoryId: string };

/** Creates a milestone, unlocks it for the profiles that already qualify, and returns its id. */
export function createMilestone(
  { database, createId }: UseCaseContext,
  request: MilestoneCreation,
): Promise<string> {
  return database.runTransaction(async (executor) => {
    const { id: categoryId } = await categoryRepository.getById(executor, request.categoryId);
    const fields = await fieldDefRepository.listByCategory(executor, categoryId);
    const milestone = { ...parseMilestoneInput(request, fields), id: createId(), categoryId };
    await milestoneDefRepository.insert(executor, milestone);
    await milestoneUnlockRepository.relinkByName(executor, milestone);
    await milestoneUnlockRepository.insertDueForCategory(executor, { milestone, createId });
    return milestone.id;
  });
}
