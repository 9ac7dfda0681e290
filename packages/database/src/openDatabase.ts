import { Mutex } from "async-mutex";
import { drainChangeLog, installChangeLog, type TableChange } from "./changeLog";
import type { SqlConnection, SqlExecutor } from "./connection";
import { runMigrations } from "./migrations/runMigrations";
import { runInTransaction } from "./runInTransaction";

type ChangeListener = (changes: TableChange[]) => void;

/** `runQuery` and `runTransaction` hold the connection's mutex, so their callbacks must not nest. */
export interface Database {
  runQuery<Result>(callback: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
  runTransaction<Result>(callback: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that changed rows. Returns the unsubscribe function. */
  subscribeToChanges(listener: ChangeListener): () => void;
  close(): Promise<void>;
}

const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;
`;

/** Migrates the database. On failure it closes `connection` and leaves the file as it is. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await connection.runScript(CONNECTION_PRAGMAS);
    await runMigrations(connection);
    await installChangeLog(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();

  return {
    runQuery: (callback) => mutex.runExclusive(() => callback(connection)),

    async runTransaction(callback) {
      const { result, changes } = await mutex.runExclusive(() =>
        runInTransaction(connection, async () => {
          const callbackResult = await callback(connection);
          return { result: callbackResult, changes: await drainChangeLog(connection) };
        }),
      );
      if (changes.length > 0) for (const listener of listeners) listener(changes);
      return result;
    },

    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => mutex.runExclusive(() => connection.close()),
  };
}
