import { test, VARIANTS } from "../browser/preview";

for (const variant of Object.values(VARIANTS)) {
  test(`empty collection, ${variant.name}`, async ({ openPreview }) => {
    const { t, pressButton, saveScreenshot, selectText } = await openPreview({ variant });
    await saveScreenshot("collection-empty");
    await pressButton(selectText("Cat", "猫"));
    await saveScreenshot("profiles-empty");
    await pressButton(t("common.back"));
    await pressButton(selectText("Cloud", "云"));
    await saveScreenshot("box-empty");
  });

  test(`filled collection, ${variant.name}`, async ({ openPreview }) => {
    const { pressButton, saveScreenshot, selectText } = await openPreview({
      variant,
      journal: "sample",
    });
    await saveScreenshot("collection");
    await pressButton(selectText("Bird", "鸟"));
    await saveScreenshot("box");
    await pressButton(selectText("Kingfisher", "翠鸟"));
    await saveScreenshot("box-slot");
  });
}
