import {
  type LocalDateTime,
  type MilestoneDef,
  type MilestoneUnlock,
  milestoneUnlockSchema,
} from "@oftmet/domain";
import type { SqlExecutor } from "../connection";
import { createRepository } from "./createRepository";

type DueUnlock = Pick<MilestoneUnlock, "profileId" | "sightingId" | "unlockedAt">;

interface UnlockEvaluation {
  milestone: MilestoneDef;
  createId: () => string;
}

const repository = createRepository<MilestoneUnlock>({
  tableName: "milestone_unlocks",
  schema: milestoneUnlockSchema,
});

/** Selects the id of the sighting of `profile` that satisfies the trigger parameter ?3. */
const QUALIFYING_SIGHTING_SQL = {
  meetCount: `SELECT id FROM sightings WHERE profileId = profile.id AND profile.meetCount >= ?3
    ORDER BY takenAt, id LIMIT 1 OFFSET ?3 - 1`,
  fieldTrue: `SELECT sightingId FROM sighting_values INDEXED BY true_values_by_profile
    WHERE profileId = profile.id AND fieldId = ?3 AND value = 1 ORDER BY takenAt, sightingId LIMIT 1`,
};

/** The profiles to evaluate, as a condition on `profile` with its parameter ?1. */
interface ProfileScope {
  sql: string;
  parameter: string;
}

/** Inserts and returns the unlocks of `milestone` that are earned but not yet stored. */
async function insertDueUnlocks(
  executor: SqlExecutor,
  { milestone, createId }: UnlockEvaluation,
  scope: ProfileScope,
): Promise<MilestoneUnlock[]> {
  const dueUnlocks = await executor.selectRows<DueUnlock>(
    `SELECT profile.id AS profileId, sighting.id AS sightingId, sighting.takenAt AS unlockedAt
     FROM profiles profile
     CROSS JOIN sightings sighting
       ON sighting.id = (${QUALIFYING_SIGHTING_SQL[milestone.triggerType]})
     WHERE ${scope.sql} AND NOT EXISTS (
       SELECT 1 FROM milestone_unlocks WHERE profileId = profile.id AND milestoneId = ?2)`,
    [
      scope.parameter,
      milestone.id,
      milestone.triggerType === "meetCount" ? milestone.threshold : milestone.fieldId,
    ],
  );
  const { id: milestoneId, nameEn, nameZh } = milestone;
  const unlocks = dueUnlocks.map((dueUnlock) => ({
    ...dueUnlock,
    id: createId(),
    milestoneId,
    nameEn,
    nameZh,
  }));
  await repository.insertMany(executor, unlocks);
  return unlocks;
}

export const milestoneUnlockRepository = {
  ...repository,

  listByProfile(executor: SqlExecutor, profileId: string): Promise<MilestoneUnlock[]> {
    return repository.list(executor, "WHERE profileId = ? ORDER BY unlockedAt, rowid", [profileId]);
  },

  deleteByProfile(executor: SqlExecutor, profileId: string): Promise<void> {
    return executor.runStatement("DELETE FROM milestone_unlocks WHERE profileId = ?", [profileId]);
  },

  insertDueForProfiles(
    executor: SqlExecutor,
    evaluation: UnlockEvaluation,
    profileIds: string[],
  ): Promise<MilestoneUnlock[]> {
    return insertDueUnlocks(executor, evaluation, {
      sql: "profile.id IN (SELECT value FROM json_each(?1))",
      parameter: JSON.stringify(profileIds),
    });
  },

  /** Evaluates every profile of the milestone's category. */
  insertDueForCategory(
    executor: SqlExecutor,
    evaluation: UnlockEvaluation,
  ): Promise<MilestoneUnlock[]> {
    return insertDueUnlocks(executor, evaluation, {
      sql: "profile.categoryId = ?1",
      parameter: evaluation.milestone.categoryId,
    });
  },

  updateUnlockedAt(
    executor: SqlExecutor,
    sightingId: string,
    unlockedAt: LocalDateTime,
  ): Promise<void> {
    return executor.runStatement(
      "UPDATE milestone_unlocks SET unlockedAt = ? WHERE sightingId = ?",
      [unlockedAt, sightingId],
    );
  },

  renameByMilestone(executor: SqlExecutor, { id, nameEn, nameZh }: MilestoneDef): Promise<void> {
    return executor.runStatement(
      `UPDATE milestone_unlocks SET nameEn = ?2, nameZh = ?3
       WHERE milestoneId = ?1 AND (nameEn, nameZh) != (?2, ?3)`,
      [id, nameEn, nameZh],
    );
  },

  /** Links the unlocks of a deleted milestone to a new one of the same name and category. */
  relinkByName(
    executor: SqlExecutor,
    { id, categoryId, nameEn, nameZh }: MilestoneDef,
  ): Promise<void> {
    return executor.runStatement(
      `UPDATE OR IGNORE milestone_unlocks SET milestoneId = ?
       WHERE milestoneId IS NULL AND (nameEn = nullif(?, '') OR nameZh = nullif(?, ''))
         AND (SELECT categoryId FROM profiles WHERE id = profileId) = ?`,
      [id, nameEn, nameZh, categoryId],
    );
  },
};
