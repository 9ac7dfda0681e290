import { noop } from "es-toolkit";
import type { SqlConnection } from "./connection";

export async function runInTransaction<Result>(
  connection: SqlConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.runScript("BEGIN IMMEDIATE");
    const result = await callback();
    await connection.runScript("COMMIT");
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it does after SQLITE_FULL.
    await connection.runScript("ROLLBACK").catch(noop);
    throw error;
  }
}
