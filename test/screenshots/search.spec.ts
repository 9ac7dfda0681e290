import { test, VARIANTS } from "../browser/preview";

for (const variant of Object.values(VARIANTS)) {
  test(`search, ${variant.name}`, async ({ openPreview }) => {
    const { t, pressButton, saveScreenshot, typeText } = await openPreview({
      variant,
      journal: "sample",
    });
    await pressButton(t("common.search"));
    await saveScreenshot("search-prompt");
    await typeText(t("common.search"), "er");
    await saveScreenshot("search-results");
    await typeText(t("common.search"), "whole");
    await saveScreenshot("search-notes");
    await typeText(t("common.search"), "zebra");
    await saveScreenshot("search-no-match");
  });
}
