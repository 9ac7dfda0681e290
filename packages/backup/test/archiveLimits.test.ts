import { ARCHIVE_LIMITS, createProgressTracker, extractFiles, planRestore } from "@oftmet/backup";
import { expect, it } from "vitest";
import {
  createFilledJournal,
  editArchive,
  exportArchive,
  listDocumentFiles,
} from "../../../test/support/backupArchives";
import type { TestJournal } from "../../../test/support/testJournal";

const CENTRAL_HEADER_BYTE_COUNT = 46;
const UNCOMPRESSED_SIZE_OFFSET = 24;

async function createPlan(
  { environment }: TestJournal,
  bytes: Uint8Array,
  limits = ARCHIVE_LIMITS,
) {
  const archiveUri = await environment.writeCacheFile(bytes);
  const createPath = () => `extracted/${crypto.randomUUID()}`;
  return planRestore(
    environment.fileStore,
    { archiveUri, limits, createPath },
    createProgressTracker({}),
  );
}

it.each(Object.keys(ARCHIVE_LIMITS))("refuses an archive past the %s limit", async (name) => {
  const journal = await createFilledJournal();
  const limits = { ...ARCHIVE_LIMITS, [name]: 20 };

  await expect(createPlan(journal, await exportArchive(journal), limits)).rejects.toMatchObject({
    code: "backupTooLarge",
    message: expect.stringContaining(name),
  });
});

it("stops inflating an entry that is longer than its declared size", async () => {
  const journal = await createFilledJournal();
  const { fileStore } = journal.environment;
  const [uri] = await listDocumentFiles(journal, "media/");
  const entryName = uri!.replace(fileStore.documentDirectoryUri, "");
  const archive = Buffer.from(
    await editArchive(await exportArchive(journal), (zip) =>
      zip.file(entryName, new Uint8Array(10_000_000)),
    ),
  );
  const headerOffset = archive.lastIndexOf(entryName) - CENTRAL_HEADER_BYTE_COUNT;
  archive.writeUInt32LE(1000, headerOffset + UNCOMPRESSED_SIZE_OFFSET);
  const plan = await createPlan(journal, archive);

  await expect(extractFiles(fileStore, plan, createProgressTracker({}))).rejects.toMatchObject({
    code: "backupDamaged",
  });

  const [targetPath] = plan.targetPathsByEntryName.get(entryName)!;
  const byteCount = await fileStore.getFileSize(fileStore.documentDirectoryUri + targetPath);
  expect(byteCount).toBeLessThanOrEqual(1000);
});
