import { remove } from "es-toolkit";
import { type Preview, test, VARIANTS } from "../browser/preview";

/** Drops the console errors of an injected fault, which the app is expected to report. */
function ignoreConsoleErrors({ consoleErrors }: Preview, faultMessage: string) {
  remove(consoleErrors, (message) => message.includes(faultMessage));
}

for (const variant of Object.values(VARIANTS)) {
  test(`failed and pending queries, ${variant.name}`, async ({ openPreview }) => {
    const preview = await openPreview({ variant, journal: "sample" });
    const { t, page, pressButton, pressByRole, saveScreenshot, selectText, updateSettings } =
      preview;
    await preview.getByRole("button", selectText("Cat", "猫")).waitFor();
    await updateSettings({ query: "reject" });
    await pressByRole("tab", t("common.tabs.Timeline"));
    await page.getByText(t("common.loadErrorTitle")).waitFor();
    await saveScreenshot("load-error");
    await pressButton(t("timeline.calendar"));
    await saveScreenshot("load-error-calendar");
    await pressButton(t("common.close"));
    await pressByRole("tab", t("common.tabs.Map"));
    await saveScreenshot("load-error-map");
    await pressByRole("tab", t("common.tabs.Settings"));
    await saveScreenshot("load-error-settings");

    await updateSettings({ query: "hang" });
    await pressByRole("tab", t("common.tabs.Collection"));
    await pressButton(selectText("Cat", "猫"));
    await saveScreenshot("loading");
    ignoreConsoleErrors(preview, "settings.query");
  });

  test(`pending map, ${variant.name}`, async ({ openPreview }) => {
    const { t, pressByRole, saveScreenshot, updateSettings } = await openPreview({ variant });
    await updateSettings({ query: "hang" });
    await pressByRole("tab", t("common.tabs.Map"));
    await saveScreenshot("loading-map");
  });

  test(`camera and render errors, ${variant.name}`, async ({ openPreview }) => {
    const preview = await openPreview({
      variant,
      settings: { camera: "error", mediaLocationPermission: "denied" },
    });
    const { t, page, pressButton, pressByRole, saveScreenshot, updateSettings } = preview;
    await pressByRole("tab", t("common.tabs.Capture"));
    await page.getByText(t("capture.cameraErrorTitle")).waitFor();
    await saveScreenshot("capture-camera-error");
    await pressButton(t("capture.library"));
    await saveScreenshot("capture-media-location-denied");
    await pressButton(t("common.cancel"));

    await updateSettings({ camera: "throw" });
    await pressButton(t("common.retry"));
    await page.getByText(t("common.renderErrorTitle")).waitFor();
    await saveScreenshot("render-error");
    ignoreConsoleErrors(preview, "settings.camera");
  });

  test(`database error, ${variant.name}`, async ({ openPreview }) => {
    const preview = await openPreview({ variant });
    await preview.updateSettings({ database: "unavailable" });
    await preview.page.reload();
    await preview
      .getByRole("button", preview.t("backup.shareDocuments"))
      .waitFor({ timeout: 60_000 });
    await preview.saveScreenshot("database-error");
    ignoreConsoleErrors(preview, "settings.database");
  });
}
