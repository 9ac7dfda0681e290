import type { Page } from "@playwright/test";
import { test, VARIANTS } from "../browser/preview";

const LONG_NAME =
  "The little courtyard behind the old post office where the cats sleep all morning";

async function dragMouse(page: Page, start: { x: number; y: number }, offsetX: number) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offsetX, start.y, { steps: 8 });
  await page.mouse.up();
}

for (const variant of Object.values(VARIANTS)) {
  test(`map, ${variant.name}`, async ({ openPreview }) => {
    const { page, t, pressButton, pressByRole, saveScreenshot, selectText, updateSettings } =
      await openPreview({ variant, journal: "sample" });
    await pressByRole("tab", t("common.tabs.Map"));
    await page.getByTestId("map-pin").first().waitFor();
    await saveScreenshot("map");
    await pressButton("Red porch");
    await saveScreenshot("map-pager");
    const row = await page.getByRole("button", { name: /^Captain/ }).boundingBox();
    await dragMouse(page, { x: row!.x + 220, y: row!.y + 30 }, -160);
    await saveScreenshot("map-pager-swiped");
    await pressButton(t("map.allCategories"));
    await saveScreenshot("map-category-sheet");
    await pressByRole("radio", selectText("Cat", "猫"));
    await pressButton(t("map.allProfiles"));
    await saveScreenshot("map-profile-sheet");
    await pressByRole("radio", "Ginger");
    await saveScreenshot("map-trail");
    await pressButton("Corner bakery");
    await saveScreenshot("map-trail-pager");
    await pressButton(t("map.trail", { name: "Ginger" }));
    await pressButton(t("map.showList"));
    await saveScreenshot("map-list");
    await pressButton(t("map.showMap"));
    await updateSettings({ locationPermission: "denied" });
    await pressButton(t("map.locateMe"));
    await saveScreenshot("map-denied");
    await updateSettings({ locationPermission: "granted", locationService: "off" });
    await pressButton(t("map.locateMe"));
    await saveScreenshot("map-service-off");
    await updateSettings({ locationService: "hang" });
    await pressButton(t("map.locateMe"));
    await page.getByText(t("map.locationErrors.noFix.title")).waitFor();
    await saveScreenshot("map-no-fix");
  });

  test(`map without matches, ${variant.name}`, async ({ openPreview }) => {
    const { t, pressButton, pressByRole, saveScreenshot } = await openPreview({ variant });
    await pressByRole("tab", t("common.tabs.Map"));
    await pressButton(t("map.periods.all"));
    await saveScreenshot("map-period-sheet");
    await pressByRole("radio", t("map.periods.week"));
    await saveScreenshot("map-no-match");
    await pressButton(t("map.showList"));
    await saveScreenshot("map-list-no-match");
  });

  test(`map without places, ${variant.name}`, async ({ openPreview }) => {
    const { t, pressButton, pressByRole, saveScreenshot } = await openPreview({ variant });
    await pressByRole("tab", t("common.tabs.Map"));
    await pressButton(t("map.locateMe"));
    await saveScreenshot("map-empty");
    await pressButton(t("map.showList"));
    await saveScreenshot("map-list-empty");
  });

  test(`place list without a map, ${variant.name}`, async ({ openPreview }) => {
    const { t, pressButton, pressByRole, saveScreenshot } = await openPreview({
      variant,
      journal: "sample",
      settings: { map: "unavailable" },
    });
    await pressByRole("tab", t("common.tabs.Map"));
    await pressButton("Willow Park");
    await saveScreenshot("map-unavailable");
  });

  test(`location card, ${variant.name}`, async ({ openPreview }) => {
    const { page, t, pressButton, pressByRole, saveScreenshot, typeText, updateSettings } =
      await openPreview({ variant, journal: "sample" });

    async function retakePhoto(settings: Parameters<typeof updateSettings>[0]) {
      await pressButton(t("common.close"));
      await pressButton(t("negatives.discard"));
      await updateSettings(settings);
      await pressButton(t("capture.shutter"));
      await page.getByRole("button", { name: t("common.save"), exact: true }).waitFor();
    }

    await pressByRole("tab", t("common.tabs.Capture"));
    await pressButton(t("capture.shutter"));
    await page.getByText("Red porch").waitFor();
    await saveScreenshot("location-card");
    await pressButton(t("places.adjust"));
    await saveScreenshot("location-adjust");
    await pressByRole("radio", t("places.savedPlaces"));
    await saveScreenshot("location-saved-places");
    await pressByRole("radio", t("places.onMap"));
    await page.getByText(t("places.joinHint", { name: "Red porch" })).waitFor();
    await dragMouse(page, { x: 80, y: variant.viewport.height - 240 }, 140);
    await pressButton(t("places.confirmPoint"));
    await saveScreenshot("location-move-scope");
    await pressButton(t("places.moveSighting"));
    await pressButton(t("places.rename"));
    await saveScreenshot("location-rename");
    await typeText(t("places.nameLabel"), LONG_NAME);
    await pressButton(t("common.save"));
    await saveScreenshot("location-long-name");

    await pressButton(t("places.adjust"));
    await pressButton(t("places.remove"));
    await saveScreenshot("location-removed");

    await retakePhoto({
      geocoder: "reject",
      position: { lat: 31.3, lng: 121.5, accuracyMeters: 900 },
    });
    await saveScreenshot("location-unnamed-approximate");
    await retakePhoto({ locationService: "hang" });
    await saveScreenshot("location-locating");
    await retakePhoto({ locationPermission: "denied" });
    await saveScreenshot("location-denied");
  });
}
