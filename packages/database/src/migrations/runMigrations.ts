import { selectCount, type SqlConnection } from "../connection";
import { runInTransaction } from "../runInTransaction";
import { INITIAL_TABLES } from "./001-initial-schema/tables";
import { INITIAL_TRIGGERS } from "./001-initial-schema/triggers";
import { HIDDEN_VALUES } from "./002-hidden-values";

/** Forward-only: append a script, and never edit a released one. `user_version` counts those applied. */
const MIGRATIONS = [INITIAL_TABLES + INITIAL_TRIGGERS, HIDDEN_VALUES];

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
