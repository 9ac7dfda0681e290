import { expect } from "@playwright/test";
import { deleteMediaFiles } from "../browser/deleteMediaFiles";
import { test, VARIANTS } from "../browser/preview";
import { scrollList } from "../browser/scrolling";

for (const variant of [VARIANTS.day, VARIANTS.night]) {
  test(`missing files, ${variant.name}`, async ({ openPreview }) => {
    const { t, page, pressButton, pressByRole, saveScreenshot, selectText } = await openPreview({
      variant,
      journal: "sample",
    });
    await deleteMediaFiles(page);
    await pressByRole("tab", t("common.tabs.Timeline"));
    await saveScreenshot("missing-photo-timeline");
    await pressButton("Ginger");
    await saveScreenshot("missing-photo-sighting");
    await pressButton(t("common.share"));
    await page.getByText(t("sharing.photoMissing")).waitFor();
    await expect(page.locator('[role="img"][aria-busy="true"]')).toHaveCount(0);
    await saveScreenshot("missing-photo-share");
    await pressButton(t("common.back"));
    await pressButton(t("sightings.openSticker"));
    await saveScreenshot("missing-photo-sticker");
    await pressButton(t("stickers.editor.title"));
    await saveScreenshot("missing-photo-mask-editor");
    await pressButton(t("common.close"));
    await pressButton(t("common.back"));
    await pressButton(t("common.back"));
    await pressByRole("tab", t("common.tabs.Map"));
    await page.getByTestId("map-pin").first().waitFor();
    await saveScreenshot("missing-photo-map");
    await pressByRole("tab", t("common.tabs.Capture"));
    await pressButton(t("negatives.title"));
    await saveScreenshot("missing-photo-darkroom");
    await pressButton(t("common.back"));
    await pressByRole("tab", t("common.tabs.Collection"));
    await pressButton(selectText("Cat", "猫"));
    await saveScreenshot("missing-photo-profiles");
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
    const { t, page, pressButton, pressByRole, saveScreenshot, selectText, typeText } =
      await openPreview({ variant, journal: { shape: "scattered", sightingCount: 1500 } });
    await saveScreenshot("collection-large");
    await pressButton(t("common.search"));
    await typeText(t("common.search"), "Profile");
    await pressButton(t("search.showAll"));
    await page.getByText(t("search.truncated", { matchCount: 30 })).scrollIntoViewIfNeeded();
    await saveScreenshot("search-truncated");
    await pressButton(t("common.back"));
    await pressByRole("tab", t("common.tabs.Map"));
    await page.getByTestId("map-pin").nth(3).waitFor();
    await saveScreenshot("map-groups");
    await pressByRole("tab", t("common.tabs.Capture"));
    await pressButton(t("capture.shutter"));
    await pressByRole("radio", selectText("Cat", "猫"));
    await pressButton(t("sightingForm.allProfiles"));
    await saveScreenshot("entry-form-all-profiles");
  });

  test(`no categories, ${variant.name}`, async ({ openPreview }) => {
    const { t, getByRole, pressButton, pressByRole, saveScreenshot, selectText } =
      await openPreview({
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
    await pressByRole("tab", t("common.tabs.Capture"));
    await pressButton(t("capture.shutter"));
    await getByRole("button", t("places.adjust")).waitFor();
    await saveScreenshot("no-categories-entry-form");
    await pressButton(t("places.adjust"));
    await pressByRole("radio", t("places.savedPlaces"));
    await saveScreenshot("location-no-saved-places");
  });

  test(`deleted sighting, ${variant.name}`, async ({ openPreview }) => {
    const { t, page, pressButton, pressByRole, saveScreenshot, selectText } = await openPreview({
      variant,
      journal: "sample",
    });
    const optionLabel = selectText("Kingfisher", "翠鸟");
    await pressByRole("tab", t("common.tabs.Timeline"));
    await pressButton(optionLabel);
    await pressButton(t("sightings.openBox", { name: selectText("Bird", "鸟") }));
    await pressButton(optionLabel);
    await pressButton(/Willow Park/);
    await pressButton(t("common.edit"));
    await pressButton(t("sightings.delete"));
    await pressButton(new RegExp(`^${t("common.delete")}$`));
    await page.getByText(t("sightings.emptyTitle")).waitFor();
    await saveScreenshot("box-slot-empty");
    await pressButton(t("common.back"));
    await pressButton(t("common.back"));
    await page.getByText(t("common.notFoundTitle")).waitFor();
    await saveScreenshot("sighting-deleted");
  });

  test(`sighting without a slot, ${variant.name}`, async ({ openPreview }) => {
    const { t, page, pressButton, pressByRole, saveScreenshot, selectText } = await openPreview({
      variant,
      settings: { geocoder: "hang" },
    });
    await pressByRole("tab", t("common.tabs.Capture"));
    await pressButton(t("capture.shutter"));
    await pressByRole("radio", selectText("Bird", "鸟"));
    await page.getByText(t("places.lookingUp")).waitFor();
    await saveScreenshot("location-looking-up");
    await pressButton(t("common.save"));
    await page.getByText(t("collection.unfilledHeading")).waitFor();
    await page.getByRole("alert").waitFor({ state: "hidden" });
    await scrollList(page, variant.viewport.height);
    await saveScreenshot("box-unfilled");
  });

  test(`completed box and timed-out cutout, ${variant.name}`, async ({ openPreview }) => {
    const { t, page, pressButton, pressByRole, saveScreenshot, selectText, typeText } =
      await openPreview({ variant, settings: { cutout: "hang" } });
    await pressButton(t("collection.newCategory"));
    await typeText(t("categories.form.nameEn"), "Foxes");
    await pressByRole("radio", t("categories.modes.box.name"));
    await pressButton(t("categories.create"));
    await pressButton(t("common.back"));

    await pressByRole("tab", t("common.tabs.Capture"));
    await pressButton(t("capture.shutter"));
    await pressByRole("radio", "Foxes");
    await pressButton(selectText("Kind", "种类"));
    await pressButton(t("categories.options.add"));
    await typeText(t("categories.form.nameEn"), "Red fox");
    await pressButton(t("common.save"));
    await page.getByRole("dialog").first().waitFor({ state: "hidden" });
    await pressButton(t("common.save"));
    await page.getByText(t("sightingForm.achievementTitles.completeSet")).waitFor();
    await saveScreenshot("box-complete");

    await pressButton("Red fox");
    await pressButton(/\d:\d\d/);
    await pressButton(t("sightings.openSticker"));
    await page.getByText(t("stickers.states.timedOut")).waitFor();
    await saveScreenshot("sticker-timed-out");
  });

  test(`profile without sightings, ${variant.name}`, async ({ openPreview }) => {
    const { t, page, pressButton, pressByRole, saveScreenshot, selectText } = await openPreview({
      variant,
    });
    await pressByRole("tab", t("common.tabs.Capture"));
    await pressButton(t("capture.shutter"));
    await pressByRole("radio", selectText("Cat", "猫"));
    await pressByRole("radio", t("sightingForm.newProfileShort"));
    await pressButton(t("common.save"));
    await pressButton(t("common.today"));
    await pressButton(t("common.edit"));
    await pressButton(t("sightings.delete"));
    await pressButton(new RegExp(`^${t("common.delete")}$`));
    await page.getByText(t("profiles.noSightings")).waitFor();
    await saveScreenshot("profile-no-sightings");
  });
}
