import { selectCount, type SqlConnection } from "../connection";
import { runInTransaction } from "../runInTransaction";
import { INITIAL_SCHEMA } from "./001-initial-schema";

/** Forward-only: append a script, and never edit a released one. `user_version` counts those applied. */
const MIGRATIONS = [INITIAL_SCHEMA];

export async function runMigrations(connection: SqlConnection): Promise<void> {
  const currentVersion = await selectCount(
    connection,
    "SELECT user_version FROM pragma_user_version",
  );
  if (currentVersion > MIGRATIONS.length) {
    throw new Error(
      `database user_version is ${currentVersion}, expected at most ${MIGRATIONS.length}`,
    );
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < currentVersion) continue;
    await runInTransaction(connection, () =>
      connection.runScript(`${script} PRAGMA user_version = ${index + 1};`),
    );
  }
}
