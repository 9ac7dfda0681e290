import { readPhotoMetadata, writePhotoMetadata } from "@oftmet/exif";
import { decodeImage, readImageSize } from "@oftmet/graphics";
import * as piexif from "piexif-ts/dist/piexif.js";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { waitForever } from "../../../dev/fakes/fakeEnvironment";
import type { NodeEnvironment } from "../../../test/support/createNodeEnvironment";
import { collectFaultOutcomes, FAULT_MODES } from "../../../test/support/faultInjection";
import { createJpeg } from "../../../test/support/testImages";
import {
  addNegative,
  createTestJournal,
  listCacheFiles,
  listMediaFiles,
  type TestJournal,
} from "../../../test/support/testJournal";
import { resolveDocumentUri, type UseCases } from "../src";

const IMAGE_FORMATS = { PNG: 4, WebP: 6 };

let journal: TestJournal;
let environment: NodeEnvironment;
let useCases: UseCases;

beforeEach(async () => {
  journal = await createTestJournal({ cutout: "reject" });
  ({ environment, useCases } = journal);
});

afterEach(() => {
  vi.useRealTimers();
});

function writeJpegs(...seeds: number[]) {
  return Promise.all(seeds.map((seed) => environment.writeJpeg({ seed })));
}

function readStoredFile(path: string) {
  return environment.fileStore.readBytes(resolveDocumentUri(environment.fileStore, path));
}

async function getStoredSize(path: string) {
  const { width, height } = readImageSize(environment.skia, await readStoredFile(path));
  return [width, height];
}

function importUntilCancelled(sourceUris: string[], processedLimit: number) {
  const controller = new AbortController();
  return useCases.importPhotos({
    sourceUris,
    signal: controller.signal,
    onProgress: (processedCount) => processedCount === processedLimit && controller.abort(),
  });
}

async function importBytes(bytes: Uint8Array, fileName = "photo.jpg") {
  const sourceUri = environment.fileStore.cacheDirectoryUri + fileName;
  await environment.fileStore.writeBytes(sourceUri, bytes);
  const { negativeIds } = await useCases.importPhotos({ sourceUris: [sourceUri] });
  return useCases.getNegative(negativeIds[0]!);
}

function suspendFileReads(suspendedUri: string) {
  const { readBytes } = environment.fileStore;
  return vi
    .spyOn(environment.fileStore, "readBytes")
    .mockImplementation((uri) => (uri === suspendedUri ? waitForever() : readBytes(uri)));
}

describe("stored files", () => {
  it("limits the photo to 2560 px and the thumbnail to 480 px", async () => {
    const negative = await importBytes(createJpeg(environment.skia, { width: 320, height: 5120 }));

    expect(await getStoredSize(negative.photoUri)).toEqual([160, 2560]);
    expect(await getStoredSize(negative.thumbnailUri)).toEqual([30, 480]);
  });

  it("holds no date or coordinates", async () => {
    const options = { dateTime: "2024:04:10 16:25:35", coordinates: { lat: 31, lng: 121 } };

    const { photoUri } = await importBytes(createJpeg(environment.skia, options));

    expect(readPhotoMetadata(await readStoredFile(photoUri))).toMatchObject({
      coordinates: null,
      localDateTime: null,
    });
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    "has the upright size for orientation %i",
    async (orientation) => {
      const exifBlock = piexif.dump({
        "0th": { [piexif.TagValues.ImageIFD.Orientation]: orientation },
      });
      const jpeg = Buffer.from(createJpeg(environment.skia, { width: 64, height: 48 }));

      const { photoUri } = await importBytes(
        Buffer.from(piexif.insert(exifBlock, jpeg.toString("latin1")), "latin1"),
      );

      expect(await getStoredSize(photoUri)).toEqual(orientation <= 4 ? [64, 48] : [48, 64]);
    },
  );

  it.each(Object.entries(IMAGE_FORMATS))(
    "is a JPEG for a %s named .heic",
    async (_name, format) => {
      const { skia } = environment;
      const bytes = decodeImage(skia, createJpeg(skia)).encodeToBytes(format, 90);

      const { photoUri } = await importBytes(bytes, "photo.heic");

      expect([...(await readStoredFile(photoUri)).subarray(0, 2)]).toEqual([0xff, 0xd8]);
    },
  );
});

describe("metadata", () => {
  it("keeps the wall-clock time and the offset", async () => {
    const metadata = {
      coordinates: null,
      localDateTime: "2024-04-10T16:25:35",
      utcOffset: "-05:00",
    };

    const negative = await importBytes(writePhotoMetadata(createJpeg(environment.skia), metadata));

    expect(negative).toMatchObject({ takenAt: "2024-04-10T16:25:35", utcOffset: "-05:00" });
  });

  it("leaves takenAt null for a zeroed date", async () => {
    const negativeId = await addNegative(journal, { dateTime: "0000:00:00 00:00:00" });

    expect((await useCases.getNegative(negativeId)).takenAt).toBeNull();
  });

  it("never requests the device's position", async () => {
    const getCurrentPosition = vi.spyOn(environment.ports.locationProvider, "getCurrentPosition");

    const negative = await useCases.getNegative(await addNegative(journal));

    expect(negative).toMatchObject({ lat: null, lng: null });
    expect(getCurrentPosition).not.toHaveBeenCalled();
  });
});

describe("duplicates", () => {
  it("creates two negatives from A, A, B", async () => {
    const sourceUris = await writeJpegs(1, 1, 2);

    const { duplicateUris } = await useCases.importPhotos({ sourceUris });

    expect(await useCases.countNegatives()).toBe(2);
    expect(duplicateUris).toEqual([sourceUris[1]]);
  });

  it("skips the photo of a saved sighting", async () => {
    await useCases.createSightingsFromNegatives({
      negativeIds: [await addNegative(journal, { seed: 1 })],
      draft: { categoryId: "bird", profile: { kind: "none" }, takenAt: "2026-06-01T12:00:00" },
    });
    const sourceUris = await writeJpegs(1);

    const result = await useCases.importPhotos({ sourceUris });

    expect(result).toMatchObject({ negativeIds: [], duplicateUris: sourceUris });
  });

  it("imports the skipped files with allowsDuplicates", async () => {
    const { duplicateUris } = await useCases.importPhotos({ sourceUris: await writeJpegs(1, 1) });

    await useCases.importPhotos({ sourceUris: duplicateUris, allowsDuplicates: true });

    expect(await useCases.countNegatives()).toBe(2);
  });

  it("imports a photo again after its negative is deleted", async () => {
    await useCases.deleteNegatives([await addNegative(journal, { seed: 1 })]);

    const { negativeIds } = await useCases.importPhotos({ sourceUris: await writeJpegs(1) });

    expect(negativeIds).toHaveLength(1);
  });
});

describe("failures", () => {
  it("imports two of a valid, an empty, a never-resolving and a valid file", async () => {
    const [firstUri, suspendedUri, lastUri] = await writeJpegs(1, 2, 3);
    const emptyUri = await environment.writeCacheFile(new Uint8Array());
    suspendFileReads(suspendedUri!);
    vi.useFakeTimers();

    const pendingResult = useCases.importPhotos({
      sourceUris: [firstUri!, emptyUri, suspendedUri!, lastUri!],
    });
    await vi.advanceTimersByTimeAsync(30_000);

    const { failures } = await pendingResult;
    expect(await useCases.countNegatives()).toBe(2);
    expect(failures.map(({ code }) => code)).toEqual(["notAnImage", "unreadableFile"]);
  });

  it("keeps the first of three photos and no partial file when the disk fills", async () => {
    const { fileStore } = environment;
    function fillDisk() {
      vi.spyOn(fileStore, "getFreeByteCount").mockResolvedValue(0);
      vi.spyOn(fileStore, "moveFile").mockImplementation(async (_sourceUri, targetUri) => {
        await fileStore.writeBytes(targetUri, Uint8Array.of(0xff, 0xd8));
        throw new Error("ENOSPC");
      });
    }

    const { negativeIds, failures } = await useCases.importPhotos({
      sourceUris: await writeJpegs(1, 2, 3),
      onProgress: (processedCount) => processedCount === 1 && fillDisk(),
    });

    const { photoUri, thumbnailUri } = await useCases.getNegative(negativeIds[0]!);
    const expectedUris = [photoUri, thumbnailUri].map((path) =>
      resolveDocumentUri(fileStore, path),
    );
    expect(await useCases.countNegatives()).toBe(1);
    expect(new Set(await listMediaFiles(journal))).toEqual(new Set(expectedUris));
    expect(failures.map(({ code }) => code)).toEqual(["storageFull", "storageFull"]);
  });

  it("rejects a file over 100 MB without reading it", async () => {
    const sourceUris = await writeJpegs(1);
    vi.spyOn(environment.fileStore, "getFileSize").mockResolvedValue(100_000_001);
    const readBytes = vi.spyOn(environment.fileStore, "readBytes");

    const { failures } = await useCases.importPhotos({ sourceUris });

    expect(failures).toEqual([{ code: "fileTooLarge", details: { limit: 100 } }]);
    expect(readBytes).not.toHaveBeenCalled();
  });

  it.each(FAULT_MODES)("keeps rows and files consistent after a %s at any step", async (mode) => {
    const sourceUris = await writeJpegs(1);

    const outcomes = await collectFaultOutcomes(journal, mode, (faultyJournal) =>
      faultyJournal.useCases.importPhotos({ sourceUris }),
    );

    expect(outcomes.length).toBeGreaterThan(10);
    for (const { stepName, snapshot } of outcomes) {
      expect(snapshot.unreferencedUris, stepName).toEqual([]);
      expect(snapshot.tables.negatives!.flatMap(Object.values), stepName).not.toContain("missing");
    }
  });
});

describe("progress and cancellation", () => {
  it("reports the processed count before each photo", async () => {
    const onProgress = vi.fn();

    await useCases.importPhotos({ sourceUris: await writeJpegs(1, 2, 3), onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0, 1, 2]);
  });

  it("decodes one photo at a time", async () => {
    const { imageEncoder } = environment.ports;
    const { encodeJpeg } = imageEncoder;
    const activeCounts: number[] = [];
    let activeCount = 0;
    vi.spyOn(imageEncoder, "encodeJpeg").mockImplementation((...parameters) => {
      activeCounts.push(++activeCount);
      return encodeJpeg(...parameters).finally(() => activeCount--);
    });

    await useCases.importPhotos({ sourceUris: await writeJpegs(1, 2, 3) });

    expect(Math.max(...activeCounts)).toBe(1);
  });

  it("reports a duplicate before the cancellation as skipped, not as cancelled", async () => {
    const sourceUris = await writeJpegs(1, 1, 2, 3);

    expect(await importUntilCancelled(sourceUris, 2)).toMatchObject({
      duplicateUris: [sourceUris[1]],
      cancelledCount: 2,
    });
  });

  it("keeps the finished photos when cancelled during a read that never resolves", async () => {
    const sourceUris = await writeJpegs(1, 2, 3);
    const readBytes = suspendFileReads(sourceUris[1]!);
    const controller = new AbortController();

    const pendingResult = useCases.importPhotos({ sourceUris, signal: controller.signal });
    await vi.waitFor(() => expect(readBytes).toHaveBeenCalledWith(sourceUris[1]), 60_000);
    controller.abort();

    expect(await pendingResult).toMatchObject({ failures: [], cancelledCount: 2 });
    expect(await useCases.countNegatives()).toBe(1);
  });
});

describe("picker copies", () => {
  it("deletes the copies of imported and failed photos", async () => {
    const emptyUri = await environment.writeCacheFile(new Uint8Array());

    await useCases.importPhotos({ sourceUris: [emptyUri, await environment.writeJpeg()] });

    expect(await listCacheFiles(journal)).toEqual([]);
  });

  it("keeps only the copies of skipped duplicates on cancellation", async () => {
    const sourceUris = await writeJpegs(1, 1, 2, 3);

    await importUntilCancelled(sourceUris, 2);

    expect(await listCacheFiles(journal)).toEqual([sourceUris[1]]);
  });

  it("never deletes a file outside the cache directory", async () => {
    const originalUri = `${environment.rootDirectory}/library/original.jpg`;
    await environment.fileStore.moveFile(await environment.writeJpeg(), originalUri);

    await useCases.importPhotos({ sourceUris: [originalUri] });

    expect(await environment.fileStore.getFileSize(originalUri)).toBeGreaterThan(0);
  });
});
