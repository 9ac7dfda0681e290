import { expect, it } from "vitest";
import { exportArchive, stageArchive } from "../../../test/support/backupArchives";
import { createTestJournal, listCacheFiles } from "../../../test/support/testJournal";

it("deletes the picker's copy of a staged archive", async () => {
  const journal = await createTestJournal();

  await stageArchive(journal, await exportArchive(journal));

  expect(await listCacheFiles(journal)).toEqual([]);
});

it("deletes the picker's copy of a rejected file", async () => {
  const journal = await createTestJournal();

  await expect(stageArchive(journal, new Uint8Array(100))).rejects.toMatchObject({
    code: "notAnArchive",
  });

  expect(await listCacheFiles(journal)).toEqual([]);
});

it("keeps a source file outside the cache directory", async () => {
  const journal = await createTestJournal();
  const { fileStore, rootDirectory } = journal.environment;
  const sourceUri = `${rootDirectory}/downloads/backup.zip`;
  await fileStore.writeBytes(sourceUri, await exportArchive(journal));

  await journal.useCases.stageBackup({ sourceUri });

  expect(await fileStore.getFileSize(sourceUri)).toBeGreaterThan(0);
});
