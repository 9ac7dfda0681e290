import { milestoneDefRepository, profileRepository, type SqlExecutor } from "@oftmet/database";
import { type ProfileMerge, selectMergedCover } from "@oftmet/database/queries/profileMerge";
import { selectTakenAtByIndex } from "@oftmet/database/queries/profileStatistics";
import type { MilestoneDef, MilestoneUnlock } from "@oftmet/domain";
import { sortBy, sum } from "es-toolkit";
import type { UseCaseContext } from "../context";
import {
  buildMilestoneStatuses,
  type MilestoneStatus,
  type UnlockSummary,
} from "./buildMilestoneStatuses";
import type { ProfileDetail } from "./getProfileDetail";
import { planProfileMerge } from "./planProfileMerge";

export type ProfileMergePreview = Pick<
  ProfileDetail,
  "id" | "name" | "meetCount" | "cover" | "category" | "milestones"
>;

/** Adds to `storedUnlocks` the thresholds that only the combined sightings reach. */
async function previewMilestones(
  executor: SqlExecutor,
  profileIds: string[],
  definitions: MilestoneDef[],
  storedUnlocks: MilestoneUnlock[],
): Promise<MilestoneStatus[]> {
  const unlocks: UnlockSummary[] = [...storedUnlocks];
  for (const { id, nameEn, nameZh, threshold } of definitions) {
    if (threshold === null || storedUnlocks.some(({ milestoneId }) => milestoneId === id)) continue;
    const unlockedAt = await selectTakenAtByIndex(executor, profileIds, threshold - 1);
    if (unlockedAt) unlocks.push({ id, milestoneId: id, nameEn, nameZh, unlockedAt });
  }
  return buildMilestoneStatuses(definitions, sortBy(unlocks, ["unlockedAt"]));
}

/** Returns the profile that `mergeProfiles` would leave, without writing. */
export function previewProfileMerge(
  { database }: UseCaseContext,
  merge: ProfileMerge,
): Promise<ProfileMergePreview> {
  const { sourceId, targetId } = merge;
  return database.runQuery(async (executor) => {
    const { category, target, unlocks } = await planProfileMerge(executor, merge);
    const definitions = await milestoneDefRepository.listByCategory(executor, category.id);
    const meetCounts = await profileRepository.getMeetCountsById(executor, [sourceId, targetId]);
    const cover = await selectMergedCover(executor, merge);
    const milestones = await previewMilestones(
      executor,
      [sourceId, targetId],
      definitions,
      unlocks,
    );
    const meetCount = sum([...meetCounts.values()]);
    return { id: targetId, name: target.name, category, meetCount, cover, milestones };
  });
}
