import { omit } from "es-toolkit";
import { describe, expect, it, vi } from "vitest";
import {
  addSightingWithMissingPhoto,
  createCancellingControls,
  createFilledJournal,
  editArchive,
  editEntryText,
  exportArchive,
  listDocumentFiles,
  restoreArchive,
  rezipLikeMacOs,
  stageArchive,
} from "../../../test/support/backupArchives";
import { takeJournalSnapshot } from "../../../test/support/journalSnapshot";
import {
  addProfile,
  createTestJournal,
  listMediaFiles,
  restartJournal,
} from "../../../test/support/testJournal";

type ArchiveEdit = (bytes: Uint8Array) => Uint8Array | Promise<Uint8Array>;

/** Returns a journal with one cat, and the archive and snapshot of another journal. */
async function prepareRestore() {
  const sourceJournal = await createFilledJournal();
  const archive = await exportArchive(sourceJournal);
  const journal = await createTestJournal();
  await addProfile(journal, "Captain");
  return {
    journal,
    archive,
    oldSnapshot: await takeJournalSnapshot(journal),
    newSnapshot: await takeJournalSnapshot(sourceJournal),
  };
}

function replaceText(entryName: string, pattern: string | RegExp, replacement: string) {
  return (bytes: Uint8Array) =>
    editEntryText(bytes, entryName, (text) => text.replace(pattern, replacement));
}

/** Toggles the lowest bit of the byte `offset` bytes after the first `marker`. */
function flipBit(marker: string, offset: number) {
  return (bytes: Uint8Array) => {
    const buffer = Buffer.from(bytes);
    buffer[buffer.indexOf(marker) + offset]! ^= 1;
    return buffer;
  };
}

function rezipWithBackslashes(bytes: Uint8Array) {
  return editArchive(bytes, async (zip) => {
    for (const entry of zip.file(/./)) {
      const name = `Backup\\${entry.name.replaceAll("/", "\\")}`;
      zip.file(name, await entry.async("uint8array")).remove(entry.name);
    }
  });
}

describe("stageBackup", () => {
  it("returns the date and counts of the backup beside the current counts", async () => {
    const { journal, archive } = await prepareRestore();

    expect(await stageArchive(journal, archive)).toMatchObject({
      createdAt: journal.environment.now.toISOString(),
      backupCounts: { sightings: 2, milestoneUnlocks: 2, negatives: 1 },
      currentCounts: { sightings: 1, milestoneUnlocks: 1, negatives: 0 },
    });
  });

  it("leaves the journal unchanged and no copy after a discard", async () => {
    const { journal, archive, oldSnapshot } = await prepareRestore();
    const { stagedPath } = await stageArchive(journal, archive);

    await journal.useCases.discardStagedBackup(stagedPath);

    expect(await takeJournalSnapshot(journal)).toEqual(oldSnapshot);
    expect(await listDocumentFiles(journal, "staging/")).toEqual([]);
  });

  it("leaves no copy after a restart", async () => {
    const { journal, archive } = await prepareRestore();
    await stageArchive(journal, archive);

    expect(await listDocumentFiles(await restartJournal(journal), "staging/")).toEqual([]);
  });

  it("rejects a sourceUri that cannot be read", async () => {
    const { environment, useCases } = await createTestJournal();
    const sourceUri = `${environment.rootDirectory}/missing.zip`;

    await expect(useCases.stageBackup({ sourceUri })).rejects.toMatchObject({
      code: "unreadableFile",
    });
  });
});

describe("restoreBackup", () => {
  it.each<[string, ArchiveEdit]>([
    ["the exported archive", (bytes) => bytes],
    ["an archive that jszip wrote", (bytes) => editArchive(bytes, () => {})],
    ["an archive that macOS zipped again", rezipLikeMacOs],
    ["an archive that Windows zipped again", rezipWithBackslashes],
  ])("replaces the journal with %s", async (_name, editBytes) => {
    const { journal, archive, newSnapshot } = await prepareRestore();

    await restoreArchive(journal, await editBytes(archive));

    expect(await takeJournalSnapshot(journal)).toEqual(newSnapshot);
  });

  it("accepts an older backup without milestones or negatives", async () => {
    const { journal, archive, newSnapshot } = await prepareRestore();
    const tableNames = ["milestoneDefs", "milestoneUnlocks", "negatives"];
    const olderArchive = await editArchive(archive, async (zip) => {
      const manifest = JSON.parse(await zip.file("journal.json")!.async("string"));
      manifest.rowCounts = omit(manifest.rowCounts, tableNames);
      zip.file("journal.json", JSON.stringify(manifest));
      for (const name of tableNames) zip.remove(`tables/${name}.jsonl`);
    });

    await restoreArchive(journal, olderArchive);

    expect(await takeJournalSnapshot(journal)).toEqual({
      tables: { ...newSnapshot.tables, milestone_defs: [], milestone_unlocks: [], negatives: [] },
      unreferencedUris: [],
    });
  });

  it("restores the whole record of a missing photo", async () => {
    const sourceJournal = await createTestJournal();
    await addSightingWithMissingPhoto(sourceJournal);
    const journal = await createTestJournal();

    await restoreArchive(journal, await exportArchive(sourceJournal));

    const snapshot = await takeJournalSnapshot(journal);
    expect(snapshot.tables.photos).toMatchObject([{ fileUri: "missing" }]);
    expect(snapshot).toEqual(await takeJournalSnapshot(sourceJournal));
  });

  it("keeps the user's file and deletes its own copy", async () => {
    const { journal, archive } = await prepareRestore();
    const sourceUri = `${journal.environment.rootDirectory}/downloads/backup.zip`;
    await journal.environment.fileStore.writeBytes(sourceUri, archive);

    await journal.useCases.restoreBackup((await journal.useCases.stageBackup({ sourceUri }))!);

    expect(await journal.environment.fileStore.readBytes(sourceUri)).toEqual(archive);
    expect(await listDocumentFiles(journal, "staging/")).toEqual([]);
  });

  it("sets lastBackupAt to the date of the archive", async () => {
    const { journal, archive } = await prepareRestore();
    const createdAt = journal.environment.now.toISOString();
    journal.environment.now = new Date(2027, 5, 1);
    await journal.useCases.exportBackup();

    await restoreArchive(journal, archive);

    expect(await journal.useCases.getPreferences()).toMatchObject({ lastBackupAt: createdAt });
  });

  it("clears isLocating, since no position request survives", async () => {
    const { journal, archive } = await prepareRestore();
    const editBytes = replaceText("tables/negatives.jsonl", 'Locating":false', 'Locating":true');

    await restoreArchive(journal, await editBytes(archive));

    const { tables } = await takeJournalSnapshot(journal);
    expect(tables.negatives).toMatchObject([{ isLocating: 0 }]);
  });

  it("gives each row its own copy of an entry that two rows reference", async () => {
    const { journal, archive } = await prepareRestore();
    const sharedArchive = await editEntryText(archive, "tables/photos.jsonl", (text) => {
      const [firstReference, secondReference] = text.match(/"fileUri":"[^"]+"/g)!;
      return text.replace(secondReference!, firstReference);
    });

    await restoreArchive(journal, sharedArchive);

    expect(await listMediaFiles(journal)).toHaveLength(10);
    expect((await takeJournalSnapshot(journal)).unreferencedUris).toEqual([]);
  });

  it("writes only referenced entries, and only under new names in the media directory", async () => {
    const { journal, archive } = await prepareRestore();
    const editBytes = replaceText("tables/negatives.jsonl", /media\/[^"]+/, "SQLite/oftmet.db");
    const editedArchive = await editArchive(await editBytes(archive), (zip) =>
      zip.file("SQLite/oftmet.db", "referenced").file("media/extra.jpg", "unreferenced"),
    );
    const openForWriting = vi.spyOn(journal.environment.fileStore, "openForWriting");

    await restoreArchive(journal, editedArchive);

    expect(openForWriting.mock.calls.flat()).toEqual(
      Array(10).fill(expect.stringMatching(/\/documents\/media\/[\da-f-]{36}\.(jpg|png)$/)),
    );
  });

  it("treats a path outside the archive as a missing file", async () => {
    const { journal, archive } = await prepareRestore();
    const outsidePath = "../documents/SQLite/oftmet.db";
    const editBytes = replaceText("tables/negatives.jsonl", /media\/[^"]+/, outsidePath);

    await restoreArchive(journal, await editBytes(archive));

    const { tables } = await takeJournalSnapshot(journal);
    expect(tables.negatives).toMatchObject([{ photoUri: "missing" }]);
  });

  it.each(["readingRows", "copyingFiles", "writingRows"])(
    "leaves the journal unchanged when cancelled in %s",
    async (phase) => {
      const { journal, archive, oldSnapshot } = await prepareRestore();

      expect(await restoreArchive(journal, archive, createCancellingControls(phase))).toBeNull();

      expect(await takeJournalSnapshot(journal)).toEqual(oldSnapshot);
    },
  );
});

describe("a refused restore leaves the journal unchanged", () => {
  const SIGHTINGS = "tables/sightings.jsonl";
  const removeEntry = (name: string) => (bytes: Uint8Array) =>
    editArchive(bytes, (zip) => zip.remove(name));

  it.each<[string, string, ArchiveEdit]>([
    ["a PDF", "notAnArchive", () => Buffer.from(`%PDF-1.7\n${"0".repeat(500)}\n%%EOF`)],
    ["an empty file", "notAnArchive", () => new Uint8Array(0)],
    ["a truncated zip", "backupDamaged", (bytes) => bytes.slice(0, bytes.length / 2)],
    ["a zip without the data file", "backupDataMissing", removeEntry("journal.json")],
    ["another app's journal.json", "backupDataMissing", replaceText("journal.json", /.+/s, "{}")],
    ["a newer version", "backupTooNew", replaceText("journal.json", 'version": 1', 'version": 2')],
    ["an encrypted entry", "backupEncrypted", flipBit("PK\x01\x02", 8)],
    ["a photo with a wrong CRC", "backupDamaged", flipBit("JFIF", 30)],
    ["a missing table", "backupDamaged", removeEntry(SIGHTINGS)],
    ["a missing row", "backupDamaged", replaceText(SIGHTINGS, /.+\n/, "")],
    ["malformed JSON", "backupDamaged", replaceText(SIGHTINGS, "{", "")],
    ["an invalid date", "backupDamaged", replaceText(SIGHTINGS, "2026-06-01", "2026-13-01")],
    ["a dangling categoryId", "backupDamaged", replaceText(SIGHTINGS, '"cat"', '"fox"')],
    [
      "a dangling coverPhotoId",
      "backupDamaged",
      replaceText("tables/profiles.jsonl", 'PhotoId":null', 'PhotoId":"x"'),
    ],
    [
      "an entry name that leaves the archive",
      "backupDamaged",
      (bytes) => editArchive(bytes, (zip) => zip.file("../outside.jpg", "x")),
    ],
  ])("for %s, with %s", async (_name, code, editBytes) => {
    const { journal, archive, oldSnapshot } = await prepareRestore();

    await expect(restoreArchive(journal, await editBytes(archive))).rejects.toMatchObject({ code });

    expect(await takeJournalSnapshot(journal)).toEqual(oldSnapshot);
    expect(await listDocumentFiles(journal, "staging/")).toEqual([]);
  });

  it("for too little space to copy the archive", async () => {
    const { journal, archive, oldSnapshot } = await prepareRestore();
    vi.spyOn(journal.environment.fileStore, "getFreeByteCount").mockResolvedValue(1000);

    await expect(stageArchive(journal, archive)).rejects.toMatchObject({ code: "notEnoughSpace" });

    expect(await takeJournalSnapshot(journal)).toEqual(oldSnapshot);
  });

  it("for too little space to extract the archive", async () => {
    const { journal, archive, oldSnapshot } = await prepareRestore();
    const stagedBackup = await stageArchive(journal, archive);
    vi.spyOn(journal.environment.fileStore, "getFreeByteCount").mockResolvedValue(20_001_000);

    await expect(journal.useCases.restoreBackup(stagedBackup)).rejects.toMatchObject({
      code: "notEnoughSpace",
    });

    expect(await takeJournalSnapshot(journal)).toEqual(oldSnapshot);
  });

  it("for a disk that fills during extraction", async () => {
    const { journal, archive, oldSnapshot } = await prepareRestore();
    const { fileStore } = journal.environment;
    vi.spyOn(fileStore, "openForWriting").mockResolvedValue({
      async appendBytes() {
        vi.spyOn(fileStore, "getFreeByteCount").mockResolvedValue(0);
        throw new Error("ENOSPC");
      },
      async close() {},
    });

    await expect(restoreArchive(journal, archive)).rejects.toMatchObject({ code: "storageFull" });

    expect(await takeJournalSnapshot(journal)).toEqual(oldSnapshot);
  });
});
