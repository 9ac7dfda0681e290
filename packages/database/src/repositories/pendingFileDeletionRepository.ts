import type { SqlExecutor } from "../connection";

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
    return executor.runStatement("UPDATE pending_file_deletions SET reason = 'released'");
  },

  async listReleasedPaths(executor: SqlExecutor): Promise<string[]> {
    const rows = await executor.selectRows<{ path: string }>(
      "SELECT path FROM pending_file_deletions WHERE reason = 'released'",
    );
    return rows.map((row) => row.path);
  },

  deleteByPaths(executor: SqlExecutor, paths: string[]): Promise<void> {
    return executor.runStatement(
      "DELETE FROM pending_file_deletions WHERE path IN (SELECT value FROM json_each(?))",
      [JSON.stringify(paths)],
    );
  },
};
