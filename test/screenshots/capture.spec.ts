import { test, VARIANTS } from "../browser/preview";

for (const variant of Object.values(VARIANTS)) {
  test(`capture, ${variant.name}`, async ({ openPreview }) => {
    const { t, pressButton, pressByRole, saveScreenshot, updateSettings } = await openPreview({
      variant,
      journal: "sample",
    });
    await pressByRole("tab", t("common.tabs.Capture"));
    await saveScreenshot("capture");
    await updateSettings({ cameraPermission: "denied", photoLibraryPermission: "denied" });
    await saveScreenshot("capture-camera-denied");
    await pressButton(t("capture.library"));
    await saveScreenshot("capture-library-denied");
  });
}
