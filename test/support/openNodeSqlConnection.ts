import type { SqlConnection } from "@oftmet/database";
import sqlite from "node-sqlite3-wasm";

export function openNodeSqlConnection(path: string): SqlConnection {
  const database = new sqlite.Database(path);
  // This build has no shared memory, so WAL needs exclusive locking.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  return {
    runScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters) => void database.run(sql, parameters),
    selectRows: async (sql, parameters) => database.all(sql, parameters) as never[],
    close: async () => {
      if (database.isOpen) database.close();
    },
  };
}
