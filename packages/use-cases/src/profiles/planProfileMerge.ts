import {
  categoryRepository,
  milestoneUnlockRepository,
  profileRepository,
  type SqlExecutor,
} from "@oftmet/database";
import type { ProfileMerge } from "@oftmet/database/queries/profileMerge";
import type { Category, MilestoneUnlock, Profile } from "@oftmet/domain";
import { groupBy, sortBy } from "es-toolkit";
import { assertProfileCategory } from "./resolveProfile";

interface MergePlan {
  category: Category;
  target: Profile;
  /** The stored unlocks of both profiles that the target keeps. */
  unlocks: MilestoneUnlock[];
}

/** A deleted milestone has no id left, so its names identify it. */
function getMilestoneKey({ milestoneId, nameEn, nameZh }: MilestoneUnlock): string {
  return JSON.stringify(milestoneId ?? [nameEn, nameZh]);
}

/** For each milestone, keeps the unlocks of the profile that earned it first. */
function keepEarlierUnlocks(unlocks: MilestoneUnlock[]): MilestoneUnlock[] {
  const groups = Object.values(groupBy(sortBy(unlocks, ["unlockedAt"]), getMilestoneKey));
  return groups.flatMap((group) =>
    group.filter(({ profileId }) => profileId === group[0]?.profileId),
  );
}

/** Validates a merge and reads what both it and its preview need. */
export async function planProfileMerge(
  executor: SqlExecutor,
  { sourceId, targetId }: ProfileMerge,
): Promise<MergePlan> {
  if (sourceId === targetId) throw new Error(`sourceId and targetId are both "${sourceId}"`);
  const target = await profileRepository.getById(executor, targetId);
  const source = await profileRepository.getById(executor, sourceId);
  assertProfileCategory(source, target.categoryId);
  const category = await categoryRepository.getById(executor, target.categoryId);
  const targetUnlocks = await milestoneUnlockRepository.listByProfile(executor, target.id);
  const sourceUnlocks = await milestoneUnlockRepository.listByProfile(executor, source.id);
  const unlocks = keepEarlierUnlocks([...targetUnlocks, ...sourceUnlocks]);
  return {
    category,
    target,
    unlocks: unlocks.map((unlock) => ({ ...unlock, profileId: targetId })),
  };
}
