import { describe, expect, it } from "vitest";
import {
  createJournalWithPrivateDetails,
  PRIVATE_DETAILS_PATTERN,
} from "../../../test/support/testCards";
import { addSighting, createTestJournal } from "../../../test/support/testJournal";

const KINGFISHER = { categoryId: "bird", values: { "bird-kind": "bird-kind-kingfisher" } };

describe("getShareableSighting", () => {
  it("returns the district and the date, and no place name, coordinates, time or note", async () => {
    const { journal, sightingId } = await createJournalWithPrivateDetails();

    const sighting = await journal.useCases.getShareableSighting(sightingId);

    expect(sighting).toMatchObject({ district: "Xuhui District", date: "2026-06-01" });
    expect(JSON.stringify(sighting)).not.toMatch(PRIVATE_DETAILS_PATTERN);
  });

  it("does not fall back to the place name when the district is empty", async () => {
    const { journal, sightingId } = await createJournalWithPrivateDetails("");

    expect(await journal.useCases.getShareableSighting(sightingId)).toMatchObject({
      district: null,
    });
  });

  it("returns the checked boolean fields, and no typed value", async () => {
    const journal = await createTestJournal();
    const { sightingId } = await addSighting(journal, {
      categoryId: "person",
      values: { "person-chatted": true, "person-occasion": "Lives at number 12" },
    });

    const sighting = await journal.useCases.getShareableSighting(sightingId);

    expect(sighting.checkedFields).toEqual([{ nameEn: "Chatted", nameZh: "聊了天" }]);
    expect(JSON.stringify(sighting)).not.toContain("number 12");
  });

  it("numbers a sighting among its profile's sightings in time order", async () => {
    const journal = await createTestJournal();
    const { profileId } = await addSighting(journal, {
      profileName: "Ginger",
      takenAt: "2026-03-01T08:00:00",
    });
    await addSighting(journal, { profileId, takenAt: "2026-01-01T08:00:00" });
    const { sightingId } = await addSighting(journal, {
      profileId,
      takenAt: "2026-02-01T08:00:00",
    });

    expect(await journal.useCases.getShareableSighting(sightingId)).toMatchObject({
      profileName: "Ginger",
      meetNumber: 2,
      meetCount: 3,
    });
  });

  it("describes a box sighting by its set option", async () => {
    const journal = await createTestJournal();
    const { sightingId } = await addSighting(journal, {
      ...KINGFISHER,
      takenAt: "2026-01-01T08:00:00",
    });
    await addSighting(journal, KINGFISHER);
    await addSighting(journal, { categoryId: "bird", values: { "bird-kind": "bird-kind-owl" } });

    expect(await journal.useCases.getShareableSighting(sightingId)).toMatchObject({
      setOption: { labelEn: "Kingfisher" },
      setProgress: { filledCount: 2, optionCount: 12 },
      meetNumber: 1,
      meetCount: 2,
    });
  });

  it("gives an unassigned sighting a meetCount of 1", async () => {
    const journal = await createTestJournal();
    await addSighting(journal);
    const { sightingId } = await addSighting(journal);

    expect(await journal.useCases.getShareableSighting(sightingId)).toMatchObject({
      meetNumber: 1,
      meetCount: 1,
    });
  });

  it("rejects an unknown sightingId", async () => {
    const { useCases } = await createTestJournal();

    await expect(useCases.getShareableSighting("unknown")).rejects.toMatchObject({
      code: "notFound",
    });
  });
});

describe("reading stored files", () => {
  it("rejects a missing file in readMediaFile", async () => {
    const { useCases } = await createTestJournal();

    await expect(useCases.readMediaFile("media/missing.jpg")).rejects.toMatchObject({
      code: "photoMissing",
    });
  });

  it("returns the remaining files from readPhotoFiles when the photo is missing", async () => {
    const { journal, sightingId } = await createJournalWithPrivateDetails();
    const { photo } = await journal.useCases.getShareableSighting(sightingId);

    expect(
      await journal.useCases.readPhotoFiles({ ...photo!, fileUri: "media/missing.jpg" }),
    ).toEqual({
      photo: null,
      sticker: expect.any(Uint8Array),
      cutout: expect.any(Uint8Array),
    });
  });
});

describe("writeSharedImage", () => {
  it("gives the file a name that holds no date or place", async () => {
    const { useCases } = await createTestJournal();

    expect(await useCases.writeSharedImage(Uint8Array.of(1))).toMatch(/\/oftmet-[0-9a-f]{8}\.png$/);
  });

  it("keeps only the latest image in the cache", async () => {
    const {
      useCases,
      environment: { fileStore },
    } = await createTestJournal();

    await useCases.writeSharedImage(Uint8Array.of(1));
    const uri = await useCases.writeSharedImage(Uint8Array.of(2));

    expect(await fileStore.listFiles(fileStore.cacheDirectoryUri)).toEqual([uri]);
  });
});

describe("readOptionalMediaFiles", () => {
  async function createJournalWithFile() {
    const journal = await createTestJournal();
    const { fileStore } = journal.environment;
    await fileStore.writeBytes(`${fileStore.documentDirectoryUri}media/a.jpg`, Uint8Array.of(1));
    return journal;
  }

  it("returns null only for a null path or a missing file", async () => {
    const { useCases } = await createJournalWithFile();

    const files = await useCases.readOptionalMediaFiles([null, "media/a.jpg", "media/missing.jpg"]);

    expect(files.map((bytes) => bytes && [...bytes])).toEqual([null, [1], null]);
  });

  it("reports a read error instead of rejecting", async () => {
    const { environment, useCases } = await createJournalWithFile();
    const readError = new Error("EIO");
    environment.fileStore.readBytes = () => Promise.reject(readError);

    expect(await useCases.readOptionalMediaFiles(["media/a.jpg"])).toEqual([null]);
    expect(environment.reportedErrors.splice(0)).toEqual([readError]);
  });
});
