import { selectJsonItems, type SqlExecutor } from "../connection";

const PATHS_PER_PAGE = 2000;

/** Triggers remove a path when a row references it, and add it as `released` when the row drops it. */
export const pendingFileDeletionRepository = {
  /** Call before writing the files, so that a crash cannot leave them behind. */
  insertUnfinishedWrites(executor: SqlExecutor, paths: string[]): Promise<void> {
    return executor.runStatement(
      "INSERT INTO pending_file_deletions SELECT value, 'unfinishedWrite' FROM json_each(?)",
      [JSON.stringify(paths)],
    );
  },

  /** Releases those `paths` that no row has referenced. */
  releaseUnfinishedWrites(executor: SqlExecutor, paths: string[]): Promise<void> {
    return executor.runStatement(
      `UPDATE pending_file_deletions SET reason = 'released'
       WHERE path IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(paths)],
    );
  },

  /** Safe only at launch, when no write is in progress. */
  releaseAllUnfinishedWrites(executor: SqlExecutor): Promise<void> {
    return executor.runStatement(
      "UPDATE pending_file_deletions SET reason = 'released' WHERE reason != 'released'",
    );
  },

  /** Lists the page of released paths that sort after `previousPath`. */
  listReleasedPaths(executor: SqlExecutor, previousPath: string): Promise<string[]> {
    return selectJsonItems(
      executor,
      `SELECT json_quote(path) AS item FROM pending_file_deletions
       WHERE path > ? AND reason = 'released' ORDER BY path LIMIT ${PATHS_PER_PAGE}`,
      [previousPath],
    );
  },

  deleteByPaths(executor: SqlExecutor, paths: string[]): Promise<void> {
    return executor.runStatement(
      "DELETE FROM pending_file_deletions WHERE path IN (SELECT value FROM json_each(?))",
      [JSON.stringify(paths)],
    );
  },
};
