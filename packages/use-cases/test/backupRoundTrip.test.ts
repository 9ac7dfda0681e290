import { randomBytes } from "node:crypto";
import {
  ENTITY_REPOSITORIES,
  openDatabase,
  sightingRepository,
  type SqlExecutor,
} from "@oftmet/database";
import { range } from "es-toolkit";
import fc from "fast-check";
import { expect, it } from "vitest";
import {
  createFilledJournal,
  exportArchive,
  restoreArchive,
} from "../../../test/support/backupArchives";
import { journalArbitrary } from "../../../test/support/journalArbitrary";
import { takeJournalSnapshot } from "../../../test/support/journalSnapshot";
import {
  createTestJournal,
  disposeTestResources,
  listMediaFiles,
  openTestJournal,
  type TestJournal,
} from "../../../test/support/testJournal";

/** Runs `writeRows` on the database of `journal`, and returns the reopened journal. */
async function editDatabase(
  journal: TestJournal,
  writeRows: (executor: SqlExecutor) => Promise<void>,
) {
  await journal.close();
  const database = await openDatabase(await journal.environment.ports.openSqlConnection());
  await database.runTransaction(writeRows);
  await database.close();
  return openTestJournal(journal.environment);
}

async function expectLosslessRoundTrip(journal: TestJournal) {
  const archive = await exportArchive(journal);
  const expectedSnapshot = await takeJournalSnapshot(journal);

  await journal.useCases.deleteAllData();
  await restoreArchive(journal, archive);

  expect(await takeJournalSnapshot(journal)).toEqual(expectedSnapshot);
}

it("returns every row and file of any journal after export, deletion and restore", async () => {
  const property = fc.asyncProperty(journalArbitrary, async (generated) => {
    const { tables, theme, preferences, getFileContent } = generated;
    const journal = await editDatabase(await createTestJournal(), async (executor) => {
      for (const [name, repository] of Object.entries(ENTITY_REPOSITORIES))
        await repository.insertMany(executor, tables[name as keyof typeof tables] as never[]);
    });
    await journal.useCases.updateThemeSettings(theme);
    await journal.useCases.updatePreferences(preferences);
    const { fileStore } = journal.environment;
    for (const path of JSON.stringify(tables).match(/media\/[\w.-]+/g) ?? []) {
      const content = getFileContent(path);
      if (content) await fileStore.writeBytes(fileStore.documentDirectoryUri + path, content);
    }

    await expectLosslessRoundTrip(journal);
  });

  await fc.assert(property.afterEach(disposeTestResources), { numRuns: 50 });
});

it("returns a table that spans several pages and read chunks", async () => {
  const journal = await editDatabase(await createFilledJournal(), async (executor) => {
    const [sighting] = await sightingRepository.list(executor);
    await sightingRepository.insertMany(
      executor,
      range(600).map((index) => ({ ...sighting!, id: `s${index}`, note: "猫🐈".repeat(index) })),
    );
  });

  await expectLosslessRoundTrip(journal);
});

it("returns a file that is too large to buffer", async () => {
  const journal = await createFilledJournal();
  const [uri] = await listMediaFiles(journal);
  await journal.environment.fileStore.writeBytes(uri!, randomBytes(9_000_000));

  await expectLosslessRoundTrip(journal);
});
