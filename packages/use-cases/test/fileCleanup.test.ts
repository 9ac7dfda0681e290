import { openDatabase, pendingFileDeletionRepository } from "@oftmet/database";
import { range } from "es-toolkit";
import { expect, it } from "vitest";
import {
  createTestEnvironment,
  listMediaFiles,
  openTestJournal,
} from "../../../test/support/testJournal";

/** Returns an environment whose last run crashed after it wrote `paths`. */
async function createCrashedEnvironment(paths: string[]) {
  const environment = await createTestEnvironment();
  const { fileStore, ports } = environment;
  const database = await openDatabase(await ports.openSqlConnection());
  await database.runTransaction((executor) =>
    pendingFileDeletionRepository.insertUnfinishedWrites(executor, paths),
  );
  await database.close();
  for (const path of paths)
    await fileStore.writeBytes(fileStore.documentDirectoryUri + path, new Uint8Array(1));
  return environment;
}

it("deletes more files than one page lists", async () => {
  const environment = await createCrashedEnvironment(
    range(2001).map((index) => `media/${index}.jpg`),
  );

  expect(await listMediaFiles(await openTestJournal(environment))).toEqual([]);
});

it("continues past a file that cannot be deleted", async () => {
  const environment = await createCrashedEnvironment(["media/a.jpg", "media/b.jpg"]);
  const { deleteFile, documentDirectoryUri } = environment.ports.fileStore;
  const lockedUri = `${documentDirectoryUri}media/a.jpg`;
  environment.ports.fileStore.deleteFile = (uri) =>
    uri === lockedUri ? Promise.reject(new Error("EBUSY")) : deleteFile(uri);

  expect(await listMediaFiles(await openTestJournal(environment))).toEqual([lockedUri]);
  expect(environment.reportedErrors.splice(0)).toMatchObject([{ message: "EBUSY" }]);
});
