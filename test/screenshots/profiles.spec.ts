import { test, VARIANTS } from "../browser/preview";

for (const variant of Object.values(VARIANTS)) {
  test(`profiles, ${variant.name}`, async ({ openPreview }) => {
    const { t, pressButton, pressByRole, saveScreenshot, selectText } = await openPreview({
      variant,
      journal: "sample",
    });
    await pressButton(selectText("Cat", "猫"));
    await saveScreenshot("profiles");
    await pressButton("Ginger");
    await saveScreenshot("profile-detail");
    await pressButton(t("profiles.settingsTitle"));
    await pressByRole("checkbox", t("profiles.coverFollowsLatest"));
    await saveScreenshot("profile-settings");
    await pressButton(t("profiles.name"));
    await saveScreenshot("profile-rename");
    await pressButton(t("common.close"));
    await pressButton(t("profiles.delete"));
    await saveScreenshot("profile-delete");
  });
}
