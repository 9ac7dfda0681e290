import { expect } from "@playwright/test";
import { test, VARIANTS } from "../browser/preview";

for (const variant of Object.values(VARIANTS)) {
  test(`settings, ${variant.name}`, async ({ openPreview }) => {
    const { page, t, pressButton, pressByRole, saveScreenshot, updateSettings } = await openPreview(
      { variant },
    );
    await pressByRole("tab", t("common.tabs.Settings"));
    await pressButton(t("settings.language"));
    await saveScreenshot("settings-language");
    await pressButton(t("common.close"));

    await pressButton(t("theme.title"));
    await saveScreenshot("theme-empty-journal");
    await pressButton(t("common.back"));

    await pressButton(t("settings.privacy.title"));
    await saveScreenshot("settings-privacy");
    await updateSettings({ locationPermission: "approximate", locationService: "off" });
    await saveScreenshot("settings-privacy-approximate");
    await updateSettings({ locationPermission: "denied", locationService: "on" });
    await saveScreenshot("settings-privacy-denied");
    await page.getByText(t("settings.privacy.topics.backups.text")).scrollIntoViewIfNeeded();
    await saveScreenshot("settings-privacy-end");
    await pressButton(t("common.back"));

    await pressButton(t("settings.about.title"));
    await saveScreenshot("settings-about");
    await pressButton(t("settings.acknowledgements.title"));
    await saveScreenshot("settings-acknowledgements");
  });

  test(`theme editor, ${variant.name}`, async ({ openPreview }) => {
    const { page, t, getByRole, pressButton, pressByRole, saveScreenshot } = await openPreview({
      variant,
      journal: "sample",
    });
    await pressByRole("tab", t("common.tabs.Settings"));
    await saveScreenshot("settings-menu");
    await pressButton(t("theme.title"));
    await pressByRole("radio", t(`theme.slotNames.${variant.track}`, { slotNumber: 9 }));
    await saveScreenshot("theme-editor");

    await getByRole("slider", t("theme.channels.c")).scrollIntoViewIfNeeded();
    const slider = getByRole("slider", t("theme.channels.l"));
    await slider.dragTo(slider, {
      sourcePosition: { x: 150, y: 38 },
      targetPosition: { x: variant.track === "A" ? 260 : 110, y: 38 },
      steps: 10,
    });
    await saveScreenshot("theme-low-contrast");
    await pressButton(t("theme.apply"));
    await expect(page.getByRole("dialog")).toBeVisible();
    await saveScreenshot("theme-low-contrast-confirm");
    await pressButton(t("common.cancel"));
    await pressButton(t("common.back"));
    await saveScreenshot("theme-unsaved");
  });
}
