import { selectRow, type SqlExecutor } from "../connection";

/** Returns whether a photo or a negative was created from a file with `contentHash`. */
export async function hasContentHash(executor: SqlExecutor, contentHash: string): Promise<boolean> {
  const row = await selectRow(
    executor,
    `SELECT 1 FROM photos WHERE contentHash = ?1
     UNION ALL SELECT 1 FROM negatives WHERE contentHash = ?1 LIMIT 1`,
    [contentHash],
  );
  return row !== null;
}
