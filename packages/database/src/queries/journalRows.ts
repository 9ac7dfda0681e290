import type { SqlExecutor } from "../connection";
import { ENTITY_REPOSITORIES, type Repository } from "../repositories";

const ROWS_PER_PAGE = 250;

/** Lists the page of rows inserted after `previousId`. Some lists break ties by this order. */
export function listRowsAfter<Entity>(
  executor: SqlExecutor,
  repository: Repository<Entity>,
  previousId: string | null,
): Promise<Entity[]> {
  return repository.list(
    executor,
    `WHERE rowid > coalesce((SELECT rowid FROM ${repository.tableName} WHERE id = ?), 0)
     ORDER BY rowid LIMIT ${ROWS_PER_PAGE}`,
    [previousId],
  );
}

/** Deletes every entity and setting. Triggers release the files of the deleted rows. */
export async function deleteAllRows(executor: SqlExecutor): Promise<void> {
  for (const { tableName } of Object.values(ENTITY_REPOSITORIES).reverse())
    await executor.runStatement(`DELETE FROM ${tableName}`);
  await executor.runStatement("DELETE FROM settings");
}

/** Rewrites the database and empties its log, so no deleted text remains. Fails in a transaction. */
export async function compactDatabase(executor: SqlExecutor): Promise<void> {
  await executor.runStatement("VACUUM");
  await executor.selectRows("PRAGMA wal_checkpoint(TRUNCATE)");
}
