import {
  milestoneUnlockRepository,
  negativeRepository,
  profileRepository,
  sightingRepository,
} from "@oftmet/database";
import type { ProfileMerge } from "@oftmet/database/queries/profileMerge";
import { type Achievement, trackAchievements } from "../achievements/trackAchievements";
import type { UseCaseContext } from "../context";
import { planProfileMerge } from "./planProfileMerge";

/** Moves the sightings, unlocks and drafts of the source to the target, and deletes the source. */
export function mergeProfiles(
  context: UseCaseContext,
  merge: ProfileMerge,
): Promise<Achievement[]> {
  const { sourceId, targetId } = merge;
  return context.database.runTransaction(async (executor) => {
    const { category, target, unlocks } = await planProfileMerge(executor, merge);
    return trackAchievements(context, executor, { category, profiles: [target] }, async () => {
      await sightingRepository.replaceReference(executor, "profileId", sourceId, targetId);
      await negativeRepository.replaceDraftProfile(executor, sourceId, {
        kind: "existing",
        profileId: targetId,
      });
      await profileRepository.deleteByIds(executor, [sourceId]);
      await milestoneUnlockRepository.deleteByProfile(executor, targetId);
      await milestoneUnlockRepository.insertMany(executor, unlocks);
    });
  });
}
