import { createSqlConnection } from "@oftmet/database";
import { range } from "es-toolkit";
import { expect, it } from "vitest";
import { openNodeSqlConnection } from "../../../test/support/openNodeSqlConnection";

function createRecordedConnection() {
  const preparedSql: string[] = [];
  const finalizedSql: string[] = [];
  const connection = createSqlConnection({
    runScript: async () => {},
    close: async () => {},
    async prepareStatement(sql) {
      preparedSql.push(sql);
      return {
        run: async () => {},
        selectRows: async () => [],
        finalize: async () => void finalizedSql.push(sql),
      };
    },
  });
  return { connection, preparedSql, finalizedSql };
}

it("prepares a repeated statement once", async () => {
  const { connection, preparedSql } = createRecordedConnection();

  await connection.selectRows("SELECT ?", [1]);
  await connection.selectRows("SELECT ?", [2]);

  expect(preparedSql).toEqual(["SELECT ?"]);
});

it("gives concurrent calls a statement each", async () => {
  const { connection, preparedSql } = createRecordedConnection();
  await connection.selectRows("SELECT 1");

  await Promise.all([connection.selectRows("SELECT 1"), connection.selectRows("SELECT 1")]);

  expect(preparedSql).toHaveLength(2);
});

it("finalizes the least recently used statement when the cache is full", async () => {
  const { connection, finalizedSql } = createRecordedConnection();

  for (const index of [...range(100), 0, 100]) await connection.selectRows(`SELECT ${index}`);

  expect(finalizedSql).toEqual(["SELECT 1"]);
});

it("finalizes every statement on close", async () => {
  const { connection, preparedSql, finalizedSql } = createRecordedConnection();
  await Promise.all(["SELECT 1", "SELECT 1", "SELECT 2"].map((sql) => connection.selectRows(sql)));

  await connection.close();

  expect(finalizedSql.sort()).toEqual(preparedSql);
});

it("runs a statement again after it failed", async () => {
  const connection = openNodeSqlConnection(":memory:");
  await connection.runScript("CREATE TABLE names (name TEXT NOT NULL)");
  const insertName = (name: string | null) =>
    connection.runStatement("INSERT INTO names VALUES (?)", [name]);
  await expect(insertName(null)).rejects.toThrow("NOT NULL constraint failed");

  await insertName("Ginger");

  expect(await connection.selectRows("SELECT name FROM names")).toEqual([{ name: "Ginger" }]);
});
