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
