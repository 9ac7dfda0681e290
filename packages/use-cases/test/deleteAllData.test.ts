import { expect, it, vi } from "vitest";
import { createFilledJournal, listDocumentFiles } from "../../../test/support/backupArchives";
import { takeJournalSnapshot } from "../../../test/support/journalSnapshot";
import {
  addSighting,
  createTestJournal,
  type TestJournal,
} from "../../../test/support/testJournal";

async function takeFreshSnapshot(localeTag = "en-GB") {
  return takeJournalSnapshot(await createTestJournal({ localeTag }));
}

/** Includes the write-ahead log. */
async function readDatabaseBytes(journal: TestJournal) {
  const uris = await listDocumentFiles(journal, "SQLite/");
  return Buffer.concat(await Promise.all(uris.map(journal.environment.fileStore.readBytes)));
}

it("returns every table to a fresh install", async () => {
  const journal = await createFilledJournal();

  await journal.useCases.deleteAllData();

  expect(await takeJournalSnapshot(journal)).toEqual(await takeFreshSnapshot());
});

it("keeps the language", async () => {
  const journal = await createFilledJournal();
  await journal.useCases.updateThemeSettings({ language: "zh" });

  await journal.useCases.deleteAllData();

  expect(await takeJournalSnapshot(journal)).toEqual(await takeFreshSnapshot("zh-CN"));
});

it("deletes the media, stored archive, staged copy and cache before it resolves", async () => {
  const { environment, useCases } = await createFilledJournal();
  const { fileStore, rootDirectory } = environment;
  await useCases.stageBackup({ sourceUri: (await useCases.exportBackup())!.archiveUri });
  const cacheUri = await environment.writeJpeg();
  await fileStore.copyFile(cacheUri, `${fileStore.documentDirectoryUri}media/unreferenced.jpg`);

  await useCases.deleteAllData();

  const uris = await fileStore.listFiles(rootDirectory);
  expect(uris.filter((uri) => !uri.includes("/SQLite/"))).toEqual([]);
});

it.each(["Ginger", "ginger", "在窗台上晒太阳", "Xuhui District"])(
  "leaves no %j in the database files",
  async (text) => {
    const journal = await createFilledJournal();
    expect((await readDatabaseBytes(journal)).includes(text)).toBe(true);

    await journal.useCases.deleteAllData();

    expect((await readDatabaseBytes(journal)).includes(text)).toBe(false);
  },
);

it("cancels a running cutout and geocoder lookup without waiting for their timeouts", async () => {
  const journal = await createTestJournal({ cutout: "hang", geocoder: "hang" });
  const freshSnapshot = await takeJournalSnapshot(journal);
  vi.useFakeTimers();
  await addSighting(journal, { coordinates: { lat: 31.25, lng: 121.5 } });

  await journal.useCases.deleteAllData();

  expect(await takeJournalSnapshot(journal)).toEqual(freshSnapshot);
});

it("rejects with deletionIncomplete when a photo cannot be deleted", async () => {
  const { environment, useCases, waitUntilIdle } = await createFilledJournal();
  vi.spyOn(environment.fileStore, "deleteFile").mockRejectedValue(new Error("EPERM"));

  await expect(useCases.deleteAllData()).rejects.toMatchObject({ code: "deletionIncomplete" });

  await waitUntilIdle();
  expect(environment.reportedErrors.splice(0)).toContainEqual(new Error("EPERM"));
});
