import { test, VARIANTS } from "../browser/preview";

for (const variant of Object.values(VARIANTS)) {
  test(`sighting, ${variant.name}`, async ({ openPreview }) => {
    const { t, getByRole, pressButton, pressByRole, saveScreenshot } = await openPreview({
      variant,
      journal: "sample",
    });
    await pressByRole("tab", t("common.tabs.Timeline"));
    await pressButton("Ginger");
    await saveScreenshot("sighting");
    await pressButton(t("sightings.viewPhoto"));
    await saveScreenshot("sighting-photo");
    await pressButton(t("common.close"));
    await pressButton(t("common.edit"));
    await saveScreenshot("sighting-editor");
    await pressButton(t("sightings.profile"));
    await saveScreenshot("sighting-editor-profile");
    await pressButton(t("sightingForm.newProfile"));
    await saveScreenshot("sighting-editor-new-profile");
    await pressButton(t("common.done"));
    await getByRole("button", t("sightings.delete")).scrollIntoViewIfNeeded();
    await saveScreenshot("sighting-editor-actions");
    await pressButton(t("sightings.library.title"));
    await saveScreenshot("sighting-editor-save-to-photos");
    await pressButton(t("common.cancel"));
    await pressButton(t("sightings.delete"));
    await saveScreenshot("sighting-editor-delete");
    await pressButton(t("common.cancel"));
    await pressButton(t("common.close"));
    await saveScreenshot("sighting-editor-close");
    await pressButton(t("common.save"));
    await getByRole("button", t("common.edit")).waitFor();
    await saveScreenshot("sighting-unlocks");
  });
}
