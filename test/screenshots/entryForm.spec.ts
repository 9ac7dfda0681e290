import { test, VARIANTS } from "../browser/preview";

for (const variant of Object.values(VARIANTS)) {
  test(`entry form, ${variant.name}`, async ({ openPreview }) => {
    const { t, page, pressButton, pressByRole, saveScreenshot, selectText } = await openPreview({
      variant,
      journal: "sample",
    });
    await pressByRole("tab", t("common.tabs.Capture"));
    await pressButton(t("capture.shutter"));
    await pressByRole("radio", selectText("Cat", "猫"));
    await pressButton(t("common.save"));
    await saveScreenshot("entry-form-blocked");
    await page.getByRole("alert").waitFor({ state: "hidden" });
    await pressByRole("radio", "Pepper");
    await pressByRole("checkbox", selectText("Fed", "喂过了"));
    await saveScreenshot("entry-form");
    await pressButton(selectText("Coat", "花色"));
    await saveScreenshot("entry-form-option");
    await pressButton(t("common.done"));
    await pressButton(t("sightingForm.when"));
    await saveScreenshot("entry-form-date");
    await pressButton(t("common.done"));
    await pressButton(t("common.close"));
    await saveScreenshot("entry-form-close");
    await pressButton(t("common.cancel"));
    await pressButton(t("common.save"));
    await page.getByText(t("profiles.meetCount", { count: 3 })).waitFor();
    await page.locator('img[src$=".png"]:visible').waitFor();
    await saveScreenshot("entry-form-saved");
  });
}
