import { createSqlConnection, type SqlConnection } from "@oftmet/database";
import sqlite from "node-sqlite3-wasm";

export function openNodeSqlConnection(path: string): SqlConnection {
  const database = new sqlite.Database(path);
  // This build has no shared memory, so WAL needs exclusive locking.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  return createSqlConnection({
    runScript: async (sql) => database.exec(sql),
    close: async () => {
      if (database.isOpen) database.close();
    },
    async prepareStatement(sql) {
      const statement = database.prepare(sql);
      return {
        run: async (parameters) => statement.run(parameters),
        selectRows: async (parameters) => statement.all(parameters),
        finalize: async () => statement.finalize(),
      };
    },
  });
}
