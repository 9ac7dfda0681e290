import { test, VARIANTS } from "../browser/preview";

const LONG_ENGLISH_NAME =
  "Sir Reginald Marmalade Whiskerton the Third, Keeper of the Corner Bakery Doormat";
const LONG_CHINESE_NAME = "街角面包店门口天天晒太阳的大橘猫".repeat(5);

for (const variant of Object.values(VARIANTS)) {
  test(`profiles, ${variant.name}`, async ({ openPreview }) => {
    const { t, page, getByRole, pressButton, pressByRole, saveScreenshot, selectText, typeText } =
      await openPreview({ variant, journal: "sample" });
    await pressButton(selectText("Cat", "猫"));
    await saveScreenshot("profiles");
    await pressButton(t("profiles.sort"));
    await saveScreenshot("profiles-sort");
    await pressByRole("radio", t("profiles.sortOrders.lastMet"));
    await pressButton("Ginger");
    await getByRole("heading", t("profiles.statistics.title")).waitFor();
    await saveScreenshot("profile-detail");
    await getByRole("heading", t("profiles.statistics.title")).evaluate((heading) =>
      heading.scrollIntoView({ block: "center" }),
    );
    await saveScreenshot("profile-statistics");
    await pressButton(t("profiles.settingsTitle"));
    await pressByRole("checkbox", t("profiles.coverFollowsLatest"));
    await page.getByRole("radio", { checked: true }).waitFor();
    await saveScreenshot("profile-settings");
    await pressButton(t("profiles.delete"));
    await saveScreenshot("profile-delete");
    await pressButton(t("common.cancel"));
    await pressButton(t("profiles.name"));
    await saveScreenshot("profile-rename");

    const longName = selectText(LONG_ENGLISH_NAME, LONG_CHINESE_NAME);
    await typeText(t("profiles.name"), longName);
    await pressButton(t("common.save"));
    await saveScreenshot("profile-settings-long-name");
    await pressButton(t("common.back"));
    await pressButton(t("common.back"));
    await saveScreenshot("profiles-long-name");
    await pressButton(longName);
    await saveScreenshot("profile-detail-long-name");
    await pressButton(t("common.back"));
    await pressButton(t("common.back"));
    await pressByRole("tab", t("common.tabs.Timeline"));
    await saveScreenshot("timeline-long-name");
    await pressButton(longName);
    await saveScreenshot("sighting-long-name");
  });

  test(`repeat sightings, ${variant.name}`, async ({ openPreview }) => {
    const { t, page, pressButton, pressByRole, saveScreenshot, selectText } = await openPreview({
      variant,
      journal: "sample",
    });
    await pressButton(selectText("Cat", "猫"));
    await pressButton(t("profiles.repeat.select"));
    await pressByRole("checkbox", "Ginger");
    await pressByRole("checkbox", "Captain");
    await pressByRole("checkbox", selectText("Fed", "喂过了"));
    await saveScreenshot("profiles-selection");
    await pressButton(t("profiles.repeat.save", { count: 2 }));
    await page.getByText(t("profiles.meetCount", { count: 22 })).waitFor();
    await saveScreenshot("profiles-selection-saved");
    await pressButton("Ginger");
    await pressButton(t("profiles.repeat.withoutPhoto"));
    await page.getByText(t("profiles.nextLevel", { remainingCount: 2, level: 6 })).waitFor();
    await saveScreenshot("profile-repeat-saved");
    await page.getByRole("alert").waitFor({ state: "hidden" });
    await pressButton(t("profiles.repeat.withPhoto"));
    await saveScreenshot("profile-repeat-camera");
  });

  test(`unassigned sightings, ${variant.name}`, async ({ openPreview }) => {
    const { t, pressButton, saveScreenshot, selectText } = await openPreview({
      variant,
      journal: "sample",
    });
    await pressButton(selectText("Dog", "狗"));
    for (const name of ["Mochi", "Maple"]) {
      await pressButton(name);
      await pressButton(t("profiles.settingsTitle"));
      await pressButton(t("profiles.delete"));
      await pressButton(t("profiles.deleteKeepingSightings"));
    }
    await saveScreenshot("profiles-unassigned");
    await pressButton(t("common.notAssigned"));
    await saveScreenshot("unassigned-sightings");
    await pressButton(/Willow Park/);
    await saveScreenshot("sighting-unassigned");
    await pressButton(t("common.back"));
    await pressButton(t("common.back"));
    await pressButton("Scout");
    await pressButton(t("profiles.settingsTitle"));
    await pressButton(t("profiles.merge.open"));
    await saveScreenshot("profile-merge-empty");
  });

  test(`profile merge, ${variant.name}`, async ({ openPreview }) => {
    const { t, page, pressButton, pressByRole, saveScreenshot, selectText } = await openPreview({
      variant,
      journal: "sample",
    });
    await pressButton(selectText("Cat", "猫"));
    await pressButton("Pepper");
    await pressButton(t("profiles.settingsTitle"));
    await pressButton(t("profiles.merge.open"));
    await saveScreenshot("profile-merge");
    await pressButton(t("profiles.merge.chooseOther"));
    await saveScreenshot("profile-merge-choice");
    await pressByRole("radio", "Button");
    await saveScreenshot("profile-merge-preview");
    await pressButton(t("profiles.merge.submit"));
    await saveScreenshot("profile-merge-confirm");
    await pressButton(t("profiles.merge.confirm"));
    await page.getByText(t("profiles.statistics.title")).waitFor();
    await saveScreenshot("profile-merge-done");
  });
}
