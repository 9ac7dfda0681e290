import { test, VARIANTS } from "../browser/preview";

for (const variant of Object.values(VARIANTS)) {
  test(`timeline, ${variant.name}`, async ({ openPreview }) => {
    const { t, pressByRole, saveScreenshot, selectText } = await openPreview({
      variant,
      journal: "sample",
    });
    await pressByRole("tab", t("common.tabs.Timeline"));
    await saveScreenshot("timeline");
    await pressByRole("button", t("timeline.calendar"));
    await saveScreenshot("timeline-calendar");
    await pressByRole("button", t("timeline.previousMonth"));
    await pressByRole("button", /^28 |月28日/);
    await saveScreenshot("timeline-jump");
    await pressByRole("button", t("timeline.backToToday"));
    await pressByRole("radio", selectText("Person", "人"));
    await saveScreenshot("timeline-empty");
    await pressByRole("button", t("timeline.calendar"));
    await pressByRole("button", t("timeline.previousMonth"));
    await pressByRole("button", /^28 |月28日/);
    await saveScreenshot("timeline-before-first");
  });
}
