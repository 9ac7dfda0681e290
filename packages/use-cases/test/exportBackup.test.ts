import { exportDocumentFiles } from "@oftmet/use-cases";
import JSZip from "jszip";
import Papa from "papaparse";
import { describe, expect, it, vi } from "vitest";
import {
  addSightingWithMissingPhoto,
  createCancellingControls,
  createFilledJournal,
  exportArchive,
  listDocumentFiles,
  restoreArchive,
} from "../../../test/support/backupArchives";
import { takeJournalSnapshot } from "../../../test/support/journalSnapshot";
import {
  addProfile,
  addSighting,
  createTestJournal,
  listMediaFiles,
  type TestJournal,
} from "../../../test/support/testJournal";

async function readExportedText(journal: TestJournal, entryName: string) {
  const zip = await JSZip.loadAsync(await exportArchive(journal));
  return zip.file(entryName)!.async("string");
}

async function readCsvRecords(journal: TestJournal) {
  const text = await readExportedText(journal, "sightings.csv");
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

describe("archive", () => {
  it("gives jszip every media file with a valid CRC", async () => {
    const journal = await createFilledJournal();
    const { fileStore } = journal.environment;

    const zip = await JSZip.loadAsync(await exportArchive(journal), { checkCRC32: true });

    const mediaUris = await listMediaFiles(journal);
    expect(mediaUris).toHaveLength(10);
    for (const uri of mediaUris) {
      const entry = zip.file(uri.replace(fileStore.documentDirectoryUri, ""))!;
      expect(await entry.async("uint8array")).toEqual(await fileStore.readBytes(uri));
    }
  });

  it("has a manifest with the version, row counts and settings", async () => {
    const journal = await createFilledJournal();

    expect(JSON.parse(await readExportedText(journal, "journal.json"))).toMatchObject({
      format: "oftmet-backup",
      version: 1,
      createdAt: journal.environment.now.toISOString(),
      rowCounts: { sightings: 2, milestoneUnlocks: 2, negatives: 1 },
      settings: { theme: { activeSlot: 7 }, preferences: { shareTemplate: "receipt" } },
    });
  });

  it("is a snapshot that a deletion during the export does not change", async () => {
    const journal = await createTestJournal();
    const profileId = await addProfile(journal, "Ginger", 2);
    const { tables: expectedTables } = await takeJournalSnapshot(journal);
    let deletion: Promise<void> | undefined;

    const result = await journal.useCases.exportBackup({
      onProgress() {
        deletion ??= journal.useCases.deleteProfile({ profileId, includesSightings: true });
      },
    });
    await deletion;
    await restoreArchive(
      journal,
      await journal.environment.fileStore.readBytes(result!.archiveUri),
    );

    const { tables } = await takeJournalSnapshot(journal);
    expect(tables).toEqual({ ...expectedTables, settings: tables.settings });
  });
});

describe("missing files", () => {
  it("are described in the result", async () => {
    const journal = await createFilledJournal();
    const path = await addSightingWithMissingPhoto(journal);

    expect(await journal.useCases.exportBackup()).toMatchObject({
      missingFileCount: 1,
      missingFiles: [{ path, kind: "photo", takenAt: "2026-06-01T12:00:00" }],
    });
  });

  it("are listed in the manifest", async () => {
    const journal = await createTestJournal();
    const path = await addSightingWithMissingPhoto(journal);

    const manifest = JSON.parse(await readExportedText(journal, "journal.json"));

    expect(manifest.missingFiles).toEqual([path]);
  });
});

describe("sightings.csv", () => {
  it("starts with a byte order mark and ends lines with CRLF", async () => {
    const text = await readExportedText(await createTestJournal(), "sightings.csv");

    expect(text).toMatch(/^\uFEFFTime,.*\r\n$/);
  });

  it("has one record per sighting, oldest first, with names in place of ids", async () => {
    expect(await readCsvRecords(await createFilledJournal())).toMatchObject([
      {
        Time: "2026-06-01 12:00:00",
        Category: "Cat",
        Name: "Ginger",
        District: "Xuhui District",
        Latitude: "31.25",
        Note: "在窗台上晒太阳",
        "Cat: Coat": "Tabby",
        "Cat: Fed": "true",
      },
      { Time: "2026-07-04 08:30:00", Latitude: "", "Cat: Coat": "" },
    ]);
  });

  it("follows the journal's language", async () => {
    const journal = await createTestJournal({ localeTag: "zh-CN" });
    await addSighting(journal);

    expect(await readCsvRecords(journal)).toMatchObject([{ 分类: "猫" }]);
  });

  it.each(["=1+1", "+86 21", "-2", "@home", "＝1", '=A1,"x"\nsecond line'])(
    "keeps the note %j as text",
    async (note) => {
      const journal = await createTestJournal();
      await addSighting(journal, { note });

      expect(await readCsvRecords(journal)).toMatchObject([{ Note: `'${note}` }]);
    },
  );

  it("keeps a negative coordinate as a number", async () => {
    const journal = await createTestJournal();
    await addSighting(journal, { coordinates: { lat: -33.5, lng: -70.5 } });

    expect(await readCsvRecords(journal)).toMatchObject([{ Latitude: "-33.5" }]);
  });
});

describe("stored archive", () => {
  async function createJournalWithOlderArchive() {
    const journal = await createFilledJournal();
    const { archiveUri } = (await journal.useCases.exportBackup())!;
    journal.environment.now = new Date(2027, 1, 3, 9, 5);
    return { journal, olderUri: archiveUri };
  }

  it("is replaced by the next export", async () => {
    const { journal } = await createJournalWithOlderArchive();

    await journal.useCases.exportBackup();

    expect(await listDocumentFiles(journal, "backups/")).toEqual([
      expect.stringMatching(/\/Oftmet-2027-02-03-0905\.zip$/),
    ]);
  });

  it.each(["readingRows", "copyingFiles"])("stays after a cancellation in %s", async (phase) => {
    const { journal } = await createJournalWithOlderArchive();
    const expectedStatus = await journal.useCases.getBackupStatus();

    expect(await journal.useCases.exportBackup(createCancellingControls(phase))).toBeNull();

    expect(await journal.useCases.getBackupStatus()).toEqual(expectedStatus);
    expect(await listDocumentFiles(journal, "staging/")).toEqual([]);
  });

  it("stays when the export is refused for lack of space", async () => {
    const { journal, olderUri } = await createJournalWithOlderArchive();
    vi.spyOn(journal.environment.fileStore, "getFreeByteCount").mockResolvedValue(5_500_000);

    await expect(journal.useCases.exportBackup()).rejects.toMatchObject({
      code: "notEnoughSpace",
      details: { megabytes: 15 },
    });
    expect(await listDocumentFiles(journal, "backups/")).toEqual([olderUri]);
  });

  it("is deleted first when the next export needs its space", async () => {
    const { journal, olderUri } = await createJournalWithOlderArchive();
    const { fileStore } = journal.environment;
    await fileStore.writeBytes(olderUri, new Uint8Array(2_000_000));
    vi.spyOn(fileStore, "getFreeByteCount").mockResolvedValue(19_000_000);
    const deleteFile = vi.spyOn(fileStore, "deleteFile");
    const openForWriting = vi.spyOn(fileStore, "openForWriting");

    await journal.useCases.exportBackup();

    expect(deleteFile).toHaveBeenCalledBefore(openForWriting);
  });
});

it("records the time of the export, and counts later sightings as new", async () => {
  const journal = await createFilledJournal();
  const exportTime = journal.environment.now.toISOString();
  await journal.useCases.exportBackup();
  journal.environment.now = new Date(2027, 0, 10);
  await addSighting(journal);

  expect(await journal.useCases.getBackupStatus()).toMatchObject({
    lastBackupAt: exportTime,
    newSightingCount: 1,
  });
});

it("zips the document directory without opening the database", async () => {
  const journal = await createFilledJournal();
  const { fileStore } = journal.environment;
  await journal.close();
  const databaseUri = `${fileStore.documentDirectoryUri}SQLite/oftmet.db`;
  await fileStore.writeBytes(databaseUri, Buffer.from("corrupt"));

  const archiveUri = await exportDocumentFiles(fileStore);

  const zip = await JSZip.loadAsync(await fileStore.readBytes(archiveUri!));
  expect(await zip.file("SQLite/oftmet.db")!.async("string")).toBe("corrupt");
  expect(zip.file(/^media\//)).toHaveLength(10);
});
