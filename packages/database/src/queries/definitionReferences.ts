// Statements on the sightings, drafts and unlocks that refer to a category, field or milestone.
import type { MilestoneDef } from "@oftmet/domain";
import { selectCount, type SqlExecutor } from "../connection";

/** Includes values in drafts, and values hidden on a sighting that moved to another category. */
export async function selectHasFieldValues(
  executor: SqlExecutor,
  fieldId: string,
): Promise<boolean> {
  const matchCount = await selectCount(
    executor,
    `SELECT 1 FROM sighting_values WHERE fieldId = ?1
     UNION ALL SELECT 1 FROM hidden_values WHERE fieldId = ?1
     UNION ALL SELECT 1 FROM negatives, json_each(draft, '$.values') entry
       WHERE entry.key = ?1 AND entry.value != ''
     LIMIT 1`,
    [fieldId],
  );
  return matchCount > 0;
}

/** Deletes table by table, because one cascade through all their indexes overflows the page cache. */
export async function deleteCategorySightings(
  executor: SqlExecutor,
  categoryId: string,
): Promise<void> {
  for (const tableName of ["sighting_values", "photos"]) {
    await executor.runStatement(
      `DELETE FROM ${tableName} WHERE sightingId IN (SELECT id FROM sightings WHERE categoryId = ?)`,
      [categoryId],
    );
  }
  await executor.runStatement("DELETE FROM sightings WHERE categoryId = ?", [categoryId]);
}

export function clearCategoryFromDrafts(executor: SqlExecutor, categoryId: string): Promise<void> {
  return executor.runStatement(
    `UPDATE negatives
     SET draft = json_set(draft, '$.categoryId', NULL, '$.profile', json_object('kind', 'none'))
     WHERE draft ->> '$.categoryId' = ?`,
    [categoryId],
  );
}

export function renameUnlocks(
  executor: SqlExecutor,
  { id, nameEn, nameZh }: MilestoneDef,
): Promise<void> {
  return executor.runStatement(
    `UPDATE milestone_unlocks SET nameEn = ?2, nameZh = ?3
     WHERE milestoneId = ?1 AND (nameEn, nameZh) != (?2, ?3)`,
    [id, nameEn, nameZh],
  );
}

/** Links the unlocks of a deleted milestone to a new one of the same name and category. */
export function relinkUnlocks(
  executor: SqlExecutor,
  { id, categoryId, nameEn, nameZh }: MilestoneDef,
): Promise<void> {
  return executor.runStatement(
    `UPDATE OR IGNORE milestone_unlocks SET milestoneId = ?
     WHERE milestoneId IS NULL AND (nameEn = nullif(?, '') OR nameZh = nullif(?, ''))
       AND (SELECT categoryId FROM profiles WHERE id = profileId) = ?`,
    [id, nameEn, nameZh, categoryId],
  );
}
