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
  const initialLevels = new Map<Profile, number>();
  for (const profile of profiles) {
    initialLevels.set(
      profile,
      getLevel(await profileRepository.getMeetCount(executor, profile.id)),
    );
  }
  await writeSightings();

  const achievements: Achievement[] = [];
  const milestones = await milestoneDefRepository.listByCategory(executor, category.id);
  for (const [{ id: profileId, name: profileName }, initialLevel] of initialLevels) {
    for (const milestone of milestones) {
      const unlocks = await milestoneUnlockRepository.insertDue(executor, {
        milestone,
        profileId,
        createId,
      });
      if (unlocks.length > 0) achievements.push({ kind: "milestone", profileName, milestone });
    }
    const level = getLevel(await profileRepository.getMeetCount(executor, profileId));
    if (level > initialLevel) achievements.push({ kind: "level", profileName, level });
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
