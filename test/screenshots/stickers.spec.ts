import { test, VARIANTS } from "../browser/preview";
import { createTouchInput } from "../browser/touchInput";
import { createCirclePoints } from "../support/createCirclePoints";

for (const variant of Object.values(VARIANTS)) {
  test(`stickers, ${variant.name}`, async ({ openPreview }) => {
    const preview = await openPreview({ variant, journal: "sample", settings: { cutout: "hang" } });
    const { t, page, getByRole, pressButton, pressByRole, saveScreenshot, selectText } = preview;
    await pressByRole("tab", t("common.tabs.Timeline"));
    await pressButton(selectText("Kingfisher", "翠鸟"));
    await pressButton(t("sightings.openSticker"));
    await saveScreenshot("sticker");
    await pressButton(t("stickers.retry"));
    await saveScreenshot("sticker-replace");
    await pressButton(t("stickers.replace"));
    await page.getByText(t("stickers.states.pending")).waitFor();
    await saveScreenshot("sticker-pending");
    await page.getByText(t("stickers.states.unchanged")).waitFor();
    await saveScreenshot("sticker-unchanged");
    await pressButton(t("common.back"));
    await pressButton(t("common.back"));

    await pressByRole("radio", selectText("Cloud", "云"));
    await pressButton(selectText("Cumulus", "积云"));
    await pressButton(t("common.edit"));
    await getByRole("button", t("stickers.retry")).evaluate((row) =>
      row.scrollIntoView({ block: "center" }),
    );
    await saveScreenshot("sticker-editor-row");
    await pressButton(t("stickers.title"));
    await saveScreenshot("sticker-failed");

    await pressButton(t("stickers.editor.title"));
    const { dragFingers, liftFingers } = await createTouchInput(
      page,
      getByRole("img", t("stickers.editor.canvasLabel")),
    );
    await saveScreenshot("mask-editor");
    const dragAround = (x: number, y: number, radius: number) =>
      dragFingers(createCirclePoints({ x, y }, radius).map((point) => [point]));
    await dragAround(-35, -10, 62);
    await liftFingers();
    await dragAround(50, 5, 46);
    await liftFingers();
    await pressByRole("radio", t("stickers.editor.modes.remove"));
    await dragAround(10, 70, 40);
    await saveScreenshot("mask-editor-drawing");
    await liftFingers();
    await dragFingers(
      [30, 45, 60, 75, 90].map((x) => [
        { x: -x, y: 0 },
        { x, y: 0 },
      ]),
    );
    await liftFingers();
    await saveScreenshot("mask-editor-zoomed");
    await pressButton(t("common.close"));
    await saveScreenshot("mask-editor-discard");
    await pressButton(t("common.cancel"));
    await pressButton(t("stickers.editor.save"));
    await getByRole("button", t("stickers.export")).waitFor();
    await saveScreenshot("sticker-manual");
  });
}
