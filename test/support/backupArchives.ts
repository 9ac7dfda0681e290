import type { ArchiveControls } from "@oftmet/use-cases";
import JSZip from "jszip";
import { addNegative, addSighting, createTestJournal, type TestJournal } from "./testJournal";

/** Two sightings of Ginger with stickers, a place, two unlocks, a negative and changed settings. */
export async function createFilledJournal() {
  const journal = await createTestJournal();
  const { profileId } = await addSighting(journal, {
    profileName: "Ginger",
    coordinates: { lat: 31.25, lng: 121.5 },
    note: "在窗台上晒太阳",
    values: { "cat-fed": true, "cat-coat": "cat-coat-tabby" },
  });
  await addSighting(journal, { profileId, takenAt: "2026-07-04T08:30:00", note: "New collar" });
  await addNegative(journal);
  await journal.useCases.updateThemeSettings({ activeSlot: 7 });
  await journal.useCases.updatePreferences({ shareTemplate: "receipt" });
  await journal.waitUntilIdle();
  return journal;
}

/** Saves a cat on 1 June 2026 at 12:00, then deletes its full-size photo. */
export async function addSightingWithMissingPhoto(journal: TestJournal) {
  const { fileStore } = journal.environment;
  const { sightingId } = await addSighting(journal);
  await journal.waitUntilIdle();
  const { photo } = await journal.useCases.getSightingDetail(sightingId);
  await fileStore.deleteFile(fileStore.documentDirectoryUri + photo!.fileUri);
  return photo!.fileUri;
}

export async function exportArchive({ environment, useCases }: TestJournal) {
  const result = await useCases.exportBackup();
  return environment.fileStore.readBytes(result!.archiveUri);
}

export async function stageArchive({ environment, useCases }: TestJournal, bytes: Uint8Array) {
  return (await useCases.stageBackup({ sourceUri: await environment.writeCacheFile(bytes) }))!;
}

export async function restoreArchive(
  journal: TestJournal,
  bytes: Uint8Array,
  controls?: ArchiveControls,
) {
  const { stagedPath } = await stageArchive(journal, bytes);
  return journal.useCases.restoreBackup({ stagedPath, ...controls });
}

/** Returns the archive that jszip writes, deflated, after `editZip`. */
export async function editArchive(bytes: Uint8Array, editZip: (zip: JSZip) => unknown) {
  const zip = await JSZip.loadAsync(bytes);
  await editZip(zip);
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE", streamFiles: true });
}

export function editEntryText(bytes: Uint8Array, name: string, editText: (text: string) => string) {
  return editArchive(bytes, async (zip) =>
    zip.file(name, editText(await zip.file(name)!.async("string"))),
  );
}

/** Moves every entry into one directory, beside the metadata entries that macOS adds. */
export function rezipLikeMacOs(bytes: Uint8Array) {
  return editArchive(bytes, async (zip) => {
    for (const entry of zip.file(/./)) {
      const name = `又见 backup/${entry.name}`;
      zip.file(name, await entry.async("uint8array")).remove(entry.name);
      zip.file(`__MACOSX/${name.replace(/[^/]+$/, "._$&")}`, "AppleDouble");
    }
    zip.file("又见 backup/.DS_Store", "Bud1");
  });
}

/** Returns controls that cancel the task once `phase` has made some progress. */
export function createCancellingControls(phase: string): ArchiveControls {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress(progress) {
      if (progress.phase === phase && progress.percent > 0) controller.abort();
    },
  };
}

/** Waits for the background jobs, then lists the files below `path` in the document directory. */
export async function listDocumentFiles(journal: TestJournal, path: string) {
  await journal.waitUntilIdle();
  const { fileStore } = journal.environment;
  return fileStore.listFiles(fileStore.documentDirectoryUri + path);
}
