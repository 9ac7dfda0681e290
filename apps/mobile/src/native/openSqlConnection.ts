import { createSqlConnection, type SqlConnection } from "@oftmet/use-cases";
import { openDatabaseAsync } from "expo-sqlite";

export const DATABASE_NAME = "oftmet.db";

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return createSqlConnection({
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
    async prepareStatement(sql) {
      const statement = await database.prepareAsync(sql);
      return {
        run: (parameters) => statement.executeAsync(parameters),
        selectRows: async (parameters) => (await statement.executeAsync(parameters)).getAllAsync(),
        finalize: () => statement.finalizeAsync(),
      };
    },
  });
}
