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
import type {
  BilingualName,
  Category,
  LocalDateTime,
  MilestoneDef,
  MilestoneUnlock,
} from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export interface MilestoneStatus extends BilingualName {
  id: string;
  /** Null when the milestone was deleted after it unlocked. */
  definition: MilestoneDef | null;
  /** Null while the milestone is locked. */
  unlockedAt: LocalDateTime | null;
}

export interface ProfileDetail extends ProfileSummary {
  category: Category;
  coverFollowsLatest: boolean;
  /** Unlocked milestones in time order, then locked ones. */
  milestones: MilestoneStatus[];
}

function buildMilestoneStatuses(
  definitions: MilestoneDef[],
  unlocks: MilestoneUnlock[],
): MilestoneStatus[] {
  const unlockedStatuses = unlocks.map((unlock) => {
    const definition = definitions.find(({ id }) => id === unlock.milestoneId) ?? null;
    const { id, nameEn, nameZh, unlockedAt } = unlock;
    return { id, nameEn, nameZh, definition, unlockedAt };
  });
  const lockedStatuses = definitions
    .filter(({ id }) => !unlocks.some((unlock) => unlock.milestoneId === id))
    .map((definition) => {
      const { id, nameEn, nameZh } = definition;
      return { id, nameEn, nameZh, definition, unlockedAt: null };
    });
  return [...unlockedStatuses, ...lockedStatuses];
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
