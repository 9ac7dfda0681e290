import type { CutoutResult } from "@oftmet/use-cases";
import { delay } from "es-toolkit";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { waitForever } from "../../../dev/fakes/fakeEnvironment";
import { collectFaultOutcomes, FAULT_MODES } from "../../../test/support/faultInjection";
import { takeJournalSnapshot } from "../../../test/support/journalSnapshot";
import {
  addNegative,
  addSighting,
  createTestJournal,
  listCacheFiles,
  listMediaFiles,
  restartJournal,
  type TestJournal,
} from "../../../test/support/testJournal";
import { decodePixels } from "../../../test/support/testPixels";

const MANUAL_IMAGES = { stickerBytes: Uint8Array.of(1, 2), cutoutBytes: Uint8Array.of(3) };

let journal: TestJournal;
beforeEach(async () => {
  journal = await createTestJournal();
  vi.useFakeTimers();
});

/** Runs the job until it is idle or waits for a cutout. */
function flushJobs() {
  return vi.advanceTimersByTimeAsync(0);
}

async function getPhoto(sightingId: string) {
  await flushJobs();
  return (await journal.useCases.getSightingDetail(sightingId)).photo!;
}

async function addPhoto() {
  return getPhoto((await addSighting(journal)).sightingId);
}

async function addBatch(photoCount: number) {
  const negativeIds: string[] = [];
  while (negativeIds.length < photoCount)
    negativeIds.push(await addNegative(journal, { dateTime: "2026:06:01 12:00:00" }));
  await journal.useCases.createSightingsFromNegatives({
    negativeIds,
    draft: { categoryId: "cat", profile: { kind: "none" } },
  });
  await flushJobs();
  return negativeIds;
}

async function listSortedStates(sightingIds: string[]) {
  const states: string[] = [];
  for (const sightingId of sightingIds) states.push((await getPhoto(sightingId)).cutoutState);
  return states.sort();
}

/** Holds every later cutout. Each entry of the returned array completes one, in starting order. */
function deferCutouts() {
  const { cutout } = journal.environment.ports;
  const runCutout = cutout.run;
  const completions: (() => Promise<unknown>)[] = [];
  cutout.run = (photoUri) =>
    new Promise<CutoutResult>((resolve) => {
      const result = runCutout(photoUri);
      completions.push(() => {
        resolve(result);
        return flushJobs();
      });
    });
  return completions;
}

describe("the cutout job", () => {
  it("stores the bordered sticker and the smaller cutout", async () => {
    const { cutoutState, stickerUri, cutoutUri } = await addPhoto();

    const { environment, useCases } = journal;
    const sticker = decodePixels(environment.skia, await useCases.readMediaFile(stickerUri!));
    const cutout = decodePixels(environment.skia, await useCases.readMediaFile(cutoutUri!));
    expect(cutoutState).toBe("done");
    expect(sticker.width).toBeGreaterThan(cutout.width);
  });

  it("leaves no cache file", async () => {
    await addPhoto();
    expect(await listCacheFiles(journal)).toEqual([]);
  });

  it("marks a rejected cutout as failed", async () => {
    journal.environment.settings.cutout = "reject";
    expect(await addPhoto()).toMatchObject({ cutoutState: "failed", stickerUri: null });
  });

  it("times out after exactly 10 s", async () => {
    journal.environment.settings.cutout = "hang";
    const { sightingId } = await addPhoto();

    await vi.advanceTimersByTimeAsync(9999);
    expect((await getPhoto(sightingId)).cutoutState).toBe("pending");
    await vi.advanceTimersByTimeAsync(1);
    expect((await getPhoto(sightingId)).cutoutState).toBe("timedOut");
  });

  it("starts a photo's 10 s when its own cutout starts", async () => {
    journal.environment.settings.cutout = "hang";
    const sightingIds = await addBatch(2);

    await vi.advanceTimersByTimeAsync(19_999);

    expect(await listSortedStates(sightingIds)).toEqual(["pending", "timedOut"]);
  });

  it("starts the next photo only when a timed-out cutout has ended", async () => {
    const completions = deferCutouts();
    journal.environment.ports.cutout.waitUntilIdle = () => delay(25_000);
    await addBatch(2);

    await vi.advanceTimersByTimeAsync(34_999);
    expect(completions).toHaveLength(1);
    await vi.advanceTimersByTimeAsync(1);
    expect(completions).toHaveLength(2);
  });

  it("starts the next photo 60 s after the timeout of a cutout that never ends", async () => {
    const completions = deferCutouts();
    journal.environment.ports.cutout.waitUntilIdle = waitForever;
    await addBatch(2);

    await vi.advanceTimersByTimeAsync(70_000);

    expect(completions).toHaveLength(2);
  });

  it("runs one cutout at a time", async () => {
    const completions = deferCutouts();
    await addBatch(3);
    expect(completions).toHaveLength(1);

    await completions[0]!();
    expect(completions).toHaveLength(2);
  });

  it("takes a new shot ahead of earlier and later imports", async () => {
    const completions = deferCutouts();
    await addBatch(2);
    const { sightingId } = await addPhoto();
    await addBatch(2);

    await completions[0]!();
    await completions[1]!();

    expect((await getPhoto(sightingId)).cutoutState).toBe("done");
  });

  it("resumes a cutout that a restart interrupted", async () => {
    journal.environment.settings.cutout = "hang";
    const { sightingId } = await addPhoto();

    journal.environment.settings.cutout = "resolve";
    journal = await restartJournal(journal);

    expect((await getPhoto(sightingId)).cutoutState).toBe("done");
  });

  it("marks the photo as failed when its files cannot be stored", async () => {
    const { fileStore, reportedErrors } = journal.environment;
    const completions = deferCutouts();
    const { sightingId } = await addPhoto();
    const error = new Error("ENOSPC");
    vi.spyOn(fileStore, "moveFile").mockRejectedValue(error);

    await completions[0]!();

    expect(reportedErrors.splice(0)).toEqual([error]);
    expect((await getPhoto(sightingId)).cutoutState).toBe("failed");
    expect(await listCacheFiles(journal)).toEqual([]);
  });
});

describe("a late result", () => {
  it("is discarded after the timeout", async () => {
    const completions = deferCutouts();
    const { sightingId } = await addPhoto();
    await vi.advanceTimersByTimeAsync(10_000);

    await completions[0]!();

    expect(await getPhoto(sightingId)).toMatchObject({ cutoutState: "timedOut", stickerUri: null });
    expect(await listCacheFiles(journal)).toEqual([]);
  });

  it("is discarded after a retry has started", async () => {
    const completions = deferCutouts();
    const { id, sightingId } = await addPhoto();
    await vi.advanceTimersByTimeAsync(10_000);
    await journal.useCases.retryCutout(id);

    await completions[0]!();

    expect(await getPhoto(sightingId)).toMatchObject({ cutoutState: "pending", stickerUri: null });
  });

  it("is discarded after the sighting's deletion", async () => {
    const completions = deferCutouts();
    const { sightingId } = await addPhoto();
    await journal.useCases.deleteSighting(sightingId);

    await completions[0]!();

    expect([...(await listMediaFiles(journal)), ...(await listCacheFiles(journal))]).toEqual([]);
  });

  it("is discarded after the journal has closed", async () => {
    const completions = deferCutouts();
    await addPhoto();
    await journal.close();

    await completions[0]!();

    expect(await listCacheFiles(journal)).toEqual([]);
  });
});

describe("retryCutout", () => {
  it("gives a failed photo its sticker", async () => {
    journal.environment.settings.cutout = "reject";
    const { id, sightingId } = await addPhoto();

    journal.environment.settings.cutout = "resolve";
    await journal.useCases.retryCutout(id);

    expect(await getPhoto(sightingId)).toMatchObject({
      cutoutState: "done",
      stickerUri: expect.any(String),
    });
  });

  it("replaces the previous sticker's files", async () => {
    const { id, sightingId, stickerUri } = await addPhoto();

    await journal.useCases.retryCutout(id);

    expect((await getPhoto(sightingId)).stickerUri).not.toBe(stickerUri);
    expect((await takeJournalSnapshot(journal)).unreferencedUris).toEqual([]);
  });

  it.each([
    ["reject", "failed"],
    ["hang", "timedOut"],
  ] as const)("keeps the previous sticker when the outcome is %s", async (outcome, cutoutState) => {
    const { id, sightingId, stickerUri } = await addPhoto();
    const expectedUris = await listMediaFiles(journal);

    journal.environment.settings.cutout = outcome;
    await journal.useCases.retryCutout(id);
    await vi.advanceTimersByTimeAsync(10_000);

    expect(await getPhoto(sightingId)).toMatchObject({ cutoutState, stickerUri });
    expect(await listMediaFiles(journal)).toEqual(expectedUris);
  });

  it("has priority over the pending cutouts of a batch", async () => {
    const [sightingId] = await addBatch(2);
    const completions = deferCutouts();
    await addBatch(3);

    await journal.useCases.retryCutout((await getPhoto(sightingId!)).id);
    await completions[0]!();
    await completions[1]!();

    expect((await getPhoto(sightingId!)).cutoutState).toBe("done");
  });

  it("rejects with photoMissing when the photo's file is missing", async () => {
    const { id, fileUri } = await addPhoto();
    const { fileStore } = journal.environment;
    await fileStore.deleteFile(fileStore.documentDirectoryUri + fileUri);

    await expect(journal.useCases.retryCutout(id)).rejects.toMatchObject({ code: "photoMissing" });
  });

  it.each(FAULT_MODES)("keeps a sticker and leaks no file after a %s at any step", async (mode) => {
    const { id } = await addPhoto();
    const { stickerUri, cutoutUri } = (await takeJournalSnapshot(journal)).tables.photos![0]!;

    const outcomes = await collectFaultOutcomes(journal, mode, ({ useCases }) =>
      useCases.retryCutout(id),
    );

    expect(outcomes.length).toBeGreaterThan(0);
    for (const { stepName, snapshot } of outcomes) {
      expect(snapshot.tables.photos, stepName).toMatchObject([{ stickerUri, cutoutUri }]);
      expect(snapshot.unreferencedUris, stepName).toEqual([]);
    }
  });
});

describe("saveManualCutout", () => {
  async function readStickerBytes(sightingId: string) {
    return journal.useCases.readMediaFile((await getPhoto(sightingId)).stickerUri!);
  }

  it("replaces the automatic sticker and its files", async () => {
    const { id, sightingId } = await addPhoto();

    await journal.useCases.saveManualCutout({ photoId: id, ...MANUAL_IMAGES });

    expect(await readStickerBytes(sightingId)).toEqual(MANUAL_IMAGES.stickerBytes);
    expect((await takeJournalSnapshot(journal)).unreferencedUris).toEqual([]);
  });

  it("is not overwritten by an automatic cutout that was running", async () => {
    const completions = deferCutouts();
    const { id, sightingId } = await addPhoto();

    await journal.useCases.saveManualCutout({ photoId: id, ...MANUAL_IMAGES });
    await completions[0]!();

    expect(await readStickerBytes(sightingId)).toEqual(MANUAL_IMAGES.stickerBytes);
  });

  it("stays done when the automatic cutout that was running times out", async () => {
    journal.environment.settings.cutout = "hang";
    const { id, sightingId } = await addPhoto();

    await journal.useCases.saveManualCutout({ photoId: id, ...MANUAL_IMAGES });
    await vi.advanceTimersByTimeAsync(10_000);

    expect((await getPhoto(sightingId)).cutoutState).toBe("done");
  });

  it("rejects an unknown photoId and leaves no file", async () => {
    await expect(
      journal.useCases.saveManualCutout({ photoId: "unknown", ...MANUAL_IMAGES }),
    ).rejects.toMatchObject({ code: "notFound" });
    expect(await listMediaFiles(journal)).toEqual([]);
  });
});
