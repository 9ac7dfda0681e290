import { test, VARIANTS } from "../browser/preview";

for (const variant of [VARIANTS.day, VARIANTS.night]) {
  test(`missing files, ${variant.name}`, async ({ openPreview }) => {
    const { t, page, pressButton, pressByRole, saveScreenshot } = await openPreview({
      variant,
      journal: "sample",
    });
    await page.evaluate(() => caches.delete("files"));
    await pressByRole("tab", t("common.tabs.Timeline"));
    await saveScreenshot("missing-photo-timeline");
    await pressButton("Ginger");
    await saveScreenshot("missing-photo-sighting");
  });

  test(`sighting without a photo, ${variant.name}`, async ({ openPreview }) => {
    const { t, pressButton, pressByRole, saveScreenshot } = await openPreview({
      variant,
      journal: "sample",
    });
    await pressByRole("tab", t("common.tabs.Timeline"));
    await pressButton(t("timeline.calendar"));
    await pressButton(t("timeline.previousMonth"));
    await pressButton(/^1 |月1日/);
    await saveScreenshot("no-photo-timeline");
    await pressButton("Captain");
    await saveScreenshot("no-photo-sighting");
  });

  test(`grouped pins, ${variant.name}`, async ({ openPreview }) => {
    const { t, page, pressByRole, saveScreenshot } = await openPreview({
      variant,
      journal: { shape: "scattered", sightingCount: 1500 },
    });
    await saveScreenshot("collection-large");
    await pressByRole("tab", t("common.tabs.Map"));
    await page.getByTestId("map-pin").nth(3).waitFor();
    await saveScreenshot("map-groups");
  });

  test(`no categories, ${variant.name}`, async ({ openPreview }) => {
    const { t, pressButton, pressByRole, saveScreenshot, selectText } = await openPreview({
      variant,
    });
    await pressByRole("tab", t("common.tabs.Settings"));
    await pressButton(t("categories.title"));
    for (const name of selectText("Cat Dog Bird Insect Person Cloud", "猫 狗 鸟 昆虫 人 云").split(
      " ",
    )) {
      await pressButton(name);
      await pressButton(t("categories.delete"));
      await pressButton(new RegExp(`^${t("common.delete")}$`));
    }
    await saveScreenshot("no-categories-editor");
    await pressButton(t("common.back"));
    await pressByRole("tab", t("common.tabs.Collection"));
    await saveScreenshot("no-categories-collection");
  });
}
