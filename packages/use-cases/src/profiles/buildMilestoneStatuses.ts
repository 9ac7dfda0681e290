import type { BilingualName, LocalDateTime, MilestoneDef, MilestoneUnlock } from "@oftmet/domain";

export interface MilestoneStatus extends BilingualName {
  id: string;
  /** Null when the milestone was deleted after it unlocked. */
  definition: MilestoneDef | null;
  /** Null while the milestone is locked. */
  unlockedAt: LocalDateTime | null;
}

export type UnlockSummary = Omit<MilestoneUnlock, "profileId" | "sightingId">;

/** Lists `unlocks` in their given order, then the `definitions` that are still locked. */
export function buildMilestoneStatuses(
  definitions: MilestoneDef[],
  unlocks: UnlockSummary[],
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
