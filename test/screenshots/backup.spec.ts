import { deleteMediaFiles } from "../browser/deleteMediaFiles";
import { test, VARIANTS } from "../browser/preview";

const DAY_MS = 86_400_000;

for (const variant of Object.values(VARIANTS)) {
  test(`backup, ${variant.name}`, async ({ openPreview }) => {
    const { page, t, getByRole, pickFiles, pressButton, pressByRole, saveScreenshot, typeText } =
      await openPreview({ variant, journal: "sample" });
    const pickArchive = (buffer: Buffer) =>
      pickFiles(t("backup.restore"), { name: "backup.zip", mimeType: "application/zip", buffer });

    await page.clock.setSystemTime(Date.now() + 40 * DAY_MS);
    await page.reload();
    await getByRole("button", t("backup.reminderTitle")).waitFor({ timeout: 60_000 });
    await saveScreenshot("backup-reminder");
    await pressButton(t("backup.reminderTitle"));
    await saveScreenshot("backup");

    await deleteMediaFiles(page, 2);
    await pressButton(t("backup.create"));
    await page.screenshot({ path: `screenshots/backup-progress.${variant.name}.png` });
    await page.waitForFunction(() => window.previewControls.outputs.sharedFiles.length > 0, null, {
      timeout: 90_000,
    });
    await saveScreenshot("backup-created");

    await pickArchive(Buffer.from("%PDF-1.7"));
    await page.getByText(t("errors.notAnArchive")).waitFor();
    await page.getByText(t("backup.stagingTitle")).waitFor({ state: "hidden" });
    await saveScreenshot("backup-refused");

    await pressButton(t("common.back"));
    await pressByRole("tab", t("common.tabs.Settings"));
    await pressButton(t("backup.deletion.title"));
    await page.getByRole("alert").waitFor({ state: "hidden" });
    await saveScreenshot("data-deletion");
    await typeText(t("backup.deletion.inputLabel", { word: "ERASE" }), "ERASE");
    await saveScreenshot("data-deletion-confirmed");

    await pressButton(t("common.back"));
    await pressButton(t("backup.title"));
    await pickFiles(t("backup.restore"), "test/fixtures/version-1/backup.zip");
    await getByRole("dialog", t("backup.previewTitle")).waitFor();
    await saveScreenshot("backup-preview");
    await pressButton(t("backup.confirmRestore"));
    // The fixture's language is English.
    await getByRole("heading", "Journal restored").waitFor({ timeout: 60_000 });
    await saveScreenshot("backup-restored");
  });
}
