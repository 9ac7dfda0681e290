import fs from "node:fs";
import { describe, expect, it } from "vitest";
import { restoreArchive } from "../../../test/support/backupArchives";
import { takeJournalSnapshot } from "../../../test/support/journalSnapshot";
import {
  createTestEnvironment,
  createTestJournal,
  openTestJournal,
} from "../../../test/support/testJournal";

async function loadDocumentFixture(version: number) {
  const environment = await createTestEnvironment();
  const { documentDirectoryUri } = environment.fileStore;
  fs.cpSync(`test/fixtures/version-${version}/documents`, documentDirectoryUri, {
    recursive: true,
  });
  return environment;
}

async function takeFixtureSnapshot(version: number) {
  return takeJournalSnapshot(await openTestJournal(await loadDocumentFixture(version)));
}

describe.each([1, 2])("fixtures of version %i", (version) => {
  it("opens the database", async () => {
    const { tables } = await takeFixtureSnapshot(version);

    expect(tables.profiles).toMatchObject([{ name: "Ginger", meetCount: 2 }]);
    expect(tables.sightings).toContainEqual(expect.objectContaining({ note: "在窗台上晒太阳" }));
  });

  it("restores the backup to the journal of the database", async () => {
    const journal = await createTestJournal();

    await restoreArchive(journal, fs.readFileSync(`test/fixtures/version-${version}/backup.zip`));

    expect(await takeJournalSnapshot(journal)).toEqual(await takeFixtureSnapshot(version));
  });
});

it("finds a hidden value that was stored under schema version 1", async () => {
  const environment = await loadDocumentFixture(1);
  const connection = await environment.ports.openSqlConnection();
  await connection.runStatement("UPDATE sightings SET categoryId = 'bird', profileId = NULL");
  await connection.close();

  const { useCases } = await openTestJournal(environment);

  expect(await useCases.hasFieldValues("cat-coat")).toBe(true);
});
