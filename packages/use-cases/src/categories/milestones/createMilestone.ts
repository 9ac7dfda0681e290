import {
  categoryRepository,
  milestoneDefRepository,
  milestoneUnlockRepository,
} from "@oftmet/database";
import { relinkUnlocks } from "@oftmet/database/queries/definitionReferences";
import type { UseCaseContext } from "../../context";
import { type MilestoneInput, parseMilestoneInput } from "./parseMilestoneInput";

export type MilestoneCreation = MilestoneInput & { categoryId: string };

/** Creates a milestone, unlocks it for the profiles that already qualify, and returns its id. */
export function createMilestone(
  { database, createId }: UseCaseContext,
  request: MilestoneCreation,
): Promise<string> {
  return database.runTransaction(async (executor) => {
    const category = await categoryRepository.getById(executor, request.categoryId);
    const milestone = {
      ...(await parseMilestoneInput(executor, category.id, request)),
      id: createId(),
    };
    await milestoneDefRepository.insert(executor, milestone);
    await relinkUnlocks(executor, milestone);
    await milestoneUnlockRepository.insertDue(executor, { milestone, profileId: null, createId });
    return milestone.id;
  });
}
