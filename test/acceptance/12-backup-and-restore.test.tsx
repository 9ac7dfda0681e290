import { screen } from "@testing-library/react-native";
import { addSightingWithMissingPhoto, createFilledJournal } from "../support/backupArchives";
import { takeJournalSnapshot } from "../support/journalSnapshot";
import { pressAndAwaitOverlay } from "../support/pressAndAwaitOverlay";
import { pressButton, pressByRole, renderApp, typeText } from "../support/renderApp";

it("warns about 1 missing file on export, and restores everything after an erasure", async () => {
  const journal = await createFilledJournal();
  await addSightingWithMissingPhoto(journal);
  const environment = await renderApp(journal);

  await pressByRole("tab", "Me");
  await pressButton(/^Backup/);
  await pressAndAwaitOverlay("Create backup");
  expect(screen.getByText("1 file was missing")).toBeOnTheScreen();
  expect(screen.getByText("Photo · 1 Jun 2026, 12:00")).toBeOnTheScreen();
  const expectedSnapshot = await takeJournalSnapshot(journal);

  await pressButton("Back");
  await pressButton("Erase all data");
  await typeText("Type ERASE to confirm", "ERASE");
  await pressAndAwaitOverlay("Erase everything");
  expect(screen.getByText("No encounters yet")).toBeOnTheScreen();

  const [sharedFile] = environment.outputs.sharedFiles;
  environment.pickedUris = [await environment.writeCacheFile(sharedFile!.bytes)];
  await pressByRole("tab", "Me");
  await pressButton(/^Backup/);
  await pressAndAwaitOverlay("Restore from a backup");
  await pressAndAwaitOverlay("Replace my journal");
  expect(screen.getByText("3 encounters are back.")).toBeOnTheScreen();

  expect(await takeJournalSnapshot(journal)).toEqual(expectedSnapshot);
  await pressButton("Back");
  await pressByRole("tab", "Collection");
  await pressButton(/^Cat/);
  await pressButton(/^Ginger/);
  expect(screen.getByLabelText(/^First meeting, 1 Jun 2026/)).toBeOnTheScreen();
});
