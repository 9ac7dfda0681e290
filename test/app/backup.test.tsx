import { screen } from "@testing-library/react-native";
import JSZip from "jszip";
import {
  createFilledJournal,
  exportArchive,
  listDocumentFiles,
  rezipLikeMacOs,
} from "../support/backupArchives";
import type { NodeEnvironment } from "../support/createNodeEnvironment";
import { pressAndAwaitOverlay } from "../support/pressAndAwaitOverlay";
import { advanceTime, pressButton, pressByRole, renderApp, typeText } from "../support/renderApp";
import { addProfile, createTestJournal, type TestJournal } from "../support/testJournal";

async function openSettingsRow(name: string | RegExp, journal?: TestJournal) {
  const environment = await renderApp(journal);
  await pressByRole("tab", "Me");
  await pressButton(name);
  return environment;
}

async function pickArchive(environment: NodeEnvironment, bytes: Uint8Array) {
  environment.pickedUris = [await environment.writeCacheFile(bytes)];
  await pressAndAwaitOverlay("Restore from a backup");
}

/** Holds the next `openForReading` until the returned function is called. */
function pauseNextRead({ fileStore }: NodeEnvironment) {
  const { openForReading } = fileStore;
  let resumeRead = () => {};
  jest.spyOn(fileStore, "openForReading").mockImplementationOnce(async (uri) => {
    await new Promise<void>((resolve) => (resumeRead = resolve));
    return openForReading(uri);
  });
  return () => resumeRead();
}

describe("export", () => {
  it("states that a backup carries exact locations and that there is no cloud backup", async () => {
    await openSettingsRow(/^Backup/);

    expect(screen.getByText(/carries the exact location/)).toBeOnTheScreen();
    expect(screen.getByText(/left out of iCloud and Android cloud backup/)).toBeOnTheScreen();
  });

  it("shares a zip", async () => {
    const { outputs } = await openSettingsRow(/^Backup/);

    await pressAndAwaitOverlay("Create backup");

    expect(outputs.sharedFiles).toMatchObject([{ mimeType: "application/zip" }]);
  });

  it("reports the backup as created, never as saved", async () => {
    await openSettingsRow(/^Backup/);

    await pressAndAwaitOverlay("Create backup");

    expect(screen.getByText("Backup created")).toBeOnTheScreen();
    expect(screen.queryByText(/saved/i)).toBeNull();
  });

  it("shows the date of the last backup", async () => {
    await openSettingsRow(/^Backup/);

    await pressAndAwaitOverlay("Create backup");

    expect(screen.getByText("9 January 2027")).toBeOnTheScreen();
  });

  describe("in progress", () => {
    async function startPausedExport() {
      const environment = await openSettingsRow(/^Backup/, await createFilledJournal());
      const resumeRead = pauseNextRead(environment);
      await pressButton("Create backup");
      await advanceTime(200);
      return { outputs: environment.outputs, resumeRead };
    }

    async function cancelExport(resumeRead: () => void) {
      await pressButton("Cancel");
      resumeRead();
      await advanceTime(1000);
    }

    it("shows its phase and percentage", async () => {
      const { resumeRead } = await startPausedExport();

      expect(screen.getByText(/^Copying photos · \d+%$/)).toBeOnTheScreen();
      await cancelExport(resumeRead);
    });

    it("keeps the screen awake until it ends", async () => {
      const { outputs, resumeRead } = await startPausedExport();
      expect(outputs.isKeptAwake).toBe(true);

      await cancelExport(resumeRead);

      expect(outputs.isKeptAwake).toBe(false);
    });

    it("creates no backup after Cancel", async () => {
      const { outputs, resumeRead } = await startPausedExport();

      await cancelExport(resumeRead);

      expect(outputs.sharedFiles).toEqual([]);
      expect(screen.getByText("None yet")).toBeOnTheScreen();
    });
  });

  it("shares the stored archive again", async () => {
    const journal = await createTestJournal();
    const result = await journal.useCases.exportBackup();
    const { outputs } = await openSettingsRow("Backup, Today", journal);

    await pressButton("Share this phone’s last backup");

    expect(outputs.sharedFiles).toMatchObject([{ uri: result!.archiveUri }]);
  });
});

describe("restore", () => {
  it("previews the date and counts", async () => {
    const archive = await exportArchive(await createFilledJournal());

    await pickArchive(await openSettingsRow(/^Backup/), archive);

    expect(screen.getByText("Created on 9 January 2027 at 17:40")).toBeOnTheScreen();
    expect(screen.getByLabelText("Encounters: 0 now, 2 in the backup")).toBeOnTheScreen();
  });

  it("changes nothing on Cancel", async () => {
    const archive = await exportArchive(await createFilledJournal());
    const journal = await createTestJournal();
    await pickArchive(await openSettingsRow(/^Backup/, journal), archive);

    await pressButton("Cancel");

    expect(screen.getByText("None yet")).toBeOnTheScreen();
    expect(await listDocumentFiles(journal, "staging/")).toEqual([]);
  });

  it("inflates a rezipped archive on Expo's streams", async () => {
    const archive = await rezipLikeMacOs(await exportArchive(await createFilledJournal()));
    await pickArchive(await openSettingsRow(/^Backup/), archive);

    await pressAndAwaitOverlay("Replace my journal");

    expect(screen.getByText("2 encounters are back.")).toBeOnTheScreen();
  });

  it("reports the result in the restored language", async () => {
    const sourceJournal = await createFilledJournal();
    await sourceJournal.useCases.updateThemeSettings({ language: "zh" });
    const archive = await exportArchive(sourceJournal);
    await pickArchive(await openSettingsRow(/^Backup/), archive);

    await pressAndAwaitOverlay("Replace my journal");

    expect(screen.getByText("2 次相遇都回来了。")).toBeOnTheScreen();
  });

  it("names the cause when the file is not a backup", async () => {
    await pickArchive(await openSettingsRow(/^Backup/), Buffer.from("%PDF-1.7"));

    expect(screen.getByRole("alert")).toHaveTextContent(/That file isn’t a backup/);
  });
});

describe("erasure", () => {
  it("requires the confirmation word", async () => {
    await openSettingsRow("Erase all data", await createFilledJournal());
    await typeText("Type ERASE to confirm", "ERAS");

    await pressAndAwaitOverlay("Erase everything");

    expect(screen.getByRole("alert")).toHaveTextContent("Type ERASE first.");
    expect(screen.getByLabelText("Encounters, 2")).toBeOnTheScreen();
  });

  it("offers an export first", async () => {
    const { outputs } = await openSettingsRow("Erase all data");

    await pressAndAwaitOverlay("Create a backup first");

    expect(outputs.sharedFiles).toMatchObject([{ mimeType: "application/zip" }]);
  });
});

describe("reminder on Collection", () => {
  beforeEach(async () => {
    const journal = await createTestJournal({ cutout: "reject" });
    await addProfile(journal, "Ginger", 20);
    journal.environment.now = new Date(2027, 1, 9);
    await renderApp(journal);
  });

  it("opens the Backup screen", async () => {
    await pressButton("Time for a backup, 20 encounters aren’t in a backup yet");

    expect(screen.getByRole("button", { name: "Create backup" })).toBeOnTheScreen();
  });

  it("can be dismissed", async () => {
    await pressButton("Remind me later");

    expect(screen.queryByText("Time for a backup")).toBeNull();
  });
});

it("shares the document directory when the database does not open", async () => {
  const journal = await createFilledJournal();
  journal.environment.settings.database = "unavailable";
  const { outputs, reportedErrors } = await renderApp(journal);
  expect(reportedErrors.splice(0)).toHaveLength(1);

  await pressAndAwaitOverlay("Share my files");

  const zip = await JSZip.loadAsync(outputs.sharedFiles[0]!.bytes);
  expect(Object.keys(zip.files)).toContain("SQLite/oftmet.db");
});
