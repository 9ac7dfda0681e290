import {
  categoryRepository,
  milestoneDefRepository,
  milestoneUnlockRepository,
  profileRepository,
} from "@oftmet/database";
import {
  type ProfileSummary,
  selectProfileSummary,
} from "@oftmet/database/queries/profileSummaries";
import type { Category } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import { buildMilestoneStatuses, type MilestoneStatus } from "./buildMilestoneStatuses";

export interface ProfileDetail extends ProfileSummary {
  category: Category;
  coverFollowsLatest: boolean;
  /** Unlocked milestones in time order, then locked ones. */
  milestones: MilestoneStatus[];
}

export function getProfileDetail(
  { database }: UseCaseContext,
  profileId: string,
): Promise<ProfileDetail> {
  return database.runQuery(async (executor) => {
    const { categoryId, coverFollowsLatest } = await profileRepository.getById(executor, profileId);
    const summary = await selectProfileSummary(executor, profileId);
    const category = await categoryRepository.getById(executor, categoryId);
    const definitions = await milestoneDefRepository.listByCategory(executor, categoryId);
    const unlocks = await milestoneUnlockRepository.listByProfile(executor, profileId);
    return {
      ...summary,
      category,
      coverFollowsLatest,
      milestones: buildMilestoneStatuses(definitions, unlocks),
    };
  });
}
