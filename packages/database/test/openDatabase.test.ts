import fs from "node:fs";
import {
  categoryRepository,
  type Database,
  openDatabase,
  profileRepository,
} from "@oftmet/database";
import { expect, it, vi } from "vitest";
import { openNodeSqlConnection } from "../../../test/support/openNodeSqlConnection";
import { createTestEnvironment } from "../../../test/support/testJournal";

const CATEGORY = {
  id: "fox",
  nameEn: "Fox",
  nameZh: "",
  mode: "bond",
  icon: "dog",
  builtIn: false,
  sort: 0,
} as const;
const PROFILE = {
  id: "p1",
  categoryId: "fox",
  name: "Rusty",
  coverPhotoId: null,
  coverFollowsLatest: true,
  createdAt: "2027-01-09T00:00:00.000Z",
};

function openMemoryDatabase() {
  return openDatabase(openNodeSqlConnection(":memory:"));
}

function insertCategoryAndThrow(database: Database) {
  return database.runTransaction(async (executor) => {
    await categoryRepository.insert(executor, CATEGORY);
    throw new Error("callback failed");
  });
}

it("rolls back a transaction whose callback throws", async () => {
  const database = await openMemoryDatabase();
  await expect(insertCategoryAndThrow(database)).rejects.toThrow("callback failed");
  expect(await database.runQuery(categoryRepository.count)).toBe(0);
});

it("hides an open transaction from a concurrent query", async () => {
  const database = await openMemoryDatabase();
  const [, rowCount] = await Promise.allSettled([
    insertCategoryAndThrow(database),
    database.runQuery(categoryRepository.count),
  ]);
  expect(rowCount).toMatchObject({ value: 0 });
});

it("enforces foreign keys", async () => {
  const database = await openMemoryDatabase();
  await expect(
    database.runTransaction((executor) => profileRepository.insert(executor, PROFILE)),
  ).rejects.toThrow("FOREIGN KEY");
});

it("reports the rows that a cascade deletes", async () => {
  const database = await openMemoryDatabase();
  await database.runTransaction(async (executor) => {
    await categoryRepository.insert(executor, CATEGORY);
    await profileRepository.insert(executor, PROFILE);
  });
  const listener = vi.fn();
  database.subscribeToChanges(listener);

  await database.runTransaction((executor) => categoryRepository.deleteByIds(executor, ["fox"]));

  expect(listener).toHaveBeenCalledExactlyOnceWith([
    { tableName: "categories", ids: ["fox"] },
    { tableName: "profiles", ids: ["p1"] },
  ]);
});

it("rejects a database from a newer release", async () => {
  const connection = openNodeSqlConnection(":memory:");
  await connection.runScript("PRAGMA user_version = 999");
  await expect(openDatabase(connection)).rejects.toThrow("user_version is 999");
});

it("leaves a corrupt file unchanged", async () => {
  const { rootDirectory } = await createTestEnvironment();
  const path = `${rootDirectory}/corrupt.db`;
  const content = "not a database ".repeat(100);
  fs.writeFileSync(path, content);

  await expect(openDatabase(openNodeSqlConnection(path))).rejects.toThrow("not a database");

  expect(fs.readFileSync(path, "utf8")).toBe(content);
});
