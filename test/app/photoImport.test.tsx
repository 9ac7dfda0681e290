import { screen } from "@testing-library/react-native";
import type { PhotoPicker } from "../../apps/mobile/src/services/photoPicker";
import { createFakePhotoPicker } from "../../dev/fakes/createFakePhotoPicker";
import { waitForever } from "../../dev/fakes/fakeEnvironment";
import {
  importFromNegativeList,
  openNegativeList,
  waitForImportSummary,
} from "../support/negativeListActions";
import { pressButton, pressByRole, renderApp } from "../support/renderApp";
import { addNegative, createTestJournal, type TestJournal } from "../support/testJournal";

function queryNegatives() {
  return screen.queryAllByRole("button", { name: /^Negative, / });
}

function renderWithPicker(journal: TestJournal, overrides: Partial<PhotoPicker>) {
  const photoPicker = { ...createFakePhotoPicker(journal.environment), ...overrides };
  return renderApp(journal, { photoPicker });
}

async function importSeeds(...seeds: number[]) {
  const environment = await renderApp();
  const sourceUris = await Promise.all(seeds.map((seed) => environment.writeJpeg({ seed })));
  await openNegativeList();
  await importFromNegativeList(environment, sourceUris);
}

async function pickDuplicateOnCapture() {
  const journal = await createTestJournal();
  await addNegative(journal, { seed: 1 });
  const environment = await renderApp(journal);
  const sourceUri = await environment.writeJpeg({ seed: 1 });
  environment.pickedUris = [sourceUri];
  await pressByRole("tab", "Capture");
  await pressButton("Choose from library");
  return { environment, sourceUri };
}

it("summarizes imported, skipped and failed photos", async () => {
  const environment = await renderApp();
  await openNegativeList();

  await importFromNegativeList(environment, [
    await environment.writeJpeg({ seed: 1 }),
    await environment.writeJpeg({ seed: 1 }),
    await environment.writeCacheFile(new Uint8Array()),
    await environment.writeJpeg({ seed: 2 }),
  ]);

  expect(screen.getByText("2 photos imported")).toBeOnTheScreen();
  expect(screen.getByText("1 photo skipped")).toBeOnTheScreen();
  expect(screen.getByText("1 photo failed")).toBeOnTheScreen();
  expect(screen.getByText(/isn’t a picture Oftmet can open/)).toBeOnTheScreen();
});

it("imports the skipped photos on Import anyway", async () => {
  await importSeeds(1, 1, 2);

  await pressButton("Import anyway");
  await waitForImportSummary();

  expect(screen.getByText("3 photos imported")).toBeOnTheScreen();
});

it("deletes the copy of a skipped photo when the summary closes", async () => {
  const environment = await renderApp();
  const duplicateUri = await environment.writeJpeg({ seed: 1 });
  await openNegativeList();
  await importFromNegativeList(environment, [
    await environment.writeJpeg({ seed: 1 }),
    duplicateUri,
  ]);

  await pressButton("Close");

  expect(await environment.fileStore.getFileSize(duplicateUri)).toBeNull();
});

it("selects the new negatives from the summary", async () => {
  await importSeeds(1, 2);

  await pressButton("Select the new negatives");

  expect(screen.getByRole("button", { name: "Quick develop 2" })).toBeOnTheScreen();
});

it("keeps the finished photos when the import is cancelled", async () => {
  const environment = await renderApp();
  const sourceUris = await Promise.all([1, 2, 3].map((seed) => environment.writeJpeg({ seed })));
  const suspendedUri = sourceUris[1];
  const { readBytes } = environment.fileStore;
  environment.fileStore.readBytes = (uri) =>
    uri === suspendedUri ? waitForever() : readBytes(uri);
  await openNegativeList();
  await importFromNegativeList(environment, sourceUris);
  expect(screen.getByText("Photo 2 of 3")).toBeOnTheScreen();

  await pressButton("Cancel");
  await waitForImportSummary();

  expect(screen.getByText("2 photos left out")).toBeOnTheScreen();
  await pressButton("Done");
  expect(queryNegatives()).toHaveLength(1);
});

it("still counts the cancelled photos after Import anyway", async () => {
  const environment = await renderApp();
  const sourceUris = await Promise.all([1, 1, 2].map((seed) => environment.writeJpeg({ seed })));
  const suspendedUri = sourceUris[2];
  const { readBytes } = environment.fileStore;
  environment.fileStore.readBytes = (uri) =>
    uri === suspendedUri ? waitForever() : readBytes(uri);
  await openNegativeList();
  await importFromNegativeList(environment, sourceUris);
  await pressButton("Cancel");
  await waitForImportSummary();

  await pressButton("Import anyway");
  await waitForImportSummary();

  expect(screen.getByText("1 photo left out")).toBeOnTheScreen();
});

it("explains missing places before picking without media location access", async () => {
  const environment = await renderWithPicker(await createTestJournal(), {
    requestMediaLocationAccess: async () => false,
  });
  await openNegativeList();

  await importFromNegativeList(environment, [await environment.writeJpeg()]);
  expect(screen.getByText("Places will be missing")).toBeOnTheScreen();

  await pressButton("Continue without places");
  await waitForImportSummary();
  expect(screen.getByText("1 photo imported")).toBeOnTheScreen();
});

it("links to system settings when library access is denied", async () => {
  const environment = await renderApp(
    await createTestJournal({ photoLibraryPermission: "denied" }),
  );
  await pressByRole("tab", "Capture");

  await pressButton("Choose from library");
  await pressButton("Open Settings");

  expect(environment.outputs.openedUrls).toEqual(["app-settings:"]);
});

it("opens the form for a single duplicate on Import anyway", async () => {
  await pickDuplicateOnCapture();
  expect(screen.getByText("You already have this photo")).toBeOnTheScreen();

  await pressButton("Import anyway");

  expect(screen.getByRole("heading", { name: "New encounter" })).toBeOnTheScreen();
});

it("deletes the copy of a single duplicate on Cancel", async () => {
  const { environment, sourceUri } = await pickDuplicateOnCapture();

  await pressButton("Cancel");

  expect(await environment.fileStore.getFileSize(sourceUri)).toBeNull();
});

it("imports a pending selection at launch", async () => {
  const journal = await createTestJournal();
  const sourceUris = [await journal.environment.writeJpeg()];

  await renderWithPicker(journal, { recoverPendingUris: async () => sourceUris });
  await waitForImportSummary();
  await pressButton("Done");

  expect(queryNegatives()).toHaveLength(1);
});
