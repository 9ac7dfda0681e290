import {
  fieldOptionRepository,
  milestoneDefRepository,
  milestoneUnlockRepository,
  profileRepository,
  type SqlExecutor,
} from "@oftmet/database";
import {
  type Category,
  type FieldOption,
  getLevel,
  type MilestoneDef,
  type MilestoneUnlock,
  type Profile,
} from "@oftmet/domain";
import { difference } from "es-toolkit";
import type { UseCaseContext } from "../context";

export type Achievement =
  | { kind: "milestone"; profileName: string; milestone: MilestoneDef }
  | { kind: "level"; profileName: string; level: number }
  | { kind: "slot"; option: FieldOption }
  | { kind: "completeSet"; category: Category };

/** The category, and the profiles in it, that can gain sightings. */
interface AchievementScope {
  category: Category;
  profiles: Profile[];
}

async function trackProfileAchievements(
  { createId }: UseCaseContext,
  executor: SqlExecutor,
  { category, profiles }: AchievementScope,
  writeSightings: () => Promise<void>,
): Promise<Achievement[]> {
  const profileIds = profiles.map(({ id }) => id);
  const initialMeetCounts = await profileRepository.getMeetCountsById(executor, profileIds);
  await writeSightings();
  const meetCounts = await profileRepository.getMeetCountsById(executor, profileIds);

  const milestones = await milestoneDefRepository.listByCategory(executor, category.id);
  const unlocks: MilestoneUnlock[] = [];
  for (const milestone of milestones) {
    const evaluation = { milestone, createId };
    unlocks.push(
      ...(await milestoneUnlockRepository.insertDueForProfiles(executor, evaluation, profileIds)),
    );
  }

  const achievements: Achievement[] = [];
  for (const { id, name: profileName } of profiles) {
    for (const milestone of milestones) {
      if (unlocks.some((unlock) => unlock.profileId === id && unlock.milestoneId === milestone.id))
        achievements.push({ kind: "milestone", profileName, milestone });
    }
    const level = getLevel(meetCounts.get(id) ?? 0);
    if (level > getLevel(initialMeetCounts.get(id) ?? 0))
      achievements.push({ kind: "level", profileName, level });
  }
  return achievements;
}

async function trackSetAchievements(
  executor: SqlExecutor,
  category: Category,
  writeSightings: () => Promise<void>,
): Promise<Achievement[]> {
  const initialOptionIds = await fieldOptionRepository.listUnfilledIds(executor, category.id);
  await writeSightings();
  const remainingOptionIds = await fieldOptionRepository.listUnfilledIds(executor, category.id);

  const achievements: Achievement[] = [];
  for (const optionId of difference(initialOptionIds, remainingOptionIds)) {
    achievements.push({
      kind: "slot",
      option: await fieldOptionRepository.getById(executor, optionId),
    });
  }
  if (achievements.length > 0 && remainingOptionIds.length === 0)
    achievements.push({ kind: "completeSet", category });
  return achievements;
}

/** Runs `writeSightings`, evaluates the milestones of `scope`, and returns what the write earned. */
export function trackAchievements(
  context: UseCaseContext,
  executor: SqlExecutor,
  scope: AchievementScope,
  writeSightings: () => Promise<void>,
): Promise<Achievement[]> {
  return scope.category.mode === "bond"
    ? trackProfileAchievements(context, executor, scope, writeSightings)
    : trackSetAchievements(executor, scope.category, writeSightings);
}
