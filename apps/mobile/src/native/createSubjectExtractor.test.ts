import { delay } from "es-toolkit";
import { expect, it, vi } from "vitest";
import { createTestEnvironment } from "../../../../test/support/testJournal";
import { createSubjectExtractor } from "./createSubjectExtractor";

const SUBJECT_BYTES = Uint8Array.of(1, 2, 3);

it("returns the bytes of the library's output file and deletes it", async () => {
  const { fileStore, writeCacheFile } = await createTestEnvironment();
  const subjectUri = await writeCacheFile(SUBJECT_BYTES);
  const { extractSubject } = createSubjectExtractor(fileStore, async () => subjectUri);

  expect(await extractSubject("photo.jpg")).toEqual(SUBJECT_BYTES);
  expect(await fileStore.getFileSize(subjectUri)).toBeNull();
});

it("rejects an unchanged URI without deleting the photo", async () => {
  const { fileStore, writeJpeg } = await createTestEnvironment();
  const photoUri = await writeJpeg();
  const { extractSubject } = createSubjectExtractor(fileStore, async (uri) => uri);

  await expect(extractSubject(photoUri)).rejects.toThrow("unchanged");
  expect(await fileStore.getFileSize(photoUri)).toBeGreaterThan(0);
});

it("never calls the library while another call runs", async () => {
  const { fileStore, writeCacheFile } = await createTestEnvironment();
  const events: string[] = [];
  const { extractSubject } = createSubjectExtractor(fileStore, async (photoUri) => {
    events.push(`start ${photoUri}`);
    await delay(0);
    events.push(`end ${photoUri}`);
    return writeCacheFile(SUBJECT_BYTES);
  });

  await Promise.all([extractSubject("a"), extractSubject("b")]);

  expect(events).toEqual(["start a", "end a", "start b", "end b"]);
});

it("continues with the next photo after a rejection", async () => {
  const { fileStore, writeCacheFile } = await createTestEnvironment();
  const removeBackground = vi
    .fn(() => writeCacheFile(SUBJECT_BYTES))
    .mockRejectedValueOnce(new Error("Failed to create mask"));
  const { extractSubject } = createSubjectExtractor(fileStore, removeBackground);

  await expect(extractSubject("a")).rejects.toThrow("Failed to create mask");
  expect(await extractSubject("b")).toEqual(SUBJECT_BYTES);
});

it("is idle only after the running call has ended", async () => {
  const { fileStore, writeCacheFile } = await createTestEnvironment();
  const events: string[] = [];
  const { extractSubject, waitUntilIdle } = createSubjectExtractor(fileStore, async () => {
    await delay(0);
    events.push("end");
    return writeCacheFile(SUBJECT_BYTES);
  });

  await Promise.all([extractSubject("a"), waitUntilIdle().then(() => events.push("idle"))]);

  expect(events).toEqual(["end", "idle"]);
});
